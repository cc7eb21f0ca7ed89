import type { Drawing } from '../../types/drawing';
import type { TraceRole } from '../../types/scope';
import { line } from './shapes';
import { TRACE_STYLES } from './waveform';

/** A short sample of a trace, for a legend. */
export const drawTraceKey = (role: TraceRole): Drawing => ({
  width: 24,
  height: 8,
  strokes: [{ ...TRACE_STYLES[role], d: line(1, 4, 23, 4) }],
  labels: [],
});
