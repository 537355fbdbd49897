import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { describeSyncStatus } from '../../records/sync/describeSyncStatus';
import { useSyncStatus } from '../../records/sync/SyncContext';
import { SyncDetailRows } from '../../records/sync/SyncDetailRows';
import { SyncNotice } from '../../records/sync/SyncNotice';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card, Separator } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Group } from '../../ui/Section';

export function SyncGroup() {
  const { openScreen } = useNavigator();
  const { label, glyph, hue } = describeSyncStatus(useSyncStatus());
  return (
    <Group title="Sync">
      <View style={styles.blocks}>
        <SyncNotice />
        <Card>
          <View>
            <Row
              title="iCloud sync"
              subtitle={label}
              leading={<IconTile glyph={glyph} hue={hue} />}
              hasChevron
              hasSeparator={false}
              onPress={() => openScreen('SyncSettings')}
            />
            <Separator />
          </View>
          <SyncDetailRows />
        </Card>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 12 } });
