import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound } from '@/components/navigation/NotFound';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { stateFrom } from '@/domain/panel/address';
import { summaryOf } from '@/domain/panel/summary';
import { useDataset } from '@/hooks/useDataset';
import { useToday } from '@/hooks/useToday';
import { keyRegion } from '../keyMarks';
import { ClientContact, EditClient, NewInspection } from './ClientContact';
import { ClientItems } from './ClientItems';

/** A client's detail as a screen of its own, where there is no room beside the list. */
export function ClientStatusScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const data = useDataset();
  const today = useToday();
  const client = data.get('client', params.id);
  if (!client) return <NotFound />;
  return (
    <Page
      title={client.name}
      back="/"
      actions={<EditClient id={client.id} />}
      footer={<NewInspection id={client.id} large />}
      scroll={false}
    >
      <Card {...keyRegion.detail} className="flex-1 overflow-hidden">
        <ClientItems
          summary={summaryOf(data, client, today)}
          show={stateFrom(params).show}
          onShow={(show) => router.setParams({ show })}
          lead={<ClientContact client={client} withFooter />}
        />
      </Card>
    </Page>
  );
}
