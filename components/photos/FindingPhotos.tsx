import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { attempt } from '@/components/ui/errors';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { useUnloadQuestion } from '@/components/ui/useUnloadQuestion';
import { limits } from '@/config/limits';
import { colors } from '@/config/theme';
import { removePhoto } from '@/domain/commands/findings';
import { RuleError } from '@/domain/errors';
import { photosOf, printKeyOf } from '@/domain/findings';
import type { Photo } from '@/domain/records';
import { useDataset } from '@/hooks/useDataset';
import { hasCamera, pickImages } from '@/services/media/pick';
import { MediaError, type ImageSource, type PhotoTarget } from '@/services/media/picked';
import { attachPhotos } from './attachPhotos';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { UploadState } from './UploadState';

const TILE = 96;

/** A finding's photos, and the two ways to add one. */
export function FindingPhotos({
  disabled,
  ...target
}: PhotoTarget & { disabled: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const data = useDataset();
  const run = useAction();
  const [preparing, setPreparing] = useState(0);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [viewing, setViewing] = useState<number>();
  const finding = data.get('finding', target.findingId);
  const photos = finding ? photosOf(data, finding) : [];
  useUnloadQuestion(preparing > 0);
  if (disabled && photos.length === 0) return null;

  async function add(source: ImageSource) {
    const room = limits.photosPerFinding - photos.length - preparing;
    if (room <= 0) throw new RuleError('photoLimit');
    let left = 0;
    const count = (by: number) => {
      left += by;
      setPreparing((all) => all + by);
    };
    try {
      const files = await pickImages(source, room, target);
      setCameraDenied(false);
      count(files.length);
      await attachPhotos(target, files, () => count(-1));
    } catch (error) {
      if (!(error instanceof MediaError && error.code === 'cameraDenied')) throw error;
      setCameraDenied(true);
    } finally {
      count(-left);
    }
  }

  async function remove(photo: Photo) {
    if (!(await confirm({ title: t('photos.removeAsk'), action: t('common.remove'), danger: true }))) return;
    if (await run(removePhoto(target.findingId, photo.id))) setViewing(undefined);
  }

  return (
    <View className="gap-3">
      {!disabled && (
        <View className="flex-row flex-wrap gap-2">
          {hasCamera() && (
            <Button
              label={t('photos.take')}
              icon={Camera}
              className="min-h-14 grow"
              onPress={() => attempt(() => add('camera'))}
            />
          )}
          <Button
            label={t('photos.choose')}
            icon={Images}
            variant="secondary"
            className="min-h-14 grow"
            onPress={() => attempt(() => add('gallery'))}
          />
        </View>
      )}
      {cameraDenied && (
        <Notice tone="upcoming" message={t('media.cameraDenied')}>
          <Button
            label={t('photos.openSettings')}
            variant="secondary"
            onPress={() => attempt(() => Linking.openSettings())}
          />
        </Notice>
      )}
      {photos.length + preparing > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={t('photos.numbered', { number: index + 1, total: photos.length })}
              onPress={() => setViewing(index)}
              className="rounded-lg hover:opacity-90 active:opacity-70"
            >
              <Thumbnail fileKey={printKeyOf(photo)} size={TILE} />
            </Pressable>
          ))}
          {preparing > 0 && (
            <View className="justify-center rounded-lg bg-neutral-fill" style={{ width: TILE, height: TILE }}>
              <ActivityIndicator aria-label={t('common.loading')} color={colors.brand.DEFAULT} />
            </View>
          )}
        </View>
      )}
      {photos.length > 0 && <UploadState photos={photos} />}
      {viewing !== undefined && (
        <PhotoViewer
          photos={photos}
          start={viewing}
          onClose={() => setViewing(undefined)}
          onRemove={disabled ? undefined : remove}
        />
      )}
    </View>
  );
}
