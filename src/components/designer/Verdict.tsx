import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spreadText, verdictText } from '../../data/locales/resultText';
import { STANDS_OUT_PCT } from '../../data/timer/departure';
import { Icon } from '../controls/Icon';
import { SMALL, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useResults } from '../state/hooks';

/** The gravest warning by name. Its advice is under the fields. */
export function Gravest(): ReactNode {
  const { t } = useWords();
  const code = useResults(({ analysis }) => analysis?.warnings[0]?.code);
  const others = useResults(({ analysis }) => (analysis?.warnings.length ?? 0) - 1);
  return (
    code && (
      <View testID="gravest" className="mx-3 flex-row items-center gap-1.5">
        <Icon name="warning" ink="caution" size={13} />
        <Txt {...SMALL} ink="caution" bold className="flex-1">
          {t(`warningName.${code}`) + (others > 0 ? `  +${others}` : '')}
        </Txt>
      </View>
    )
  );
}

/** Why the two answers differ, where that is by enough to matter, and how far a build may stray. */
export function Verdict({ brief }: { readonly brief: boolean }): ReactNode {
  const words = useWords();
  const { analysis, terms } = useResults((results) => results);
  const differs = analysis && Math.abs(analysis.departure?.pct ?? Infinity) > STANDS_OUT_PCT;
  return (
    <View className={`mx-3 justify-center ${brief ? 'min-h-5' : 'min-h-12'}`}>
      {differs && (
        <Txt {...SMALL} testID="verdict">
          {verdictText(analysis, words)}
        </Txt>
      )}
      {analysis && !(brief && differs) && (
        <Txt {...SMALL} testID="spread" ink="real">
          {spreadText(analysis, words, terms)}
        </Txt>
      )}
    </View>
  );
}
