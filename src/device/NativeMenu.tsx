import { MenuView, type MenuAction } from '@expo/ui/community/menu';
import { View } from 'react-native';
import type { MenuProps } from '../services/controls';

export function NativeMenu({ label, items, children }: MenuProps) {
  const actions = items.map((item, index): MenuAction => ({
    id: String(index),
    title: item.label,
    attributes: { destructive: item.isDestructive },
    ...(item.isSelected !== undefined && { state: item.isSelected ? 'on' : 'off' }),
  }));
  return (
    <MenuView
      actions={actions}
      onPressAction={(event) => items[Number(event.nativeEvent.event)]?.onSelect()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
