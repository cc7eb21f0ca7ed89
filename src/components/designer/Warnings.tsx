import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rebuiltAs } from '../../data/forms/edits';
import { warningText } from '../../data/locales/warningText';
import { Button } from '../controls/Button';
import { Caution } from '../controls/Caution';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { useResults } from '../state/hooks';

export function Warnings(): ReactNode {
  const words = useWords();
  const { t } = words;
  const app = useAppState();
  const analysis = useResults((results) =>
    results.analysis?.warnings.length ? results.analysis : undefined,
  );

  return (
    analysis && (
      <View className="gap-1 pt-1.5">
        {analysis.warnings.map((warning) => (
          <Caution
            key={warning.code}
            testID={`warning-${warning.code}`}
            text={warningText(warning, analysis.circuit, words)}
          >
            {warning.code === 'trigger-held' &&
              analysis.circuit.topology.heldTriggerCures?.map((cure, index) => (
                <Button
                  key={cure}
                  testID={index === 0 ? 'use-cure' : `use-${cure}`}
                  label={t('designer.useCure', { circuit: t(`circuit.${cure}.name`) })}
                  onPress={() =>
                    replaceCircuit(app, 'moved', t(`circuit.${cure}.name`), (form) => rebuiltAs(form, cure))
                  }
                />
              ))}
          </Caution>
        ))}
      </View>
    )
  );
}
