import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { circuitFormOf, hasPot } from '../../../data/designer/form';
import { seriesName } from '../../../data/locales/names';
import { SERIES_CHOICES } from '../../../data/values/series';
import type { Topology } from '../../../types/circuit';
import { HalfChoice } from '../../circuit/HalfChoice';
import { Choice } from '../../controls/inputs/Choice';
import { useWords } from '../../controls/words';
import { useDesigner, useEditOwn, useOwn } from '../../state/hooks';
import { ChipOffer } from './ChipOffer';
import { CircuitField } from './CircuitField';
import { MoreParts } from './MoreParts';
import { PotField, ResistorField, WiperField } from './PartFields';
import { PartTuner } from './Tuners';

function SeriesChoice(): ReactNode {
  const words = useWords();
  const editOwn = useEditOwn();
  return (
    <Choice
      id="series"
      className="grow-[1.8] basis-44"
      label={words.t('series.label')}
      options={SERIES_CHOICES}
      value={useOwn('series')}
      name={(option) => seriesName(option, words)}
      onChange={(series) => editOwn({ series })}
    />
  );
}

/** Every input of one circuit, with the parts first. Each follows the store by itself. */
export function Controls({ topology }: { readonly topology: Topology }): ReactNode {
  const { resistors, ownPot } = topology;
  // A wiper is what gets turned, so it comes first. One added just now stays under its pot, so that nothing jumps.
  const withPot = useDesigner((form) => hasPot(form) || circuitFormOf(form).pot.draft !== undefined);
  const [wiperFirst, setWiperFirst] = useState(withPot);
  if (wiperFirst && !withPot) setWiperFirst(false);
  const optional = ownPot?.optional ?? [];
  const fieldsOf = (names: Topology['resistors']): ReactNode =>
    names.map((part) => <ResistorField key={part} part={part} />);
  return (
    <View className="gap-1">
      {wiperFirst && <WiperField />}
      {ownPot && <PotField />}
      {fieldsOf(resistors.filter((part) => !optional.includes(part)))}
      <CircuitField field="c" after={<PartTuner part="c" />} />
      {fieldsOf(optional)}
      <View className="flex-row flex-wrap gap-x-2">
        <View className="grow basis-24">
          <CircuitField field="vcc" />
        </View>
        <SeriesChoice />
      </View>
      <ChipOffer />
      <HalfChoice />
      <MoreParts topology={topology} withWiper={!wiperFirst} />
    </View>
  );
}
