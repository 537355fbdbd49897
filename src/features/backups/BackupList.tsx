import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { Backup } from '../../import-export/backups/backupFiles';
import { MEGABYTE } from '../../import-export/limits';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/Row';
import { Group } from '../../ui/Section';
import type { BackupGroup } from './useBackupGroups';

const KILOBYTE = 1024;

export function BackupList({
  group,
  onRestore,
}: {
  group: BackupGroup;
  onRestore(backup: Backup): void;
}) {
  const { formatDayAndTime, formatNumber } = useFormatter();
  const formatSize = (byteCount: number) =>
    byteCount < MEGABYTE
      ? `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`
      : `${formatNumber(Number((byteCount / MEGABYTE).toFixed(1)))} MB`;
  return (
    <Group title={group.isDeleted ? `${group.databaseName} (deleted)` : group.databaseName}>
      <Card>
        {group.backups.map((backup) => (
          <RowContent
            key={backup.file.name}
            title={formatDayAndTime(backup.createdAt)}
            subtitle={formatSize(backup.file.byteCount)}
            lineCount={2}
            leading={<IconTile glyph={ArchiveRestore} hue="amber" />}
            trailing={
              <Chip
                text="Restore"
                label={`Restore ${group.databaseName} from ${formatDayAndTime(backup.createdAt)}`}
                onPress={() => onRestore(backup)}
              />
            }
          />
        ))}
      </Card>
    </Group>
  );
}
