import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/config/theme';
import { STATUSES, type Status } from '@/domain/panel/worklist';
import { useFormat } from '@/hooks/useFormat';
import { statusTones } from './statusTones';

interface Props {
  counts: Partial<Record<Status, number>>;
  chosen?: Status;
  onPress: (status: Status) => void;
}

/** A client's counts side by side, each a button. */
export function CountButtons({ counts, chosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row border-t border-hairline">
      {STATUSES.map((status, index) => {
        const count = counts[status];
        if (count === undefined) return null;
        const label = t(`status.${status}`);
        return (
          <Pressable
            key={status}
            role="button"
            aria-label={t('panel.figure', { label, value: count })}
            aria-pressed={status === chosen}
            onPress={() => onPress(status)}
            className={`ring-inside flex-1 items-center border-hairline px-0.5 py-1.5 active:bg-brand-edge ${index > 0 ? 'border-s' : ''} ${status === chosen ? 'bg-brand-tint' : 'hover:bg-page'}`}
          >
            <Text
              variant="subheading"
              style={{ color: count ? tones[statusTones[status]].text : colors.ink.soft }}
            >
              {format.number(count)}
            </Text>
            <Text variant="caption" className="max-w-full text-center web:hyphens-auto">
              {label}
            </Text>
            {status === chosen && <View className="absolute bottom-0 h-0.5 w-full bg-brand" />}
          </Pressable>
        );
      })}
    </View>
  );
}
