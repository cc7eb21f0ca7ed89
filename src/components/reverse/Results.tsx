import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { withCircuit } from '../../data/forms/designer';
import { readReverse } from '../../data/forms/reverse';
import { valuesInStock } from '../../data/saved/records';
import { reverseSearch, STOCK_CAPACITORS } from '../../data/timer/reverseSearch';
import { orE24 } from '../../data/values/series';
import type { ReverseForm } from '../../types/forms';
import type { Circuit, Setup } from '../../types/timer';
import { Caution } from '../controls/Caution';
import { EmptyState } from '../controls/EmptyState';
import { Hint } from '../controls/Txt';
import { useAppState } from '../state/appState';
import { useRoutes } from '../state/routes';
import { useWords } from '../controls/words';
import { ResultRow } from './ResultRow';

export const Results = memo(function Results({
  form,
  setup,
}: {
  readonly form: ReverseForm;
  readonly setup: Setup;
}): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const { designer, junkbox } = useAppState();
  const stock = useStore(junkbox.store);
  const designerSeries = useStore(designer, (state) => state.series);

  const capacitors = form.junkboxOnly ? valuesInStock(stock) : STOCK_CAPACITORS;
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
  const outcome = readReverse(form, setup.mode);
  if (outcome.kind !== 'ready') return <Hint>{t(`designer.${outcome.kind}`)}</Hint>;

  const series = form.series ?? orE24(designerSeries);
  const { rows, inWindow } = reverseSearch({ ...outcome.value, setup, series, capacitors, aim: form.aim });
  const load = (circuit: Circuit): void => {
    // A coarser series would snap the row to other values.
    designer.setState((state) => withCircuit(state, circuit, state.series === 'none' ? 'none' : series));
    routes.navigate('designer');
  };

  return (
    <View className="gap-2">
      {inWindow ? (
        <Hint>{t('reverse.hint')}</Hint>
      ) : (
        <Caution testID="reverse-none" text={t('reverse.none')} />
      )}
      {rows.map((row, rank) => (
        <ResultRow
          key={rank}
          row={row}
          inWindow={inWindow}
          addsDiode={row.circuit.mode !== setup.mode}
          onPress={() => load(row.circuit)}
        />
      ))}
    </View>
  );
});
