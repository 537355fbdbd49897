import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={styles.fill(percentage)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: theme.colors.fill,
  },
  fill: (percentage: number) => ({
    width: `${percentage}%`,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors.accent,
  }),
}));
