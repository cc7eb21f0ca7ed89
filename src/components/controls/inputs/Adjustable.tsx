import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Readonly<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

export interface Adjusted {
  readonly testID: string;
  readonly label: string;
  readonly valueText: string;
  /** From 0 to `last`. */
  readonly stop: number;
  readonly last: number;
}

/** A sideways drag. One that starts up or down is left to scroll the page. */
export const sidewaysDrag = (testID: string): ReturnType<typeof Gesture.Pan> =>
  Gesture.Pan().withTestId(testID).runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-8, 8]);

interface AdjustableProps extends Adjusted, Pick<ViewProps, 'onLayout' | 'className'> {
  readonly gesture?: GestureType | ReturnType<typeof Gesture.Race>;
  readonly onStep: (steps: number) => void;
}

/** What a wheel and a slider share: the gesture's area, the arrow keys, and a screen reader's adjustment. */
export function Adjustable({
  label,
  valueText,
  stop,
  last,
  gesture,
  onStep,
  ...view
}: PropsWithChildren<AdjustableProps>): ReactNode {
  const nudge = (name: string): void => void (STEPS[name] && onStep(STEPS[name]));
  const webKeys = { onKeyDown: ({ key }: { key: string }) => nudge(key) };
  const area = (
    <View
      {...view}
      {...webKeys}
      accessible
      collapsable={false}
      // VoiceOver adjusts only this role, and `role="slider"` would override it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={stop}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
    />
  );
  return gesture ? (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {area}
    </GestureDetector>
  ) : (
    area
  );
}
