import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/ui/Button';
import { Overlays } from '@/components/ui/Overlays';
import { Text } from '@/components/ui/Text';
import { printKeyOf } from '@/domain/findings';
import type { Photo } from '@/domain/records';
import { useFileUri } from '@/hooks/useMedia';

/** The print copy stands in until the full photo is on this device. */
function LargePhoto({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const { t } = useTranslation();
  const small = useFileUri(printKeyOf(photo));
  const uri = useFileUri(photo.remoteKey ?? undefined) ?? small;
  return uri ? (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      style={{ flex: 1 }}
    />
  ) : (
    <View className="flex-1 justify-center p-6">
      <Text className="text-center text-white">{t('photos.missing')}</Text>
    </View>
  );
}

interface Props {
  photos: readonly Photo[];
  /** The index to open at. */
  start: number;
  onClose: () => void;
  /** Offers to remove the photo on screen. */
  onRemove?: (photo: Photo) => unknown;
}

/** Photos over the whole screen, one at a time. It is open while rendered. */
export function PhotoViewer({ photos, start, onClose, onRemove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [wanted, setWanted] = useState(start);
  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const label = t('photos.numbered', { number: index + 1, total: photos.length });
  const turn = (step: number) => setWanted((index + step + photos.length) % photos.length);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-slate-900"
        style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
      >
        <View className="flex-row items-center gap-3 p-4">
          <Text variant="subheading" level={2} className="flex-1 text-white">
            {label}
          </Text>
          <IconButton label={t('common.close')} icon={X} variant="secondary" onPress={onClose} />
        </View>
        <LargePhoto key={photo.id} photo={photo} label={label} />
        <View className="flex-row items-center gap-3 p-4">
          {onRemove && (
            <Button
              label={t('common.remove')}
              icon={Trash}
              variant="danger"
              onPress={() => onRemove(photo)}
            />
          )}
          <View className="flex-1" />
          {photos.length > 1 && (
            <>
              <IconButton
                label={t('common.back')}
                icon={ChevronLeft}
                mirror
                variant="secondary"
                onPress={() => turn(-1)}
              />
              <IconButton
                label={t('common.next')}
                icon={ChevronRight}
                mirror
                variant="secondary"
                onPress={() => turn(1)}
              />
            </>
          )}
        </View>
      </View>
      <Overlays />
    </Modal>
  );
}
