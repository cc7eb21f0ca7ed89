import { act } from '@testing-library/react-native';
import { appears, open } from '../acceptance/steps';
import { designs } from '../support/records';
import { launch } from './phone';

// Only the native modules are stand-ins here: the JavaScript of both libraries runs.
jest.mock('expo-sharing', () => jest.requireActual('expo-sharing'));
jest.mock('expo-document-picker', () => jest.requireActual('expo-document-picker'));
jest.mock('../../node_modules/expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: jest.fn(),
}));

const sheet = jest.requireMock('../../node_modules/expo-sharing/build/SharingNativeModule').shareAsync;
const picker = jest.requireMock(
  '../../node_modules/expo-document-picker/build/ExpoDocumentPicker',
).getDocumentAsync;

async function inSettings(stored) {
  sheet.mockReset();
  const app = await launch({ stored });
  await open(app, 'settings');
  return app;
}

test('Back up claims no backup, since a cancelled sheet answers as any other does', async () => {
  const app = await inSettings({ designs: designs(2) });
  let cancel;
  sheet.mockReturnValueOnce(new Promise((resolve) => (cancel = () => resolve(null))));
  await app.tap('backup');
  await app.until(() => expect(sheet).toHaveBeenCalledTimes(1));
  expect(await app.has('toast-backedUp')).toBe(false);
  await act(async () => cancel());
  expect(await app.text('toast-backedUp')).toContain('only if you saved or sent the file. Designs: 2');
  await app.tap('backup');
  await app.until(() => expect(sheet).toHaveBeenCalledTimes(2));
});

test('the file that went to the share sheet is restored from the picker, which can be cancelled', async () => {
  const app = await inSettings({ designs: designs(1) });
  await app.tap('backup');
  await appears(app, 'toast-backedUp');
  await app.tap('dismiss', 'back');
  await open(app, 'history');
  await app.tap('history-more', 'history-delete', 'dismiss', 'back');
  await open(app, 'settings');
  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  await app.tap('restore-backup');
  expect([await app.has('dismiss'), await app.stored('designs')]).toEqual([false, []]);
  picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: sheet.mock.lastCall[0] }] });
  await app.tap('restore-backup');
  await appears(app, 'toast-restored');
  expect(await app.stored('designs')).toEqual(designs(1));
});

test('a share sheet or picker that cannot be presented is reported', async () => {
  const app = await inSettings();
  const noWindow = new Error('Cannot determine currently presented view controller');
  sheet.mockRejectedValueOnce(noWindow);
  await app.tap('backup');
  await appears(app, 'toast-shareFailed');
  picker.mockRejectedValueOnce(noWindow);
  await app.tap('restore-backup');
  await appears(app, 'toast-unreadableFile');
});
