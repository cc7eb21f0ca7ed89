import { fill, keyIn, open, solveFor } from './steps';

/** The display, the working, and the circuit as it runs. */
export const running = (expect) => ({
  async 'Play tells both phases, carries on to Waveform, and stops on another screen or circuit'(launch) {
    const app = await launch();
    const run = async () => [await app.has('playhead'), await app.text('play')];
    expect(await run()).toEqual([false, 'Play']);
    await app.tap('play');
    expect([await app.text('story-high'), await app.text('story-low')]).toEqual([
      'High: C charges through R1 and R2, up to 6 V',
      'Low: C empties through R2, down to 3 V',
    ]);
    await open(app, 'waveform');
    expect(await run()).toEqual([true, 'Pause']);
    await app.tap('back');
    expect(await run()).toEqual([true, 'Pause']);
    await app.tap('open-solve', 'back');
    expect(await run()).toEqual([false, 'Play']);
    await app.tap('play', 'tab-pwm');
    expect(await run()).toEqual([false, 'Play']);
    await app.tap('play');
    await fill(app, { r1: '20M' });
    expect(await run()).toEqual([false, 'Play']);
  },

  async 'a slow cycle plays in real time until a speed is picked, and that holds until Stop'(launch) {
    const app = await launch();
    const speedWith = async (c) => {
      await fill(app, { c });
      return app.text('play-speed');
    };
    await app.tap('play');
    await keyIn(app, 'input-c', '0', '.', '0', '1');
    expect(await speedWith('15')).toBe('10× slower');
    expect(await speedWith('33')).toBe('Real time');
    expect(await speedWith('100n')).toBe('1000× slower');
    await app.tap('play-speed');
    expect(await speedWith('33')).toBe('100× slower');
    await app.tap('play-stop', 'play');
    expect(await app.text('play-speed')).toBe('Real time');
  },

  async 'Trigger starts a monostable’s run, and Stop ends it'(launch) {
    const app = await launch();
    await app.tap('tab-mono');
    expect([await app.has('play'), await app.has('playhead')]).toEqual([false, false]);
    await app.tap('fire');
    expect(await app.text('story-low')).toBe('Waiting: pin 7 keeps C empty');
    await app.tap('play-stop');
    expect(await app.has('playhead')).toBe(false);
  },

  async 'the working has the user’s values, and figures follow the unit asked in'(launch) {
    const app = await launch();
    await app.tap('open-working');
    expect(await app.text('working-steps')).toContain('0.69315 × (1 kΩ + 10 kΩ) × 10 µF = 76.25 ms');
    await app.tap('back');
    await fill(app, { c: '100' });
    expect([await app.text('formula-frequency'), await app.text('lead-formula')]).toEqual([
      '0.6870 Hz',
      'Formula1.456 sDuty52.38 %Freq.0.6870 Hz',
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
