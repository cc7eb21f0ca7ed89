import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

/** In the menu's order. */
export const PAGE_NAMES = [
  'waveform',
  'schematic',
  'reverse',
  'tolerance',
  'export',
  'history',
  'junkbox',
  'guide',
  'settings',
  'upgrade',
] as const;

export type PageName = (typeof PAGE_NAMES)[number];

/** `historyFull` is the Upgrade screen, opened by a save that the free tier has no room for. */
export type Routes = Record<'designer' | PageName | 'historyFull', undefined>;

export const useRoutes = (): BottomTabNavigationProp<Routes> =>
  useNavigation<BottomTabNavigationProp<Routes>>();
