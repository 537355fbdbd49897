import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FirstDownloadStatus } from '../../records/FirstDownloadStatus';
import { useSyncStatus } from '../../records/sync/SyncContext';
import { SyncNotice } from '../../records/sync/SyncNotice';
import { needsUserAction } from '../../records/sync/syncNotices';

export function SyncBanner() {
  if (!needsUserAction(useSyncStatus())) return <FirstDownloadStatus />;
  return (
    <View style={styles.notice}>
      <SyncNotice />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 10, marginBottom: -6 } });
