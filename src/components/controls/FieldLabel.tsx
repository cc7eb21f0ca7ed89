import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface FieldLabelProps {
  readonly label: string;
  /** How the field's text was read. A long label gives way to it, so that the field never moves while it is typed in. */
  readonly reading?: { readonly testID: string; readonly text: string };
}

/** About what fits across half a small phone. */
const MOST_CHARACTERS = 18;

export function FieldLabel({ label, reading, children }: PropsWithChildren<FieldLabelProps>): ReactNode {
  const givesWay = reading?.text && label.length > 3 && label.length + reading.text.length > MOST_CHARACTERS;
  return (
    <View className="min-h-5 flex-row items-center gap-x-2">
      {!givesWay && (
        <Txt size="small" bold className={label.length > 3 ? 'shrink' : ''}>
          {label}
        </Txt>
      )}
      {reading?.text ? (
        <Txt
          testID={reading.testID}
          size="small"
          ink="accent"
          bold
          figures
          numberOfLines={1}
          className="max-w-full"
        >
          {reading.text}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}
