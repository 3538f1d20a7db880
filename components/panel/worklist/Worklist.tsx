import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { NO_WORK_FILTER } from '@/domain/panel/address';
import { searchItems, titleOf, worklist } from '@/domain/panel/worklist';
import type { Item } from '@/domain/status';
import { useDataset } from '@/hooks/useDataset';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import { FollowUpActions } from '../items/FollowUpActions';
import { ItemRow } from '../items/ItemRow';
import { keyRegion } from '../keyMarks';
import { LIST_WINDOW, type ListProps } from '../lists';
import { NoMatch } from '../NoMatch';
import { Exports } from './Exports';
import { Filters } from './Filters';
import { Tick } from './Tick';

const keyOf = (item: Item): string => item.record.id;

/** The items of all clients, most overdue first. Only ticked findings that are still listed are acted on. */
export const Worklist = memo(function Worklist(props: ListProps): ReactElement {
  const { summaries, state, change, openClient, lead } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const data = useDataset();
  const { phone, desktop, wide } = useWidth();
  const { status, kind, risk, person, week, text } = state;
  const listed = useMemo(
    () => worklist(data, summaries, { status, kind, risk, person, week }),
    [data, summaries, status, kind, risk, person, week],
  );
  const items = useMemo(() => searchItems(data, listed, text), [data, listed, text]);
  const findings = useMemo(
    () => items.filter((item) => item.kind === 'finding').map(({ record }) => record),
    [items],
  );
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const selected = findings.filter(({ id }) => ticked.has(id));
  const toggle = (id: string) => {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  };
  const filtered = !!(status || kind || risk || person || week || text);

  const head = (
    <>
      <Filters summaries={summaries} state={state} change={change} />
      <View className="min-h-12 flex-row items-center border-y border-hairline bg-page pe-1">
        {findings.length > 0 ? (
          <Tick
            label={t('panel.selectAll')}
            checked={selected.length === findings.length || (selected.length > 0 && 'mixed')}
            onPress={() => setTicked(new Set(selected.length > 0 ? [] : findings.map(({ id }) => id)))}
          />
        ) : (
          <View className="w-11" />
        )}
        <Text variant="strong" role="status" className="flex-1">
          {t('panel.items', { count: items.length })}
        </Text>
        <Exports items={items} />
      </View>
    </>
  );

  return (
    <View role="region" aria-label={t('panel.views.worklist')} {...keyRegion.worklist} className="flex-1">
      {!lead && head}
      <FlatList
        {...LIST_WINDOW}
        key={lead ? undefined : [status, kind, risk, person, week].join()}
        data={items}
        keyExtractor={keyOf}
        className="web:[scrollbar-width:thin]"
        ListHeaderComponent={
          lead && (
            <>
              {lead}
              {head}
            </>
          )
        }
        ListEmptyComponent={<NoMatch onClear={filtered ? () => change(NO_WORK_FILTER) : undefined} />}
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            index={index}
            wide={wide || (!phone && !desktop)}
            openClient={openClient}
            leading={
              item.kind === 'finding' ? (
                <Tick
                  label={titleOf(item) || t('common.untitled')}
                  checked={ticked.has(item.record.id)}
                  onPress={() => toggle(item.record.id)}
                />
              ) : (
                <View className="w-11" />
              )
            }
          />
        )}
      />
      {selected.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-brand-edge bg-brand-tint px-4 py-2">
          <Text variant="strong">{t('panel.selected', { number: format.number(selected.length) })}</Text>
          <FollowUpActions findings={selected} onStored={() => setTicked(new Set())} />
        </View>
      )}
    </View>
  );
});
