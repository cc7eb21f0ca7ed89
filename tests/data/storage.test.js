import { DESIGNS, JUNKBOX, SETTINGS } from '../../src/data/saved/formats';
import { createPersistedStore } from '../../src/data/saved/persistedStore';
import { withoutRecord, withRecord } from '../../src/data/saved/records';
import first from '../fixtures/stored-1.0.json';
import second from '../fixtures/stored-1.1.json';
import third from '../fixtures/stored-1.2.json';
import fourth from '../fixtures/stored-1.3.json';
import { memoryStorage } from '../support/memoryStorage';
import { capacitor, design, designs } from '../support/records';

const settled = () => new Promise((resolve) => setImmediate(resolve));

async function open(storage, format = DESIGNS) {
  const troubles = [];
  const persisted = createPersistedStore(format, { storage, now: () => 42 }, (trouble) =>
    troubles.push(trouble),
  );
  await persisted.load();
  const save = async (item) => {
    const accepted = persisted.update(withRecord(item));
    await settled();
    return accepted;
  };
  return {
    ...persisted,
    troubles,
    save,
    value: () => persisted.store.getState().records ?? persisted.store.getState(),
  };
}

test.each([
  ...[DESIGNS, JUNKBOX, SETTINGS].map((format) => [format.key, '1.0', format, first]),
  ...[DESIGNS, JUNKBOX, SETTINGS].map((format) => [format.key, '1.1', format, second]),
  ...[DESIGNS, JUNKBOX, SETTINGS].map((format) => [format.key, '1.2', format, third]),
  ...[DESIGNS, JUNKBOX, SETTINGS].map((format) => [format.key, '1.3', format, fourth]),
])('%s as format %s stored it opens whole, and is written back the same', async (_, __, format, released) => {
  const storage = memoryStorage(released);
  const persisted = await open(storage, format);
  expect(persisted.value()).toEqual(released[format.key]);
  persisted.update((value) => value);
  await settled();
  expect(storage.json(format.key)).toEqual(released[format.key]);
  expect(persisted.troubles).toEqual([]);
});

test.each([
  ['cut-off JSON', JSON.stringify(designs(2)).slice(0, -20), []],
  ['the wrong shape', '{"designs":3}', []],
  ['empty text', '', []],
])('%s is reported, and copied aside before any write', async (_, text, kept) => {
  const storage = memoryStorage({ designs: text });
  const persisted = await open(storage);
  expect([persisted.value(), persisted.troubles, storage.map.get('designs')]).toEqual([
    kept,
    ['damaged'],
    text,
  ]);
  await persisted.save(design(9));
  expect(storage.map.get('designs.damaged.42')).toBe(text);
  expect(storage.json('designs')).toEqual([...kept, design(9)]);
});

test('damaged text is reported once, and not at every launch', async () => {
  const storage = memoryStorage({ designs: '[{' });
  expect([(await open(storage)).troubles, (await open(storage)).troubles]).toEqual([['damaged'], []]);
  expect([...storage.map.keys()]).toEqual(['designs', 'designs.damaged.42']);
});

test('a record that is not understood stays in its list, untouched', async () => {
  const foreign = [
    design(1, { chipId: 'XR2206' }),
    design(2, { circuit: 'ramp' }),
    design(3, { pot: 'x' }),
    null,
  ];
  const storage = memoryStorage({ designs: [design(0), ...foreign] });
  const persisted = await open(storage);
  await persisted.save(design(9));
  expect([persisted.value(), persisted.troubles]).toEqual([[design(0), design(9)], []]);
  expect([...storage.map.keys()]).toEqual(['designs']);
  expect(storage.json('designs')).toEqual([...foreign, design(0), design(9)]);
});

test('damaged text stays in place while it cannot be copied', async () => {
  const storage = memoryStorage({ designs: '[{' });
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('full'))
    .mockRejectedValueOnce(new Error('full'));
  const persisted = await open(storage);
  await persisted.save(design(9));
  expect([...storage.map]).toEqual([['designs', '[{']]);
});

