import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A line of a list or menu that can be tapped. */
export function Row({ className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      className={`min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-tint ${className}`}
    />
  );
}
