import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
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
import type { Both, Times } from '../../types/timer';
import { ANSWERS } from '../circuit/LeadKey';
import { SMALL, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useDesigner } from '../state/hooks';

type SliderField = 'wiper' | 'vctl';

/** Both answers' times with a slider at one of its ends. */
function timesAtEnd(form: DesignerForm, field: SliderField, end: number): Both<Times> | undefined {
  const { analysis } = resultsOf(form);
  if (field === 'wiper' || !analysis) return analysis?.ends?.[end];
  const circuit = { ...analysis.circuit, vctl: stopsOf(field, rulesOf(form)[field]!, 'none').at(-end) };
  return {
    formula: formulaTimes(circuit),
    real: controlTooLow(circuit) ? undefined : realModel(circuit).times(asBuilt(circuit)),
  };
}

function End({ field, end }: { readonly field: SliderField; readonly end: number }): ReactNode {
  const words = useWords();
  const texts = useDesigner(
    useShallow((form) => {
      const [both, topology] = [timesAtEnd(form, field, end), topologyOf(form)];
      return ANSWERS.map((answer) => {
        const times = both?.[answer];
        if (!times) return DASH;
        if (cycleTime(topology, times) === Infinity) return words.t('tolerance.stalls');
        return timesText(
          topology,
          times,
          { ...words, style: partStyle(words.style) },
          formatRough,
          resultsOf(form).terms,
        );
      });
    }),
  );
  return (
    <View className={end ? 'items-end' : ''}>
      {ANSWERS.map((answer, index) => (
        <Txt
          key={answer}
          testID={`${answer}-${field === 'wiper' ? 'end' : 'control-end'}-${100 * end}`}
          {...SMALL}
          figures
          numberOfLines={1}
          ink={ANSWER_INKS[answer]}
        >
          {texts[index]}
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
