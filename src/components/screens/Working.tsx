import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spreadText, verdictText } from '../../data/locales/resultText';
import { symbolsText, workingSteps } from '../../data/locales/workingText';
import { spreadOf } from '../../data/results/spread';
import { stepsOf } from '../../data/results/steps';
import { unbroken } from '../../data/values/format';
import type { Analysis } from '../../types/timer';
import { SchematicSheet } from '../circuit/SchematicSheet';
import { WarningNote } from '../circuit/WarningNote';
import { Prose } from '../controls/content/Prose';
import { Heading, Hint, Txt } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { useTerms } from '../state/hooks';

export function Working({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { circuit, departure, warnings } = analysis;
  const { topology } = circuit;
  const spread = spreadText(analysis, spreadOf(analysis), words, useTerms());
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
          <Txt testID="working-symbols" size="small" className="py-1">
            {symbolsText(circuit, words)}
          </Txt>
          {workingSteps(stepsOf(analysis), circuit, words).map(({ name, label, symbols, values, result }) => (
            <View key={name} accessible className="border-b border-line py-1.5">
              <Hint>{`${label}: ${symbols} `}</Hint>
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
              text={`${verdictText(analysis, words)}. ${t(`why.${departure.cause}`)}`}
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
