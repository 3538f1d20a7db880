import { isSame } from '@/domain/merge';
import type { ReminderJob } from '@/domain/reminders/job';
import { callServer } from './account';
import { workspace } from './store/workspace';

const loading = new Set<string>();

/** The device-only value that holds a client's unsent jobs as the server last gave them. */
export const remindersKey = (clientId: string): string => `reminders/${clientId}`;

/** Never fails: without the server, the last answer stays on show. */
export async function refreshReminders(clientId: string): Promise<void> {
  if (loading.has(clientId)) return;
  loading.add(clientId);
  const { replica } = workspace();
  const key = remindersKey(clientId);
  try {
    const { jobs } = await callServer<{ jobs: ReminderJob[] }>({ url: '/reminders', params: { clientId } });
    const unsent = jobs.filter(({ state }) => state !== 'sent');
    if (!isSame(unsent, replica.local(key) ?? []))
      await replica.write((batch) => batch.setLocal(key, unsent));
  } catch {
    // The top bar reports the connection.
  } finally {
    loading.delete(clientId);
  }
}
