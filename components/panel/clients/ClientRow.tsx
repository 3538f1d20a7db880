import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { COUNTS } from '@/domain/status';
import { useFormat } from '@/hooks/useFormat';
import { keyRow } from '../keyMarks';
import { RiskMark } from '../RiskMark';
import { columnWidths, DATE_COLUMNS, rowName, type RowProps } from './columns';

const FIGURES = {
  overdue: 'border-overdue-border bg-overdue-fill text-overdue-text',
  upcoming: 'border-upcoming-border bg-upcoming-fill text-upcoming-text',
  open: 'border-open-border bg-open-fill text-open-text',
};
const ZERO = 'border-transparent font-normal text-ink-soft';
const NO_VALUE = '–';

/** A row of the table. Tab stops only at the first and the selected row; the arrows reach the others. */
export const ClientRow = memo(function ClientRow(props: RowProps): ReactElement {
  const { summary, index, selected, shortDay, onOpen, onMeasure } = props;
  const { client, counts, risk } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const open = () => onOpen(client.id);
  return (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onLayout={({ nativeEvent }) => onMeasure(client.id, nativeEvent.layout.height)}
      className={`flex-row border-b border-hairline ${selected ? 'bg-brand-tint' : 'hover:bg-page active:bg-brand-tint'}`}
    >
      <View role="cell" className={columnWidths.name}>
        <Pressable
          role="button"
          aria-label={rowName(t, summary)}
          aria-current={selected}
          tabIndex={selected || index === 0 ? 0 : -1}
          onPress={open}
          {...keyRow(client.id, index)}
          className={`ring-inside min-h-14 grow justify-center border-s-4 py-2 pe-1 ps-3 ${selected ? 'border-brand' : 'border-transparent'}`}
        >
          <Text variant="strong">{client.name}</Text>
          {!!client.note && (
            <View className="hidden xl:flex">
              <Text variant="caption" numberOfLines={2}>
                {client.note}
              </Text>
            </View>
          )}
        </Pressable>
      </View>
      {COUNTS.map((count) => (
        <View key={count} role="cell" className={columnWidths[count]}>
          <Pressable
            role="button"
            aria-label={t('panel.figure', { label: t(`status.${count}`), value: counts[count] })}
            tabIndex={selected ? 0 : -1}
            onPress={() => onOpen(client.id, count)}
            className="ring-inside grow items-center justify-center hover:bg-brand-edge active:bg-brand-edge"
          >
            <Text
              variant="strong"
              className={`min-w-9 rounded-lg border px-1.5 py-0.5 text-center ${counts[count] ? FIGURES[count] : ZERO}`}
            >
              {format.number(counts[count])}
            </Text>
          </Pressable>
        </View>
      ))}
      <View role="cell" className={`justify-center ps-2 ${columnWidths.risk}`}>
        {risk ? <RiskMark level={risk} /> : <Text variant="soft">{NO_VALUE}</Text>}
      </View>
      {DATE_COLUMNS.map((column) => (
        <View key={column} role="cell" className={`justify-center px-1 ${columnWidths[column]}`}>
          <Text variant="soft" className="text-center">
            {summary[column] ? shortDay(summary[column]) : NO_VALUE}
          </Text>
        </View>
      ))}
    </Pressable>
  );
});
