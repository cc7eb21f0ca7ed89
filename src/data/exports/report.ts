import type { Analysis, Circuit } from '../../types/timer';
import type { Corners, ToleranceRun } from '../../types/tolerance';
import { drawHistogram, drawTornadoBar } from '../drawings/charts';
import { LIGHT } from '../drawings/palette';
import { drawSchematic } from '../drawings/schematic';
import { drawTraceKey } from '../drawings/traceKey';
import { drawWaveform } from '../drawings/waveform';
import { PART_RULES } from '../forms/designer';
import {
  buildNotes,
  chipText,
  FIGURE_QUANTITIES,
  figureLabel,
  figureNames,
  partLabel,
  setupText,
  verdictText,
  warningText,
} from '../locales/messages';
import { toleranceSummary } from '../locales/toleranceSummary';
import type { Words } from '../locales/words';
import { answersOf } from '../timer/figures';
import { partsOf } from '../timer/levels';
import { scopeOf } from '../timer/scope';
import { measureQuantity } from '../timer/times';
import { formatPart, formatResult } from '../values/format';
import { oneLine } from '../values/name';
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

function inputs(circuit: Circuit, { t, style }: Words): Markup {
  const { mode, vcc, vctl } = circuit;
  const columns = [
    [t('chip.label'), chipText(circuit)],
    [t('field.vcc'), formatPart(vcc, 'voltage', style)],
    ...partsOf(mode).map((part) => [
      partLabel(part, mode),
      formatPart(circuit[part], PART_RULES[part].quantity, style),
    ]),
    ...(vctl === undefined ? [] : [[t('field.vctl'), formatPart(vctl, 'voltage', style)]]),
  ] as [string, string][];
  return section(
    t('export.inputs'),
    table(
      columns.map(([label]) => label),
      [columns.map(([, value]) => value)],
    ),
  );
}

function results(analysis: Analysis, words: Words): Markup {
  const { t, style } = words;
  const { mode } = analysis.circuit;
  const { formula, real } = answersOf(analysis);
  const rows = figureNames(mode).map((name) => [
    figureLabel(name, mode, words),
    ...[formula, real].map((figures) => formatResult(figures?.[name], FIGURE_QUANTITIES[name], style)),
  ]);
  const notes = paragraphs(`${verdictText(analysis, words)}. ${t('export.estimate')}`);
  return section(t('export.results'), table(['', t('answer.formula'), t('answer.real')], rows), notes);
}

function waveform(analysis: Analysis, envelope: Corners, words: Words): Markup {
  const scope = scopeOf(analysis, { envelope });
  const keys = scope.traces.map(
    ({ role }) => markup`${svgOf(drawTraceKey(role))} ${words.t(`answer.${role}`)} &emsp;`,
  );
  return section(
    words.t('screen.waveform'),
    svgOf(drawWaveform(scope, { width: WIDTH, height: 260 }, words)),
    markup`<p>${keys}</p>`,
  );
}

function tolerance(circuit: Circuit, run: ToleranceRun, words: Words): Markup[] {
  const { t } = words;
  const { conditions, corners, stalls, drift, chipError } = toleranceSummary(circuit, run, words);
  const bars = run.sensitivities.map(
    (row) =>
      markup`<div><b style="display:inline-block;width:30px">${partLabel(row.part, circuit.mode)}</b>${svgOf(
        drawTornadoBar(row, run.sensitivities, WIDTH - 40, words),
      )}</div>`,
  );
  return [
    section(
      t('tolerance.corners'),
      table(
        ['', t('tolerance.min'), t('tolerance.max')],
        corners.map(({ label, min, max }) => [label, min, max]),
      ),
      paragraphs(stalls, conditions, chipError, drift),
    ),
    ...(run.samples.length === 0
      ? []
      : [
          section(
            t('tolerance.histogram', { runs: run.tolerances.runs }),
            svgOf(drawHistogram(run.samples, measureQuantity(circuit.mode), WIDTH, words)),
          ),
          section(t('tolerance.tornado'), bars, paragraphs(t('tolerance.tornadoKey'))),
        ]),
  ];
}

/** The whole design as one page of HTML that needs nothing from outside. */
export function reportOf(analysis: Analysis, run: ToleranceRun, name: string, words: Words): string {
  const { t, language } = words;
  const { circuit, warnings } = analysis;
  const bom = bomOf(circuit, words).map(({ ref, value, description }) => [ref, value, description]);
  const sections = [
    inputs(circuit, words),
    results(analysis, words),
    warnings.length > 0 &&
      section(
        t('export.warnings'),
        paragraphs(...warnings.map((warning) => warningText(warning, circuit, words))),
      ),
    waveform(analysis, run.corners, words),
    section(
      t('screen.schematic'),
      svgOf(drawSchematic(circuit, words)),
      paragraphs(...buildNotes(circuit, words)),
    ),
    section(t('export.bom'), table([t('export.reference'), t('export.value'), t('export.description')], bom)),
    tolerance(circuit, run, words),
  ];
  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${WIDTH + 20}"><title>${oneLine(name)}</title><style>${STYLE}</style></head>
<body><h1>${oneLine(name)}</h1><p>${t('export.report')} · ${setupText(circuit, words)}</p>${sections}</body></html>`
    .html;
}
