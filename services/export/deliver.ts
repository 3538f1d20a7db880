import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Delivery, OutgoingFile } from './types';

/** The key, under `common`, of the word on a button that delivers a file. */
export const DELIVERY: 'download' | 'share' = 'share';

async function saveToFolder({ bytes, name, mimeType }: OutgoingFile): Promise<Delivery> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(name, mimeType).write(bytes);
    return 'saved';
  } catch (error) {
    if (/CANCELLED/.test((error as { code?: string }).code ?? '')) return 'cancelled';
    throw error;
  }
}

/** Hands a file to the user: through the share sheet, or into a folder of their choice where there is none. */
export async function deliver(outgoing: OutgoingFile): Promise<Delivery> {
  if (!(await isAvailableAsync())) return saveToFolder(outgoing);
  // The receiving app may read the file after the sheet has closed, so the system is left to clear it.
  const file = new File(Paths.cache, 'outgoing', outgoing.name);
  file.create({ intermediates: true, overwrite: true });
  file.write(outgoing.bytes);
  await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.name });
  return 'shared';
}
