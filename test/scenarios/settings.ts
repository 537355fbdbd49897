import type { PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';
import { openSampleArea } from './dailyLoop';

const LONG_NAME = 'Consolidated Intercontinental Marine Engineering and Shipbuilding Cooperative';
const CONTACT_FIELDS = [
  {
    key: 'region',
    label: 'Region',
    type: 'choice',
    choices: ['East', 'Central', 'West'],
    required: true,
  },
  { key: 'birthday', label: 'Birthday', type: 'date' },
  {
    key: 'seats',
    label: 'Licensed seats across all regional offices and subsidiaries',
    type: 'number',
  },
  { key: 'referrer', label: 'Referred by', type: 'text' },
];

async function openSetting(app: PreviewApp, name: string | RegExp) {
  await openSampleArea(app, 'Settings');

  await app.press(name);
  await app.getControl('Settings', 'heading').waitFor({ state: 'hidden' });
}

async function openContactFields(app: PreviewApp) {
  await openSetting(app, 'Custom fields');
  await app.callHook(
    'createRecords',
    'customField',
    CONTACT_FIELDS.map((field, index) => ({
      ...field,
      entityType: 'contact',
      sortIndex: index + 1,
    })),
  );
  await app.press(/^Contacts, /);
}

async function searchSampleData(app: PreviewApp, searchText: string) {
  await app.launchWithSampleData();
  await app.press('Search');
  await app.search(searchText);
}

/** Creates records and soft-deletes them as one batch at the ISO instant `deletedAt`. */
async function addDeletedBatch(
  app: PreviewApp,
  deletedAt: string,
  valuesByType: Record<string, object[]>,
) {
  for (const [entityType, valuesList] of Object.entries(valuesByType))
    for (const id of await app.callHook('createRecords', entityType, valuesList))
      await app.callHook('updateRecord', entityType, id, { deletedAt, deletionBatchId: deletedAt });
}

async function deleteOpenDatabase(app: PreviewApp) {
  const id = await app.callHook('getDatabaseId');
  await app.callHook('updateRecord', 'database', id, {
    deletedAt: '2027-01-10T18:00:00.000Z',
    deletionBatchId: id,
  });
  await app.getControl('Restore a deleted database').waitFor();
}

async function deleteSampleDatabase(app: PreviewApp) {
  await app.launchWithSampleData();
  await deleteOpenDatabase(app);
}

export const scenarios: Scenarios = {
  settings: (app) => openSampleArea(app, 'Settings'),
  'settings-privacy': async (app) => {
    await openSampleArea(app, 'Settings');
    await app.page.getByText('collects nothing').scrollIntoViewIfNeeded();
  },
  'settings-appearance': (app) => openSetting(app, /^Appearance/),
  'settings-areas': async (app) => {
    await openSetting(app, /^Areas/);
    await app.press('Opportunities', 'switch');
  },
  'custom-field-types': (app) => openSetting(app, 'Custom fields'),
  'custom-field-list': openContactFields,
  'custom-field-list-empty': async (app) => {
    await openSetting(app, 'Custom fields');
    await app.press('Assets');
  },
  'custom-field-form-errors': async (app) => {
    await openContactFields(app);
    await app.press('New field');
    await app.press('Choice', 'radio');
    await app.press('Save');
  },
  'custom-field-form': async (app) => {
    await openContactFields(app);
    await app.press(/^Region/);
  },
  'custom-field-delete': async (app) => {
    await openSetting(app, 'Custom fields');
    await app.press(/^Organizations, /);
    await app.press(/^Employees/);
    await app.press('Delete field');
  },
  'search-empty': (app) => searchSampleData(app, ''),
  'search-recent': async (app) => {
    await searchSampleData(app, 'north');
    for (const name of [/^Leak in north bay/, /^Northwind Tools/, /^Maya Okafor/]) {
      await app.press(name);
      await app.press('Back');
    }
    await app.press('Clear search');
  },
  'search-results': (app) => searchSampleData(app, 'north'),
  'search-excerpts': (app) => searchSampleData(app, 'two'),
  'search-no-results': (app) => searchSampleData(app, 'zeppelin'),
  'search-group': async (app) => {
    await searchSampleData(app, 'north');
    await app.press('More history entries');
  },
  'recently-deleted-empty': (app) => openSetting(app, 'Recently Deleted'),
  'recently-deleted': async (app) => {
    await openSetting(app, 'Recently Deleted');
    await addDeletedBatch(app, '2027-01-12T17:00:00.000Z', {
      organization: [{ name: 'Larkspur Foods' }],
      contact: [{ firstName: 'Ada' }, { firstName: 'Ben' }],
      task: [{ title: 'Send samples' }],
    });
    await addDeletedBatch(app, '2027-01-12T16:00:00.000Z', {
      task: [{ title: 'Book the trade show' }],
    });
    await addDeletedBatch(app, '2027-01-03T16:00:00.000Z', { organization: [{ name: LONG_NAME }] });
    await addDeletedBatch(app, '2026-12-15T16:00:00.000Z', {
      noteFolder: [{ name: 'Old scripts' }],
      note: [{ title: 'Cold call' }, { title: 'Renewal' }],
    });
  },
  'database-list': async (app) => {
    await app.launchWithDatabase('Consolidated Intercontinental Marine Engineering customers');
    await app.press(/switch database$/);
    await app.press('Try it with sample data');
    await app.getControl('Sample, switch database').waitFor();
    await deleteOpenDatabase(app);
  },
  'welcome-deleted-database': deleteSampleDatabase,
  'deleted-databases': async (app) => {
    await deleteSampleDatabase(app);
    await app.press('Restore a deleted database');
  },
};
