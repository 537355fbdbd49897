import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CONTENT_TYPES } from '../../import-export/json/format';
import type { ImportPlan } from '../../import-export/planning/importPlan';
import { formatRecordCount } from '../../records/formatRecordCount';
import { Card } from '../../ui/Card';
import { formatList } from '../../ui/format/formatList';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/theme';
import type { ImportInput } from './importSteps';

/** Returns "3,010 contacts", or "3,010 records" for a whole database. */
export function formatImportCount(formatter: Formatter, input: ImportInput, count: number): string {
  return input.kind === 'json'
    ? formatter.formatCount(count, 'record')
    : formatRecordCount(formatter, input.mapping.recordType, count);
}

function listNotes(
  plan: ImportPlan,
  input: ImportInput,
  isDone: boolean,
  formatter: Formatter,
): string[] {
  const { formatCount } = formatter;
  const notes: string[] = [];
  if (input.kind === 'table') {
    const additions = CONTENT_TYPES.flatMap((entityType) => {
      const count = plan.createdCountsByType[entityType];
      return count && entityType !== input.mapping.recordType
        ? formatRecordCount(formatter, entityType, count)
        : [];
    });
    if (additions.length > 0)
      notes.push(`Also ${isDone ? 'added' : 'adds'} ${formatList(additions)}.`);
  }
  if (plan.unchangedCount > 0)
    notes.push(`Already up to date: ${formatImportCount(formatter, input, plan.unchangedCount)}.`);
  if (plan.unresolvedLinkCount > 0)
    notes.push(
      `Not found: ${formatCount(plan.unresolvedLinkCount, 'linked record')}. Import those, then this file again, to link them.`,
    );
  return notes;
}

function Figure({ count, label, color }: { count: number; label: string; color: ColorName }) {
  const { formatNumber } = useFormatter();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatNumber(count)}`}
      style={styles.figure}
    >
      <Text variant="title" color={count > 0 ? color : 'secondaryText'} isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function PlanSummary({
  plan,
  input,
  isDone = false,
}: {
  plan: ImportPlan;
  input: ImportInput;
  isDone?: boolean;
}) {
  const formatter = useFormatter();
  return (
    <Group footer={listNotes(plan, input, isDone, formatter).join(' ')}>
      <Card isPadded>
        <View style={styles.figures}>
          <Figure count={plan.createdCount} label="New" color="green" />
          <Figure count={plan.updatedCount} label="Updated" color="blue" />
          <Figure count={plan.skippedRows.length} label="Errors" color="red" />
        </View>
      </Card>
    </Group>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  figure: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
});
