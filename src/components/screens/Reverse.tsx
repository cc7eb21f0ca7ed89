import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FIRST_CIRCUITS, MODES, TOPOLOGIES } from '../../data/circuits/table';
import { setupOf } from '../../data/designer/form';
import { standardCapacitorsFor } from '../../data/designer/rows';
import { readReverse } from '../../data/forms/reverse';
import { WINDOW } from '../../data/forms/rules';
import { setupText } from '../../data/locales/names';
import { capacitorsInStock } from '../../data/saved/records';
import { orE24 } from '../../data/values/series';
import type { Setup } from '../../types/circuit';
import type { ReverseForm } from '../../types/forms';
import type { ResistorSeries } from '../../types/values';
import { AimChoice, DutyField, MainField } from '../circuit/SignalFields';
import { EmptyState } from '../controls/content/EmptyState';
import { Hint } from '../controls/content/Txt';
import { Choice } from '../controls/inputs/Choice';
import { NumberField } from '../controls/inputs/NumberField';
import { Toggle } from '../controls/inputs/Toggle';
import { FormScroll } from '../controls/layout/FormScroll';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { Page } from '../frame/Page';
import { ReverseList } from '../reverse/ReverseList';
import { Unread } from '../saved/Unread';
import { useAppState } from '../state/appState';
import { useDesigner, useOwn } from '../state/hooks';
import { useRoutes } from '../state/routes';

const SERIES = ['E12', 'E24'] as const;

interface FoundProps {
  readonly form: ReverseForm;
  readonly setup: Setup;
  readonly series: ResistorSeries;
}

function Found({ form, setup, series }: FoundProps): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const { junkbox } = useAppState();
  const { records } = useStore(junkbox.store);
  const isRead = useStore(junkbox.isRead);
  const designer = useDesigner((state) => state);
  const capacitors = form.junkboxOnly ? capacitorsInStock(records) : standardCapacitorsFor(designer);
  if (capacitors.length === 0 && !isRead) return <Unread id="empty-junkbox" list={junkbox} />;
  if (capacitors.length === 0) {
    return (
      <EmptyState
        id="empty-junkbox"
        message={t('reverse.emptyJunkbox')}
        action={t('reverse.toJunkbox')}
        onPress={() => routes.navigate('junkbox')}
      />
    );
  }
  const outcome = readReverse(form, setup.topology);
  if (outcome.kind !== 'ready') return <Hint>{t('reverse.fix')}</Hint>;
  return <ReverseList query={{ ...outcome.value, setup, series, capacitors, aim: form.aim }} />;
}

function Search({ setup }: { readonly setup: Setup }): ReactNode {
  const { t } = useWords();
  const { reverse } = useAppState().forms;
  const form = useStore(reverse);
  const designerSeries = useOwn('series');
  const series = form.series ?? orE24(designerSeries);
  const { topology } = setup;

  return (
    <>
      <Pair>
        <MainField id="reverse-target" form={form} topology={topology} onChange={reverse.setState} required />
        {!topology.oneShot && (
          <DutyField
            id="reverse-duty"
            form={form}
            placeholder={t('reverse.anyDuty')}
            onChange={reverse.setState}
          />
        )}
      </Pair>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        <View className="min-w-16 grow">
          <NumberField
            id="reverse-window"
            testID="reverse-window"
            label={t('reverse.window')}
            entry={form.window}
            rule={WINDOW}
            onChange={(window) => reverse.setState({ window })}
            required
          />
        </View>
        <Choice
          id="reverse-series"
          label={t('series.label')}
          options={SERIES}
          value={series}
          onChange={(chosen) => reverse.setState({ series: chosen })}
        />
        <AimChoice id="reverse-aim" value={form.aim} onChange={(aim) => reverse.setState({ aim })} />
      </View>
      <Toggle
        testID="reverse-junkbox"
        label={t('reverse.junkboxOnly')}
        value={form.junkboxOnly}
        onChange={(junkboxOnly) => reverse.setState({ junkboxOnly })}
      />
      <View testID="reverse-results">
        <Found form={form} setup={setup} series={series} />
      </View>
    </>
  );
}

export function Reverse(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer } = useAppState().forms;
  const form = useDesigner((state) => state);
  const setup = setupOf(form, TOPOLOGIES[FIRST_CIRCUITS[form.mode]]);
  return (
    <Page name="reverse" subtitle={setup && setupText(setup, words)}>
      <FormScroll className="gap-1 px-3 pt-2">
        <Choice
          id="reverse-mode"
          label={t('designer.circuit')}
          hideLabel
          options={MODES}
          value={form.mode}
          name={(mode) => t(`mode.${mode}`)}
          onChange={(mode) => designer.amend((state) => ({ ...state, mode }))}
        />
        {setup ? <Search setup={setup} /> : <ToDesigner message={t('reverse.needsSupply')} />}
      </FormScroll>
    </Page>
  );
}
