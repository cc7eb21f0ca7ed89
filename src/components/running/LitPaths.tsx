import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { drawLitPaths } from '../../data/drawings/litPaths';
import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import { Picture } from '../controls/content/Picture';
import { OWN_LAYER } from '../controls/theme';
import { useAppState } from '../state/appState';

interface LitPathProps {
  readonly circuit: Circuit;
  readonly isHigh: boolean;
  readonly sheet: Size;
  readonly width: number;
}

/** One phase's currents, shown only in that phase. */
export function LitPaths({ circuit, isHigh, sheet, width }: LitPathProps): ReactNode {
  const { frame } = useAppState().player;
  const shown = useAnimatedStyle(() => ({ opacity: frame.get().isHigh === isHigh ? 1 : 0 }));
  return (
    <Animated.View
      testID={isHigh ? 'lit-charge' : 'lit-discharge'}
      pointerEvents="none"
      style={[{ position: 'absolute' }, OWN_LAYER, shown]}
    >
      <Picture drawing={drawLitPaths(circuit, isHigh, sheet)} width={width} />
    </Animated.View>
  );
}
