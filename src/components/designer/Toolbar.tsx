import { memo, type ReactNode, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { readDesigner, withModeForm } from '../../data/forms/designer';
import { chipText, defaultName } from '../../data/locales/messages';
import { canSave, designOf, newRecord, withRecord } from '../../data/saved/records';
import { CHIPS } from '../../data/timer/chips';
import type { Circuit } from '../../types/timer';
import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { NameSheet } from '../saved/NameSheet';
import { Txt } from '../controls/Txt';
import { useAppState } from '../state/appState';
import { notify } from '../state/notify';
import { useRoutes } from '../state/routes';
import { useWords } from '../controls/words';
import { ChipSheet } from './ChipSheet';
import { MenuSheet } from './MenuSheet';
import { DISPLAY_TEXT_SCALE } from '../circuit/TraceKey';

export const TOOLBAR_HEIGHT = 48;

type OpenSheet = { readonly kind: 'chip' | 'menu' } | { readonly kind: 'save'; readonly circuit: Circuit };

/** When `collapsed`, the keys give their room to the fields, and an open sheet stays open. */
export const Toolbar = memo(function Toolbar({ collapsed }: { readonly collapsed: boolean }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const { designer, designs, settings, services } = useAppState();
  const chipId = useStore(designer, (form) => form.chipId);
  const chip = useStore(designer, (form) => chipText({ chip: CHIPS[form.chipId], half: form.half }));
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const open = (kind: 'chip' | 'menu'): void => {
    Keyboard.dismiss();
    setSheet({ kind });
  };

  function askToSave(): void {
    const outcome = readDesigner(designer.getState());
    if (outcome.kind !== 'ready') notify('cannotSave');
    else if (!canSave(designs.store.getState(), settings.store.getState().isPro))
      routes.navigate('historyFull');
    else setSheet({ kind: 'save', circuit: outcome.value });
  }

  function save(circuit: Circuit, name: string): void {
    const design = designOf(circuit, designer.getState().series, name, newRecord(services));
    if (!designs.update(withRecord(design))) return;
    designer.setState((form) => withModeForm(form, circuit.mode, { designId: design.id }));
    notify('saved');
  }

  return (
    <>
      {!collapsed && (
        <View className="flex-row items-center px-1" style={{ height: TOOLBAR_HEIGHT }}>
          <Pressable
            testID="chip-picker"
            role="button"
            aria-label={t('chip.choose', { chip })}
            onPress={() => open('chip')}
            className="min-h-11 flex-row items-center gap-1 rounded px-2 active:bg-tint"
          >
            <Txt size="title" bold maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
              {chip}
            </Txt>
            <Icon name="open" ink="accent" />
          </Pressable>
          <Pressable
            testID="save"
            role="button"
            onPress={askToSave}
            className="ml-auto min-h-11 justify-center rounded px-3 active:bg-tint"
          >
            <Txt bold ink="accent" maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
              {t('action.save')}
            </Txt>
          </Pressable>
          <IconButton testID="open-menu" icon="menu" label={t('action.menu')} onPress={() => open('menu')} />
        </View>
      )}
      {sheet?.kind === 'chip' && <ChipSheet chosen={chipId} onClose={close} />}
      {sheet?.kind === 'menu' && <MenuSheet onClose={close} />}
      {sheet?.kind === 'save' && (
        <NameSheet
          title={t('history.saveTitle')}
          name={defaultName(sheet.circuit, words)}
          onSave={(name) => save(sheet.circuit, name)}
          onClose={close}
        />
      )}
    </>
  );
});
