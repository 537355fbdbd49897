import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { DatabaseIdContext, useDatabaseSelection } from '../data/hooks/contexts';
import { StartScreen } from '../features/databases/DatabasePickerScreen';
import { NavigatorContext } from '../routes/NavigatorContext';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../ui/theme/useTheme';
import { createNavigator } from './createNavigator';
import { APP_SHEETS, DATABASE_SHEETS, type RouteComponent } from './features';
import { LinkProvider } from './LinkProvider';
import { getPresentationProps } from './presentation';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator<ParamListBase>();

function useNavigationTheme() {
  const { colorScheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
      },
    };
  }, [colorScheme, colors]);
}

function renderScreens(screens: Record<string, RouteComponent>) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}

function createRootNavigation() {
  const container = createNavigationContainerRef<ParamListBase>();
  return { container, navigator: createNavigator(container) };
}

/** The shell of the open database, or the database picker, with every sheet above it. */
export function RootNavigator() {
  const { controls, appearance } = useServices();
  const databaseId = useDatabaseSelection().database?.id;
  const [{ container, navigator }] = useState(createRootNavigation);
  // A new key removes every route. The native stack must stay mounted to dismiss their sheets.
  const navigationKey = databaseId ?? 'none';

  return (
    <DatabaseIdContext value={databaseId}>
      <NavigatorContext value={navigator}>
        <LinkProvider>
          <NavigationContainer
            ref={container}
            theme={useNavigationTheme()}
            documentTitle={{ enabled: false }}
            onReady={appearance.hideSplashScreen}
          >
            <Stack.Navigator>
              {databaseId ? (
                <Stack.Screen
                  name="Shell"
                  navigationKey={navigationKey}
                  component={Shell}
                  options={{ headerShown: false, animation: 'none' }}
                />
              ) : (
                <Stack.Group {...getPresentationProps(controls.stackPresentation)}>
                  {renderScreens({ Start: StartScreen })}
                </Stack.Group>
              )}
              <Stack.Group
                navigationKey={navigationKey}
                {...getPresentationProps(controls.sheetPresentation)}
              >
                {renderScreens({ ...APP_SHEETS, ...(databaseId && DATABASE_SHEETS) })}
              </Stack.Group>
            </Stack.Navigator>
          </NavigationContainer>
        </LinkProvider>
      </NavigatorContext>
    </DatabaseIdContext>
  );
}
