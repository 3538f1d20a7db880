import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/config/theme';
import { useRightToLeft } from '@/hooks/useRightToLeft';
import { IconButton } from './Button';
import { INPUT_TEXT, inputBox } from './Field';
import { Icon } from './Icon';

interface Props extends TextInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A search input with a button that clears it. */
export function SearchBox({ label, className = '', ...input }: Props): ReactElement {
  const { t } = useTranslation();
  // The input takes the direction of its text, not the app's, so an icon may stand at either end of it.
  const bothSides = useRightToLeft() || !!input.value;
  return (
    <View className={`justify-center ${className}`}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.ink.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`${INPUT_TEXT} ${inputBox({})} py-2.5 ps-10 ${bothSides ? 'pe-11' : 'pe-1'}`}
        {...input}
      />
      <View className="pointer-events-none absolute start-3">
        <Icon icon={Search} color={colors.ink.muted} />
      </View>
      {!!input.value && (
        <IconButton
          label={t('ui.clear')}
          icon={X}
          className="absolute end-0"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
