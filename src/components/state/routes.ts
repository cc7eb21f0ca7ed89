import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { Strings } from '../../data/locales/languages';

export type PageName = keyof Strings['screen'];

/** `historyFull` is the Upgrade screen, opened by a save that the free tier has no room for. */
export type Routes = Record<'designer' | Exclude<PageName, 'guide'> | 'historyFull', undefined> & {
  guide: { readonly topic?: 'load' } | undefined;
};

type Navigation = BottomTabNavigationProp<Routes>;

export const useRoutes = (): Navigation => useNavigation<Navigation>();

/** Goes to the Designer and forgets the way there, so that Back does not return to a finished job. */
export function goHome(routes: Navigation): void {
  const state = routes.getState();
  routes.reset({
    ...state,
    index: 0,
    history: [{ type: 'route', key: state.routes[0]!.key }],
  } as typeof state);
}
