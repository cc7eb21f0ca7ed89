import type { ReactNode } from 'react';
import { FIGURE_QUANTITIES } from '../../data/locales/messages';
import { formatResult } from '../../data/values/format';
import type { Answers, Figures } from '../../types/timer';
import { Txt, type TxtProps } from '../controls/Txt';
import { type Pace, useResults } from '../state/results';
import { useWords } from '../controls/words';

interface FigureProps {
  readonly answer: keyof Answers;
  readonly name: keyof Figures;
  readonly pace?: Pace;
}

/** Bare text, so that an edit changes the characters without rendering the styled view around them. */
function FigureText({ answer, name, pace }: FigureProps): string {
  const value = useResults(({ answers }) => answers?.[answer]?.[name], pace);
  return formatResult(value, FIGURE_QUANTITIES[name], useWords().style);
}

/** One live result: its number and unit, or a dash. */
export function Figure({ answer, name, pace, ...look }: FigureProps & TxtProps): ReactNode {
  return (
    <Txt {...look} testID={`${answer}-${name}`} figures>
      <FigureText answer={answer} name={name} pace={pace} />
    </Txt>
  );
}
