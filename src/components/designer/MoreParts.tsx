import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { dielectricFor } from '../../data/forms/capacitor';
import { circuitFormOf, entryAt, hasPot } from '../../data/forms/designer';
import { withDielectric, withOwn } from '../../data/forms/edits';
import { refOf } from '../../data/timer/parts';
import type { Topology } from '../../types/circuit';
import type { DesignerForm } from '../../types/forms';
import { Choice } from '../controls/Choice';
import { DielectricChoice } from '../controls/DielectricChoice';
import { Icon } from '../controls/Icon';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';
import { optionalFields } from './askFor';
import { CircuitField } from './CircuitField';
import { PotField, WiperField } from './PartFields';
import { LevelTuner } from './Tuners';
import { Warnings } from './Warnings';

interface MorePartsProps {
  readonly topology: Topology;
  readonly withWiper: boolean;
}

function SeriesPot({ topology, withWiper }: MorePartsProps): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const fitted = useDesigner(hasPot);
  const potOn = useDesigner((form) => circuitFormOf(form).potOn);
  return (
    <>
      <PotField optional />
      {fitted && withWiper && <WiperField />}
      {topology.resistors.length > 1 && (
        <Choice
          id="pot"
          label={t('designer.potOn')}
          options={topology.resistors}
          value={potOn}
          name={(resistor) => refOf(resistor, topology)}
          onChange={(chosen) => designer.setState((form) => withOwn(form, { potOn: chosen }))}
        />
      )}
    </>
  );
}

function KindChoice(): ReactNode {
  const { designer } = useAppState().forms;
  const value = useDesigner((form) => dielectricFor(circuitFormOf(form).c, circuitFormOf(form).dielectric));
  return (
    <DielectricChoice
      id="kind"
      value={value}
      onChange={(kind) => designer.setState((form) => withDielectric(form, kind))}
    />
  );
}

const anyInUse = (form: DesignerForm, topology: Topology): boolean =>
  optionalFields(topology).some((field) => field !== 'wiper' && entryAt(form, field).text !== '');

/**
 * The optional parts, behind one row. It stays open through clearing the last of them.
 * The warnings come as high as they can while staying under every field, so that none moves as they come and go.
 */
export function MoreParts({ topology, withWiper }: MorePartsProps): ReactNode {
  const { t } = useWords();
  const { store } = useAppState().view;
  const inUse = useDesigner((form) => anyInUse(form, topology));
  const [everUsed, setEverUsed] = useState(inUse);
  if (inUse && !everUsed) setEverUsed(true);
  const open = useStore(store, ({ moreOpen }) => moreOpen) ?? everUsed;

  return (
    <View className="gap-1">
      {!open && <Warnings />}
      <Pressable
        testID="more"
        role="button"
        aria-expanded={open}
        onPress={() => store.setState({ moreOpen: !open })}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <Txt size="small" ink="accent" bold className="shrink">
          {t(topology.ownPot ? 'designer.moreWithoutPot' : 'designer.more')}
        </Txt>
        <Icon name={open ? 'fold' : 'open'} ink="accent" size={18} />
      </Pressable>
      {open && (
        <>
          {!topology.ownPot && <SeriesPot topology={topology} withWiper={withWiper} />}
          <CircuitField field="vctl" placeholder={t('field.vctlEmpty')} after={<LevelTuner field="vctl" />} />
          {topology.oneShot && <CircuitField field="trigger" placeholder={t('field.triggerEmpty')} />}
          <KindChoice />
          <Warnings />
        </>
      )}
    </View>
  );
}
