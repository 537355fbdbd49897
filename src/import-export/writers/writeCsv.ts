import { buildCustomFieldQuery } from '../../data/customFields';
import type { Links } from '../../data/links';
import { findRecords } from '../../data/readRecords';
import type { RecordFilter } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import { getFieldValue } from '../../domain/applyChange';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import type { EntityType, RecordType } from '../../domain/entityTypes';
import type { FieldDescriptor } from '../../domain/fields';
import { getDefinition, getUntypedDefinition, type AnyRecord } from '../../domain/records';
import type { Recurrence } from '../../domain/recurrence';
import type { LabeledValue } from '../../services/deviceContacts';
import type { JobControl } from '../job';
import { CUSTOM_HEADER_SUFFIX, isStandardHeader } from '../mapping/suggestMapping';
import type { CustomField } from '../mapping/targets';
import { formatLabeledValues, formatTags } from '../values/lists';
import { formatRecurrence } from '../values/recurrence';
import { BYTE_ORDER_MARK, formatCsvRows } from './csvText';
import { iterateExportPages } from './iterateExportPages';

interface ExportColumn {
  header: string;
  getText(record: AnyRecord & { links: Links }): string;
}

function formatValue(field: FieldDescriptor, value: unknown): string {
  if (value === null) return '';
  switch (field.type) {
    case 'choice':
      return field.options.find((option) => option.value === value)?.label ?? String(value);
    case 'tags':
      return formatTags(value as string[]);
    case 'labeledValues':
      return formatLabeledValues(value as LabeledValue[]);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'number':
    case 'amount':
      // "1.234" could be read as one thousand two hundred thirty-four; "1.2340" cannot.
      return String(value).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
    default:
      return typeof value === 'object' ? formatRecurrence(value as Recurrence) : String(value);
  }
}

function buildFieldColumn(header: string, path: string, field: FieldDescriptor): ExportColumn {
  return { header, getText: (record) => formatValue(field, getFieldValue(record, path)) };
}

function buildLinkColumns(label: string, linkedType: EntityType): ExportColumn[] {
  const { getTitle } = getUntypedDefinition(linkedType);
  const emailColumn: ExportColumn = {
    header: 'Contact email',
    getText: ({ links }) => links.contact?.email ?? '',
  };
  return [
    {
      header: label,
      getText: ({ links }) => (links[linkedType] ? getTitle(links[linkedType]) : ''),
    },
    ...(linkedType === 'contact' ? [emailColumn] : []),
  ];
}

/** The readable columns come first and the ids last. */
function buildColumns(recordType: RecordType, customFields: CustomField[]): ExportColumn[] {
  const fields = Object.entries(getDefinition(recordType).fields).filter(
    ([name]) => name !== 'custom',
  );
  const readableFields = fields.filter(([, field]) => field.type !== 'internal');
  const internalFields = fields.filter(([, field]) => field.type === 'internal');
  return [
    ...readableFields.flatMap(([name, field]) =>
      field.type === 'link'
        ? buildLinkColumns(field.label, field.entityType)
        : buildFieldColumn(field.label, name, field),
    ),
    ...customFields.map((customField) => {
      const { label, key } = customField;
      const header = isStandardHeader(label, recordType) ? label + CUSTOM_HEADER_SUFFIX : label;
      return buildFieldColumn(header, getCustomPath(key), describeCustomField(customField));
    }),
    ...internalFields.map(([name, field]) => buildFieldColumn(field.label, name, field)),
    { header: 'Created', getText: (record) => record.createdAt },
    { header: 'ID', getText: (record) => record.id },
    ...fields.flatMap(([, field]): ExportColumn[] =>
      field.type === 'link'
        ? [
            {
              header: `${field.label} ID`,
              getText: ({ links }) => links[field.entityType]?.id ?? '',
            },
          ]
        : [],
    ),
  ];
}

/** Yields the CSV text of the records of `filter`, in chunks. */
export async function* writeCsv(
  store: Store,
  filter: RecordFilter<RecordType>,
  control: JobControl = {},
): AsyncGenerator<string> {
  const customFields = await findRecords(
    store,
    buildCustomFieldQuery(filter.databaseId, filter.entityType),
  );
  const columns = buildColumns(filter.entityType, customFields);
  yield BYTE_ORDER_MARK + formatCsvRows([columns.map(({ header }) => header)]);
  for await (const records of iterateExportPages(store, filter, control))
    yield formatCsvRows(records.map((record) => columns.map((column) => column.getText(record))));
}
