import type { ReactNode } from 'react';
import type { Ink } from '../../../types/drawing';
import { usePalette } from '../theme';
import * as GLYPHS from './glyphs';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  readonly name: IconName;
  readonly ink?: Ink;
  readonly size?: number;
}

export function Icon({ name, ink = 'text', size = 20 }: IconProps): ReactNode {
  // eslint-disable-next-line import/namespace -- TypeScript checks the name.
  const Glyph = GLYPHS[name];
  return <Glyph aria-hidden color={usePalette()[ink]} size={size} />;
}
