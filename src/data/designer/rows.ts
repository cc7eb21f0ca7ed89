import type { Circuit } from '../../types/circuit';
import type { DesignerForm, ReverseForm, SolveForm } from '../../types/forms';
import type { Capacitor } from '../../types/reverse';
import type { Displaced } from '../../types/solve';
import type { Series } from '../../types/values';
import { STARTING_SOLVE } from '../forms/signal';
import { withoutCapacitor } from '../forms/tolerance';
import { dielectricOf, isUsualValue } from '../parts/capacitors';
import { STANDARD_CAPACITORS } from '../search/reverse';
import { entryOf } from '../values/entry';
import { snap } from '../values/series';
import { isUnused, partEntries, rebuiltAs } from './edits';
import { capacitorOf, circuitFormOf, circuitIdOf, hasPot } from './form';
import { withGoal } from './goal';

/** A row sets the timing parts and the goal, and leaves the chip, the supply and the load as they are. */
function withRow(form: DesignerForm, circuit: Circuit, series: Series, asked: SolveForm): DesignerForm {
  const own = circuitFormOf(form);
  const sameKind = dielectricOf(circuit) === dielectricOf(capacitorOf(own));
  const rebuilt = rebuiltAs(form, circuit.topology.id, {
    ...partEntries(circuit),
    vctl: entryOf(circuit.vctl, 'voltage'),
    trigger: entryOf(circuit.trigger, 'time'),
    dielectric: circuit.dielectric,
    measuredC: circuit.measuredC,
    formerC: undefined,
    tolerances: sameKind ? own.tolerances : withoutCapacitor(own.tolerances),
    series,
    lead: asked.aim,
  });
  return withGoal(rebuilt, asked);
}

export function withSolved(form: DesignerForm, circuit: Circuit): DesignerForm {
  const { series, solve } = circuitFormOf(form);
  // A series would snap an exact resistor away again.
  const onSeries = [circuit.r1, circuit.r2].every((ohms) => ohms === 0 || snap(ohms, series) === ohms);
  return withRow(form, circuit, onSeries ? series : 'none', solve);
}

export function withReverseRow(
  form: DesignerForm,
  circuit: Circuit,
  series: Series,
  { rate, pulse, duty, aim }: ReverseForm,
): DesignerForm {
  const target = circuit.topology.oneShot ? { pulse } : { rate, duty };
  return withRow(form, circuit, series, { ...STARTING_SOLVE, part: undefined, ...target, aim });
}

/** What of the user's would go if a row with this circuit were used. */
export function displacedBy(form: DesignerForm, circuit: Circuit): Displaced[] {
  const { id } = circuit.topology;
  if (id !== circuitIdOf(form)) return isUnused(form, id) ? [] : ['work'];
  const own = circuitFormOf(form);
  const gone: Record<Exclude<Displaced, 'work'>, boolean> = {
    pot: hasPot(form) && circuit.pot === 0,
    vctl: own.vctl.text !== '' && circuit.vctl === undefined,
    trigger: own.trigger.text !== '' && circuit.trigger === undefined,
    measuredC: own.measuredC !== undefined && circuit.measuredC === undefined,
  };
  return (['pot', 'vctl', 'trigger', 'measuredC'] as const).filter((name) => gone[name]);
}

/** The Reverse Designer's capacitors, each of the chosen kind where that is sold in its value. */
export function standardCapacitorsFor(form: DesignerForm): Capacitor[] {
  const { dielectric } = circuitFormOf(form);
  return STANDARD_CAPACITORS.map(({ c }) => (isUsualValue({ c, dielectric }) ? { c, dielectric } : { c }));
}
