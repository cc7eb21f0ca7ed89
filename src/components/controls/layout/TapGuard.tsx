import { createContext, type PropsWithChildren, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** From the first touch of a double tap to the second, and how far apart they may land. */
const DOUBLE_TAP_MS = 450;
const REACH = 20;

/** How long a phone's keypad takes to close, while the page moves. A browser moves its page by itself. */
const KEYPAD_CLOSING_MS = Platform.OS === 'web' ? 0 : 450;

interface Guard {
  /** The area in which touches are blocked, if any. */
  readonly area: StoreApi<ViewStyle | undefined>;
  readonly noteTouch: (event: GestureResponderEvent) => false;
  readonly raise: () => void;
  readonly keypadCloses: () => void;
  readonly keypadStays: () => void;
}

function createTapGuard(): Guard {
  const area: Guard['area'] = createStore(() => undefined);
  let last = { x: 0, y: 0, time: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const coversAll = (): boolean => area.getState() === StyleSheet.absoluteFill;
  const lower = (): void => area.setState(undefined, true);

  function cover(box: ViewStyle, ms: number): void {
    if (ms <= 0) return;
    area.setState(box, true);
    clearTimeout(timer);
    timer = setTimeout(lower, ms);
  }

  return {
    area,
    noteTouch({ nativeEvent: { pageX, pageY } }) {
      last = { x: pageX, y: pageY, time: Date.now() };
      return false;
    },
    raise() {
      const box = { left: last.x - REACH, top: last.y - REACH, width: 2 * REACH, height: 2 * REACH };
      if (!coversAll()) cover(box, last.time + DOUBLE_TAP_MS - Date.now());
    },
    keypadCloses: () => cover(StyleSheet.absoluteFill, KEYPAD_CLOSING_MS),
    keypadStays() {
      if (coversAll()) lower();
    },
  };
}

const GuardContext = createContext<Guard | undefined>(undefined);

/** Returns a function that briefly blocks touches around the last one, so that a double tap acts once. */
export const useShield = (): (() => void) => use(GuardContext)!.raise;

/** For a field: new touches are ignored while the keypad closes, unless another field keeps it open. */
export const useKeypadGuard = (): Pick<Guard, 'keypadCloses' | 'keypadStays'> => use(GuardContext)!;

/** For a screen or sheet: when it comes or goes under a finger, a second tap in that place does nothing. */
export function useTapGuard(): void {
  const raise = useShield();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise]);
}

/** On Android, gestures pass through a view that has no background. */
const NEARLY_CLEAR = { backgroundColor: '#00000001' };

function Shield(): ReactNode {
  const area = useStore(use(GuardContext)!.area);
  return (
    area && <View testID="shield" collapsable={false} className="absolute" style={[area, NEARLY_CLEAR]} />
  );
}

/** Fills a window, and notes where it is touched. A modal is a window of its own. */
export function Guarded({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={use(GuardContext)!.noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

export function TapGuardProvider({ children }: PropsWithChildren): ReactNode {
  return <GuardContext value={useState(createTapGuard)[0]}>{children}</GuardContext>;
}
