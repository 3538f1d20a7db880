import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CountPill } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { joinFacts } from '@/components/ui/joinFacts';
import { ListRow } from '@/components/ui/ListRow';
import { RiskPill } from '@/components/ui/Pill';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { searchTemplates } from '@/domain/library';
import type { FindingTemplate, RiskLevel } from '@/domain/records';
import { useDataset } from '@/hooks/useDataset';

interface Props {
  onPress: (template: FindingTemplate) => void;
}

const Row = memo(function Row(props: Props & { template: FindingTemplate; level?: RiskLevel }) {
  const { template, level, onPress } = props;
  const { t } = useTranslation();
  const uses = template.useCount > 0 && t('library.uses', { count: template.useCount });
  const facts = joinFacts(uses, template.tags.join(', '));
  return (
    <ListRow title={template.text} onPress={() => onPress(template)}>
      {(level || !!facts) && (
        <View className="flex-row items-center gap-2 pt-1">
          {level && <RiskPill label={level.label} color={level.color} />}
          <Text variant="caption" numberOfLines={1} className="min-w-24 flex-1">
            {facts}
          </Text>
        </View>
      )}
    </ListRow>
  );
});

/** The library with its search box, most used first. Only the rows in view are drawn. */
export function TemplateList({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const data = useDataset();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchTemplates(data, query), [data, query]);
  if (data.all('findingTemplate').length === 0) {
    return (
      <Card>
        <Empty icon={BookOpen} title={t('library.empty')} hint={t('library.emptyHint')} />
      </Card>
    );
  }
  return (
    <Card className="shrink overflow-hidden">
      <View className="flex-row items-center gap-3 p-3">
        <SearchBox label={t('library.search')} value={query} onChangeText={setQuery} className="flex-1" />
        <View role="status">
          <CountPill count={found.length} />
        </View>
      </View>
      <FlatList
        // A new search starts at the top, with one screenful of rows.
        key={query}
        data={found}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <Row template={item} level={data.get('riskLevel', item.riskLevelId)} onPress={onPress} />
        )}
        ListEmptyComponent={<Empty icon={SearchX} tone="neutral" title={t('library.noMatch')} />}
      />
    </Card>
  );
}
