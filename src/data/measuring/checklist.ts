import type { Circuit } from '../../types/circuit';
import type { Fault, Symptom } from '../../types/measuring';
import type { PartRole } from '../../types/wiring';
import { wiringOf } from '../circuits/wiring';
import { isPolarised } from '../parts/capacitors';

/** What can keep this circuit from running, by what the user sees. The wiring comes before a faulty part. */
export function checklistOf(circuit: Circuit, couldLeak: boolean): [Symptom, Fault[]][] {
  const { oneShot, fedFromOutput } = circuit.topology;
  const { parts } = wiringOf(circuit);
  const count = (role: PartRole): number => parts.filter((part) => part.role === role).length;
  // With one diode, R2 carries the current whichever way that faces.
  const steered = count('steering') > 1;
  const only = (...faults: (Fault | false)[]): Fault[] => faults.filter((fault) => fault !== false);
  return [
    ['hot', only('reversedChip', !fedFromOutput && 'noPullUp')],
    [
      'high',
      only(
        oneShot && 'triggerLow',
        oneShot ? 'oneShotPins' : 'timingPins',
        fedFromOutput ? 'feedback' : 'chargePath',
        steered && 'chargeDiode',
        isPolarised(circuit) && 'reversedC',
        couldLeak && 'leakage',
      ),
    ],
    [
      'low',
      only(
        'reset',
        'supply',
        oneShot ? 'weakTrigger' : !fedFromOutput && 'dischargePath',
        count('coupling') > 0 && 'coupling',
        steered && 'dischargeDiode',
        count('led') > 0 && 'led',
      ),
    ],
    [oneShot ? 'fires' : 'uneven', ['floating', 'decoupling']],
  ];
}