test('one bad setting costs no other, and unknown fields survive', async () => {
  const persisted = await open(
    memoryStorage({ settings: { language: 'fr', isPro: true, later: 1 } }),
    SETTINGS,
  );
  expect(persisted.value()).toEqual({ ...SETTINGS.empty, isPro: true, later: 1 });
  expect((await open(memoryStorage({ designs: [design(0, { later: 1 })] }))).value()[0].later).toBe(1);
});

test.each([1, 2])('after %p failed reads, new saves join what was stored', async (failures) => {
  const storage = memoryStorage({ designs: designs(2) });
  const reads = jest.spyOn(storage, 'getItem');
  for (let count = 0; count < failures; count += 1) reads.mockRejectedValueOnce(new Error('busy'));
  const persisted = await open(storage);
  expect([persisted.value(), persisted.troubles]).toEqual([[], ['unreadable']]);
  await persisted.save(design(2));
  expect(storage.json('designs')).toEqual(designs(failures === 1 ? 3 : 2));
  expect(persisted.troubles).not.toContain('writeFailed');
  await persisted.save(design(3));
  expect([storage.json('designs'), persisted.value()]).toEqual([designs(4), designs(4)]);
});

test('a full disk keeps the value in memory, and the next write stores it', async () => {
  const storage = memoryStorage();
  const persisted = await open(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  await persisted.save(design(0));
  expect([persisted.value(), persisted.troubles]).toEqual([designs(1), ['writeFailed']]);
  await persisted.save(design(1));
  expect(storage.json('designs')).toEqual(designs(2));
});

test('saves made while a slow write is under way all land, in order', async () => {
  const storage = memoryStorage();
  const persisted = await open(storage);
  let finish;
  const slow = (key, value) =>
    new Promise((resolve) => (finish = resolve)).then(() => storage.map.set(key, value));
  jest.spyOn(storage, 'setItem').mockImplementationOnce(slow);
  for (const item of designs(20)) await persisted.save(item);
  finish();
  await settled();
  expect(storage.json('designs')).toEqual(designs(20));
});

test('a save past 1.8 MB is refused by its bytes, and a delete still works', async () => {
  const stored = [design(0, { name: '💡'.repeat(440_000) }), design(1)];
  const storage = memoryStorage({ designs: stored });
  const persisted = await open(storage);
  expect(await persisted.save(design(2, { name: '💡'.repeat(10_000) }))).toBe(false);
  expect([persisted.value(), persisted.troubles, storage.json('designs')]).toEqual([
    stored,
    ['full'],
    stored,
  ]);
  expect(persisted.update(withoutRecord(design(1)))).toBe(true);
});

test('catching up stores a failed write, and does not tell of the failure again', async () => {
  const storage = memoryStorage();
  const persisted = await open(storage);
  const writes = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('full'));
  await persisted.save(design(0));
  persisted.catchUp();
  expect([await persisted.stored(), persisted.troubles]).toEqual([false, ['writeFailed']]);
  writes.mockRestore();
  persisted.catchUp();
  expect([await persisted.stored(), storage.json('designs')]).toEqual([true, designs(1)]);
});

test('Junkbox rows of one value and kind are joined when read and when changed, with nothing lost', async () => {
  const row = (id, quantity, note) => ({ ...capacitor(1e-7, quantity), id, note });
  const ceramic = { ...capacitor(1e-7), dielectric: 'ceramic' };
  const storage = memoryStorage({ junkcaps: [row('a', 2, 'Bag'), ceramic, row('b', 3, 'Box')] });
  const persisted = await open(storage, JUNKBOX);
  expect(persisted.value()).toEqual([row('a', 5, 'Bag; Box'), ceramic]);
  await persisted.save(row('c', 100_000, 'Bag'));
  expect(storage.json('junkcaps')).toEqual([row('a', 100_005, 'Bag; Box'), ceramic]);
});
