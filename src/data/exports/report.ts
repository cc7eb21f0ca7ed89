import type { Circuit } from '../../types/circuit';
import type { DesignerField } from '../../types/forms';
import type { Analysis, Answer } from '../../types/timer';
import type { ToleranceRun } from '../../types/tolerance';
import type { Quantity } from '../../types/values';
import { drawHistogram, drawTornadoBar } from '../drawings/charts';
import { LIGHT } from '../drawings/palette';
import { drawSchematic } from '../drawings/schematic';
import { BAND_KEY, drawTraceKey } from '../drawings/traceKey';
import { drawnTraces, drawWaveform } from '../drawings/waveform';
import { OPTIONAL_INPUT_NAMES, OPTIONAL_INPUTS } from '../forms/optionalInputs';
import {
  chipText,
  fieldLabel,
  endsLines,
  figureLabel,
  figureText,
  loadText,
  partStyle,
  setupText,
} from '../locales/names';
import { buildNotes, filterText, markedText, spreadText, verdictText } from '../locales/resultText';
import { envelopeText, toleranceSummary, variableLabel } from '../locales/toleranceSummary';
import { warningText } from '../locales/warningText';
import type { Words } from '../locales/words';
import { fittedParts, quantityOf } from '../parts/timingParts';
import { answersOf, figureNames } from '../results/figures';
import { pwmFilter } from '../results/pwmFilter';
import { spreadOf } from '../results/spread';
import { mainQuantity, timesOf, usualTerms } from '../timer/times';
import { envelopeOf } from '../tolerance/corners';
import { scopeOf } from '../traces/scope';
import { oneLine } from '../values/designName';
import { formatPart, formatResult } from '../values/format';
import { bomOf } from './bom';
import { type Markup, markup, svgOf } from './markup';

/** Fits inside the margins of both A4 and US Letter. */
const WIDTH = 660;

const STYLE = markup`
@page { margin: 14mm; }
body { font: 12px/1.45 Inter, system-ui, sans-serif; color: ${LIGHT.text}; margin: 0; overflow-wrap: anywhere; }
h1 { font-size: 22px; margin: 0; }
h2 { font-size: 14px; margin: 0 0 6px; color: ${LIGHT.accent}; }
p { margin: 4px 0; }
section { break-inside: avoid; padding-top: 16px; }
table { border-collapse: collapse; width: 100%; font-variant-numeric: tabular-nums; }
th, td { text-align: left; padding: 3px 8px 3px 0; border-bottom: 1px solid ${LIGHT.line}; }
svg { max-width: 100%; height: auto; vertical-align: middle; }`;

const section = (title: string, ...body: (Markup | Markup[])[]): Markup =>
  markup`<section><h2>${title}</h2>${body}</section>`;

const paragraphs = (...texts: (string | undefined)[]): Markup[] =>
  texts.flatMap((text) => (text ? [markup`<p>${text}</p>`] : []));

const table = (head: string[], rows: (string | Markup)[][]): Markup =>
  markup`<table><tr>${head.map((cell) => markup`<th>${cell}</th>`)}</tr>${rows.map(
    (row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  )}</table>`;

function inputs(circuit: Circuit, words: Words): Markup {
  const { t, style } = words;
  const values: [DesignerField, number | undefined, Quantity][] = [
    ['vcc', circuit.vcc, 'voltage'],
    ...fittedParts(circuit).map((part): (typeof values)[number] => [part, circuit[part], quantityOf(part)]),
    ['wiper', circuit.pot > 0 ? 100 * circuit.wiper : undefined, 'percent'],
    ...OPTIONAL_INPUT_NAMES.map((name): (typeof values)[number] => [
      name,
      circuit[name],
      OPTIONAL_INPUTS[name].quantity,
    ]),
  ];
  const given = values.filter(([, value]) => value !== undefined);
  return section(
    t('export.inputs'),
    table(
      [t('chip.label'), ...given.map(([field]) => fieldLabel(field, circuit.topology, words))],
      [
        [
          chipText(circuit),
          ...given.map(([, value, quantity]) => formatPart(value, quantity, partStyle(style))),
        ],
      ],
    ),
    paragraphs(circuit.load === undefined ? undefined : `${t('load.label')}: ${loadText(circuit, words)}`),
  );
}

