import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import type { Backup } from '../../import-export/backups/backupFiles';
import { KEPT_BACKUP_COUNT } from '../../import-export/backups/makeBackups';
import { restoreBackup } from '../../import-export/backups/restoreBackup';
import { useJob } from '../../records/useJob';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CenteredState, EmptyState, ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { PageHeading } from '../../ui/PageHeading';
import { ProgressState } from '../../ui/ProgressState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/Toast';
import { BackupList } from './BackupList';
import { useBackupGroups, type BackupGroup } from './useBackupGroups';

const EXPLANATION = `Each day that a database changes, a copy is saved on this device. The last ${KEPT_BACKUP_COUNT} are kept.`;
const FAILURE_TITLE = 'Today’s backup couldn’t be made';
const FAILURE_REMEDY = 'Check that this device has free storage.';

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
    if (!groups?.length && status === 'failed')
      return <ErrorState title={FAILURE_TITLE} message={FAILURE_REMEDY} onRetry={retry} />;
    if (!groups?.length && status === 'running')
      return (
        groups && (
          <CenteredState icon={<Spinner />} title="Making today’s backup…" message={EXPLANATION} />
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
        {status === 'failed' ? (
          <Banner
            glyph={TriangleAlert}
            hue="amber"
            title={FAILURE_TITLE}
            message={`Earlier backups are safe. ${FAILURE_REMEDY}`}
            action={{ label: 'Retry', onPress: retry }}
          />
        ) : (
          <PageHeading
            glyph={ShieldCheck}
            hue="green"
            title="Backed up automatically"
            message={EXPLANATION}
          />
        )}
        {groups.map((group) => (
          <BackupList
            key={group.databaseId}
            group={group}
            onRestore={(backup) => void confirmRestore(group, backup)}
          />
        ))}
        <Group footer="Deleting the app deletes its backups. Export a copy to keep one somewhere else.">
          <Card>
            <ActionRow title="Export a copy" glyph={Share} onPress={() => openScreen('Export')} />
          </Card>
        </Group>
      </>
    );
  }

  return (
    <Screen title="Backups">
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
