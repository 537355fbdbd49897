import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeaderButton, MAX_BAR_TEXT_SCALE } from '../../src/ui/HeaderButton';
import { Text } from '../../src/ui/Text';
import { useIsWideWindow, useTheme } from '../../src/ui/theme/useTheme';
import { Overlay } from './Overlay';

/** Mounts `render` outside the app, and resolves with the value that it passes to `close`. */
export function presentSystemSheet<Result = void>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const root = createRoot(document.createElement('div'));
  return new Promise((resolve) => {
    root.render(
      render((result) => {
        root.unmount();
        resolve(result);
      }),
    );
  });
}

interface SystemSheetProps {
  title: string;
  closeLabel: string;
  action?: { label: string; onPress(): void };
  onClose(): void;
  children: ReactNode;
}

/** The frame of a sheet that iOS, and not the app, would draw. */
export function SystemSheet({ title, closeLabel, action, onClose, children }: SystemSheetProps) {
  const { colors } = useTheme();
  const isWide = useIsWideWindow();
  return (
    <Overlay
      label={title}
      style={{
        alignItems: isWide ? 'center' : 'flex-end',
        justifyContent: 'center',
        padding: 0,
        background: 'rgba(0, 0, 0, 0.3)',
      }}
      onDismiss={onClose}
    >
      <View style={[styles.sheet, isWide && styles.wide, { backgroundColor: colors.background }]}>
        <View style={styles.bar}>
          <View style={styles.side}>
            <HeaderButton label={closeLabel} onPress={onClose} />
          </View>
          <Text role="heading" weight="semibold" maxScale={MAX_BAR_TEXT_SCALE}>
            {title}
          </Text>
          <View style={[styles.side, styles.trailingSide]}>
            {action && <HeaderButton {...action} isProminent />}
          </View>
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', height: '95%', borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  wide: { width: 560, height: '80%', borderRadius: 28 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 16, paddingBottom: 12 },
  side: { flex: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  content: { gap: 16, paddingHorizontal: 16, paddingBottom: 32 },
});
