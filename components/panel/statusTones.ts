import type { Tone } from '@/config/theme';
import type { Status } from '@/domain/panel/worklist';

export const statusTones: Record<Status, Tone> = {
  overdue: 'overdue',
  upcoming: 'upcoming',
  open: 'open',
  done: 'valid',
};
