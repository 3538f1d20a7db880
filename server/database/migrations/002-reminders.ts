import type { Migration } from './migration';

export type ReminderTables = Record<never, never>;

export const reminders: Migration = async () => {};
