import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { withEntry } from '../../../data/designer/edits';
import { entryAt, rulesOf, topologyOf } from '../../../data/designer/form';
import { WIPER } from '../../../data/forms/rules';
import { snappingFor } from '../../../data/forms/stops';
import { fieldLabel } from '../../../data/locales/names';
import { readField, valueOf } from '../../../data/values/entry';
import { snap } from '../../../data/values/series';
import type { DesignerField } from '../../../types/forms';
import type { Entry, FieldRule, Series } from '../../../types/values';
import { NumberField, type NumberFieldProps } from '../../controls/inputs/NumberField';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner, useOwn, useView } from '../../state/hooks';

export interface FieldState {
  readonly label: string;
  readonly entry: Entry;
  readonly rule: FieldRule;
  readonly series: Series;
  /** What the results use. */
  readonly value?: number;
}

/** One of the Designer's fields. Edits to other fields do not render the caller again. */
export function useFieldState(field: DesignerField): FieldState {
  const words = useWords();
  const topology = useDesigner(topologyOf);
  const entry = useDesigner((form) => entryAt(form, field));
  // A field that has just left the circuit is read once more before it is taken off the screen.
  const rule = useDesigner(useShallow((form) => rulesOf(form)[field] ?? WIPER));
  const series = useOwn('series');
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
  const input = useRef<TextInput>(null);
  const wanted = useView((state) => state.wanted === field);
  useEffect(() => {
    if (!wanted) return;
    input.current?.focus();
    view.store.setState({ wanted: undefined });
  }, [wanted, view]);

  function onChange(changed: Entry, visit: object): void {
    // A field commits its text on unmount. Ignore that if the store already holds a newer entry.
    if (changed.draft || entryAt(forms.designer.getState(), field) === entry)
      forms.designer.edit((form) => withEntry(form, field, changed), visit);
  }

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
