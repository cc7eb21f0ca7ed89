import { appears, fill, open } from '../acceptance/steps';
import { memoryStorage } from '../support/memoryStorage';
import { designs } from '../support/records';
import { changeAppState, launch } from './phone';

afterEach(() => jest.useRealTimers());

test('an edit writes nothing, and going to the background writes it at once', async () => {
  const storage = memoryStorage();
  const app = await launch({ services: { storage } });
  const writes = jest.spyOn(storage, 'setItem');
  jest.useFakeTimers();
  await fill(app, { r2: '47k' });
  expect(writes).not.toHaveBeenCalled();
  await changeAppState('background');
  expect(storage.json('work').designer.circuits.classic.r2.text).toBe('47 kΩ');
});

test.each([
  ['saving again', ['save', 'save-confirm']],
  ['updating', ['save', 'save-update']],
  ['the toast’s key', ['retry']],
])('after a failed write of the fifth design, %s stores it once', async (_, taps) => {
  const storage = memoryStorage({ designs: designs(4) });
  const app = await launch({ services: { storage } });
  const writes = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await app.tap('save', 'save-confirm');
  await appears(app, 'toast-writeFailed');
  writes.mockRestore();
  await app.tap(...taps);
  await app.until(async () => expect(storage.json('designs')).toHaveLength(5));
  expect(await app.has('upgrade-prompt')).toBe(false);
});

test('a failed read does not advise freeing space, and is not backed up as empty', async () => {
  const storage = memoryStorage({ designs: designs(2) });
  const { getItem } = storage;
  storage.getItem = (key) => (key === 'designs' ? Promise.reject(new Error('Busy')) : getItem(key));
  const app = await launch({ services: { storage } });
  await app.tap('dismiss', 'save', 'save-confirm');
  await appears(app, 'toast-unreadable');
  expect(await app.text('toast-unreadable')).not.toContain('space');
  await open(app, 'settings');
  await app.tap('dismiss', 'backup');
  await appears(app, 'toast-unreadable');
  storage.getItem = getItem;
  await app.tap('retry');
  await app.until(async () => expect(storage.json('designs')).toHaveLength(3));
});

test('a screen that throws offers a way back, and loses nothing', async () => {
  const app = await launch({ stored: { designs: designs(1) } });
  await fill(app, { r2: '47k' });
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new Error('No dates');
    }),
  ];
  await open(app, 'history');
  spies.forEach((spy) => spy.mockRestore());
  await app.tap('crash-action');
  expect([await app.value('input-r2'), await app.stored('designs')]).toEqual(['47 kΩ', designs(1)]);
});
