import type { PreviewApp } from '../support/previewApp';
import { chooseFile } from '../support/previewFiles';
import type { Scenarios } from '../support/scenarios';

const CONTACTS_CSV = `First Name,Last Name,Job Title,Company,E-mail Address,Mobile Phone,Lead source of the first conversation
Jonas,Albrecht,Fleet manager,Halden Marine,jonas@halden.example,+47 555 01 201,Trade fair
Tomás,Ávila,Owner,Ávila Carpentry,tomas@avila.example,+34 555 010 202,Referral
,,,Kestrel Labs,orders@kestrel.example,,
Chloé,Bertrand,Buyer,Atelier Nord,chloe@atelier.example,,Website
Lee,Marsh,,Atelier Nord,lee@,,`;
const DEALS_CSV = `Deal Name,Associated Company,Amount,Deal Stage,Close Date
Dock lighting,Fjellrav Shipping,5200.50,With Gerald,03/04/2027
Winch service,Lumbrook Studio,1310,Closed Won,11/02/2026`;
const ORGANIZATIONS = [
  { name: 'Halden Marine', contacts: [{ firstName: 'Jonas' }, { firstName: 'Ida' }] },
];

async function openImport(app: PreviewApp, area = 'Contacts') {
  await app.launchWithDatabase();
  await app.openArea(area);
  await app.press('Import from a file');
}

async function openColumns(app: PreviewApp, csv = CONTACTS_CSV) {
  await openImport(app);
  await chooseFile(app, 'all-contacts.csv', csv);
  await app.getControl('Preview').waitFor();
}

async function openPreview(app: PreviewApp) {
  await openColumns(app);
  await app.press('Preview');
  await app.getControl('Import 3 contacts').waitFor();
}

async function openDeviceContacts(app: PreviewApp, permissionChoice: string) {
  await openImport(app);
  await app.press(/^Choose from Contacts/);
  await app.press(permissionChoice);
}

async function openBackups(app: PreviewApp) {
  await app.openArea('Settings');
  await app.press(/^Backups/);
}

export const scenarios: Scenarios = {
  'import-source': (app) => openImport(app),
  'import-columns': (app) => openColumns(app),
  'import-questions': async (app) => {
    await openImport(app, 'Opportunities');
    await chooseFile(app, 'hubspot-crm-exports-all-deals-2027-01-12.csv', DEALS_CSV);
    await app.press('Proposal', 'radio');
  },
  'import-preview': openPreview,
  'import-progress': async (app) => {
    await openImport(app);
    await app.page.evaluate(() => {
      window.preview.services.files.pickFile = async () => ({
        name: 'contacts.csv',
        byteCount: 1,
        readBytes: () => new Promise(() => undefined),
        readRange: () => new Promise(() => undefined),
      });
    });
    await app.press(/^Choose a file/);
    await app.page.getByRole('progressbar', { name: 'Reading the file…' }).waitFor();
  },
  'import-result': async (app) => {
    await openPreview(app);
    await app.press('Import 3 contacts');
    await app.getControl('Undo import').waitFor();
  },
  'import-json-preview': async (app) => {
    await openImport(app);
    await chooseFile(
      app,
      'Sales 2027-01-12.json',
      JSON.stringify({ formatVersion: 1, organizations: ORGANIZATIONS }),
    );
    await app.getControl('Import 3 records').waitFor();
  },
  'import-refused': async (app) => {
    await openImport(app);
    const organizations = [
      { contacts: [{ email: 'lee@' }], opportunities: [{ name: 'Refit', stage: 'open' }] },
    ];
    await chooseFile(app, 'Sales.json', JSON.stringify({ formatVersion: 1, organizations }));
    await app.page.getByText('What’s wrong in the file').waitFor();
  },
  'import-device-contacts': async (app) => {
    await openDeviceContacts(app, 'Share All Contacts');
    await app.press(/^Amara/, 'checkbox');
    await app.press(/^Dmitri/, 'checkbox');
  },
  'import-device-contacts-limited': (app) => openDeviceContacts(app, 'Select Contacts'),
  'import-device-contacts-denied': (app) => openDeviceContacts(app, 'Don’t Allow'),
  'export-options': async (app) => {
    await app.launchWithSampleData();
    await app.openArea('Contacts');
    await app.search('northwind');
    await app.chooseMenuItem('More actions', 'Export…');
    await app.getControl(/^Current filter/, 'radio').waitFor();
  },
  'backups-list': async (app) => {
    await app.launchWithSampleData();
    await openBackups(app);
    await app.getControl(/^Restore/).waitFor();
  },
  'backups-failed': async (app) => {
    await app.launch();
    await app.getControl('Create your first database').waitFor();
    await app.page.evaluate(() => {
      window.preview.services.files.writeFile = () => Promise.reject(new Error('No space left'));
    });
    await app.press('Try it with sample data');
    await openBackups(app);
    await app.getControl('Retry').waitFor();
  },
  'backups-empty': async (app) => {
    await app.launchWithDatabase();
    await openBackups(app);
    await app.getControl('No backups yet', 'heading').waitFor();
  },
};
