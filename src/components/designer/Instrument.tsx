import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { scopeOf } from '../../data/timer/scope';
import type { Outcome } from '../../types/forms';
import type { Analysis, Answers, Mode } from '../../types/timer';
import { Display } from '../controls/Display';
import { Txt } from '../controls/Txt';
import { useSize } from '../controls/useSize';
import { useRoutes } from '../state/routes';
import { useWords } from '../state/words';
import { Graph } from './Graph';
import { Readout } from './Readout';

interface InstrumentProps {
  readonly mode: Mode;
  readonly outcome: Outcome<Analysis>;
  readonly answers?: Answers;
  readonly width: number;
  readonly height: number;
  readonly tight: boolean;
}

/** About what the readout takes, for the first frame. */
const READOUT_HEIGHT = 108;

/** The readout over the graph. Its size never depends on the results, so the controls stay under the thumb. */
export function Instrument({ mode, outcome, answers, width, height, tight }: InstrumentProps): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const [graph, onLayout] = useSize(() => ({ width, height: height - READOUT_HEIGHT }));
  const analysis = outcome.kind === 'ready' ? outcome.value : undefined;

  return (
    <View style={{ width, height }}>
      <Display className="flex-1">
        {outcome.kind !== 'invalid' && (
          <Readout mode={mode} analysis={analysis} answers={answers} width={width} tight={tight} />
        )}
        {outcome.kind === 'ready' ? (
          <Pressable
            role="button"
            accessibilityHint={t('graph.open')}
            onPress={() => routes.navigate('waveform')}
            onLayout={onLayout}
            className="flex-1 active:opacity-70"
          >
            <Graph scope={scopeOf(outcome.value)} {...graph} />
          </Pressable>
        ) : (
          <View className="flex-1 items-center justify-center p-4">
            <Txt testID={`results-${outcome.kind}`} size="small" ink="muted" className="text-center">
              {t(`designer.${outcome.kind}`)}
            </Txt>
          </View>
        )}
      </Display>
    </View>
  );
}
