import { max } from 'd3-array';
import { unparse } from 'papaparse';
import type { Circuit, PartName } from '../../types/circuit';
import type { Analysis } from '../../types/timer';
import type { Tolerances } from '../../types/tolerance';
import type { StandardSeries } from '../../types/values';
import type { WiredPart } from '../../types/wiring';
import { wiringOf } from '../circuits/wiring';
import { asTwoText, partValue, setupText } from '../locales/names';
import { markedText } from '../locales/resultText';
import { warningText } from '../locales/warningText';
import type { Words } from '../locales/words';
import { dielectricOf, isUsualValue } from '../parts/capacitors';
import { fittedParts, potEnds, refOf } from '../parts/timingParts';
import { resistorTolerancePct } from '../tolerance/builtUnit';
import { oneLine } from '../values/designName';
import { formatPart } from '../values/format';
import { isOnePercent, snap } from '../values/series';
import { USUAL_WATTS, wattsIn } from '../warnings/dissipation';
import { loadWatts } from '../warnings/loadWarning';

/** A design to export, with the tolerances that its parts are to be ordered in. */
export interface Exported {
  readonly name: string;
  readonly analysis: Analysis;
  readonly tolerances: Tolerances;
}

interface BomLine {
  readonly ref: string;
  readonly value: string;
  readonly description: string;
}

/** Usual ratings. A part is given one at least a quarter above what it meets, and a resistor twice its heat. */
const VOLTAGE_RATINGS = [6.3, 10, 16, 25];
const POWER_RATINGS = [USUAL_WATTS, 0.5, 1, 2, 3, 5, 10, 25, 50, 100, 250, 500, 1000];
const MARGIN = 1.25;
const RESISTOR_MARGIN = 2;

const ratingFor = (watts: number): number | undefined =>
  POWER_RATINGS.find((rating) => rating >= RESISTOR_MARGIN * watts);

function wattage(circuit: Circuit, part: PartName, { warnings }: Analysis): number | undefined {
  const staysLow = warnings.some(
    (warning) => warning.code === 'stalls' && warning.reason === 'cannotDischarge',
  );
  const watts = max([circuit, ...potEnds(circuit)], (at) => wattsIn(at, part, staysLow || undefined))!;
  return ratingFor(watts);
}

function details(part: WiredPart, { analysis, tolerances }: Exported, words: Words): (string | false)[] {
  const { t, style } = words;
  const { circuit } = analysis;
  const timing = fittedParts(circuit).find((name) => refOf(name, circuit.topology) === part.ref);
  const within = (pct: number): string | false =>
    timing !== undefined && pct > 0 && `±${formatPart(pct, 'percent', style)}`;
  const tempco = (ppm: number, bothWays = false): string | false =>
    timing !== undefined &&
    ppm !== 0 &&
    t('part.tempco', {
      tempco: (bothWays ? '±' : '') + formatPart(bothWays ? Math.abs(ppm) : ppm, 'tempco', style),
    });
  const rated = (value: number | undefined, quantity: 'voltage' | 'power'): string | false =>
    value !== undefined && t('part.rated', { rating: formatPart(value, quantity, style) });
  const power =
    timing && timing !== 'c'
      ? rated(wattage(circuit, timing, analysis), 'power')
      : rated(ratingFor(part.ref === 'RL' ? loadWatts(circuit) : 0), 'power');

  const offSeries = (value: number, series: StandardSeries): string | false =>
    snap(value, series) !== value && t('field.nonStandard');
  switch (part.kind) {
    case 'diode':
    case 'button':
      return [];
    case 'led':
      return [t(`load.${part.colour}`).toLowerCase()];
    case 'pot':
      return [
        t('part.linear'),
        within(tolerances.potTolPct),
        tempco(tolerances.tcRppm, true),
        power,
        offSeries(part.value, 'pots'),
      ];
    case 'resistor':
      if (part.role === 'load')
        return [circuit.coil ? t('part.coil', { volts: formatPart(circuit.vcc, 'voltage', style) }) : power];
      return [
        within(resistorTolerancePct(part.value, tolerances)),
        tempco(tolerances.tcRppm, true),
        power,
        !isOnePercent(part.value) && offSeries(part.value, 'E24'),
        asTwoText(part.value, words) ?? false,
      ];
    case 'capacitor':
      return [
        t(`part.kind.${timing ? dielectricOf(circuit) : 'ceramic'}`),
        part.polarised && t('part.polarised'),
        timing !== undefined && !isUsualValue(circuit) && t('part.unusualValue'),
        within(tolerances.cTolPct),
        tempco(tolerances.tcCppm, tolerances.tcCBothWays),
        rated(
          VOLTAGE_RATINGS.find((volts) => volts >= MARGIN * circuit.vcc),
          'voltage',
        ),
        offSeries(part.value, part.polarised ? 'E12' : 'E24'),
      ];
  }
}

/** One line a part, with all that is known of what to order. */
export function bomOf(design: Exported, words: Words): BomLine[] {
  const { t } = words;
  const { circuit } = design.analysis;
  return [
    {
      ref: 'U1',
      value: circuit.chip.name,
      description: t(circuit.chip.dual ? 'part.dualTimer' : 'part.timer'),
    },
    ...wiringOf(circuit).parts.map((part) => ({
      ref: part.ref,
      value: partValue(part, words),
      description: [t(`part.${part.role}`), ...details(part, design, words)].filter(Boolean).join(', '),
    })),
  ];
}

const warningsIn = ({ analysis: { circuit, warnings } }: Exported, words: Words): string[] =>
  [
    ...warnings.map((warning) => warningText(warning, circuit, words)),
    markedText(circuit, words) ?? [],
  ].flat();

export function bomText(design: Exported, words: Words): string {
  const { t } = words;
  return [
    `${t('export.bom')}: ${oneLine(design.name)}`,
    setupText(design.analysis.circuit, words),
    '',
    ...bomOf(design, words).map(({ ref, value, description }) => `${ref}  1 × ${value}  ${description}`),
    ...warningsIn(design, words).map((text) => `\n${t('export.warning')}: ${text}`),
    '',
  ].join('\n');
}

/**
 * The byte-order mark makes Excel read Ω and µ as UTF-8.
 * Warnings stand on the chip's line, so that every line is a part.
 */
export function bomCsv(design: Exported, words: Words): string {
  const { t, region } = words;
  const fields = (['reference', 'quantity', 'value', 'description', 'design', 'warnings'] as const).map(
    (column) => t(`export.${column}`),
  );
  const data = bomOf(design, words).map(({ ref, value, description }, line) => [
    ref,
    1,
    value,
    description,
    oneLine(design.name),
    line === 0 ? warningsIn(design, words).join(' ') : '',
  ]);
  return `\ufeff${unparse({ fields, data }, { escapeFormulae: true, delimiter: region.listSeparator })}`;
}
