import { range } from 'd3-array';
import type { Drawing } from '../../types/drawing';
import { DUAL_PINS, PIN_NAMES } from '../circuits/wiring';
import { circle, labelStyle, rectangle } from './shapes';

const [LEFT, RIGHT, TOP, PITCH] = [105, 195, 8, 32];
const name = labelStyle(14, 'accent', true);
const number = labelStyle(14, 'text');

/** The NE556's pins in order. The two halves share the supply. */
export const DUAL_PIN_NAMES: readonly string[] = range(1, 15).map((pin) => {
  const [inA, inB] = [DUAL_PINS.A.indexOf(pin), DUAL_PINS.B.indexOf(pin)];
  return inA === inB ? PIN_NAMES[inA]! : inA < 0 ? `${PIN_NAMES[inB]} B` : `${PIN_NAMES[inA]} A`;
});

/** A DIP package from above. Pins count anticlockwise from the notch. */
export function drawPinout(names: readonly string[]): Drawing {
  const perSide = names.length / 2;
  const length = PITCH * (perSide + 1);
  const pins = names.map((text, index) => ({
    text,
    onLeft: index < perSide,
    y: TOP + 6 + PITCH * (index < perSide ? index + 1 : names.length - index),
  }));
  return {
    width: 300,
    height: length + 2 * TOP,
    strokes: [
      {
        d: pins.map(({ onLeft, y }) => rectangle(onLeft ? LEFT - 16 : RIGHT, y - 7, 16, 14)).join(''),
        fill: 'edge',
      },
      {
        d: `M${LEFT} ${TOP}h33a12 12 0 0 0 24 0h33v${length}h-90z`,
        stroke: 'text',
        fill: 'tint',
        width: 1.5,
      },
      { d: circle([LEFT + 13, TOP + 12], 3), fill: 'text' },
    ],
    labels: pins.flatMap(({ text, onLeft, y }, index) => [
      name(text, onLeft ? LEFT - 24 : RIGHT + 24, y + 5, onLeft ? 'end' : 'start'),
      number(`${index + 1}`, onLeft ? LEFT + 15 : RIGHT - 15, y + 5, 'middle'),
    ]),
  };
}
