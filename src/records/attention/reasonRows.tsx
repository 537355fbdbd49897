import { addYears } from 'date-fns';
import upperFirst from 'lodash/upperFirst';
import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import { buildUpdateChange, type Change } from '../../domain/changes';
import { addDaysToDate, formatIsoDate, parseDateValue } from '../../domain/dates';
import { joinParts } from '../../domain/text';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { formatTimeAgo, useLastContactText } from '../keepInTouch';
import { getLinkValues } from '../linkValues';
import type { EntityRowProps } from '../RecordRow';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { getContactPhone, usePhoneActions } from '../usePhoneActions';
import { usePickers } from '../usePickers';
import { useRunCommand } from '../useRunCommand';
import { AttentionRow } from './AttentionRow';

function useCommitWithUndo() {
  const store = useStore();
  const runCommand = useRunCommand();
  return (change: Change, message: string) =>
    runCommand(() => commitChanges(store, [change]), message);
}

export function KeepInTouchRow({ record: contact }: EntityRowProps<'contact'>) {
  const { openScreen } = useNavigator();
  const { callNumber } = usePhoneActions('contact', contact);
  const lastContactText = useLastContactText(contact.id);
  const phone = getContactPhone(contact);
  const logHistory = () =>
    openScreen('HistoryForm', { initialValues: getLinkValues('contact', contact) });
  return (
    <AttentionRow
      entityType="contact"
      record={contact}
      explanation={
        lastContactText === null
          ? 'No contact logged yet'
          : upperFirst(lastContactText ?? 'time to get in touch')
      }
      fix={
        phone
          ? { text: 'Call', onPress: () => void callNumber(phone) }
          : { text: 'Log', onPress: logHistory }
      }
    />
  );
}

export function PastCloseDateRow({ record: opportunity }: EntityRowProps<'opportunity'>) {
  const { dialogs } = useServices();
  const formatter = useFormatter();
  const { pickDate } = usePickers();
  const commitWithUndo = useCommitWithUndo();
  const { id, name, closeDate } = opportunity;

  async function moveCloseDate() {
    const date = await pickDate('Close date', addDaysToDate(formatter.today, 7));
    if (!date) return;
    const change = buildUpdateChange('opportunity', id, { closeDate: date });
    await commitWithUndo(change, 'Close date moved');
  }

  async function updateOpportunity() {
    const choice = await dialogs.showActionSheet({
      title: name,
      actions: [
        { value: 'move', label: 'Move close date…' },
        { value: 'won', label: 'Mark as won' },
        { value: 'lost', label: 'Mark as lost' },
      ],
    });
    if (choice === 'move') return moveCloseDate();
    if (!choice) return;
    const change = buildUpdateChange('opportunity', id, { stage: choice });
    await commitWithUndo(change, `Marked as ${choice}`);
  }

  return (
    <AttentionRow
      entityType="opportunity"
      record={opportunity}
      explanation={`Due to close ${formatTimeAgo(formatter, closeDate ?? formatter.today)}`}
      fix={{ text: 'Update', onPress: () => void updateOpportunity() }}
    />
  );
}

export function NoNextStepRow({ record: opportunity }: EntityRowProps<'opportunity'>) {
  const { openScreen } = useNavigator();
  const initialValues = getLinkValues('opportunity', opportunity);
  return (
    <AttentionRow
      entityType="opportunity"
      record={opportunity}
      explanation={joinParts('No next step', opportunity.links.organization?.name)}
      fix={{ text: 'Add task', onPress: () => openScreen('TaskForm', { initialValues }) }}
    />
  );
}

export function WarrantyEndingRow({ record: asset }: EntityRowProps<'asset'>) {
  const { dialogs } = useServices();
  const { openScreen } = useNavigator();
  const { today, formatDate } = useFormatter();
  const { pickDate } = usePickers();
  const isEntityVisible = useIsEntityVisible();
  const commitWithUndo = useCommitWithUndo();
  const endDate = asset.warrantyEndDate ?? today;

  async function extendWarranty() {
    const oneYearLater = formatIsoDate(addYears(parseDateValue(endDate), 1));
    const date = await pickDate('Warranty ends', oneYearLater);
    if (!date) return;
    const change = buildUpdateChange('asset', asset.id, { warrantyEndDate: date });
    await commitWithUndo(change, 'Warranty updated');
  }

  function addRenewalTask() {
    const { assetId, ...linkValues } = getLinkValues('asset', asset);
    const title = `Offer warranty renewal: ${asset.name}`;
    openScreen('TaskForm', { initialValues: { ...linkValues, title, dueAt: today } });
  }

  async function renewWarranty() {
    if (!isEntityVisible('task')) return extendWarranty();
    const choice = await dialogs.showActionSheet({
      title: joinParts(asset.name, asset.links.organization?.name),
      actions: [
        { value: 'task', label: 'Add a task to offer a renewal' },
        { value: 'extend', label: 'Set a new end date…' },
      ],
    });
    if (choice === 'task') addRenewalTask();
    if (choice === 'extend') await extendWarranty();
  }

  return (
    <AttentionRow
      entityType="asset"
      record={asset}
      explanation={`Warranty ends ${endDate === today ? 'today' : formatDate(endDate, 'monthDay')}`}
      fix={{ text: 'Renew', onPress: () => void renewWarranty() }}
    />
  );
}
