import { conflictTexts } from '../../src/data/locales/restoreText';
import { backupOf } from '../../src/data/saved/backup';
import { DESIGNS, JUNKBOX, SETTINGS } from '../../src/data/saved/formats';
import { createPersistedStore } from '../../src/data/saved/persistedStore';
import { openBackup, restoreBackup } from '../../src/data/saved/restore';
import released from '../fixtures/stored-1.1.json';
import { wordsIn } from '../support/circuits';
import { memoryStorage } from '../support/memoryStorage';
import { capacitor, design, designs, PRO } from '../support/records';

async function phone(stored) {
  const storage = memoryStorage(stored);
  const stores = [DESIGNS, JUNKBOX, SETTINGS].map((format) =>
    createPersistedStore(format, { storage, now: () => 42 }, () => undefined),
  );
  await Promise.all(stores.map((persisted) => persisted.load()));
  const kept = { designs: stores[0], junkbox: stores[1], settings: stores[2] };
  return {
    storage,
    backUp: async () => (await backupOf(kept, storage, 0)).contents,
    async restore(text, { bytes = text.length, conflicts = 'keep' } = {}) {
      const opened = await openBackup({ bytes, text: async () => text }, kept);
      const result = opened.backup ? await restoreBackup(opened, conflicts, kept, storage) : opened;
      await Promise.all(stores.map((persisted) => persisted.stored()));
      return result;
    },
  };
}

const OLD = {
  ...released,
  designs: [design(0, { chipId: 'XR2206' }), ...released.designs],
  'junkcaps.damaged.7': '[{"id',
};

test.each([
  ['as shared', (text) => text],
  ['with a byte-order mark', (text) => `\ufeff${text}`],
  [
    're-indented, with Windows line ends',
    (text) => `${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  ],
])('a backup %s restores whole, and a second time adds nothing', async (_, mangle) => {
  const text = mangle(await (await phone(OLD)).backUp());
  const fresh = await phone({ settings: PRO });
  expect(await fresh.restore(text)).toMatchObject({
    designs: released.designs.length,
    capacitors: released.junkcaps.length,
    left: { limit: 0, foreign: 1 },
  });
  expect(await fresh.restore(text)).toMatchObject({
    designs: 0,
    capacitors: 0,
    left: { kept: 0, settings: 0 },
  });
  expect(['designs', 'junkcaps', 'settings'].map(fresh.storage.json)).toEqual([
    OLD.designs,
    OLD.junkcaps,
    { ...OLD.settings, ...PRO },
  ]);
  expect(fresh.storage.map.get('junkcaps.damaged.7')).toBe('[{"id');
});

test('a restore never grants Pro, overwrites nothing, and says what the free limit left', async () => {
  const backup = JSON.parse(await (await phone({ designs: designs(8), settings: PRO })).backUp());
  expect(JSON.stringify(backup)).not.toMatch(/isPro|receipt/i);
  const mine = design(0, { name: 'Mine' });
  for (const language of ['system', 'es']) {
    const free = await phone({ designs: [mine], settings: { language } });
    const result = await free.restore(JSON.stringify({ ...backup, settings: { ...PRO, language: 'en' } }));
    expect(result).toMatchObject({
      designs: 4,
      left: { limit: 3, kept: 1, settings: language === 'es' ? 1 : 0 },
    });
    expect(free.storage.json('designs')).toEqual([mine, ...designs(8).slice(4)]);
    expect(free.storage.json('settings')).toMatchObject({ language: language === 'es' ? 'es' : 'en' });
    expect(free.storage.json('settings').isPro).toBeFalsy();
  }
});

test('a capacitor that each device added for itself stays one row', async () => {
  const theirs = [capacitor(1e-7, 9), capacitor(1e-8, 2), capacitor(1e-6)];
  const mine = [capacitor(1e-7, 4), capacitor(1e-8, 2)].map((cap) => ({
    ...cap,
    id: `my-${cap.id}`,
    createdAt: 5,
  }));
  const text = await (await phone({ junkcaps: theirs })).backUp();
  const { restore, storage } = await phone({ junkcaps: mine });
  expect(await restore(text)).toMatchObject({ capacitors: 1, left: { kept: 1 } });
  expect(await restore(text, { conflicts: 'take' })).toMatchObject({ capacitors: 0, replaced: 1 });
  expect(storage.json('junkcaps')).toEqual([{ ...mine[0], quantity: 9 }, mine[1], theirs[2]]);
});

test('a row whose kind was changed on the other device does not double the one added there', async () => {
  const mine = { ...capacitor(1e-7, 5), dielectric: 'ceramic' };
  const text = await (
    await phone({ junkcaps: [capacitor(1e-7, 5), { ...mine, id: 'later', quantity: 3 }] })
  ).backUp();
  const { restore, storage } = await phone({ junkcaps: [mine] });
  for (const capacitors of [1, 0])
    expect(await restore(text)).toMatchObject({ capacitors, left: { kept: 1 } });
  expect(storage.json('junkcaps')).toMatchObject([mine, { dielectric: 'film', quantity: 5 }]);
});

test.each([
  '',
  'null',
  '[]',
  '{"designs":[]}',
  '%PDF-1.4',
  '{"app":"timer-555-calculator","designs":[],"junkcaps":[],"damaged":{"settings":"{}"}}',
])('the file %j is refused, and changes nothing', async (text) => {
  const { storage, restore } = await phone({ designs: designs(1) });
  const before = [...storage.map];
  expect(await restore(text)).toEqual('notBackup');
  expect([...storage.map]).toEqual(before);
});

test('a file over 5 MB is refused by its size alone', async () => {
  const { backUp, restore } = await phone();
  expect(await restore(await backUp(), { bytes: 5_000_001 })).toEqual('tooLarge');
});

test('two rows of one value and kind in an old file become one, and a second restore adds none', async () => {
  const junkcaps = [capacitor(1e-7, 3), { ...capacitor(1e-7, 4), id: 'again' }];
  const { backUp, restore, storage } = await phone();
  const text = JSON.stringify({ ...JSON.parse(await backUp()), junkcaps });
  await restore(text);
  expect(await restore(text)).toMatchObject({ capacitors: 0, left: { kept: 0 } });
  expect(storage.json('junkcaps')).toEqual([capacitor(1e-7, 7)]);
});

test.each([
  [{ potOn: 'r1' }, 'Pot with R1'],
  [{ wiper: 0.25 }, 'Wiper 25'],
  [{ dielectric: 'electrolytic' }, 'Electrolytic'],
  [{ vcc: 1e-9, lead: 'real' }, 'Real parts'],
  [{ c: 1e300, measuredC: 1e-300, tolerances: { runs: 1e300 } }, 'NE555'],
  [{ half: 'B' }, 'not shown'],
  [{ loadTo: 'supply' }, 'not shown'],
  [{ createdAt: 5 }, 'not shown'],
  [{ load: 400, coil: true }, 'Coil, to ground'],
  [{ later: 1 }, 'not shown'],
])('a design that differs by %j reads differently, and is dated with its year', (change, said) => {
  const here = design(0, { pot: 10e3, potOn: 'r2', wiper: 0.5 });
  const [texts] = conflictTexts(
    { designs: [{ here, inFile: { ...here, ...change } }], capacitors: [] },
    1,
    wordsIn('en'),
  );
  expect(texts.inFile).not.toBe(texts.here);
  expect(texts.inFile).toContain(said);
  expect(texts.here).toContain('2027');
});
