import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { withEntry } from '../../../data/designer/edits';
import { entryAt, supplyOf } from '../../../data/designer/form';
import { snappingFor, stopFrom, stopsOf } from '../../../data/forms/stops';
import { partStyle } from '../../../data/locales/names';
import { entryOf, valueOf } from '../../../data/values/entry';
import { formatPart } from '../../../data/values/format';
import { parseEntry } from '../../../data/values/parse';
import { nearestIndex, snap } from '../../../data/values/series';
import type { PartName } from '../../../types/circuit';
import type { DesignerField } from '../../../types/forms';
import type { Adjusted } from '../../controls/inputs/Adjustable';
import { Slider } from '../../controls/inputs/Slider';
import { useEndEntry } from '../../controls/inputs/UnitKeys';
import { Wheel } from '../../controls/inputs/Wheel';
import { IconButton } from '../../controls/keys/Button';
import { useStable } from '../../controls/useStable';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner } from '../../state/hooks';
import { type FieldState, useFieldState } from './CircuitField';

interface Tuning extends FieldState {
  readonly stops: readonly number[];
  readonly adjusted: Adjusted;
  readonly set: (value: number, drag?: object) => void;
}

/** An empty field's control rests at `unset`. */
function useTuning(field: DesignerField, unset: number): Tuning {
  const { t, style } = useWords();
  const { forms, view } = useAppState();
  const state = useFieldState(field);
  const { label, rule, series, value } = state;
  const stops = useMemo(() => stopsOf(field, rule, series), [field, rule, series]);
  return {
    ...state,
    stops,
    adjusted: {
      testID: `slider-${field}`,
      label: t('field.slider', { field: label }),
      valueText: formatPart(value, rule.quantity, partStyle(style)),
      stop: nearestIndex(stops, value ?? unset),
      last: stops.length - 1,
    },
    set(wanted, drag) {
      view.store.setState({ active: field });
      forms.designer.edit((form) => withEntry(form, field, entryOf(wanted, rule.quantity)), drag);
    },
  };
}

/** Steps a part through its standard values: by one with the keys, and by many with the wheel between them. */
export function PartTuner({ part }: { readonly part: PartName | 'load' }): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const usual = part === 'c' ? 100e-9 : 10e3;
  const { label, rule, series, stops, adjusted, set } = useTuning(part, usual);
  const endEntry = useEndEntry();

  function step(steps: number, drag?: object): void {
    endEntry();
    // Read afresh, since a drag may take several steps between two renders. Out of range comes back into it.
    const typed = valueOf(parseEntry(entryAt(designer.getState(), part), rule.quantity));
    set(typed && typed > 0 ? stopFrom(stops, snap(typed, snappingFor(part, series)), steps) : usual, drag);
  }

  const [down, up] = [useStable(() => step(-1)), useStable(() => step(1))];

  return (
    <View className="flex-[1.8] flex-row rounded border border-line bg-panel">
      <IconButton
        testID={`down-${part}`}
        icon="minus"
        ink="accent"
        label={t('field.down', { field: label })}
        onPress={down}
      />
      <Wheel {...adjusted} onStep={step} />
      <IconButton
        testID={`up-${part}`}
        icon="plus"
        ink="accent"
        label={t('field.up', { field: label })}
        onPress={up}
      />
    </View>
  );
}

interface LevelTunerProps {
  readonly field: DesignerField;
  readonly restsAt: (vcc: number) => number;
}

/** A slider, for a field with two ends. */
export function LevelTuner({ field, restsAt }: LevelTunerProps): ReactNode {
  const unset = useDesigner((form) => restsAt(supplyOf(form) ?? 0));
  const { value, stops, adjusted, set } = useTuning(field, unset);
  return <Slider {...adjusted} onChange={(stop, drag) => stops[stop] !== value && set(stops[stop]!, drag)} />;
}
