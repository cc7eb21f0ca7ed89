import type { Point } from '../../types/drawing';
import type { WiredPart } from '../../types/wiring';
import type { PartPlace } from './schematicLayout';
import { line } from './shapes';

/** ANSI symbols, upright, with their leads. */
export function partSymbol(part: WiredPart, { x, top, bottom }: PartPlace): string {
  const y = (top + bottom) / 2;
  const leads = (half: number): string => line(x, top, x, y - half) + line(x, y + half, x, bottom);
  switch (part.kind) {
    case 'resistor':
      return `${leads(21)}M${x} ${y - 21}l7 3.5l-14 7l14 7l-14 7l14 7l-14 7l7 3.5`;
    case 'diode':
      return `${leads(7)}M${x - 8} ${y - 7}h16l-8 14zM${x - 8} ${y + 7}h16`;
    case 'capacitor': {
      const curvedWithPlus = `M${x - 12} ${y + 8}q12 -8 24 0M${x + 8} ${y - 13}h8m-4 -4v8`;
      return (
        leads(4) +
        line(x - 12, y - 4, x + 12, y - 4) +
        (part.polarised ? curvedWithPlus : line(x - 12, y + 4, x + 12, y + 4))
      );
    }
  }
}

export const groundSymbol = ([x, y]: Point): string => `M${x - 11} ${y}h22m-18 5h14m-10 5h6`;

export const supplySymbol = ([x, y]: Point): string => `M${x} ${y}v-16m-9 0h18`;
