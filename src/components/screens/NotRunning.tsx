import type { ReactNode } from 'react';
import { View } from 'react-native';
import { draftOf } from '../../data/designer/draft';
import { resultsOf } from '../../data/designer/results';
import { faultText, pinText } from '../../data/locales/findingText';
import { setupText } from '../../data/locales/names';
import { checklistOf } from '../../data/measuring/checklist';
import { pinReadings } from '../../data/measuring/pins';
import { triggerVolts } from '../../data/timer/levels';
import { limitCouldStall } from '../../data/warnings/leakage';
import type { PinReading } from '../../types/measuring';
import { WarningNote } from '../circuit/WarningNote';
import { Heading, Hint, Txt } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { Page } from '../frame/Page';
import { useDesigner } from '../state/hooks';

function Pin({ pin }: { readonly pin: PinReading }): ReactNode {
  const words = useWords();
  return (
    <View testID={`pin-${pin.name}`} accessible className="flex-row gap-2 border-b border-line py-1.5">
      <Txt size="small" bold figures className="min-w-20">{`${pin.number} ${pin.name} `}</Txt>
      <Txt size="small" className="flex-1">
        {pinText(pin, words)}
      </Txt>
    </View>
  );
}

export function NotRunning(): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useDesigner((state) => state);
  const { analysis } = resultsOf(form);
  const { circuit, hasVolts } = analysis ? { ...analysis, hasVolts: true } : draftOf(form);
  const warning = analysis?.warnings[0];
  return (
    <Page name="notRunning" subtitle={hasVolts ? setupText(circuit, words) : undefined}>
      <FormScroll typed={false}>
        {checklistOf(circuit, analysis !== undefined && limitCouldStall(circuit)).map(([symptom, faults]) => (
          <View key={symptom} testID={`symptom-${symptom}`} className="gap-1">
            <Heading>{t(`symptom.${symptom}`)}</Heading>
            {faults.map((fault) => (
              <Txt key={fault} testID={`fault-${fault}`} size="small">
                {faultText(fault, circuit, hasVolts ? triggerVolts(circuit) : undefined, words)}
              </Txt>
            ))}
            {symptom === 'hot' && warning && (
              <WarningNote testID="not-running-warning" warning={warning} circuit={circuit} />
            )}
          </View>
        ))}
        <View>
          <Heading>{t('notRunning.pins')}</Heading>
          {hasVolts ? (
            pinReadings(circuit, analysis).map((pin) => <Pin key={pin.name} pin={pin} />)
          ) : (
            <Hint>{t('notRunning.noVolts')}</Hint>
          )}
        </View>
      </FormScroll>
    </Page>
  );
}
