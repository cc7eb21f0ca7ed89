import { createContext, type PropsWithChildren, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** From the first touch of a double tap to the second, and how far apart they may land. */
const DOUBLE_TAP_MS = 450;
const REACH = 20;

interface Guard {
  /** Where the shield stands, while it does. */
  readonly spot: StoreApi<{ x: number; y: number } | undefined>;
  readonly noteTouch: (event: GestureResponderEvent) => false;
  readonly raise: () => void;
}

function createTapGuard(): Guard {
  const spot: Guard['spot'] = createStore(() => undefined);
  let last = { x: 0, y: 0, time: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    spot,
    noteTouch({ nativeEvent: { pageX, pageY } }) {
      last = { x: pageX, y: pageY, time: Date.now() };
      return false;
    },
    raise() {
      const left = last.time + DOUBLE_TAP_MS - Date.now();
      if (left <= 0) return;
      spot.setState(last, true);
      clearTimeout(timer);
      timer = setTimeout(() => spot.setState(undefined, true), left);
    },
  };
}

const GuardContext = createContext<Guard | undefined>(undefined);

/** Gives the way to make a second tap in the place of the last one do nothing. */
export const useShield = (): (() => void) => use(GuardContext)!.raise;

/** For a screen or sheet: when it comes or goes under a finger, a second tap in that place does nothing. */
export function useTapGuard(): void {
  const raise = useShield();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise]);
}

function Shield(): ReactNode {
  const spot = useStore(use(GuardContext)!.spot);
  if (!spot) return null;
  const box = { left: spot.x - REACH, top: spot.y - REACH, width: 2 * REACH, height: 2 * REACH };
  return <View collapsable={false} className="absolute" style={box} />;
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
