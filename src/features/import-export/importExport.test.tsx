import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createReadableFile } from '../../../test/fakes/files';
import { listRecords } from '../../../test/support/importing';
import {
  chooseMenuItem,
  openArea,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';

const CONTACTS_CSV = 'Name,Email,Shoe size\nSam Lee,sam@a.example,44\n,desk@a.example,';

async function openImport(area = 'Contacts', options = {}) {
  const app = await renderApp(options);
  await openArea(area);
  await press('Import from a file');
  return app;
}

async function chooseFile({ services }, content, name = 'file.csv') {
  services.files.setPickedFile(createReadableFile(name, content));
  await press(/^Choose a file/);
}

async function openPreview() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Preview' })).toBeEnabled());
  await press('Preview');
}

async function previewContacts() {
  const app = await openImport();
  await chooseFile(app, CONTACTS_CSV);
  await openPreview();
  return app;
}

async function readSharedText({ services }) {
  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  return Buffer.from(await services.files.sharedFiles[0].readBytes()).toString();
}

describe('import', () => {
  test('the preview names each skipped row and its reason', async () => {
    await previewContacts();

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('A first or last name is required')).toBeOnTheScreen();
  });

  test('imported contacts appear in the list', async () => {
    await previewContacts();

    await press('Import 1 contact');
    await press('Done');

    expect(await screen.findByRole('button', { name: /^Sam Lee/ })).toBeOnTheScreen();
  });

  test('“Use email as name” admits rows without a name', async () => {
    await previewContacts();

    await press('Use email as name');

    expect(await screen.findByRole('button', { name: 'Import 2 contacts' })).toBeOnTheScreen();
  });

  test('Undo removes the imported contacts', async () => {
    const app = await previewContacts();
    await press('Import 1 contact');

    await press('Undo import');

    await screen.findByText('Import undone');
    expect(await listRecords(await app.getDatabase(), 'contact')).toEqual([]);
  });

  test('skipped rows go to the share sheet', async () => {
    const app = await previewContacts();

    await press('Export skipped rows');

    expect(await readSharedText(app)).toContain('desk@a.example');
  });

  test('a skipped column adds no custom field', async () => {
    const app = await openImport();
    await chooseFile(app, CONTACTS_CSV);

    await chooseMenuItem('Shoe size, New custom field', 'Skip');
    await openPreview();
    await press('Import 1 contact');

    await screen.findByText('1 contact imported');
    expect(await listRecords(await app.getDatabase(), 'customField')).toEqual([]);
  });

  test('an open question blocks the preview', async () => {
    await chooseFile(await openImport('Tasks'), 'Subject,Due date\nCall,03/04/2027');

    await screen.findByText('Answer 1 question first');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  test('an ambiguous date is read as answered', async () => {
    const app = await openImport('Tasks');
    await chooseFile(app, 'Subject,Due date\nCall,03/04/2027');

    await press('Apr 3, 2027', 'radio');
    await openPreview();
    await press('Import 1 task');

    await screen.findByText('1 task imported');
    expect(await listRecords(await app.getDatabase(), 'task')).toMatchObject([
      { dueAt: '2027-04-03' },
    ]);
  });

  test('invalid JSON shows the path of each error', async () => {
    await chooseFile(await openImport(), '{"formatVersion":1,"organizations":[{}]}', 'Sales.json');

    expect(
      await screen.findByLabelText('Name is required, organizations[0].name'),
    ).toBeOnTheScreen();
  });

  test('the errors of a refused file can be copied', async () => {
    const app = await openImport();
    const copyText = jest.spyOn(app.services.clipboard, 'copyText');
    await chooseFile(app, '{"formatVersion":1,"organizations":[{}]}', 'Sales.json');

    await press('Copy this list');

    expect(copyText).toHaveBeenCalledWith('organizations[0].name: Name is required');
  });

  test('another file can be chosen after a refusal', async () => {
    const app = await openImport();
    await chooseFile(app, '{"formatVersion":1,"organizations":[{}]}', 'Sales.json');
    await screen.findByText('“Sales.json” can’t be imported');

    await chooseFile(app, CONTACTS_CSV);

    expect(await screen.findByRole('button', { name: 'Import as, Contacts' })).toBeOnTheScreen();
  });

  test('a refused file is announced', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

    await chooseFile(await openImport(), '{"formatVersion":1,"organizations":[{}]}', 'Broken.json');

    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith('“Broken.json” can’t be imported', { queue: true }),
    );
  });

  test('a first launch imports into a new database and opens it', async () => {
    const app = await renderApp({ database: 'none' });
    await press('Import a file');
    await chooseFile(app, CONTACTS_CSV);
    await openPreview();

    await press('Import 1 contact');
    await press('Open database');

    await openArea('Contacts');
    expect(await screen.findByRole('button', { name: /^Sam Lee/ })).toBeOnTheScreen();
  });

  test('only the picked device contacts are imported', async () => {
    const app = await openImport();
    app.services.deviceContacts.setCards([{ firstName: 'Ada' }, { firstName: 'Bo' }]);
    await press(/^Choose from Contacts/);

    await press('Bo', 'checkbox');
    await press('Preview 1 contact');
    await press('Import 1 contact');

    await screen.findByText('1 contact imported');
    expect(await listRecords(await app.getDatabase(), 'contact')).toMatchObject([
      { firstName: 'Bo' },
    ]);
  });

  test('going back from the preview keeps the picked device contacts', async () => {
    const app = await openImport();
    app.services.deviceContacts.setCards([{ firstName: 'Ada' }, { firstName: 'Bo' }]);
    await press(/^Choose from Contacts/);
    await press('Bo', 'checkbox');
    await press('Preview 1 contact');
    await screen.findByRole('button', { name: 'Import 1 contact' });

    await press('Previous step');
    await press('Previous step');

    expect(await screen.findByRole('checkbox', { name: 'Bo' })).toBeChecked();
  });

  test('a hidden area is not offered as the record type', async () => {
    const app = await openImport('Contacts', { preferences: { hiddenAreas: ['assets'] } });
    await chooseFile(app, CONTACTS_CSV);

    await press('Import as, Contacts');

    await screen.findByRole('menuitem', { name: 'Cases' });
    expect(screen.queryByRole('menuitem', { name: 'Assets' })).not.toBeOnTheScreen();
  });

  test('with Contacts hidden, the device’s contacts are not offered', async () => {
    await renderApp({ preferences: { hiddenAreas: ['contacts'] } });
    await openArea('Settings');

    await press('Import');

    await screen.findByRole('button', { name: /^Choose a file/ });
    expect(screen.queryByRole('button', { name: /^Choose from Contacts/ })).not.toBeOnTheScreen();
  });

  test('a file that the picker cannot open is reported', async () => {
    const { services } = await openImport();
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('File is not downloaded'));

    await press(/^Choose a file/);

    expect(await screen.findByText('Couldn’t open the file')).toBeOnTheScreen();
  });

  test('an empty address book offers a file instead', async () => {
    const app = await openImport();
    app.services.deviceContacts.setCards([]);
    await press(/^Choose from Contacts/);
    await screen.findByRole('heading', { name: 'No contacts on this device' });

    await chooseFile(app, CONTACTS_CSV);

    expect(await screen.findByRole('button', { name: 'Import as, Contacts' })).toBeOnTheScreen();
  });

  test('denied contacts access offers the system settings', async () => {
    const app = await openImport();
    app.services.deviceContacts.setAccess('denied');

    await press(/^Choose from Contacts/);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function openExportOfSearch() {
    const app = await renderApp({
      async arrange(database) {
        await database.createRecord('contact', { firstName: 'Sam' });
        await database.createRecord('contact', { firstName: 'Kim' });
      },
    });
    await openArea('Contacts');
    await searchInHeader('kim');
    await chooseMenuItem('More actions', 'Export…');
    return app;
  }

  test('a CSV file holds the list’s current filter', async () => {
    const app = await openExportOfSearch();

    await press('Export 1 contact');

    expect((await readSharedText(app)).match(/^(Sam|Kim)/gm)).toEqual(['Kim']);
  });

  test('a vCard file can hold all contacts', async () => {
    const app = await openExportOfSearch();

    await press(/^vCard/, 'radio');
    await press(/^All contacts/, 'radio');
    await press('Export 2 contacts');

    expect((await readSharedText(app)).match(/^FN:\w+/gm)).toEqual(['FN:Sam', 'FN:Kim']);
  });

  test('Settings exports the whole database as JSON', async () => {
    const app = await renderApp({
      arrange: (database) => database.createRecord('organization', { name: 'Northwind' }),
    });
    await openArea('Settings');
    await press('Export');

    await press('Export database');

    expect(JSON.parse(await readSharedText(app))).toMatchObject({
      formatVersion: 1,
      organizations: [{ name: 'Northwind' }],
    });
  });

  test('a full disk is reported', async () => {
    const app = await openExportOfSearch();
    app.services.files.setDiskFull(true);

    await press('Export 1 contact');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});
