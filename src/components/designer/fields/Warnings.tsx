import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rebuiltAs } from '../../../data/designer/edits';
import { WarningNotes } from '../../circuit/WarningNote';
import { Button } from '../../controls/keys/Button';
import { useWords } from '../../controls/words';
import { replaceCircuit } from '../../state/actions';
import { useAppState } from '../../state/appState';
import { useResults } from '../../state/hooks';

export function Warnings(): ReactNode {
  const { t } = useWords();
  const app = useAppState();
  const analysis = useResults((results) =>
    results.analysis?.warnings.length ? results.analysis : undefined,
  );

  return (
    analysis && (
      <View className="gap-1 pt-1.5">
        <WarningNotes
          circuit={analysis.circuit}
          warnings={analysis.warnings}
          keysFor={({ code }) =>
            code === 'trigger-held' &&
            analysis.circuit.topology.heldTriggerCures?.map((cure, index) => (
              <Button
                key={cure}
                testID={index === 0 ? 'use-cure' : `use-${cure}`}
                label={t('designer.useCure', { circuit: t(`circuit.${cure}.name`) })}
                onPress={() =>
                  replaceCircuit(app, 'moved', t(`circuit.${cure}.name`), (form) => rebuiltAs(form, cure))
                }
              />
            ))
          }
        />
      </View>
    )
  );
}
