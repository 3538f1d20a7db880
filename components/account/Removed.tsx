import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { joinFacts } from '@/components/ui/joinFacts';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { inspectionsWith } from '@/domain/unsent';
import { useDataset } from '@/hooks/useDataset';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { leave } from './leave';

/** All that a removed member sees: why, a last export of their unsent inspections, and the way out. */
export function Removed(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useDataset();
  const { waiting, rejected, uploading, failedUploads, unsent } = useSync();
  const files = [...uploading, ...failedUploads].map(({ id }) => id);
  const inspections = inspectionsWith(data, [...waiting, ...rejected], files);
  const clientName = (id: string) => data.get('client', id)?.name;
  return (
    <Page
      title={t('menu.team')}
      icon={UserX}
      footer={
        <Button
          label={t('signOut.removeData')}
          variant="danger"
          large
          className="grow md:grow-0"
          onPress={() => leave({ removeData: true, unsent })}
        />
      }
    >
      <Notice tone="upcoming" title={t('serverErrors.removed')} message={t('team.removedHint')} />
      {inspections.length > 0 && (
        <Section title={t('sync.unsent')} flush>
          {inspections.map(({ id, title, clientId, date }, index) => (
            <ListRow
              key={id}
              first={index === 0}
              title={title || t('common.untitled')}
              subtitle={joinFacts(clientName(clientId), format.day(date))}
              actions={
                <Button
                  label={t('inspection.export')}
                  variant="secondary"
                  onPress={() => router.push(`/inspections/${id}/export`)}
                />
              }
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
