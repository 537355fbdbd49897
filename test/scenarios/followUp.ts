import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea, openSampleContact } from './dailyLoop';

async function openQuickAdd(app: PreviewApp, text: string) {
  await app.launchWithSampleData();
  await app.press('Quick add');
  await app.fillIn('Task', text);
}

async function openSampleTask(app: PreviewApp, name: RegExp) {
  await openSampleArea(app, 'Tasks');
  await app.press(name);
  await app.getControl('Snooze').waitFor();
}

async function openReminderSettings(app: PreviewApp) {
  await openSampleArea(app, 'Settings');
  await app.press(/^Reminders/);
}

/** Opens a database whose Dashboard has one record for each reason. */
async function launchWithAttentionRecords(app: PreviewApp) {
  await app.launchWithDatabase();
  const [organizationId] = await app.callHook('createRecords', 'organization', [
    { name: 'Halden Marine' },
  ]);
  const contactIds = await app.callHook('createRecords', 'contact', [
    { firstName: 'Chloé', lastName: 'Bertrand', phone: '555-0143', followUpIntervalDays: 30 },
    {
      firstName: 'Maximiliana Wilhelmina',
      lastName: 'Featherstonehaugh-Cholmondeley',
      followUpIntervalDays: 90,
    },
  ]);
  await app.callHook('createRecords', 'history', [
    { contactId: contactIds[0], subject: 'Pricing call', occurredAt: '2026-11-25T18:00:00Z' },
    { contactId: contactIds[1], subject: 'First call', occurredAt: '2026-06-01T18:00:00Z' },
  ]);
  await app.callHook('createRecords', 'opportunity', [
    { name: 'Dust extraction', organizationId, currency: 'USD', closeDate: '2027-01-05' },
    { name: 'Lab benches', organizationId, currency: 'USD' },
  ]);
  await app.callHook('createRecords', 'asset', [
    { name: 'Air compressor', organizationId, warrantyEndDate: '2027-01-29' },
  ]);
  await app.getControl('Renew: Air compressor').waitFor();
}

export const scenarios: Scenarios = {
  'quick-add': (app) => openQuickAdd(app, ''),
  'quick-add-parsed': async (app) => {
    await openQuickAdd(app, 'Call Maya fri 2pm');
    await app.getControl('Contact, Maya Okafor').waitFor();
  },
  'quick-add-ambiguous': async (app) => {
    await app.launchWithSampleData();
    await app.callHook('createRecords', 'contact', [{ firstName: 'Maya', lastName: 'Lindqvist' }]);
    await app.press('Quick add');
    await app.fillIn('Task', 'Call Maya tomorrow');
    await app.getControl('Maya Lindqvist').waitFor();
  },
  'call-log': async (app) => {
    await openSampleContact(app);
    await app.press('Call');
    await app.press('Return to Solo CRM');
  },
  'contact-list-no-next-step': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.press('No next step', 'radio');
  },
  'contact-form': async (app) => {
    await openSampleContact(app);
    await app.press('Edit');
  },
  'history-list': (app) => openSampleArea(app, 'History'),
  'history-detail': async (app) => {
    await openSampleArea(app, 'History');
    await app.press(/^Pricing call/);
  },
  'task-detail': (app) => openSampleTask(app, /^Call about renewal/),
  'task-detail-repeating': (app) => openSampleTask(app, /^Send invoices/),
  'task-form': async (app) => {
    await openSampleTask(app, /^Send invoices/);
    await app.press('Edit');
  },
  'task-snooze': async (app) => {
    await openSampleTask(app, /^Send revised quote/);
    await app.press('Snooze');
  },
  'task-next-step-offer': async (app) => {
    await openSampleArea(app, 'Tasks');
    await app.press('Complete Send revised quote', 'checkbox');
    await app.getControl('Next step').waitFor();
  },
  'dashboard-needs-attention': async (app) => {
    await launchWithAttentionRecords(app);
    await app
      .getControl('Needs attention', 'heading')
      .evaluate((heading) => heading.scrollIntoView());
  },
  'needs-attention': async (app) => {
    await launchWithAttentionRecords(app);
    await app.press('All 5 that need attention');
  },
  'needs-attention-reason': async (app) => {
    await app.launchWithDatabase();
    const assets = Array.from({ length: 120 }, (_value, index) => ({
      name: `Air compressor ${index + 1}`,
      warrantyEndDate: '2027-01-29',
    }));
    await app.callHook('createRecords', 'asset', assets);
    await app.press('All 99+ that need attention');
    await app.press('All 99+ in Warranty ending');
  },
  'needs-attention-empty': async (app) => {
    await app.launchWithDatabase();
    const [id] = await app.callHook('createRecords', 'asset', [
      { name: 'Air compressor', warrantyEndDate: '2027-01-29' },
    ]);
    await app.press('All 1 that need attention');
    await app.callHook('updateRecord', 'asset', id, { warrantyEndDate: null });
    await app.getControl('Nothing needs attention', 'heading').waitFor();
  },
  'reminder-settings': async (app) => {
    await openReminderSettings(app);
    await app.press('Morning summary', 'switch');
    await app.press('Allow');
    await app.press(/^Summary time/);
  },
  'reminder-settings-denied': async (app) => {
    await openReminderSettings(app);
    await app.press('Allow notifications');
    await app.press('Don’t Allow');
  },
};
