import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { setupText } from '../../data/locales/messages';
import type { Circuit } from '../../types/timer';
import { Button } from '../controls/Button';
import { FormScroll, Revealed } from '../controls/FormScroll';
import { Hint } from '../controls/Txt';
import { CircuitPage } from '../frame/CircuitPage';
import { useIsPro, useTolerances } from '../state/selectors';
import { useToleranceRun } from '../state/useToleranceRun';
import { useWords } from '../controls/words';
import { RunResults } from '../tolerance/RunResults';
import { ToleranceFields } from '../tolerance/ToleranceFields';
import { Upgrade } from './Upgrade';

function Analysis({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const { t } = words;
  const tolerances = useTolerances();
  const { progress, run, start, cancel } = useToleranceRun(circuit, tolerances);

  return (
    <FormScroll className="gap-2 p-4">
      <Hint>{setupText(circuit, words)}</Hint>
      <ToleranceFields />
      {progress === undefined ? (
        <Button
          testID="tolerance-run"
          look="primary"
          label={t('tolerance.run')}
          disabled={!tolerances}
          className="mt-2"
          onPress={() => {
            Keyboard.dismiss();
            start();
          }}
        />
      ) : (
        <View className="mt-2 flex-row items-center gap-3">
          <View
            testID="tolerance-progress"
            accessible
            role="progressbar"
            aria-label={t('tolerance.progress')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * progress)}
            className="h-2 flex-1 bg-line"
          >
            <View className="h-2 bg-accent" style={{ width: `${100 * progress}%` }} />
          </View>
          <Button testID="tolerance-cancel" label={t('action.cancel')} onPress={cancel} />
        </View>
      )}
      {run && (
        <Revealed>
          <RunResults circuit={circuit} run={run} />
        </Revealed>
      )}
    </FormScroll>
  );
}

/** A free user gets the offer instead, and this screen as soon as they buy. */
export function Tolerance(): ReactNode {
  if (!useIsPro()) return <Upgrade />;
  return <CircuitPage name="tolerance">{({ circuit }) => <Analysis circuit={circuit} />}</CircuitPage>;
}
