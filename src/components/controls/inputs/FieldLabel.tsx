import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '../content/Txt';

interface FieldLabelProps {
  readonly label: string;
  /** How the field's text was read. A long label gives way to it. */
  readonly echo?: { readonly testID: string; readonly text: string };
}

/** About what fits across half a small phone. */
const MOST_CHARACTERS = 18;

/**
 * The label alone sizes this row. What changes with typing is laid over it, so the box below never moves:
 * Android would select the whole text again, and the next digit would replace it.
 */
export function FieldLabel({ label, echo, children }: PropsWithChildren<FieldLabelProps>): ReactNode {
  const givesWay = echo?.text && label.length > 3 && label.length + echo.text.length > MOST_CHARACTERS;
  return (
    <View className="min-h-5 flex-row items-end">
      <Txt size="small" bold className="shrink" style={{ opacity: givesWay ? 0 : 1 }}>
        {label}
      </Txt>
      <View className={givesWay ? 'absolute inset-0' : 'grow self-stretch'}>
        <View
          className={`absolute bottom-0 right-0 flex-row items-end gap-x-2 ${givesWay ? 'left-0' : 'left-2'}`}
        >
          {echo?.text ? (
            <Txt
              testID={echo.testID}
              size="small"
              ink="accent"
              bold
              figures
              numberOfLines={1}
              className="max-w-full shrink-0"
            >
              {echo.text}
            </Txt>
          ) : null}
          {children}
        </View>
      </View>
    </View>
  );
}
