import { useTranslation } from 'react-i18next';
import { formatFor, type Format } from '@/domain/format';
import { useSession } from './useSession';

export type { Format };

/** Days, instants and numbers in the app's language and the user's country. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const country = useSession(({ account }) => account?.user.country);
  return formatFor(language, country);
}
