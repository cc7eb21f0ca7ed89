import type { Drawing, Ink, Stroke } from '../../types/drawing';
import type { Answer } from '../../types/timer';
import { line, rectangle } from './shapes';

export const ANSWER_INKS = { formula: 'accent', real: 'real' } as const;

/** The lead is solid and the other dashed, so that colour alone never tells them apart. */
export const traceStyle = (answer: Answer, leads: boolean): Omit<Stroke, 'd'> => ({
  stroke: ANSWER_INKS[answer],
  ...(leads ? { width: 2 } : { width: 1.5, dash: '5 3' }),
});

export const BAND_STYLE: Omit<Stroke, 'd'> = { fill: 'muted', opacity: 0.3 };

const key = (stroke: Stroke): Drawing => ({ width: 24, height: 8, strokes: [stroke], labels: [] });

/** Short samples, for a legend. */
export const drawTraceKey = (answer: Answer, leads: boolean): Drawing =>
  key({ ...traceStyle(answer, leads), d: line(1, 4, 23, 4) });

export const drawLineKey = (stroke: Ink, dash?: string): Drawing =>
  key({ stroke, dash, width: 1.5, d: line(1, 4, 23, 4) });

export const BAND_KEY = key({ ...BAND_STYLE, d: rectangle(1, 0, 22, 8) });
