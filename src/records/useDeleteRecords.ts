import upperFirst from 'lodash/upperFirst';
import { deleteRecords, planDeletion, type DeletionPlan } from '../data/deletion';
import { useDatabaseId, useStore } from '../data/hooks/contexts';
import type { EntityType } from '../domain/entityTypes';
import { getDefinition } from '../domain/records';
import type { DialogRequest } from '../services/dialogs';
import { useServices } from '../services/ServicesContext';
import { formatList } from '../ui/format/formatList';
import type { Formatter } from '../ui/format/formatter';
import { useFormatter } from '../ui/format/FormatterContext';
import { formatRecordCount } from './formatRecordCount';
import { useRunCommand } from './useRunCommand';

const RESTORE_NOTE = 'You can restore it from Recently Deleted for 30 days.';

/** The entity types whose deletion asks whether to delete or unlink their related records. */
const TYPES_WITH_UNLINK: EntityType[] = ['organization'];

/** "4 contacts, 2 tasks and 1 case": what `plan` holds besides the `requestedCount` records. */
function describeRelatedRecords(
  formatter: Formatter,
  plan: DeletionPlan,
  requestedType: EntityType,
  requestedCount: number,
): string {
  const parts = [...plan].flatMap(([entityType, ids]) => {
    const count = ids.size - (entityType === requestedType ? requestedCount : 0);
    return count > 0 ? formatRecordCount(formatter, entityType, count) : [];
  });
  return formatList(parts);
}

function buildConfirmation(
  subject: string,
  related: string,
  canUnlink: boolean,
): DialogRequest<'delete' | 'deleteRelated'> {
  const title = `Delete ${subject}?`;
  if (related && canUnlink) {
    return {
      title,
      message: `This is linked to ${related}. Delete those too, or keep them unlinked?`,
      actions: [
        { value: 'deleteRelated', label: 'Delete with related records', isDestructive: true },
        { value: 'delete', label: 'Delete without them', isDestructive: true },
      ],
    };
  }
  return {
    title,
    message: related ? `This also deletes ${related}. ${RESTORE_NOTE}` : RESTORE_NOTE,
    actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
  };
}

/**
 * Returns a function that asks, soft-deletes and offers Undo. It resolves with whether it deleted.
 * `title` names a single record in the question.
 */
export function useDeleteRecords() {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { dialogs } = useServices();
  const formatter = useFormatter();
  const runCommand = useRunCommand();

  return async (entityType: EntityType, ids: string[], title?: string): Promise<boolean> => {
    const request = { entityType, databaseId, ids };
    const canUnlink = TYPES_WITH_UNLINK.includes(entityType);
    const plan = await planDeletion(store, { ...request, includeRelated: canUnlink });
    const countText = formatRecordCount(formatter, entityType, ids.length);
    const related = describeRelatedRecords(formatter, plan, entityType, ids.length);
    const choice = await dialogs.showAlert(
      buildConfirmation(title ? `“${title}”` : countText, related, canUnlink),
    );
    if (!choice) return false;

    const subject =
      ids.length === 1 ? upperFirst(getDefinition(entityType).singularLabel) : countText;
    const includeRelated = choice === 'deleteRelated';
    const commit = await runCommand(
      (onProgress) => deleteRecords(store, { ...request, includeRelated }, onProgress),
      `${subject} deleted`,
      'Deleting…',
    );
    return commit !== null;
  };
}
