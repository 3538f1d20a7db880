import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CountButtons } from '../CountButtons';
import { keyRow, keyScope } from '../keyMarks';
import { RiskMark } from '../RiskMark';
import { columnLabels, DATE_COLUMNS, type RowProps } from './columns';

/** What a table row shows, for screens below 1024 px. */
export const ClientCard = memo(function ClientCard(props: RowProps): ReactElement {
  const { summary, index, texts, onOpen } = props;
  const { client, counts, risk } = summary;
  const { t } = useTranslation();
  return (
    <Card {...keyScope} className="mb-3 overflow-hidden">
      <Pressable
        role="button"
        aria-label={texts.row(summary)}
        onPress={() => onOpen(client.id)}
        {...keyRow(client.id, index)}
        className="ring-inside gap-1 py-3 pe-3 ps-4 hover:bg-page active:bg-brand-tint"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" className="flex-1">
            {client.name}
          </Text>
          <View className="max-w-[35%]">{risk && <RiskMark level={risk} />}</View>
          <Icon icon={ChevronRight} mirror />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          {DATE_COLUMNS.map(
            (column) =>
              summary[column] && (
                <Text key={column} variant="caption" className="max-w-full">
                  {t('panel.figure', { label: t(columnLabels[column]), value: texts.day(summary[column]) })}
                </Text>
              ),
          )}
        </View>
      </Pressable>
      <CountButtons counts={counts} onPress={(status) => onOpen(client.id, status)} />
    </Card>
  );
});
