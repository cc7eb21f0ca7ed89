import type { Palette, Stroke } from '../../types/drawing';

interface PathPaint {
  readonly d: string;
  readonly fill: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly strokeLinejoin: 'round';
  readonly strokeLinecap: 'round';
  readonly opacity?: number;
}

/** A stroke as SVG attributes, for the screen and the PDF alike. */
export const paintOf = ({ d, fill, stroke, width, dash, opacity }: Stroke, palette: Palette): PathPaint => ({
  d,
  fill: fill ? palette[fill] : 'none',
  stroke: stroke && palette[stroke],
  strokeWidth: width,
  strokeDasharray: dash,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
  opacity,
});
