import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { caughtOnEdge, moveView, timeAt, WHOLE_VIEW } from '../../data/drawings/timeView';
import { plotFraction } from '../../data/drawings/waveform';
import { clamp } from '../../data/values/clamp';
import type { Scope } from '../../types/scope';
import type { AppState } from '../state/appState';
import { moveCursor } from '../state/viewport';

/** A cursor catches on an edge within this many points. */
const CATCH = 10;
const DOUBLE_TAP = { ms: 350, points: 24 };

/**
 * Pinch to zoom around the fingers, drag to pan or, with all in view, to move the playhead.
 * Tap to place the cursor, and tap twice in one place to reset.
 */
export function createGestures({ viewport, player }: AppState, scope: Scope, width: number): ComposedGesture {
  const at = (x: number): number => plotFraction(x, width);
  let grip = { view: WHOLE_VIEW, fraction: 0 };
  const grab = (x: number): void => void (grip = { view: viewport.getState().view, fraction: at(x) });
  const move = (scale: number, x: number): void =>
    viewport.setState({ view: moveView(grip.view, scale, grip.fraction, at(x)) });

  let last = { x: 0, y: 0, time: 0, cursors: viewport.getState().cursors };
  function tapAt({ x, y }: { x: number; y: number }): void {
    const { view, cursors } = viewport.getState();
    const first = last;
    last = { x, y, time: Date.now(), cursors };
    if (last.time - first.time < DOUBLE_TAP.ms && Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.points)
      return viewport.setState({ view: WHOLE_VIEW, cursors: first.cursors });
    const timeOf = (fraction: number): number => timeAt(scope.duration, view, fraction);
    moveCursor(
      viewport,
      caughtOnEdge(scope, timeOf(clamp(at(x), 0, 1)), timeOf(at(x + CATCH)) - timeOf(at(x))),
    );
  }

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
    .onUpdate(
      ({ x, numberOfPointers }) =>
        numberOfPointers === 1 &&
        (viewport.getState().view.zoom > 1 ? move(1, x) : player.seek(at(x) * scope.duration)),
    );
  return Gesture.Simultaneous(
    pinch,
    pan,
    Gesture.Tap().withTestId('tap').runOnJS(true).maxDistance(10).onStart(tapAt),
  );
}
