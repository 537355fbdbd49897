import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MenuProps } from '../../src/services/controls';
import { Icon } from '../../src/ui/Icon';
import { Text } from '../../src/ui/Text';
import { useTheme } from '../../src/ui/theme/useTheme';
import { Touchable } from '../../src/ui/Touchable';
import { Overlay } from './Overlay';

const EDGE_MARGIN = 12;

/** Opens towards the larger part of the window, as a UIKit menu does. */
function getMenuFrame(trigger: DOMRect, preferredWidth: number) {
  const width = Math.min(preferredWidth, innerWidth - 2 * EDGE_MARGIN);
  const preferredLeft = trigger.right > innerWidth / 2 ? trigger.right - width : trigger.left;
  const left = Math.max(EDGE_MARGIN, Math.min(preferredLeft, innerWidth - width - EDGE_MARGIN));
  if (trigger.top < innerHeight / 2)
    return {
      left,
      width,
      top: trigger.bottom + 4,
      maxHeight: innerHeight - trigger.bottom - EDGE_MARGIN,
    };
  return {
    left,
    width,
    bottom: innerHeight - trigger.top + 4,
    maxHeight: trigger.top - EDGE_MARGIN,
  };
}

export function PreviewMenu({ label, items, children }: MenuProps) {
  const { colors, colorScheme, fontScale } = useTheme();
  const [trigger, setTrigger] = useState<DOMRect | null>(null);
  const hasChoices = items.some((item) => item.isSelected !== undefined);
  const openMenu = (event: GestureResponderEvent) =>
    setTrigger((event.currentTarget as object as HTMLElement).getBoundingClientRect());
  return (
    <>
      <Touchable label={label} aria-expanded={trigger !== null} onPress={openMenu}>
        {children}
      </Touchable>
      {trigger && (
        <Overlay label={label} style={{}} onDismiss={() => setTrigger(null)}>
          <View
            style={[
              styles.menu,
              getMenuFrame(trigger, 250 * fontScale),
              { backgroundColor: colorScheme === 'dark' ? colors.fill : colors.surface },
            ]}
          >
            <ScrollView role="menu">
              {items.map((item) => (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  label={item.label}
                  feedback="highlight"
                  style={styles.item}
                  onPress={() => {
                    setTrigger(null);
                    item.onSelect();
                  }}
                >
                  {hasChoices && (
                    <View style={styles.check}>
                      {item.isSelected && <Icon glyph={Check} size={16} strokeWidth={2.5} />}
                    </View>
                  )}
                  <Text color={item.isDestructive ? 'red' : 'text'}>{item.label}</Text>
                </Touchable>
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    overflow: 'hidden',
    paddingVertical: 8,
    borderRadius: 24,
    boxShadow: '0 0 0 1px rgba(128, 128, 128, 0.2), 0 10px 40px rgba(0, 0, 0, 0.25)',
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  check: { width: 16 },
});
