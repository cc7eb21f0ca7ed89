import type { ReactNode } from 'react';
import { View } from 'react-native';
import { drawWaveform, type WaveformFrame } from '../../data/drawings/waveform';
import { scopeText } from '../../data/locales/resultText';
import type { Scope } from '../../types/scope';
import { Picture } from '../controls/Picture';
import { useWords } from '../controls/words';

export function Graph({ scope, ...frame }: WaveformFrame & { readonly scope: Scope }): ReactNode {
  const words = useWords();
  return (
    <View
      testID="graph"
      accessible
      role="img"
      aria-label={scopeText(scope, words)}
      className="absolute web:block"
    >
      <Picture drawing={drawWaveform(scope, frame, words)} />
    </View>
  );
}
