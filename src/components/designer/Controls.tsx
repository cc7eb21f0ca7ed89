import { memo, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { controlRule, supplyOf, supplyRule } from '../../data/forms/designer';
import { seriesName } from '../../data/locales/messages';
import { CHIPS } from '../../data/timer/chips';
import { partsOf } from '../../data/timer/levels';
import { SERIES_CHOICES } from '../../data/values/series';
import type { Mode, PartName } from '../../types/timer';
import { Choice } from '../controls/Choice';
import { NumberField } from '../controls/NumberField';
import { useAppState } from '../state/appState';
import { useWords } from '../controls/words';
import { HalfChoice } from '../circuit/HalfChoice';
import { PartField } from './PartField';
import { PartSlider } from './PartSlider';
import { useModeField } from './useModeField';

function SupplyField(): ReactNode {
  const { designer } = useAppState();
  const chip = useStore(designer, (form) => CHIPS[form.chipId]);
  const entry = useStore(designer, (form) => form.vcc);
  return (
    <NumberField
      id="vcc"
      label="Vcc"
      entry={entry}
      rule={supplyRule(chip)}
      onChange={(vcc) => designer.setState({ vcc })}
    />
  );
}

function ControlField(): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState();
  const chipId = useStore(designer, (form) => form.chipId);
  const vcc = useStore(designer, (form) => form.vcc);
  const rule = useMemo(() => controlRule(CHIPS[chipId], supplyOf({ chipId, vcc })), [chipId, vcc]);
  const [entry, setEntry] = useModeField('pwm', 'vctl');
  return (
    <NumberField
      id="vctl"
      label={t('field.vctl')}
      placeholder={t('field.vctlEmpty')}
      entry={entry}
      rule={rule}
      onChange={setEntry}
    />
  );
}

function Parts({ mode }: { readonly mode: Mode }): ReactNode {
  const series = useStore(useAppState().designer, (form) => form.series);
  const [active, setActive] = useState<PartName>(mode === 'mono' ? 'r1' : 'r2');
  return (
    <>
      {partsOf(mode).map((part) => (
        <PartField key={part} mode={mode} part={part} series={series} onActivate={setActive} />
      ))}
      <PartSlider mode={mode} part={active} series={series} />
    </>
  );
}

/** Every input of one mode. Each field follows the store by itself, so an edit renders only its own field. */
export const Controls = memo(function Controls({ mode }: { readonly mode: Mode }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer } = useAppState();
  const series = useStore(designer, (form) => form.series);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <View className="grow basis-24">
          <SupplyField />
        </View>
        <View className="grow">
          <Choice
            id="series"
            label={t('series.label')}
            options={SERIES_CHOICES}
            value={series}
            name={(option) => seriesName(option, words)}
            onChange={(chosen) => designer.setState({ series: chosen })}
          />
        </View>
      </View>
      <Parts mode={mode} />
      {mode === 'pwm' && <ControlField />}
      <HalfChoice />
    </View>
  );
});
