import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureLabel, figureNames, mainFigure } from '../../data/locales/messages';
import { STANDS_OUT_PCT } from '../../data/timer/analyse';
import type { Figures, Mode } from '../../types/timer';
import { CELL, TableHead, TableRow } from '../controls/TableRow';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';
import { Figure } from './Figure';

/** The rows after these are seldom in view. */
const TIMES: readonly (keyof Figures)[] = ['period', 'high', 'low'];

function FigureRow({ name, mode }: { readonly name: keyof Figures; readonly mode: Mode }): ReactNode {
  const pace = TIMES.includes(name) ? 'live' : 'late';
  const standsOut = useResults(({ answers }) => {
    const [formula, real] = [answers?.formula[name], answers?.real?.[name]];
    return Boolean(formula && real && 100 * Math.abs(real / formula - 1) > STANDS_OUT_PCT);
  }, pace);
  return (
    <TableRow label={figureLabel(name, mode, useWords())}>
      <Figure {...CELL} answer="formula" name={name} pace={pace} />
      <Figure
        {...CELL}
        answer="real"
        name={name}
        pace={pace}
        ink={standsOut ? 'caution' : 'text'}
        bold={standsOut}
      />
    </TableRow>
  );
}

/** The figures that the readout has no room for. */
export function Details({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useWords();
  if (useResults(({ kind }) => kind === 'invalid')) return null;
  const names = figureNames(mode).filter((name) => name !== mainFigure(mode) && name !== 'duty');

  return (
    <View>
      <TableHead titles={[t('answer.formula'), t('answer.real')]} />
      {names.map((name) => (
        <FigureRow key={name} name={name} mode={mode} />
      ))}
    </View>
  );
}
