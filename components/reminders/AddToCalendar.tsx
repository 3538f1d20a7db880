import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { attempt } from '@/components/ui/errors';
import { toast } from '@/components/ui/toast';
import { isDay } from '@/domain/dates';
import type { Finding } from '@/domain/records';
import type { Item } from '@/domain/status';
import { exportCalendar } from '@/services/export/items';
import { dataset } from '@/services/store';

interface Props {
  /** As it stands in the form; it need not have been saved. */
  finding: Pick<Finding, 'id' | 'clientId' | 'description'> & Partial<Finding>;
}

export function AddToCalendar({ finding }: Props): ReactElement {
  const { t } = useTranslation();
  const due = finding.deadline ?? '';
  const add = async () => {
    const item: Item = { kind: 'finding', record: finding as Finding, due, urgency: 'later' };
    if ((await exportCalendar(dataset(), [item])) === 'saved') toast(t('common.saved'));
  };
  return (
    <Button
      label={t('calendar.add')}
      variant="secondary"
      icon={CalendarPlus}
      disabled={!isDay(due)}
      onPress={() => attempt(add)}
    />
  );
}
