import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/config/theme';
import { dateOf, dayOf } from '@/domain/dates';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { DateTrigger } from './DateTrigger';
import type { DateControlProps } from './types';

/** iOS's calendar in a sheet. It reports no tap on the day already marked, hence the button. */
export function DateControl(props: DateControlProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [marked, setMarked] = useState<Date | null>(null);
  const choose = (date: Date) => {
    props.onChange(dayOf(date));
    setMarked(null);
  };
  return (
    <>
      <DateTrigger field={props} onPress={() => setMarked(props.value ? dateOf(props.value) : new Date())} />
      {marked && (
        <Dialog
          title={props.label}
          onClose={() => setMarked(null)}
          footer={<Button label={t('ui.choose')} className="grow" onPress={() => choose(marked)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.brand.DEFAULT}
            locale={i18n.language}
            value={marked}
            onChange={(_event, date) => date && setMarked(date)}
          />
        </Dialog>
      )}
    </>
  );
}
