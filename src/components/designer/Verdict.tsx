import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spreadText, verdictText } from '../../data/locales/resultText';
import { Icon } from '../controls/Icon';
import { SMALL, Txt, type TxtProps } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useResults } from '../state/hooks';

function Remark({ say, ...look }: TxtProps & { readonly say: typeof verdictText }): ReactNode {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  return (
    <Txt {...SMALL} {...look} className="min-h-4">
      {analysis && say(analysis, words)}
    </Txt>
  );
}

/** The gravest warning by name. Its advice is under the fields. */
export function Gravest(): ReactNode {
  const { t } = useWords();
  const code = useResults(({ analysis }) => analysis?.warnings[0]?.code);
  const others = useResults(({ analysis }) => (analysis?.warnings.length ?? 0) - 1);
  return (
    code && (
      <View testID="gravest" className="flex-row items-center gap-1.5">
        <Icon name="warning" ink="caution" size={13} />
        <Txt {...SMALL} ink="caution" bold className="flex-1">
          {t(`warningName.${code}`) + (others > 0 ? `  +${others}` : '')}
        </Txt>
      </View>
    )
  );
}

/** How the two answers differ and why, how far a build may stray, and what is wrong. */
export function Verdict({ brief }: { readonly brief: boolean }): ReactNode {
  return (
    <View className="mx-3 mt-1 border-y border-line py-0.5">
      <Remark testID="verdict" say={verdictText} />
      {!brief && <Remark testID="spread" say={spreadText} ink="real" />}
      <Gravest />
    </View>
  );
}
