import { unparse } from 'papaparse';
import type { Circuit } from '../../types/timer';
import type { WiredPart } from '../../types/wiring';
import { partValue, setupText } from '../locales/messages';
import type { Words } from '../locales/words';
import { wiringOf } from '../timer/wiring';
import { formatPart } from '../values/format';
import { oneLine } from '../values/name';
import { snap } from '../values/series';

interface BomLine {
  readonly ref: string;
  readonly value: string;
  readonly description: string;
}

/** Usual capacitor ratings. One at least a quarter above the supply is asked for. */
const VOLTAGE_RATINGS = [6.3, 10, 16, 25];

function details(part: WiredPart, { vcc }: Circuit, { t, style }: Words): string[] {
  if (part.kind === 'diode') return [];
  if (part.kind === 'resistor') return snap(part.value, 'E24') === part.value ? [] : [t('field.nonStandard')];
  const rating = formatPart(
    VOLTAGE_RATINGS.find((volts) => volts >= 1.25 * vcc),
    'voltage',
    style,
  );
  return [...(part.polarised ? [t('part.polarised')] : []), t('part.rated', { rating })];
}

/** One line a part. Values always take prefixes, as shops list them. */
export function bomOf(circuit: Circuit, words: Words): BomLine[] {
  const { t, style } = words;
  return [
    {
      ref: 'U1',
      value: circuit.chip.name,
      description: t(circuit.chip.dual ? 'part.dualTimer' : 'part.timer'),
    },
    ...wiringOf(circuit).parts.map((part) => ({
      ref: part.ref,
      value: partValue(part, { ...style, units: 'prefixed' }),
      description: [t(`part.${part.role}`), ...details(part, circuit, words)].join(', '),
    })),
  ];
}

export function bomText(circuit: Circuit, name: string, words: Words): string {
  const lines = bomOf(circuit, words).map(
    ({ ref, value, description }) => `${ref}  1 × ${value}  ${description}`,
  );
  return [`${words.t('export.bom')}: ${oneLine(name)}`, setupText(circuit, words), '', ...lines, ''].join(
    '\n',
  );
}

/** The byte-order mark makes Excel read Ω and µ as UTF-8. */
export function bomCsv(circuit: Circuit, name: string, words: Words): string {
  const { t } = words;
  const fields = [
    t('export.reference'),
    t('junkbox.quantity'),
    t('export.value'),
    t('export.description'),
    t('export.design'),
  ];
  const data = bomOf(circuit, words).map(({ ref, value, description }) => [
    ref,
    1,
    value,
    description,
    oneLine(name),
  ]);
  return `\ufeff${unparse({ fields, data }, { escapeFormulae: true })}`;
}
