import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  /** 1 where it is all that the window shows. */
  level?: 1;
  /** The next action, as buttons. */
  children?: ReactNode;
}

/** What stands in place of an empty list or a missing record. */
export function Empty({ icon, title, hint, tone, level, children }: Props): ReactElement {
  return (
    <View className="items-center gap-4 px-6 py-10">
      <IconTile icon={icon} tone={tone} large />
      <View className="w-full max-w-md gap-1">
        <Text variant="subheading" level={level} className="text-center">
          {title}
        </Text>
        {!!hint && (
          <Text variant="soft" className="text-center">
            {hint}
          </Text>
        )}
      </View>
      {children && <View className="max-w-full flex-row flex-wrap justify-center gap-3">{children}</View>}
    </View>
  );
}
