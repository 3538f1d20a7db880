import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { editorHref } from '@/components/clients/kinds';
import { Button } from '@/components/ui/Button';
import { joinFacts } from '@/components/ui/joinFacts';
import { Text } from '@/components/ui/Text';
import type { Item } from '@/domain/status';
import { useDataset } from '@/hooks/useDataset';
import { useFormat } from '@/hooks/useFormat';
import type { OpenClient } from '../lists';
import { FollowUpActions } from './FollowUpActions';
import { FollowUpHistory } from './FollowUpHistory';
import { MainAction } from './MainAction';

const dueLabels = {
  finding: 'fields.deadline',
  document: 'fields.expiresOn',
  device: 'fields.nextReview',
  qualification: 'fields.expiresOn',
} as const;

function Fact({ label, value }: { label: string; value: string | null | undefined }): ReactElement | null {
  if (!value) return null;
  return (
    <View className="max-w-full">
      <Text variant="label">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}

interface Props {
  item: Item;
  /** Whether the row shows the main action as an icon only. */
  compact: boolean;
  openClient?: OpenClient;
}

/** What an item's row shows when it is opened: the remaining facts, every action, and the history. */
export function ItemDetails({ item, compact, openClient }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useDataset();
  const { kind, record } = item;
  const inspection = kind === 'finding' ? data.get('inspection', record.inspectionId) : undefined;
  const href =
    kind === 'finding'
      ? (`/findings/${record.id}?inspection=${record.inspectionId}` as const)
      : editorHref(kind, record.id);
  const links = (
    <>
      <Button label={t('common.details')} variant="ghost" onPress={() => router.push(href)} />
      {openClient && (
        <Button label={t('kind.client')} variant="ghost" onPress={() => openClient(record.clientId)} />
      )}
    </>
  );
  return (
    <View className="gap-3 px-4 pb-4">
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Fact label={t(dueLabels[kind])} value={item.due && format.day(item.due)} />
        {kind === 'device' && <Fact label={t('fields.lastReview')} value={format.day(record.lastReview)} />}
        <Fact
          label={t('kind.inspection')}
          value={inspection && joinFacts(inspection.title, format.day(inspection.date))}
        />
        {kind === 'finding' && <Fact label={t('fields.location')} value={record.location} />}
        {kind === 'finding' && <Fact label={t('fields.action')} value={record.action} />}
      </View>
      {kind === 'finding' ? (
        <>
          <FollowUpActions findings={[record]}>{links}</FollowUpActions>
          <FollowUpHistory findingId={record.id} />
        </>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {compact && <MainAction item={item} />}
          {links}
        </View>
      )}
    </View>
  );
}
