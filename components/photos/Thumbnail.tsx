import { Image } from 'expo-image';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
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

/** A decorative square picture for lists, or a sign that there is none or that it has yet to arrive. */
export function Thumbnail({ fileKey, size = 56 }: Props): ReactElement {
  const uri = useFileUri(fileKey);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg bg-neutral-fill"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={{ width: size, height: size }}
        />
      ) : (
        <Icon icon={fileKey ? CloudDownload : ClipboardList} size={20} color={colors.ink.muted} />
      )}
    </View>
  );
}
