import { CUSTOM_PATH_PREFIX } from '../../domain/customFields';
import type { FieldDescriptor, FieldOption } from '../../domain/fields';
import { DateRow } from '../../ui/DateRow';
import { MenuRow, SwitchRow } from '../../ui/SettingRows';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { CurrencyInput } from './CurrencyInput';
import { FieldFrame } from './FieldFrame';
import { LabeledValuesInput } from './LabeledValuesInput';
import { LinkInput } from './LinkInput';
import { TagsInput } from './TagsInput';
import { DecimalInput, FormTextInput, KEYBOARDS } from './TextInputs';

const TIME_MODES = { date: 'never', dueDate: 'optional', dateTime: 'always' } as const;

/** Hiding Contacts or Organizations keeps these links, because some records require one. */
const CUSTOMER_TYPES = ['contact', 'organization'];

function ChoiceInput({
  path,
  label,
  options,
}: {
  path: string;
  label: string;
  options: readonly FieldOption[];
}) {
  const noneOption = path.startsWith(CUSTOM_PATH_PREFIX) ? [{ value: null, label: 'None' }] : [];
  return (
    <FieldFrame<string> path={path}>
      {({ value, hasError, setValue }) => (
        <MenuRow
          title={label}
          titleColor={hasError ? 'red' : 'text'}
          value={options.find((option) => option.value === value)?.label ?? value ?? 'Choose…'}
          items={[...options, ...noneOption].map((option) => ({
            label: option.label,
            isSelected: option.value === value,
            onSelect: () => setValue(option.value),
          }))}
          hasSeparator={false}
        />
      )}
    </FieldFrame>
  );
}

interface FieldInputProps {
  path: string;
  field: FieldDescriptor;
  label?: string;
  autoFocus?: boolean;
}

/** The input for one field, chosen by its type. */
export function FieldInput({ path, field, label = field.label, autoFocus }: FieldInputProps) {
  const isEntityVisible = useIsEntityVisible();
  switch (field.type) {
    case 'text':
      return (
        <FormTextInput
          path={path}
          label={label}
          autoFocus={autoFocus}
          {...KEYBOARDS[field.format]}
        />
      );
    case 'longText':
      return <FormTextInput path={path} label={label} autoFocus={autoFocus} multiline />;
    case 'number':
    case 'amount':
      return <DecimalInput path={path} label={label} isExact={field.type === 'amount'} />;
    case 'choice':
      return <ChoiceInput path={path} label={label} options={field.options} />;
    case 'link':
      if (!isEntityVisible(field.entityType) && !CUSTOMER_TYPES.includes(field.entityType))
        return null;
      return <LinkInput path={path} label={label} linkedType={field.entityType} />;
    case 'labeledValues':
      return <LabeledValuesInput path={path} format={field.format} />;
    case 'currency':
      return <CurrencyInput path={path} label={label} />;
    case 'tags':
      return <TagsInput path={path} label={label} />;
    case 'boolean':
      return (
        <FieldFrame<boolean> path={path}>
          {({ value, setValue }) => (
            <SwitchRow
              title={label}
              value={value === true}
              onChange={setValue}
              hasSeparator={false}
            />
          )}
        </FieldFrame>
      );
    case 'date':
    case 'dueDate':
    case 'dateTime': {
      const isClearable =
        path.startsWith(CUSTOM_PATH_PREFIX) || field.schema.safeParse(null).success;
      return (
        <FieldFrame<string> path={path}>
          {({ value, hasError, setValue }) => (
            <DateRow
              label={label}
              value={field.schema.safeParse(value).success ? value : null}
              time={TIME_MODES[field.type]}
              isClearable={isClearable}
              hasError={hasError}
              onChange={setValue}
            />
          )}
        </FieldFrame>
      );
    }
    case 'richText':
    case 'internal':
      throw new Error(`Field ${path} of type ${field.type} has no form input`);
  }
}
