import type { DBSchema } from 'idb';
import { connect } from '../store/indexedDb';
import type { FileStore } from './fileStoreType';

interface Schema extends DBSchema {
  files: { key: string; value: { blob: Blob; storedAt: number } };
}

/** Blobs in IndexedDB. */
export function openFileStore(accountId: string): FileStore {
  const database = connect<Schema>(`files-${accountId}`, (db) => db.createObjectStore('files'));
  const held = (key: string): Promise<Schema['files']['value'] | undefined> =>
    database.run((db) => db.get('files', key));
  const uris = new Map<string, string>();

  return {
    write: (key, bytes) =>
      database.run(async (db) => {
        // This type keeps a file from ever opening as a page; images show regardless.
        const blob = new Blob([bytes], { type: 'application/octet-stream' });
        const transaction = db.transaction('files', 'readwrite', { durability: 'strict' });
        const put = async (): Promise<unknown> => transaction.store.put({ blob, storedAt: Date.now() }, key);
        await Promise.all([put(), transaction.done]);
      }),
    async read(key) {
      const file = await held(key);
      return file && new Uint8Array(await file.blob.arrayBuffer());
    },
    async uri(key) {
      const file = uris.has(key) ? undefined : await held(key);
      if (file && !uris.has(key)) uris.set(key, URL.createObjectURL(file.blob));
      return uris.get(key);
    },
    keys: () => database.run((db) => db.getAllKeys('files')),
    storedAt: async (key) => (await held(key))?.storedAt,
    remove: (key) => database.run((db) => db.delete('files', key)),
    destroy: database.destroy,
  };
}
