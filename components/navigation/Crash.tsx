import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { errorText } from '@/components/ui/errors';

/** Fills the window when the app cannot go on. */
export function Halt(props: { title: string; hint: string; children?: ReactNode }): ReactElement {
  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <Empty icon={TriangleAlert} tone="overdue" {...props} />
    </View>
  );
}

/** Stands in for a screen that threw, or for an app that could not start. */
export function Crash({
  error,
  retry,
}: {
  error: unknown;
  retry: ErrorBoundaryProps['retry'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Halt title={errorText(error)} hint={t('problem.workKept')}>
      <Button label={t('common.retry')} onPress={retry} />
    </Halt>
  );
}
