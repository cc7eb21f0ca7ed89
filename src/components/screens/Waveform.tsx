import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { scopeOf } from '../../data/timer/scope';
import { cornersOf } from '../../data/timer/tolerance';
import type { Analysis } from '../../types/timer';
import { Caution } from '../controls/Caution';
import { FormScroll } from '../controls/FormScroll';
import { Toggle } from '../controls/Toggle';
import { CircuitPage } from '../frame/CircuitPage';
import { useRoutes } from '../state/routes';
import { useIsPro, useTolerances } from '../state/selectors';
import { useWords } from '../controls/words';
import { ScopeDisplay } from '../waveform/ScopeDisplay';
import { ViewControls } from '../waveform/ViewControls';
import { createViewport } from '../waveform/viewport';

function Oscilloscope({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const isPro = useIsPro();
  const tolerances = useTolerances();
  const [viewport] = useState(createViewport);
  const [fromPowerOn, setFromPowerOn] = useState(false);
  const [withEnvelope, setWithEnvelope] = useState(false);
  const envelope = withEnvelope && tolerances ? cornersOf(analysis.circuit, tolerances) : undefined;
  const scope = scopeOf(analysis, { fromPowerOn, envelope });
  const { width, height } = useWindowDimensions();
  const wide = width > height;

  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <ScopeDisplay scope={scope} viewport={viewport} />
      <View className={wide ? 'w-72' : 'max-h-[42%]'}>
        <FormScroll className="px-3 py-2">
          <ViewControls scope={scope} viewport={viewport} />
          {!scope.trigger && (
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
