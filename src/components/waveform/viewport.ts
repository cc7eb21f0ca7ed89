import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { createStore, type StoreApi } from 'zustand';
import { clamp } from '../../data/drawings/shapes';
import { moveView, WHOLE_VIEW } from '../../data/drawings/timeView';
import { plotFraction } from '../../data/drawings/waveform';
import type { TimeView } from '../../types/drawing';

/** `cursor` is a fraction of the plot's width. A store, so that a gesture renders only what it moves. */
export type Viewport = StoreApi<{ readonly view: TimeView; readonly cursor: number }>;

export const createViewport = (): Viewport => createStore(() => ({ view: WHOLE_VIEW, cursor: 0.42 }));

/** Pinch to zoom around the fingers, drag to pan, tap to place the cursor, double-tap to reset. */
export function createGestures(viewport: Viewport, width: number): ComposedGesture {
  const at = (x: number): number => plotFraction(x, width);
  let grip = { view: WHOLE_VIEW, fraction: 0 };
  const grab = (x: number): void => void (grip = { view: viewport.getState().view, fraction: at(x) });
  const move = (scale: number, x: number): void =>
    viewport.setState({ view: moveView(grip.view, scale, grip.fraction, at(x)) });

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
    .onStart(() => viewport.setState({ view: WHOLE_VIEW }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => viewport.setState({ cursor: clamp(at(x), 0, 1) }));
  return Gesture.Simultaneous(pinch, pan, doubleTap, tap);
}
