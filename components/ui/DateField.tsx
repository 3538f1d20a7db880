import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@/domain/dates';
import { Chip } from './Chips';
import { DateControl } from './controls/DateControl';
import type { DateControlProps } from './controls/types';
import { Field } from './Field';

export interface DateFieldProps extends DateControlProps {
  /** Chips that set a day with one tap. */
  shortcuts?: { label: string; value: Day }[];
}

/** A labelled calendar date, in the platform's own picker. */
export function DateField({ shortcuts, ...props }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [invalid, setInvalid] = useState(false);
  const error = invalid ? t('errors.date') : props.error;
  const onChange = (day: Day | null) => {
    setInvalid(false);
    if (day !== props.value) props.onChange(day);
  };
  const onInvalid = () => {
    setInvalid(true);
    props.onInvalid?.();
  };
  return (
    <Field {...props} error={error}>
      <DateControl {...props} error={error} onChange={onChange} onInvalid={onInvalid} />
      {shortcuts && !props.disabled && (
        <View className="flex-row flex-wrap gap-2 pt-0.5">
          {shortcuts.map(({ label, value }) => (
            <Chip
              key={label}
              label={label}
              selected={value === props.value}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
