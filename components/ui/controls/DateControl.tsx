import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { dateOf, dayOf } from '@/domain/dates';
import { DateTrigger } from './DateTrigger';
import type { DateControlProps } from './types';

/** Android's date dialog. */
export function DateControl(props: DateControlProps): ReactElement {
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value ? dateOf(props.value) : new Date(),
      onChange: (event, date) => {
        if (event.type === 'set' && date) props.onChange(dayOf(date));
      },
    });
  return <DateTrigger field={props} onPress={open} />;
}
