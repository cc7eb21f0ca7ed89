import { type PropsWithChildren, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider as Controller,
} from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** Preloading can flash the keyboard at launch on iOS. */
export function KeyboardProvider({ children }: PropsWithChildren): ReactNode {
  return <Controller preload={false}>{children}</Controller>;
}

export interface KeyboardScrollProps extends ScrollViewProps {
  readonly ref?: Ref<Pick<ScrollView, 'scrollTo'>>;
  /** Room to keep between the field being edited and the keyboard. */
  readonly clearance: number;
}

/** Keeps the field being edited in view, also when the keyboard makes the views around it shrink. */
export function KeyboardScroll({ ref, clearance, ...props }: KeyboardScrollProps): ReactNode {
  const view = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle(ref, () => view.current!);
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={view}
      bottomOffset={clearance}
      onLayout={() => view.current?.assureFocusedInputVisible()}
    />
  );
}
