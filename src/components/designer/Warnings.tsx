import type { ReactNode } from 'react';
import { warningText } from '../../data/locales/messages';
import { Caution } from '../controls/Caution';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';

export function Warnings(): ReactNode {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  return analysis?.warnings.map((warning) => (
    <Caution
      key={warning.code}
      testID={`warning-${warning.code}`}
      text={warningText(warning, analysis.circuit, words)}
    />
  ));
}
