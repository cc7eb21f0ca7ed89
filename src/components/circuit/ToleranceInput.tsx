import { type ReactNode, useState } from 'react';
import { withTolerance } from '../../data/designer/edits';
import { circuitFormOf } from '../../data/designer/form';
import type { ToleranceField } from '../../types/forms';
import type { Entry, FieldRule } from '../../types/values';
import { NumberField } from '../controls/inputs/NumberField';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

interface ToleranceInputProps {
  readonly field: ToleranceField;
  readonly id: string;
  readonly entry: Entry;
  readonly rule: FieldRule;
}

export function ToleranceInput({ field, id, entry, rule }: ToleranceInputProps): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;

  // A keypad has no ± key, so the sign is remembered while the number is cleared and retyped.
  const [bothWays, setBothWays] = useState(false);
  if (entry.text !== '' && bothWays !== entry.text.startsWith('±')) setBothWays(!bothWays);

  function onChange(changed: Entry, visit: object): void {
    // A field commits its text on unmount. Ignore that if a change of capacitor kind has since reset the value.
    if (changed.draft || circuitFormOf(designer.getState()).tolerances[field] === entry)
      designer.edit((form) => withTolerance(form, field, changed), visit);
  }

  return (
    <NumberField
      id={`tolerance-${id}`}
      testID={`tolerance-${id}`}
      label={t(`tolerance.${field}`)}
      entry={entry}
      rule={rule}
      onChange={onChange}
      sign={bothWays && rule.quantity === 'tempco' ? '±' : ''}
      required
    />
  );
}
