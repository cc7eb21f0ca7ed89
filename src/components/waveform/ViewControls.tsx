import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  caughtOnEdge,
  fractionAt,
  MAX_ZOOM,
  moveView,
  timeAt,
  WHOLE_VIEW,
} from '../../data/drawings/timeView';
import { clamp } from '../../data/values/clamp';
import { formatResult, formatRough } from '../../data/values/format';
import type { Scope } from '../../types/scope';
import { Txt } from '../controls/content/Txt';
import { Choice } from '../controls/inputs/Choice';
import { Slider } from '../controls/inputs/Slider';
import { IconButton } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { CURSORS, moveCursor } from '../state/viewport';

const CURSOR_STOPS = 100;

function ZoomText(): ReactNode {
  const { style } = useWords();
  return (
    <Txt testID="zoom" bold figures className="flex-1 px-2">
      {useStore(useAppState().viewport, ({ view }) => `${formatRough(view.zoom, 'count', style)}×`)}
    </Txt>
  );
}

function CursorSlider({ scope }: { readonly scope: Scope }): ReactNode {
  const { t, style } = useWords();
  const { viewport } = useAppState();
  const name = useStore(viewport, ({ moving }) => moving);
  const time = useStore(viewport, ({ cursors }) => cursors[name]);
  const stop = useStore(viewport, ({ view }) =>
    clamp(Math.round(CURSOR_STOPS * fractionAt(scope.duration, view, time)), 0, CURSOR_STOPS),
  );

  function moveTo(wanted: number): void {
    const { view } = viewport.getState();
    const halfStop = scope.duration / view.zoom / CURSOR_STOPS / 2;
    moveCursor(viewport, caughtOnEdge(scope, timeAt(scope.duration, view, wanted / CURSOR_STOPS), halfStop));
  }

  return (
    <Slider
      testID="cursor-slider"
      label={t('waveform.cursor', { name })}
      valueText={formatResult(time, 'time', style)}
      stop={stop}
      last={CURSOR_STOPS}
      onChange={moveTo}
    />
  );
}

/** All that the gestures do, for one finger, a keyboard or a screen reader. The keys zoom around the cursor. */
export function ViewControls({ scope }: { readonly scope: Scope }): ReactNode {
  const { t } = useWords();
  const { viewport } = useAppState();
  const widest = useStore(viewport, ({ view }) => view.zoom === 1);
  const closest = useStore(viewport, ({ view }) => view.zoom === MAX_ZOOM);
  const chosen = useStore(viewport, ({ moving }) => moving);
  const zoomBy = (scale: number): void =>
    viewport.setState(({ view, cursors, moving }) => {
      const cursor = fractionAt(scope.duration, view, cursors[moving]);
      return { view: moveView(view, scale, cursor >= 0 && cursor <= 1 ? cursor : 0.5) };
    });
  return (
    <>
      <View className="flex-row items-center gap-1">
        <IconButton
          testID="zoom-out"
          framed
          icon="zoomOut"
          label={t('waveform.zoomOut')}
          disabled={widest}
          onPress={() => zoomBy(0.5)}
        />
        <IconButton
          testID="zoom-in"
          framed
          icon="zoomIn"
          label={t('waveform.zoomIn')}
          disabled={closest}
          onPress={() => zoomBy(2)}
        />
        <ZoomText />
        <IconButton
          testID="zoom-reset"
          framed
          icon="reset"
          label={t('waveform.reset')}
          onPress={() => viewport.setState({ view: WHOLE_VIEW })}
        />
      </View>
      <View className="flex-row items-center gap-3 pt-1">
        <Choice
          id="cursor"
          label={t('waveform.cursors')}
          hideLabel
          options={CURSORS}
          value={chosen}
          onChange={(moving) => viewport.setState({ moving })}
        />
        <CursorSlider scope={scope} />
      </View>
    </>
  );
}
