import { fill, keyIn, solveFor } from './steps';

/** The display, the working, and the circuit as it runs. */
export const running = (expect) => ({
  async 'Play tells both phases, keeps its speed through an edit, and stops with its screen'(launch) {
    const app = await launch();
    const tells = (pattern) => app.until(async () => expect(await app.text('play-story')).toMatch(pattern));
    expect(await app.has('playhead')).toBe(false);
    await app.tap('play');
    await tells(/^C charges through R1 and R2, now \d\.\d V. At 6 V the output goes low.$/);
    await tells(/^C empties through R2 into pin 7, now \d\.\d V. At 3 V the output goes high.$/);
    await app.tap('up-c');
    expect([await app.text('play-speed'), await app.has('spread')]).toEqual(['÷10', false]);
    await keyIn(app, 'input-c', '0', '.', '0', '1');
    await fill(app, { c: '15' });
    expect(await app.text('play-speed')).toBe('÷10');
    await fill(app, { c: '100n' });
    expect(await app.text('play-speed')).toBe('÷1k');
    await app.tap('open-solve', 'back');
    expect([await app.has('playhead'), await app.text('play')]).toEqual([false, 'Play']);
  },

  async 'a monostable waits for its trigger, gives one pulse, and waits again'(launch) {
    const app = await launch();
    await app.tap('tab-mono', 'play');
    expect(await app.text('play-story')).toContain('until you tap Trigger');
    await app.tap('fire');
    expect(await app.text('play-story')).toContain('C charges through R,');
    await app.until(async () => expect(await app.text('play-story')).toContain('until you tap Trigger'));
    await app.tap('play-stop');
  },

  async 'the working has the user’s values, and figures follow the unit asked in'(launch) {
    const app = await launch();
    await app.tap('open-working');
    expect(await app.text('working-steps')).toContain('0.6931 × (1 kΩ + 10 kΩ) × 10 µF = 76.25 ms');
    await app.tap('back');
    await fill(app, { c: '100' });
    expect([await app.text('formula-frequency'), await app.text('lead-formula')]).toEqual([
      '0.6870 Hz',
      'Formula1.456 s',
    ]);
    await solveFor(app, '40 bpm');
    await app.tap('back');
    expect([await app.text('formula-frequency'), await app.text('spread')]).toEqual([
      '41.22 bpm',
      expect.stringMatching(/bpm to .* bpm/),
    ]);
    await app.tap('tab-pwm');
    await fill(app, { c: '68' });
    expect(await app.has('pwm-filter')).toBe(false);
    await fill(app, { r1: '20M' });
    expect(await app.text('results-reason')).toBe('Too high. Use 1 Ω to 10 MΩ.');
  },
});
