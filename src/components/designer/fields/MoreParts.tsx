import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { entryAt, hasPot } from '../../../data/designer/form';
import { OPTIONAL_INPUTS, optionalInputsOf } from '../../../data/forms/optionalInputs';
import { fieldLabel } from '../../../data/locales/names';
import type { Words } from '../../../data/locales/words';
import { refOf } from '../../../data/parts/timingParts';
import type { OptionalInput, Topology } from '../../../types/circuit';
import type { DesignerForm } from '../../../types/forms';
import { Icon } from '../../controls/content/Icon';
import { Txt } from '../../controls/content/Txt';
import { Choice } from '../../controls/inputs/Choice';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner, useEditOwn, useOwn, useView } from '../../state/hooks';
import { optionalFields } from './askFor';
import { CircuitField } from './CircuitField';
import { KindPicker } from './KindPicker';
import { LoadFields } from './LoadFields';
import { PotField, WiperField } from './PartFields';
import { SliderEnds } from './SliderEnds';
import { LevelTuner } from './Tuners';
import { Warnings } from './Warnings';

interface MorePartsProps {
  readonly topology: Topology;
  readonly withWiper: boolean;
}

function SeriesPot({ topology, withWiper }: MorePartsProps): ReactNode {
  const { t } = useWords();
  const editOwn = useEditOwn();
  const fitted = useDesigner(hasPot);
  const potOn = useOwn('potOn');
  return (
    <>
      <PotField optional />
      {fitted && withWiper && <WiperField />}
      {fitted && topology.resistors.length > 1 && (
        <Choice
          id="pot"
          label={t('designer.potOn')}
          options={topology.resistors}
          value={potOn}
          name={(resistor) => refOf(resistor, topology)}
          onChange={(chosen) => editOwn({ potOn: chosen })}
        />
      )}
    </>
  );
}

function OptionalField({ name }: { readonly name: OptionalInput }): ReactNode {
  const { t } = useWords();
  if (name === 'load') return null;
  const { restsAt } = OPTIONAL_INPUTS[name];
  return (
    <View>
      <CircuitField
        field={name}
        placeholder={t(`field.${name}Empty`)}
        after={restsAt && <LevelTuner field={name} restsAt={restsAt} />}
      />
      {name === 'vctl' && <SliderEnds field={name} />}
    </View>
  );
}

const namesInUse = (form: DesignerForm, topology: Topology, words: Words): string =>
  optionalFields(topology)
    .filter((field) => field !== 'wiper' && entryAt(form, field).text !== '')
    .map((field) =>
      (field === 'pot'
        ? words.t('field.pot')
        : field === 'load'
          ? words.t('part.load')
          : fieldLabel(field, topology, words)
      ).toLowerCase(),
    )
    .join(', ');

/**
 * The folding section of optional parts. It stays open when the last of them is cleared.
 * Warnings go below the last visible field, so that no field moves when one appears.
 */
export function MoreParts({ topology, withWiper }: MorePartsProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { store } = useAppState().view;
  const inUse = useDesigner((form) => namesInUse(form, topology, words));
  const [everUsed, setEverUsed] = useState(inUse !== '');
  if (inUse && !everUsed) setEverUsed(true);
  const open = useView(({ moreOpen }) => moreOpen) ?? everUsed;

  return (
    <View className="gap-1">
      {!open && <Warnings />}
      <View className="flex-row gap-3">
        <Pressable
          testID="more"
          role="button"
          aria-expanded={open}
          onPress={() => store.setState({ moreOpen: !open })}
          className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
        >
          <Txt size="small" ink="accent" bold className="shrink">
            {inUse && !open
              ? t('designer.inUse', { parts: inUse })
              : t(topology.ownPot ? 'designer.moreWithoutPot' : 'designer.more')}
          </Txt>
          <Icon name={open ? 'fold' : 'open'} ink="accent" size={18} />
        </Pressable>
        <KindPicker />
      </View>
      {open && (
        <>
          <LoadFields />
          {!topology.ownPot && <SeriesPot topology={topology} withWiper={withWiper} />}
          {optionalInputsOf(topology).map((name) => (
            <OptionalField key={name} name={name} />
          ))}
          <Warnings />
        </>
      )}
    </View>
  );
}
