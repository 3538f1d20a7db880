import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/config/theme';
import { inputBox } from '../Field';
import type { SelectControlProps } from './types';

/** Android's list dialog. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>): ReactElement {
  const { label, value, options, disabled, onChange } = props;
  return (
    <View className={inputBox(props)}>
      <Picker<Value | ''>
        accessibilityLabel={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={value ?? ''}
        onValueChange={(chosen) =>
          chosen !== value && options.some((o) => o.value === chosen) && onChange(chosen as Value)
        }
        dropdownIconColor={colors.ink.soft}
        style={{ color: colors.ink.DEFAULT }}
      >
        {!options.some((option) => option.value === value) && <Picker.Item label="" value="" />}
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}
