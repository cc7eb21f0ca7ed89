import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { chipOf, circuitFormOf, circuitIdOf } from '../../data/designer/form';
import { resultsOf } from '../../data/designer/results';
import { chipText } from '../../data/locales/names';
import { roomFor } from '../../data/saved/designs';
import { Icon } from '../controls/content/Icon';
import { Txt } from '../controls/content/Txt';
import { HiddenWhileEditing } from '../controls/inputs/UnitKeys';
import { IconButton } from '../controls/keys/Button';
import type { Closable } from '../controls/layout/Sheet';
import { DISPLAY_TEXT_SCALE, NARROW_WIDTH } from '../controls/theme';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner, useIsPro, useOpenDesign } from '../state/hooks';
import { useRoutes } from '../state/routes';
import { type DisplayRoom, TOOLBAR_HEIGHT } from './room';
import { ChipSheet } from './sheets/ChipSheet';
import { CircuitSheet } from './sheets/CircuitSheet';
import { MenuSheet } from './sheets/MenuSheet';
import { SaveSheet } from './sheets/SaveSheet';

interface PickerProps {
  readonly testID: string;
  readonly label: string;
  readonly text: string;
  readonly narrow: boolean;
  readonly onPress: () => void;
}

function Picker({ label, text, narrow, ...props }: PickerProps): ReactNode {
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      className="min-h-11 shrink flex-row items-center rounded px-1.5 active:bg-tint"
    >
      <Txt
        size="custom"
        ink={narrow ? 'accent' : 'text'}
        bold
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="shrink text-[15px]"
      >
        {text}
      </Txt>
      {!narrow && <Icon name="open" ink="accent" size={16} />}
    </Pressable>
  );
}

function UndoKey(): ReactNode {
  const { t } = useWords();
  const { history, undo } = useAppState().forms.designer;
  const nothing = useStore(history, ({ past }) => past.length === 0);
  const onPress = (): void => {
    undo();
    Keyboard.dismiss();
  };
  return (
    <IconButton
      testID="undo-edit"
      icon="undo"
      label={t('action.undo')}
      disabled={nothing}
      onPress={onPress}
    />
  );
}

/** When `cramped`, the keys give their room to the field being edited, and an open sheet stays open. */
export function Toolbar({ width, cramped }: Pick<DisplayRoom, 'width' | 'cramped'>): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const { forms, designs, notices } = useAppState();
  const [isPro, opened] = [useIsPro(), useOpenDesign()];
  const chip = useDesigner((form) => chipText({ chip: chipOf(form), half: circuitFormOf(form).half }));
  const circuit = t(`circuit.${useDesigner(circuitIdOf)}.name`);
  const [sheet, setSheet] = useState<ReactNode>();
  const narrow = width < NARROW_WIDTH;
  const close = (): void => setSheet(undefined);
  const open = (Opened: (props: Closable) => ReactNode): void => {
    Keyboard.dismiss();
    setSheet(<Opened onClose={close} />);
  };

  function askToSave(): void {
    Keyboard.dismiss();
    // A capacitor is known only once its value has settled.
    forms.designer.amend((form) => form);
    const { analysis } = resultsOf(forms.designer.getState());
    if (!analysis) notices.show('cannotSave');
    else if (!opened && roomFor(designs.store.getState().records, isPro) === 0)
      routes.navigate('historyFull');
    else setSheet(<SaveSheet analysis={analysis} onClose={close} />);
  }

  return (
    <>
      <HiddenWhileEditing when={cramped}>
        <View className="flex-row items-center pl-1.5" style={{ height: TOOLBAR_HEIGHT }}>
          <Picker
            testID="chip-picker"
            label={t('chip.choose', { chip })}
            text={chip}
            narrow={narrow}
            onPress={() => open(ChipSheet)}
          />
          <Picker
            testID="circuit-picker"
            label={t('designer.chooseCircuit', { circuit })}
            text={circuit}
            narrow={narrow}
            onPress={() => open(CircuitSheet)}
          />
          <View className="flex-1" />
          <UndoKey />
          {narrow ? (
            <IconButton testID="save" icon="save" ink="accent" label={t('action.save')} onPress={askToSave} />
          ) : (
            <Pressable
              testID="save"
              role="button"
              onPress={askToSave}
              className="min-h-11 min-w-11 justify-center rounded px-1 active:bg-tint"
            >
              <Txt
                size="custom"
                bold
                ink="accent"
                maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}
                className="text-[15px]"
              >
                {t('action.save')}
              </Txt>
            </Pressable>
          )}
          <IconButton
            testID="open-menu"
            icon="menu"
            label={t('action.menu')}
            onPress={() => open(MenuSheet)}
          />
        </View>
      </HiddenWhileEditing>
      {sheet}
    </>
  );
}
