import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { circuitFormOf } from '../../data/designer/form';
import { resultsOf } from '../../data/designer/results';
import { drawTraceKey } from '../../data/drawings/traceKey';
import type { Answer } from '../../types/timer';
import { Picture } from '../controls/content/Picture';
import { SMALL, Txt } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useDesigner, useEditOwn } from '../state/hooks';

export const ANSWERS = ['formula', 'real'] as const;

/** Whether `answer` is shown large. If real parts stall they have no figures, so the formula is. */
export const useLeads = (answer: Answer): boolean =>
  useDesigner((form) => {
    const { scope } = resultsOf(form);
    return (scope?.stalls ? 'formula' : (scope?.lead.answer ?? circuitFormOf(form).lead)) === answer;
  });

interface LeadKeyProps {
  readonly answer: Answer;
  /** Set when the graph draws only this answer, whichever one the user chose. */
  readonly alone?: Answer;
  readonly onPress?: () => void;
}

/** An answer's name, with a sample of its trace while that is on the graph. A tap makes it lead. */
export function LeadKey({ answer, alone, onPress, children }: PropsWithChildren<LeadKeyProps>): ReactNode {
  const { t } = useWords();
  const editOwn = useEditOwn();
  const leadsDesign = useLeads(answer);
  const leads = alone ? alone === answer : leadsDesign;
  const isSolid = useDesigner((form) => (alone ?? resultsOf(form).scope?.lead.answer) === answer);
  const standsOut = useDesigner((form) => !alone && resultsOf(form).scope?.standsOut);
  return (
    <Pressable
      testID={`lead-${answer}`}
      role="radio"
      aria-checked={leads}
      onPress={() => {
        editOwn({ lead: answer });
        onPress?.();
      }}
      className="min-h-11 flex-1 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <Txt {...SMALL} ink={leads ? 'text' : 'muted'} bold={leads}>
          {t(`answer.${answer}`)}
        </Txt>
        <View className="w-0 grow overflow-hidden">
          {(isSolid || standsOut) && <Picture drawing={drawTraceKey(answer, isSolid)} />}
        </View>
      </View>
      {children}
    </Pressable>
  );
}
