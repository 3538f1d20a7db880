import { useEffect, useState } from 'react';
import { keyOf, type Photo } from '@/domain/records';
import { mediaOf } from '@/domain/references';
import { fileUri } from '@/services/media/files';
import { useArrivals, useConnection } from '@/services/sync';
import { hasFailed } from '@/services/sync/uploads';
import { useReplica } from './useReplica';

/** An address that shows the file, once it is on this device. A missing file is downloaded. */
export function useFileUri(key: string | null | undefined): string | undefined {
  const [found, setFound] = useState<{ key: string; uri: string }>();
  const uri = found?.key === key ? found?.uri : undefined;
  const missing = Boolean(key) && !uri;
  const arrivals = useArrivals((count) => (missing ? count : 0));
  const syncedAt = useConnection(({ lastSyncedAt }) => (missing ? lastSyncedAt : undefined));

  useEffect(() => {
    if (!key || !missing) return;
    let wanted = true;
    fileUri(key).then(
      (address) => wanted && address && setFound({ key, uri: address }),
      () => undefined,
    );
    return () => void (wanted = false);
  }, [key, missing, arrivals, syncedAt]);
  return uri;
}

/** The worst state among the photos. It is local to this device: another device's photo counts as uploaded. */
export function useUploadState(...photos: Photo[]): 'pending' | 'uploaded' | 'failed' {
  return useReplica(({ tables }) => {
    const keys = photos.flatMap((record) => mediaOf({ entity: 'photo', record }));
    const uploads = keys.flatMap((key) => tables.upload.get(key) ?? []);
    if (uploads.some(hasFailed)) return 'failed';
    // Bytes can get there first, but without its record nobody else finds the photo.
    const unsent = photos.some(({ id }) => tables.op.get(keyOf('photo', id)));
    return unsent || uploads.length > 0 ? 'pending' : 'uploaded';
  });
}
