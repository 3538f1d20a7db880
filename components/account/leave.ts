import { router } from 'expo-router';
import { t } from 'i18next';
import { confirm } from '@/components/ui/confirm';
import { attempt } from '@/components/ui/errors';
import { signOut } from '@/services/account';

/** Signs out. Unsent work is removed only after a question. */
export async function leave({ removeData, unsent }: { removeData: boolean; unsent: number }): Promise<void> {
  if (removeData && unsent > 0) {
    const message = t('signOut.unsent', { count: unsent });
    if (!(await confirm({ title: t('signOut.loseAsk'), message, action: t('common.remove'), danger: true })))
      return;
  }
  // Whoever signs in next starts at the control panel.
  router.dismissTo('/');
  await attempt(() => signOut({ removeData }));
}
