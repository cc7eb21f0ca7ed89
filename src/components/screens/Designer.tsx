import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from '../../data/drawings/shapes';
import { warningText } from '../../data/locales/messages';
import { answersOf } from '../../data/timer/figures';
import type { Mode } from '../../types/timer';
import { Caution } from '../controls/Caution';
import { FormScroll } from '../controls/FormScroll';
import { SafeFrame } from '../controls/Page';
import { useSize } from '../controls/useSize';
import { AdBanner } from '../designer/AdBanner';
import { Controls } from '../designer/Controls';
import { Details } from '../designer/Details';
import { Instrument } from '../designer/Instrument';
import { PwmAdvice } from '../designer/PwmAdvice';
import { Toolbar, TOOLBAR_HEIGHT } from '../designer/Toolbar';
import { useAppState } from '../state/appState';
import { useAnalysis } from '../state/selectors';
import { useWords } from '../state/words';

const TAB_BAR_HEIGHT = 53;
const CONTROLS_WIDTH = 390;
/** With less height than this, the readout drops its last line. */
const TIGHT_HEIGHT = 400;

interface LiveProps {
  readonly mode: Mode;
  readonly wide: boolean;
  readonly onEditing: (editing: boolean) => void;
  readonly display: { readonly width: number; readonly height: number; readonly tight: boolean };
}

/** The part that an edit renders again. */
function Live({ mode, wide, display, onEditing }: LiveProps): ReactNode {
  const words = useWords();
  const outcome = useAnalysis(mode);
  const analysis = outcome.kind === 'ready' ? outcome.value : undefined;
  const answers = analysis && answersOf(analysis);
  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <Instrument mode={mode} outcome={outcome} answers={answers} {...display} />
      <FormScroll className="gap-3 px-3 pb-6 pt-1" onEditing={onEditing}>
        <Controls mode={mode} />
        {analysis?.warnings.map((warning) => (
          <Caution
            key={warning.code}
            testID={`warning-${warning.code}`}
            text={warningText(warning, analysis.circuit, words)}
          />
        ))}
        <AdBanner />
        {outcome.kind !== 'invalid' && <Details mode={mode} answers={answers} />}
        {mode === 'pwm' && analysis && <PwmAdvice analysis={analysis} />}
      </FormScroll>
    </View>
  );
}

/** The display stays put while the controls scroll under it or, on a wide screen, beside it. */
export function Designer({ mode }: { readonly mode: Mode }): ReactNode {
  const { designer } = useAppState();
  useLayoutEffect(() => designer.setState({ mode }), [designer, mode]);

  const window = useWindowDimensions();
  const [{ width, height }, onLayout] = useSize(() => ({
    width: window.width,
    height: window.height - TAB_BAR_HEIGHT,
  }));
  const wide = width >= 700 || (width >= 560 && width > window.height);
  const tight = height < TIGHT_HEIGHT;
  const [editing, setEditing] = useState(false);
  const display = wide
    ? { width: width - Math.min(CONTROLS_WIDTH, width / 2), height: height - TOOLBAR_HEIGHT, tight }
    : { width, height: tight ? 190 : clamp(0.41 * height, 236, 380), tight };

  return (
    <SafeFrame aboveTabs>
      <View onLayout={onLayout} className="flex-1 overflow-hidden">
        <Toolbar collapsed={editing && tight && !wide} />
        <Live mode={mode} wide={wide} display={display} onEditing={setEditing} />
      </View>
    </SafeFrame>
  );
}
