import type { Analysis, Figures } from '../../types/timer';
import { figuresOf } from '../timer/figures';
import { fittedParts, refOf } from '../timer/parts';
import { formatPart, formatResult, formatRounded } from '../values/format';
import { figureText, partText } from './names';
import type { Words } from './words';

interface Step {
  readonly name: keyof Figures;
  readonly symbols: string;
  readonly values: string;
  readonly result: string;
}

/** The formula's steps, with the circuit's own values in them. */
export function workingSteps({ circuit, formula }: Analysis, words: Words): Step[] {
  const { t, style } = words;
  const { topology, vcc, vctl, c } = circuit;
  const figures = figuresOf(circuit, formula);
  const shown = (name: keyof Figures): string => figureText(name, figures[name], style);
  const step = (name: keyof Figures, symbols: string, values: string): Step => ({
    name,
    symbols,
    values,
    result: shown(name),
  });
  const grouped = (terms: string[]): string =>
    terms.length > 1 ? `(${terms.join(' + ')})` : (terms[0] ?? '0');
  const logOf = (ratio: number): [string, string] => [
    `ln ${ratio}`,
    formatResult(Math.log(ratio), 'count', style),
  ];

  function phase(
    name: 'high' | 'low',
    path: 'charge' | 'discharge',
    [symbol, value]: [string, string],
  ): Step {
    const terms = fittedParts(circuit).flatMap((part) => {
      const share = topology.ohms({ ...circuit, r1: 0, r2: 0, pot: 0, [part]: 1 })[path];
      const of = share < 1 ? `${formatRounded(share, 'count', style)} × ` : '';
      return share > 0
        ? { symbol: of + refOf(part, topology), value: of + partText(part, circuit[part], words) }
        : [];
    });
    return step(
      name,
      `${symbol} × ${grouped(terms.map((term) => term.symbol))} × C`,
      `${value} × ${grouped(terms.map((term) => term.value))} × ${partText('c', c, words)}`,
    );
  }

  const driven = (supply: string, control: string): string =>
    `ln(${topology.oneShot ? supply : `(${supply} − ${control} / 2)`} / (${supply} − ${control}))`;
  const high = phase(
    'high',
    'charge',
    vctl === undefined
      ? logOf(topology.oneShot ? 3 : 2)
      : [
          driven('Vcc', 'Vctl'),
          driven(formatPart(vcc, 'voltage', style), formatPart(vctl, 'voltage', style)),
        ],
  );
  if (topology.oneShot) return [high];
  const [tHigh, tLow] = [`t${t('graph.high')}`, `t${t('graph.low')}`];
  return [
    high,
    phase('low', 'discharge', logOf(2)),
    step('period', `${tHigh} + ${tLow}`, `${shown('high')} + ${shown('low')}`),
    step('frequency', '1 / T', `1 / ${shown('period')}`),
    step('duty', `${tHigh} / T`, `${shown('high')} / ${shown('period')}`),
  ];
}
