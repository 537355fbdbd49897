import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ImportPlan } from '../../import-export/planning/importPlan';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { StaticRow } from '../../ui/StaticRow';
import type { TableInput } from './importSteps';
import type { ImportFlow } from './useImportFlow';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface SkippedRowsProps {
  flow: ImportFlow;
  input: TableInput;
  plan: ImportPlan;
  isDone?: boolean;
}

export function SkippedRows({ flow, input, plan, isDone }: SkippedRowsProps) {
  const { formatNumber } = useFormatter();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = plan.skippedRows.length - shownCount;
  const rowNoun = input.table.format === 'cards' ? 'Card' : 'Row';
  if (plan.skippedRows.length === 0) return null;
  return (
    <Group title={`${rowNoun}s that ${isDone ? 'were' : 'will be'} skipped`}>
      <Card>
        {plan.skippedRows.slice(0, shownCount).map(({ row, reason }) => (
          <StaticRow
            key={row.rowNumber}
            title={`${rowNoun} ${formatNumber(row.rowNumber)}`}
            subtitle={reason}
            lineCount={4}
            leading={<Icon glyph={CircleAlert} color="red" />}
            leadingWidth={20}
          />
        ))}
        {hiddenCount > 0 && (
          <ActionRow
            title={`Show ${formatNumber(Math.min(hiddenCount, PAGE_SIZE))} more`}
            glyph={Ellipsis}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
        {!isDone && !input.mapping.usesEmailAsName && plan.emailOnlyRowCount > 0 && (
          <ActionRow
            title="Use email as name"
            glyph={AtSign}
            onPress={() =>
              void flow.previewImport({
                ...input,
                mapping: { ...input.mapping, usesEmailAsName: true },
              })
            }
          />
        )}
        <ActionRow
          title="Export skipped rows"
          glyph={Share}
          onPress={() => void flow.shareSkippedRows(input, plan)}
        />
      </Card>
    </Group>
  );
}
