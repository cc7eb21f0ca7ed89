import { createContext, type PropsWithChildren, type ReactNode, use, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const MARGIN = 8;

/** A field passes its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

/** Scrolls into view as it appears. */
export function Revealed({ children }: PropsWithChildren): ReactNode {
  return (
    <View ref={use(FocusedFieldContext)} collapsable={false}>
      {children}
    </View>
  );
}

interface FormScrollProps {
  readonly className?: string;
  readonly onEditing?: (editing: boolean) => void;
}

/** Scrolls, and keeps the field being edited in view as the keyboard opens or its error appears. */
export function FormScroll({
  children,
  className = 'gap-4 p-4',
  onEditing,
}: PropsWithChildren<FormScrollProps>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const port = useRef({ offset: 0, height: 0 });

  const reveal = useCallback((): void => {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const { offset, height: visible } = port.current;
      const y = Math.min(top, Math.max(offset, top + height + MARGIN - visible));
      if (y !== offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  const track = useCallback(
    (field: View | null): void => {
      focused.current = field;
      onEditing?.(field !== null);
    },
    [onEditing],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      // As a flex box, a browser lays out all of its content again whenever any text in it changes.
      className="web:block"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (port.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        port.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    >
      <View ref={content} collapsable={false} className={`w-full max-w-2xl self-center ${className}`}>
        <FocusedFieldContext value={track}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
