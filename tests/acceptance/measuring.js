import { appears, chooseCircuit, enter, figure, fill, open } from './steps';

async function read(app, value, duty) {
  await enter(app, 'measured-value', value);
  if (duty) await enter(app, 'measured-duty', duty);
}

/** A bench reading, and where it leads. */
export const measuring = (expect) => ({
  async 'a reading is used, leads on to solving, is saved, and ends when C changes'(launch) {
    const app = await launch();
    await app.tap('tab-mono');
    await fill(app, { r1: '56k', c: '100' });
    await app.tap('open-measured');
    await enter(app, 'measured-value', '7.4');
    expect([await app.text('measured-c'), await app.has('suspect-tolerance')]).toEqual([
      expect.stringMatching(/^120(\.\d)? µF$/),
      true,
    ]);
    await app.tap('checked', 'measured-use');
    expect(await app.text('solve-advice')).toBe('For the 6.152 s that you want, change R to 47 kΩ.');
    await app.tap('back');
    expect([await figure(app, 'real-high'), await app.text('formula-high')]).toEqual([
      expect.closeTo(7.4, 2),
      '6.152 s',
    ]);
    expect(await app.text('spread')).toContain('measured');
    await app.tap('save', 'save-confirm');
    await app.until(async () =>
      expect(await app.stored('designs')).toMatchObject([{ c: 1e-4, measuredC: expect.closeTo(1.2e-4, 6) }]),
    );
    await open(app, 'export');
    expect((await app.share('share-bom-text')).name).toContain('6.152-s-formula');
    await app.tap('back');
    await app.tap('up-c', 'down-c');
    expect(await figure(app, 'real-high')).toBeCloseTo(6.16, 1);
  },

  async 'a reading leads back to the target that was typed, and names the wiper that it assumes'(launch) {
    const app = await launch();
    await app.tap('open-solve');
    await enter(app, 'solve-target', '1');
    await app.tap('solve-row', 'open-measured');
    await enter(app, 'measured-value', '0.8');
    await app.tap('checked', 'measured-use');
    expect(await app.value('solve-target')).toBe('1 Hz');
    await app.tap('back', 'tab-pwm');
    await chooseCircuit(app, 'dimmer');
    await app.tap('open-measured');
    await read(app, '1000');
    expect(await app.text('measured-wiper')).toMatch(/to one end.*50 %/);
  },

  async 'a duty that no C explains is said first, and a bad reading offers nothing to use'(launch) {
    const app = await launch();
    await app.tap('open-measured');
    await enter(app, 'measured-value', '12');
    await enter(app, 'measured-duty', '91.6');
    await appears(app, 'measured-objection-duty');
    await app.tap('checked');
    expect([await app.text('suspect-swapped'), await app.has('measured-use')]).toEqual([
      expect.stringMatching(/^1\./),
      false,
    ]);
    await enter(app, 'measured-duty', '1 s');
    expect([await app.has('error-measured-duty'), await app.has('measured-use')]).toEqual([true, false]);
    await enter(app, 'measured-value', '0');
    expect(await app.has('measured-use')).toBe(false);
    await app.tap('not-running');
    expect([await app.text('pin-CONT'), await app.text('pin-TRIG')]).toEqual([
      '5 CONT 6 V',
      '2 TRIG 4.5 V on average. Swings from 3 V to 6 V',
    ]);
  },

  async 'Use it waits for the tick, which ends with the reading, the screen and the app'(launch) {
    const app = await launch();
    const offered = () => app.has('measured-use');
    await app.tap('open-measured');
    await read(app, '73.2');
    expect([await app.text('suspect-other-value'), await app.text('check-r2'), await offered()]).toEqual([
      expect.stringContaining('R2 may be 470 Ω'),
      'R2 10 kΩ brown-black-orange-gold',
      false,
    ]);
    await app.tap('checked');
    expect([await offered(), await app.has('note-load')]).toEqual([true, true]);
    await read(app, '3.43');
    expect([await app.text('suspect-other-value'), await offered()]).toEqual([
      expect.stringContaining('R1 may be 22 kΩ, or R2 22 kΩ'),
      false,
    ]);
    expect(await app.text('measured-check')).toMatch(
      /^Compare your resistors with these\. Replace any that differs, and measure again/,
    );
    await app.tap('checked', 'back', 'open-measured');
    expect(await offered()).toBe(false);
    await app.tap('checked');
    await app.restart();
    await app.tap('open-measured');
    expect([await app.value('measured-value'), await offered()]).toEqual(['3.43 Hz', false]);
    await read(app, '6.87');
    expect([await app.has('finding-sound'), await app.has('measured-c'), await app.has('checked')]).toEqual([
      true,
      true,
      false,
    ]);
  },

  async 'a reading within tolerance is checked too, and no earlier tick hides a swap'(launch) {
    const app = await launch();
    await fill(app, { r1: '10k', r2: '68k', c: '10n' });
    await app.tap('open-measured');
    await read(app, '910');
    expect([
      await app.text('suspect-tolerance'),
      await app.text('check-r1'),
      await app.has('measured-use'),
    ]).toEqual(['Within tolerance', 'R1 10 kΩ brown-black-orange-gold', false]);
    await app.tap('checked', 'back');
    await fill(app, { r2: '12k', c: '100n' });
    await app.tap('open-measured');
    for (const duty of ['', '68.65']) {
      await read(app, '449.8', duty);
      expect([await app.has('suspect-swapped'), await app.has('measured-use')]).toEqual([true, false]);
    }
  },

  async 'three causes show before the rest, and a reading keeps its digits'(launch) {
    const app = await launch();
    await app.tap('tab-mono', 'open-measured');
    await read(app, '11.00');
    expect([await app.value('measured-value'), await app.has('suspect-load')]).toEqual(['11.00 s', false]);
    await app.tap('measured-more');
    expect([await app.text('suspect-load'), await app.has('measured-more')]).toEqual([
      expect.stringMatching(/^[4-9]\./),
      false,
    ]);
    await app.tap('back', 'more');
    await fill(app, { trigger: '3' });
    await app.tap('open-measured');
    await read(app, '1.1');
    expect(await app.text('suspect-tolerance')).toBe('It matches the design, on a brief trigger');
  },

  async 'It doesn’t run opens from the menu with no result, and follows the circuit'(launch) {
    const app = await launch();
    await fill(app, { r1: '' });
    await open(app, 'notRunning');
    expect([await app.text('symptom-hot'), await app.text('pin-THRES')]).toEqual([
      expect.stringMatching(/Switch off.*no R1/),
      '6 THRES Swings from 3 V to 6 V',
    ]);
    await app.tap('back');
    await fill(app, { vcc: '' });
    await open(app, 'notRunning');
    expect([await app.has('fault-timingPins'), await app.has('pin-VCC')]).toEqual([true, false]);
    await app.tap('back', 'tab-mono');
    await fill(app, { r1: '1M', c: '470' });
    await open(app, 'notRunning');
    expect([await app.text('symptom-high'), await app.has('fault-timingPins')]).toEqual([
      expect.stringMatching(/Pin 2 may be stuck at 0 V.*datasheet allows would stall this circuit\.$/),
      false,
    ]);
  },

  async 'a reading on a replaced C leads back to the marked value'(launch) {
    const app = await launch();
    await fill(app, { r1: '10k', r2: '4k7', c: '1' });
    for (const [value, ...keys] of [['130', 'checked', 'measured-use', 'back'], ['74']]) {
      await app.tap('open-measured');
      await enter(app, 'measured-value', value);
      await enter(app, 'measured-duty', '76');
      await app.tap(...keys);
    }
    expect(await app.text('suspect-replaced')).toMatch(/^1\..*go back to the marked value/);
    await app.tap('measured-forget');
    expect(await app.has('finding-sound')).toBe(true);
  },

  async 'a new capacitor is never taken for the measured one, and the goal can be edited'(launch) {
    const app = await launch();
    await fill(app, { c: '100n' });
    await app.tap('open-measured');
    await enter(app, 'measured-value', '890');
    await enter(app, 'measured-goal', '680');
    await app.tap('checked', 'measured-use', 'solve-c');
    expect(await app.text('solve-advice')).toBe('For the 680 Hz that you want, fit a new 100 nF as C.');
    await enter(app, 'solve-target', '670');
    await app.tap('solve-row');
    expect(Math.abs((await figure(app, 'real-frequency')) / 680 - 1)).toBeLessThan(0.03);
    expect([await app.value('input-c'), await app.text('capacitor-note')]).toEqual([
      '100 nF',
      'Ceramic ±20 %',
    ]);
  },
});
