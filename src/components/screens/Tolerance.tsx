import { type ReactNode, useRef } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import type { Analysis } from '../../types/timer';
import { WarningNotes } from '../circuit/WarningNote';
import { Button } from '../controls/keys/Button';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { CircuitPage, ToDesigner } from '../frame/CircuitPage';
import { useIsPro, useTolerances } from '../state/hooks';
import { useToleranceRun } from '../state/useToleranceRun';
import { RunResults } from '../tolerance/RunResults';
import { ToleranceFields } from '../tolerance/ToleranceFields';
import { Upgrade } from './Upgrade';

function WorstCase({ analysis: { circuit, warnings, real } }: { readonly analysis: Analysis }): ReactNode {
  const { t } = useWords();
  const cautions = <WarningNotes circuit={circuit} warnings={warnings} />;
  const tolerances = useTolerances(circuit);
  const { progress, run, start, cancel } = useToleranceRun(circuit, tolerances);
  const scroll = useRef<Pick<ScrollView, 'scrollTo'>>(null);
  // Results come into view after a run and on returning, but not when typing happens to bring them back.
  const reveal = useRef(run !== undefined);

  if (real.kind === 'unknown') return <ToDesigner message={`${t('verdict.unknown')}.`} />;
  return (
    <FormScroll ref={scroll} className="gap-2 p-4 pt-2">
      <ToleranceFields circuit={circuit} />
      {!(run && progress === undefined) && cautions}
      {progress === undefined ? (
        <Button
          testID="tolerance-run"
          look="primary"
          label={t('tolerance.run')}
          disabled={!tolerances}
          className="mt-2"
          onPress={() => {
            Keyboard.dismiss();
            reveal.current = true;
            void start();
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
      {run && progress === undefined && (
        <View
          className="gap-2 pt-2"
          onLayout={({ nativeEvent }) => {
            if (reveal.current) scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
            reveal.current = false;
          }}
        >
          {cautions}
          <RunResults circuit={circuit} run={run} />
        </View>
      )}
    </FormScroll>
  );
}

/** A free user gets the offer instead, and this screen as soon as they buy. */
export function Tolerance(): ReactNode {
  return useIsPro() ? <CircuitPage name="tolerance" content={WorstCase} /> : <Upgrade />;
}
