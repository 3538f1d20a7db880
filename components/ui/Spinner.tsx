import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/config/theme';
import { Text } from './Text';

/** Shows that something is loading, centred in the space it is given. */
export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator
        aria-label={label ?? t('common.loading')}
        size="large"
        color={colors.brand.DEFAULT}
      />
      {!!label && <Text variant="soft">{label}</Text>}
    </View>
  );
}
