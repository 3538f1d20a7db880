import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { confirm } from '@/components/ui/confirm';

export const askToDiscard = (): Promise<boolean> =>
  confirm({ title: t('unsaved.ask'), action: t('unsaved.discard'), danger: true });

/** While `atStake`, going back by button or gesture asks before the screen's input is given up. */
export function useLeaveQuestion(atStake: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(atStake, async ({ data }) => (await askToDiscard()) && navigation.dispatch(data.action));
}
