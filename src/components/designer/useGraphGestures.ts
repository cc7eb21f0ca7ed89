import { type Dispatch, type SetStateAction, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../data/drawings/shapes';
import { moveView, WHOLE_VIEW } from '../../data/drawings/timeView';
import { plotFraction } from '../../data/drawings/waveform';
import type { TimeView } from '../../types/drawing';

type SetView = Dispatch<SetStateAction<TimeView>>;

/** Each gesture works from the view and the finger position that it began with. */
function createGestures(
  width: number,
  setView: SetView,
  setCursor: (cursor: number) => void,
): ComposedGesture {
  const at = (x: number): number => plotFraction(x, width);
  let grip: { view?: TimeView; fraction: number } = { fraction: 0 };
  const grab = (x: number): void => void (grip = { fraction: at(x) });
  const move = (scale: number, x: number): void => {
    const held = grip;
    setView((view) => moveView((held.view ??= view), scale, held.fraction, at(x)));
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onStart(({ focalX }) => grab(focalX))
    // As one finger lifts, the focus jumps to the other.
    .onUpdate(({ scale, focalX, numberOfPointers }) => numberOfPointers > 1 && move(scale, focalX));
  const pan = Gesture.Pan()
    .withTestId('pan')
    .runOnJS(true)
    .maxPointers(1)
    .onStart(({ x }) => grab(x))
    .onUpdate(({ x, numberOfPointers }) => numberOfPointers === 1 && move(1, x));
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(() => setView(WHOLE_VIEW));
  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => setCursor(clamp(at(x), 0, 1)));
  return Gesture.Simultaneous(pinch, pan, doubleTap, tap);
}

interface GraphGestures {
  readonly gesture: ComposedGesture;
  readonly view: TimeView;
  readonly setView: SetView;
  /** A fraction of the plot's width. */
  readonly cursor: number;
  readonly setCursor: (cursor: number) => void;
}

/** Pinch to zoom around the fingers, drag to pan, tap to place the cursor, double-tap to reset. */
export function useGraphGestures(width: number): GraphGestures {
  const [view, setView] = useState(WHOLE_VIEW);
  const [cursor, setCursor] = useState(0.42);
  const gesture = useMemo(() => createGestures(width, setView, setCursor), [width]);
  return { gesture, view, setView, cursor, setCursor };
}
