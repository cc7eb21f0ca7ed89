import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface FieldLabelProps {
  readonly label: string;
  /** How the field's text was read. A long label gives way to it, so that the field never moves while it is typed in. */
  readonly echo?: { readonly testID: string; readonly text: string };
}

/** About what fits across half a small phone. */
const MOST_CHARACTERS = 18;

export function FieldLabel({ label, echo, children }: PropsWithChildren<FieldLabelProps>): ReactNode {
  const givesWay = echo?.text && label.length > 3 && label.length + echo.text.length > MOST_CHARACTERS;
  return (
    <View className="min-h-5 flex-row items-end gap-x-2">
      {!givesWay && (
        <Txt size="small" bold className={label.length > 3 ? 'shrink' : ''}>
          {label}
        </Txt>
      )}
      {echo?.text ? (
        <Txt
          testID={echo.testID}
          size="small"
          ink="accent"
          bold
          figures
          numberOfLines={1}
          className="max-w-full"
        >
          {echo.text}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}
