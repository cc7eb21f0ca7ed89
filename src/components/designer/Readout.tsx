import type { ReactNode } from 'react';
import { View } from 'react-native';
import { textWidth } from '../../data/drawings/shapes';
import { FIGURE_QUANTITIES, figureLabel, mainFigure, verdictText } from '../../data/locales/messages';
import { formatClock, formatResult } from '../../data/values/format';
import type { Answers, Mode } from '../../types/timer';
import { Icon } from '../controls/Icon';
import { Txt } from '../controls/Txt';
import { useResults } from '../state/results';
import { useWords } from '../controls/words';
import { Figure } from './Figure';
import { DISPLAY_TEXT_SCALE, TraceKey } from '../circuit/TraceKey';

const SMALL = { size: 'small', maxFontSizeMultiplier: DISPLAY_TEXT_SCALE } as const;

interface ReadoutProps {
  readonly mode: Mode;
  readonly width: number;
  /** Little height is left, as with the keyboard open on a small phone. */
  readonly tight: boolean;
}

interface AnswerProps extends ReadoutProps {
  readonly answer: keyof Answers;
  readonly standsOut: boolean;
  readonly drawn: boolean;
}

function PulseText({ answer }: Pick<AnswerProps, 'answer'>): string {
  const words = useWords();
  const clock = useResults(({ answers }) => formatClock(answers?.[answer]?.high ?? 0));
  return clock ?? figureLabel('high', 'mono', words);
}

function Answer({ answer, mode, standsOut, drawn, width, tight }: AnswerProps): ReactNode {
  const { t, style } = useWords();
  const name = mainFigure(mode);
  const ink = answer === 'formula' ? 'accent' : standsOut ? 'caution' : 'text';
  const [largest, lineHeight] = tight ? [20, 26] : [28, 34];
  const fontSize = useResults(({ answers }) => {
    const text = formatResult(answers?.[answer]?.[name], FIGURE_QUANTITIES[name], style);
    return Math.min(largest, (width / 2 - 20) / textWidth(text, 1.05));
  });
  return (
    <View accessible className="flex-1">
      <TraceKey trace={answer} drawn={drawn} />
      <Figure
        answer={answer}
        name={name}
        size="custom"
        ink={ink}
        bold={standsOut}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      />
      {mode === 'mono' ? (
        <Txt {...SMALL} ink="muted" figures>
          <PulseText answer={answer} />
        </Txt>
      ) : (
        <View className="flex-row gap-1.5">
          <Figure {...SMALL} answer={answer} name="duty" ink={ink} />
          <Txt {...SMALL} ink="muted">
            {t('designer.duty')}
          </Txt>
        </View>
      )}
    </View>
  );
}

function VerdictText(): ReactNode {
  const words = useWords();
  const analysis = useResults((results) => results.analysis);
  return analysis && verdictText(analysis, words);
}

/** The main figure of both answers, and one line on how they compare. */
export function Readout(props: ReadoutProps): ReactNode {
  const { t } = useWords();
  const departs = useResults(({ analysis }) => analysis?.departure !== undefined);
  const stalls = useResults(({ analysis }) => analysis?.real.kind === 'stalled');
  const warnings = useResults(({ analysis }) => analysis?.warnings.length ?? 0);
  return (
    <View className="px-3 pt-2">
      <View className="flex-row gap-3">
        <Answer {...props} answer="formula" standsOut drawn />
        <Answer {...props} answer="real" standsOut={departs || stalls} drawn={departs} />
      </View>
      {!props.tight && (
        <View className="mt-1.5 min-h-6 flex-row items-center gap-2 border-y border-line">
          <Txt
            {...SMALL}
            testID="verdict"
            size="caption"
            ink={departs || stalls ? 'caution' : 'muted'}
            className="flex-1"
          >
            <VerdictText />
          </Txt>
          {warnings > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('designer.warnings', { total: warnings })}
              className="flex-row items-center gap-1"
            >
              <Icon name="warning" ink="caution" size={14} />
              <Txt {...SMALL} size="caption" ink="caution" bold>
                {warnings}
              </Txt>
            </View>
          )}
        </View>
      )}
    </View>
  );
}
