import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/Pill';
import { daysUntil } from '@/domain/dates';
import type { Item } from '@/domain/status';
import { useToday } from '@/hooks/useToday';

/** "12 days late" or "in 5 days", in the colour of the count that the item is in. */
export function DuePill({ item: { due, urgency } }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (urgency === 'done') return <StatusPill label={t('status.done')} tone="valid" />;
  if (!due) return <StatusPill label={t('followUp.noDeadline')} tone="neutral" />;
  const days = daysUntil(due, today);
  const label =
    days === 0
      ? t('followUp.dueToday')
      : t(days < 0 ? 'followUp.late' : 'followUp.dueIn', { count: Math.abs(days) });
  return <StatusPill label={label} tone={urgency === 'later' ? 'neutral' : urgency} />;
}
