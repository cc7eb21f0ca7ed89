import { fill, open } from './steps';

/** The load, the chips side by side, and the circuits that a warning leads to. */
export const driving = (expect) => ({
  async 'an LED starts under 10 mA, and is saved, exported and undone with its circuit'(launch) {
    const app = await launch();
    expect(await app.has('real-loadCurrent')).toBe(false);
    await app.tap('more', 'load-led');
    // 9 V less 1.45 V in the chip and 1.86 V in the LED, at 10 mA, is 569 Ω.
    expect(await app.value('input-load')).toBe('620 Ω');
    await app.tap('load-to-supply');
    expect([await app.value('input-load'), await app.text('formula-frequency')]).toEqual([
      '750 Ω',
      '6.870 Hz',
    ]);
    await fill(app, { load: '100' });
    await app.tap('led-white', 'save', 'save-confirm', 'load-none');
    await app.restart();
    await open(app, 'history');
    await app.tap('history-row');
    expect(await app.text('warning-load')).toMatch(/rated for 25 mA. Change RL to 680 Ω/);
    await open(app, 'export');
    expect((await app.share('share-bom-text')).contents).toMatch(/RL {2}1 × 100 Ω.*\nD3 {2}1 × LED.*white/);
    await app.tap('back', 'undo-edit');
    expect(await app.has('real-loadCurrent')).toBe(false);
  },

  async 'a coil keeps the typed resistance, brings its diode, and is saved as a coil'(launch) {
    const app = await launch();
    await fill(app, { vcc: '12' });
    await app.tap('more', 'load-resistor');
    await fill(app, { load: '100' });
    // The datasheet's output is 1.7 V under the supply at 100 mA.
    expect(await app.text('real-loadVolts')).toMatch(/^10\.[23]\d* V/);
    expect(await app.text('formula-batteryLife')).toBe('—');
    await app.tap('load-coil');
    expect(await app.value('input-load')).toBe('100 Ω');
    await app.tap('save', 'save-confirm', 'load-none');
    await app.restart();
    await open(app, 'history');
    await app.tap('history-row');
    await app.restart();
    await open(app, 'export');
    expect((await app.share('share-bom-text')).contents).toMatch(
      /RL {2}1 × 100 Ω.*relay.*for 12 V\nD3 {2}1 × 1N4001/,
    );
  },

  async 'the picker says that a monostable’s battery life is at rest'(launch) {
    const app = await launch();
    await app.tap('tab-mono', 'chip-picker');
    expect(await app.text('chip-TLC555')).toMatch(/\d h at rest/);
  },

  async 'an NE555 at 3 V offers the chips that run there, and the picker compares them'(launch) {
    const app = await launch();
    await fill(app, { vcc: '3' });
    await app.tap('chip-picker');
    expect(await app.text('chip-NE555')).toContain('Needs at least 4.5 V');
    expect(await app.text('chip-LMC555')).toMatch(/6\.\d+ Hz · 1\.\d+ mA · \d{3}\.\d h/);
    await app.tap('close', 'use-TLC555');
    expect([await app.text('formula-frequency'), await app.has('use-LMC555')]).toEqual(['6.870 Hz', false]);
  },
});
