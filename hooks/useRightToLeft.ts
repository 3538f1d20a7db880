import { useTranslation } from 'react-i18next';
import { isRightToLeft } from '@/config/languages';

export const useRightToLeft = (): boolean => isRightToLeft(useTranslation().i18n.language);
