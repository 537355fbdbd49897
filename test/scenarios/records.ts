import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea, openSampleContact } from './dailyLoop';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';

async function openSampleOrganization(app: PreviewApp) {
  await openSampleArea(app, 'Organizations');
  await app.search('northwind');
  await app.press(/^Northwind Tools/);
}

async function openDatabasePicker(app: PreviewApp) {
  await app.launchWithDatabase();
  await app.press('Sales, switch database');
  await app.press('Try it with sample data');
  await app.press('Sample, switch database');
}

async function openLongNames(app: PreviewApp) {
  await app.launchWithDatabase();
  const [organizationId] = await app.callHook('createRecords', 'organization', [
    { name: 'The International Association of Precision Instrument Manufacturers' },
  ]);
  await app.callHook('createRecords', 'contact', [
    {
      firstName: 'Maximiliana',
      lastName: LONG_NAME,
      title: 'Deputy director of strategic procurement',
      email: `${LONG_NAME}@instruments.example`,
      organizationId,
    },
  ]);
  await app.openArea('Contacts');
}

/** Deletes the contact that `openSampleContact` opens, as sync would. */
async function deleteSampleContact(app: PreviewApp) {
  const contacts = await app.callHook('findRecords', 'contact');
  const { id } = contacts.find(({ firstName }) => firstName === 'Maya');
  await app.callHook('updateRecord', 'contact', id, { deletedAt: '2027-01-12T17:00:00.000Z' });
}

async function openDuplicates(app: PreviewApp) {
  await openSampleArea(app, 'Contacts');
  await app.callHook('createRecords', 'contact', [
    {
      firstName: 'Maya',
      lastName: 'Okafor',
      title: 'Purchasing director',
      email: 'maya@northwind.example',
      phone: '(510) 555-0188',
      notes: 'Met at the trade fair.',
    },
    { firstName: 'Soren', lastName: 'Olsen' },
  ]);
  await app.chooseMenuItem('More actions', 'Find duplicates');
}

export const scenarios: Scenarios = {
  'database-form': async (app) => {
    await app.launch();
    await app.press('Create your first database');
    await app.fillIn('Name', 'Sales');
  },
  'database-picker': openDatabasePicker,
  'database-delete': async (app) => {
    await openDatabasePicker(app);
    await app.chooseMenuItem('Actions for Sales', 'Delete database');
  },
  'dashboard-first-steps': (app) => app.launchWithDatabase(),
  more: async (app) => {
    await app.launchWithSampleData();
    await app.press('More', 'tab');
  },
  'contact-list-empty': async (app) => {
    await app.launchWithDatabase();
    await app.openArea('Contacts');
  },
  'contact-list-no-results': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.search('zebra');
  },
  'contact-list-long-names': openLongNames,
  'contact-detail-long-names': async (app) => {
    await openLongNames(app);
    await app.press(/^Maximiliana/);
  },
  'contact-detail-deleted': async (app) => {
    await openSampleContact(app);
    await deleteSampleContact(app);
  },
  'contact-form-deleted': async (app) => {
    await openSampleContact(app);
    await app.press('Edit');
    await app.fillIn('Job title', 'Purchasing director');
    await deleteSampleContact(app);
  },
  'contact-detail-related': async (app) => {
    await openSampleContact(app);
    await app.getControl('History', 'heading').evaluate((heading) => heading.scrollIntoView());
  },
  'contact-list-selection': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.chooseMenuItem('More actions', 'Select contacts');
    await app.press(/^Priya Anand/, 'checkbox');
  },
  'contact-form-edit': async (app) => {
    await openSampleContact(app);
    await app.press('Edit');
    await app.chooseMenuItem('Add email or phone', 'Add phone');
  },
  'list-error': async (app) => {
    await app.launchWithDatabase();
    await app.callHook('runSql', 'DROP TABLE organization');
    await app.openArea('Organizations');
  },
  'list-no-matches': async (app) => {
    await openSampleArea(app, 'Tasks');
    await app.press('Done', 'radio');
    await app.chooseMenuItem('Filter by Priority', 'Low');
    await app.getControl('No matching tasks', 'heading').waitFor();
  },
  'list-sort-menu': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.press('Sort');
  },
  'list-selection': async (app) => {
    await openSampleArea(app, 'Tasks');
    await app.chooseMenuItem('More actions', 'Select tasks');
    await app.press(/^Send revised quote/, 'checkbox');
    await app.press(/^Call about renewal/, 'checkbox');
  },
  'organization-list': (app) => openSampleArea(app, 'Organizations'),
  'organization-detail': openSampleOrganization,
  'organization-form': async (app) => {
    await openSampleOrganization(app);
    await app.press('Edit');
  },
  'organization-delete': async (app) => {
    await openSampleOrganization(app);
    await app.chooseMenuItem('Record actions', 'Delete organization');
  },
  'record-picker': async (app) => {
    await openSampleContact(app);
    await app.press('Edit');
    await app.press(/^Organization, /);
  },
  'tag-picker': async (app) => {
    await openSampleContact(app);
    await app.press('Edit');
    await app.press('Add tag');
    await app.search('De');
  },
  'date-picker': async (app) => {
    await openSampleContact(app);
    await app.press('Log history');
    await app.press('Date…', 'radio');
  },
  'time-picker': async (app) => {
    await openSampleContact(app);
    await app.press('Log history');
    await app.press(/^When time/);
  },
  duplicates: openDuplicates,
  'duplicates-empty': async (app) => {
    await openSampleArea(app, 'Contacts');
    await app.chooseMenuItem('More actions', 'Find duplicates');
    await app.getControl('No duplicates to review', 'heading').waitFor();
  },
  'duplicates-merge': async (app) => {
    await openDuplicates(app);
    await app.press(/^Maya Okafor, Same/);
  },
};
