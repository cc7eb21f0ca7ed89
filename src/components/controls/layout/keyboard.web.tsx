import { Fragment, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import type { KeyboardScrollProps } from './keyboard';

// A browser resizes the page for its keyboard, and scrolls to the field that takes focus.
export const KeyboardProvider = Fragment;
export const KeyboardAvoidingView = View;
export const KeyboardStickyView = View;

export function KeyboardScroll({ ref, clearance, ...props }: KeyboardScrollProps): ReactNode {
  return (
    <ScrollView
      {...props}
      ref={ref as Ref<ScrollView>}
      tabIndex={0}
      // As a flex box, a browser lays out all of its content again whenever any text in it changes.
      className="web:block"
      style={{ scrollPaddingBottom: clearance } as ViewStyle}
      onLayout={() => document.querySelector('input:focus')?.scrollIntoView({ block: 'nearest' })}
    />
  );
}
