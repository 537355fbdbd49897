import { useNavigator } from '../routes/NavigatorContext';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { describeSyncStatus } from './sync/describeSyncStatus';
import { useSyncStatus } from './sync/SyncContext';
import { SyncDetailRows } from './sync/SyncDetailRows';
import { SyncNotice } from './sync/SyncNotice';

/** The sync block at the top of Settings. */
export function SyncSettingsSummary() {
  const { openScreen } = useNavigator();
  const { label, glyph, hue } = describeSyncStatus(useSyncStatus());
  return (
    <>
      <SyncNotice />
      <Card>
        <Row
          title="iCloud sync"
          subtitle={label}
          leading={<IconTile glyph={glyph} hue={hue} />}
          hasChevron
          onPress={() => openScreen('SyncSettings')}
        />
        <SyncDetailRows />
      </Card>
    </>
  );
}
