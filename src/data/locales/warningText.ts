import type { Circuit } from '../../types/circuit';
import type { Cure, Warning } from '../../types/timer';
import type { Quantity } from '../../types/values';
import { CHIPS } from '../parts/chips';
import { refOf } from '../parts/timingParts';
import { mainQuantity } from '../timer/times';
import { formatRough } from '../values/format';
import { partStyle } from './names';
import type { Words } from './words';

export const stallText = ({ topology }: Circuit, { t }: Words): string =>
  t(topology.oneShot ? 'verdict.neverTimesOut' : 'verdict.neverOscillates');

const LOAD_QUANTITIES = {
  chip: 'current',
  led: 'current',
  dim: 'current',
  bare: 'current',
  resistor: 'power',
  weak: 'voltage',
  coil: 'voltage',
} as const;

/** What is wrong, with any advice that names no value, chip or circuit. */
function faultText(warning: Warning, circuit: Circuit, words: Words): string {
  const { t, style } = words;
  const { topology } = circuit;
  const chip = circuit.chip.name;
  const rough = (value: number, quantity: Quantity): string => formatRough(value, quantity, partStyle(style));
  switch (warning.code) {
    case 'low-resistance':
      return t(circuit[warning.part] > 0 ? 'warning.lowResistance' : 'warning.potAlone', {
        r: refOf(warning.part, topology),
      });
    case 'power': {
      const { part } = warning;
      const quantity = part ? 'power' : 'current';
      const [actual, limit] = [rough(warning.actual, quantity), rough(warning.limit, quantity)];
      return part
        ? t('warning.resistor', { r: refOf(part, topology), actual, limit })
        : t('warning.pin', { chip, actual, limit, pin: topology.fedFromOutput ? 'OUT' : 'DISCH' });
    }
    case 'too-fast':
      return t(`warning.${warning.reason}`, { chip, limit: rough(warning.limit, mainQuantity(topology)) });
    case 'chip-leakage':
      return warning.reason === 'resistance'
        ? t('warning.chipResistance', { chip, limit: rough(warning.limit, 'resistance') })
        : t('warning.chipLeakage');
    case 'capacitor-leakage':
      return t('warning.capacitorLeakage');
    case 'control-range':
      return t(`warning.control.${warning.reason}`, { chip, limit: rough(warning.limit, 'voltage') });
    case 'headroom':
      return t(`warning.headroom.${warning.reason}`, { chip, drop: rough(warning.drop, 'voltage') });
    case 'load': {
      const { reason, cure } = warning;
      const [actual = '', limit = ''] = [warning.actual, warning.limit].map((value) =>
        rough(value, LOAD_QUANTITIES[reason]),
      );
      const text = t(`loadWarning.${reason}`, { chip, actual, limit });
      return reason === 'dim' && !cure ? `${text} ${t('loadWarning.raiseSupply')}` : text;
    }
    case 'trigger-held':
      return t('warning.triggerHeld');
    case 'stalls': {
      const ofOutput =
        warning.byLoad || warning.reason === 'cannotDischarge' ? 'outputLoaded' : 'outputTooLow';
      const reason = topology.fedFromOutput ? ofOutput : warning.reason;
      const where = warning.atPotEnd ? t('warning.stallsAtEnd') : stallText(circuit, words);
      return `${where}. ${t(`warning.${reason}`, { r: refOf('r1', topology) })}`;
    }
  }
}

function cureText(cure: Cure, { topology, led, coil }: Circuit, { t, style }: Words): string {
  const { transistor, resistor, chip, topology: other } = cure;
  const besides = transistor || resistor ? 'also' : 'alone';
  return [
    transistor && t(led || coil ? 'cure.transistor' : 'cure.transistorOrSpeaker'),
    resistor &&
      t('cure.resistor', {
        r: resistor.name === 'load' ? 'RL' : refOf(resistor.name, topology),
        ohms: formatRough(resistor.ohms, 'resistance', partStyle(style)),
      }),
    chip && t(`cure.chip.${besides}`, { chip: CHIPS[chip].name }),
    other && t(`cure.circuit.${besides}`, { circuit: t(`circuit.${other.id}.name`) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What is wrong, and what to change. */
export function warningText(warning: Warning, circuit: Circuit, words: Words): string {
  const fault = faultText(warning, circuit, words);
  return warning.cure ? `${fault} ${cureText(warning.cure, circuit, words)}` : fault;
}
