import { readFile } from 'node:fs/promises';
import { imageMeta } from 'image-meta';
import { MEGABYTE } from '@/config/limits';
import { imageKeysOf, WORD_PHOTO_MEGABYTES, type WordRequest } from '@/domain/wordRequest';
import type { Deps } from '../deps';
import { Refusal } from '../errors';
import { mediaFile } from '../media/files';
import { inChunks } from '../sync/ledger';
import type { Picture } from './word/pictures';

function pictureOf(bytes: Buffer): Picture | undefined {
  try {
    const { type, width, height } = imageMeta(bytes);
    return (type === 'jpg' || type === 'png') && width && height ? { bytes, type, width, height } : undefined;
  } catch {
    return undefined;
  }
}

/** The report's images by key, from the team's own media. One that is no JPEG or PNG is left out. */
export async function readPhotos(
  { db, settings }: Deps,
  teamId: string,
  request: WordRequest,
): Promise<Map<string, Picture>> {
  const keys = imageKeysOf(request);
  const ofTeam = db.selectFrom('media').select(['key', 'sha256']).where('team_id', '=', teamId);
  const stored = [];
  for (const batch of inChunks(keys)) stored.push(...(await ofTeam.where('key', 'in', batch).execute()));
  if (stored.length < keys.length && !request.skipMissing) {
    const message = `${keys.length - stored.length} of the report's images have not been uploaded yet.`;
    throw new Refusal(409, 'notFound', message);
  }

  const photos = new Map<string, Picture>();
  let size = 0;
  for (const { key, sha256 } of stored) {
    const bytes = await readFile(mediaFile(settings.dataDir, teamId, sha256)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      },
    );
    if (!bytes) continue;
    size += bytes.length;
    if (size > WORD_PHOTO_MEGABYTES * MEGABYTE) {
      throw new Refusal(
        413,
        'tooLarge',
        `A Word file can hold at most ${WORD_PHOTO_MEGABYTES} MB of photos.`,
      );
    }
    const picture = pictureOf(bytes);
    if (picture) photos.set(key, picture);
  }
  return photos;
}
