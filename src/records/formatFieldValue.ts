import type { FieldDescriptor } from '../domain/fields';
import type { Formatter } from '../ui/format/formatter';

/** Returns the on-screen text of a single, non-null `value` of `field`. */
export function formatFieldValue(
  formatter: Formatter,
  field: FieldDescriptor,
  value: unknown,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return formatter.formatNumber(value);
  const text = String(value);
  switch (field.type) {
    case 'choice':
      return field.options.find((option) => option.value === text)?.label ?? text;
    case 'date':
    case 'dateTime':
    case 'dueDate':
      // Sync can deliver a custom value that was written under another definition of its key.
      return field.schema.safeParse(text).success ? formatter.formatDayAndTime(text) : text;
    default:
      return text;
  }
}
