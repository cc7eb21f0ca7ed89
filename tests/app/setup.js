jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

// Stand-ins for the cache folder, the picker, the printer and the share sheet, so that the app's own sharer runs.
jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create({ overwrite }) {
      if (files.has(this.uri) && !overwrite) throw new Error('The file exists');
      files.set(this.uri, '');
    }
    write(contents, { encoding }) {
      files.set(this.uri, Buffer.from(contents, encoding).toString());
    }
    get size() {
      return files.get(this.uri).length;
    }
    async text() {
      return files.get(this.uri);
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, files };
});
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html, base64 }) => ({
    uri: 'file:///elsewhere/1.pdf',
    base64: base64 && Buffer.from(html).toString('base64'),
  })),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));

require('react-native-reanimated').setUpTests();
// Reanimated finishes loading on a timer, which loading the testing library would discard.
jest.runOnlyPendingTimers();

// The presets' own window is a tablet's.
require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
