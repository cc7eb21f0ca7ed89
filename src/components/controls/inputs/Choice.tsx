import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Txt } from '../content/Txt';
import { FieldLabel } from './FieldLabel';

interface ChoiceProps<Option extends string> {
  /** Each option's test ID is `<id>-<option>`. */
  readonly id: string;
  readonly label: string;
  readonly options: readonly Option[];
  /** Several, where one choice covers more than one option. */
  readonly value: Option | readonly Option[];
  readonly hideLabel?: boolean;
  readonly className?: string;
  readonly onChange: (option: Option) => void;
  readonly name?: (option: Option) => string;
  /** A second, smaller line. */
  readonly detail?: (option: Option) => string;
}

/** One of a few options, as a row of keys that wraps when it must. */
export function Choice<Option extends string>({
  id,
  label,
  options,
  value,
  hideLabel,
  className,
  onChange,
  name,
  detail,
}: ChoiceProps<Option>): ReactNode {
  const chosen = (option: Option): boolean => [value].flat().some((each) => each === option);
  return (
    <View className={className}>
      {!hideLabel && <FieldLabel label={label} />}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {options.map((option) => (
          <Pressable
            key={option}
            testID={`${id}-${option}`}
            role="radio"
            aria-checked={chosen(option)}
            onPress={() => onChange(option)}
            className={`min-h-11 grow items-center justify-center rounded border px-2 active:opacity-60 ${options.length > 4 ? 'min-w-[30%]' : 'min-w-11'} ${chosen(option) ? 'border-accent bg-tint' : 'border-line bg-panel'}`}
          >
            <Txt size="small" bold={chosen(option)} ink={chosen(option) ? 'accent' : 'text'}>
              {name?.(option) ?? option}
            </Txt>
            {detail && (
              <Txt size="caption" ink="muted">
                {detail(option)}
              </Txt>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}
