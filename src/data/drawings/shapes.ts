import type { Ink, Label, Point } from '../../types/drawing';

const rounded = (coordinate: number): number => Math.round(coordinate * 100) / 100;

export function polyline(points: readonly Point[]): string {
  let d = '';
  for (const point of points) d += `${d ? 'L' : 'M'}${rounded(point[0])} ${rounded(point[1])}`;
  return d;
}

export const line = (x1: number, y1: number, x2: number, y2: number): string =>
  `M${rounded(x1)} ${rounded(y1)}L${rounded(x2)} ${rounded(y2)}`;

export const rectangle = (x: number, y: number, width: number, height: number): string =>
  `M${rounded(x)} ${rounded(y)}h${rounded(width)}v${rounded(height)}h${rounded(-width)}z`;

export const circle = ([x, y]: Point, radius: number): string =>
  `M${rounded(x - radius)} ${rounded(y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** A little over Inter's average width, for keeping labels apart. */
export const textWidth = (text: string, size: number): number => text.length * size * 0.6;

export const labelStyle =
  (size: number, ink: Ink, bold?: boolean) =>
  (text: string, x: number, y: number, anchor: Label['anchor'] = 'start'): Label => ({
    text,
    x: rounded(x),
    y: rounded(y),
    size,
    ink,
    anchor,
    bold,
  });
