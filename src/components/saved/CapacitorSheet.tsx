import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import {
  CAPACITOR_RULES,
  capacitorForm,
  dielectricFor,
  MAX_NOTE_LENGTH,
  noteTooLong,
  readCapacitor,
  withKindChosen,
} from '../../data/forms/capacitor';
import { partText } from '../../data/locales/names';
import { stockKey, withStock } from '../../data/saved/junkbox';
import { newRecord, withRecord } from '../../data/saved/records';
import type { CapacitorForm } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import { DielectricChoice } from '../controls/inputs/DielectricChoice';
import { Field } from '../controls/inputs/Field';
import { NumberField } from '../controls/inputs/NumberField';
import { Button } from '../controls/keys/Button';
import { Pair } from '../controls/layout/Pair';
import { type Closable, Sheet } from '../controls/layout/Sheet';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { deleteRecord, updateRecord } from '../state/recordActions';

/** Edits `cap`, or adds a capacitor if there is none. */
export function CapacitorSheet({ cap, onClose }: Closable & { readonly cap?: JunkCap }): ReactNode {
  const words = useWords();
  const { t } = words;
  const app = useAppState();
  const { junkbox, notices, services } = app;
  const first = useRef<TextInput>(null);
  const [form, setForm] = useState(() => capacitorForm(cap));
  const [tried, setTried] = useState(false);
  const change = (changes: Partial<CapacitorForm>): void => setForm((old) => ({ ...old, ...changes }));

  function save(): void {
    const outcome = readCapacitor(form);
    if (outcome.kind !== 'ready') {
      // A half-typed value shows its error once it is left.
      Keyboard.dismiss();
      return setTried(true);
    }
    const stock = outcome.value;
    const name = partText('c', stock.value, words);
    const row = junkbox.store
      .getState()
      .records.find((each) => each.id !== cap?.id && stockKey(each) === stockKey(stock));
    if (row) updateRecord(app, junkbox, cap ? [row, cap] : [row], withStock(row, stock), name);
    else if (cap) updateRecord(app, junkbox, [cap], { ...cap, ...stock }, name);
    else if (junkbox.update(withRecord<JunkCap>({ ...newRecord(services), ...stock })))
      junkbox.whenStored(() => notices.confirm('added', name));
    onClose();
  }

  return (
    <Sheet
      title={t(cap ? 'junkbox.edit' : 'junkbox.add')}
      onClose={onClose}
      holds="numbers"
      firstField={cap ? undefined : first}
    >
      <Pair>
        {(['value', 'quantity'] as const).map((name) => (
          <NumberField
            key={name}
            id={`cap-${name}`}
            label={t(`junkbox.${name}`)}
            entry={form[name]}
            rule={CAPACITOR_RULES[name]}
            onChange={(entry) => change({ [name]: entry })}
            required={tried}
            ref={name === 'value' ? first : undefined}
          />
        ))}
      </Pair>
      <DielectricChoice
        id="dielectric"
        value={dielectricFor(form)}
        onChange={(dielectric) => setForm((old) => withKindChosen(old, dielectric))}
      />
      <Field
        id="cap-note"
        label={t('junkbox.note')}
        value={form.note}
        onChangeText={(note) => change({ note })}
        error={noteTooLong(form.note) ? t('problem.tooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
      />
      <Button testID="cap-save" look="primary" label={t('action.save')} onPress={save} />
      {cap && (
        <Button
          testID="cap-delete"
          look="danger"
          label={t('action.delete')}
          onPress={() => {
            onClose();
            deleteRecord(app, junkbox, cap, partText('c', cap.value, words));
          }}
        />
      )}
    </Sheet>
  );
}
