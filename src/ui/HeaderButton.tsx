import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { MenuItem } from '../services/controls';
import { Icon, type IconGlyph } from './Icon';
import { Menu } from './Menu';
import { Text } from './Text';
import { TOUCH_TARGET } from './theme/metrics';
import { Touchable } from './Touchable';

/** The navigation bar has a fixed height, so its text grows only this much. */
export const MAX_BAR_TEXT_SCALE = 1.2;

interface FaceProps {
  /** The accessibility label. It is also the visible text when there is no `glyph`. */
  label: string;
  glyph?: IconGlyph;
  isProminent?: boolean;
}

/** The capsule of a navigation bar control. */
export function HeaderCapsule({
  isRound,
  isProminent,
  children,
}: {
  isRound?: boolean;
  isProminent?: boolean;
  children: ReactNode;
}) {
  return <View style={[styles.capsule(isProminent), !isRound && styles.padded]}>{children}</View>;
}

const HeaderButtonFace = memo(function HeaderButtonFace({ label, glyph, isProminent }: FaceProps) {
  const color = isProminent ? 'onAccent' : 'text';
  return (
    <HeaderCapsule isRound={Boolean(glyph)} isProminent={isProminent}>
      {glyph ? (
        <Icon glyph={glyph} color={color} />
      ) : (
        <Text
          color={color}
          weight={isProminent ? 'semibold' : 'medium'}
          maxScale={MAX_BAR_TEXT_SCALE}
          numberOfLines={1}
        >
          {label}
        </Text>
      )}
    </HeaderCapsule>
  );
});

export function HeaderButton({
  onPress,
  isDisabled,
  ...face
}: FaceProps & { isDisabled?: boolean; onPress(): void }) {
  return (
    <Touchable label={face.label} disabled={isDisabled} onPress={() => onPress()}>
      <HeaderButtonFace {...face} />
    </Touchable>
  );
}

export function HeaderMenu({ items, ...face }: FaceProps & { items: MenuItem[] }) {
  return (
    <Menu label={face.label} items={items}>
      <HeaderButtonFace {...face} />
    </Menu>
  );
}

const styles = StyleSheet.create((theme) => ({
  capsule: (isProminent?: boolean) => ({
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: isProminent ? theme.colors.accent : theme.colors.separator,
    backgroundColor: isProminent ? theme.colors.accent : theme.colors.surface,
  }),
  padded: { paddingHorizontal: 15 },
}));
