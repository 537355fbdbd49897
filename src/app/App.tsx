import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Store } from '../data/store';
import { CommandProgressHost } from '../records/CommandProgress';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { AppErrorBoundary } from './AppErrorBoundary';
import { DatabaseProvider } from './DatabaseProvider';
import { FEATURES } from './features';
import { FormatterProvider } from './FormatterProvider';
import { RootNavigator } from './RootNavigator';
import { StoreProvider } from './StoreProvider';
import { ThemeApplier } from './ThemeApplier';
import { ToastHost } from './ToastHost';

function FeatureRoot() {
  const content = (
    <>
      <RootNavigator />
      <CommandProgressHost />
      {FEATURES.flatMap((feature) => feature.appJobs ?? []).map((Job, index) => (
        <Job key={index} />
      ))}
    </>
  );
  return FEATURES.reduce(
    (children, { Provider }) => (Provider ? <Provider>{children}</Provider> : children),
    content,
  );
}

interface AppProps {
  /** Everything that the app uses outside JavaScript. */
  services: Services;
  onStoreOpen?(store: Store): void;
}

export function App({ services, onStoreOpen }: AppProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppErrorBoundary>
              <StoreProvider onOpen={onStoreOpen}>
                <FormatterProvider>
                  <DatabaseProvider>
                    <FeatureRoot />
                  </DatabaseProvider>
                </FormatterProvider>
              </StoreProvider>
            </AppErrorBoundary>
            <ToastHost />
            {/* Last, so that components mounted in the same commit subscribe before a theme change. */}
            <ThemeApplier />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
