import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { clamp } from '../../data/drawings/shapes';
import { FormScroll } from '../controls/FormScroll';
import { SafeFrame } from '../frame/Page';
import { Pane } from '../controls/Pane';
import { useSize } from '../controls/useSize';
import { AdBanner } from '../designer/AdBanner';
import { Controls } from '../designer/Controls';
import { Details } from '../designer/Details';
import { Instrument } from '../designer/Instrument';
import { PwmAdvice } from '../designer/PwmAdvice';
import { Toolbar, TOOLBAR_HEIGHT } from '../designer/Toolbar';
import { Warnings } from '../designer/Warnings';
import { useAppState } from '../state/appState';
import { LateResults } from '../state/results';

const TAB_BAR_HEIGHT = 53;
const CONTROLS_WIDTH = 390;
/** With less height than this, the readout drops its last line, and the toolbar makes way for an edit. */
const TIGHT_HEIGHT = 400;

/**
 * The display stays put while the controls scroll under it or, on a wide screen, beside it.
 * An edit does not render this: each field and figure follows the store by itself.
 */
export function Designer(): ReactNode {
  const { designer } = useAppState();
  const mode = useStore(designer, (form) => form.mode);

  const window = useWindowDimensions();
  const [{ width, height }, onLayout] = useSize(() => ({
    width: window.width,
    height: window.height - TAB_BAR_HEIGHT,
  }));
  const wide = width >= 700 || (width >= 560 && width > window.height);
  const tight = height < TIGHT_HEIGHT;
  const [editing, setEditing] = useState(false);
  const display = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height: height - TOOLBAR_HEIGHT }
    : { width, height: tight ? 190 : clamp(0.41 * height, 236, 380) };

  return (
    <LateResults>
      <SafeFrame aboveTabs>
        <View onLayout={onLayout} className="flex-1 overflow-hidden">
          <Toolbar collapsed={editing && tight && !wide} />
          <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
            <Instrument mode={mode} tight={tight} {...display} />
            <Pane className="flex-1">
              <FormScroll className="gap-3 px-3 pb-6 pt-1" onEditing={setEditing}>
                <Controls key={mode} mode={mode} />
                <Warnings />
                <AdBanner />
                <Details mode={mode} />
                {mode === 'pwm' && <PwmAdvice />}
              </FormScroll>
            </Pane>
          </View>
        </View>
      </SafeFrame>
    </LateResults>
  );
}
