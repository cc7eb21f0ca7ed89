import { capacitor, designs, PRO } from '../support/records';
import { addCapacitor, appears, chooseChip, enter, keyIn, open } from './steps';

/** What is ordered, kept in the drawer and saved stays what the user said. */
export const ordering = (expect) => ({
  async 'the schematic has the pinout of its chip’s package under it'(launch) {
    const app = await launch();
    const pinouts = async () => [await app.has('pinout'), await app.has('pinout-dual')];
    await open(app, 'schematic');
    expect(await pinouts()).toEqual([true, false]);
    await app.tap('back');
    await chooseChip(app, 'NE556');
    await open(app, 'schematic');
    expect(await pinouts()).toEqual([false, true]);
  },

  async 'a wrong run count leaves the BOM its tolerances, and a retyped tempco its ±'(launch) {
    const app = await launch({ stored: { settings: PRO } });
    await open(app, 'tolerance');
    await enter(app, 'tolerance-r', '1');
    await enter(app, 'tolerance-runs', '5');
    await app.tap('tolerance-both-ways');
    await keyIn(app, 'tolerance-tempco-c', '', '6', '0');
    await app.leave('tolerance-tempco-c');
    expect(await app.value('tolerance-tempco-c')).toBe('±60 ppm/°C');
    await enter(app, 'tolerance-tempco-c', '-200');
    await app.tap('tolerance-both-ways', 'tolerance-both-ways');
    expect(await app.value('tolerance-tempco-c')).toMatch(/^[-−]200 ppm/);
    await app.tap('tolerance-both-ways', 'kind-c0g', 'tolerance-both-ways');
    expect(await app.value('tolerance-tempco-c')).toBe('30 ppm/°C');
    await app.tap('back');
    await open(app, 'export');
    expect((await app.share('share-bom-text')).contents).toContain('Timing resistor, ±1 %');
  },

  async 'the Junkbox takes 22 pF, adds to a row that it has, and keeps a kind only in its range'(launch) {
    const app = await launch();
    await open(app, 'junkbox');
    for (const value of ['22p', '22 pF']) await addCapacitor(app, value);
    expect(await app.texts('junkbox-row')).toEqual(['22 pFCeramic2 in stock']);
    await app.tap('junkbox-row');
    await app.type('input-cap-value', '470');
    await app.tap('cap-save');
    expect(await app.texts('junkbox-row')).toEqual(['470 µFElectrolytic2 in stock']);
    await app.tap('junkbox-row');
    await app.type('input-cap-value', '1');
    await app.tap('cap-save');
    expect(await app.text('junkbox-row')).toContain('1 µFElectrolytic');
    await addCapacitor(app, '104');
    await app.tap('junkbox-row');
    await app.type('input-cap-value', '1000');
    await app.tap('cap-save');
    expect(await app.texts('junkbox-row')).toContain('1000 µFElectrolytic1 in stock');
  },

  async 'a Junkbox kind, stored or tapped, lasts until the value leaves its range'(launch) {
    const app = await launch({ stored: { junkcaps: [{ ...capacitor(1e-6), dielectric: 'ceramic' }] } });
    await open(app, 'junkbox');
    for (const [kind, value, shown] of [
      [undefined, '1.2', '1.2 µFCeramic'],
      ['ceramic', '470', '470 µFElectrolytic'],
      ['film', '220', '220 µFFilm'],
      [undefined, '330', '330 µFFilm'],
    ]) {
      await app.tap('junkbox-row', ...(kind ? [`dielectric-${kind}`] : []));
      await app.type('input-cap-value', `${value}u`);
      await app.tap('cap-save');
      expect(await app.text('junkbox-row')).toContain(shown);
    }
  },

  async 'a deleted Junkbox row comes back into the row added meanwhile'(launch) {
    const app = await launch({ stored: { junkcaps: [{ ...capacitor(1e-7, 3), dielectric: 'ceramic' }] } });
    await open(app, 'junkbox');
    await app.tap('junkbox-row', 'cap-delete');
    await addCapacitor(app, '100n');
    await app.until(async () => expect(await app.text('toast-added')).toContain('100 nF'));
    await app.tap('undo');
    expect(await app.texts('junkbox-row')).toEqual(['100 nFCeramic4 in stock']);
  },

  async 'a Junkbox row edited into another’s value joins it, and undo parts them'(launch) {
    const junkcaps = [
      { ...capacitor(1e-8, 3), note: 'Bag' },
      { ...capacitor(1e-7, 4), note: 'Box; Bag' },
    ];
    const app = await launch({ stored: { junkcaps } });
    await open(app, 'junkbox');
    await app.tap('junkbox-row');
    await app.type('input-cap-value', '104');
    await app.tap('cap-save');
    expect(await app.texts('junkbox-row')).toEqual(['100 nFFilm · Box; Bag7 in stock']);
    await appears(app, 'undo');
    await app.tap('undo');
    expect(await app.texts('junkbox-row')).toEqual([
      '10 nFFilm · Bag3 in stock',
      '100 nFFilm · Box; Bag4 in stock',
    ]);
  },

  async 'a name outlasts buying Pro, and a backup says what it holds'(launch) {
    const app = await launch({ stored: { designs: designs(5) } });
    await open(app, 'history');
    await app.tap('history-row', 'save');
    await app.type('input-name', 'Siren');
    await app.tap('save-confirm', 'purchase');
    await appears(app, 'pro-owned');
    await app.tap('back', 'save');
    expect(await app.value('input-name')).toBe('Siren');
    await app.tap('save-confirm');
    await open(app, 'settings');
    await app.share('backup');
    await app.until(async () => expect(await app.text('toast-backedUp')).toContain('Designs: 6'));
  },

  async 'a history over the free limit says how many designs to delete'(launch) {
    const app = await launch({ stored: { designs: designs(6) } });
    await app.tap('save');
    expect(await app.text('upgrade-prompt')).toContain('delete 2 in History');
  },

  async 'History is in the order of the dates that it shows'(launch) {
    const [older, newer] = designs(2);
    const app = await launch({
      stored: { designs: [{ ...older, updatedAt: newer.updatedAt + 1e9 }, newer] },
    });
    await open(app, 'history');
    expect(await app.text('history-row')).toContain(older.name);
  },
});
