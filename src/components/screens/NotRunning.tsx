import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wiringOf } from '../../data/circuits/wiring';
import { pinText } from '../../data/locales/findingText';
import { warningText } from '../../data/locales/warningText';
import type { Analysis } from '../../types/timer';
import { Caution } from '../controls/Caution';
import { FormScroll } from '../controls/FormScroll';
import { Prose } from '../controls/Prose';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { CircuitPage } from '../frame/CircuitPage';

const SYMPTOMS = ['high', 'low', 'erratic'] as const;

function Checklist({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { circuit, warnings } = analysis;
  return (
    <FormScroll typed={false}>
      {warnings[0] && <Caution text={warningText(warnings[0], circuit, words)} />}
      {SYMPTOMS.map((symptom) => (
        <View key={symptom} className="gap-1">
          <Heading>{t(`notRunning.${symptom}Title`)}</Heading>
          <Prose size="small" text={t(`notRunning.${symptom}`)} />
        </View>
      ))}
      <View>
        <Heading>{t('notRunning.pins')}</Heading>
        {sort(wiringOf(circuit).pins, ({ number }) => number).map((pin) => (
          <View
            key={pin.name}
            testID={`pin-${pin.name}`}
            accessible
            className="flex-row gap-2 border-b border-line py-1.5"
          >
            <Txt size="small" bold figures className="min-w-20">{`${pin.number} ${pin.name} `}</Txt>
            <Txt size="small" className="flex-1">
              {pinText(pin, analysis, words)}
            </Txt>
          </View>
        ))}
      </View>
      {!circuit.topology.oneShot && <Hint>{t('notRunning.fast')}</Hint>}
    </FormScroll>
  );
}

export function NotRunning(): ReactNode {
  return <CircuitPage name="notRunning">{(analysis) => <Checklist analysis={analysis} />}</CircuitPage>;
}
