import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { CenteredState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

interface ProgressStateProps {
  title: string;
  message: string;
  /** From 0 to 100. */
  percentage: number;
  onCancel(): void;
}

/** Fills a screen while a long job runs. */
export function ProgressState({ title, message, percentage, onCancel }: ProgressStateProps) {
  return (
    <CenteredState icon={<Spinner />} title={title} message={message}>
      <View style={styles.bar}>
        <ProgressBar label={title} fraction={percentage / 100} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </CenteredState>
  );
}

const styles = StyleSheet.create({ bar: { width: 240, marginBottom: 20 } });
