import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  CAPACITOR_RULES,
  capacitorForm,
  MAX_NOTE_LENGTH,
  noteTooLong,
  readCapacitor,
} from '../../data/forms/capacitor';
import { newRecord, withRecord } from '../../data/saved/records';
import type { CapacitorForm } from '../../types/forms';
import type { JunkCap } from '../../types/saved';
import { Button } from '../controls/Button';
import { DielectricChoice } from '../controls/DielectricChoice';
import { Field } from '../controls/Field';
import { NumberField } from '../controls/NumberField';
import { Pair } from '../controls/Pair';
import { Sheet } from '../controls/Sheet';
import { useAppState } from '../state/appState';
import { deleteWithUndo } from '../state/notify';
import { useWords } from '../controls/words';

/** Edits `cap`, or adds a capacitor if there is none. */
export function CapacitorSheet({
  cap,
  onClose,
}: {
  readonly cap?: JunkCap;
  readonly onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const { junkbox, services } = useAppState();
  const [form, setForm] = useState(() => capacitorForm(cap));
  const [tried, setTried] = useState(false);
  const change = (changes: Partial<CapacitorForm>): void => setForm((old) => ({ ...old, ...changes }));

  function save(): void {
    const outcome = readCapacitor(form);
    if (outcome.kind !== 'ready') {
      // An unfinished field shows its error once it is left.
      Keyboard.dismiss();
      return setTried(true);
    }
    junkbox.update(withRecord<JunkCap>({ ...(cap ?? newRecord(services)), ...outcome.value }));
    onClose();
  }

  return (
    <Sheet title={t(cap ? 'junkbox.edit' : 'junkbox.add')} onClose={onClose} holdsText>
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
            autoFocus={!cap && name === 'value'}
          />
        ))}
      </Pair>
      <DielectricChoice value={form.dielectric} onChange={(dielectric) => change({ dielectric })} />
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
            deleteWithUndo(junkbox, cap);
          }}
        />
      )}
    </Sheet>
  );
}
