import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { RiskLevel } from '@/domain/records';

/** A risk level as a dot and its label. In a long list, filled pills would drown out what is late. */
export function RiskMark({ level }: { level: RiskLevel }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View
        className="h-2.5 w-2.5 rounded-full border border-black/10"
        style={{ backgroundColor: level.color }}
      />
      <Text variant="label" className="shrink text-ink web:hyphens-auto">
        {level.label}
      </Text>
    </View>
  );
}
