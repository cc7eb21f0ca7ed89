import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { MAX_NAME_LENGTH, nameProblem, oneLine } from '../../data/values/name';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';
import { Sheet } from '../controls/Sheet';
import { useWords } from '../controls/words';

export interface NameAction {
  readonly testID: string;
  readonly label: string;
  readonly onSave: (name: string) => unknown;
}

interface NameSheetProps {
  readonly title: string;
  readonly name: string;
  /** For the name as typed. The first is the main one, which the return key takes. */
  readonly actionsFor: (name: string) => readonly NameAction[];
  readonly onClose: () => void;
}

export function NameSheet({
  title,
  name,
  actionsFor,
  onClose,
  children,
}: PropsWithChildren<NameSheetProps>): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState(name);
  const input = useRef<TextInput>(null);
  const actions = actionsFor(oneLine(text));
  const problem = nameProblem(text);
  const save = ({ onSave }: NameAction): void => {
    if (problem) return;
    onClose();
    onSave(oneLine(text));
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
