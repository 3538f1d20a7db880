import { memo, useCallback, type ReactElement } from 'react';
import { Box, Line, Press, Words } from '@/components/ui/plain';
import { COUNTS } from '@/domain/status';
import { excerpt } from '@/reports/text';
import { keyRow } from '../keyMarks';
import { RiskMark } from '../RiskMark';
import { columnWidths, DATE_COLUMNS, type RowProps } from './columns';

const FIGURES = {
  overdue: 'border-overdue-border bg-overdue-fill text-overdue-text',
  upcoming: 'border-upcoming-border bg-upcoming-fill text-upcoming-text',
  open: 'border-open-border bg-open-fill text-open-text',
};
const ZERO = 'border-transparent font-normal text-ink-soft';
const NO_VALUE = '–';
const NOTE_LENGTH = 60;

/** A row of the table. Tab stops only at the first and the selected row; the arrows reach the others. */
export const ClientRow = memo(function ClientRow(props: RowProps): ReactElement {
  const { summary, index, selected, texts, onOpen, onMeasure } = props;
  const { client, counts, risk } = summary;
  const open = () => onOpen(client.id);
  return (
    <Line
      aria-rowindex={index + 2}
      onPress={open}
      onHeight={useCallback((height: number) => onMeasure(client.id, height), [onMeasure, client.id])}
      className={`flex-row border-b border-hairline ${selected ? 'bg-brand-tint' : 'hover:bg-page active:bg-brand-tint'}`}
    >
      <Box role="cell" className={columnWidths.name}>
        <Press
          aria-label={texts.row(summary)}
          aria-current={selected}
          tabIndex={selected || index === 0 ? 0 : -1}
          onPress={open}
          {...keyRow(client.id, index)}
          className="ring-inside relative min-h-14 grow justify-center py-2 pe-1 ps-4"
        >
          {selected && <Box className="absolute bottom-0 start-0 top-0 w-1 bg-brand" />}
          <Words className="type-strong">{client.name}</Words>
          {!!client.note && (
            <Words className="type-caption max-xl:hidden">{excerpt(client.note, NOTE_LENGTH)}</Words>
          )}
        </Press>
      </Box>
      {COUNTS.map((count) => (
        <Box key={count} role="cell" className={columnWidths[count]}>
          <Press
            aria-label={texts.count(count, counts[count])}
            tabIndex={selected ? 0 : -1}
            onPress={() => onOpen(client.id, count)}
            className="ring-inside grow items-center justify-center hover:bg-brand-edge active:bg-brand-edge"
          >
            <Words
              className={`type-strong min-w-9 rounded-lg border px-1.5 py-0.5 text-center ${counts[count] ? FIGURES[count] : ZERO}`}
            >
              {texts.number(counts[count])}
            </Words>
          </Press>
        </Box>
      ))}
      <Box role="cell" className={`justify-center ps-2 ${columnWidths.risk}`}>
        {risk ? <RiskMark level={risk} /> : <Words className="type-soft">{NO_VALUE}</Words>}
      </Box>
      {DATE_COLUMNS.map((column) => (
        <Box key={column} role="cell" className={`justify-center px-1 ${columnWidths[column]}`}>
          <Words className="type-soft text-center">
            {summary[column] ? texts.day(summary[column]) : NO_VALUE}
          </Words>
        </Box>
      ))}
    </Line>
  );
});
