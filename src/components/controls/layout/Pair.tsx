import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fields side by side, or stacked where the screen or the text size leaves too little room. */
export function Pair({ children }: PropsWithChildren): ReactNode {
  const flexBasis = 136 * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {Children.map(children, (child) => child && <View style={{ flexBasis, flexGrow: 1 }}>{child}</View>)}
    </View>
  );
}
