import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { UNIT_KEYS_HEIGHT } from '../inputs/UnitKeys';
import { KeyboardScroll, type KeyboardScrollProps } from './keyboard';

interface FormScrollProps extends Pick<KeyboardScrollProps, 'ref'> {
  readonly className?: string;
  /** False where there is no number to type, so no room is kept for the unit keys. */
  readonly typed?: boolean;
}

/** Scrolls, and keeps the field being edited clear of the keyboard and the unit keys. */
export function FormScroll({
  ref,
  children,
  className = 'gap-4 p-4',
  typed = true,
}: PropsWithChildren<FormScrollProps>): ReactNode {
  const room = typed ? UNIT_KEYS_HEIGHT : 0;
  return (
    <KeyboardScroll
      ref={ref}
      clearance={room + 4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: room }}
    >
      <View className={`w-full max-w-2xl self-center ${className}`}>{children}</View>
    </KeyboardScroll>
  );
}
