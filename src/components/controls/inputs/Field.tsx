import { type ReactNode, type Ref, useState } from 'react';
import { type FocusEvent, Platform, TextInput, type TextInputProps, View } from 'react-native';
import { Txt, TYPE } from '../content/Txt';
import { useKeypadGuard } from '../layout/TapGuard';
import { useAnnouncement } from '../useAnnouncement';
import { FieldLabel } from './FieldLabel';

export interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The input's test ID is `input-<id>` unless one is given, and the error's is `error-<id>`. */
  readonly id: string;
  readonly label: string;
  readonly ref?: Ref<TextInput>;
  readonly error?: string;
  /** How the text was read. */
  readonly echo?: string;
  readonly onEnter?: () => void;
  readonly onLeave?: () => void;
  /** Beside the label, and beside the box. */
  readonly aside?: ReactNode;
  readonly after?: ReactNode;
}

/** The web's own `selectTextOnFocus` comes a moment late, and would swallow a quick first keystroke. */
const selectAtOnce = ({ target }: FocusEvent): void => (target as unknown as HTMLInputElement).select();

const ON_WEB = Platform.OS === 'web';

/** A labelled text box with its error under it. */
export function Field({
  id,
  label,
  error,
  echo = '',
  onEnter,
  onLeave,
  aside,
  after,
  selectTextOnFocus,
  ...props
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const { keypadCloses, keypadStays } = useKeypadGuard();
  useAnnouncement(error && `${label}: ${error}`);
  const border = error ? 'border-danger' : focused ? 'border-accent' : 'border-edge';
  return (
    <View>
      <FieldLabel label={label} echo={{ testID: `reading-${id}`, text: echo }}>
        {aside}
      </FieldLabel>
      <View className="flex-row gap-2">
        <TextInput
          testID={`input-${id}`}
          aria-label={label}
          aria-invalid={error !== undefined}
          disableFullscreenUI
          selectTextOnFocus={selectTextOnFocus && !ON_WEB}
          {...props}
          onFocus={(event) => {
            if (selectTextOnFocus && ON_WEB) selectAtOnce(event);
            setFocused(true);
            keypadStays();
            onEnter?.();
          }}
          onBlur={() => {
            setFocused(false);
            keypadCloses();
            onLeave?.();
          }}
          className={`min-h-11 w-0 min-w-0 flex-1 rounded border px-2.5 py-0 text-[17px] text-text placeholder:text-muted web:outline-none ${border} ${focused ? 'bg-tint' : 'bg-panel'}`}
          style={[TYPE.regular, TYPE.figures]}
        />
        {after}
      </View>
      {error !== undefined && (
        // With no width of its own, it cannot widen the field.
        <View className="flex-row pt-1">
          <Txt testID={`error-${id}`} role="alert" size="small" ink="danger" className="w-0 grow">
            {error}
          </Txt>
        </View>
      )}
    </View>
  );
}
