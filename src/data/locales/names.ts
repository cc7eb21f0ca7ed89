import type { Circuit, PartName, Setup, Topology } from '../../types/circuit';
import type { DesignerField } from '../../types/forms';
import type { Settings } from '../../types/saved';
import type { Tunable } from '../../types/solve';
import type { Analysis, Answer, Figures, Terms, Times } from '../../types/timer';
import type { NumberStyle, Series } from '../../types/values';
import type { WiredPart } from '../../types/wiring';
import { CIRCUIT_IDS } from '../circuits/table';
import { isPart, quantityOf, refOf } from '../parts/timingParts';
import { FIGURE_QUANTITIES } from '../results/figures';
import { cycleTime, dutyPct, figureIn, leadOf, timesOf, timingOf, usualTerms } from '../timer/times';
import type { ColourCode } from '../values/colourCode';
import {
  DASH,
  type Format,
  formatEnds,
  formatPart,
  formatResult,
  formatRounded,
  formatVolts,
} from '../values/format';
import { builtFromTwo } from '../values/series';
import { HOUR } from '../values/units';
import { en, es } from './languages';
import type { Words } from './words';

export function figureLabel(name: keyof Figures, { oneShot }: Topology, { t }: Words): string {
  const differs =
    name === 'high' || name === 'batteryLife' || name === 'supplyDischarging' || name === 'supplyAverage';
  return oneShot && differs ? t(`monoFigure.${name}`) : t(`figure.${name}`);
}

export function fieldLabel(field: DesignerField, topology: Topology, { t }: Words): string {
  if (field === 'vcc') return 'Vcc';
  return isPart(field) ? refOf(field, topology) : t(`field.${field}`);
}

/** Parts always take prefixes, as shops list them. */
export const partStyle = ({ mark }: NumberStyle): NumberStyle => ({ mark, units: 'prefixed' });

export const partText = (part: PartName, value: number, { style }: Words): string =>
  formatPart(value, quantityOf(part), partStyle(style));

/** The values in which a kind of capacitor is usually sold. */
export function usualValuesText(sold: { minFarads?: number; maxFarads?: number }, words: Words): string {
  const { t } = words;
  if (sold.minFarads) return t('dielectric.from', { value: partText('c', sold.minFarads, words) });
  return sold.maxFarads
    ? t('dielectric.upTo', { value: partText('c', sold.maxFarads, words) })
    : t('dielectric.any');
}

export const settingText = (circuit: Circuit, part: Tunable, words: Words): string =>
  part === 'wiper'
    ? formatPart(100 * circuit.wiper, 'percent', words.style)
    : circuit[part] === 0
      ? words.t('field.none')
      : partText(part, circuit[part], words);

/** "R2 5.6 kΩ" */
export const namedPartText = (circuit: Circuit, part: Tunable, words: Words): string =>
  `${fieldLabel(part, circuit.topology, words)}\u00a0${settingText(circuit, part, words)}`;

export const namedPartsText = (circuit: Circuit, parts: readonly Tunable[], words: Words): string =>
  parts.map((part) => namedPartText(circuit, part, words)).join(', ');

export function partValue(part: WiredPart, { t, style }: Words, format = formatPart): string {
  if (part.kind === 'diode') return part.model;
  if (part.kind === 'led') return 'LED';
  if (part.kind === 'button') return t('part.normallyOpen');
  return format(part.value, part.kind === 'capacitor' ? 'capacitance' : 'resistance', partStyle(style));
}

/** One result, with its unit. */
export const figureText = (
  name: keyof Figures,
  value: number | null | undefined,
  style: NumberStyle,
  unit = name === 'batteryLife' ? HOUR : undefined,
): string =>
  FIGURE_QUANTITIES[name] === 'voltage'
    ? formatVolts(value, style)
    : formatResult(value, FIGURE_QUANTITIES[name], style, unit);

/** "Red LED, to ground" */
export const loadText = ({ led, coil, loadTo = 'ground' }: Setup, { t }: Words): string =>
  `${t(led ? `load.${led}Led` : coil ? 'load.coil' : 'load.resistor')}, ${t(`load.${loadTo}`).toLowerCase()}`;

