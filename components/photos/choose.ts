import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import type { StoredFile } from '@/domain/commands/records';
import { keepAttachment, keepImage, type StoredImage } from '@/services/media/keep';
import { pickFile, pickImages } from '@/services/media/pick';
import { MediaError } from '@/services/media/picked';

/** Tells the user why a file was refused. Any other failure is thrown on. */
export function explainRefusal(error: unknown): undefined {
  if (!(error instanceof MediaError)) throw error;
  toast(t(`media.${error.code}`, { name: error.fileName }), { tone: 'overdue' });
}

/** One image from the gallery, stored on the device. Undefined if the user cancels or the file is refused. */
export async function chooseImage(): Promise<StoredImage | undefined> {
  const [file] = await pickImages('gallery', 1);
  return file && keepImage(file).catch(explainRefusal);
}

/** One file of any type, stored on the device. Undefined if the user cancels or the file is refused. */
export async function chooseAttachment(): Promise<StoredFile | undefined> {
  const file = await pickFile();
  return file && keepAttachment(file).catch(explainRefusal);
}
