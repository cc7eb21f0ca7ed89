import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../../types/services';

/** Any type may be picked, since mail programs and drives label a JSON file in many ways. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  // A browser hands over the file itself, and a phone the address of a copy.
  const file = asset.file ?? new File(asset.uri);
  return { bytes: file.size, text: () => file.text() };
}
