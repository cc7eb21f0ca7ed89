import { type ReactNode, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { heldSpan } from '../../../data/drawings/timeView';
import { plotFraction } from '../../../data/drawings/waveform';
import type { Size } from '../../../types/drawing';
import { Graph } from '../../circuit/Graph';
import { Txt } from '../../controls/content/Txt';
import { sidewaysDrag } from '../../controls/inputs/Adjustable';
import { useWords } from '../../controls/words';
import { type AppState, useAppState } from '../../state/appState';
import { useView } from '../../state/hooks';
import { useRoutes } from '../../state/routes';

const CLICK_AFTER_MS = 50;
/** Fit is offered once the time scale is out by half again. */
const FITS_OCTAVES = Math.log2(1.5);

function FitKey(): ReactNode {
  const { t } = useWords();
  return (
    <Pressable
      testID="fit"
      role="button"
      onPress={useAppState().view.fit}
      className="absolute bottom-0 h-11 w-11 justify-end active:opacity-60"
    >
      <Txt
        size="custom"
        ink="accent"
        numberOfLines={1}
        allowFontScaling={false}
        className="mr-1 rounded-tr bg-tint text-center text-[11px] leading-[13px]"
      >
        {t('play.fit')}
      </Txt>
    </Pressable>
  );
}

function HeldGraph(size: Size): ReactNode {
  const graph = useView((state) => state.graph);
  return graph && <Graph scope={graph.scope} to={graph.span} {...size} />;
}

function scrubbing(
  { view, player }: AppState,
  width: number,
): { gesture: ReturnType<typeof sidewaysDrag>; wasTap: () => boolean } {
  // With a mouse, the end of a drag is also a click.
  let movedAt = 0;
  const gesture = sidewaysDrag('scrub')
    .onEnd(() => void (movedAt = Date.now()))
    .onUpdate(({ x }) => {
      player.seek(plotFraction(x, width) * (view.store.getState().graph?.span ?? 0));
    });
  return { gesture, wasTap: () => Date.now() - movedAt > CLICK_AFTER_MS };
}

/** A sideways drag moves the playhead, and a tap opens Waveform. */
export function LiveGraph(size: Size): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const app = useAppState();
  const isFitted = useView(
    ({ graph }) => !graph || Math.abs(Math.log2(graph.span / heldSpan(graph.scope))) < FITS_OCTAVES,
  );
  const drag = useMemo(() => scrubbing(app, size.width), [app, size.width]);
  return (
    <View style={size}>
      <GestureDetector gesture={drag.gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1 web:select-none">
          <Pressable
            role="button"
            accessibilityHint={t('graph.open')}
            onPress={() => drag.wasTap() && routes.navigate('waveform')}
            className="flex-1"
          >
            <HeldGraph {...size} />
          </Pressable>
        </View>
      </GestureDetector>
      {!isFitted && <FitKey />}
    </View>
  );
}
