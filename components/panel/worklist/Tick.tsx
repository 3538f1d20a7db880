import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { onSpace } from '@/components/ui/keys';
import { colors } from '@/config/theme';

interface Props {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
}

/** A checkbox without a visible label. */
export function Tick({ label, checked, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      {...onSpace(onPress)}
      className="ring-inside h-11 w-11 items-center justify-center rounded-lg hover:bg-brand-tint active:bg-brand-edge"
    >
      <View
        className={`h-5 w-5 items-center justify-center rounded border ${checked ? 'border-brand bg-brand' : 'border-field bg-card'}`}
      >
        {checked && <Icon icon={checked === 'mixed' ? Minus : Check} size={14} color={colors.card} />}
      </View>
    </Pressable>
  );
}
