import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { FIGURE_QUANTITIES, figureLabel, figureNames, mainFigure } from '../../data/locales/messages';
import { STANDS_OUT_PCT } from '../../data/timer/analyse';
import { formatResult } from '../../data/values/format';
import type { Answers, Figures, Mode } from '../../types/timer';
import { CELL, TableHead, TableRow } from '../controls/TableRow';
import { Txt } from '../controls/Txt';
import { useResults } from '../state/selectors';
import { useWords } from '../state/words';

const TIMES: readonly (keyof Figures)[] = ['period', 'high', 'low'];

interface CellsProps {
  readonly name: keyof Figures;
  readonly formula?: number | null;
  readonly real?: number | null;
}

const Cells = memo(function Cells({ name, formula, real }: CellsProps): ReactNode {
  const { style } = useWords();
  const standsOut = Boolean(formula && real && 100 * Math.abs(real / formula - 1) > STANDS_OUT_PCT);
  return (
    <>
      <Txt {...CELL} testID={`formula-${name}`}>
        {formatResult(formula, FIGURE_QUANTITIES[name], style)}
      </Txt>
      <Txt {...CELL} testID={`real-${name}`} ink={standsOut ? 'caution' : 'text'} bold={standsOut}>
        {formatResult(real, FIGURE_QUANTITIES[name], style)}
      </Txt>
    </>
  );
});

const cellsOf = (name: keyof Figures, answers?: Answers): ReactNode => (
  <Cells name={name} formula={answers?.formula[name]} real={answers?.real?.[name]} />
);

function LiveCells({ name }: CellsProps): ReactNode {
  return cellsOf(
    name,
    useResults(({ answers }) => answers),
  );
}

/** The rows after the times are seldom in view, so they follow just after the graph and do not hold it up. */
function LateCells({ name }: CellsProps): ReactNode {
  return cellsOf(name, useDeferredValue(useResults(({ answers }) => answers)));
}

/** The figures that the readout has no room for. */
export function Details({ mode }: { readonly mode: Mode }): ReactNode {
  const words = useWords();
  if (useResults(({ kind }) => kind === 'invalid')) return null;
  return (
    <View>
      <TableHead titles={[words.t('answer.formula'), words.t('answer.real')]} />
      {figureNames(mode)
        .filter((name) => name !== mainFigure(mode) && name !== 'duty')
        .map((name) => (
          <TableRow key={name} label={figureLabel(name, mode, words)}>
            {TIMES.includes(name) ? <LiveCells name={name} /> : <LateCells name={name} />}
          </TableRow>
        ))}
    </View>
  );
}
