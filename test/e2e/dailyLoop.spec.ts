import { expect, testOnPhoneAndTablet } from '../support/previewApp';

testOnPhoneAndTablet(
  'acceptance 1: a fresh install shows the empty database picker',
  async (app) => {
    await app.launch();

    await expect(app.getControl('Create your first database')).toBeVisible();
  },
);

testOnPhoneAndTablet(
  "acceptance 2: a linked contact appears in the organization's contact list",
  async (app) => {
    await app.launchWithDatabase();
    await app.openArea('Organizations');
    await app.press('Add organization');
    await app.fillIn('Name', 'Northwind Tools');
    await app.press('Save');
    await app.press('Add contact');
    await app.fillIn('First name', 'Maya');
    await app.fillIn('Last name', 'Okafor');
    await app.press('Save');
    await expect(app.getControl('Maya Okafor')).toBeVisible();

    await app.page.reload();

    await app.openArea('Organizations');
    await app.press('Northwind Tools');
    await expect(app.getControl('Maya Okafor')).toBeVisible();
  },
);

testOnPhoneAndTablet(
  "acceptance 3: a logged call tops the contact's history and is on the Dashboard",
  async (app) => {
    await app.launchWithDatabase();
    const [contactId] = await app.callHook('createRecords', 'contact', [
      { firstName: 'Maya', lastName: 'Okafor' },
    ]);
    await app.callHook('createRecords', 'history', [
      { contactId, subject: 'First call', occurredAt: '2027-01-05T18:00:00Z' },
    ]);
    await app.openArea('Contacts');
    await app.press('Maya Okafor');

    await app.press('Log history');
    await app.press('Save');

    await expect(app.page.getByRole('button', { name: /, Call, / })).toHaveText([
      /Call with Maya Okafor/,
      /First call/,
    ]);
    await app.page.reload();
    await expect(app.getControl(/^Call with Maya Okafor/)).toBeVisible();
  },
);

testOnPhoneAndTablet(
  'acceptance 5: a task of one database is not listed in another',
  async (app) => {
    await app.launchWithDatabase('A');
    await app.openArea('Tasks');
    await app.press('Add task');
    await app.fillIn('Title', 'Send the quote');
    await app.press('Save');
    await expect(app.getControl('Send the quote')).toBeVisible();

    await app.openArea('Dashboard');
    await app.press('A, switch database');
    await app.press('New database');
    await app.fillIn('Name', 'B');
    await app.press('Create');
    await app.getControl('B, switch database').waitFor();
    await app.openArea('Tasks');
    await expect(app.getControl('No tasks yet', 'heading')).toBeVisible();

    await app.page.reload();
    await app.press('B, switch database');
    await app.press(/^A, Last opened/);
    await app.getControl('A, switch database').waitFor();
    await app.openArea('Tasks');
    await expect(app.getControl('Send the quote')).toBeVisible();
  },
);
