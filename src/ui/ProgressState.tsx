import { ActivityIndicator, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { Text } from './Text';
import { useTheme } from './theme/useTheme';

interface ProgressStateProps {
  title: string;
  message: string;
  /** From 0 to 100. */
  percentage: number;
  onCancel(): void;
}

/** Fills a screen while a long job runs. */
export function ProgressState({ title, message, percentage, onCancel }: ProgressStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {/* It turns natively, so it shows activity while JavaScript is busy. */}
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <View style={styles.texts}>
        <Text role="heading" variant="section" weight="bold" isCentered>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={styles.bar(percentage)} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 24,
    paddingTop: 48,
    paddingBottom: 72,
  },
  texts: { width: '100%', maxWidth: 340, gap: 6 },
  track: {
    width: '100%',
    maxWidth: 280,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: theme.colors.separator,
  },
  bar: (percentage: number) => ({
    width: `${percentage}%`,
    height: '100%',
    borderRadius: 3,
    backgroundColor: theme.colors.accent,
  }),
}));
