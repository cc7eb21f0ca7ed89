import type { ReactNode } from 'react';
import { warningText } from '../../data/locales/messages';
import { Caution } from '../controls/Caution';
import { useResults } from '../state/selectors';
import { useWords } from '../state/words';

export function Warnings(): ReactNode {
  const words = useWords();
  const texts = useResults(({ analysis }) =>
    Object.fromEntries(
      analysis?.warnings.map((warning) => [warning.code, warningText(warning, analysis.circuit, words)]) ??
        [],
    ),
  );
  return Object.entries(texts).map(([code, text]) => (
    <Caution key={code} testID={`warning-${code}`} text={text} />
  ));
}
