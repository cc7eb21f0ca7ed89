import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { Size } from '../../../types/drawing';

/** A view's size from its `onLayout`. Until that arrives, a guess made from the window's. */
export function useSize(guess: (window: Size) => Size): [Size, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [size, setSize] = useState(() => guess(window));
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    // A hidden view measures zero.
    if (width > 0) setSize((old) => (old.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
