import type { Circuit } from '../../types/timer';
import type { ToleranceRun } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import { measureQuantity } from '../timer/times';
import { formatChange, formatPart, formatResult } from '../values/format';
import { figureLabel, mainFigure } from './messages';
import type { Words } from './words';

interface ToleranceSummary {
  readonly conditions: string;
  readonly corners: readonly { readonly label: string; readonly min: string; readonly max: string }[];
  readonly stalls?: string;
  readonly drift?: string;
  readonly chipError: string;
}

/** A tolerance run in words, for the screen and the report. */
export function toleranceSummary({ mode, chip }: Circuit, run: ToleranceRun, words: Words): ToleranceSummary {
  const { t, style } = words;
  const { tolerances, corners, driftPctPerC } = run;
  const { measure, duty } = corners.running ?? {};
  const part = (value: number, quantity: Quantity): string => formatPart(value, quantity, style);
  const main = figureLabel(mainFigure(mode), mode, words);
  const row = (
    label: string,
    quantity: Quantity,
    range?: { min: number; max: number },
  ): ToleranceSummary['corners'][number] => ({
    label,
    min: formatResult(range?.min, quantity, style),
    max: formatResult(range?.max, quantity, style),
  });

  return {
    conditions: t('tolerance.conditions', {
      r: part(tolerances.rTolPct, 'percent'),
      c: part(tolerances.cTolPct, 'percent'),
      from: part(tolerances.tempMin, 'temperature'),
      to: part(tolerances.tempMax, 'temperature'),
      tcR: part(tolerances.tcRppm, 'tempco'),
      tcC: part(tolerances.tcCppm, 'tempco'),
    }),
    corners: [
      row(main, measureQuantity(mode), measure),
      ...(mode === 'mono' ? [] : [row(t('figure.duty'), 'percent', duty)]),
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
    drift:
      driftPctPerC === null
        ? undefined
        : t('tolerance.driftValue', { figure: main, change: formatChange(driftPctPerC, style) }),
    chipError: t('tolerance.chipError', {
      chip: chip.name,
      error: part(chip.initialErrorPct[mode === 'mono' ? 'mono' : 'astable'], 'percent'),
    }),
  };
}
