import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { partStyle } from '../../data/locales/names';
import { momentAt } from '../../data/timer/timeline';
import { formatMoment, formatResult, formatVolts } from '../../data/values/format';
import type { Scope } from '../../types/scope';
import type { Answer } from '../../types/timer';
import { ANSWERS, LeadKey } from '../circuit/LeadKey';
import { SMALL, Txt } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

function Volts({ scope, answer }: { readonly scope: Scope; readonly answer: Answer }): ReactNode {
  const { t, style } = useWords();
  const time = useStore(useAppState().viewport, ({ cursors, moving }) => cursors[moving]);
  const trace = [scope.lead, scope.other].find((each) => each?.answer === answer);
  const volts = trace && momentAt(trace, time);
  return (['output', 'capacitor'] as const).map((lane) => (
    <View key={lane} className="flex-row flex-wrap gap-x-1.5">
      <Txt {...SMALL} ink="muted">
        {t(`graph.${lane}`)}
      </Txt>
      <Txt {...SMALL} testID={`cursor-${answer}-${lane}`} ink={ANSWER_INKS[answer]} figures numberOfLines={1}>
        {formatVolts(volts?.[lane], style)}
      </Txt>
    </View>
  ));
}

function CursorTimes(): ReactNode {
  const { style } = useWords();
  const { viewport } = useAppState();
  const { A, B } = useStore(viewport, ({ cursors }) => cursors);
  const zoom = useStore(viewport, ({ view }) => 10 ** Math.floor(Math.log10(view.zoom)));
  const moment = (time: number): string => formatMoment(time, zoom, partStyle(style));
  const cells = [
    ['a', 'A', moment(A)],
    ['b', 'B', moment(B)],
    ['delta', 'Δt', moment(Math.abs(B - A))],
    ['rate', '1/Δt', formatResult(1 / Math.abs(B - A), 'frequency', partStyle(style))],
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1 border-b border-line pb-1">
      {cells.map(([id, label, text]) => (
        <View key={id} accessible>
          <Txt {...SMALL} ink="muted">
            {label}
          </Txt>
          <Txt {...SMALL} testID={`cursor-${id}`} bold figures numberOfLines={1}>
            {text}
          </Txt>
        </View>
      ))}
    </View>
  );
}

/** Both cursors' times, and what each answer reads under the one that moves. */
export function CursorReadout({ scope }: { readonly scope: Scope }): ReactNode {
  const { viewport } = useAppState();
  // The envelope belongs to the real parts, so choosing the other answer puts it away.
  const alone = scope.envelope && scope.lead.answer;
  const choose = (answer: Answer): void => {
    if (alone && answer !== alone) viewport.setState({ withEnvelope: false });
  };
  return (
    <View className="gap-1 border-b border-line px-3 py-1">
      <CursorTimes />
      <View role="radiogroup" className="flex-row">
        {ANSWERS.map((answer) => (
          <LeadKey key={answer} answer={answer} alone={alone} onPress={() => choose(answer)}>
            <Volts scope={scope} answer={answer} />
          </LeadKey>
        ))}
      </View>
    </View>
  );
}
