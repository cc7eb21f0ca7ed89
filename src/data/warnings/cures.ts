import type { Circuit } from '../../types/circuit';
import type { Cure, Warning } from '../../types/timer';
import { CHIPS, runsOn } from '../parts/chips';
import { MIN_USUAL_OHMS } from '../parts/timingParts';
import { controlTooLow } from '../timer/levels';
import { realModel } from '../timer/realParts';
import { ledResistors } from './loadWarning';
import { kindOfWarning, warningsOf } from './warnings';

const TRANSISTOR: Cure = { transistor: true };
const CMOS_CHIPS = ['TLC555', 'LMC555', 'ICM7555'] as const;

/** A transistor takes the load off the output. Another circuit starts on its own parts. */
function cured(circuit: Circuit, cure: Cure): Circuit {
  const { topology } = cure;
  return {
    ...circuit,
    ...(cure.transistor && { load: undefined, loadTo: undefined, led: undefined, coil: undefined }),
    ...(cure.resistor && { [cure.resistor.name]: cure.resistor.ohms }),
    ...(cure.chip && { chip: CHIPS[cure.chip] }),
    ...(topology && { topology, ...topology.defaults, measuredC: undefined }),
  };
}

const warningsAfter = (circuit: Circuit, cure: Cure): Warning[] => {
  const next = cured(circuit, cure);
  return warningsOf(next, controlTooLow(next) ? undefined : realModel(next));
};

const otherChips = ({ chip, vcc }: Circuit): Cure[] =>
  CMOS_CHIPS.filter((id) => id !== chip.id && runsOn(id, vcc)).map((id) => ({ chip: id }));

const otherCircuits = ({ topology: { outputCure } }: Circuit): Cure[] =>
  outputCure ? [{ topology: outputCure }] : [];

/** Only an LED is given another resistor. An output that also feeds C may need a second change besides. */
function loadCandidates(circuit: Circuit, loadWarns: boolean): Cure[] {
  const own: Cure[] =
    circuit.led && loadWarns
      ? ledResistors(circuit).map((ohms) => ({ resistor: { name: 'load', ohms } }))
      : [TRANSISTOR];
  if (!circuit.topology.fedFromOutput) return own;
  const paired = [...otherChips(circuit), ...otherCircuits(circuit)].flatMap((second) =>
    own.slice(0, 1).map((first) => ({ ...first, ...second })),
  );
  return [...own, ...(loadWarns ? [] : otherCircuits(circuit)), ...paired];
}

function candidatesFor(warning: Warning, circuit: Circuit): Cure[] {
  switch (warning.code) {
    case 'low-resistance':
      return circuit[warning.part] > 0 ? [] : [{ resistor: { name: warning.part, ohms: MIN_USUAL_OHMS } }];
    case 'headroom':
      return [...otherChips(circuit), ...otherCircuits(circuit)];
    case 'stalls':
    case 'too-fast':
    case 'chip-leakage':
    case 'control-range':
      return otherChips(circuit);
    default:
      return [];
  }
}

/**
 * Gives each warning the first cure that clears it and raises no other, found by trying them. The warnings
 * that the load causes share one cure.
 */
export function withCures(circuit: Circuit, warnings: readonly Warning[]): readonly Warning[] {
  if (warnings.length === 0) return warnings;
  function firstToClear(cleared: readonly Warning[], candidates: Cure[]): Cure | undefined {
    const mayStay = warnings.filter((warning) => !cleared.includes(warning)).map(kindOfWarning);
    return candidates.find((cure) =>
      warningsAfter(circuit, cure).every(
        // Another chip could make an overload worse.
        (warning) => mayStay.includes(kindOfWarning(warning)) && !(cure.chip && warning.code === 'power'),
      ),
    );
  }

  const unloaded = (circuit.load === undefined ? warnings : warningsAfter(circuit, TRANSISTOR)).map(
    kindOfWarning,
  );
  const byLoad = warnings.filter(
    (warning) =>
      !unloaded.includes(kindOfWarning(warning)) ||
      (warning.code === 'headroom' && warning.reason !== 'chip'),
  );
  const loadWarns = warnings.some(({ code }) => code === 'load');
  const shared = byLoad.length > 0 ? firstToClear(byLoad, loadCandidates(circuit, loadWarns)) : undefined;
  return warnings.map((warning) =>
    byLoad.includes(warning)
      ? { ...warning, byLoad: true, cure: shared }
      : { ...warning, cure: firstToClear([warning], candidatesFor(warning, circuit)) },
  );
}
