import BookUser from 'lucide-react-native/icons/book-user';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { joinParts } from '../../domain/text';
import { SKIP } from '../../import-export/mapping/targets';
import { getSampleValues } from '../../import-export/readers/table';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { StaticRow } from '../../ui/StaticRow';
import type { ImportInput, TableInput } from './importSteps';

function describeTable(
  { table, mapping }: TableInput,
  { formatCount, formatNumber }: Formatter,
): string {
  if (table.format === 'cards') return formatCount(table.rows.length, 'card');
  const targets = mapping.targets.filter(
    (_target, index) => getSampleValues(table, index, 1).length > 0,
  );
  const skippedCount = targets.filter((target) => target === SKIP).length;
  return joinParts(
    formatCount(table.rows.length, 'row'),
    `${formatCount(targets.length, 'column')}, ${skippedCount === 0 ? 'all kept' : `${formatNumber(skippedCount)} skipped`}`,
  );
}

export function FileRow({ input }: { input: ImportInput }) {
  const formatter = useFormatter();
  if (input.kind === 'json')
    return (
      <StaticRow
        title={input.fileName}
        subtitle="Solo CRM database"
        leading={<IconTile glyph={FileBraces} hue="violet" />}
      />
    );
  const glyph = input.table.format === 'cards' ? BookUser : FileSpreadsheet;
  return (
    <StaticRow
      title={input.fileName}
      subtitle={describeTable(input, formatter)}
      lineCount={2}
      leading={<IconTile glyph={glyph} hue="green" />}
    />
  );
}
