import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { textWidth } from '../../data/drawings/shapes';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { hasPot } from '../../data/forms/designer';
import { timesText } from '../../data/locales/names';
import { cycleTime } from '../../data/timer/times';
import { DASH, formatClock, formatRough } from '../../data/values/format';
import type { Topology } from '../../types/circuit';
import type { Answer, Figures } from '../../types/timer';
import { ANSWERS, LeadKey, useLeads } from '../circuit/LeadKey';
import { SMALL, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useDesigner, useResults } from '../state/hooks';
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

function PotEnd({ answer, end }: { readonly answer: Answer; readonly end: number }): ReactNode {
  const words = useWords();
  const text = useResults(({ analysis }) => {
    const times = analysis?.ends?.[end]?.[answer];
    if (!times) return DASH;
    const { topology } = analysis.circuit;
    if (cycleTime(topology, times) === Infinity) return words.t('tolerance.stalls');
    return timesText(
      topology,
      times,
      { ...words, style: { ...words.style, units: 'prefixed' } },
      formatRough,
    );
  });
  return (
    <Txt {...CELL} testID={`${answer}-end-${100 * end}`} ink={ANSWER_INKS[answer]}>
      {text}
    </Txt>
  );
}

/** Both answers side by side. */
export function Readout({ topology, width, density }: ReadoutProps): ReactNode {
  const { t } = useWords();
  const isLong = useResults(
    ({ answers }) => topology.oneShot && formatClock(answers?.formula.high ?? 0) !== undefined,
  );
  const withPot = useDesigner(hasPot);
  const [main, ...others] = figuresOnDisplay(topology, density) as [
    keyof Figures,
    ...('duty' | 'high' | 'low')[],
  ];
  return (
    <View className="px-3 pt-1">
      <Line label={t(topology.oneShot ? 'designer.short.pulse' : 'designer.short.frequency')}>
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
      {withPot &&
        density !== 'tight' &&
        [0, 1].map((end) => (
          <Line key={end} label={`P ${100 * end} %`}>
            {ANSWERS.map((answer) => (
              <PotEnd key={answer} answer={answer} end={end} />
            ))}
          </Line>
        ))}
    </View>
  );
}
