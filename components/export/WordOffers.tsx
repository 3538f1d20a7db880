import i18next from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { attempt, errorText } from '@/components/ui/errors';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { WORD_PHOTO_MEGABYTES } from '@/domain/wordRequest';
import { useLocal } from '@/hooks/useLocal';
import { ApiError } from '@/services/api';
import { DELIVERY } from '@/services/export/deliver';
import {
  dropWord,
  requestWord,
  resumeWord,
  takeWord,
  useWordProgress,
  WORD_QUEUE,
  type WordJob,
} from '@/services/export/word';
import { afterEachSync } from '@/services/sync';

export async function handOverWord(id: string): Promise<void> {
  if ((await takeWord(id)) === 'saved') toast(i18next.t('common.saved'));
}

function Offer({ job }: { job: WordJob }): ReactElement | null {
  const { t } = useTranslation();
  const progress = useWordProgress((all) => all[job.id]);
  const dismiss = (
    <IconButton label={t('ui.dismiss')} icon={X} onPress={() => attempt(() => dropWord(job.id))} />
  );

  if (progress?.state === 'ready') {
    return (
      <View className="px-4 pt-3">
        <Notice tone="valid" icon={FileText} message={t('word.ready', { name: progress.file.name })}>
          <Button
            label={t(`common.${DELIVERY}`)}
            aria-label={`${t(`common.${DELIVERY}`)}: ${progress.file.name}`}
            onPress={() => attempt(() => handOverWord(job.id))}
          />
          {dismiss}
        </Notice>
      </View>
    );
  }
  if (progress?.state !== 'failed') return null;
  const { error } = progress;
  const tooLarge = error instanceof ApiError && error.status === 413;
  const message = tooLarge ? t('word.tooLarge', { megabytes: WORD_PHOTO_MEGABYTES }) : errorText(error);
  return (
    <View className="px-4 pt-3">
      <Notice tone="overdue" title={t('word.failed')} message={message}>
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={() => attempt(() => requestWord(job, job.skipMissing))}
        />
        {dismiss}
      </Notice>
    </View>
  );
}

/** Works through the queued Word exports, and offers each finished file above whichever screen is open. */
export function WordOffers(): ReactElement {
  const jobs = useLocal<WordJob[]>(WORD_QUEUE);
  useEffect(() => afterEachSync(resumeWord), []);
  return (
    <>
      {jobs?.map((job) => (
        <Offer key={job.id} job={job} />
      ))}
    </>
  );
}
