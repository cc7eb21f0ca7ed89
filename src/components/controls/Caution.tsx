import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function Caution({ text, testID }: { readonly text: string; readonly testID?: string }): ReactNode {
  return (
    <View testID={testID} accessible className="flex-row gap-2 rounded border border-caution bg-panel p-3">
      <View className="pt-0.5">
        <Icon name="warning" ink="caution" size={16} />
      </View>
      <Txt size="small" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
