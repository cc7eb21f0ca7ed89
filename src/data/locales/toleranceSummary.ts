import type { Circuit } from '../../types/circuit';
import type { Sensitivity, ToleranceRun } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import { refOf } from '../parts/timingParts';
import { figureNames } from '../results/figures';
import { isSlow, mainQuantity } from '../timer/times';
import { formatChange, formatEnds, formatPart, formatResult, formatRough } from '../values/format';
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
  /** The nominal again, where a period is easier to picture. */
  readonly period?: string;
  readonly conditions: string;
  readonly corners: readonly (Limits & { readonly id: string; readonly label: string })[];
  readonly stalls?: string;
  readonly leak?: string;
  readonly drift?: string;
}

export const variableLabel = ({ variable }: Sensitivity, { topology }: Circuit, { t }: Words): string =>
  variable === 'chip' ? t('chip.label') : refOf(variable, topology);

/** The least and the most of a figure. An end that stalls is absent. */
type Ends = readonly (number | undefined)[];

/** If any corner stalls, that is the slow end. */
function mainEnds({ topology }: Circuit, { running, stalled }: ToleranceRun['corners']): Ends {
  const { min, max } = running?.main ?? {};
  if (stalled === 0) return [min, max];
  return topology.oneShot ? [min, undefined] : [undefined, max];
}

function limitsOf(ends: Ends, texts: readonly string[], { t }: Words): Limits {
  const [min = '', max = ''] = texts.map((text, end) =>
    ends[end] === undefined ? t('tolerance.stalls') : text,
  );
  return { min, max };
}

const limitsText = (ends: Ends, quantity: Quantity, words: Words): Limits =>
  limitsOf(ends, formatEnds(ends, quantity, words.style, formatResult), words);

/** An oscillator's periods, where they are easier to picture than its frequencies. */
function periodLimits({ topology }: Circuit, [slowest, fastest]: Ends, words: Words): Limits | undefined {
  const hertz = slowest ?? fastest;
  if (topology.oneShot || !hertz || !isSlow(1 / hertz)) return undefined;
  return limitsText([fastest && 1 / fastest, slowest && 1 / slowest], 'time', words);
}

function spanText({ min, max }: Limits, { t }: Words): string {
  if (min === max) return min;
  const running = [min, max].filter((end) => end !== t('tolerance.stalls'));
  return running.length === 1
    ? t('tolerance.toStall', { fastest: running[0]! })
    : t('tolerance.span', { min, max });
}

/** The two figures that bound the envelope. */
export function envelopeText(circuit: Circuit, corners: ToleranceRun['corners'], words: Words): string {
  const ends = mainEnds(circuit, corners);
  const limits =
    periodLimits(circuit, ends, words) ?? limitsText(ends, mainQuantity(circuit.topology), words);
  const span = spanText(limits, words);
  const notes = [markedText(circuit, words), corners.leak && words.t('leak.leftOut')]
    .filter(Boolean)
    .join(' ');
  return [words.t('waveform.band', { span }), notes].filter(Boolean).join('. ');
}

function conditionsText(circuit: Circuit, run: ToleranceRun, { t, style }: Words): string {
  const { tolerances, chipDriftPpm: drift } = run;
  const chip = circuit.chip.name;
  const part = (value: number, quantity: Quantity): string => formatPart(value, quantity, style);
  const parts = t('tolerance.conditions', {
    r: part(tolerances.rTolPct, 'percent'),
    c: part(tolerances.cTolPct, 'percent'),
    from: part(tolerances.tempMin, 'temperature'),
    to: part(tolerances.tempMax, 'temperature'),
    tcR: part(Math.abs(tolerances.tcRppm), 'tempco'),
    tcC: (tolerances.tcCBothWays ? '±' : '') + part(tolerances.tcCppm, 'tempco'),
    chip,
    error: part(run.chipErrorPct, 'percent'),
  });
  return [
    parts,
    ...run.onePercent.map((name) => t('tolerance.onePercent', { part: refOf(name, circuit.topology) })),
    circuit.pot > 0 && t('tolerance.potCondition', { p: part(tolerances.potTolPct, 'percent') }),
    drift
      ? t('tolerance.chipDrift', { chip, drift: formatRough(drift, 'tempco', style) })
      : t('tolerance.noChipDrift', { chip }),
    run.countsDiode && t('tolerance.diodeDrift'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A tolerance run in words, for the screen and the report. */
export function toleranceSummary(circuit: Circuit, run: ToleranceRun, words: Words): ToleranceSummary {
  const { t, style } = words;
  const { topology } = circuit;
  const { tolerances, corners, nominal, driftPctPerC } = run;
  const figure = figureLabel(figureNames(topology)[0], topology, words);
  const span = (limits: Limits): string => spanText(limits, words);
  const change = (pct: number): string => formatChange(pct, style);
  const ends = mainEnds(circuit, corners);
  const periods = periodLimits(circuit, ends, words);

  return {
    nominal:
      nominal === undefined ? t('tolerance.stalls') : formatResult(nominal, mainQuantity(topology), style),
    spread:
      nominal === undefined
        ? undefined
        : span(
            limitsOf(
              ends,
              ends.map((end = nominal) => change(100 * (end / nominal - 1))),
              words,
            ),
          ),
    period:
      periods && nominal ? `${t('figure.period')} ${formatResult(1 / nominal, 'time', style)}` : undefined,
    conditions: conditionsText(circuit, run, words),
    corners: [
      { id: 'corner', label: figure, ...limitsText(ends, mainQuantity(topology), words) },
      ...(periods ? [{ id: 'period', label: t('figure.period'), ...periods }] : []),
      ...(topology.oneShot
        ? []
        : [
            {
              id: 'duty',
              label: t('figure.duty'),
              ...limitsText(corners.running?.duty ?? [], 'percent', words),
            },
          ]),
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
    leak: corners.leak && t('leak.leftOut') + (corners.leak === 'stall' ? ` ${t('leak.limit')}` : ''),
    drift:
      driftPctPerC &&
      t('tolerance.driftValue', {
        figure,
        change: span({ min: change(driftPctPerC.min), max: change(driftPctPerC.max) }),
      }),
  };
}