function results(analysis: Analysis, words: Words): Markup {
  const { t, style } = words;
  const { topology } = analysis.circuit;
  const { formula, real } = answersOf(analysis);
  const rows = figureNames(topology, analysis.circuit.load !== undefined).map((name) => [
    figureLabel(name, topology, words),
    ...[formula, real].map((figures) => figureText(name, figures?.[name], style)),
  ]);
  const terms = usualTerms(topology, timesOf(analysis.formula));
  const potEnds = analysis.ends ?? [];
  const columns = (['formula', 'real'] as const).map((answer) =>
    endsLines(
      topology,
      potEnds.map((end) => end[answer]),
      words,
      formatResult,
      terms,
    ),
  );
  const ends = potEnds.map((_, index) => [
    t('designer.potAt', { pct: 100 * index }),
    ...columns.map((column) => column[index]!.join(' · ')),
  ]);
  const notes = paragraphs(
    verdictText(analysis, words),
    spreadText(analysis, spreadOf(analysis), words),
    t('export.estimate'),
  );
  return section(
    t('export.results'),
    table(['', t('answer.formula'), t('answer.real')], [...rows, ...ends]),
    notes,
  );
}

function waveform(
  analysis: Analysis,
  lead: Answer,
  { corners }: ToleranceRun,
  words: Words,
): Markup | undefined {
  const envelope = analysis.real.kind === 'unknown' ? undefined : envelopeOf(analysis.circuit, corners);
  const scope = scopeOf(analysis, { lead, envelope });
  if (!scope) return undefined;
  const keys = drawnTraces(scope, scope.duration).map(
    ({ answer }, index) =>
      markup`${svgOf(drawTraceKey(answer, index === 0))} ${words.t(`answer.${answer}`)} &emsp;`,
  );
  return section(
    words.t('screen.waveform'),
    svgOf(drawWaveform(scope, { width: WIDTH, height: 300 }, words)),
    markup`<p>${keys}${envelope && [svgOf(BAND_KEY), ` ${envelopeText(analysis.circuit, corners, words)}`]}</p>`,
  );
}

function tolerance(circuit: Circuit, run: ToleranceRun, words: Words): Markup[] {
  const { t } = words;
  const { nominal, period, spread, conditions, corners, stalls, leak, drift } = toleranceSummary(
    circuit,
    run,
    words,
  );
  const bars = run.sensitivities.map(
    (row) =>
      markup`<div><b style="display:inline-block;width:40px">${variableLabel(row, circuit, words)}</b>${svgOf(
        drawTornadoBar(row, run.sensitivities, WIDTH - 50, words),
      )}</div>`,
  );
  return [
    section(
      t('tolerance.corners'),
      paragraphs(
        [`${t('tolerance.nominal')} ${nominal}`, spread, period].filter(Boolean).join(' · '),
        markedText(circuit, words),
      ),
      table(
        ['', t('tolerance.min'), t('tolerance.max')],
        corners.map(({ label, min, max }) => [label, min, max]),
      ),
      paragraphs(stalls, conditions, leak, drift && `${t('tolerance.drift')} · ${drift}`),
    ),
    ...(run.samples.length === 0
      ? []
      : [
          section(
            t('tolerance.histogram', { runs: run.tolerances.runs }),
            svgOf(drawHistogram(run, mainQuantity(circuit.topology), WIDTH, words)),
          ),
          section(t('tolerance.tornado'), bars, paragraphs(t('tolerance.tornadoKey'))),
        ]),
  ];
}

/** The whole design as one page of HTML that needs nothing from outside. */
export function reportOf(
  analysis: Analysis,
  lead: Answer,
  run: ToleranceRun,
  name: string,
  words: Words,
): string {
  const { t, language } = words;
  const { circuit, real, warnings } = analysis;
  const bom = bomOf({ name, analysis, tolerances: run.tolerances }, words);
  const filter = circuit.topology.filtered && real.kind === 'running' && pwmFilter(circuit, timesOf(real));
  const sections = [
    inputs(circuit, words),
    results(analysis, words),
    warnings.length > 0 &&
      section(
        t('export.warnings'),
        paragraphs(...warnings.map((warning) => warningText(warning, circuit, words))),
      ),
    waveform(analysis, lead, run, words),
    filter && section(t('designer.filterTitle'), paragraphs(filterText(filter, words))),
    section(
      t('screen.schematic'),
      svgOf(drawSchematic(circuit, { width: 440, height: 310 }, words)),
      paragraphs(...buildNotes(circuit, words)),
    ),
    section(
      t('export.bom'),
      table(
        [t('export.reference'), t('export.value'), t('export.description')],
        bom.map(({ ref, value, description }) => [ref, value, description]),
      ),
      paragraphs(markedText(circuit, words)),
    ),
    real.kind !== 'unknown' && tolerance(circuit, run, words),
  ];
  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${WIDTH + 20}"><title>${oneLine(name)}</title><style>${STYLE}</style></head>
<body><h1>${oneLine(name)}</h1><p>${t('export.report')} · ${setupText(circuit, words)}</p>${sections}</body></html>`
    .html;
}
