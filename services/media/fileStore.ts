import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './fileStoreType';

/** Files in the documents folder. Its path is looked up each time, since an iOS update moves it. */
export function openFileStore(accountId: string): FileStore {
  const folder = (): Directory => new Directory(Paths.document, 'media', accountId);
  const held = (key: string): File | undefined => {
    const file = new File(folder(), key);
    return file.exists ? file : undefined;
  };

  return {
    async write(key, bytes) {
      if (held(key)) return;
      folder().create({ intermediates: true, idempotent: true });
      const partial = new File(folder(), `${key}.partial`);
      partial.create({ overwrite: true });
      partial.write(bytes);
      partial.move(new File(folder(), key));
    },
    read: async (key) => held(key)?.bytes(),
    uri: async (key) => held(key)?.uri,
    keys: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
    storedAt: async (key) => held(key)?.modificationTime ?? undefined,
    remove: async (key) => held(key)?.delete(),
    async destroy() {
      if (folder().exists) folder().delete();
    },
  };
}
