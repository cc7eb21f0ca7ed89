import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from '../../types/services';

/** Any type may be picked, since mail programs and drives label a JSON file in many ways. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // Android would copy a file of any size on the UI thread, before it could be refused.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const [asset] = (await getDocumentAsync({ base64: false, copyToCacheDirectory })).assets ?? [];
  if (!asset) return undefined;
  // A browser hands over the file itself, and a phone its address.
  const file = asset.file ?? new File(asset.uri);
  return { bytes: file.size, text: () => file.text() };
}
