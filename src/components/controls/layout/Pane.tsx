import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A box whose size never depends on its content, so that a change inside lays out nothing outside. */
export function Pane({ children, ...box }: ViewProps): ReactNode {
  return (
    <View {...box}>
      <View className="absolute inset-0 web:[contain:strict]">{children}</View>
    </View>
  );
}
