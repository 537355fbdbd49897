import { StyleSheet } from 'react-native-unistyles';
import { describeSyncStatus } from '../records/sync/describeSyncStatus';
import { useSyncStatus } from '../records/sync/SyncContext';
import { useNavigator } from '../routes/NavigatorContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_TEXT_SCALE = 1.3;

export function SidebarSyncStatus() {
  const { openScreen } = useNavigator();
  const { label, glyph, hue } = describeSyncStatus(useSyncStatus());
  const color = hue === 'amber' ? hue : 'secondaryText';
  return (
    <Touchable
      label={`Sync status: ${label}`}
      onPress={() => openScreen('SyncSettings')}
      style={styles.status}
    >
      <Icon glyph={glyph} color={color} size={16} />
      <Text variant="footnote" color={color} maxScale={MAX_TEXT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 26 },
  label: { flex: 1 },
});
