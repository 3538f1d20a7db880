import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { attempt } from '@/components/ui/errors';
import { Notice } from '@/components/ui/Notice';
import { useReadOnly } from '@/hooks/useSession';
import { useSync } from '@/hooks/useSync';
import { useOfflineApp } from '@/services/offlineApp';
import { renewSubscription } from '@/services/subscription';
import { dismissReturned } from '@/services/sync';

/** What the user has to know on whichever screen they are. */
export function Banners(): ReactElement | null {
  const { t } = useTranslation();
  const readOnly = useReadOnly();
  const returned = useSync().returned.length > 0;
  const { update } = useOfflineApp();
  const [postponed, setPostponed] = useState(false);
  const updatable = update && !postponed;
  if (!readOnly && !returned && !updatable) return null;
  return (
    <View className="gap-2 px-4 pt-3 md:px-6">
      {readOnly && (
        <Notice tone="upcoming" message={t('errors.readOnly')}>
          <Button
            label={t('settings.renew')}
            variant="secondary"
            onPress={() => attempt(renewSubscription)}
          />
        </Notice>
      )}
      {returned && (
        <Notice message={t('sync.returned')}>
          <Button
            label={t('common.details')}
            variant="secondary"
            onPress={() => router.navigate('/settings/sync')}
          />
          <Button label={t('ui.dismiss')} variant="ghost" onPress={() => attempt(dismissReturned)} />
        </Notice>
      )}
      {updatable && (
        <Notice tone="neutral" message={t('sync.updateReady')}>
          <Button label={t('sync.update')} variant="secondary" onPress={update} />
          <Button label={t('ui.dismiss')} variant="ghost" onPress={() => setPostponed(true)} />
        </Notice>
      )}
    </View>
  );
}
