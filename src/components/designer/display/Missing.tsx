import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shortedPin } from '../../../data/designer/shortedPin';
import { problemText } from '../../../data/locales/problemText';
import { readField } from '../../../data/values/entry';
import type { DesignerField } from '../../../types/forms';
import { Txt } from '../../controls/content/Txt';
import { Button } from '../../controls/keys/Button';
import { DISPLAY_TEXT_SCALE } from '../../controls/theme';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner } from '../../state/hooks';
import { askFor } from '../fields/askFor';
import { useFieldState } from '../fields/CircuitField';

/** Shown in the graph's place: names the empty or invalid field, says what is wrong, and focuses it on a tap. */
export function Missing({
  kind,
  field,
}: {
  readonly kind: 'invalid' | 'incomplete';
  readonly field: DesignerField;
}): ReactNode {
  const words = useWords();
  const app = useAppState();
  const { label, entry, rule } = useFieldState(field);
  const parsed = readField(entry, rule);
  const pin = useDesigner((form) => shortedPin(form, field));
  const reason =
    parsed.kind === 'problem'
      ? problemText(parsed.problem, rule, words)
      : pin !== undefined && words.t('problem.shortsSupply', { pin });
  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      <Button
        testID={`results-${kind}`}
        look={kind === 'invalid' ? 'danger' : 'plain'}
        label={words.t(`designer.${kind}`, { field: label })}
        onPress={() => askFor(app, field)}
      />
      {reason && (
        <Txt
          testID="results-reason"
          size="small"
          maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}
          className="text-center"
        >
          {reason}
        </Txt>
      )}
    </View>
  );
}
