import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { problemText } from '../../data/locales/messages';
import { entryOf, readField, textUnder, valueOf } from '../../data/values/entry';
import { formatPart } from '../../data/values/format';
import { snap } from '../../data/values/series';
import type { Entry, FieldRule, Series } from '../../types/values';
import { useWords } from './words';
import { Field, type FieldProps, SELECT_ON_FOCUS } from './Field';
import { Icon } from './Icon';
import { Txt } from './Txt';
import { useStable } from './useStable';

interface NumberFieldProps extends Pick<
  FieldProps,
  'id' | 'testID' | 'label' | 'placeholder' | 'aside' | 'before' | 'after' | 'onEnter' | 'autoFocus'
> {
  readonly entry: Entry;
  readonly rule: FieldRule;
  readonly onChange: (entry: Entry) => void;
  readonly series?: Series;
  /** Whether an empty field is an error. */
  readonly required?: boolean;
}

/** A decimal keypad has no minus sign. */
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

interface UnitKeyProps {
  readonly id: string;
  readonly field: string;
  readonly symbol: string;
  /** The text names a unit of its own. */
  readonly overridden: boolean;
  readonly onPress: () => void;
}

const UnitKey = memo(function UnitKey({ id, field, symbol, overridden, onPress }: UnitKeyProps): ReactNode {
  const { t } = useWords();
  return (
    <Pressable
      testID={`unit-${id}`}
      role="button"
      aria-label={t('field.unit', { field, unit: symbol })}
      onPress={onPress}
      className="min-w-16 flex-row items-center justify-center gap-1 border-l border-line px-2 active:opacity-60"
    >
      <Txt bold ink={overridden ? 'muted' : 'accent'} className={overridden ? 'line-through' : ''}>
        {symbol}
      </Txt>
      <Icon name="cycle" ink="muted" size={14} />
    </Pressable>
  );
});

/** Shows how its text was read, and tidies that text only when the user leaves. */
export const NumberField = memo(function NumberField({
  entry,
  rule,
  onChange,
  series = 'none',
  required,
  aside,
  ...field
}: NumberFieldProps): ReactNode {
  const words = useWords();
  const { style } = words;
  const reading = readField(entry, rule);
  const typed = valueOf(reading);
  const used = typed && snap(typed, series);
  const problem = reading.kind === 'problem' ? reading.problem : undefined;
  const part = (value: number | undefined): string => formatPart(value, rule.quantity, style);
  const text = textUnder(entry, style.mark);
  const { symbol } = entry.unit;
  const readAs = used === typed ? part(used) : `${part(typed)} → ${part(used)}`;
  const selectable = rule.units.length > 1;
  const nextUnit =
    rule.units[(rule.units.findIndex((unit) => unit.symbol === symbol) + 1) % rule.units.length]!;
  const selectNextUnit = useStable(() => onChange({ ...entry, unit: nextUnit }));

  return (
    <Field
      {...field}
      value={text}
      onChangeText={(changed) => onChange({ ...entry, text: changed, mark: style.mark })}
      onLeave={() => reading.kind === 'value' && onChange(entryOf(used, entry.unit, reading.unit))}
      error={
        problem || (required && reading.kind === 'empty') ? problemText(problem, rule, words) : undefined
      }
      errorOnLeave={!problem || problem.code === 'unfinished'}
      keyboardType={rule.min < 0 || rule.quantity === 'temperature' ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      selectTextOnFocus={SELECT_ON_FOCUS}
      aside={
        <>
          {typed !== undefined && (selectable || readAs !== `${text} ${symbol}`.trim()) && (
            <Txt testID={`reading-${field.id}`} size="small" ink="accent" bold figures>
              {readAs}
            </Txt>
          )}
          {aside}
        </>
      }
      suffix={
        selectable ? (
          <UnitKey
            id={field.id}
            field={field.label}
            symbol={symbol}
            overridden={reading.kind === 'value' && reading.unit.symbol !== symbol}
            onPress={selectNextUnit}
          />
        ) : (
          <View className="justify-center pr-3">
            <Txt size="small" ink="muted">
              {symbol}
            </Txt>
          </View>
        )
      }
    />
  );
});
