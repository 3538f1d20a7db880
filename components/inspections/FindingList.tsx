import { useFocusEffect } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Library from 'lucide-react-native/icons/library';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CountPill } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { Text } from '@/components/ui/Text';
import { findingsOf } from '@/domain/findings';
import type { Finding } from '@/domain/records';
import { lateFindings } from '@/domain/seals';
import { useDataset } from '@/hooks/useDataset';
import { FindingRow } from './FindingRow';

interface Props {
  inspectionId: string;
  editable: boolean;
  /** Scrolls away with the list. */
  above?: ReactNode;
  onTemplate: () => void;
}

/** An inspection's findings in report order. Only the rows near the screen are drawn. */
export function FindingList({ inspectionId, editable, above, onTemplate }: Props): ReactElement {
  const { t } = useTranslation();
  const data = useDataset();
  const [arranging, setArranging] = useState(false);
  const findings = useMemo(() => findingsOf(data, inspectionId), [data, inspectionId]);
  const late = useMemo(() => lateFindings(data, inspectionId), [data, inspectionId]);

  // Coming back from recording shows the newest finding, once its row has been laid out.
  const list = useRef<FlatList<Finding>>(null);
  const countWhenLeft = useRef(Infinity);
  const count = useRef(0);
  useFocusEffect(useCallback(() => () => void (countWhenLeft.current = count.current), []));
  function showNewest(_width: number, height: number) {
    count.current = findings.length;
    if (findings.length <= countWhenLeft.current) return;
    countWhenLeft.current = Infinity;
    list.current?.scrollToOffset({ offset: height, animated: false });
  }

  const head = (
    <View className="gap-4">
      {above}
      <View className="min-h-11 flex-row flex-wrap items-center gap-2">
        <Text variant="subheading" level={2}>
          {t('kinds.finding')}
        </Text>
        <CountPill count={findings.length} />
        <View className="grow flex-row flex-wrap justify-end gap-2">
          {editable && (
            <Button
              label={t('library.fromTemplate')}
              icon={Library}
              variant="secondary"
              onPress={onTemplate}
            />
          )}
          {editable && findings.length > 1 && (
            <IconButton
              label={t(arranging ? 'status.done' : 'inspection.reorder')}
              icon={arranging ? Check : ArrowUpDown}
              variant={arranging ? 'primary' : 'secondary'}
              onPress={() => setArranging(!arranging)}
            />
          )}
        </View>
      </View>
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={findings}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FindingRow
          data={data}
          finding={item}
          number={index + 1}
          last={index === findings.length - 1}
          late={late.get(item.id)}
          arranging={editable && arranging && findings.length > 1}
        />
      )}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      className="flex-1"
      contentContainerClassName="gap-2 pb-4"
      onContentSizeChange={showNewest}
      ListHeaderComponent={head}
      ListEmptyComponent={
        <Card>
          <Empty icon={Camera} title={t('inspection.empty')} hint={t('inspection.emptyHint')} />
        </Card>
      }
    />
  );
}
