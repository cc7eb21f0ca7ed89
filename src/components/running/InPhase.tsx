import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { OWN_LAYER } from '../controls/theme';
import { useAppState } from '../state/appState';

interface InPhaseProps {
  readonly testID: string;
  readonly isHigh: boolean;
}

/** A layer over its parent that shows only while the output is high, or only while it is low. */
export function InPhase({ isHigh, ...view }: PropsWithChildren<InPhaseProps>): ReactNode {
  const { frame } = useAppState().player;
  const shown = useAnimatedStyle(() => ({ opacity: frame.get().isHigh === isHigh ? 1 : 0 }));
  return <Animated.View {...view} pointerEvents="none" style={[StyleSheet.absoluteFill, OWN_LAYER, shown]} />;
}
