import type { Palette } from '../../types/drawing';

/** Every text ink keeps a contrast of 4.5 on page, panel, glass and tint. The PDF uses this one too. */
export const LIGHT: Palette = {
  page: '#EDF0F2',
  panel: '#FFFFFF',
  glass: '#FFFFFF',
  line: '#D3DADE',
  edge: '#7A8890',
  text: '#11191D',
  muted: '#4C5B63',
  accent: '#00677A',
  onAccent: '#FFFFFF',
  tint: '#D9EFF3',
  real: '#6234B5',
  caution: '#874900',
  danger: '#B3261E',
};

/** The instrument's display is dark in both themes, so it always takes this one. */
export const DARK: Palette = {
  page: '#151C20',
  panel: '#1F292E',
  glass: '#060B0E',
  line: '#2A363C',
  edge: '#6E7E87',
  text: '#E8F0F3',
  muted: '#9FB0B8',
  accent: '#3FD8EE',
  onAccent: '#04222A',
  tint: '#12343C',
  real: '#CDAEFF',
  caution: '#FFBE5C',
  danger: '#FF958C',
};

export const cssVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([ink, colour]) => [`--${ink}`, colour]));
