import type { ReactNode } from 'react';
import { View } from 'react-native';
import { circuitFormOf } from '../../data/forms/designer';
import { figureLabel } from '../../data/locales/names';
import { figureNames } from '../../data/timer/figures';
import type { Topology } from '../../types/circuit';
import { CELL, TableHead, TableRow } from '../controls/TableRow';
import { useWords } from '../controls/words';
import { useDesigner, useResults, useTerms } from '../state/hooks';
import { Figure } from './Figure';
import { type Density, figuresOnDisplay } from './room';

/** The figures that the display has no room for. */
export function Details({
  topology,
  density,
}: {
  readonly topology: Topology;
  readonly density: Density;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const loaded = useDesigner((form) => circuitFormOf(form).loadKind !== 'none');
  const shown: readonly string[] = figuresOnDisplay(useTerms().main, density);
  if (useResults(({ outcome }) => outcome.kind === 'invalid')) return null;
  return (
    <View>
      <TableHead titles={[t('answer.formula'), t('answer.real')]} />
      {figureNames(topology, loaded)
        .filter((name) => !shown.includes(name))
        .map((name) => (
          <TableRow key={name} label={figureLabel(name, topology, words)}>
            <Figure {...CELL} answer="formula" name={name} />
            <Figure {...CELL} answer="real" name={name} ink="real" />
          </TableRow>
        ))}
    </View>
  );
}
