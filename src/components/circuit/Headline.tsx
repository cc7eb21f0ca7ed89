import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Hint, Txt } from '../controls/content/Txt';

interface HeadlineProps {
  readonly testID: string;
  readonly label: string;
  readonly figure: string;
}

/** The real-parts figure that a screen leads with, and a line about it. */
export function Headline({ testID, label, figure, children }: PropsWithChildren<HeadlineProps>): ReactNode {
  return (
    <View accessible>
      <Hint>{label}</Hint>
      <Txt
        testID={testID}
        size="custom"
        ink="real"
        bold
        figures
        numberOfLines={1}
        className="text-[26px] leading-8"
      >
        {figure}
      </Txt>
      {children}
    </View>
  );
}
