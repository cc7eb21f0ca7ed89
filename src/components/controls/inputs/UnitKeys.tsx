import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { Unit } from '../../../types/values';
import { Txt } from '../content/Txt';
import { IconButton } from '../keys/Button';
import { DISPLAY_TEXT_SCALE } from '../theme';
import { useWords } from '../words';

export const UNIT_KEYS_HEIGHT = 48;

/** The keys of the field being edited. */
interface Keys {
  readonly field: object;
  readonly units: readonly Unit[];
  /** Settles the field, in that unit if one is given, and closes the keypad. */
  readonly end: (unit?: Unit) => void;
}

const KeysContext = createContext<StoreApi<Keys | undefined> | undefined>(undefined);

export const useUnitKeys = (): StoreApi<Keys | undefined> => use(KeysContext)!;

export const useIsEditing = (): boolean => useStore(useUnitKeys(), (keys) => keys !== undefined);

/** Gives its room to the field being edited, `when` room is short. */
export function HiddenWhileEditing({
  when,
  children,
}: PropsWithChildren<{ readonly when: boolean }>): ReactNode {
  return useIsEditing() && when ? null : children;
}

/** Returns a function that ends the current edit. On a phone, touching a slider or key does not blur the field. */
export function useEndEntry(): () => void {
  const keys = useUnitKeys();
  return () => keys.getState()?.end();
}

/** In a browser, pressing a key would first take the focus from the field. */
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** A phone's keypad has no letters. This lays the edited field's units over the foot of its parent. */
export function UnitKeys(): ReactNode {
  const { t } = useWords();
  const keys = useStore(useUnitKeys());
  // Android's Back key hides the keypad, and leaves the field with the focus.
  useEffect(() => {
    const hiding =
      keys && Platform.OS === 'android'
        ? Keyboard.addListener('keyboardDidHide', () => keys.end())
        : undefined;
    return () => hiding?.remove();
  }, [keys]);
  if (!keys) return null;
  return (
    <View
      {...KEEPS_FOCUS}
      role="toolbar"
      aria-label={t('field.units')}
      className="absolute inset-x-0 bottom-0 flex-row justify-end border-t border-edge bg-panel"
      style={{ height: UNIT_KEYS_HEIGHT }}
    >
      {keys.units.map((unit) => (
        <Pressable
          key={unit.symbol}
          testID={`unit-${unit.symbol}`}
          role="button"
          onPress={() => keys.end(unit)}
          className="max-w-32 flex-1 items-center justify-center border-r border-line active:bg-tint"
        >
          <Txt bold ink="accent" maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}>
            {unit.symbol}
          </Txt>
        </Pressable>
      ))}
      <IconButton testID="done" icon="check" label={t('action.done')} onPress={() => keys.end()} />
    </View>
  );
}

/** Joins some fields to their row of keys. The app has one, and each sheet its own. */
export function UnitKeysProvider({ children }: PropsWithChildren): ReactNode {
  const [keys] = useState(() => createStore<Keys | undefined>(() => undefined));
  return <KeysContext value={keys}>{children}</KeysContext>;
}
