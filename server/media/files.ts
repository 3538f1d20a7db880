import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { limits, MEGABYTE } from '@/config/limits';
import { Refusal } from '../errors';

export const MEDIA_BYTES = limits.attachmentMegabytes * MEGABYTE;

export const mediaFolderIn = (dataDir: string): string => join(dataDir, 'media');
export const uploadsFolderIn = (dataDir: string): string => join(dataDir, 'uploads');

/** Named by content, so that no key, in any letter case, is ever part of a path. */
export const mediaFile = (dataDir: string, teamId: string, sha256: string): string =>
  join(mediaFolderIn(dataDir), teamId, sha256);

export async function syncToDisk(path: string): Promise<void> {
  // Windows cannot open a folder, and needs no help to keep a rename.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

interface Upload {
  sha256: string;
  moveTo(file: string): Promise<void>;
}

/** Writes the whole body to disk and hands it to `keep`. It is removed unless `keep` moves it into place. */
export async function receive(
  dataDir: string,
  body: Readable,
  keep: (upload: Upload) => Promise<void>,
): Promise<void> {
  await mkdir(uploadsFolderIn(dataDir), { recursive: true });
  const temporary = join(uploadsFolderIn(dataDir), randomUUID());
  const hash = createHash('sha256');
  const handle = await open(temporary, 'wx', 0o600);
  try {
    try {
      let size = 0;
      for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        size += chunk.length;
        if (size > MEDIA_BYTES) throw new Refusal(413, 'tooLarge');
        hash.update(chunk);
        await handle.appendFile(chunk);
      }
      await handle.sync();
    } finally {
      await handle.close();
    }
    await keep({
      sha256: hash.digest('hex'),
      async moveTo(file) {
        const folder = dirname(file);
        if (await mkdir(folder, { recursive: true })) await syncToDisk(dirname(folder));
        await rename(temporary, file);
        await syncToDisk(folder);
      },
    });
  } finally {
    await rm(temporary, { force: true });
  }
}
