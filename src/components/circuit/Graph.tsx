import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { drawWaveform, type WaveformFrame } from '../../data/drawings/waveform';
import { scopeText } from '../../data/locales/messages';
import type { Scope } from '../../types/scope';
import { Picture } from '../controls/Picture';
import { useWords } from '../controls/words';

/** Describes the graph to a screen reader. It stands apart, so that moving the traces does not render it. */
export function Graph({ scope, children }: PropsWithChildren<{ readonly scope?: Scope }>): ReactNode {
  const words = useWords();
  return (
    <View
      testID="graph"
      accessible
      role="img"
      aria-label={scope && scopeText(scope, words)}
      className="absolute web:block"
    >
      {children}
    </View>
  );
}

export function Plot({ scope, ...frame }: WaveformFrame & { readonly scope: Scope }): ReactNode {
  return <Picture drawing={drawWaveform(scope, frame, useWords())} />;
}
