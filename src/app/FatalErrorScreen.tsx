import { useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../services/ServicesContext';
import { ErrorState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';

/** Replaces the whole app, outside any navigator. */
export function FatalErrorScreen(props: { title: string; message: string; onRetry(): void }) {
  const { appearance } = useServices();
  useEffect(() => appearance.hideSplashScreen(), [appearance]);
  return (
    <View style={styles.screen}>
      <ScrollContent>
        <ErrorState {...props} />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
}));
