import type { Circuit } from '../../types/circuit';
import type { Diagnosis, Fault, PinVolts, Suspect } from '../../types/measuring';
import { PIN_NAMES, wiringOf } from '../circuits/wiring';
import { refOf } from '../parts/timingParts';
import { formatChange, formatRough } from '../values/format';
import { recordOf } from '../values/recordOf';
import { partText } from './names';
import type { Words } from './words';

export function findingTitle(
  { finding, matches, onBriefTrigger }: Diagnosis,
  { measuredC }: Circuit,
  { t }: Words,
): string {
  const title = t(
    matches ? (measuredC ? 'measured.matchMeasured' : 'measured.match') : `measured.${finding}`,
  );
  return onBriefTrigger ? t('measured.briefTrigger', { title }) : title;
}

/** What the mistake would be: "R may be 1 MΩ, or C 100 µF". */
export function suspectText({ name, parts }: Suspect, { topology, chip }: Circuit, words: Words): string {
  const { t } = words;
  const each = parts.map(({ part, value }) => ({
    part: refOf(part, topology),
    value: partText(part, Number(value.toPrecision(3)), words),
  }));
  return t(`suspect.${name as Exclude<typeof name, 'tolerance'>}`, {
    parts: each.map((off, index) => t(index ? 'measured.orPart' : 'measured.mayBe', off)).join(', '),
    value: each[0]?.value ?? '',
    chip: chip.name,
  });
}

/** How far a capacitance is from C's marking. */
export function offText(farads: number, { c }: Circuit, words: Words): string {
  const { t, style } = words;
  const [factor, marked] = [farads / c, partText('c', c, words)];
  return factor < 2
    ? t('measured.off', { change: formatChange(Number((100 * (factor - 1)).toFixed(1)), style), marked })
    : t('measured.times', { factor: formatRough(factor, 'count', style), marked });
}

/** Something to check, by the pin numbers of this chip. */
export function faultText(
  fault: Fault,
  circuit: Circuit,
  triggerLevel: number | undefined,
  { t, style }: Words,
): string {
  const { pins } = wiringOf(circuit);
  return t(`fault.${fault}`, {
    ...recordOf(PIN_NAMES, (name) => pins.find((pin) => pin.name === name)?.number ?? name),
    r: refOf('r1', circuit.topology),
    level: triggerLevel ? formatRough(triggerLevel, 'voltage', style) : t('notRunning.usualLevel'),
  });
}

export function pinText(pin: PinVolts, { t, style }: Words): string {
  const volts = (value: number): string => formatRough(Math.round(10 * value) / 10, 'voltage', style);
  if (pin.kind === 'steady') return volts(pin.from);
  const moves =
    'to' in pin
      ? t(`notRunning.${pin.kind}`, { from: volts(pin.from), to: volts(pin.to) })
      : t(`notRunning.${pin.kind}`);
  return pin.average === undefined ? moves : t('notRunning.average', { volts: volts(pin.average), moves });
}
