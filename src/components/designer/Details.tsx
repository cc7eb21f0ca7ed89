import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureLabel, figureNames, mainFigure } from '../../data/locales/messages';
import { STANDS_OUT_PCT } from '../../data/timer/analyse';
import type { Figures, Mode } from '../../types/timer';
import { CELL, TableHead, TableRow } from '../controls/TableRow';
import { useResults } from '../state/selectors';
import { useWords } from '../state/words';
import { Figure } from './Figure';

function RealCell({ name }: { readonly name: keyof Figures }): ReactNode {
  const standsOut = useResults(({ answers }) => {
    const [formula, real] = [answers?.formula[name], answers?.real?.[name]];
    return Boolean(formula && real && 100 * Math.abs(real / formula - 1) > STANDS_OUT_PCT);
  });
  return <Figure {...CELL} answer="real" name={name} ink={standsOut ? 'caution' : 'text'} bold={standsOut} />;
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
            <Figure {...CELL} answer="formula" name={name} />
            <RealCell name={name} />
          </TableRow>
        ))}
    </View>
  );
}
