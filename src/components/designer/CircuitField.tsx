import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { circuitFormOf, circuitIdOf, entryAt, rulesOf, topologyOf } from '../../data/forms/designer';
import { showing, withEntry } from '../../data/forms/edits';
import { WIPER } from '../../data/forms/rules';
import { snappingFor } from '../../data/forms/stops';
import { fieldLabel } from '../../data/locales/names';
import { readField, valueOf } from '../../data/values/entry';
import { snap } from '../../data/values/series';
import type { DesignerField } from '../../types/forms';
import type { Entry, FieldRule, Series } from '../../types/values';
import { NumberField, type NumberFieldProps } from '../controls/NumberField';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

export interface FieldState {
  readonly label: string;
  readonly entry: Entry;
  readonly rule: FieldRule;
  readonly series: Series;
  /** What the results use. */
  readonly value?: number;
}

/** One of the Designer's fields. Edits to the others do not render its user again. */
export function useFieldState(field: DesignerField): FieldState {
  const words = useWords();
  const topology = useDesigner(topologyOf);
  const entry = useDesigner((form) => entryAt(form, field));
  // A field that has just left the circuit is read once more before it is taken off the screen.
  const rule = useDesigner(useShallow((form) => rulesOf(form)[field] ?? WIPER));
  const series = useDesigner((form) => circuitFormOf(form).series);
  const typed = valueOf(readField(entry, rule));
  const value = typed && snap(typed, snappingFor(field, series));
  return { label: fieldLabel(field, topology, words), entry, rule, series, value };
}

interface CircuitFieldProps extends Partial<
  Pick<NumberFieldProps, 'label' | 'placeholder' | 'aside' | 'after'>
> {
  readonly field: DesignerField;
}

export function CircuitField({ field, ...props }: CircuitFieldProps): ReactNode {
  const { forms, view } = useAppState();
  const { label, entry, rule, series } = useFieldState(field);
  const id = useDesigner(circuitIdOf);
  const input = useRef<TextInput>(null);
  const wanted = useStore(view.store, (state) => state.wanted === field);
  useEffect(() => {
    if (!wanted) return;
    input.current?.focus();
    view.store.setState({ wanted: undefined });
  }, [wanted, view]);

  // A field settles as it leaves the screen, when another circuit may already have been chosen.
  const onChange = (changed: Entry): void =>
    forms.designer.setState((form) => {
      const own = showing(form, id);
      // An Undo may have put another value there since.
      if (!changed.draft && entryAt(own, field) !== entry) return form;
      const { vcc, circuits } = withEntry(own, field, changed);
      return { vcc, circuits };
    });

  return (
    <NumberField
      label={label}
      {...props}
      ref={input}
      id={field}
      entry={entry}
      rule={rule}
      series={snappingFor(field, series)}
      onChange={onChange}
      onEnter={() => view.store.setState({ active: field })}
    />
  );
}
