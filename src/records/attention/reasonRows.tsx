import upperFirst from 'lodash/upperFirst';
import { buildUpdateChange } from '../../domain/changes';
import { addDaysToDate } from '../../domain/dates';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { formatTimeAgo, useLastContactText } from '../keepInTouch';
import { getLinkValues } from '../linkValues';
import type { EntityRowProps } from '../RecordRow';
import { getContactPhone, usePhoneActions } from '../usePhoneActions';
import { usePickers } from '../usePickers';
import { AttentionRow } from './AttentionRow';
import { useCommitWithUndo } from './useCommitWithUndo';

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
      organizationName={opportunity.links.organization?.name}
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
      explanation="No next step"
      organizationName={opportunity.links.organization?.name}
      fix={{ text: 'Add task', onPress: () => openScreen('TaskForm', { initialValues }) }}
    />
  );
}
