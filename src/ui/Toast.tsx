import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { toast } from 'sonner-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { MARGIN } from './theme/metrics';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastRequest {
  message: string;
  glyph?: IconGlyph;
  action?: ToastAction;
  /** Shown before `action`. */
  secondaryAction?: ToastAction;
}

function ToastView({ message, glyph = CircleCheck, action, secondaryAction }: ToastRequest) {
  const actions = [secondaryAction, action].filter((entry) => entry !== undefined);
  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        <Icon glyph={glyph} color="background" />
        <Text
          role="status"
          variant="secondary"
          weight="medium"
          color="background"
          style={styles.message}
        >
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
              <Text variant="secondary" weight="bold" color="background">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

/** Shows and announces a toast. It replaces the previous one. */
export function showToast(request: ToastRequest): void {
  const addDismissal = (action: ToastAction | undefined) =>
    action && {
      label: action.label,
      onPress: () => {
        toast.dismiss(id);
        action.onPress();
      },
    };
  const id = toast.custom(
    <ToastView
      {...request}
      action={addDismissal(request.action)}
      secondaryAction={addDismissal(request.secondaryAction)}
    />,
    {
      duration: request.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    },
  );
  AccessibilityInfo.announceForAccessibility(request.message);
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', paddingHorizontal: MARGIN },
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 12,
    paddingHorizontal: 18,
    borderRadius: 26,
    backgroundColor: theme.colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, minWidth: 120, paddingVertical: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 16 * theme.fontScale,
    marginLeft: 'auto',
  },
  action: { justifyContent: 'center', alignItems: 'flex-end', paddingVertical: 8 },
}));
