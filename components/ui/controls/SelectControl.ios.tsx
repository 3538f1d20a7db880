import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Trigger } from './Trigger';
import type { SelectControlProps } from './types';

/** iOS's wheel in a sheet. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { label, value, options, onChange } = props;
  const [marked, setMarked] = useState<Value>();
  const current = options.find((option) => option.value === value);
  const choose = (chosen: Value) => {
    setMarked(undefined);
    onChange(chosen);
  };
  return (
    <>
      <Trigger
        field={props}
        text={current?.label ?? ''}
        icon={ChevronDown}
        onPress={() => setMarked((current ?? options[0])?.value)}
      />
      {marked !== undefined && (
        <Dialog
          title={label}
          onClose={() => setMarked(undefined)}
          footer={<Button label={t('ui.choose')} className="grow" onPress={() => choose(marked)} />}
        >
          <Picker selectedValue={marked} onValueChange={(chosen) => setMarked(chosen)}>
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </Dialog>
      )}
    </>
  );
}
