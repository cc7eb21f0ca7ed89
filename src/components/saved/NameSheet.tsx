import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { MAX_NAME_LENGTH, nameProblem, oneLine } from '../../data/values/name';
import { useWords } from '../controls/words';
import { Button } from '../controls/Button';
import { Field, SELECT_ON_FOCUS } from '../controls/Field';
import { Sheet } from '../controls/Sheet';

interface NameSheetProps {
  readonly title: string;
  readonly name: string;
  readonly onSave: (name: string) => void;
  readonly onClose: () => void;
}

export function NameSheet({
  title,
  name,
  onSave,
  onClose,
  children,
}: PropsWithChildren<NameSheetProps>): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState(name);
  const problem = nameProblem(text);
  const save = (): void => {
    if (problem) return;
    onSave(oneLine(text));
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} holdsText>
      <Field
        id="name"
        label={t('history.name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus={SELECT_ON_FOCUS}
        error={
          problem &&
          (problem === 'empty' ? t('problem.noName') : t('problem.tooLong', { limit: MAX_NAME_LENGTH }))
        }
      />
      <Button
        testID="save-confirm"
        look="primary"
        label={t('action.save')}
        disabled={problem !== undefined}
        onPress={save}
      />
      {children}
    </Sheet>
  );
}
