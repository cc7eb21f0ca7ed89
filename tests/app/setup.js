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
    write(contents) {
      files.set(this.uri, contents);
    }
    get size() {
      return files.get(this.uri).length;
    }
    async text() {
      return files.get(this.uri);
    }
    async move(target, options) {
      target.create(options);
      target.write(files.get(this.uri));
      files.delete(this.uri);
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, files };
});
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    require('expo-file-system').files.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf' };
  }),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));

require('react-native-reanimated').setUpTests();
