import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AREAS, type Area } from '../domain/preferences';
import { AREA_INFO } from '../routes/areas';

export const MORE_TAB = 'more';
export type Tab = Area | typeof MORE_TAB;

export function findAreaByRootScreen(screenName: string | undefined): Area | undefined {
  return AREAS.find((area) => AREA_INFO[area].rootScreen === screenName);
}

/** Returns the area on screen: the current tab, or the area that was opened from More. */
export function getCurrentArea({ state }: BottomTabBarProps): Area | undefined {
  const route = state.routes[state.index];
  if (route?.name !== MORE_TAB) return route?.name as Area | undefined;
  return findAreaByRootScreen(route.state?.routes[1]?.name);
}

/** Returns whether the screen that lists the areas under More is on top. */
export function isMoreScreenShown({ state }: BottomTabBarProps): boolean {
  const route = state.routes[state.index];
  return route?.name === MORE_TAB && !route.state?.index;
}

/** Switches to `tab`. Pressing the current tab again pops its stack to the top. */
export function selectTab({ state, navigation }: BottomTabBarProps, tab: Tab): void {
  const route = state.routes.find(({ name }) => name === tab);
  if (!route) return;
  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  navigation.navigate(tab);
}
