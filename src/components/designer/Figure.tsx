import type { ReactNode } from 'react';
import { figureText } from '../../data/locales/names';
import { spreadText } from '../../data/locales/resultText';
import { spreadOf } from '../../data/results/spread';
import { unbroken } from '../../data/values/format';
import type { Answer, Figures } from '../../types/timer';
import { Txt, type TxtProps } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useResults } from '../state/hooks';

export function useFigureText(answer: Answer, name: keyof Figures): string {
  const { style } = useWords();
  return figureText(
    name,
    useResults(({ answers }) => answers?.[answer]?.[name]),
    style,
    useResults(({ terms }) => (terms.main === name ? terms.unit : undefined)),
  );
}

interface FigureProps extends TxtProps {
  readonly answer: Answer;
  readonly name: keyof Figures;
  /** It is on the display too, which has its test ID. */
  readonly isRepeat?: boolean;
}

/** Bare text, so that an edit changes the characters without rendering the styled view around them. */
const FigureText = ({ answer, name }: Pick<FigureProps, 'answer' | 'name'>): string =>
  useFigureText(answer, name);

/** One live result: its number and unit, or a dash. */
export function Figure({ answer, name, isRepeat, ...look }: FigureProps): ReactNode {
  return (
    <Txt {...look} testID={isRepeat ? undefined : `${answer}-${name}`} figures numberOfLines={1}>
      <FigureText answer={answer} name={name} />
    </Txt>
  );
}

/** How far a build may stray, as bare text. */
export function SpreadText(): string | undefined {
  const words = useWords();
  const { analysis, terms } = useResults((results) => results);
  return analysis && unbroken(spreadText(analysis, spreadOf(analysis), words, terms));
}
