import { useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AREA_INFO } from '../routes/areas';
import { RouteStateProvider } from '../routes/routeState';
import { useServices } from '../services/ServicesContext';
import { STACK_SCREENS } from './features';
import { getPresentationProps } from './presentation';
import { SplitView, withListPane } from './SplitView';
import { MORE_TAB, type Tab } from './tabs';

const Stack = createNativeStackNavigator();
const SCREENS = Object.entries(STACK_SCREENS).map(([name, Screen]) => ({
  name,
  component: withListPane(Screen),
}));

/** The stack of one tab. Every stack holds every screen, so that a link never switches tabs. */
export function AreaStack() {
  const tab = useRoute().name as Tab;
  const { controls } = useServices();
  return (
    <Stack.Navigator
      {...getPresentationProps(controls.stackPresentation)}
      initialRouteName={tab === MORE_TAB ? 'More' : AREA_INFO[tab].rootScreen}
      layout={(props) => (
        <RouteStateProvider routes={props.state.routes}>
          <SplitView {...props} />
        </RouteStateProvider>
      )}
    >
      {SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
