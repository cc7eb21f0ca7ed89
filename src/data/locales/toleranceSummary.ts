import type { Circuit } from '../../types/circuit';
import type { Range, Sensitivity, ToleranceRun } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import { figureNames } from '../timer/figures';
import { leakMatters, limitCouldStall } from '../timer/leakage';
import { refOf } from '../timer/parts';
import { mainQuantity } from '../timer/times';
import { chipErrorPct } from '../tolerance/units';
import { formatChange, formatPart, formatResult } from '../values/format';
import { figureLabel } from './names';
import { markedText } from './resultText';
import type { Words } from './words';

interface Limits {
  readonly min: string;
  readonly max: string;
}

interface ToleranceSummary {
  readonly nominal: string;
  readonly spread?: string;
  readonly conditions: string;
  readonly corners: readonly (Limits & { readonly label: string })[];
  readonly stalls?: string;
  readonly leak?: string;
  readonly drift?: string;
}

export const variableLabel = ({ variable }: Sensitivity, { topology }: Circuit, { t }: Words): string =>
  variable === 'chip' ? t('chip.label') : refOf(variable, topology);

/** A range in words. If any corner stalls, that is the slow limit. */
function limitsText(
  { topology }: Circuit,
  { running, stalled }: ToleranceRun['corners'],
  { t }: Words,
  format: (figure: number) => string,
): Limits {
  const slow = (figure?: number): string => (stalled > 0 ? t('tolerance.stalls') : format(figure!));
  const fast = (figure?: number): string => (figure === undefined ? t('tolerance.stalls') : format(figure));
  const { min, max } = running?.main ?? {};
  return topology.oneShot ? { min: fast(min), max: slow(max) } : { min: slow(min), max: fast(max) };
}

const spanText = ({ min, max }: Limits, { t }: Words): string =>
  min === max ? min : t('tolerance.span', { min, max });

/** The two figures that bound the envelope. */
export function envelopeText(circuit: Circuit, corners: ToleranceRun['corners'], words: Words): string {
  const figure = (value: number): string => formatResult(value, mainQuantity(circuit.topology), words.style);
  const span = spanText(limitsText(circuit, corners, words, figure), words);
  return [words.t('waveform.band', { span }), markedText(circuit, words)].filter(Boolean).join('. ');
}

function conditionsText(circuit: Circuit, { tolerances }: ToleranceRun, { t, style }: Words): string {
  const part = (value: number, quantity: Quantity): string => formatPart(value, quantity, style);
  const parts = t('tolerance.conditions', {
    r: part(tolerances.rTolPct, 'percent'),
    c: part(tolerances.cTolPct, 'percent'),
    from: part(tolerances.tempMin, 'temperature'),
    to: part(tolerances.tempMax, 'temperature'),
    tcR: part(Math.abs(tolerances.tcRppm), 'tempco'),
    tcC: (tolerances.tcCBothWays ? '±' : '') + part(tolerances.tcCppm, 'tempco'),
    chip: circuit.chip.name,
    error: part(chipErrorPct(circuit), 'percent'),
  });
  return circuit.pot > 0
    ? `${parts} ${t('tolerance.potCondition', { p: part(tolerances.potTolPct, 'percent') })}`
    : parts;
}

function leakText(circuit: Circuit, { t }: Words): string | undefined {
  const marked = { ...circuit, measuredC: undefined };
  if (limitCouldStall(marked)) return `${t('leak.leftOut')} ${t('leak.limit')}`;
  return leakMatters(marked) ? t('leak.leftOut') : undefined;
}

/** A tolerance run in words, for the screen and the report. */
export function toleranceSummary(circuit: Circuit, run: ToleranceRun, words: Words): ToleranceSummary {
  const { t, style } = words;
  const { topology } = circuit;
  const { tolerances, corners, nominal, driftPctPerC } = run;
  const figure = figureLabel(figureNames(topology)[0], topology, words);
  const result = (value?: number): string => formatResult(value, mainQuantity(topology), style);
  const duty = (end: keyof Range): string => formatResult(corners.running?.duty?.[end], 'percent', style);
  const span = (limits: Limits): string => spanText(limits, words);
  const change = (pct: number): string => formatChange(pct, style);

  return {
    nominal: nominal === undefined ? t('tolerance.stalls') : result(nominal),
    spread:
      nominal === undefined
        ? undefined
        : span(limitsText(circuit, corners, words, (end) => change(100 * (end / nominal - 1)))),
    conditions: conditionsText(circuit, run, words),
    corners: [
      { label: figure, ...limitsText(circuit, corners, words, result) },
      ...(topology.oneShot ? [] : [{ label: t('figure.duty'), min: duty('min'), max: duty('max') }]),
    ],
    stalls:
      corners.stalled > 0
        ? t('tolerance.stalled', {
            corners: corners.stalled,
            total: corners.total,
            stalled: run.stalled,
            runs: tolerances.runs,
          })
        : undefined,
    leak: leakText(circuit, words),
    drift:
      driftPctPerC &&
      t('tolerance.driftValue', {
        figure,
        change: span({ min: change(driftPctPerC.min), max: change(driftPctPerC.max) }),
      }),
  };
}
