import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { INPUT_TEXT, inputBox } from '../Field';
import { Icon } from '../Icon';
import type { SelectControlProps } from './types';

/** The browser's select. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>): ReactElement {
  const { label, value, options, error, disabled, onChange } = props;
  return (
    <View className="justify-center">
      <select
        aria-label={label}
        aria-invalid={!!error}
        disabled={disabled}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value as Value)}
        className={`${INPUT_TEXT} ${inputBox(props)} w-full cursor-pointer appearance-none truncate pe-10 ps-3`}
      >
        {!options.some((option) => option.value === value) && <option value={value ?? ''} hidden />}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <View className="pointer-events-none absolute end-3">
        <Icon icon={ChevronDown} />
      </View>
    </View>
  );
}
