import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/config/theme';
import { useRightToLeft } from '@/hooks/useRightToLeft';
import { Box } from './plain';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: string;
  /** For arrows and chevrons: turns round in right-to-left languages. */
  mirror?: boolean;
}

const flipped = { transform: [{ scaleX: -1 }] };

function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return <View style={useRightToLeft() ? flipped : undefined}>{children}</View>;
}

/** A decorative Lucide icon, hidden from screen readers. */
export const Icon = memo(function Icon(props: Props): ReactElement {
  const { icon: Glyph, size = 18, color = colors.ink.soft, mirror } = props;
  const glyph = <Glyph size={size} color={color} />;
  return (
    <Box aria-hidden className="relative">
      {mirror ? <Mirrored>{glyph}</Mirrored> : glyph}
    </Box>
  );
});

const brand = { text: colors.brand.DEFAULT, fill: colors.brand.tint, border: colors.brand.edge };

/** An icon on a tinted square, in the brand's colour or a tone. */
export function IconTile({
  icon,
  tone,
  large,
  mirror,
}: {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
  mirror?: boolean;
}): ReactElement {
  const { text, fill, border } = tone ? tones[tone] : brand;
  return (
    <View
      className={`items-center justify-center border ${large ? 'h-12 w-12 rounded-xl' : 'h-10 w-10 rounded-lg'}`}
      style={{ backgroundColor: fill, borderColor: border }}
    >
      <Icon icon={icon} size={large ? 22 : 18} color={text} mirror={mirror} />
    </View>
  );
}
