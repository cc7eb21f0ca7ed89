import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS, circuitsOn, MODES, FIRST_CIRCUITS, TOPOLOGIES } from '../../src/data/circuits/table';
import { circuitFormOf, circuitIdOf, readDesigner, rulesOf, setupOf } from '../../src/data/designer/form';
import {
  isUnused,
  withEntry,
  withNewDesign,
  withOwn,
  withTolerance,
  withTopology,
} from '../../src/data/designer/edits';
import { withAsked, withMeasuredC, withReading } from '../../src/data/designer/goal';
import { withLoad } from '../../src/data/designer/load';
import { readyValue } from '../../src/data/forms/outcome';
import { STARTING_REVERSE } from '../../src/data/forms/reverse';
import { withReverseRow, withSolved } from '../../src/data/designer/rows';
import { NO_SIGNAL } from '../../src/data/forms/signal';
import { solveForm, startOf } from '../../src/data/designer/solve';
import { contentsOf, withDesign } from '../../src/data/saved/designs';
import { problemOf } from '../../src/data/solving/problem';
import { DIELECTRICS } from '../../src/data/parts/capacitors';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { entryOf, typedEntry } from '../../src/data/values/entry';
import { pickFrom } from '../support/circuits';
import { memoryStorage } from '../support/memoryStorage';
import { openWork } from '../support/work';

const TEXTS = {
  r1: ['1k', '4k7', '220k', '', '4x'],
  r2: ['10k', '68k', '1M', ''],
  c: ['10', '470', '100n', '1n', ''],
  pot: ['100k', '', ''],
  wiper: ['10', '90'],
  vctl: ['3', '', ''],
  vcc: ['5', '9', '12'],
};

const json = JSON.stringify;

/** What an undo must bring back. The rest is no step of its own. */
const partsOf = ({ solve, goal, reading, designId, ...parts }) => parts;
const stateOf = ({ tabs, circuits }, id) => json([tabs, partsOf(circuits[id])]);
const setupIn = ({ chipId, half, vcc, load, loadKind }) => [chipId, half, vcc.text, load.text, loadKind];

/** Each acts on the circuit that is shown afterwards. */
function actionsOn({ designer, settings }, saved, random) {
  const pick = (list) => pickFrom(random, list);
  const circuit = () => readyValue(readDesigner(designer.getState()));
  const own = () => circuitFormOf(designer.getState());
  const signal = () => ({
    rate: entryOf(pick([2, 440, 9000]), 'frequency'),
    pulse: entryOf(pick([0.02, 3]), 'time'),
  });
  const set = (changes) => designer.edit((form) => withOwn(form, changes));
  return {
    type() {
      const [field, visit] = [pick(Object.keys(TEXTS)), {}];
      const [rule, text] = [rulesOf(designer.getState())[field], pick(TEXTS[field])];
      if (!rule) return;
      for (const length of range(text.length + 1))
        designer.edit((form) => withEntry(form, field, typedEntry(text.slice(0, length), '.', rule)), visit);
      designer.amend((form) => form);
    },
    kind: () => set({ dielectric: pick(DIELECTRICS) }),
    tolerance: () =>
      designer.edit((form) => withTolerance(form, 'cTolPct', entryOf(pick([2, 5]), 'percent'))),
    lead: () => set({ lead: pick(['formula', 'real']) }),
    chip: () => set({ chipId: pick(CHIP_IDS) }),
    led: () => designer.edit((form) => withLoad(form, { loadKind: pick(['led', 'none']) })),
    defaults: () =>
      settings.update((old) => ({
        ...old,
        defaultChipId: pick(CHIP_IDS),
        defaultSeries: pick(['none', 'E12']),
      })),
    tried: () => designer.amend((form) => withAsked(form, signal())),
    reverse() {
      const topology = TOPOLOGIES[FIRST_CIRCUITS[designer.getState().mode]];
      const setup = setupOf(designer.getState(), topology);
      const row = { ...setup, ...topology.defaults, r1: pick([15e3, 56e3]) };
      if (setup) designer.edit((form) => withReverseRow(form, row, 'E24', STARTING_REVERSE));
    },
    tab: () => designer.amend((form) => ({ ...form, mode: pick(MODES) })),
    circuit: () => designer.edit((form) => withTopology(form, pick(circuitsOn(form.mode)).id)),
    fresh: () => designer.edit((form) => withNewDesign(form, settings.store.getState())),
    solve() {
      designer.amend((form) => withAsked(form, signal()));
      const offer =
        circuit() &&
        solveForm(own().solve, problemOf(startOf(designer.getState()), 'real', 'E24')).value?.solution
          .rows[0];
      if (offer) designer.edit((form) => withSolved(form, offer.circuit));
    },
    read: () => designer.amend((form) => withReading(form, signal())),
    use: () => circuit() && designer.edit((form) => withMeasuredC(form, 1.1 * circuit().c)),
    save() {
      if (!circuit()) return;
      const id = `design-${saved.length}`;
      saved.push({ id, ...contentsOf(circuit(), own()) });
      designer.amend((form) => withOwn(form, { designId: id }));
    },
    load: () => saved.length > 0 && designer.edit((form) => withDesign(form, pick(saved))),
  };
}

