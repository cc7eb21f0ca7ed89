import type { Drawing } from '../../types/drawing';
import { PIN_NAMES } from '../timer/wiring';
import { circle, labelStyle, rectangle } from './shapes';

const [LEFT, RIGHT, TOP, PITCH] = [105, 195, 8, 40];
const name = labelStyle(14, 'accent', true);
const number = labelStyle(14, 'text');

/** The DIP-8 from above. Pins count anticlockwise from the notch. */
export function drawPinout(): Drawing {
  const pins = PIN_NAMES.map((text, index) => ({
    text,
    onLeft: index < 4,
    y: TOP + 32 + PITCH * (index < 4 ? index : 7 - index),
  }));
  return {
    width: 300,
    height: 200,
    strokes: [
      {
        d: pins.map(({ onLeft, y }) => rectangle(onLeft ? LEFT - 16 : RIGHT, y - 7, 16, 14)).join(''),
        fill: 'edge',
      },
      { d: `M${LEFT} ${TOP}h33a12 12 0 0 0 24 0h33v184h-90z`, stroke: 'text', fill: 'tint', width: 1.5 },
      { d: circle([LEFT + 13, TOP + 12], 3), fill: 'text' },
    ],
    labels: pins.flatMap(({ text, onLeft, y }, index) => [
      name(text, onLeft ? LEFT - 24 : RIGHT + 24, y + 5, onLeft ? 'end' : 'start'),
      number(`${index + 1}`, onLeft ? LEFT + 13 : RIGHT - 13, y + 5, 'middle'),
    ]),
  };
}
