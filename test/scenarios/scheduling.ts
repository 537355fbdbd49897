import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea, openSampleContact } from './dailyLoop';

export async function answerCalendarPrompt(app: PreviewApp, answer: string) {
  await app.press('Connect calendar');
  await app.press(answer);
}

async function openCalendarChooser(app: PreviewApp) {
  await openSampleArea(app, 'Calendar');
  await answerCalendarPrompt(app, 'Allow Full Access');
  await app.getControl('Work', 'radio').waitFor();
}

async function openAgenda(app: PreviewApp, calendarLabel = 'Work') {
  await openCalendarChooser(app);
  await app.press(calendarLabel, 'radio');
  await app.getControl(/^Calendar, /).waitFor();
}

/** Restarts the preview in the stand-in of the Settings app, and turns one switch off. */
export async function turnOffSystemSetting(app: PreviewApp, label: string) {
  await app.page.goto('/?accounts');
  await app.press(label, 'switch');
  await app.press('Done');
}

async function openScheduleSheet(app: PreviewApp) {
  await openSampleContact(app);
  await app.press('Schedule');
  await app.getControl('Title', 'textbox').waitFor();
}

export async function writeEmail(app: PreviewApp) {
  await app.press('Send email');
  await app.fillIn('Subject', 'Revised quote for the workshop');
  await app.fillIn(
    'Message',
    'Hi Maya,\n\nHere is the revised quote, with the service plan as a separate line.\n\nBest,\nAlex',
  );
}

async function openDraft(app: PreviewApp) {
  await openSampleContact(app);
  await writeEmail(app);
}

async function openMailWithDraft(app: PreviewApp) {
  await openDraft(app);
  await app.press('Close');
  await app.openArea('Mail');
}

async function openWidgetSettings(app: PreviewApp, size: string) {
  await app.openArea('Settings');
  await app.press(/^Widget/);
  await app.press(size, 'radio');
}

async function openSampleWidget(app: PreviewApp, size: string) {
  await app.launchWithSampleData();
  await app.callHook('createRecords', 'task', [
    {
      title: 'Confirm the delivery window for both workshop bays with the freight company',
      dueAt: '2027-01-12T23:00:00Z',
    },
  ]);
  await openWidgetSettings(app, size);
}

export const scenarios: Scenarios = {
  'mail-empty': async (app) => {
    await app.launchWithDatabase();
    await app.openArea('Mail');
  },
  'mail-list': openMailWithDraft,
  'mail-search': async (app) => {
    await openMailWithDraft(app);
    await app.search('maya');
  },
  'mail-no-results': async (app) => {
    await openSampleArea(app, 'Mail');
    await app.search('zebra');
  },
  'mail-compose': openDraft,
  'mail-compose-error': async (app) => {
    await openSampleArea(app, 'Mail');
    await app.press('New email');
    await app.press('Continue');
  },
  'mail-composer': async (app) => {
    await openDraft(app);
    await app.press('Continue');
  },
  'mail-log-offer': async (app) => {
    await openDraft(app);
    await app.press('Continue');
    await app.press('Send');
  },
  'mail-no-account': async (app) => {
    await app.launchWithSampleData();
    await turnOffSystemSetting(app, 'Apple Mail account');
    await app.openArea('Contacts');
    await app.press(/^Jonas Albrecht/);
    await app.press('Send email');
  },
  'calendar-explanation': (app) => openSampleArea(app, 'Calendar'),
  'calendar-denied': async (app) => {
    await openSampleArea(app, 'Calendar');
    await answerCalendarPrompt(app, 'Don’t Allow');
  },
  'calendar-chooser': openCalendarChooser,
  'calendar-agenda': async (app) => {
    await openAgenda(app);
    await app.press('New event');
    await app.fillIn('Title', 'Walk through the revised quote and the service plan');
    await app.press(/^Contact, /);
    await app.press(/^Jonas Albrecht/, 'radio');
    await app.press('Save');
    await app.press('Allow');
    await app.getControl(/^Walk through/).waitFor();
  },
  'calendar-empty': async (app) => {
    await openAgenda(app, 'Home');
    await app.press(/^Swim practice/);
    await app.press('Delete event');
  },
  'calendar-vanished': async (app) => {
    await openAgenda(app);
    await turnOffSystemSetting(app, 'Work');
    await app.openArea('Calendar');
  },
  'schedule-form': async (app) => {
    await openScheduleSheet(app);
    await answerCalendarPrompt(app, 'Allow Full Access');
  },
  'schedule-denied': async (app) => {
    await openScheduleSheet(app);
    await answerCalendarPrompt(app, 'Don’t Allow');
  },
  'schedule-task-denied': async (app) => {
    await openSampleArea(app, 'Tasks');
    await app.press(/^Confirm site visit/);
    await app.press('Schedule');
    await answerCalendarPrompt(app, 'Don’t Allow');
  },
  'schedule-read-only': async (app) => {
    await openAgenda(app, 'Holidays, Read-only');
    await app.press('New event');
    await app.press('Save');
  },
  'widget-small': (app) => openSampleWidget(app, 'Small'),
  'widget-medium': (app) => openSampleWidget(app, 'Medium'),
  'widget-large': (app) => openSampleWidget(app, 'Large'),
  'widget-empty': async (app) => {
    await app.launchWithDatabase();
    await openWidgetSettings(app, 'Medium');
  },
};
