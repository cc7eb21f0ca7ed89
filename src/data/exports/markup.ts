import { escape } from 'html-escaper';
import type { Drawing } from '../../types/drawing';
import { paintOf } from '../drawings/paint';
import { LIGHT } from '../drawings/palette';

/** HTML that is safe to embed. A plain string is always text. */
export interface Markup {
  readonly html: string;
}

type Content = Markup | string | number | false | undefined | readonly Content[];

function render(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'html' in content ? content.html : content.map(render).join('');
}

export const markup = (strings: TemplateStringsArray, ...values: Content[]): Markup => ({
  html: strings.reduce((sofar, text, index) => sofar + render(values[index - 1]) + text),
});

const attributes = (values: object): Markup[] =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);

export function svgOf({ width, height, strokes, labels }: Drawing): Markup {
  const paths = strokes.map((stroke) => markup`<path${attributes(paintOf(stroke, LIGHT))}/>`);
  const texts = labels.map(({ text, x, y, size, ink, anchor, bold }) => {
    const paint = {
      x,
      y,
      fontSize: size,
      fill: LIGHT[ink],
      textAnchor: anchor,
      fontWeight: bold ? 600 : 400,
    };
    return markup`<text${attributes(paint)}>${text}</text>`;
  });
  return markup`<svg viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${paths}${texts}</svg>`;
}
