import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { textWidth } from '../../data/drawings/shapes';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { formatClock } from '../../data/values/format';
import type { Topology } from '../../types/circuit';
import type { Answer, Figures } from '../../types/timer';
import { ANSWERS, LeadKey, useLeads } from '../circuit/LeadKey';
import { SMALL, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useResults, useTerms } from '../state/hooks';
import { Figure, useFigureText } from './Figure';
import { type Density, figuresOnDisplay } from './room';

const CELL = { ...SMALL, figures: true, numberOfLines: 1, className: 'flex-1' } as const;
const LABEL_WIDTH = 52;

interface ReadoutProps {
  readonly topology: Topology;
  readonly width: number;
  readonly density: Density;
}

function Line({ label = '', children }: PropsWithChildren<{ readonly label?: string }>): ReactNode {
  return (
    <View className="flex-row items-end">
      <Txt
        size="custom"
        ink="muted"
        allowFontScaling={false}
        className="text-[12px] leading-4"
        style={{ width: LABEL_WIDTH }}
      >
        {label}
      </Txt>
      {children}
    </View>
  );
}

function MainFigure({
  answer,
  name,
  room,
}: {
  readonly answer: Answer;
  readonly name: keyof Figures;
  readonly room: number;
}): ReactNode {
  const text = useFigureText(answer, name);
  return (
    <Txt
      testID={`${answer}-${name}`}
      size="custom"
      ink={ANSWER_INKS[answer]}
      bold={useLeads(answer)}
      figures
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: Math.min(26, room / textWidth(text, 1.05)), lineHeight: 30 }}
    >
      {text}
    </Txt>
  );
}

/** A long pulse in minutes or hours. */
function Clock({ answer }: { readonly answer: Answer }): ReactNode {
  return <Txt {...CELL}>{useResults(({ answers }) => formatClock(answers?.[answer]?.high ?? 0))}</Txt>;
}

/** Both answers side by side. */
export function Readout({ topology, width, density }: ReadoutProps): ReactNode {
  const { t } = useWords();
  const isLong = useResults(
    ({ answers, terms }) =>
      topology.oneShot && !terms.unit && formatClock(answers?.formula.high ?? 0) !== undefined,
  );
  const [main, ...others] = figuresOnDisplay(useTerms().main, density);
  return (
    <View className="px-3 pt-1">
      <Line label={t(topology.oneShot ? 'designer.short.pulse' : `designer.short.${main}`)}>
        <View role="radiogroup" className="flex-1 flex-row">
          {ANSWERS.map((answer) => (
            <LeadKey key={answer} answer={answer}>
              <MainFigure answer={answer} name={main} room={(width - LABEL_WIDTH) / 2 - 16} />
            </LeadKey>
          ))}
        </View>
      </Line>
      {isLong && (
        <Line>
          {ANSWERS.map((answer) => (
            <Clock key={answer} answer={answer} />
          ))}
        </Line>
      )}
      {others.map((name) => (
        <Line key={name} label={t(`designer.short.${name}`)}>
          {ANSWERS.map((answer) => (
            <Figure key={answer} {...CELL} answer={answer} name={name} ink={ANSWER_INKS[answer]} />
          ))}
        </Line>
      ))}
    </View>
  );
}
