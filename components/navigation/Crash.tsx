import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { Text } from '@/components/ui/Text';

/** Stands in for a screen that threw. */
export function Crash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" className="flex-1 justify-center bg-page p-4">
      <Empty icon={TriangleAlert} tone="overdue" title={t('errors.unknown')} hint={t('problem.workKept')}>
        <Button label={t('common.retry')} onPress={retry} />
      </Empty>
      <Text variant="caption" selectable className="text-center">
        {error.message}
      </Text>
    </View>
  );
}
