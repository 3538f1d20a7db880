import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/config/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  icon?: LucideIcon;
  /** At the end of the head. */
  action?: ReactNode;
  /** No padding, for list rows. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

/** A card with a tinted head: one part of a form or page. */
export function Section({ title, icon, action, flush, className = '', children }: Props): ReactElement {
  return (
    <Card className={`overflow-hidden ${className}`}>
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 border-b border-brand-edge bg-brand-tint px-4 py-1">
        {icon && <Icon icon={icon} color={colors.brand.DEFAULT} />}
        <Text variant="strong" level={2} className="grow basis-28 text-brand-dark">
          {title}
        </Text>
        {action}
      </View>
      <View className={flush ? '' : 'gap-4 p-4'}>{children}</View>
    </Card>
  );
}

/** Its children side by side in equal columns from 768 px, stacked below. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-4 md:flex-row">
      {Children.map(children, (child) => child && <View className="md:flex-1">{child}</View>)}
    </View>
  );
}
