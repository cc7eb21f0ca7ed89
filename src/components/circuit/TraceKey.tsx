import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { drawTraceKey } from '../../data/drawings/traceKey';
import type { TraceRole } from '../../types/scope';
import { Picture } from '../controls/Picture';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';

/** Text on the display grows less than elsewhere, so that the fields keep their room. */
export const DISPLAY_TEXT_SCALE = 1.3;

interface TraceKeyProps {
  readonly trace: TraceRole;
  readonly drawn?: boolean;
}

/** An answer's name, with a sample of its trace while that is on the graph. */
export const TraceKey = memo(function TraceKey({ trace, drawn = true }: TraceKeyProps): ReactNode {
  const { t } = useWords();
  return (
    <View className="flex-row items-center gap-2">
      <Txt size="caption" ink="muted" bold maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
        {t(`answer.${trace}`)}
      </Txt>
      {drawn && <Picture drawing={drawTraceKey(trace)} />}
    </View>
  );
});
