import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ClientSummary } from '@/domain/panel/summary';
import { worklist, type Status } from '@/domain/panel/worklist';
import type { Item, Urgency } from '@/domain/status';
import { useDataset } from '@/hooks/useDataset';
import { useFormat } from '@/hooks/useFormat';
import { CountButtons } from '../CountButtons';
import { ItemRow } from '../items/ItemRow';
import { LIST_WINDOW } from '../lists';
import { NoMatch } from '../NoMatch';

const URGENCIES: readonly Urgency[] = ['overdue', 'upcoming', 'later', 'done'];

const headings = {
  overdue: 'status.overdue',
  upcoming: 'status.upcoming',
  later: 'panel.otherOpen',
  done: 'status.done',
} as const;

/** As many as fit under the client's counts in a browser on a full-HD screen. */
const LINES_IN_VIEW = 6;

type Line = { key: string } & ({ urgency: Urgency; size: number } | { item: Item; index: number });

function linesOf(items: readonly Item[]): Line[] {
  let index = 0;
  return URGENCIES.flatMap((urgency) => {
    const group = items.filter((item) => item.urgency === urgency);
    const rows = group.map((item) => ({ key: item.record.id, item, index: index++ }));
    return rows.length > 0 ? [{ key: urgency, urgency, size: rows.length }, ...rows] : [];
  });
}

interface Props {
  summary: ClientSummary;
  show: Status | undefined;
  onShow: (show: Status | undefined) => void;
  /** Scrolls away above the counts. */
  lead: ReactElement;
}

/** A client's counts, and its items grouped as overdue, upcoming and other open. */
export function ClientItems({ summary, show, onShow, lead }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useDataset();
  const lines = useMemo(() => linesOf(worklist(data, [summary], { status: show })), [data, summary, show]);
  const done = summary.items.filter(({ urgency }) => urgency === 'done').length;
  return (
    <FlatList
      {...LIST_WINDOW}
      initialNumToRender={LINES_IN_VIEW}
      data={lines}
      className="web:[scrollbar-width:thin]"
      ListHeaderComponent={
        <View className="border-b border-hairline">
          {lead}
          <CountButtons
            counts={{ ...summary.counts, done }}
            chosen={show}
            onPress={(status) => onShow(status === show ? undefined : status)}
          />
        </View>
      }
      ListEmptyComponent={<NoMatch onClear={show && (() => onShow(undefined))} />}
      renderItem={({ item: line }) =>
        'item' in line ? (
          <ItemRow item={line.item} index={line.index} />
        ) : (
          <View className="flex-row gap-2 border-b border-hairline bg-page px-4 py-1.5">
            <Text variant="label" level={3} className="flex-1 uppercase tracking-wide">
              {t(headings[line.urgency])}
            </Text>
            <Text variant="label">{format.number(line.size)}</Text>
          </View>
        )
      }
    />
  );
}
