import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { cannotReachClient, type ReminderSettings } from '@/domain/reminders/recipients';

/** Shows only while reminders are meant for a client without a valid address. */
export function ReminderWarning({ client }: { client: ReminderSettings }): ReactElement | null {
  const { t } = useTranslation();
  return cannotReachClient(client) ? <Notice tone="upcoming" message={t('reminders.unreachable')} /> : null;
}
