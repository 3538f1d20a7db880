import type { Column } from '@/domain/panel/clientList';
import type { ClientSummary } from '@/domain/panel/summary';
import type { OpenClient } from '../lists';
import type { RowTexts } from './useRowTexts';

/** Each takes the longest word of its head in any language, and the risk column that of a new team's levels. */
export const columnWidths: Record<Column, string> = {
  name: 'flex-1',
  overdue: 'w-[88px] 2xl:w-[11%]',
  upcoming: 'w-[72px] 2xl:w-[11%]',
  open: 'w-[68px] 2xl:w-[11%]',
  risk: 'w-[94px] 2xl:w-[12%]',
  nextDue: 'w-[72px] 2xl:w-[11%]',
  lastInspection: 'w-[80px] 2xl:w-[13%]',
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
