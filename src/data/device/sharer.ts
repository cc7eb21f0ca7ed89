import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Sharer } from '../../types/services';

/** In points. iOS takes its margins from here, and Android from the report's own `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const sharer: Sharer = {
  async shareFile({ name, contents, mimeType, uti }) {
    if (!(await isAvailableAsync())) return 'unavailable';
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
    return 'shared';
  },

  async sharePdf(name, html) {
    if (!(await isAvailableAsync())) return 'unavailable';
    // Without a text zoom, Android prints in the system's font size.
    const printed = await printToFileAsync({ html, textZoom: 100, ...A4 });
    const file = new File(Paths.cache, name);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
    return 'shared';
  },
};
