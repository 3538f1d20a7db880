export type Bytes = Uint8Array<ArrayBuffer>;

/** One account's photos, attachments and seals on this device, by media key. */
export interface FileStore {
  /** The file appears whole or not at all. */
  write(key: string, bytes: Bytes): Promise<void>;
  read(key: string): Promise<Bytes | undefined>;
  /** An address that an image can show. Valid until the app ends, so never stored. */
  uri(key: string): Promise<string | undefined>;
  keys(): Promise<string[]>;
  /** When it was written, in milliseconds. */
  storedAt(key: string): Promise<number | undefined>;
  remove(key: string): Promise<void>;
  destroy(): Promise<void>;
}
