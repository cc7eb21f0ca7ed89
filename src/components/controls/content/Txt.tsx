import { type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { unbroken } from '../../../data/values/format';
import { DISPLAY_TEXT_SCALE, FONTS } from '../theme';

const SIZES = {
  caption: 'text-xs',
  small: 'text-sm',
  body: 'text-base',
  title: 'text-lg',
  custom: '',
} as const;

/** The props of small text on the display and the bars. */
export const SMALL = { size: 'caption', maxFontSizeMultiplier: DISPLAY_TEXT_SCALE } as const;

const INKS = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  real: 'text-real',
  caution: 'text-caution',
  danger: 'text-danger',
} as const;

export const TYPE = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  figures: { fontVariant: ['tabular-nums'] },
});

export interface TxtProps extends TextProps {
  readonly size?: keyof typeof SIZES;
  readonly ink?: keyof typeof INKS;
  readonly bold?: boolean;
  /** Digits of equal width, so that a changing number stays still. */
  readonly figures?: boolean;
}

export function Txt({
  size = 'body',
  ink = 'text',
  bold,
  figures,
  className = '',
  style,
  children,
  ...props
}: TxtProps): ReactNode {
  return (
    <Text
      {...props}
      className={`${SIZES[size]} ${INKS[ink]} ${className}`}
      style={[bold ? TYPE.bold : TYPE.regular, figures && TYPE.figures, style]}
    >
      {typeof children === 'string' && props.numberOfLines !== 1 ? unbroken(children) : children}
    </Text>
  );
}

export function Heading(props: TxtProps): ReactNode {
  return <Txt role="heading" aria-level={2} bold {...props} />;
}

export function Hint(props: TextProps): ReactNode {
  return <Txt size="small" ink="muted" {...props} />;
}
