import { createContext, use } from 'react';
import { Platform, useColorScheme, type ViewStyle } from 'react-native';
import { DARK, LIGHT } from '../../data/drawings/palette';
import type { Palette } from '../../types/drawing';

/** Each weight is a family of its own. */
export const FONTS = { regular: 'Inter_400Regular', bold: 'Inter_600SemiBold' } as const;

/** Set where a part of the screen keeps one palette in both themes. */
export const PaletteOverride = createContext<Palette | undefined>(undefined);

/** For what takes a colour as a prop. Class names reach the same colours through CSS variables. */
export function usePalette(): Palette {
  const system = useColorScheme() === 'dark' ? DARK : LIGHT;
  return use(PaletteOverride) ?? system;
}

/** Text on the display and the bars grows less than elsewhere, so that the fields keep their room. */
export const DISPLAY_TEXT_SCALE = 1.3;

/** A screen or column under this many points is narrow, and leaves out what is only an aid. */
export const NARROW_WIDTH = 360;

export const disc = (size: number, backgroundColor: string): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size,
  backgroundColor,
});

/** Lets a browser move or fade a view without painting again what lies under it. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform, opacity' } as ViewStyle });
