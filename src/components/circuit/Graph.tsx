import type { ReactNode } from 'react';
import { View } from 'react-native';
import { drawWaveform, type WaveformFrame } from '../../data/drawings/waveform';
import { scopeText } from '../../data/locales/resultText';
import type { Scope } from '../../types/scope';
import { Picture } from '../controls/content/Picture';
import { useWords } from '../controls/words';
import { Playhead } from '../running/Playhead';
import { useIsRunning } from '../state/hooks';

export function Graph({ scope, ...frame }: WaveformFrame & { readonly scope: Scope }): ReactNode {
  const words = useWords();
  const running = useIsRunning();
  return (
    <>
      <View
        testID="graph"
        accessible
        role="img"
        aria-label={scopeText(scope, words)}
        className="absolute web:block"
      >
        <Picture drawing={drawWaveform(scope, frame, words)} />
      </View>
      {running && <Playhead scope={scope} {...frame} />}
    </>
  );
}
