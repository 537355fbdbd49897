import {
  CommonActions,
  NavigationContext,
  NavigationRouteContext,
  useRoute,
  type NavigationProp,
  type ParamListBase,
  type RouteProp,
  type StackNavigationState,
} from '@react-navigation/native';
import compact from 'lodash/compact';
import { createContext, use, useMemo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Area } from '../domain/preferences';
import { NavigatorContext, useNavigator } from '../routes/NavigatorContext';
import type { ListParameters } from '../routes/recordParameters';
import type { ScreenName } from '../routes/screens';
import { ListPaneContext, RootRouteKeysContext } from '../ui/Screen';
import { useIsWideWindow } from '../ui/theme/useTheme';
import { buildNavigator, isSheet } from './createNavigator';
import { STACK_SCREENS, type RouteComponent } from './features';
import { SelectionPrompt } from './SelectionPrompt';
import { findAreaByRootScreen } from './tabs';
import { useHasListPane } from './useHasListPane';

type Route = RouteProp<ParamListBase>;

/** The route that the list pane shows, with its area. */
const SplitContext = createContext<{ listRouteKey: string; area: Area } | null>(null);

/** Wraps `Component` so that, while the list pane shows its route, the stack shows a prompt instead. */
export function withListPane(Component: RouteComponent): ComponentType {
  return function StackScreen() {
    const route = useRoute();
    const split = use(SplitContext);
    return split?.listRouteKey === route.key ? (
      <SelectionPrompt area={split.area} />
    ) : (
      <Component route={route} />
    );
  };
}

interface ListPaneProps {
  route: Route;
  navigation: NavigationProp<ParamListBase>;
  selectedId: string | null;
}

function ListPane({ route, navigation, selectedId }: ListPaneProps) {
  const { openScreen } = useNavigator();
  const navigator = useMemo(
    () =>
      buildNavigator((name, params) => {
        if (isSheet(name)) return openScreen(name as ScreenName, params as never);
        navigation.dispatch((state) => {
          const routes = [
            ...state.routes.slice(0, state.routes.findIndex(({ key }) => key === route.key) + 1),
            { name, params },
          ];
          return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
        });
      }),
    [navigation, openScreen, route.key],
  );
  const pane = useMemo(() => ({ selectedId }), [selectedId]);
  const ListScreen = STACK_SCREENS[route.name];
  const list = useMemo(() => ListScreen && <ListScreen route={route} />, [ListScreen, route]);
  return (
    <View style={styles.listPane}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <NavigatorContext value={navigator}>
            <ListPaneContext value={pane}>{list}</ListPaneContext>
          </NavigatorContext>
        </NavigationRouteContext>
      </NavigationContext>
    </View>
  );
}

interface SplitViewProps {
  state: StackNavigationState<ParamListBase>;
  descriptors: Record<string, { navigation: NavigationProp<ParamListBase> }>;
  /** The stack. It keeps its position in the tree, so that a resize keeps its screens. */
  children: ReactNode;
}

/** In a wide window, shows an area's list beside its stack. */
export function SplitView({ state, descriptors, children }: SplitViewProps) {
  const listIndex = state.routes[0]?.name === 'More' ? 1 : 0;
  const listRoute = state.routes[listIndex];
  const detailRoute = state.routes[listIndex + 1];
  const area = findAreaByRootScreen(listRoute?.name);
  const hasListPane = useHasListPane(
    area,
    listRoute?.params as ListParameters,
    detailRoute !== undefined,
  );
  const listRouteKey = hasListPane ? listRoute?.key : undefined;
  const split = useMemo(
    () => (listRouteKey && area ? { listRouteKey, area } : null),
    [listRouteKey, area],
  );
  const navigation = listRouteKey && descriptors[listRouteKey]?.navigation;
  const { id: selectedId = null } = (detailRoute?.params ?? {}) as { id?: string };
  const areaRootKey = useIsWideWindow() && area ? listRoute?.key : undefined;
  const detailRootKey = listRouteKey && detailRoute?.key;
  const rootRouteKeys = useMemo(
    () => compact([areaRootKey, detailRootKey]),
    [areaRootKey, detailRootKey],
  );

  return (
    <View style={styles.container}>
      {listRoute && navigation ? (
        <ListPane
          key={listRoute.key}
          route={listRoute}
          navigation={navigation}
          selectedId={selectedId}
        />
      ) : null}
      <View style={styles.stack}>
        <SplitContext value={split}>
          <RootRouteKeysContext value={rootRouteKeys}>{children}</RootRouteKeysContext>
        </SplitContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '42%',
    minWidth: 372,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: theme.colors.separator,
  },
  stack: { flex: 1 },
}));
