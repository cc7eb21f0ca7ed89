import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { envelopeText } from '../../data/locales/toleranceSummary';
import { cornersOf, envelopeOf } from '../../data/tolerance/corners';
import { scopeOf } from '../../data/traces/scope';
import type { Analysis } from '../../types/timer';
import { Toggle } from '../controls/inputs/Toggle';
import { Display } from '../controls/layout/Display';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { useAppState } from '../state/appState';
import { useIsPro, useOwn, useTolerances } from '../state/hooks';
import { useRoutes } from '../state/routes';
import { openOn } from '../state/viewport';
import { CursorReadout } from '../waveform/CursorReadout';
import { ScopeDisplay } from '../waveform/ScopeDisplay';
import { ViewControls } from '../waveform/ViewControls';

export function Waveform({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const isPro = useIsPro();
  const { circuit } = analysis;
  const { viewport } = useAppState();
  const tolerances = useTolerances(circuit);
  const lead = useOwn('lead');
  const fromPowerOn = useStore(viewport, (state) => state.fromPowerOn);
  const withEnvelope = useStore(viewport, (state) => state.withEnvelope) && isPro;
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const fullScale = useStore(viewport, (state) => state.fullScale);

  const modelled = analysis.real.kind !== 'unknown';
  const { corners, scope } = useMemo(() => {
    const found = withEnvelope && modelled && tolerances ? cornersOf(circuit, tolerances) : undefined;
    return {
      corners: found,
      scope: scopeOf(analysis, { lead, fromPowerOn, envelope: found && envelopeOf(circuit, found) }),
    };
  }, [analysis, circuit, lead, fromPowerOn, withEnvelope, modelled, tolerances]);
  useLayoutEffect(() => scope && openOn(viewport, scope), [viewport, scope]);
  if (!scope) return <ToDesigner />;

  const band = corners
    ? envelopeText(circuit, corners, words)
    : t(modelled ? 'waveform.badTolerances' : 'verdict.unknown');

  // The setting is stored for a free user too, so that the envelope is on once Pro is bought.
  function askForEnvelope(on: boolean): void {
    viewport.setState({ withEnvelope: on });
    if (!isPro) routes.navigate('upgrade');
  }

  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <ScopeDisplay scope={scope} wide={wide} band={withEnvelope ? band : undefined} />
      <View className={wide ? 'w-72' : 'h-[20%] min-h-[160px]'}>
        <FormScroll typed={false} className="px-3 py-1">
          <ViewControls scope={scope} />
          <Toggle
            testID="envelope"
            label={t('waveform.envelope')}
            value={withEnvelope}
            locked={!isPro}
            onChange={askForEnvelope}
          />
          {wide && (
            <Display className="-mx-3 my-2">
              <CursorReadout scope={scope} />
            </Display>
          )}
          {!scope.trigger && (
            <Toggle
              testID="power-on"
              label={t('waveform.fromPowerOn')}
              value={fromPowerOn}
              onChange={(on) => viewport.setState({ fromPowerOn: on })}
            />
          )}
          <Toggle
            testID="full-scale"
            label={t('waveform.fullScale')}
            value={fullScale}
            onChange={(on) => viewport.setState({ fullScale: on })}
          />
        </FormScroll>
      </View>
    </View>
  );
}
