import escapeHtml from 'lodash/escape';
import truncate from 'lodash/truncate';
import { v5 as createNameBasedUuid } from 'uuid';
import { buildCreateChange, type CreateChange } from '../domain/changes';
import type { EntityType } from '../domain/entityTypes';
import { getUntypedDefinition, type AnyRecord } from '../domain/records';
import { getFieldTimestamp } from './mergeRecords';
import { getTextVersion } from './textHistory';

const UUID_NAMESPACE = '6f1c1f0e-8a53-4c4b-9d0b-52f4f3a7c1d9';
const MAX_SOURCE_TITLE_LENGTH = 200;

function convertTextToHtml(text: string): string {
  return text
    .split('\n')
    .map((line) => `<p>${escapeHtml(line)}</p>`)
    .join('');
}

/**
 * Returns the change that keeps `fieldName` of `loser` as a note, or null if that text is empty.
 * The id derives from the losing version, so every device creates the same note.
 */
export function buildConflictedCopyChange(
  entityType: EntityType,
  loser: AnyRecord,
  fieldName: string,
): CreateChange | null {
  const definition = getUntypedDefinition(entityType);
  const field = definition.fields[fieldName];
  const text = loser[fieldName] as string | null;
  if (!field || !text) return null;

  const name = `${loser.id}/${fieldName}/${getTextVersion(loser, fieldName)}`;
  const timestamp = getFieldTimestamp(loser, fieldName);
  const sourceTitle = truncate(definition.getTitle(loser), {
    length: MAX_SOURCE_TITLE_LENGTH,
    omission: '…',
  });
  const isRichText = field.type === 'richText';
  return buildCreateChange(
    'note',
    {
      id: createNameBasedUuid(name, UUID_NAMESPACE),
      databaseId: loser.databaseId,
      createdAt: timestamp === 0 ? loser.createdAt : new Date(timestamp).toISOString(),
    },
    {
      title: `Conflicted copy of ${sourceTitle}${isRichText ? '' : ` (${field.label})`}`,
      contentHtml: isRichText ? text : convertTextToHtml(text),
      folderId: entityType === 'note' ? (loser.folderId as string | null) : null,
    },
  );
}
