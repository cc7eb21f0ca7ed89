import { memo, type ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { paintOf } from '../../../data/drawings/paint';
import type { Drawing, Label, Palette, Stroke } from '../../../types/drawing';
import { FONTS, usePalette } from '../theme';

// Shapes arrive as flat props, so that one which an edit did not move is not rendered again.
const PaintedStroke = memo(function PaintedStroke({
  palette,
  ...stroke
}: Stroke & { palette: Palette }): ReactNode {
  return <Path testID={stroke.id} {...paintOf(stroke, palette)} />;
});

const PaintedLabel = memo(function PaintedLabel(props: Label & { palette: Palette }): ReactNode {
  const { text, x, y, size, ink, anchor, bold, palette } = props;
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fill={palette[ink]}
      textAnchor={anchor}
      fontFamily={bold ? FONTS.bold : FONTS.regular}
    >
      {text}
    </Text>
  );
});

interface PictureProps {
  readonly drawing: Drawing;
  /** Scales the drawing to this width. */
  readonly width?: number;
}

/** Paints a drawing. Screen readers skip it, so the view around it carries the description. */
export function Picture({ drawing, width = drawing.width }: PictureProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * drawing.height) / drawing.width}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
    >
      {drawing.strokes.map((stroke, index) => (
        <PaintedStroke key={index} {...stroke} palette={palette} />
      ))}
      {drawing.labels.map((label, index) => (
        <PaintedLabel key={index} {...label} palette={palette} />
      ))}
    </Svg>
  );
}
