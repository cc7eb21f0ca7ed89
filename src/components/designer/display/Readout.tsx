import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { textWidth } from '../../../data/drawings/shapes';
import { ANSWER_INKS } from '../../../data/drawings/traceKey';
import { formatClock } from '../../../data/values/format';
import type { Answer } from '../../../types/timer';
import { ANSWERS, LeadKey, useLeads } from '../../circuit/LeadKey';
import { Txt } from '../../controls/content/Txt';
import { useWords } from '../../controls/words';
import { useResults } from '../../state/hooks';
import { Figure, useFigureText } from '../Figure';
import { type DisplayRoom, figuresOnDisplay } from '../room';

const MARGIN = 12;
/** The width of the answer that does not lead. */
const OTHER_WIDTH = 104;
/** With less than this, the lead's period goes by its symbol. */
const ROOM_FOR_NAMES = 215;
const SYMBOLS = { period: 'T', frequency: 'f' } as const;
const DETAIL = { size: 'custom', allowFontScaling: false, className: 'text-[12px] leading-4' } as const;

interface AnswerProps {
  readonly answer: Answer;
  readonly leads: boolean;
  readonly width: number;
  readonly cramped: boolean;
}

function MainFigure({ answer, leads, width, cramped }: AnswerProps): ReactNode {
  const name = useResults(({ terms }) => terms.main);
  const text = useFigureText(answer, name);
  const [largest, lineHeight] = cramped ? [24, 26] : [32, 34];
  return (
    <Txt
      testID={`${answer}-${name}`}
      size="custom"
      ink={ANSWER_INKS[answer]}
      bold={leads}
      figures
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: Math.min(leads ? largest : 16, width / textWidth(text, 1.1)), lineHeight }}
    >
      {text}
    </Txt>
  );
}

/** A long pulse in minutes or hours, or else what the lead's figure is. */
function PulseNote({ answer, leads }: AnswerProps): ReactNode {
  const { t } = useWords();
  const clock = useResults(({ answers, terms }) => !terms.unit && formatClock(answers?.[answer]?.high ?? 0));
  return (
    <Txt {...DETAIL} ink="muted" figures numberOfLines={1}>
      {clock || (leads ? t('designer.onePulse') : '')}
    </Txt>
  );
}

function Figures({ answer, width: total, cramped }: Omit<AnswerProps, 'leads'>): ReactNode {
  const { t, style } = useWords();
  const leads = useLeads(answer);
  const width = leads ? total - OTHER_WIDTH : OTHER_WIDTH;
  const props = { answer, leads, width, cramped };
  const [main, ...details] = figuresOnDisplay(
    useResults(({ terms }) => terms.main),
    leads,
    cramped,
    style.units,
  );
  return (
    <View className="flex-row" style={{ width }}>
      <LeadKey answer={answer}>
        <MainFigure {...props} />
        {!cramped && (
          <View className="h-4 flex-row gap-1">
            {main === 'high' && <PulseNote {...props} />}
            {details.map((name, index) => (
              <Fragment key={name}>
                <Txt {...DETAIL} ink="muted" style={{ marginLeft: 6 * index }}>
                  {(name === 'period' || name === 'frequency') && width < ROOM_FOR_NAMES
                    ? SYMBOLS[name]
                    : t(`designer.short.${name}`)}
                </Txt>
                <Figure {...DETAIL} answer={answer} name={name} ink={leads ? 'text' : 'muted'} />
              </Fragment>
            ))}
          </View>
        )}
      </LeadKey>
    </View>
  );
}

/** The lead's figures, large, beside the other answer's. A tap swaps their sizes, and not their places. */
export function Readout({ width, cramped }: Pick<DisplayRoom, 'width' | 'cramped'>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row pt-1" style={{ paddingHorizontal: MARGIN }}>
      {ANSWERS.map((answer) => (
        <Figures key={answer} answer={answer} width={width - 2 * MARGIN} cramped={cramped} />
      ))}
    </View>
  );
}
