import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** A step with `onPress` is a button. */
  steps: { label: string; onPress?: () => void }[];
  /** Counted from 0. */
  current: number;
}

const STEP = 'min-h-11 min-w-11 shrink flex-row items-center justify-center gap-2 rounded-lg px-1';

/** Numbered circles with connectors. Phones have room to name the current step only, past three. */
export function Steps({ steps, current }: Props): ReactElement {
  const crowded = useWidth().phone && steps.length > 3;
  return (
    <View role="list" className="w-full max-w-2xl flex-row items-center">
      {steps.map(({ label, onPress }, index) => {
        const active = index === current;
        const name = `${index + 1}. ${label}`;
        const content = (
          <>
            <View
              className={`h-7 w-7 items-center justify-center rounded-full border ${active ? 'border-brand bg-brand' : index < current ? 'border-brand-edge bg-brand-edge' : 'border-slate-300 bg-card'}`}
            >
              {index < current ? (
                <Icon icon={Check} size={16} color={colors.brand.DEFAULT} />
              ) : (
                <Text variant="label" className={active ? 'text-white' : ''}>
                  {index + 1}
                </Text>
              )}
            </View>
            {(active || !crowded) && (
              <Text
                variant={active ? 'strong' : 'soft'}
                numberOfLines={1}
                className={`shrink ${active ? 'text-brand' : ''}`}
              >
                {label}
              </Text>
            )}
          </>
        );
        return (
          <Fragment key={label}>
            {index > 0 && (
              <View className={`mx-1 h-0.5 min-w-2 grow ${index <= current ? 'bg-brand' : 'bg-hairline'}`} />
            )}
            <View role="listitem" aria-current={active ? 'step' : undefined} className="shrink flex-row">
              {onPress && !active ? (
                <Pressable
                  role="button"
                  aria-label={name}
                  onPress={onPress}
                  className={`${STEP} hover:bg-brand-tint active:bg-brand-edge`}
                >
                  {content}
                </Pressable>
              ) : (
                <View className={STEP}>{content}</View>
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
