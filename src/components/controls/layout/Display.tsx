import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cssVariables, DARK } from '../../../data/drawings/palette';
import { PaletteOverride } from '../theme';

const DARK_VARIABLES = vars(cssVariables(DARK));

/** The instrument's glass: dark in both themes. */
export function Display({ className = '', children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={DARK_VARIABLES} className={`overflow-hidden bg-glass ${className}`}>
      <PaletteOverride value={DARK}>{children}</PaletteOverride>
    </View>
  );
}
