import { capacitor, design, designs } from '../support/records';
import { appears, open } from './steps';

/** A backup file, picked and restored. */
export const restoring = (expect) => ({
  async 'a restore that changes the language reports in the new one'(launch) {
    const app = await launch();
    await open(app, 'settings');
    const file = { app: 'timer-555-calculator', designs: designs(1), junkcaps: [], damaged: {} };
    await app.pick('restore-backup', JSON.stringify({ ...file, settings: { language: 'es' } }));
    await appears(app, 'toast-restored');
    expect(await app.text('toast-restored')).toMatch(/^Copia restaurada\. Diseños añadidos: 1\..*Idioma/);
  },

  async 'a restore names what differs, asks once, can be undone, and applies the default chip'(launch) {
    const app = await launch({ stored: { designs: designs(1), junkcaps: [capacitor(1e-7)] } });
    const file = { designs: [design(0, { r2: 22e3 })], junkcaps: [capacitor(1e-7, 9)] };
    const backup = JSON.stringify({
      ...file,
      app: 'timer-555-calculator',
      settings: { defaultChipId: 'TLC555' },
      damaged: {},
    });
    const held = async () => ({
      designs: await app.stored('designs'),
      junkcaps: await app.stored('junkcaps'),
    });
    await open(app, 'settings');
    const before = await held();
    await app.pick('restore-backup', backup);
    await appears(app, 'restore-conflict');
    expect((await app.texts('restore-conflict')).join()).toMatch(
      /Design 0.*10 kΩ.*22 kΩ.*100 nF.*1 in stock.*9 in stock/,
    );
    expect(await app.text('restore-settings')).toContain('Default chip: TLC555');
    await app.tap('restore-keep');
    await appears(app, 'toast-restored');
    expect(await app.text('toast-restored')).toMatch(/Default chip: TLC555.*Kept as they are here: 2/);
    expect(await held()).toEqual(before);

    await app.pick('restore-backup', backup);
    await appears(app, 'restore-conflict');
    expect(await app.has('restore-settings')).toBe(false);
    await app.tap('restore-take');
    await app.until(async () =>
      expect(await app.text('toast-replaced')).toContain('Replaced from the file: 2'),
    );
    expect(await held()).toEqual(file);
    await app.tap('undo');
    await app.until(async () => expect(await held()).toEqual(before));
    await app.tap('back');
    expect(await app.text('chip-picker')).toBe('TLC555');
  },

  async 'a backup is shared and restored, and any other file is refused'(launch) {
    const app = await launch({ stored: { designs: designs(1), junkcaps: [capacitor(1e-7)] } });
    await open(app, 'settings');
    const { contents } = await app.share('backup');
    await app.tap('back');
    await open(app, 'history');
    await app.tap('history-more', 'history-delete', 'dismiss', 'back');
    await open(app, 'settings');
    await app.pick('restore-backup', '{"designs": []}');
    await appears(app, 'toast-notBackup');
    await app.pick('restore-backup', ' '.repeat(5_000_001));
    await appears(app, 'toast-tooLarge');
    await app.pick('restore-backup', `\ufeff${contents}\r\n`);
    await appears(app, 'toast-restored');
    expect([await app.stored('designs'), await app.stored('junkcaps')]).toEqual([
      designs(1),
      [capacitor(1e-7)],
    ]);
  },
});
