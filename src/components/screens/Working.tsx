import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figureLabel } from '../../data/locales/names';
import { spreadText, verdictText } from '../../data/locales/resultText';
import { workingSteps } from '../../data/locales/workingText';
import { STANDS_OUT_PCT } from '../../data/timer/departure';
import { unbroken } from '../../data/values/format';
import type { Analysis } from '../../types/timer';
import { SchematicSheet } from '../circuit/SchematicSheet';
import { WarningNote } from '../circuit/WarningNote';
import { FormScroll } from '../controls/FormScroll';
import { Prose } from '../controls/Prose';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { CircuitPage } from '../frame/CircuitPage';
import { useTerms } from '../state/hooks';

function Explanation({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { circuit, departure, warnings } = analysis;
  const { topology } = circuit;
  const spread = spreadText(analysis, words, useTerms());
  const agrees = departure && Math.abs(departure.pct) <= STANDS_OUT_PCT;
  return (
    <FormScroll typed={false} className="gap-2 py-4">
      <View className="gap-5 px-4">
        <View className="gap-1">
          <Heading>{t('working.trustTitle')}</Heading>
          <Txt size="small">{t('working.trust')}</Txt>
          {spread !== '' && <Txt size="small">{`${t('working.tolerance')} ${spread}.`}</Txt>}
        </View>
        <View testID="working-steps">
          <Heading>{t('working.formulaTitle')}</Heading>
          {workingSteps(analysis, words).map(({ name, symbols, values, result }) => (
            <View key={name} accessible className="border-b border-line py-1.5">
              <Hint>{`${figureLabel(name, topology, words)} = ${symbols} `}</Hint>
              <Txt size="small" figures>
                {unbroken(`= ${values} = `)}
                <Txt size="small" ink="accent" bold>{`${result} `}</Txt>
              </Txt>
            </View>
          ))}
        </View>
        <View className="gap-1">
          <Heading>{t('working.whyTitle')}</Heading>
          {departure ? (
            <Prose
              testID="working-why"
              size="small"
              text={
                agrees
                  ? t('working.agree')
                  : `${verdictText(analysis, words)}. ${t(`why.${departure.cause}`)}`
              }
            />
          ) : (
            <WarningNote testID="working-why" warning={warnings[0]!} circuit={circuit} />
          )}
        </View>
        <View className="gap-1">
          <Heading>{t('working.partsTitle')}</Heading>
          <Prose size="small" text={t(`circuit.${topology.id}.guide`)} />
        </View>
      </View>
      <SchematicSheet circuit={circuit} />
    </FormScroll>
  );
}

export function Working(): ReactNode {
  return <CircuitPage name="working">{(analysis) => <Explanation analysis={analysis} />}</CircuitPage>;
}
