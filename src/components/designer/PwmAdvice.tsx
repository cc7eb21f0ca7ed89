import type { ReactNode } from 'react';
import { View } from 'react-native';
import { resultsOf } from '../../data/designer/results';
import { signalOf } from '../../data/forms/signal';
import { filterText } from '../../data/locales/resultText';
import { pwmFilter } from '../../data/results/pwmFilter';
import { timesOf } from '../../data/timer/times';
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
  const filter = analysis?.real.kind === 'running' && pwmFilter(analysis.circuit, timesOf(analysis.real));
  return (
    filter && (
      <>
        <Heading>{words.t('designer.filterTitle')}</Heading>
        <Txt testID="pwm-filter" size="small">
          {filterText(filter, words)}
        </Txt>
      </>
    )
  );
}

export function PwmAdvice(): ReactNode {
  const { t } = useWords();
  const { designer, reverse } = useAppState().forms;
  const routes = useRoutes();

  // The figures shown large on the display become the search's target.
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
