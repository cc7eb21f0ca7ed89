import { type RouteProp, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { CIRCUIT_IDS } from '../../data/circuits/table';
import { PIN_NAMES } from '../../data/circuits/wiring';
import { LOAD_DRAWINGS } from '../../data/drawings/guideLoads';
import { Pinout } from '../circuit/Pinout';
import { Plate } from '../controls/content/Plate';
import { Prose } from '../controls/content/Prose';
import { Heading, Txt } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';
import { type Routes, useRoutes } from '../state/routes';

type Topic =
  'formulas' | 'theory' | 'real' | 'misses' | 'pinout' | 'load' | 'esr' | 'decoupling' | 'filtering';

interface SectionProps {
  readonly topic: Topic;
  readonly onLayout?: (event: LayoutChangeEvent) => void;
}

function Section({ topic, onLayout, children }: PropsWithChildren<SectionProps>): ReactNode {
  const { t } = useWords();
  return (
    <View testID={`guide-${topic}`} onLayout={onLayout} className="gap-2">
      <Heading size="title" ink="accent">
        {t(`guide.${topic}.title`)}
      </Heading>
      {children}
      {topic !== 'pinout' && <Prose text={t(`guide.${topic}.body`)} />}
    </View>
  );
}

export function Guide(): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const { params } = useRoute<RouteProp<Routes, 'guide'>>();
  const scroll = useRef<Pick<ScrollView, 'scrollTo'>>(null);
  const showIfAsked = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (params?.topic !== 'load') return;
    scroll.current?.scrollTo({ y: nativeEvent.layout.y - 16, animated: false });
    routes.setParams({ topic: undefined });
  };
  return (
    <Page name="guide">
      <FormScroll ref={scroll} typed={false} className="gap-7 p-4">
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
          <Pinout />
          {PIN_NAMES.map((pin, index) => (
            <View key={pin} accessible>
              <Txt bold>{`${index + 1} ${pin}`}</Txt>
              <Prose text={t(`guide.pinout.${pin}`)} />
            </View>
          ))}
          <Txt className="pt-2">{t('guide.pinout.dual')}</Txt>
          <Pinout dual />
        </Section>
        <Section topic="load" onLayout={showIfAsked}>
          {(Object.keys(LOAD_DRAWINGS) as (keyof typeof LOAD_DRAWINGS)[]).map((id) => (
            <View key={id} className="gap-2 rounded border border-line bg-panel p-3">
              <Txt bold>{t(`guide.load.${id}.title`)}</Txt>
              <Plate
                testID={`drawing-${id}`}
                label={t(`guide.load.${id}.label`)}
                draw={() => LOAD_DRAWINGS[id](words)}
                maxWidth={340}
              />
              <Prose size="small" text={t(`guide.load.${id}.body`)} />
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
