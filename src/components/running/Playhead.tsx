import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Lane } from '../../data/drawings/lanes';
import { plotOf, type WaveformFrame } from '../../data/drawings/waveform';
import type { Scope } from '../../types/scope';
import { OWN_LAYER, usePalette } from '../controls/theme';
import { useAppState } from '../state/appState';

const DOT = 10;

function Dot({
  lane,
  of,
  colour,
}: {
  readonly lane: Lane;
  readonly of: 'output' | 'capacitor';
  readonly colour: string;
}): ReactNode {
  const { frame } = useAppState().player;
  const { top, topVolts } = lane;
  const perVolt = (lane.bottom - top) / (topVolts - lane.bottomVolts);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateY: top + perVolt * (topVolts - frame.get()[of]) }],
  }));
  return (
    <Animated.View
      testID={`dot-${of}`}
      style={[
        {
          position: 'absolute',
          left: (1 - DOT) / 2,
          top: -DOT / 2,
          width: DOT,
          height: DOT,
          borderRadius: DOT,
          backgroundColor: colour,
        },
        OWN_LAYER,
        moved,
      ]}
    />
  );
}

/** Views that move over the graph, since on Android a change inside an SVG redraws all of it. */
export function Playhead({ scope, ...graph }: WaveformFrame & { readonly scope: Scope }): ReactNode {
  const { frame } = useAppState().player;
  const colour = usePalette().caution;
  const {
    window: { from, to, x },
    lanes: { trigger, output, capacitor },
  } = plotOf(scope, graph);
  const [left, width, top] = [x(from), x(to) - x(from), (trigger ?? output).top];
  const moved = useAnimatedStyle(() => {
    const across = (frame.get().time - from) / (to - from);
    return {
      opacity: across >= 0 && across <= 1 ? 1 : 0,
      transform: [{ translateX: left + width * Math.min(Math.max(across, 0), 1) }],
    };
  });
  return (
    <Animated.View
      testID="playhead"
      pointerEvents="none"
      style={[{ position: 'absolute', left: -0.5, width: 1, height: capacitor.bottom }, OWN_LAYER, moved]}
    >
      <View className="flex-1 bg-caution" style={{ marginTop: top }} />
      <Dot lane={output} of="output" colour={colour} />
      <Dot lane={capacitor} of="capacitor" colour={colour} />
    </Animated.View>
  );
}
