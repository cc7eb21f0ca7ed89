import type { ReactNode } from 'react';
import { View } from 'react-native';
import { topologyOf } from '../../data/designer/form';
import { figureLabel } from '../../data/locales/names';
import { figureNames } from '../../data/results/figures';
import type { Answer, Figures } from '../../types/timer';
import { ANSWERS, useLeads } from '../circuit/LeadKey';
import { Txt } from '../controls/content/Txt';
import { CELL, TableHead, TableRow } from '../controls/layout/TableRow';
import { useWords } from '../controls/words';
import { useDesigner, useOwn, useResults } from '../state/hooks';
import { Figure, SpreadText } from './Figure';
import { type DisplayRoom, figuresOnDisplay } from './room';

/** The range, and every figure that the display does not give for both answers. */
export function Details({ cramped }: Pick<DisplayRoom, 'cramped'>): ReactNode {
  const topology = useDesigner(topologyOf);
  const words = useWords();
  const { t } = words;
  const loaded = useOwn('loadKind') !== 'none';
  const main = useResults(({ terms }) => terms.main);
  const lead = useLeads('real') ? 'real' : 'formula';
  const isShown = (answer: Answer, name: keyof Figures): boolean =>
    figuresOnDisplay(main, answer === lead, cramped, words.style.units).some((shown) => shown === name);
  if (useResults(({ outcome }) => outcome.kind === 'invalid')) return null;
  return (
    <View>
      <TableHead titles={[t('answer.formula'), t('answer.real')]} />
      {figureNames(topology, loaded)
        .filter((name) => !ANSWERS.every((answer) => isShown(answer, name)))
        .map((name) => (
          <TableRow key={name} label={figureLabel(name, topology, words)}>
            {ANSWERS.map((answer) => (
              <Figure
                {...CELL}
                key={answer}
                answer={answer}
                name={name}
                ink={answer === 'real' ? 'real' : 'text'}
                isRepeat={isShown(answer, name)}
              />
            ))}
          </TableRow>
        ))}
      <Txt testID="spread" size="small" ink="real" className="py-2">
        <SpreadText />
      </Txt>
    </View>
  );
}
