import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { findingTitle, offText, suspectText } from '../../data/locales/findingText';
import { partText } from '../../data/locales/names';
import { diagnose } from '../../data/measuring/diagnose';
import { formatRough } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { Reading, Suspect } from '../../types/measuring';
import { Headline } from '../circuit/Headline';
import { Caution } from '../controls/content/Caution';
import { Heading, Txt } from '../controls/content/Txt';
import { Link } from '../controls/keys/Link';
import { useWords } from '../controls/words';
import { Check } from './Check';

const SHOWN_AT_FIRST = 3;

interface CausesProps {
  readonly circuit: Circuit;
  readonly causes: readonly Suspect[];
}

function Causes({ circuit, causes }: CausesProps): ReactNode {
  const words = useWords();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  return (
    <View className="gap-1">
      {causes.slice(0, count).map((cause, index) => (
        <View key={cause.name} testID={`suspect-${cause.name}`} accessible className="flex-row gap-1">
          <Txt size="small" bold ink="muted" figures>{`${index + 1}. `}</Txt>
          <Txt size="small" className="flex-1">
            {suspectText(cause, circuit, words)}
          </Txt>
        </View>
      ))}
      {causes.length > count && (
        <Link testID="measured-more" label={words.t('measured.more')} onPress={() => setCount(Infinity)} />
      )}
    </View>
  );
}

interface FindingsProps {
  readonly circuit: Circuit;
  readonly reading: Reading;
}

/** What a reading says, and unless it matches, the check that follows. */
export function Findings({ circuit, reading }: FindingsProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const diagnosis = diagnose(circuit, reading);
  const { finding, matches, impliedC, objection, expectedDuty, suspects } = diagnosis;
  const causes = suspects.filter(({ name }) => name !== 'tolerance');
  // Another reading starts the steps afresh.
  const key = JSON.stringify([reading.quantity, reading.value, reading.duty, circuit.measuredC]);
  return (
    <View key={key} testID={`finding-${finding}`} className="gap-2">
      <Heading testID={finding === 'sound' ? 'suspect-tolerance' : undefined} size="title">
        {findingTitle(diagnosis, circuit, words)}
      </Heading>
      {objection && (
        <Caution
          testID={`measured-objection-${objection}`}
          text={t(`measured.objection.${objection}`, { duty: formatRough(expectedDuty, 'percent', style) })}
        />
      )}
      {causes.length > 0 && <Causes circuit={circuit} causes={causes} />}
      {impliedC !== undefined && (
        <Headline testID="measured-c" label={t('measured.implied')} figure={partText('c', impliedC, words)}>
          <Txt testID="measured-off" size="small">
            {offText(impliedC, circuit, words)}
          </Txt>
        </Headline>
      )}
      {!matches && <Check circuit={circuit} diagnosis={diagnosis} />}
    </View>
  );
}
