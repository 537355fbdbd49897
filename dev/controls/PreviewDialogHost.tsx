import { ScrollView, StyleSheet, View } from 'react-native';
import { getCancelLabel } from '../../src/services/dialogs';
import { Text } from '../../src/ui/Text';
import { useIsLargeText, useTheme } from '../../src/ui/theme/useTheme';
import { Touchable } from '../../src/ui/Touchable';
import { useOpenDialog, type DialogQueue } from '../../test/fakes/dialogs';
import { Overlay } from './Overlay';

const MAX_SIDE_BY_SIDE_LABEL_LENGTH = 12;

/** Draws the open dialog as an iOS alert or action sheet. */
export function PreviewDialogHost({ queue }: { queue: DialogQueue }) {
  const dialog = useOpenDialog(queue);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (!dialog) return null;

  const { kind, request, close } = dialog;
  const buttons = [
    ...(request.actions ?? []),
    { value: null, label: getCancelLabel(request), isDestructive: false },
  ];
  const isSideBySide =
    kind === 'alert' &&
    !isLargeText &&
    buttons.length === 2 &&
    buttons.every(({ label }) => label.length <= MAX_SIDE_BY_SIDE_LABEL_LENGTH);
  return (
    <Overlay
      role="alertdialog"
      label={request.title}
      style={{
        alignItems: kind === 'alert' ? 'center' : 'flex-end',
        justifyContent: 'center',
        background: 'rgba(0, 0, 0, 0.3)',
      }}
      onDismiss={kind === 'actionSheet' ? () => close(null) : undefined}
    >
      <View
        style={[
          styles.dialog,
          { width: kind === 'alert' ? 310 : 380, backgroundColor: colors.surface },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Text role="heading" weight="semibold">
              {request.title}
            </Text>
            {request.message !== undefined && (
              <Text variant="secondary" color="secondaryText">
                {request.message}
              </Text>
            )}
          </View>
          <View style={[styles.buttons, isSideBySide && styles.row]}>
            {buttons.map(({ value, label, isDestructive }) => (
              <Touchable
                key={label}
                label={label}
                onPress={() => close(value)}
                style={[
                  styles.button,
                  isSideBySide && styles.half,
                  { backgroundColor: colors.fill },
                ]}
              >
                <Text weight="medium" color={isDestructive ? 'red' : 'text'} isCentered>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxWidth: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 32,
    boxShadow: '0 0 0 1px rgba(128, 128, 128, 0.2), 0 16px 48px rgba(0, 0, 0, 0.25)',
  },
  content: { gap: 18, padding: 16 },
  texts: { gap: 6, paddingHorizontal: 8, paddingTop: 8 },
  buttons: { gap: 8 },
  row: { flexDirection: 'row-reverse' },
  half: { flex: 1 },
  button: { justifyContent: 'center', padding: 13, borderRadius: 24 },
});
