import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { drawPinout } from '../../data/drawings/pinout';
import { MODES } from '../../data/timer/levels';
import { DUAL_PINS, PIN_NAMES } from '../../data/timer/wiring';
import { FormScroll } from '../controls/FormScroll';
import { Page } from '../frame/Page';
import { Plate } from '../controls/Plate';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';

type Topic = 'formulas' | 'theory' | 'real' | 'pinout' | 'esr' | 'decoupling' | 'filtering';

function Section({ topic, children }: PropsWithChildren<{ readonly topic: Topic }>): ReactNode {
  const { t } = useWords();
  return (
    <View testID={`guide-${topic}`} className="gap-2">
      <Txt role="heading" aria-level={2} size="title" ink="accent" bold>
        {t(`guide.${topic}.title`)}
      </Txt>
      {children}
      {topic !== 'pinout' &&
        t(`guide.${topic}.body`)
          .split('\n\n')
          .map((paragraph) => <Txt key={paragraph}>{paragraph}</Txt>)}
    </View>
  );
}

export function Guide(): ReactNode {
  const { t } = useWords();
  return (
    <Page name="guide">
      <FormScroll className="gap-7 p-4">
        <Section topic="formulas">
          {MODES.map((mode) => (
            <View key={mode} className="rounded border border-line bg-panel p-3">
              <Txt size="small" bold>
                {t(`mode.${mode}`)}
              </Txt>
              <Txt size="small">{t(`guide.formulas.${mode}`)}</Txt>
            </View>
          ))}
        </Section>
        <Section topic="theory" />
        <Section topic="real" />
        <Section topic="pinout">
          <Plate testID="pinout" label={t('guide.pinout.label')} draw={drawPinout} maxWidth={340} />
          {PIN_NAMES.map((pin, index) => (
            <View key={pin} accessible>
              <Txt>
                <Txt bold>{`${index + 1} ${pin}. `}</Txt>
                {t(`guide.pinout.${pin}`)}
              </Txt>
              <Hint>{t('guide.pinout.dual', { a: DUAL_PINS.A[index]!, b: DUAL_PINS.B[index]! })}</Hint>
            </View>
          ))}
        </Section>
        <Section topic="esr" />
        <Section topic="decoupling" />
        <Section topic="filtering" />
      </FormScroll>
    </Page>
  );
}
