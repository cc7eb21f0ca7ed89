import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { ShareOutcome, Sharer, TextFile } from '../../types/services';

/** In points. iOS takes its margins from here, and Android from the report's own `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

async function share(
  { name, contents, mimeType, uti }: TextFile,
  encoding: 'utf8' | 'base64',
): Promise<ShareOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents, { encoding });
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  return 'shared';
}

export const sharer: Sharer = {
  shareFile: (file) => share(file, 'utf8'),

  async sharePdf(name, html) {
    // Without a text zoom, Android prints in the system's font size. Expo Go there may not move the printed file.
    const { base64 } = await printToFileAsync({ html, textZoom: 100, base64: true, ...A4 });
    return share({ name, contents: base64!, mimeType: 'application/pdf', uti: 'com.adobe.pdf' }, 'base64');
  },
};
