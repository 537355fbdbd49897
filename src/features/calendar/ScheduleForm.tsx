import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useRef, useState } from 'react';
import { useRecord } from '../../data/hooks/useRecords';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { getLocalDate } from '../../domain/dates';
import { getContactName } from '../../domain/entities/contact';
import type { RecordOf } from '../../domain/records';
import { validateRecord } from '../../domain/validation';
import { ContactPickerRow } from '../../records/ContactPickerRow';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useReminderPermission } from '../../records/useReminderPermission';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { MenuRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { StaticRow } from '../../ui/StaticRow';
import { TextField } from '../../ui/TextField';
import { buildCalendarMenuItems } from './CalendarChooser';
import { STORED_CALENDAR_ID, useCalendarQuery } from './calendarQueries';
import { reportEventResult } from './reportEventResult';
import { ScheduleNotice } from './ScheduleNotice';
import { SameDayEvents, TimeRows } from './ScheduleRows';
import {
  getInitialValues,
  getScheduleContext,
  getTargetCalendar,
  type ScheduleValues,
} from './scheduleValues';
import { useSaveSchedule } from './useSaveSchedule';

interface ScheduleFormProps {
  /** The task to schedule. Without it, saving creates one. */
  task: RecordOf<'task'> | null;
  contactId: string | null;
}

export function ScheduleForm({ task, contactId: initialContactId }: ScheduleFormProps) {
  const navigation = useNavigation();
  const { clock, dialogs } = useServices();
  const saveSchedule = useSaveSchedule();
  const { requestPermissionIfNeeded } = useReminderPermission();
  const isEntityVisible = useIsEntityVisible();
  const [openedAt] = useState(() => clock.getNow());
  const [edits, setEdits] = useState<Partial<ScheduleValues>>({});
  const [contactId, setContactId] = useState(initialContactId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSavingRef = useRef(false);
  const markSaved = useDiscardGuard(!isEmpty(edits) || contactId !== initialContactId);
  const { data: contact = null, isCurrent: isContactLoaded } = useRecord('contact', contactId);
  const { data: context, hasError } = useCalendarQuery(
    getScheduleContext,
    task,
    task?.dueAt ?? openedAt.toISOString(),
  );

  const event = context?.event ?? null;
  const values: ScheduleValues = {
    ...getInitialValues(task, event, openedAt),
    ...(contact && { title: `Meeting with ${getContactName(contact)}` }),
    calendarId: useStoredValue(STORED_CALENDAR_ID),
    ...edits,
  };
  const target = context && getTargetCalendar(context, values.calendarId);
  const titleError = validateRecord(
    'task',
    { title: values.title },
    { isNew: true, customFields: [] },
  ).title;
  // A calendar that cannot be read still lets the user save the task.
  const isLoaded = context !== undefined || hasError;
  // Without an event, saving keeps no location or length, and no new title of an existing task.
  const canHaveEvent = !context || context.permission === 'undetermined' || target !== undefined;
  const editValues = (edit: Partial<ScheduleValues>) => setEdits({ ...edits, ...edit });

  async function submitForm() {
    setIsSubmitted(true);
    if (titleError || isSavingRef.current) return;
    isSavingRef.current = true;
    const result = await saveSchedule({ values, task, contact });
    isSavingRef.current = result !== null;
    if (!result) return;
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
    await reportEventResult(dialogs, result);
    await requestPermissionIfNeeded(values.start);
  }

  const footer = task
    ? 'The task becomes due at this time. Move the task, and the event follows.'
    : 'Also adds a task. Move it, and the event follows.';
  return (
    <SheetScreen
      title={event ? 'Reschedule' : 'Schedule'}
      confirm={{
        label: 'Save',
        isDisabled: !isLoaded || !isContactLoaded,
        onPress: () => void submitForm(),
      }}
    >
      <ScrollContent>
        {context && (
          <ScheduleNotice context={context} preferredId={values.calendarId} isNewTask={!task} />
        )}
        {isLoaded && (
          <>
            <Card>
              {task && !canHaveEvent ? (
                <StaticRow title="Task" trailing={task.title} lineCount={3} />
              ) : (
                <TextField
                  label="Title"
                  placeholder="Meeting, call or visit"
                  value={values.title}
                  onChangeText={(title) => editValues({ title })}
                  error={isSubmitted ? titleError : undefined}
                  autoFocus={!task && !initialContactId}
                  enterKeyHint="done"
                />
              )}
              {canHaveEvent && (
                <TextField
                  label="Location"
                  placeholder="Place or video link"
                  value={values.location}
                  onChangeText={(location) => editValues({ location })}
                  enterKeyHint="done"
                />
              )}
              {!task && isEntityVisible('contact') && (
                <ContactPickerRow
                  label="Contact"
                  detail={contact?.links.organization?.name}
                  contact={contact}
                  onChange={setContactId}
                />
              )}
            </Card>
            <Group footer={target && isEntityVisible('task') ? footer : undefined}>
              <Card>
                <TimeRows values={values} hasDuration={canHaveEvent} onEdit={editValues} />
                {target && event && <StaticRow title="Calendar" trailing={target.title} />}
                {target && !event && (
                  <MenuRow
                    title="Calendar"
                    value={target.title}
                    items={buildCalendarMenuItems(
                      context.calendars.filter(({ isWritable }) => isWritable),
                      target.id,
                      (calendarId) => editValues({ calendarId }),
                    )}
                  />
                )}
              </Card>
            </Group>
          </>
        )}
        {context?.permission === 'granted' && (
          <SameDayEvents
            date={getLocalDate(values.start)}
            calendars={context.calendars}
            omittedEvent={event}
          />
        )}
      </ScrollContent>
    </SheetScreen>
  );
}
