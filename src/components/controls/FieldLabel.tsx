import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

export function FieldLabel({ label, children }: PropsWithChildren<{ readonly label: string }>): ReactNode {
  return (
    <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
      <Txt size="small" bold>
        {label}
      </Txt>
      {children}
    </View>
  );
}
