import ChevronDown from 'lucide-react-native/icons/chevron-down';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import { getDefinition } from '../../domain/records';
import { Card } from '../../ui/Card';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { FieldInput } from './FieldInput';
import { useRecordFormInfo } from './RecordFormContext';

interface FieldGroupProps {
  names: string[];
  /** Focuses the first field when the form creates a record. */
  autoFocus?: boolean;
  /** Rows after the fields. */
  children?: ReactNode;
}

/** A card of the inputs for the fields `names`. */
export function FieldGroup({ names, autoFocus, children }: FieldGroupProps) {
  const { entityType, isNew } = useRecordFormInfo();
  const { fields } = getDefinition(entityType);
  return (
    <Card>
      {names.map((name, index) => {
        const field = fields[name];
        if (!field) throw new Error(`Entity type ${entityType} has no field ${name}`);
        return (
          <FieldInput
            key={name}
            path={name}
            field={field}
            autoFocus={autoFocus && isNew && index === 0}
          />
        );
      })}
      {children}
    </Card>
  );
}

function CustomFieldGroup() {
  const { customFields } = useRecordFormInfo();
  if (customFields.length === 0) return null;
  return (
    <Group title="Custom fields">
      <Card>
        {customFields.map((customField) => (
          <FieldInput
            key={customField.id}
            path={getCustomPath(customField.key)}
            field={describeCustomField(customField)}
            label={customField.required ? `${customField.label} (required)` : customField.label}
          />
        ))}
      </Card>
    </Group>
  );
}

/**
 * Ends every form: the custom fields, then the tags and the rare fields `names`. The rare fields
 * stay under "More" unless one has a value or an error. A link's value does not count, because
 * `AboutInput` shows it.
 */
export function MoreFields({ names, children }: Omit<FieldGroupProps, 'autoFocus'>) {
  const { getValues, formState } = useFormContext();
  const { fields } = getDefinition(useRecordFormInfo().entityType);
  const allNames = ['tags', ...names];
  const [isExpanded, setIsExpanded] = useState(() =>
    allNames.some((name) => fields[name]?.type !== 'link' && !isEmpty(getValues(name))),
  );
  const hasError = allNames.some((name) => name in formState.errors);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <CustomFieldGroup />
      {isExpanded ? (
        <Group title="More fields">
          <FieldGroup names={allNames}>{children}</FieldGroup>
        </Group>
      ) : (
        <Card>
          <ActionRow title="More fields" glyph={ChevronDown} onPress={() => setIsExpanded(true)} />
        </Card>
      )}
    </>
  );
}
