import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_ZOOM, moveView, timeAt, WHOLE_VIEW } from '../../data/drawings/timeView';
import { scopeOf } from '../../data/timer/scope';
import { voltsAt } from '../../data/timer/timeline';
import { cornersOf } from '../../data/timer/tolerance';
import { formatMoment, formatResult, formatRounded } from '../../data/values/format';
import type { Analysis } from '../../types/timer';
import { IconButton } from '../controls/Button';
import { Caution } from '../controls/Caution';
import { Display } from '../controls/Display';
import { FormScroll } from '../controls/FormScroll';
import { StopSlider } from '../controls/StopSlider';
import { Toggle } from '../controls/Toggle';
import { Txt } from '../controls/Txt';
import { useSize } from '../controls/useSize';
import { CircuitPage } from '../designer/CircuitPage';
import { Graph } from '../designer/Graph';
import { DISPLAY_TEXT_SCALE, TraceKey } from '../designer/TraceKey';
import { useGraphGestures } from '../designer/useGraphGestures';
import { useRoutes } from '../state/routes';
import { useIsPro, useTolerances } from '../state/selectors';
import { useWords } from '../state/words';

const CURSOR_STOPS = 200;

function CursorFigure({
  id,
  label,
  text,
}: {
  readonly id: string;
  readonly label: string;
  readonly text: string;
}): ReactNode {
  return (
    <View accessible className="grow basis-1/4">
      <Txt size="caption" ink="muted" maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
        {label}
      </Txt>
      <Txt testID={`cursor-${id}`} bold figures maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
        {text}
      </Txt>
    </View>
  );
}

function Oscilloscope({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const { t, style } = useWords();
  const routes = useRoutes();
  const isPro = useIsPro();
  const tolerances = useTolerances();
  const [fromPowerOn, setFromPowerOn] = useState(false);
  const [withEnvelope, setWithEnvelope] = useState(false);
  const { circuit } = analysis;
  const envelope = useMemo(
    () => (withEnvelope && tolerances ? cornersOf(circuit, tolerances) : undefined),
    [circuit, tolerances, withEnvelope],
  );
  const scope = useMemo(
    () => scopeOf(analysis, { fromPowerOn, envelope }),
    [analysis, fromPowerOn, envelope],
  );

  const window = useWindowDimensions();
  const wide = window.width > window.height;
  const [size, onLayout] = useSize(({ width, height }) => ({ width, height: height / 2 }));
  const { gesture, view, setView, cursor, setCursor } = useGraphGestures(size.width);
  const time = timeAt(scope.duration, view, cursor);
  const timeText = formatMoment(time, view.zoom, style);
  const volts = voltsAt(scope.traces[0], time);
  const zoomBy = (scale: number): void => setView((old) => moveView(old, scale, cursor));

  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <Display className="flex-1">
        <View className="flex-row gap-2 border-b border-line px-3 py-2">
          <CursorFigure id="time" label={t('waveform.time')} text={timeText} />
          <CursorFigure
            id="output"
            label={t('graph.output')}
            text={formatResult(volts.output, 'voltage', style)}
          />
          <CursorFigure
            id="capacitor"
            label={t('graph.capacitor')}
            text={formatResult(volts.capacitor, 'voltage', style)}
          />
        </View>
        <GestureDetector gesture={gesture}>
          <View onLayout={onLayout} collapsable={false} className="mt-1 flex-1 web:select-none">
            <Graph scope={scope} {...size} view={view} cursor={cursor} />
          </View>
        </GestureDetector>
        <View className="flex-row flex-wrap gap-x-4 px-3 py-2">
          {scope.traces.map(({ role }) => (
            <TraceKey key={role} trace={role} />
          ))}
        </View>
      </Display>
      <View className={wide ? 'w-72' : 'max-h-[42%]'}>
        <FormScroll className="px-3 py-2">
          <View className="flex-row items-center gap-1">
            <IconButton
              testID="zoom-out"
              framed
              icon="zoomOut"
              label={t('waveform.zoomOut')}
              disabled={view.zoom === 1}
              onPress={() => zoomBy(0.5)}
            />
            <IconButton
              testID="zoom-in"
              framed
              icon="zoomIn"
              label={t('waveform.zoomIn')}
              disabled={view.zoom === MAX_ZOOM}
              onPress={() => zoomBy(2)}
            />
            <Txt testID="zoom" bold figures className="flex-1 px-2">
              {`${formatRounded(Number(view.zoom.toPrecision(3)), 'count', style)}×`}
            </Txt>
            <IconButton
              testID="zoom-reset"
              framed
              icon="reset"
              label={t('waveform.reset')}
              onPress={() => setView(WHOLE_VIEW)}
            />
          </View>
          <View className="flex-row items-center gap-3">
            <Txt>{t('waveform.cursor')}</Txt>
            <StopSlider
              testID="cursor-slider"
              label={t('waveform.cursor')}
              valueText={timeText}
              stop={Math.round(cursor * CURSOR_STOPS)}
              last={CURSOR_STOPS}
              onChange={(stop) => setCursor(stop / CURSOR_STOPS)}
            />
          </View>
          {circuit.mode !== 'mono' && (
            <Toggle
              testID="power-on"
              label={t('waveform.fromPowerOn')}
              value={fromPowerOn}
              onChange={setFromPowerOn}
            />
          )}
          <Toggle
            testID="envelope"
            label={t('waveform.envelope')}
            value={withEnvelope}
            locked={!isPro}
            onChange={isPro ? setWithEnvelope : () => routes.navigate('upgrade')}
          />
          {withEnvelope && !tolerances && <Caution text={t('waveform.badTolerances')} />}
          {envelope && envelope.stalled > 0 && <Caution text={t('waveform.stalledCorners')} />}
        </FormScroll>
      </View>
    </View>
  );
}

export function Waveform(): ReactNode {
  return <CircuitPage name="waveform">{(analysis) => <Oscilloscope analysis={analysis} />}</CircuitPage>;
}
