import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { fieldLabel, settingText } from '../../data/locales/names';
import { drawsText } from '../../data/locales/targetText';
import { supplyAmps } from '../../data/results/figures';
import type { Circuit } from '../../types/circuit';
import type { Tunable } from '../../types/solve';
import type { Answer, Warning } from '../../types/timer';
import { Hint, Txt } from '../controls/content/Txt';
import { Row } from '../controls/layout/Row';
import { useWords } from '../controls/words';

interface PartsRowProps {
  readonly testID: string;
  readonly circuit: Circuit;
  readonly parts: readonly Tunable[];
  /** What the parts give on the answer aimed at, and how that compares with the target. */
  readonly aim: Answer;
  readonly gives: string;
  readonly miss?: string;
  readonly notes: readonly (string | false | undefined)[];
  readonly caution?: string;
  readonly warnings: readonly Warning[];
  readonly onPress: () => void;
}

const Name = memo(Hint);

const PartCell = memo(function PartCell({
  name,
  value,
}: Readonly<Record<'name' | 'value', string>>): ReactNode {
  return (
    <Txt size="custom" bold figures numberOfLines={1} className="min-w-[33%] pr-1 text-[15px] leading-6">
      <Name>{`${name} `}</Name>
      {`${value} `}
    </Txt>
  );
});

/** Some parts to choose, in columns that line up from row to row. */
export function PartsRow({
  circuit,
  parts,
  aim,
  gives,
  miss,
  notes,
  caution,
  warnings,
  ...row
}: PartsRowProps): ReactNode {
  const words = useWords();
  const amps = supplyAmps(circuit);
  const draws = amps !== undefined && drawsText(amps, circuit.topology, words);
  const cautions = [
    ...(caution ? [caution] : []),
    ...new Set(warnings.map(({ code }) => words.t(`warningName.${code}`))),
  ];
  return (
    <Row {...row} className="rounded border border-line bg-panel">
      <View className="flex-1">
        <View className="flex-row flex-wrap">
          {parts.map((part) => (
            <PartCell
              key={part}
              name={fieldLabel(part, circuit.topology, words)}
              value={settingText(circuit, part, words)}
            />
          ))}
        </View>
        <Txt size="small" ink={ANSWER_INKS[aim]} bold figures>{`${gives} `}</Txt>
        {miss && <Txt size="small" figures>{`${miss} `}</Txt>}
        <Txt size="caption" ink="muted">{`${[...notes, draws].filter(Boolean).join('. ')}. `}</Txt>
        {cautions.length > 0 && (
          <Txt size="small" ink="caution" bold>
            {cautions.join(' · ')}
          </Txt>
        )}
      </View>
    </Row>
  );
}
