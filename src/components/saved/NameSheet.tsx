import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { MAX_NAME_LENGTH, nameProblem, oneLine } from '../../data/values/designName';
import type { Design } from '../../types/saved';
import { Hint } from '../controls/content/Txt';
import { Field } from '../controls/inputs/Field';
import { Button } from '../controls/keys/Button';
import { type Closable, Sheet } from '../controls/layout/Sheet';
import { useAnnouncement } from '../controls/useAnnouncement';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

export interface NameAction {
  readonly testID: string;
  readonly label: string;
  readonly onSave: (name: string) => unknown;
}

interface NameSheetProps extends Closable {
  readonly title: string;
  readonly name: string;
  /** The saved design that is being renamed or saved again, and what to say while it keeps its name. */
  readonly own?: Design;
  readonly ownNameHint?: string;
  /** For the name as typed. The first is the main one, which the return key takes. */
  readonly actionsFor: (name: string) => readonly NameAction[];
}

export function NameSheet({
  title,
  name,
  own,
  ownNameHint,
  actionsFor,
  onClose,
  children,
}: PropsWithChildren<NameSheetProps>): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState(name);
  const input = useRef<TextInput>(null);
  const typed = oneLine(text);
  const actions = actionsFor(typed);
  const inUse = useStore(useAppState().designs.store, ({ records }) =>
    records.some((design) => design.name.toLowerCase() === typed.toLowerCase() && design.id !== own?.id),
  );
  const hint = inUse ? t('history.nameInUse') : typed === own?.name ? ownNameHint : undefined;
  useAnnouncement(hint);
  const problem = nameProblem(text);
  const save = ({ onSave }: NameAction): void => {
    if (problem) return;
    onClose();
    onSave(typed);
  };
  return (
    <Sheet title={title} onClose={onClose} holds="text" firstField={input}>
      <Field
        ref={input}
        id="name"
        label={t('history.name')}
        value={text}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={() => save(actions[0]!)}
        selectTextOnFocus
        error={
          problem &&
          (problem === 'empty' ? t('problem.noName') : t('problem.tooLong', { limit: MAX_NAME_LENGTH }))
        }
      />
      {hint !== undefined && (
        <Hint testID="name-in-use" role="status">
          {hint}
        </Hint>
      )}
      {actions.map((action, index) => (
        <Button
          key={action.testID}
          testID={action.testID}
          look={index === 0 ? 'primary' : 'plain'}
          label={action.label}
          disabled={problem !== undefined}
          onPress={() => save(action)}
        />
      ))}
      {children}
    </Sheet>
  );
}
