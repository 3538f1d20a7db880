import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowUpActions } from '@/components/panel/items/FollowUpActions';
import { FollowUpHistory } from '@/components/panel/items/FollowUpHistory';
import { Section } from '@/components/ui/Section';
import type { Finding } from '@/domain/records';

/** What can still be done about a signed finding, and what has been. */
export function FollowUps({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('kind.followUp')} icon={History}>
      <FollowUpActions findings={[finding]} />
      <FollowUpHistory findingId={finding.id} />
    </Section>
  );
}
