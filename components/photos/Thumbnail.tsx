import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/config/theme';
import { useFileUri } from '@/hooks/useMedia';

interface Props {
  /** The key of a print copy: `printKeyOf(photo)`. */
  fileKey: string | undefined;
  size?: number;
}

/** A square picture for lists, or a placeholder while its file is not on this device. Decorative. */
export function Thumbnail({ fileKey, size = 56 }: Props): ReactElement {
  const uri = useFileUri(fileKey);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg bg-neutral-fill"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image source={{ uri }} alt="" cachePolicy="memory" style={{ width: size, height: size }} />
      ) : (
        <Icon icon={ImageIcon} size={20} color={colors.ink.muted} />
      )}
    </View>
  );
}