function expectOwnership(name, before, after) {
  const shown = circuitIdOf(after);
  const mayChange = (id) => (name === 'defaults' ? isUnused(before, id) : id === shown);
  for (const id of CIRCUIT_IDS.filter((other) => !mayChange(other)))
    expect(json(after.circuits[id])).toBe(json(before.circuits[id]));
  const [old, own] = [before.circuits[shown], circuitFormOf(after)];
  if (name === 'tab' || (name === 'circuit' && !isUnused(before, shown))) expect(own).toEqual(old);
  if (name === 'solve' || name === 'reverse') {
    expect(setupIn(own)).toEqual(setupIn(circuitFormOf(before)));
    expect(own.designId).toBe(shown === circuitIdOf(before) ? old.designId : undefined);
  }
  if (['load', 'fresh', 'circuit', 'reverse', 'defaults'].includes(name)) return;
  const changed = (...fields) => fields.some((field) => old[field].text !== own[field].text);
  if (changed('c')) expect(own.measuredC).toBeUndefined();
  if (changed('r1', 'r2', 'c', 'pot', 'wiper', 'vctl', 'vcc') || old.chipId !== own.chipId)
    expect(own.reading).toEqual(NO_SIGNAL);
  if (name === 'solve' && own.generation > old.generation) expect(own.goal.rate).toEqual(own.solve.rate);
  else if (changed('r1', 'r2', 'c', 'pot')) expect(own.goal).toBeUndefined();
  else if (name !== 'use' || old.goal) expect(own.goal).toEqual(old.goal);
}

test.each([1, 2, 3])(
  '2,000 random actions keep each circuit’s things apart, and undo exactly (seed %p)',
  async (seed) => {
    const [random, storage, saved] = [randomLcg(seed / 7), memoryStorage(), []];
    let work = await openWork(storage);
    // The model: the states that undo and redo must lead to.
    let [past, future, deepest] = [[], [], 0];

    for (let step = 0; step < 2000; step += 1) {
      const { designer } = work;
      const [before, roll] = [designer.getState(), random()];
      if (roll < 0.005) {
        await work.close();
        work = await openWork(storage);
        expect(work.designer.getState()).toEqual(before);
        [past, future] = [[], []];
      } else if (roll < 0.15 && past.length > 0) {
        designer.undo();
        designer.redo();
        expect({ ...designer.getState(), mode: before.mode }).toEqual(before);
        designer.undo();
        const { id, state } = past.pop();
        expect(stateOf(designer.getState(), id)).toBe(state);
        future.push({ id, state: stateOf(before, id) });
      } else if (roll < 0.3 && future.length > 0) {
        designer.redo();
        const { id, state } = future.pop();
        expect(stateOf(designer.getState(), id)).toBe(state);
        past.push({ id, state: stateOf(before, id) });
      } else {
        const [name, act] = pickFrom(random, Object.entries(actionsOn(work, saved, random)));
        act();
        expectOwnership(name, before, designer.getState());
        const id = circuitIdOf(designer.getState());
        if (stateOf(designer.getState(), id) !== stateOf(before, id))
          [past, future] = [[...past, { id, state: stateOf(before, id) }].slice(-50), []];
      }
      const steps = work.designer.history.getState();
      expect([steps.past.length, steps.future.length]).toEqual([past.length, future.length]);
      deepest = Math.max(deepest, past.length);
    }
    await work.close();
    expect(deepest).toBe(50);
  },
);
