import type { Delivery, OutgoingFile } from './types';

/** The key, under `common`, of the word on a button that delivers a file. */
export const DELIVERY: 'download' | 'share' = 'download';

/** Safari reads the file only after the user has confirmed the download. */
const KEEP_MILLISECONDS = 60_000;

export async function deliver({ bytes, name, mimeType }: OutgoingFile): Promise<Delivery> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MILLISECONDS);
  return 'downloaded';
}
