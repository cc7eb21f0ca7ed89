import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { topologyOf } from '../../data/designer/form';
import { FormScroll } from '../controls/layout/FormScroll';
import { Pane } from '../controls/layout/Pane';
import { useSize } from '../controls/layout/useSize';
import { AdBanner } from '../designer/AdBanner';
import { Details } from '../designer/Details';
import { Instrument } from '../designer/display/Instrument';
import { Controls } from '../designer/fields/Controls';
import { OpenDesign } from '../designer/OpenDesign';
import { PwmAdvice } from '../designer/PwmAdvice';
import { displayRoom, TOOLBAR_HEIGHT } from '../designer/room';
import { Toolbar } from '../designer/Toolbar';
import { TAB_BAR_HEIGHT } from '../frame/ModeTabs';
import { SafeFrame } from '../frame/Page';
import { useDesigner, useIsPro, useView } from '../state/hooks';

/**
 * The display stays put while the controls scroll under it or, on a wide screen, beside it.
 * An edit does not render this: each field and figure follows the store by itself.
 */
export function Designer(): ReactNode {
  const topology = useDesigner(topologyOf);
  const isPro = useIsPro();
  const window = useWindowDimensions();
  const [size, onLayout] = useSize(() => ({ width: window.width, height: window.height - TAB_BAR_HEIGHT }));
  const renewals = useView((state) => state.renewals);
  const withSchematic = useDesigner((form) => form.withSchematic);
  const room = displayRoom(size, window, withSchematic);
  const controlsWidth = room.wide ? size.width - room.width : size.width;

  return (
    <SafeFrame aboveTabs>
      <View onLayout={onLayout} className="flex-1 overflow-hidden">
        <View className={room.wide ? 'absolute right-0 z-10' : ''} style={{ width: controlsWidth }}>
          <Toolbar width={controlsWidth} cramped={room.cramped && !room.wide} />
        </View>
        <View className={`flex-1 ${room.wide ? 'flex-row' : ''}`}>
          <Instrument {...room} />
          <Pane className="flex-1" style={{ marginTop: room.wide ? TOOLBAR_HEIGHT : 0 }}>
            <FormScroll key={topology.id} className="gap-2 px-3 pt-1.5">
              <OpenDesign />
              <Controls key={renewals} topology={topology} />
              {!isPro && <AdBanner />}
              <Details cramped={room.cramped} />
              {topology.filtered && <PwmAdvice />}
            </FormScroll>
          </Pane>
        </View>
      </View>
    </SafeFrame>
  );
}
