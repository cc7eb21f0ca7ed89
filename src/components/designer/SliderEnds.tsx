import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { rulesOf, topologyOf } from '../../data/forms/designer';
import { resultsOf } from '../../data/forms/results';
import { stopsOf } from '../../data/forms/stops';
import { partStyle, timesText } from '../../data/locales/names';
import { formulaTimes } from '../../data/timer/formula';
import { controlTooLow } from '../../data/timer/levels';
import { asBuilt } from '../../data/timer/parts';
import { realModel } from '../../data/timer/realParts';
import { cycleTime } from '../../data/timer/times';
import { DASH, formatRough } from '../../data/values/format';
import type { DesignerForm } from '../../types/forms';
import type { Answer, Times } from '../../types/timer';
import { ANSWERS } from '../circuit/LeadKey';
import { SMALL, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useDesigner } from '../state/hooks';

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
  const [times, topology] = [timesAtEnd(form, field, end, answer), topologyOf(form)];
  if (!times) return DASH;
  if (cycleTime(topology, times) === Infinity) return words.t('tolerance.stalls');
  return timesText(
    topology,
    times,
    { ...words, style: partStyle(words.style) },
    formatRough,
    resultsOf(form).terms,
  );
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
          numberOfLines={1}
          ink={ANSWER_INKS[answer]}
        >
          <EndText field={field} end={end} answer={answer} />
        </Txt>
      ))}
    </View>
  );
}

/** What the circuit gives at each end of a slider, under that end. */
export function SliderEnds({ field }: { readonly field: SliderField }): ReactNode {
  return (
    <View className="min-w-[63%] flex-row justify-between gap-3 self-end">
      <End field={field} end={0} />
      <End field={field} end={1} />
    </View>
  );
}
