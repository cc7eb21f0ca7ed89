import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import second from '../fixtures/stored-1.1.json';
import third from '../fixtures/stored-1.2.json';
import fourth from '../fixtures/stored-1.3.json';
import { memoryStorage } from '../support/memoryStorage';
import { openWork } from '../support/work';

const entry = (text) => ({ text, mark: '.' });

test('the work of format 1.1 opens whole, and again once it has been written back', async () => {
  const storage = memoryStorage(second);
  const {
    designer: { lead, chipId, half, vcc, ...designer },
    reverse,
    solve: { goal: kind, ...solve },
    reading,
  } = second.work;
  for (let launch = 0; launch < 2; launch += 1) {
    const work = await openWork(storage);
    const form = work.designer.getState();
    expect(form).toMatchObject(designer);
    expect(work.reverse.getState()).toEqual(reverse);
    for (const id of CIRCUIT_IDS) expect(form.circuits[id]).toMatchObject({ lead, chipId, half, vcc });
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

test('the work of format 1.2 opens whole, and gives its chip and supply to every circuit', async () => {
  const stored = { ...third.work.designer, chipId: 'NE556', half: 'B', vcc: entry('12 V') };
  const { chipId, half, vcc, ...rest } = stored;
  const work = await openWork(memoryStorage({ work: { ...third.work, designer: stored } }));
  expect(work.designer.getState()).toMatchObject(rest);
  expect([work.reverse.getState(), work.troubles]).toEqual([third.work.reverse, []]);
  for (const id of CIRCUIT_IDS)
    expect(work.designer.getState().circuits[id]).toMatchObject({ chipId, half, vcc });
});

test('the work of format 1.3 opens whole, and is written back the same', async () => {
  const storage = memoryStorage(fourth);
  const work = await openWork(storage);
  expect({ designer: work.designer.getState(), reverse: work.reverse.getState() }).toEqual(fourth.work);
  work.designer.amend((same) => same);
  await work.close();
  expect([storage.json('work'), work.troubles]).toEqual([fourth.work, []]);
});

const pathsIn = (value) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

test('any one bad field of the stored work is lost alone, and the original is set aside', async () => {
  const { classic, twin } = third.work.designer.circuits;
  for (const path of pathsIn(classic).filter((each) => !each.includes('changesC'))) {
    const work = structuredClone(third.work);
    path.slice(0, -1).reduce((inner, key) => inner[key], work.designer.circuits.classic)[path.at(-1)] = false;
    const { designer, troubles } = await openWork(memoryStorage({ work }));
    const { [path[0]]: _, ...others } = classic;
    expect(designer.getState().circuits).toMatchObject({ classic: others, twin });
    expect(troubles).toEqual(['damaged']);
  }
});
