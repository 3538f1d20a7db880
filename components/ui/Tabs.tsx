import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/config/theme';
import { CountPill, type Choice } from './Chips';
import { Icon } from './Icon';
import { onSpace } from './keys';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that wrap when they do not fit. */
export function Tabs<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap border-b border-hairline">
      {options.map((option) => {
        const selected = option.value === value;
        const press = () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={press}
            {...onSpace(press)}
            className={`min-h-12 grow flex-row items-center justify-center md:grow-0 gap-2 rounded-t-lg border-b-2 px-3 hover:bg-brand-tint active:bg-brand-edge md:px-4 ${selected ? 'border-brand' : 'border-transparent'}`}
          >
            {option.icon && (
              <Icon icon={option.icon} size={16} color={selected ? colors.brand.DEFAULT : colors.ink.soft} />
            )}
            <Text variant="strong" className={selected ? 'text-brand' : 'text-ink-soft'}>
              {option.label}
            </Text>
            {option.count !== undefined && <CountPill count={option.count} />}
          </Pressable>
        );
      })}
    </View>
  );
}
