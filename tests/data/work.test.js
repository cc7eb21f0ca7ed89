import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import second from '../fixtures/stored-1.1.json';
import third from '../fixtures/stored-1.2.json';
import { memoryStorage } from '../support/memoryStorage';
import { openWork } from '../support/work';

const entry = (text) => ({ text, mark: '.' });

test('the work of format 1.1 opens whole, and again once it has been written back', async () => {
  const storage = memoryStorage(second);
  const {
    designer: { lead, ...designer },
    reverse,
    solve: { goal: kind, ...solve },
    reading,
  } = second.work;
  for (let launch = 0; launch < 2; launch += 1) {
    const work = await openWork(storage);
    const form = work.designer.getState();
    expect(form).toMatchObject(designer);
    expect(work.reverse.getState()).toEqual(reverse);
    expect(Object.values(form.circuits).map((own) => own.lead)).toEqual(CIRCUIT_IDS.map(() => lead));
    // The dimmer is shown. It takes the reading, but had no range of frequencies.
    expect(form.circuits).toMatchObject({
      classic: { solve: { ...solve, kind }, reading: { rate: entry('') } },
      dimmer: { solve: { rate: entry('') }, reading },
    });
    work.designer.amend((same) => same);
    await work.close();
    expect(Object.keys(storage.json('work'))).toEqual(['designer', 'reverse']);
  }
});

test('a Solve form of format 1.1 is the goal only where the parts still meet it, and keeps its pulse', async () => {
  const solve = { ...second.work.solve, goal: 'value', rate: entry('7 Hz'), pulse: entry('20 s') };
  const { circuits } = (await openWork(memoryStorage({ work: { solve } }))).designer.getState();
  expect([circuits.classic.goal.rate, circuits.mono.solve.pulse, circuits.mono.goal]).toEqual([
    solve.rate,
    solve.pulse,
    undefined,
  ]);
});

test('work stored without a circuit or an optional input opens', async () => {
  const { trigger, vctl, ...edge } = second.work.designer.circuits.edge;
  const work = { designer: { ...second.work.designer, circuits: { edge } } };
  const { circuits } = (await openWork(memoryStorage({ work }))).designer.getState();
  expect(circuits).toMatchObject({ edge: { ...edge, trigger, vctl }, classic: { r2: entry('10 kΩ') } });
});

test('the work of format 1.2 opens whole', async () => {
  const { designer, reverse } = await openWork(memoryStorage(third));
  expect({ designer: designer.getState(), reverse: reverse.getState() }).toMatchObject(third.work);
});
