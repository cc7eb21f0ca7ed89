import type { ReactNode } from 'react';
import { View } from 'react-native';
import { aimedAt } from '../../data/forms/reverse';
import { pwmFilter } from '../../data/timer/pwmFilter';
import { timesOf } from '../../data/timer/times';
import { formatPart, formatResult } from '../../data/values/format';
import type { Analysis } from '../../types/timer';
import { Button } from '../controls/Button';
import { Heading, Txt } from '../controls/Txt';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';
import { useWords } from '../state/words';

export function PwmAdvice({ analysis: { formula, real } }: { readonly analysis: Analysis }): ReactNode {
  const { t, style } = useWords();
  const { reverse } = useAppState();
  const routes = useRoutes();
  const filter = real.kind === 'running' ? pwmFilter(timesOf(real)) : undefined;

  // The formula's figures are what the user set out to get; the search then finds parts that really give them.
  const findParts = (): void => {
    reverse.setState((form) => aimedAt(form, timesOf(formula)));
    routes.navigate('reverse');
  };

  return (
    <View className="gap-2">
      {real.kind === 'running' && (
        <>
          <Heading>{t('designer.filterTitle')}</Heading>
          <Txt testID="pwm-filter" size="small">
            {filter
              ? t('designer.filter', {
                  r: formatPart(filter.ohms, 'resistance', style),
                  c: formatPart(filter.farads, 'capacitance', style),
                  settling: formatResult(filter.settling, 'time', style),
                })
              : t('designer.noFilter')}
          </Txt>
        </>
      )}
      <Button testID="pwm-optimise" icon="reverse" label={t('designer.optimise')} onPress={findParts} />
    </View>
  );
}
