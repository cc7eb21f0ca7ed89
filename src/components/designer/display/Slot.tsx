import type { ReactNode } from 'react';
import { View } from 'react-native';
import { verdictText } from '../../../data/locales/resultText';
import { standsOut } from '../../../data/timer/departure';
import { unbroken } from '../../../data/values/format';
import { Icon } from '../../controls/content/Icon';
import { Txt } from '../../controls/content/Txt';
import { useWords } from '../../controls/words';
import { Story } from '../../running/Story';
import { useIsRunning, useResults, useView } from '../../state/hooks';
import { SpreadText } from '../Figure';

/** Its lines have fixed heights, so the text cannot grow. The table and Steps say the same at any size. */
const LINE = { size: 'custom', allowFontScaling: false, className: 'shrink text-[12px] leading-4' } as const;

/** The gravest warning by name. Its advice is under the fields. */
function Gravest(): ReactNode {
  const { t } = useWords();
  const code = useResults(({ analysis }) => analysis?.warnings[0]?.code);
  const others = useResults(({ analysis }) => (analysis?.warnings.length ?? 0) - 1);
  return (
    code && (
      <View testID="gravest" className="mx-3 flex-row items-center gap-1.5">
        <Icon name="warning" ink="caution" size={13} />
        <Txt {...LINE} ink="caution" bold numberOfLines={1}>
          {t(`warningName.${code}`) + (others > 0 ? `  +${others}` : '')}
        </Txt>
      </View>
    )
  );
}

function VerdictText(): string | undefined {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  return analysis && unbroken(verdictText(analysis, words));
}

/** Why the two answers differ, where that is by enough to matter, or else how far a build may stray. */
function Remark(): ReactNode {
  const differs = useResults(
    ({ analysis }) => analysis && (!analysis.departure || standsOut(analysis.departure)),
  );
  return (
    <View className="mx-3 h-8 justify-center">
      <Txt
        {...LINE}
        testID={differs ? 'verdict' : 'range'}
        ink={differs ? 'real' : 'muted'}
        numberOfLines={2}
      >
        {differs ? <VerdictText /> : <SpreadText />}
      </Txt>
    </View>
  );
}

function CurrentStory(): ReactNode {
  const scope = useView(({ graph }) => graph?.scope);
  return scope && <Story scope={scope} />;
}

/** Three lines under the readout, whose height never changes. */
export function Slot(): ReactNode {
  return (
    <View className="h-12">
      {useIsRunning() ? <CurrentStory /> : <Remark />}
      <Gravest />
    </View>
  );
}
