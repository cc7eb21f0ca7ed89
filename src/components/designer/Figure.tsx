import type { ReactNode } from 'react';
import { FIGURE_QUANTITIES } from '../../data/locales/messages';
import { formatResult } from '../../data/values/format';
import type { Answers, Figures } from '../../types/timer';
import { Txt, type TxtProps } from '../controls/Txt';
import { useResults } from '../state/selectors';
import { useWords } from '../state/words';

interface FigureProps extends TxtProps {
  readonly answer: keyof Answers;
  readonly name: keyof Figures;
  /** For text whose size depends on its length. */
  readonly styleFor?: (text: string) => TxtProps['style'];
}

/** One live result: its number and unit, or a dash. */
export function Figure({ answer, name, styleFor, ...look }: FigureProps): ReactNode {
  const { style } = useWords();
  const value = useResults(({ answers }) => answers?.[answer]?.[name]);
  const text = formatResult(value, FIGURE_QUANTITIES[name], style);
  return (
    <Txt {...look} testID={`${answer}-${name}`} figures style={styleFor?.(text)}>
      {text}
    </Txt>
  );
}
