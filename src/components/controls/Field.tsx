import { createContext, memo, type ReactNode, type Ref, use, useRef, useState } from 'react';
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

type Slots = Pick<FieldProps, 'aside' | 'before' | 'suffix' | 'after'> & { readonly input: ReactNode };

const SlotsContext = createContext<Slots | undefined>(undefined);

const Slot = ({ name }: { readonly name: keyof Slots }): ReactNode => use(SlotsContext)![name];

interface FrameProps extends Pick<FieldProps, 'id' | 'label' | 'error'> {
  readonly ref: Ref<View>;
  readonly focused: boolean;
}

/** What changes with each keystroke arrives through slots, so that these views do not render for it. */
const Frame = memo(function Frame({ ref, id, label, error, focused }: FrameProps): ReactNode {
  const border = error ? 'border-danger' : focused ? 'border-accent' : 'border-edge';
  return (
    <View ref={ref} collapsable={false}>
      <FieldLabel label={label}>
        <Slot name="aside" />
      </FieldLabel>
      <View className="flex-row gap-1">
        <Slot name="before" />
        <View
          className={`flex-1 flex-row items-stretch rounded border ${border} ${focused ? 'bg-tint' : 'bg-panel'}`}
        >
          <Slot name="input" />
          <Slot name="suffix" />
        </View>
        <Slot name="after" />
      </View>
      {error !== undefined && (
        <Txt testID={`error-${id}`} role="alert" size="small" ink="danger" className="pt-1">
          {error}
        </Txt>
      )}
    </View>
  );
});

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
  ...props
}: FieldProps): ReactNode {
  const track = use(FocusedFieldContext);
  const whole = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const shownError = focused && errorOnLeave ? undefined : error;

  const input = (
    <TextInput
      testID={`input-${id}`}
      aria-label={label}
      aria-invalid={shownError !== undefined}
      returnKeyType="done"
      {...props}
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
  );
  return (
    <SlotsContext value={{ aside, before, input, suffix, after }}>
      <Frame ref={whole} id={id} label={label} error={shownError} focused={focused} />
    </SlotsContext>
  );
}
