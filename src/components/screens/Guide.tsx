import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { CIRCUIT_IDS } from '../../data/circuits/table';
import { PIN_NAMES } from '../../data/circuits/wiring';
import { drawPinout, DUAL_PIN_NAMES } from '../../data/drawings/pinout';
import { FormScroll } from '../controls/FormScroll';
import { Plate } from '../controls/Plate';
import { Prose } from '../controls/Prose';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';

type Topic = 'formulas' | 'theory' | 'real' | 'misses' | 'pinout' | 'esr' | 'decoupling' | 'filtering';

function Section({ topic, children }: PropsWithChildren<{ readonly topic: Topic }>): ReactNode {
  const { t } = useWords();
  return (
    <View testID={`guide-${topic}`} className="gap-2">
      <Txt role="heading" aria-level={2} size="title" ink="accent" bold>
        {t(`guide.${topic}.title`)}
      </Txt>
      {children}
      {topic !== 'pinout' && <Prose text={t(`guide.${topic}.body`)} />}
    </View>
  );
}

export function Guide(): ReactNode {
  const { t } = useWords();
  return (
    <Page name="guide">
      <FormScroll typed={false} className="gap-7 p-4">
        <Section topic="formulas">
          {CIRCUIT_IDS.map((id) => (
            <View key={id} testID={`guide-${id}`} className="gap-1 rounded border border-line bg-panel p-3">
              <Txt bold>{t(`circuit.${id}.title`)}</Txt>
              <Prose size="small" ink="accent" text={t(`circuit.${id}.formula`)} />
              <Prose size="small" text={t(`circuit.${id}.guide`)} />
            </View>
          ))}
        </Section>
        <Section topic="theory" />
        <Section topic="real" />
        <Section topic="misses" />
        <Section topic="pinout">
          <Plate
            testID="pinout"
            label={t('guide.pinout.label')}
            draw={() => drawPinout(PIN_NAMES)}
            maxWidth={340}
          />
          {PIN_NAMES.map((pin, index) => (
            <View key={pin} accessible>
              <Txt bold>{`${index + 1} ${pin}`}</Txt>
              <Prose text={t(`guide.pinout.${pin}`)} />
            </View>
          ))}
          <Txt className="pt-2">{t('guide.pinout.dual')}</Txt>
          <Plate
            testID="pinout-dual"
            label={DUAL_PIN_NAMES.map((name, index) => `${index + 1} ${name}`).join(', ')}
            draw={() => drawPinout(DUAL_PIN_NAMES)}
            maxWidth={340}
          />
        </Section>
        <Section topic="esr" />
        <Section topic="decoupling" />
        <Section topic="filtering" />
      </FormScroll>
    </Page>
  );
}
