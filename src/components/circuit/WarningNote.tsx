import type { PropsWithChildren, ReactNode } from 'react';
import { warningText } from '../../data/locales/warningText';
import { kindOfWarning } from '../../data/warnings/warnings';
import type { Circuit } from '../../types/circuit';
import type { Analysis, Warning } from '../../types/timer';
import { Caution } from '../controls/content/Caution';
import { Button } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { useRoutes } from '../state/routes';

interface WarningNoteProps {
  readonly warning: Warning;
  readonly circuit: Circuit;
  readonly testID: string;
}

/** A warning with its advice. Advice to use a transistor leads to the Guide's drawings. */
export function WarningNote({
  warning,
  circuit,
  testID,
  children,
}: PropsWithChildren<WarningNoteProps>): ReactNode {
  const words = useWords();
  const routes = useRoutes();
  return (
    <Caution testID={testID} text={warningText(warning, circuit, words)}>
      {warning.cure?.transistor && (
        <Button
          testID={`${testID}-guide`}
          label={words.t('cure.guide')}
          onPress={() => routes.navigate('guide', { topic: 'load' })}
        />
      )}
      {children}
    </Caution>
  );
}

interface WarningNotesProps extends Pick<Analysis, 'circuit' | 'warnings'> {
  readonly keysFor?: (warning: Warning) => ReactNode;
}

export function WarningNotes({ circuit, warnings, keysFor }: WarningNotesProps): ReactNode {
  return warnings.map((warning, index) => {
    const name = warnings[index - 1]?.code === warning.code ? kindOfWarning(warning) : warning.code;
    return (
      <WarningNote key={name} testID={`warning-${name}`} warning={warning} circuit={circuit}>
        {keysFor?.(warning)}
      </WarningNote>
    );
  });
}
