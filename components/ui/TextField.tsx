import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/config/theme';
import { Field, INPUT_TEXT, inputBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** An icon button after the field. */
  accessory?: ReactNode;
}

/** A labelled text input. Takes every `TextInput` prop, such as `value`, `onChangeText` and `multiline`. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, disabled, className, accessory, ...input } = props;
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row gap-1">
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          readOnly={disabled}
          placeholderTextColor={colors.ink.muted}
          // It grows with its text. iOS lifts only a field that does not scroll above the keyboard.
          scrollEnabled={false}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`${INPUT_TEXT} ${inputBox(props)} min-w-0 flex-1 px-3 py-2.5 ${input.multiline ? 'min-h-24 web:[field-sizing:content]' : ''}`}
          {...input}
        />
        {accessory}
      </View>
    </Field>
  );
}
