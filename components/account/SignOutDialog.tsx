import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { confirm } from '@/components/ui/confirm';
import { Dialog } from '@/components/ui/Dialog';
import { attempt } from '@/components/ui/errors';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSync } from '@/hooks/useSync';
import { signOut } from '@/services/account';

/** Signs out. Unsent work is removed only after a second question. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { unsent } = useSync();
  const [removeData, setRemoveData] = useState(false);
  const warning = t('signOut.unsent', { count: unsent });
  const leave = async () => {
    const question = {
      title: t('signOut.loseAsk'),
      message: warning,
      action: t('common.remove'),
      danger: true,
    };
    if (removeData && unsent > 0 && !(await confirm(question))) return;
    await attempt(() => signOut({ removeData }));
  };
  const footer = (
    <>
      <Button label={t('common.cancel')} variant="secondary" className="grow md:grow-0" onPress={onClose} />
      <Button
        label={t('signOut.title')}
        variant={removeData ? 'danger' : 'primary'}
        className="grow md:grow-0"
        onPress={leave}
      />
    </>
  );
  return (
    <Dialog title={t('signOut.title')} onClose={onClose} footer={footer}>
      {unsent > 0 && <Notice tone="upcoming" message={warning} />}
      <Text variant="soft">{t('signOut.hint')}</Text>
      <Chip
        role="checkbox"
        label={t('signOut.removeData')}
        icon={removeData ? SquareCheck : Square}
        selected={removeData}
        className="self-start"
        onPress={() => setRemoveData(!removeData)}
      />
    </Dialog>
  );
}
