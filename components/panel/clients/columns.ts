import type { Column } from '@/domain/panel/clientList';
import type { ClientSummary } from '@/domain/panel/summary';
import type { OpenClient } from '../lists';
import type { RowTexts } from './useRowTexts';

const COUNT = 'w-[70px] 2xl:w-[11%]';

export const columnWidths: Record<Column, string> = {
  name: 'flex-1',
  overdue: COUNT,
  upcoming: COUNT,
  open: COUNT,
  risk: 'w-[88px] 2xl:w-[12%]',
  nextDue: 'w-[72px] 2xl:w-[11%]',
  lastInspection: 'w-[88px] 2xl:w-[13%]',
};

export const DATE_COLUMNS = ['nextDue', 'lastInspection'] as const;

export const columnLabels = {
  name: 'fields.client',
  overdue: 'status.overdue',
  upcoming: 'status.upcoming',
  open: 'status.open',
  risk: 'fields.risk',
  nextDue: 'panel.nextDue',
  lastInspection: 'panel.lastInspection',
} as const;

/** What a client's table row and card are given. */
export interface RowProps {
  summary: ClientSummary;
  index: number;
  selected: boolean;
  texts: RowTexts;
  onOpen: OpenClient;
  onMeasure: (clientId: string, height: number) => void;
}
