import type { ReactNode } from 'react';
import { View } from 'react-native';
import { readDesigner } from '../../data/forms/designer';
import { aimedAt } from '../../data/forms/reverse';
import { filterText } from '../../data/locales/messages';
import { Button } from '../controls/Button';
import { Heading, Txt } from '../controls/Txt';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';

function FilterText(): ReactNode {
  const words = useWords();
  const real = useResults(({ analysis }) => analysis?.real, 'late');
  return real?.kind === 'running' && filterText(real, words);
}

export function PwmAdvice(): ReactNode {
  const { t } = useWords();
  const { designer, reverse } = useAppState();
  const routes = useRoutes();
  const runs = useResults(({ analysis }) => analysis?.real.kind === 'running');

  function findParts(): void {
    const outcome = readDesigner(designer.getState());
    if (outcome.kind === 'ready') reverse.setState((form) => aimedAt(form, outcome.value));
    routes.navigate('reverse');
  }

  return (
    <View className="gap-2">
      {runs && (
        <>
          <Heading>{t('designer.filterTitle')}</Heading>
          <Txt testID="pwm-filter" size="small">
            <FilterText />
          </Txt>
        </>
      )}
      <Button testID="pwm-optimise" icon="reverse" label={t('designer.optimise')} onPress={findParts} />
    </View>
  );
}
