import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { SelectControl } from '@/components/ui/controls/SelectControl';
import { COLUMNS, directionOf, type Sort } from '@/domain/panel/clientList';
import type { ClientSummary } from '@/domain/panel/summary';
import { useAfterFrame } from '../afterFrame';
import { keyRegion } from '../keyMarks';
import { LIST_WINDOW, type ListProps } from '../lists';
import { NoMatch } from '../NoMatch';
import type { ChangePanel } from '../usePanelState';
import { ClientCard } from './ClientCard';
import { ClientRow } from './ClientRow';
import { ColumnHeads } from './ColumnHeads';
import { columnLabels } from './columns';
import { useClientRows } from './useClientRows';
import { useRowTexts } from './useRowTexts';
import { useTableScroll } from './useTableScroll';

const ARROWS = { ascending: '↑', descending: '↓' };
/** By place, so that a new search or order refills the rows that are drawn instead of building others. */
const keyOf = (_: ClientSummary, index: number): string => String(index);

function SortChoice({ sort, change }: { sort: Sort; change: ChangePanel }): ReactElement {
  const { t } = useTranslation();
  const byColumn = COLUMNS.flatMap((column) =>
    ([column, `-${column}`] as const).map((value) => ({
      value,
      label: `${t(columnLabels[column])} ${ARROWS[directionOf(value, column)!]}`,
    })),
  );
  return (
    <SelectControl<Sort>
      label={t('panel.sort')}
      value={sort}
      options={[{ value: 'urgency', label: t('panel.urgency') }, ...byColumn]}
      onChange={(chosen) => change({ sort: chosen })}
    />
  );
}

/** One row per client: a table from 1024 px, cards below. */
export const ClientList = memo(function ClientList(props: ListProps): ReactElement {
  const { summaries, state, change, openClient, lead } = props;
  const { t } = useTranslation();
  const texts = useRowTexts();
  const rows = useClientRows(summaries, state);
  const Row = lead ? ClientCard : ClientRow;
  const table = !lead;

  const { onMeasure, belowFold, ...scrolling } = useTableScroll(rows, state);
  // A new search or order starts at the top, so the rows further down are refilled after those are drawn.
  const order = `${state.sort} ${state.q}`;
  const drawn = useAfterFrame(useMemo(() => (table ? { order, rows } : undefined), [table, order, rows]));
  const earlierRows = drawn?.order === order ? undefined : drawn?.rows;

  const semantics = {
    role: 'table',
    'aria-label': t('panel.views.clients'),
    'aria-rowcount': rows.length + 1,
  } as const;
  const noMatch = <NoMatch onClear={() => change({ q: '', attention: false })} />;
  if (table && rows.length === 0) return noMatch;
  return (
    <View {...(table && semantics)} {...keyRegion.clients} className="flex-1">
      {table && <ColumnHeads sort={state.sort} change={change} />}
      <FlatList
        {...LIST_WINDOW}
        {...(table && scrolling)}
        data={rows}
        keyExtractor={keyOf}
        className={table ? 'web:[scrollbar-gutter:stable] web:[scrollbar-width:thin]' : ''}
        renderItem={({ item, index }) => (
          <Row
            summary={(table && belowFold(index) && earlierRows?.[index]) || item}
            index={index}
            selected={item.client.id === state.client}
            texts={texts}
            onOpen={openClient}
            onMeasure={onMeasure}
          />
        )}
        ListHeaderComponent={
          lead && (
            <View className="pb-3">
              {lead}
              {summaries.length > 1 && <SortChoice sort={state.sort} change={change} />}
            </View>
          )
        }
        ListEmptyComponent={noMatch}
      />
    </View>
  );
});
