import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface CautionProps {
  readonly text: string;
  readonly testID?: string;
}

/** A warning, with any way to act on it under its text. */
export function Caution({ text, testID, children }: PropsWithChildren<CautionProps>): ReactNode {
  return (
    <View testID={testID} className="flex-row gap-2 rounded border border-caution bg-panel px-3 py-2">
      <View className="pt-0.5">
        <Icon name="warning" ink="caution" size={16} />
      </View>
      <View className="flex-1 gap-2">
        <Txt size="small">{text}</Txt>
        {children}
      </View>
    </View>
  );
}
