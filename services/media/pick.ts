import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { MediaError, type ImageSource, type PickedFile } from './picked';

export const hasCamera = (): boolean => true;

function pickedAt(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mimeType, size: file.size, read: () => file.bytes() };
}

const pickedImages = (assets: ImagePickerAsset[] | null): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName }) => pickedAt(uri, fileName));

/** Empty when the user cancels. The system's gallery needs no permission. */
export async function pickImages(source: ImageSource, most: number): Promise<PickedFile[]> {
  if (source === 'gallery') {
    const options = { allowsMultipleSelection: most > 1, selectionLimit: most, orderedSelection: true };
    return pickedImages((await launchImageLibraryAsync(options)).assets);
  }
  if (!(await requestCameraPermissionsAsync()).granted) throw new MediaError('cameraDenied');
  return pickedImages((await launchCameraAsync()).assets);
}

/** What the camera or gallery returned after Android had ended the app behind it. Given only once. */
export async function interruptedImages(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? pickedImages(result.assets) : [];
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset && pickedAt(asset.uri, asset.name, asset.mimeType);
}
