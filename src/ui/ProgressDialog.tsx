import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressDialogProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

/** Covers the window, sheets included, while a job runs that the screens have to wait for. */
export function ProgressDialog({ title, message, fraction, onCancel }: ProgressDialogProps) {
  const { width, height } = useWindowDimensions();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <FullWindowOverlay>
      <View style={[styles.backdrop, { width, height }]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={styles.texts}>
            <Text role="heading" weight="semibold" isCentered>
              {title}
            </Text>
            <Text variant="secondary" color="secondaryText" isCentered isTabular>
              {message}
            </Text>
          </View>
          <ProgressBar label={title} fraction={fraction} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: {
    width: '100%',
    maxWidth: 300,
    gap: 20,
    padding: 20,
    paddingTop: 24,
    borderRadius: 32,
    backgroundColor: theme.colors.surface,
    boxShadow: '0 10px 30px rgba(0, 0, 0, 0.25)',
  },
  texts: { gap: 4 },
}));
