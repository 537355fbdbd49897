import upperFirst from 'lodash/upperFirst';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { from } from 'rxjs';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import type { Store } from '../../data/store';
import { getDefinition } from '../../domain/records';
import { RecordIcon } from '../../records/RecordIcon';
import { useSyncStatus } from '../../records/sync/SyncContext';
import { findRefusedRecords } from '../../sync/syncSummary';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';
import { StaticRow } from '../../ui/StaticRow';

const MAX_LISTED_COUNT = 20;

function loadRefusedRecords(store: Store, refusedCount: number) {
  return from(findRefusedRecords(store, Math.min(refusedCount, MAX_LISTED_COUNT)));
}

/** Reports the records that the cloud refused, and those that this release cannot read. */
export function SyncProblems() {
  const { formatCount } = useFormatter();
  const { refusedCount, unreadableCount } = useSyncStatus();
  const refusedRecords = useLiveQuery(loadRefusedRecords, refusedCount).data ?? [];
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          glyph={CloudAlert}
          hue="amber"
          title={`${formatCount(unreadableCount, 'record')} can’t be read yet`}
          message="Nothing was removed from iCloud. Update Solo CRM on this device to finish syncing."
        />
      )}
      {refusedCount > 0 && (
        <Group
          title={`iCloud didn’t accept ${formatCount(refusedCount, 'record')}`}
          footer="Everything is still saved on this device. Solo CRM tries again each time you open it."
        >
          <Card>
            {refusedRecords.map(({ id, entityType, title }) => (
              <StaticRow
                key={id}
                title={title}
                subtitle={upperFirst(getDefinition(entityType).singularLabel)}
                leading={<RecordIcon entityType={entityType} id={id} title={title} />}
              />
            ))}
          </Card>
        </Group>
      )}
    </>
  );
}
