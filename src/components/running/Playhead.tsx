import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Lane } from '../../data/drawings/lanes';
import { plotOf, type WaveformFrame } from '../../data/drawings/waveform';
import { capacitorText } from '../../data/locales/storyText';
import type { Scope } from '../../types/scope';
import { Txt } from '../controls/content/Txt';
import { disc, OWN_LAYER, usePalette } from '../controls/theme';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { pausedFrame } from '../state/player';

const DOT = 10;
const TAG = { width: 52, height: 18, gap: 14 };

interface DotProps {
  readonly lane: Lane;
  readonly of: 'output' | 'capacitor';
}

function Dot({ lane, of, children }: PropsWithChildren<DotProps>): ReactNode {
  const dot = disc(DOT, usePalette().caution);
  const { frame } = useAppState().player;
  const { top, topVolts } = lane;
  const perVolt = (lane.bottom - top) / (topVolts - lane.bottomVolts);
  // Derived, so that a dot that stays level is not styled again.
  const y = useDerivedValue(() => top + perVolt * (topVolts - frame.get()[of]));
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  return (
    <Animated.View
      testID={`dot-${of}`}
      style={[{ position: 'absolute', left: (1 - DOT) / 2, top: -DOT / 2 }, dot, OWN_LAYER, moved]}
    >
      {children}
    </Animated.View>
  );
}

/** C's voltage while paused, on the side of the dot that has more room. */
function Reading({ middle }: { readonly middle: number }): ReactNode {
  const words = useWords();
  const pausedAt = useStore(useAppState().player.store, pausedFrame);
  if (!pausedAt) return null;
  const { gap, ...size } = TAG;
  return (
    <View
      className="absolute items-center justify-center rounded bg-caution"
      style={{ ...size, top: (DOT - size.height) / 2, [pausedAt.time < middle ? 'left' : 'right']: gap }}
    >
      <Txt
        testID="dot-volts"
        size="caption"
        ink="onAccent"
        bold
        figures
        numberOfLines={1}
        allowFontScaling={false}
      >
        {capacitorText(pausedAt.capacitor, words)}
      </Txt>
    </View>
  );
}

/** Views that move over the graph, since on Android a change inside an SVG redraws all of it. */
export function Playhead({ scope, ...graph }: WaveformFrame & { readonly scope: Scope }): ReactNode {
  const { frame } = useAppState().player;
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
      <Dot lane={output} of="output" />
      <Dot lane={capacitor} of="capacitor">
        <Reading middle={(from + to) / 2} />
      </Dot>
    </Animated.View>
  );
}
