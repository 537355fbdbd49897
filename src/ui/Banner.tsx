import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { CARD_RADIUS, MARGIN } from './theme/metrics';
import type { Hue } from './theme/theme';
import { Touchable } from './Touchable';

interface BannerProps {
  glyph: IconGlyph;
  hue: Hue;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** A notice that stays until its cause is gone. */
export function Banner({ glyph, hue, title, message, action }: BannerProps) {
  return (
    <View style={styles.banner(hue)}>
      <View style={styles.icon}>
        <Icon glyph={glyph} color={hue} size={22} />
      </View>
      <View style={styles.texts}>
        <View role="alert" accessible style={styles.message}>
          <Text weight="semibold">{title}</Text>
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </View>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondary" weight="semibold" color={hue}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (hue: Hue) => ({
    flexDirection: 'row',
    gap: 12,
    padding: MARGIN,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.tints[hue],
  }),
  icon: { height: theme.text.body.lineHeight, justifyContent: 'center' },
  texts: { flex: 1 },
  message: { gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: 12,
    marginBottom: -12,
  },
}));
