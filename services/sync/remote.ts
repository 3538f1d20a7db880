import type { Instant } from '@/domain/dates';
import type { OutboxOp, PullAnswer, PushAnswer } from '@/domain/wire';
import type { Call } from '../api';
import type { Bytes } from '../media/fileStoreType';

/** The server, as sync sees it. */
export interface Remote {
  pull(since: Instant | undefined): Promise<PullAnswer>;
  push(ops: OutboxOp[]): Promise<PushAnswer>;
  upload(key: string, bytes: Bytes): Promise<unknown>;
  download(key: string): Promise<Bytes>;
  ping(): Promise<unknown>;
}

/** Long enough for a large transfer on a weak signal. */
const TRANSFER_TIMEOUT = 10 * 60_000;
const BATCH_TIMEOUT = 2 * 60_000;

export const remoteOver = (call: Call): Remote => ({
  pull: (since) => call({ url: '/sync/pull', params: { since }, timeout: BATCH_TIMEOUT }),
  push: (ops) => call({ method: 'POST', url: '/sync/push', data: { ops }, timeout: BATCH_TIMEOUT }),
  upload: (key, bytes) =>
    call({
      method: 'PUT',
      url: `/media/${key}`,
      // axios sends a view's whole buffer, so it gets one of the exact length.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: TRANSFER_TIMEOUT,
    }),
  download: async (key) =>
    new Uint8Array(
      await call<ArrayBuffer>({
        url: `/media/${key}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT,
      }),
    ),
  ping: () => call({ url: '/health' }),
});
