import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIGURE_QUANTITIES, figureLabel, figureNames, mainFigure } from '../../data/locales/messages';
import { STANDS_OUT_PCT } from '../../data/timer/analyse';
import { formatResult } from '../../data/values/format';
import type { Answers, Mode } from '../../types/timer';
import { TableRow } from '../controls/TableRow';
import { useWords } from '../state/words';

/** The figures that the readout has no room for. */
export function Details({ mode, answers }: { readonly mode: Mode; readonly answers?: Answers }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  return (
    <View>
      <TableRow heading label="" first={t('answer.formula')} second={t('answer.real')} />
      {figureNames(mode)
        .filter((name) => name !== mainFigure(mode) && name !== 'duty')
        .map((name) => {
          const [formula, real] = [answers?.formula[name], answers?.real?.[name]];
          return (
            <TableRow
              key={name}
              label={figureLabel(name, mode, words)}
              first={formatResult(formula, FIGURE_QUANTITIES[name], style)}
              second={formatResult(real, FIGURE_QUANTITIES[name], style)}
              firstID={`formula-${name}`}
              secondID={`real-${name}`}
              secondStandsOut={Boolean(
                formula && real && 100 * Math.abs(real / formula - 1) > STANDS_OUT_PCT,
              )}
            />
          );
        })}
    </View>
  );
}
