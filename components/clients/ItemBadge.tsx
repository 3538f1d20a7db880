import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/Pill';
import type { Tone } from '@/config/theme';
import { statusName, type Item } from '@/domain/status';

const toneOf: Record<ReturnType<typeof statusName>, Tone> = {
  overdue: 'overdue',
  expired: 'overdue',
  upcoming: 'upcoming',
  dueSoon: 'upcoming',
  open: 'open',
  done: 'valid',
  valid: 'valid',
};

/** The status of a finding, document, device or qualification. */
export function ItemBadge({ item }: { item: Pick<Item, 'kind' | 'urgency'> }): ReactElement {
  const { t } = useTranslation();
  const name = statusName(item);
  return <StatusPill label={t(`status.${name}`)} tone={toneOf[name]} />;
}
