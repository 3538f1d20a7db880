import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** A step with `onPress` is a button. It is done if it is before the current one, unless `done` says otherwise. */
  steps: { label: string; done?: boolean; onPress?: () => void }[];
  /** Counted from 0. */
  current: number;
}

const STEP = 'min-h-11 gap-1 rounded-lg';

/** Numbered circles with connectors. Each name stands below its circle, and wraps between words. */
export function Steps({ steps, current }: Props): ReactElement {
  const connector = (to: number) => {
    const color = to === 0 || to === steps.length ? '' : to <= current ? 'bg-brand' : 'bg-hairline';
    return <View className={`h-0.5 flex-1 ${color}`} />;
  };
  return (
    <View role="list" className="w-full max-w-md flex-row">
      {steps.map(({ label, done, onPress }, index) => {
        const active = index === current;
        const ticked = !active && (done ?? index < current);
        const content = (
          <>
            <View className="flex-row items-center gap-2">
              {connector(index)}
              <View
                className={`h-7 w-7 items-center justify-center rounded-full border ${active ? 'border-brand bg-brand' : ticked ? 'border-brand-edge bg-brand-edge' : 'border-slate-300 bg-card'}`}
              >
                {ticked ? (
                  <Icon icon={Check} size={16} color={colors.brand.DEFAULT} />
                ) : (
                  <Text variant="label" className={active ? 'text-white' : ''}>
                    {index + 1}
                  </Text>
                )}
              </View>
              {connector(index + 1)}
            </View>
            <Text variant="label" className={`text-center ${active ? 'text-brand' : ''}`}>
              {label}
            </Text>
          </>
        );
        return (
          <View
            key={label}
            role="listitem"
            aria-current={active ? 'step' : undefined}
            className="shrink grow web:min-w-min web:basis-0"
          >
            {onPress && !active ? (
              <Pressable
                role="button"
                aria-label={`${index + 1}. ${label}`}
                onPress={onPress}
                className={`${STEP} hover:bg-brand-tint active:bg-brand-edge`}
              >
                {content}
              </Pressable>
            ) : (
              <View className={STEP}>{content}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}
