import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PART_RULES } from '../../data/forms/designer';
import { partLabel, timesText } from '../../data/locales/messages';
import { partsOf } from '../../data/timer/levels';
import { formatPart, formatRounded } from '../../data/values/format';
import type { ReverseRow } from '../../types/reverse';
import { Row } from '../controls/Row';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';

interface ResultRowProps {
  readonly row: ReverseRow;
  readonly inWindow: boolean;
  readonly addsDiode: boolean;
  readonly onPress: () => void;
}

export function ResultRow({ row, inWindow, addsDiode, onPress }: ResultRowProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const { circuit, errorPct, warnings } = row;
  const { mode } = circuit;
  const parts = partsOf(mode).map(
    (part) => `${partLabel(part, mode)} ${formatPart(circuit[part], PART_RULES[part].quantity, style)}`,
  );
  const cautions = [
    ...(inWindow ? [] : [t('reverse.outOfTolerance')]),
    ...warnings.map(({ code }) => t(`warningName.${code}`)),
  ];
  const error = formatRounded(Number(errorPct.toFixed(2)), 'percent', style);

  return (
    <Row testID="reverse-row" onPress={onPress} className="rounded border border-line bg-panel">
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-3">
          {parts.map((part) => (
            <Txt key={part} bold figures>
              {`${part} `}
            </Txt>
          ))}
        </View>
        {(['formula', 'real'] as const).map((answer) => (
          <Txt key={answer} size="small" ink={answer === 'real' ? 'text' : 'muted'} figures>
            {`${t(`answer.${answer}`)}: ${timesText(mode, row[answer], words)} `}
          </Txt>
        ))}
        <Txt size="small" ink="accent" figures>
          {[t('reverse.error', { error }), ...(addsDiode ? [t('reverse.withDiode')] : [])].join(' · ')}
        </Txt>
        {cautions.length > 0 && (
          <Txt size="small" ink="caution" bold>
            {cautions.join(' · ')}
          </Txt>
        )}
      </View>
    </Row>
  );
}
