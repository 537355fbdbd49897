import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';
import { View } from 'react-native';
import { restoreBatch, type DeletionBatch } from '../../data/deletionBatches';
import { useStore } from '../../data/hooks/contexts';
import { getDefinition } from '../../domain/records';
import { RecordIcon } from '../../records/RecordIcon';
import { useRunCommand } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/Row';
import { GroupHeading } from '../../ui/Section';
import { useHasRoomForIcon } from '../../ui/useHasRoomForIcon';
import {
  describeBatchContents,
  describeRemainingDays,
  getRemainingDayCount,
} from './describeBatch';

const URGENT_DAY_COUNT = 3;

interface BatchRowProps {
  batch: DeletionBatch;
  onRestored?(batch: DeletionBatch): void;
}

function BatchRow({ batch, onRestored }: BatchRowProps) {
  const store = useStore();
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const hasIcon = useHasRoomForIcon();
  const [isRestoring, setIsRestoring] = useState(false);
  const { subject } = batch;

  async function restoreRecords() {
    if (isRestoring) return;
    setIsRestoring(true);
    const message = `${upperFirst(getDefinition(subject.entityType).singularLabel)} restored`;
    const commit = await runCommand(
      (onProgress) => restoreBatch(store, batch, onProgress),
      message,
      'Restoring…',
    );
    if (commit) onRestored?.(batch);
    setIsRestoring(false);
  }

  const icon =
    subject.entityType === 'database' ? (
      <IconTile glyph={Database} hue="indigo" />
    ) : (
      <RecordIcon {...subject} />
    );
  return (
    <RowContent
      title={subject.title}
      subtitle={describeBatchContents(formatter, batch)}
      lineCount={3}
      leading={hasIcon && icon}
      trailing={
        <Chip
          text={isRestoring ? 'Restoring…' : 'Restore'}
          label={`Restore ${subject.title}`}
          onPress={() => void restoreRecords()}
        />
      }
    />
  );
}

interface BatchListProps extends Pick<BatchRowProps, 'onRestored'> {
  /** Newest first. */
  batches: DeletionBatch[];
}

/** One row per deletion batch, under a heading with the days that it has left. */
export function BatchList({ batches, onRestored }: BatchListProps) {
  const formatter = useFormatter();
  const now = useServices().clock.getNow();
  const getDayCount = (batch: DeletionBatch) => getRemainingDayCount(batch.deletedAt, now);
  return uniq(batches.map(getDayCount)).map((dayCount) => (
    <View key={dayCount}>
      <GroupHeading
        title={describeRemainingDays(formatter, dayCount)}
        color={dayCount <= URGENT_DAY_COUNT ? 'red' : 'secondaryText'}
      />
      <Card>
        {batches
          .filter((batch) => getDayCount(batch) === dayCount)
          .map((batch) => (
            <BatchRow key={batch.subject.id} batch={batch} onRestored={onRestored} />
          ))}
      </Card>
    </View>
  ));
}
