import type { ReactNode } from 'react';
import { View } from 'react-native';
import { resultsOf } from '../../data/designer/results';
import { signalOf } from '../../data/forms/signal';
import { filterText } from '../../data/locales/resultText';
import { leadTimes } from '../../data/traces/scope';
import { Heading, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useResults } from '../state/hooks';
import { useRoutes } from '../state/routes';

function Filter(): ReactNode {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  const text = analysis?.real.kind === 'running' && filterText(analysis.circuit, analysis.real, words);
  return (
    text && (
      <>
        <Heading>{words.t('designer.filterTitle')}</Heading>
        <Txt testID="pwm-filter" size="small">
          {text}
        </Txt>
      </>
    )
  );
}

export function PwmAdvice(): ReactNode {
  const { t } = useWords();
  const { designer, reverse } = useAppState().forms;
  const routes = useRoutes();

  // The lead's figures are what the user set out to get, so they become the target.
  function findParts(): void {
    const { scope } = resultsOf(designer.getState());
    if (scope) reverse.setState(signalOf(scope.circuit.topology, leadTimes(scope), true));
    routes.navigate('reverse');
  }

  return (
    <View className="gap-2">
      <Filter />
      <Button testID="pwm-optimise" icon="reverse" label={t('designer.optimise')} onPress={findParts} />
    </View>
  );
}
