import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { errorText } from '@/components/ui/errors';
import { RuleError } from '@/domain/errors';

/** Fills the window when the app cannot go on. */
export function Halt(props: { title: string; hint: string; children?: ReactNode }): ReactElement {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <View role="alert">
        <Empty icon={TriangleAlert} tone="overdue" level={1} {...props} />
      </View>
    </View>
  );
}

interface Props {
  error: unknown;
  retry: ErrorBoundaryProps['retry'];
  children?: ReactNode;
}

/** Stands in for an app that threw or could not start. */
export function Crash({ error, retry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const unreadable = error instanceof RuleError && error.code === 'storageFailed';
  return (
    <Halt title={unreadable ? t('problem.storage') : errorText(error)} hint={t('problem.workKept')}>
      <Button label={t('common.retry')} onPress={retry} />
      {children}
    </Halt>
  );
}

/** Stands in for a screen that threw. It may do so every time, and the menu has gone with it. */
export function ScreenCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const leave = () => {
    router.replace('/');
    return retry();
  };
  return (
    <Crash error={error} retry={retry}>
      <Button label={t('menu.panel')} variant="secondary" onPress={leave} />
    </Crash>
  );
}
