import { performAsking } from '@/components/ui/useAction';
import { addPhotos } from '@/domain/commands/findings';
import { keepImage } from '@/services/media/keep';
import type { PhotoTarget, PickedFile } from '@/services/media/picked';
import { newId } from '@/services/store';
import { explainRefusal } from './choose';

/** Attaches files one by one, so that each is safe once it shows and a bad one costs only itself. */
export async function attachPhotos(
  { inspectionId, findingId }: PhotoTarget,
  files: PickedFile[],
  onEach?: () => void,
): Promise<void> {
  for (const file of files) {
    const image = await keepImage(file).catch(explainRefusal);
    if (image && !(await performAsking(addPhotos(inspectionId, findingId, [{ ...image, id: newId() }]))))
      return;
    onEach?.();
  }
}
