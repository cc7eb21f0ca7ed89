import type { ReactNode } from 'react';
import { View } from 'react-native';
import { textWidth } from '../../data/drawings/shapes';
import { FIGURE_QUANTITIES, figureLabel, mainFigure, verdictText } from '../../data/locales/messages';
import { formatClock, formatResult } from '../../data/values/format';
import type { Analysis, Answers, Figures, Mode } from '../../types/timer';
import { Icon } from '../controls/Icon';
import { Txt } from '../controls/Txt';
import { useWords } from '../state/words';
import { DISPLAY_TEXT_SCALE, TraceKey } from './TraceKey';

const MAX_DIGIT_SIZE = 28;
const SMALL = { size: 'small', maxFontSizeMultiplier: DISPLAY_TEXT_SCALE } as const;

interface AnswerProps {
  readonly answer: keyof Answers;
  readonly mode: Mode;
  readonly figures?: Figures;
  readonly standsOut?: boolean;
  readonly width: number;
  readonly tight: boolean;
}

function Answer({ answer, mode, figures, standsOut = false, width, tight }: AnswerProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const main = mainFigure(mode);
  const text = formatResult(figures?.[main], FIGURE_QUANTITIES[main], style);
  const fontSize = Math.min(tight ? 20 : MAX_DIGIT_SIZE, width / textWidth(text, 1.05));
  const ink = answer === 'formula' ? 'accent' : standsOut ? 'caution' : 'text';
  return (
    <View accessible className="flex-1">
      <TraceKey trace={answer} drawn={answer === 'formula' || (standsOut && figures !== undefined)} />
      <Txt
        testID={`${answer}-${main}`}
        size="custom"
        ink={ink}
        bold={answer === 'formula' || standsOut}
        figures
        allowFontScaling={false}
        style={{ fontSize, lineHeight: tight ? 26 : 34 }}
      >
        {text}
      </Txt>
      <View className="flex-row gap-1.5">
        {mode === 'mono' ? (
          <Txt {...SMALL} ink="muted" figures>
            {(figures && formatClock(figures.high)) ?? figureLabel(main, mode, words)}
          </Txt>
        ) : (
          <>
            <Txt {...SMALL} testID={`${answer}-duty`} ink={ink} figures>
              {formatResult(figures?.duty, 'percent', style)}
            </Txt>
            <Txt {...SMALL} ink="muted">
              {t('designer.duty')}
            </Txt>
          </>
        )}
      </View>
    </View>
  );
}

interface ReadoutProps {
  readonly mode: Mode;
  readonly analysis?: Analysis;
  readonly answers?: Answers;
  readonly width: number;
  /** Little height is left, as with the keyboard open on a small phone. */
  readonly tight: boolean;
}

/** The main figure of both answers, and one line on how they compare. */
export function Readout({ mode, analysis, answers, width, tight }: ReadoutProps): ReactNode {
  const words = useWords();
  const standsOut = analysis && (analysis.departure !== undefined || analysis.real.kind === 'stalled');
  const warnings = analysis?.warnings.length ?? 0;
  const shared = { mode, tight, width: width / 2 - 20 };
  return (
    <View className="px-3 pt-2">
      <View className="flex-row gap-3">
        <Answer {...shared} answer="formula" figures={answers?.formula} />
        <Answer {...shared} answer="real" figures={answers?.real} standsOut={standsOut} />
      </View>
      {!tight && (
        <View className="mt-1.5 min-h-6 flex-row items-center gap-2 border-y border-line">
          <Txt
            {...SMALL}
            testID="verdict"
            size="caption"
            ink={standsOut ? 'caution' : 'muted'}
            className="flex-1"
          >
            {analysis && verdictText(analysis, words)}
          </Txt>
          {warnings > 0 && (
            <View
              accessible
              role="img"
              aria-label={words.t('designer.warnings', { total: warnings })}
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
