import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import type { Backup } from '../../import-export/backups/backupFiles';
import { KEPT_BACKUP_COUNT } from '../../import-export/backups/makeBackups';
import { restoreBackup } from '../../import-export/backups/restoreBackup';
import { MEGABYTE } from '../../import-export/limits';
import { useJob } from '../../records/useJob';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { ProgressState } from '../../ui/ProgressState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { useBackupGroups, type BackupGroup } from './useBackupGroups';

const KILOBYTE = 1024;
const EXPLANATION = `Each day that a database has changed, Solo CRM saves a copy on this device and keeps the last ${KEPT_BACKUP_COUNT}.`;

function BackupList({ group, onRestore }: { group: BackupGroup; onRestore(backup: Backup): void }) {
  const { formatDayAndTime, formatNumber } = useFormatter();
  const formatSize = (byteCount: number) =>
    byteCount < MEGABYTE
      ? `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`
      : `${formatNumber(Number((byteCount / MEGABYTE).toFixed(1)))} MB`;
  return (
    <Group title={group.isDeleted ? `${group.databaseName} (deleted)` : group.databaseName}>
      <Card>
        {group.backups.map((backup) => (
          <Row
            key={backup.file.name}
            label={`Restore ${group.databaseName} from ${formatDayAndTime(backup.createdAt)}`}
            title={formatDayAndTime(backup.createdAt)}
            subtitle={formatSize(backup.file.byteCount)}
            leading={<IconTile glyph={ArchiveRestore} hue="amber" />}
            trailing={
              <Text variant="secondary" weight="medium" color="accent">
                Restore
              </Text>
            }
            onPress={() => onRestore(backup)}
          />
        ))}
      </Card>
    </Group>
  );
}

export function BackupsScreen() {
  const store = useStore();
  const { dialogs } = useServices();
  const { openScreen } = useNavigator();
  const { openDatabase } = useDatabaseSelection();
  const { formatDate } = useFormatter();
  const { groups, status, retry } = useBackupGroups();
  const { progress, runJob } = useJob();

  async function confirmRestore({ databaseName }: BackupGroup, backup: Backup) {
    const choice = await dialogs.showAlert({
      title: `Restore “${databaseName}” from ${formatDate(backup.createdAt)}?`,
      message: 'It opens as a new database. Your other databases stay as they are.',
      actions: [{ value: 'restore', label: 'Restore' }],
    });
    if (!choice) return;
    const description = {
      title: 'Restoring…',
      message: 'If you cancel, nothing is added.',
      failureTitle: 'Couldn’t restore',
    };
    await runJob(description, async (control) => {
      openDatabase(
        await restoreBackup(
          store,
          backup,
          ` (${formatDate(backup.createdAt, 'monthDay')})`,
          control,
        ),
      );
      showToast({ message: 'Backup restored as a new database' });
    });
  }

  function renderContent() {
    if (progress) return <ProgressState {...progress} />;
    if (!groups?.length && status === 'running')
      return (
        groups && (
          <Text role="status" variant="secondary" color="secondaryText" isCentered>
            Making today’s backup…
          </Text>
        )
      );
    if (!groups?.length)
      return (
        <EmptyState
          glyph={ArchiveRestore}
          hue="amber"
          title="No backups yet"
          message={EXPLANATION}
        />
      );
    return (
      <>
        {groups.map((group) => (
          <BackupList
            key={group.databaseId}
            group={group}
            onRestore={(backup) => void confirmRestore(group, backup)}
          />
        ))}
        <Group
          footer={`${EXPLANATION} Deleting the app deletes them, so export a copy to keep one somewhere else.`}
        >
          <Card>
            <ActionRow title="Export a copy" glyph={Share} onPress={() => openScreen('Export')} />
          </Card>
        </Group>
      </>
    );
  }

  return (
    <Screen title="Backups">
      <ScrollContent>
        {status === 'failed' && !progress && (
          <Banner
            glyph={TriangleAlert}
            hue="amber"
            title="Today’s backup couldn’t be made"
            message={`${groups?.length ? 'Earlier backups are safe. ' : ''}Check that this device has free storage.`}
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
