import { getFieldValue } from '../../domain/applyChange';
import { getCustomPath } from '../../domain/customFields';
import type { EntityType } from '../../domain/entityTypes';
import { getUntypedDefinition, type AnyRecord, type ValuesOf } from '../../domain/records';
import { getSearchableTexts, isIdentifierField } from '../../domain/searchDocument';
import { createExcerpt, getUnmatchedTokens, type MatchMode } from '../../domain/searchHighlight';

export interface Excerpt {
  /** Names the field, where its value alone would not explain the match. */
  label?: string;
  text: string;
  mode?: MatchMode;
}

/** Yields the searchable texts of `record` besides its title. Each is converted only when reached. */
function* iterateFieldTexts(
  entityType: EntityType,
  record: AnyRecord,
  customFields: ValuesOf<'customField'>[],
): Generator<Excerpt> {
  const { fields, titleFields } = getUntypedDefinition(entityType);
  for (const [name, field] of Object.entries(fields)) {
    if (titleFields.includes(name)) continue;
    const label = field.type === 'tags' ? 'Tag' : undefined;
    for (const text of getSearchableTexts(field, record[name]))
      yield { label, text, mode: isIdentifierField(field) ? 'identifier' : 'words' };
  }
  for (const { key, label } of customFields) {
    const value = getFieldValue(record, getCustomPath(key));
    if (value !== null && typeof value !== 'boolean') yield { label, text: String(value) };
  }
}

interface ExcerptRequest {
  entityType: EntityType;
  record: AnyRecord;
  customFields: ValuesOf<'customField'>[];
  /** The row's usual second line. */
  context: string;
  /** The query tokens that the title does not match. */
  tokens: string[];
}

/** Returns the line that shows why `record` matches: `context` if it can, or else part of a field. */
export function findExcerpt({
  entityType,
  record,
  customFields,
  context,
  tokens,
}: ExcerptRequest): Excerpt {
  if (getUnmatchedTokens(context, tokens).length === 0)
    return { text: createExcerpt(context, tokens) ?? context };
  for (const candidate of iterateFieldTexts(entityType, record, customFields)) {
    const text = createExcerpt(candidate.text, tokens, candidate.mode);
    if (text !== null) return { ...candidate, text };
  }
  return { text: context };
}