export const chipText = ({ chip, half }: Pick<Setup, 'chip' | 'half'>): string =>
  chip.dual ? `${chip.name} ${half}` : chip.name;

/** "Astable · NE555 · 9 V" */
export const setupText = (setup: Setup, { t, style }: Words): string =>
  [t(`circuit.${setup.topology.id}.title`), chipText(setup), formatPart(setup.vcc, 'voltage', style)].join(
    ' · ',
  );

export const mainFigureText = (
  terms: Terms,
  times: Times,
  style: NumberStyle,
  format = formatResult,
): string => format(figureIn(terms.main, times), FIGURE_QUANTITIES[terms.main], style, terms.unit);

/** "6.870 Hz · 52.38 %", or a monostable's pulse. */
export function timesText(topology: Topology, times: Times, { style }: Words, terms: Terms): string {
  const main = mainFigureText(terms, times, style);
  if (topology.oneShot) return main;
  return `${main} · ${terms.byHighTime ? formatResult(times.high, 'time', style) : formatResult(dutyPct(times), 'percent', style)}`;
}

/** The lines for each end of a slider. A circuit's own pot may drive a servo, so it gives the high time too. */
export function endsLines(
  topology: Topology,
  ends: readonly (Times | undefined)[],
  { t, style }: Words,
  format: Format,
  terms: Terms,
): string[][] {
  const figures = ends.map((times) => times && figureIn(terms.main, times));
  const mains = formatEnds(figures, FIGURE_QUANTITIES[terms.main], style, format, terms.unit);
  const highs = formatEnds(
    ends.map((times) => times?.high),
    'time',
    style,
    format,
  );
  return ends.map((times, end) => {
    if (!times) return [DASH];
    if (cycleTime(topology, times) === Infinity) return [t('tolerance.stalls')];
    const [main, high, duty] = [mains[end]!, highs[end]!, format(dutyPct(times), 'percent', style)];
    if (topology.oneShot) return [main];
    if (topology.ownPot) return [`${main} · ${duty}`, `${t('graph.high')} ${high}`];
    return [`${main} · ${terms.byHighTime ? high : duty}`];
  });
}

export const bandsText = ({ bands }: ColourCode, { t }: Words): string =>
  bands.map((band) => t(`colour.${band}`)).join('-');

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES = { en: 'English', es: 'Español' } as const;

export const languageName = (choice: Settings['language'], { t }: Words): string =>
  choice === 'system' ? t('settings.system') : LANGUAGE_NAMES[choice];

/** "43 kΩ and 2.4 kΩ in series", for a resistance that is not sold. */
export function asTwoText(ohms: number, words: Words): string | undefined {
  const [first, second] = builtFromTwo(ohms)?.map((each) => partText('r1', each, words)) ?? [];
  return first && second && words.t('field.asTwo', { first, second });
}

export const seriesName = (series: Series, { t }: Words): string =>
  series === 'none' ? t('series.none') : series;

/** What a circuit is called until the user names it: "Astable 6.87 Hz (formula)". */
export function suggestedName(
  analysis: Analysis,
  chosen: Answer,
  { t, style }: Words,
  terms?: Terms,
): string {
  const { topology } = analysis.circuit;
  const lead = leadOf(analysis, chosen);
  const timing = timingOf(analysis, lead);
  const title = t(`circuit.${topology.id}.title`);
  if (!timing) return title;
  const main = mainFigureText(
    terms ?? usualTerms(topology, timesOf(timing)),
    timesOf(timing),
    style,
    formatRounded,
  );
  return `${title} ${main} (${t(`answer.${lead}`).toLowerCase()})`;
}

/** Whether a name has the shape of a suggested one, in either language. */
export function isSuggestedName(name: string): boolean {
  const [, title, answer] = /^(.+) [\d.,]+\s\S+ \((.+)\)$/.exec(name) ?? [];
  return [en, es].some(
    (strings) =>
      CIRCUIT_IDS.some((id) => strings.circuit[id].title === title) &&
      Object.values(strings.answer).some((each) => each.toLowerCase() === answer),
  );
}
