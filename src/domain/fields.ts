import { z } from 'zod';
import type { EntityType } from './entityTypes';
import { sanitizeHtml } from './richText';

export interface FieldOption<Value extends string = string> {
  value: Value;
  label: string;
}

export type TextFormat = 'sentence' | 'name' | 'email' | 'phone' | 'url' | 'serial';

/** Selects a field's input, display, search tokens and CSV conversion. */
export type FieldKind =
  | { type: 'text'; format: TextFormat }
  | { type: 'longText' }
  | { type: 'richText' }
  | { type: 'choice'; options: readonly FieldOption[] }
  | { type: 'link'; entityType: EntityType }
  | { type: 'labeledValues'; format: 'email' | 'phone' }
  | { type: 'date' }
  | { type: 'dateTime' }
  /** An ISO date (all day) or an ISO instant. */
  | { type: 'dueDate' }
  | { type: 'number' }
  | { type: 'boolean' }
  | { type: 'amount' }
  | { type: 'currency' }
  | { type: 'tags' }
  /** Has no generic input or display. */
  | { type: 'internal' };

export type FieldDescriptor<Schema extends z.ZodType = z.ZodType> = FieldKind & {
  label: string;
  schema: Schema;
};

export type FieldMap = Record<string, FieldDescriptor>;

type Shape<Fields extends FieldMap> = { [Name in keyof Fields]: Fields[Name]['schema'] };
export type FieldValues<Fields extends FieldMap> = z.output<z.ZodObject<Shape<Fields>>>;

export function createField<Schema extends z.ZodType>(
  label: string,
  kind: FieldKind,
  schema: Schema,
): FieldDescriptor<Schema> {
  return { ...kind, label, schema };
}

export const MAX_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 100_000;
const MAX_RICH_TEXT_LENGTH = 10_000_000;

/** Accepts international addresses, which `z.email()` rejects by default. */
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

function createTextSchema(maxLength: number, requiredMessage?: string) {
  return z.string(requiredMessage).trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export const emailSchema = createTextSchema(MAX_TEXT_LENGTH).regex(
  EMAIL_PATTERN,
  'Enter an address like name@example.com',
);
export const isoDateSchema = z.iso.date('Choose a date');
/** Normalizes to UTC with milliseconds, so that string order is chronological order. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .overwrite((instant) => new Date(instant).toISOString());

function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function createRequiredTextField(
  label: string,
  maxLength = MAX_TEXT_LENGTH,
  format: TextFormat = 'sentence',
) {
  const message = `${label} is required`;
  return createField(
    label,
    { type: 'text', format },
    createTextSchema(maxLength, message).min(1, message),
  );
}

export function createTextField(label: string, format: TextFormat = 'sentence') {
  const schema = format === 'email' ? emailSchema : createTextSchema(MAX_TEXT_LENGTH);
  return createField(label, { type: 'text', format }, makeOptional(schema));
}

/** A text field that stores an empty string instead of null. */
export function createNonNullTextField(label: string, format: TextFormat) {
  return createField(
    label,
    { type: 'text', format },
    createTextSchema(MAX_TEXT_LENGTH).default(''),
  );
}

export function createLongTextField(label: string) {
  return createField(
    label,
    { type: 'longText' },
    makeOptional(createTextSchema(MAX_LONG_TEXT_LENGTH)),
  );
}

/** An HTML field. Its schema sanitizes the value, so every write path stores safe HTML. */
export function createRichTextField(label: string) {
  return createField(
    label,
    { type: 'richText' },
    z
      .string()
      .overwrite(sanitizeHtml)
      .trim()
      .max(MAX_RICH_TEXT_LENGTH, 'This text is too long')
      .default(''),
  );
}

export function createChoiceField<Value extends string>(
  label: string,
  labelsByValue: Record<Value, string>,
  defaultValue: NoInfer<Value>,
) {
  const values = Object.keys(labelsByValue) as Value[];
  const options = values.map((value) => ({ value, label: labelsByValue[value] }));
  const schema: z.ZodType<Value> = z
    .enum(values, `Choose one of: ${values.join(', ')}`)
    .default(() => defaultValue as never);
  return createField(label, { type: 'choice', options }, schema);
}

export function createLinkField(label: string, entityType: EntityType) {
  return createField(label, { type: 'link', entityType }, makeOptional(z.string().min(1)));
}

export function createLabeledValuesField(label: string, format: 'email' | 'phone') {
  const valueSchema =
    format === 'email'
      ? emailSchema
      : createTextSchema(MAX_TEXT_LENGTH).min(1, 'Enter a phone number');
  const entrySchema = z.object({ label: createTextSchema(MAX_TEXT_LENGTH), value: valueSchema });
  return createField(label, { type: 'labeledValues', format }, z.array(entrySchema).default([]));
}

export function createDateField(label: string) {
  return createField(label, { type: 'date' }, makeOptional(isoDateSchema));
}

export function createDateTimeField(label: string) {
  return createField(label, { type: 'dateTime' }, makeOptional(instantSchema));
}

export function createSortIndexField() {
  return createField('Order', { type: 'internal' }, z.int().default(0));
}

export const CUSTOM_KEY_PATTERN = /^[a-z][a-z0-9_]*$/;

export type CustomValue = string | number | boolean;

/** The fields that each of the seven record types has. */
export const commonRecordFields = {
  tags: createField('Tags', { type: 'tags' }, z.array(createTextSchema(60).min(1)).default([])),
  custom: createField(
    'Custom fields',
    { type: 'internal' },
    z
      .record(
        z.string().regex(CUSTOM_KEY_PATTERN),
        z.union([z.string().max(MAX_LONG_TEXT_LENGTH), z.number(), z.boolean()]),
      )
      .default({}),
  ),
  externalId: createField('External ID', { type: 'internal' }, makeOptional(z.string())),
};
