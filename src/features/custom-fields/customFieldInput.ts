import uniqueId from 'lodash/uniqueId';
import type { CustomFieldSettings } from '../../data/customFieldCommands';
import { customFieldDefinition } from '../../domain/entities/customField';

export interface ChoiceInput {
  key: string;
  text: string;
  /** The stored text of a choice that existed when the form opened. */
  savedText?: string;
}

/** The form's values as typed. */
export interface CustomFieldInput extends Omit<CustomFieldSettings, 'choices'> {
  choices: ChoiceInput[];
}

export function createChoiceInput(savedText?: string): ChoiceInput {
  return { key: uniqueId('choice'), text: savedText ?? '', savedText };
}

export function createCustomFieldInput(
  customField: CustomFieldSettings | undefined,
): CustomFieldInput {
  const { label = '', type = 'text', required = false, choices } = customField ?? {};
  return {
    label,
    type,
    required,
    choices: choices?.map(createChoiceInput) ?? [createChoiceInput()],
  };
}

/** Trims the text of `input` and drops its blank choices. */
export function getCustomFieldSettings({
  label,
  type,
  required,
  choices,
}: CustomFieldInput): CustomFieldSettings {
  const choiceTexts = choices.map(({ text }) => text.trim()).filter(Boolean);
  return { label: label.trim(), type, required, choices: type === 'choice' ? choiceTexts : null };
}

/** Maps the saved text of each renamed choice to its new text. */
export function getRenamedChoices({ choices }: CustomFieldInput): Map<string, string> {
  const renamedChoices = new Map<string, string>();
  for (const { text, savedText } of choices) {
    const newText = text.trim();
    if (savedText && newText && newText !== savedText) renamedChoices.set(savedText, newText);
  }
  return renamedChoices;
}

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

export function validateLabel(label: string, unavailableLabels: string[]): string | undefined {
  if (unavailableLabels.some((otherLabel) => isSameName(otherLabel, label)))
    return 'Another field already has this name';
  return customFieldDefinition.fields.label.schema.safeParse(label).error?.issues[0]?.message;
}

export function validateChoices(choices: string[] | null): string | undefined {
  if (choices?.length === 0) return 'Add at least one choice';
  const duplicate = choices?.find(
    (choice, index) => choices.findIndex((other) => isSameName(other, choice)) < index,
  );
  return duplicate && `“${duplicate}” is listed twice`;
}
