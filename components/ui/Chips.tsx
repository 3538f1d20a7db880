import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from './Icon';
import { onSpace } from './keys';
import { Text } from './Text';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  count?: number;
}

/** A number in a small pill; `inverse` on a brand-blue ground. */
export function CountPill({ count, inverse }: { count: number; inverse?: boolean }): ReactElement {
  const format = useFormat();
  return (
    <View className={`min-w-6 rounded-full px-1.5 py-0.5 ${inverse ? 'bg-brand-dark' : 'bg-neutral-fill'}`}>
      <Text variant="label" className={`text-center ${inverse ? 'text-white' : ''}`}>
        {format.number(count)}
      </Text>
    </View>
  );
}

interface ChipProps extends Omit<Choice, 'value'> {
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  className?: string;
  onPress: () => void;
}

/** A shortcut, filter or option that is filled while selected. */
export function Chip(props: ChipProps): ReactElement {
  const { label, icon, count, selected = false, disabled, role = 'button', className = '', onPress } = props;
  const box = selected
    ? 'border-brand bg-brand active:bg-brand-dark'
    : 'border-slate-300 bg-card hover:bg-page active:bg-hairline';
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && { 'aria-checked': selected, ...onSpace(onPress) })}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-lg border px-3 py-1 ${box} ${disabled ? 'opacity-60' : ''} ${className}`}
    >
      {icon && <Icon icon={icon} size={16} color={selected ? colors.card : colors.ink.soft} />}
      <Text className={`shrink font-medium ${selected ? 'text-white' : ''}`}>{label}</Text>
      {count !== undefined && <CountPill count={count} inverse={selected} />}
    </Pressable>
  );
}

export interface ChipsProps<Value extends string> {
  /** The group's accessible name. Wrap it in `Field` to show a label. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shares the whole width, as a segmented control. */
  fill?: boolean;
  disabled?: boolean;
}

/** One choice among a few, as a radio group. */
export function Chips<Value extends string>(props: ChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, fill, disabled } = props;
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="radio"
          selected={option.value === value}
          disabled={disabled}
          className={fill ? 'grow' : ''}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
