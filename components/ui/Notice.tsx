import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  overdue: TriangleAlert,
  upcoming: TriangleAlert,
  valid: CircleCheck,
  open: Info,
  neutral: Info,
};

interface Props {
  message: string;
  title?: string;
  /** `overdue` for an error, `upcoming` for a warning, `valid` for success, `open` for information. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons. */
  children?: ReactNode;
}

/** A tinted message within a page. */
export function Notice({ message, title, tone = 'open', icon, children }: Props): ReactElement {
  const { text, fill, border } = tones[tone];
  return (
    <View
      role={tone === 'overdue' ? 'alert' : 'status'}
      className="flex-row flex-wrap items-center gap-3 rounded-xl border px-4 py-3"
      style={{ backgroundColor: fill, borderColor: border }}
    >
      <View className="grow basis-56 flex-row gap-3">
        <Icon icon={icon ?? icons[tone]} size={20} color={text} />
        <View className="flex-1 gap-0.5">
          {!!title && (
            <Text variant="strong" style={{ color: text }}>
              {title}
            </Text>
          )}
          <Text style={{ color: text }}>{message}</Text>
        </View>
      </View>
      {children && <View className="max-w-full flex-row flex-wrap gap-2">{children}</View>}
    </View>
  );
}
