import { bytesToHex } from '@noble/hashes/utils';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { mediaKeyFor } from '@/domain/report';
import { storageError } from '../store/replica';
import { workspace } from '../store/workspace';
import { downloadFile } from '../sync';
import type { Bytes } from './fileStoreType';

const keyFor = async (bytes: Bytes): Promise<string> =>
  mediaKeyFor(bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))));

/** A key that another program chose for its upload says nothing about the content. */
const isIntact = async (key: string, bytes: Bytes): Promise<boolean> =>
  !/^sha256-[0-9a-f]{64}$/.test(key) || key === (await keyFor(bytes));

/** Stores the bytes under their hash. They upload once a saved record names the key. */
export async function storeFile(content: Uint8Array): Promise<string> {
  const bytes = content as Bytes;
  const key = await keyFor(bytes);
  try {
    await workspace().files.write(key, bytes);
  } catch (cause) {
    throw storageError(cause);
  }
  return key;
}

/** From this device, else from the server; undefined when neither can give it undamaged. */
export async function fetchFile(key: string): Promise<Bytes | undefined> {
  const { files } = workspace();
  const held = await files.read(key).catch(() => undefined);
  if (held && (await isIntact(key, held))) return held;
  const fetched = await downloadFile(key);
  if (!fetched || !(await isIntact(key, fetched))) return undefined;
  // A damaged copy gives way only to a good one: it may be all that is left of a photo.
  if (held) await files.remove(key).then(() => files.write(key, fetched));
  return fetched;
}

/** An address for showing the file, downloading it first if need be. */
export async function fileUri(key: string): Promise<string | undefined> {
  const { files } = workspace();
  return (await files.uri(key)) ?? ((await downloadFile(key)) && files.uri(key));
}
