import { type ReactNode, use, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { FocusedFieldContext } from './FormScroll';
import { Txt, TYPE } from './Txt';

/** On the web the selection comes a moment after focus, and would swallow a quick first keystroke. */
export const SELECT_ON_FOCUS = Platform.OS !== 'web';

export interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The input's test ID is `input-<id>` unless one is given, and the error's is `error-<id>`. */
  readonly id: string;
  readonly label: string;
  readonly error?: string;
  /** Holds the error back while the user is typing. */
  readonly errorOnLeave?: boolean;
  readonly onEnter?: () => void;
  readonly onLeave?: () => void;
  /** Beside the label. */
  readonly aside?: ReactNode;
  /** Inside the box, after the text. */
  readonly suffix?: ReactNode;
  readonly before?: ReactNode;
  readonly after?: ReactNode;
}

/** A labelled text box with its error under it. */
export function Field({
  id,
  label,
  error,
  errorOnLeave,
  onEnter,
  onLeave,
  aside,
  suffix,
  before,
  after,
  ...input
}: FieldProps): ReactNode {
  const track = use(FocusedFieldContext);
  const whole = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const shownError = focused && errorOnLeave ? undefined : error;
  const border = shownError ? 'border-danger' : focused ? 'border-accent' : 'border-edge';

  return (
    <View ref={whole} collapsable={false}>
      <FieldLabel label={label}>{aside}</FieldLabel>
      <View className="flex-row gap-1">
        {before}
        <View
          className={`flex-1 flex-row items-stretch rounded border ${border} ${focused ? 'bg-tint' : 'bg-panel'}`}
        >
          <TextInput
            testID={`input-${id}`}
            aria-label={label}
            aria-invalid={shownError !== undefined}
            returnKeyType="done"
            {...input}
            onFocus={() => {
              setFocused(true);
              track(whole.current);
              onEnter?.();
            }}
            onBlur={() => {
              setFocused(false);
              track(null);
              onLeave?.();
            }}
            className="min-h-11 min-w-0 flex-1 px-3 py-0 text-[17px] text-text placeholder:text-muted web:outline-none"
            style={[TYPE.regular, TYPE.figures]}
          />
          {suffix}
        </View>
        {after}
      </View>
      {shownError !== undefined && (
        <Txt testID={`error-${id}`} role="alert" size="small" ink="danger" className="pt-1">
          {shownError}
        </Txt>
      )}
    </View>
  );
}
