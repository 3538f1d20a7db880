import { bytesToHex } from '@noble/hashes/utils';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { mediaKeyFor } from '@/domain/report';
import { storageError } from '../store/replica';
import { workspace } from '../store/workspace';
import { downloadFile } from '../sync';
import type { Bytes } from './fileStoreType';

/** Stores the bytes under their hash. They upload once a saved record names the key. */
export async function storeFile(content: Uint8Array): Promise<string> {
  const bytes = content as Bytes;
  const key = mediaKeyFor(bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))));
  try {
    await workspace().files.write(key, bytes);
  } catch (cause) {
    throw storageError(cause);
  }
  return key;
}

/** From this device only. */
export const readFile = (key: string): Promise<Bytes | undefined> => workspace().files.read(key);

/** From this device, else from the server; undefined when neither can give it. */
export async function fetchFile(key: string): Promise<Bytes | undefined> {
  return (await readFile(key)) ?? downloadFile(key);
}

/** An address for showing the file, downloading it first if need be. */
export async function fileUri(key: string): Promise<string | undefined> {
  const { files } = workspace();
  return (await files.uri(key)) ?? ((await downloadFile(key)) && files.uri(key));
}
