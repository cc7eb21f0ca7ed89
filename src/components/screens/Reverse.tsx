import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { supplyOf } from '../../data/forms/designer';
import { DUTY_RULE, targetField, targetRule, WINDOW_RULE } from '../../data/forms/reverse';
import { setupText } from '../../data/locales/messages';
import { CHIPS } from '../../data/timer/chips';
import { MODES } from '../../data/timer/levels';
import { orE24 } from '../../data/values/series';
import type { Setup } from '../../types/timer';
import { Choice } from '../controls/Choice';
import { FormScroll } from '../controls/FormScroll';
import { NumberField } from '../controls/NumberField';
import { Page } from '../frame/Page';
import { Pair } from '../controls/Pair';
import { Toggle } from '../controls/Toggle';
import { ToDesigner } from '../frame/CircuitPage';
import { Results } from '../reverse/Results';
import { useAppState } from '../state/appState';
import { useWords } from '../controls/words';

const SERIES = ['E12', 'E24'] as const;
const AIMS = ['real', 'formula'] as const;

function Search({ setup }: { readonly setup: Setup }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer, reverse } = useAppState();
  const form = useStore(reverse);
  const designerSeries = useStore(designer, (state) => state.series);
  // A keystroke is drawn first, and the search follows it.
  const searched = useDeferredValue(form);
  const { mode } = setup;
  const target = targetField(mode);

  return (
    <FormScroll className="gap-2 p-4 pt-2">
      <Choice
        id="reverse-mode"
        label={setupText(setup, words)}
        options={MODES}
        value={mode}
        name={(option) => t(`mode.${option}`)}
        onChange={(chosen) => designer.setState({ mode: chosen })}
      />
      <NumberField
        id="reverse-target"
        testID="reverse-target"
        label={t(mode === 'mono' ? 'monoFigure.high' : 'reverse.rate')}
        entry={form[target]}
        rule={targetRule(mode, form[target])}
        onChange={(entry) => reverse.setState({ [target]: entry })}
        required
      />
      <Pair>
        {mode !== 'mono' && (
          <NumberField
            id="reverse-duty"
            testID="reverse-duty"
            label={t('figure.duty')}
            entry={form.duty}
            rule={DUTY_RULE}
            onChange={(duty) => reverse.setState({ duty })}
            required
          />
        )}
        <NumberField
          id="reverse-window"
          testID="reverse-window"
          label={t('reverse.window')}
          entry={form.window}
          rule={WINDOW_RULE}
          onChange={(window) => reverse.setState({ window })}
          required
        />
      </Pair>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <View className="grow">
          <Choice
            id="reverse-series"
            label={t('reverse.series')}
            options={SERIES}
            value={form.series ?? orE24(designerSeries)}
            onChange={(series) => reverse.setState({ series })}
          />
        </View>
        <View className="grow">
          <Choice
            id="reverse-aim"
            label={t('reverse.aim')}
            options={AIMS}
            value={form.aim}
            name={(aim) => t(`answer.${aim}`)}
            onChange={(aim) => reverse.setState({ aim })}
          />
        </View>
      </View>
      <Toggle
        testID="reverse-junkbox"
        label={t('reverse.junkboxOnly')}
        value={form.junkboxOnly}
        onChange={(junkboxOnly) => reverse.setState({ junkboxOnly })}
      />
      <View testID="reverse-results" aria-busy={searched !== form}>
        <Results form={searched} setup={setup} />
      </View>
    </FormScroll>
  );
}

export function Reverse(): ReactNode {
  const { t } = useWords();
  const form = useStore(useAppState().designer);
  const { mode, chipId, half } = form;
  const vcc = supplyOf(form);
  const setup = useMemo(
    () => (vcc === undefined ? undefined : { mode, chip: CHIPS[chipId], half, vcc }),
    [mode, chipId, half, vcc],
  );
  return (
    <Page name="reverse">
      {setup ? <Search setup={setup} /> : <ToDesigner id="needs-circuit" message={t('designer.needed')} />}
    </Page>
  );
}
