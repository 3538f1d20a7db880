import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '../Button';
import { Trigger } from './Trigger';
import type { DateControlProps } from './types';

/** The chosen day on a phone, with a button that clears it. */
export function DateTrigger({
  field,
  onPress,
}: {
  field: DateControlProps;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, required, disabled, onChange } = field;
  return (
    <View className="flex-row gap-1">
      <Trigger
        field={field}
        text={value ? format.day(value) : t('common.none')}
        icon={Calendar}
        onPress={onPress}
      />
      {!!value && !required && !disabled && (
        <IconButton label={t('ui.clear')} icon={X} onPress={() => onChange(null)} />
      )}
    </View>
  );
}
