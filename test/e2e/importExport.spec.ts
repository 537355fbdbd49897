import { expect, testOnPhoneAndTablet, type PreviewApp } from '../support/previewApp';
import { chooseFile, saveSharedFile } from '../support/previewFiles';

const ENTITY_TYPES = [
  'organization',
  'contact',
  'history',
  'task',
  'opportunity',
  'case',
  'asset',
  'noteFolder',
  'note',
  'glossaryTerm',
  'customField',
];

async function countRecords(app: PreviewApp) {
  const counts = {};
  for (const entityType of ENTITY_TYPES)
    counts[entityType] = (await app.callHook('findRecords', entityType)).length;
  return counts;
}

testOnPhoneAndTablet(
  'acceptance 7: an exported database comes back with the same record counts',
  async (app) => {
    await app.launchWithSampleData();
    const expectedCounts = await countRecords(app);
    await app.openArea('Contacts');
    await app.chooseMenuItem('More actions', 'Export…');
    await app.press(/^JSON/, 'radio');
    await app.press('Export database');
    const json = await saveSharedFile(app);
    await app.press('Close');
    await app.openArea('Dashboard');
    await app.press(/, switch database$/);
    await app.chooseMenuItem(/^Actions for/, 'Delete database');
    await app.fillIn('Database name', JSON.parse(json.toString()).database.name);
    await app.press('Delete database');

    await app.press('Import a file');
    await chooseFile(app, 'export.json', json);
    await app.press(/^Import \d+ records$/);
    await app.press('Open database');

    await app.getControl('Dashboard', 'heading').waitFor();
    await expect.poll(() => countRecords(app)).toEqual(expectedCounts);
  },
);

testOnPhoneAndTablet(
  'acceptance 8: ten rows with two missing names give 8 records and 2 errors',
  async (app) => {
    const names = ['Ada', 'Bo', '', 'Cy', 'Di', 'Ed', '', 'Flo', 'Gus', 'Hal'];
    const csv = [
      'First name,Email',
      ...names.map((name, index) => `${name},p${index}@example.com`),
    ].join('\n');
    await app.launchWithDatabase();
    await app.openArea('Contacts');
    await app.press('Import from a file');
    await chooseFile(app, 'contacts.csv', csv);

    await app.press('Preview');
    await app.press('Import 8 contacts');

    await expect(app.page.getByText('8 contacts imported')).toBeVisible();
    await expect(app.getControl('Errors: 2', 'img')).toBeVisible();
    expect(await app.callHook('findRecords', 'contact')).toHaveLength(8);
  },
);
