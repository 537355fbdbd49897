import { addYears } from 'date-fns';
import { dismissWarranty, restoreWarranty } from '../../data/dismissedWarranties';
import { buildUpdateChange } from '../../domain/changes';
import { formatIsoDate, parseDateValue } from '../../domain/dates';
import { joinParts } from '../../domain/text';
import { useNavigator } from '../../routes/NavigatorContext';
import { requestScreenResult } from '../../routes/screenResults';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { showToast } from '../../ui/Toast';
import { getLinkValues } from '../linkValues';
import type { EntityRowProps } from '../RecordRow';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { usePickers } from '../usePickers';
import { useTryWrite } from '../useTryWrite';
import { AttentionRow } from './AttentionRow';
import { useCommitWithUndo } from './useCommitWithUndo';

const TASK_ACTION = { value: 'task', label: 'Add a task to offer a renewal' };
const ASSET_ACTIONS = [
  { value: 'extend', label: 'Set a new end date…' },
  { value: 'dismiss', label: 'Don’t renew' },
];

export function WarrantyEndingRow({ record: asset }: EntityRowProps<'asset'>) {
  const { dialogs, keyValueStore } = useServices();
  const { openScreen } = useNavigator();
  const { today, formatDate } = useFormatter();
  const { pickDate } = usePickers();
  const areTasksVisible = useIsEntityVisible()('task');
  const commitWithUndo = useCommitWithUndo();
  const tryWrite = useTryWrite();
  const endDate = asset.warrantyEndDate ?? today;
  const dismissNotice = () =>
    tryWrite(() => dismissWarranty(keyValueStore, { assetId: asset.id, endDate }, today));

  async function addRenewalTask() {
    const { assetId, ...linkValues } = getLinkValues('asset', asset);
    const title = `Offer warranty renewal: ${asset.name}`;
    const initialValues = { ...linkValues, title, dueAt: today };
    const taskId = await requestScreenResult((requestId) =>
      openScreen('TaskForm', { initialValues, requestId }),
    );
    if (taskId) dismissNotice();
  }

  async function extendWarranty() {
    const oneYearLater = formatIsoDate(addYears(parseDateValue(endDate), 1));
    const date = await pickDate('Warranty ends', oneYearLater);
    if (!date) return;
    const change = buildUpdateChange('asset', asset.id, { warrantyEndDate: date });
    await commitWithUndo(change, 'Warranty updated');
  }

  function declineRenewal() {
    if (!dismissNotice()) return;
    const restoreNotice = () => tryWrite(() => restoreWarranty(keyValueStore, asset.id));
    showToast({
      message: 'Removed from Needs attention',
      action: { label: 'Undo', onPress: restoreNotice },
    });
  }

  async function chooseFix() {
    const choice = await dialogs.showActionSheet({
      title: joinParts(asset.name, asset.links.organization?.name),
      actions: areTasksVisible ? [TASK_ACTION, ...ASSET_ACTIONS] : ASSET_ACTIONS,
    });
    if (choice === 'task') await addRenewalTask();
    if (choice === 'extend') await extendWarranty();
    if (choice === 'dismiss') declineRenewal();
  }

  return (
    <AttentionRow
      entityType="asset"
      record={asset}
      explanation={`Warranty ends ${endDate === today ? 'today' : formatDate(endDate, 'monthDay')}`}
      organizationName={asset.links.organization?.name}
      fix={{ text: 'Renew', onPress: () => void chooseFix() }}
    />
  );
}
