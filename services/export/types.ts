export interface OutgoingFile {
  bytes: Uint8Array;
  /** From `fileName`, which makes it safe on every system. */
  name: string;
  mimeType: string;
}

/** `saved` is the only outcome that the system does not confirm by itself. */
export type Delivery = 'shared' | 'downloaded' | 'saved' | 'cancelled';
