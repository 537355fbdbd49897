import { expect, testOnPhoneAndTablet } from '../support/previewApp';

testOnPhoneAndTablet(
  'acceptance 11: an offline edit is saved, and reconnecting updates the sync time',
  async (app) => {
    const getFact = (name: string | RegExp) => app.getControl(name, 'group');
    await app.launchWithDatabase();
    await app.callHook('createRecords', 'contact', [{ firstName: 'Maya', lastName: 'Okafor' }]);
    await app.openArea('Settings');
    await expect(app.getControl('iCloud sync, Up to date')).toBeVisible();

    await app.page.context().setOffline(true);
    await app.openArea('Contacts');
    await app.press('Maya Okafor');
    await app.press('Edit');
    await app.fillIn('Job title', 'Head of purchasing');
    await app.press('Save');
    await expect(app.page.getByText('Contact saved')).toBeVisible();
    await app.openArea('Settings');
    await expect(app.getControl('iCloud sync, Offline')).toBeVisible();
    await expect(getFact('Unsent changes, 1')).toBeVisible();
    await expect(getFact(/^Last synced, Today, 9:4/)).toBeVisible();

    await app.page.clock.setSystemTime(new Date('2027-01-12T11:30:00-08:00'));
    await app.page.context().setOffline(false);

    await expect(getFact(/^Last synced, Today, 11:30/)).toBeVisible();
    await expect(getFact('Unsent changes, None')).toBeVisible();
  },
);
