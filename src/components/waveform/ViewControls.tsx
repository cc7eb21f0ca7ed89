import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_ZOOM, moveView, WHOLE_VIEW } from '../../data/drawings/timeView';
import { formatRounded } from '../../data/values/format';
import { IconButton } from '../controls/Button';
import { StopSlider } from '../controls/StopSlider';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { type ScopeProps, useCursorText } from './ScopeDisplay';

const CURSOR_STOPS = 200;

function ZoomText({ viewport }: ScopeProps): ReactNode {
  const zoom = useStore(viewport, ({ view }) => Number(view.zoom.toPrecision(3)));
  return (
    <Txt testID="zoom" bold figures className="flex-1 px-2">
      {`${formatRounded(zoom, 'count', useWords().style)}×`}
    </Txt>
  );
}

function CursorSlider(props: ScopeProps): ReactNode {
  const { t } = useWords();
  return (
    <StopSlider
      testID="cursor-slider"
      label={t('waveform.cursor')}
      valueText={useCursorText(props, 'time')}
      stop={useStore(props.viewport, ({ cursor }) => Math.round(cursor * CURSOR_STOPS))}
      last={CURSOR_STOPS}
      onChange={(stop) => props.viewport.setState({ cursor: stop / CURSOR_STOPS })}
    />
  );
}

/** All that the gestures do, for one finger, a keyboard or a screen reader. The keys zoom around the cursor. */
export function ViewControls(props: ScopeProps): ReactNode {
  const { t } = useWords();
  const { viewport } = props;
  const widest = useStore(viewport, ({ view }) => view.zoom === 1);
  const closest = useStore(viewport, ({ view }) => view.zoom === MAX_ZOOM);
  const zoomBy = (scale: number): void =>
    viewport.setState(({ view, cursor }) => ({ view: moveView(view, scale, cursor) }));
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
        <ZoomText {...props} />
        <IconButton
          testID="zoom-reset"
          framed
          icon="reset"
          label={t('waveform.reset')}
          onPress={() => viewport.setState({ view: WHOLE_VIEW })}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <Txt>{t('waveform.cursor')}</Txt>
        <CursorSlider {...props} />
      </View>
    </>
  );
}
