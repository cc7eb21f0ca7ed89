import type { ReactNode } from 'react';
import { View } from 'react-native';
import { entryAt, rulesOf, topologyOf } from '../../../data/designer/form';
import { resultsOf } from '../../../data/designer/results';
import { ANSWER_INKS } from '../../../data/drawings/traceKey';
import { stopsOf } from '../../../data/forms/stops';
import { endsLines, partStyle } from '../../../data/locales/names';
import { asBuilt } from '../../../data/parts/timingParts';
import { formulaTimes } from '../../../data/timer/formula';
import { controlTooLow } from '../../../data/timer/levels';
import { realModel } from '../../../data/timer/realParts';
import { formatRough } from '../../../data/values/format';
import type { DesignerForm } from '../../../types/forms';
import type { Answer, Times } from '../../../types/timer';
import { ANSWERS } from '../../circuit/LeadKey';
import { SMALL, Txt } from '../../controls/content/Txt';
import { useWords } from '../../controls/words';
import { useDesigner } from '../../state/hooks';

type SliderField = 'wiper' | 'vctl';

/** One answer's times with a slider at one of its ends. */
function timesAtEnd(form: DesignerForm, field: SliderField, end: number, answer: Answer): Times | undefined {
  const { analysis } = resultsOf(form);
  if (field === 'wiper' || !analysis) return analysis?.ends?.[end]?.[answer];
  const circuit = { ...analysis.circuit, vctl: stopsOf(field, rulesOf(form)[field]!, 'none').at(-end) };
  if (answer === 'formula') return formulaTimes(circuit);
  return controlTooLow(circuit) ? undefined : realModel(circuit).times(asBuilt(circuit));
}

interface EndProps {
  readonly field: SliderField;
  readonly end: number;
}

function EndText({ field, end, answer }: EndProps & { readonly answer: Answer }): string {
  const words = useWords();
  const form = useDesigner((state) => state);
  const ends = [0, 1].map((each) => timesAtEnd(form, field, each, answer));
  const prefixed = { ...words, style: partStyle(words.style) };
  const topology = topologyOf(form);
  const [first, second] = endsLines(topology, ends, prefixed, formatRough, resultsOf(form).terms)[end]!;
  // The second line keeps its room while there is no figure for it.
  return topology.ownPot ? `${first}\n${second ?? '\u00a0'}` : first!;
}

function End({ field, end }: EndProps): ReactNode {
  return (
    <View className={end ? 'items-end' : ''}>
      {ANSWERS.map((answer) => (
        <Txt
          key={answer}
          testID={`${answer}-${field === 'wiper' ? 'end' : 'control-end'}-${100 * end}`}
          {...SMALL}
          figures
          numberOfLines={2}
          className={end ? 'text-right' : ''}
          ink={ANSWER_INKS[answer]}
        >
          <EndText field={field} end={end} answer={answer} />
        </Txt>
      ))}
    </View>
  );
}

/**
 * What the circuit gives at each end of a slider, under that end, once its field has a value. The wiper's
 * figures always take up their space, so that the pot's field below them does not move.
 */
export function SliderEnds({ field }: { readonly field: SliderField }): ReactNode {
  const hasValue = useDesigner((form) => field === 'wiper' || entryAt(form, field).text !== '');
  if (!hasValue) return null;
  return (
    <View className="min-w-[63%] flex-row justify-between gap-3 self-end">
      <End field={field} end={0} />
      <End field={field} end={1} />
    </View>
  );
}
