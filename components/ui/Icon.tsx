import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/config/theme';
import { useRightToLeft } from '@/hooks/useRightToLeft';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: string;
  /** For arrows and chevrons: turns round in right-to-left languages. */
  mirror?: boolean;
}

const flipped = { transform: [{ scaleX: -1 }] };

/** A decorative Lucide icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 18, color = colors.ink.soft, mirror }: Props): ReactElement {
  const rightToLeft = useRightToLeft();
  return (
    <View aria-hidden style={mirror && rightToLeft ? flipped : undefined}>
      <Glyph size={size} color={color} />
    </View>
  );
}

const brand = { text: colors.brand.DEFAULT, fill: colors.brand.tint, border: colors.brand.edge };

/** An icon on a tinted square, in the brand's colour or a tone. */
export function IconTile({
  icon,
  tone,
  large,
}: {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  const { text, fill, border } = tone ? tones[tone] : brand;
  return (
    <View
      className={`items-center justify-center border ${large ? 'h-12 w-12 rounded-xl' : 'h-10 w-10 rounded-lg'}`}
      style={{ backgroundColor: fill, borderColor: border }}
    >
      <Icon icon={icon} size={large ? 22 : 18} color={text} />
    </View>
  );
}
