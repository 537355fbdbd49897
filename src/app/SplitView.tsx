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
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsBoardShown } from '../features/opportunities/opportunityView';
import { AREA_INFO, type AreaInfo } from '../routes/areas';
import { NavigatorContext, useNavigator } from '../routes/NavigatorContext';
import type { ListParameters } from '../routes/recordParameters';
import type { ScreenName } from '../routes/screens';
import { EmptyState } from '../ui/EmptyState';
import { ListPaneContext, RootRouteKeysContext, Screen } from '../ui/Screen';
import { SPLIT_BREAKPOINT } from '../ui/theme/metrics';
import { useIsWideWindow } from '../ui/theme/useTheme';
import { buildNavigator, isSheet } from './createNavigator';
import { STACK_SCREENS, type RouteComponent } from './features';
import { findAreaByRootScreen } from './tabs';

type Route = RouteProp<ParamListBase>;

/** The route that the list pane shows, with its area. */
const SplitContext = createContext<{ listRouteKey: string; area: AreaInfo } | null>(null);

/** Wraps `Component` so that, while the list pane shows its route, the stack shows a prompt instead. */
export function withListPane(Component: RouteComponent): ComponentType {
  return function StackScreen() {
    const route = useRoute();
    const split = use(SplitContext);
    if (split?.listRouteKey !== route.key) return <Component route={route} />;
    const { label, glyph, selectionPrompt = '' } = split.area;
    return (
      <Screen title={label} titleStyle="hidden">
        <EmptyState
          glyph={glyph}
          hue="gray"
          title={selectionPrompt}
          message="Choose one from the list to see it here."
        />
      </Screen>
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

/** In a wide window, shows an area's list beside its stack. The board takes the full width instead. */
export function SplitView({ state, descriptors, children }: SplitViewProps) {
  const isWideEnough = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const listIndex = state.routes[0]?.name === 'More' ? 1 : 0;
  const listRoute = state.routes[listIndex];
  const area = findAreaByRootScreen(listRoute?.name);
  const isBoardShown =
    useIsBoardShown(listRoute?.params as ListParameters) && area === 'opportunities';
  const listRouteKey =
    isWideEnough && !isBoardShown && area && AREA_INFO[area].selectionPrompt
      ? listRoute?.key
      : undefined;
  const split = useMemo(
    () => (listRouteKey && area ? { listRouteKey, area: AREA_INFO[area] } : null),
    [listRouteKey, area],
  );
  const navigation = listRouteKey && descriptors[listRouteKey]?.navigation;
  const detailRoute = state.routes[listIndex + 1];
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
  listPane: { width: 372, borderRightWidth: 1, borderRightColor: theme.colors.separator },
  stack: { flex: 1 },
}));
