import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { scopeOf } from '../../data/timer/scope';
import type { Mode } from '../../types/timer';
import { Display } from '../controls/Display';
import { Pane } from '../controls/Pane';
import { Txt } from '../controls/Txt';
import { type Size, useSize } from '../controls/useSize';
import { useRoutes } from '../state/routes';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';
import { Graph, Plot } from '../circuit/Graph';
import { Readout } from './Readout';

interface InstrumentProps extends Size {
  readonly mode: Mode;
  readonly tight: boolean;
}

/** About what the readout takes, for the first frame. */
const READOUT_HEIGHT = 108;

function LateGraph({ children }: PropsWithChildren): ReactNode {
  const analysis = useResults((results) => results.analysis, 'late');
  return <Graph scope={analysis && scopeOf(analysis)}>{children}</Graph>;
}

function LivePlot(size: Size): ReactNode {
  const analysis = useResults((results) => results.analysis);
  return analysis && <Plot scope={scopeOf(analysis)} {...size} />;
}

/** The readout over the graph. Its size never depends on the results, so the controls stay under the thumb. */
export function Instrument({ mode, width, height, tight }: InstrumentProps): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const kind = useResults((results) => results.kind);
  const [graph, onLayout] = useSize(() => ({ width, height: height - READOUT_HEIGHT }));

  return (
    <Pane style={{ width, height }}>
      <Display className="flex-1">
        {kind !== 'invalid' && <Readout mode={mode} width={width} tight={tight} />}
        {kind === 'ready' ? (
          <Pressable
            role="button"
            accessibilityHint={t('graph.open')}
            onPress={() => routes.navigate('waveform')}
            onLayout={onLayout}
            className="flex-1 active:opacity-70"
          >
            <LateGraph>
              <LivePlot {...graph} />
            </LateGraph>
          </Pressable>
        ) : (
          <View className="flex-1 items-center justify-center p-4">
            <Txt testID={`results-${kind}`} size="small" ink="muted" className="text-center">
              {t(`designer.${kind}`)}
            </Txt>
          </View>
        )}
      </Display>
    </Pane>
  );
}
