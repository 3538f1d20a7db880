import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { inputBox, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  field: FieldProps;
  text: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Looks like an input and opens one of the phone's pickers. */
export function Trigger({ field, text, icon, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={field.label}
      aria-valuetext={text}
      disabled={field.disabled}
      onPress={onPress}
      className={`${inputBox(field)} grow flex-row items-center gap-2 px-3 active:bg-page`}
    >
      <Text className="flex-1 text-base">{text}</Text>
      <Icon icon={icon} />
    </Pressable>
  );
}
