import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { currentsOf } from '../../data/circuits/currents';
import { drawLitPaths } from '../../data/drawings/litPaths';
import { fittedParts } from '../../data/timer/parts';
import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import { Picture } from '../controls/Picture';
import { OWN_LAYER } from '../controls/theme';
import { useAppState } from '../state/appState';

interface LitPathProps {
  readonly circuit: Circuit;
  readonly isHigh: boolean;
  readonly sheet: Size;
  readonly width: number;
}

function Paths({ circuit, isHigh, sheet, width }: LitPathProps): ReactNode {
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

/** All that the drawing rests on. A part's value is not among it. */
function shapeOf({ circuit, isHigh, sheet, width }: LitPathProps): string {
  const { timing, load } = currentsOf(circuit, isHigh);
  return [
    circuit.topology.id,
    fittedParts(circuit),
    circuit.potOn,
    sheet.width,
    sheet.height,
    width,
    [...timing, ...load].map(({ part }) => part.ref),
  ].join();
}

/** One phase's currents, drawn once and shown only in that phase. */
export const LitPaths = memo(Paths, (before, after) => shapeOf(before) === shapeOf(after));
