import type { Circuit } from '../../types/circuit';
import type { Warning } from '../../types/timer';
import type { Quantity } from '../../types/values';
import { analyse } from '../timer/analyse';
import { loadWatts } from '../timer/loadWarning';
import { refOf } from '../timer/parts';
import { mainQuantity } from '../timer/times';
import { formatRough } from '../values/format';
import { partStyle } from './names';
import type { Words } from './words';

export const stallText = ({ topology }: Circuit, { t }: Words): string =>
  t(topology.oneShot ? 'verdict.neverTimesOut' : 'verdict.neverOscillates');

/** What is wrong, and what to change. */
export function warningText(warning: Warning, circuit: Circuit, words: Words): string {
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
      if (warning.reason === 'resistance')
        return t('warning.chipResistance', { chip, limit: rough(warning.limit, 'resistance') });
      return t(circuit.chip.process === 'bipolar' ? 'warning.bipolarLeakage' : 'warning.cmosLeakage');
    case 'capacitor-leakage':
      return t('warning.capacitorLeakage');
    case 'control-range':
      return t(`warning.control.${warning.reason}`, { chip, limit: rough(warning.limit, 'voltage') });
    case 'headroom':
      return t(warning.drop > circuit.chip.outputDropV ? 'warning.loadedHeadroom' : 'warning.headroom', {
        chip,
        drop: rough(warning.drop, 'voltage'),
      });
    case 'load': {
      const { reason, actual, limit, ohms } = warning;
      const quantity = reason === 'resistor' ? 'power' : reason === 'weak' ? 'voltage' : 'current';
      const cure =
        ohms === undefined
          ? t(
              circuit.led === 'red' && circuit.loadTo === 'supply'
                ? 'loadWarning.raiseSupply'
                : 'loadWarning.raiseOrRewire',
            )
          : t(circuit.led ? 'loadWarning.changeResistor' : 'loadWarning.addResistor', {
              ohms: rough(ohms, 'resistance'),
              watts: rough(loadWatts({ ...circuit, load: ohms }), 'power'),
            });
      return `${t(`loadWarning.${reason}`, { chip, actual: rough(actual, quantity), limit: rough(limit, quantity) })} ${cure}`;
    }
    case 'trigger-held':
      return t('warning.triggerHeld');
    case 'stalls': {
      const reason = topology.fedFromOutput
        ? circuit.load === undefined || analyse({ ...circuit, load: undefined }).real.kind === 'stalled'
          ? 'outputTooLow'
          : 'outputLoaded'
        : warning.reason;
      const where = warning.atPotEnd ? t('warning.stallsAtEnd') : stallText(circuit, words);
      return `${where}. ${t(`warning.${reason}`, { r: refOf('r1', topology) })}`;
    }
  }
}
