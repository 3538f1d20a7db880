import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** The accessible name, when the row's own text is not enough. */
  label?: string;
  /** Before the text: an icon tile or a thumbnail. */
  leading?: ReactNode;
  /** After the text, or below it where there is no room: pills. */
  trailing?: ReactNode;
  /** Buttons, kept outside the row's own target. */
  actions?: ReactNode;
  /** Leaves out the hairline above. */
  first?: boolean;
  onPress?: () => void;
  /** Below the text. */
  children?: ReactNode;
}

/** One row of a list in a card. */
export function ListRow(props: Props): ReactElement {
  const { title, subtitle, label, leading, trailing, actions, first, onPress, children } = props;
  const box = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="grow basis-32 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && <Text variant="soft">{subtitle}</Text>}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );
  return (
    <View className={`flex-row items-center border-hairline ${first ? '' : 'border-t'}`}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          className={`${box} ring-inside hover:bg-page active:bg-brand-tint`}
        >
          {content}
          {!actions && <Icon icon={ChevronRight} color={colors.ink.muted} mirror />}
        </Pressable>
      ) : (
        <View className={box}>{content}</View>
      )}
      {actions && <View className="flex-row items-center gap-1 pe-2">{actions}</View>}
    </View>
  );
}
