import { chooseCircuit, enter, figure, fill, open, solveFor } from './steps';

/** Advice that can be followed. */
export function advising(expect) {
  async function expectBuilt(app, id, wanted) {
    await app.tap('solve-row');
    expect(Math.abs((await figure(app, id)) / wanted - 1)).toBeLessThan(0.03);
    expect(await app.has('gravest')).toBe(false);
  }
  return {
    async 'the first row is standard parts with no warning'(launch) {
      const app = await launch();
      for (const [target, duty, id, wanted] of [
        ['1k', '50', 'real-duty', 50],
        ['440', '', 'real-frequency', 440],
        ['2 s', '50 ms', 'real-high', 0.05],
      ]) {
        await app.tap('open-menu', 'new-design');
        await solveFor(app, target, duty);
        await expectBuilt(app, id, wanted);
        expect(await app.label('bands-r2')).not.toContain('non-standard');
      }
      expect(await app.text('circuit-picker')).toBe('Diode');
      await app.tap('tab-mono');
      await solveFor(app, '90');
      expect(await app.text('solve-row')).toMatch(/^R 820 kΩ C 100 µF/);
      await enter(app, 'solve-target', '1 h');
      expect(await app.texts('solve-standing')).toEqual([expect.stringContaining('4060')]);
      expect(await app.text('solve-row')).not.toContain('electrolytic');
    },

    async 'a pot that reaches the target is only turned'(launch) {
      const app = await launch();
      await app.tap('more');
      await fill(app, { r2: '21k', pot: '100k' });
      await solveFor(app, '120 bpm');
      expect(await app.text('solve-advice')).toMatch(/set the wiper to 14(\.\d)? %/);
      await expectBuilt(app, 'real-period', 0.5);
      await app.tap('open-solve');
      expect([await app.has('solve-already'), await app.has('solve-advice')]).toEqual([true, false]);
    },

    async 'a range leads to the dimmer, which covers a servo’s pulses'(launch) {
      const app = await launch();
      await fill(app, { vcc: '5' });
      await app.tap('open-solve', 'solve-goal-range', 'solve-dimmer');
      await enter(app, 'solve-target', '50');
      await enter(app, 'solve-duty', '1 ms');
      await enter(app, 'solve-end', '2 ms');
      expect(await app.text('solve-row')).toMatch(/[\d.]+ ms to 2[\d.]* ms .*Covers your range/);
      await app.tap('solve-row', 'save', 'save-confirm', 'open-menu', 'new-design');
      await open(app, 'history');
      await app.tap('history-row');
      expect([await app.text('real-end-0'), await app.text('real-end-100')]).toEqual([
        expect.stringMatching(/%\sHigh 0\.\d+ ms$/),
        expect.stringMatching(/%\sHigh 2[\d.]* ms$/),
      ]);
      expect(await app.has('pwm-filter')).toBe(false);
      for (const [wiper, least, most] of [
        ['0', 0.88e-3, 1e-3],
        ['100', 2e-3, 2.25e-3],
      ]) {
        await fill(app, { wiper });
        const high = await figure(app, 'real-high');
        expect([high >= least, high <= most]).toEqual([true, true]);
        expect(Math.abs((await figure(app, 'real-frequency')) - 50)).toBeLessThanOrEqual(2.5);
      }
    },

    async 'one duty on the dimmer keeps its range, and the row gives both ends'(launch) {
      const app = await launch();
      await app.tap('tab-pwm');
      await chooseCircuit(app, 'dimmer');
      await solveFor(app, '1k', '50');
      for (const row of await app.texts('solve-row'))
        expect(row).toMatch(/The pot gives [0-5]\.\d+ % to (9[5-9]|100).*Hz to .*Hz/);
      await expectBuilt(app, 'real-frequency', 1000);
    },

    async 'the control voltage’s slider gives its ends only with a value'(launch) {
      const app = await launch();
      await app.tap('more');
      expect(await app.has('real-control-end-100')).toBe(false);
      await fill(app, { vctl: '4' });
      expect(await app.has('real-control-end-100')).toBe(true);
    },

    async 'empty parts are found, and a range leaves a whole circuit'(launch) {
      const app = await launch();
      await fill(app, { c: '', r2: '' });
      await solveFor(app, '10', '60');
      for (const row of await app.texts('solve-row')) expect(row).toMatch(/R2 .* C /);
      await expectBuilt(app, 'real-duty', 60);
      await app.tap('more');
      await fill(app, { pot: '100k', r2: '' });
      await app.tap('open-solve', 'solve-goal-range', 'solve-r1');
      await enter(app, 'solve-end', '2');
      await app.tap('solve-row');
      expect(await figure(app, 'real-end-0')).toBeGreaterThanOrEqual(10);
    },

    async 'the duty that a limit quotes can be solved'(launch) {
      const app = await launch();
      await app.tap('tab-pwm');
      await solveFor(app, '1', '10');
      await app.tap('solve-r1');
      await enter(app, 'solve-duty', /nearest is ([\d.]+)/.exec(await app.text('solve-unreachable'))[1]);
      expect([await app.has('solve-unreachable'), await app.has('solve-exact')]).toEqual([false, true]);
    },
  };
}
