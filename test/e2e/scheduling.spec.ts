import { openSampleArea, openSampleContact } from '../scenarios/dailyLoop';
import { answerCalendarPrompt, writeEmail } from '../scenarios/scheduling';
import { expect, test, testOnPhoneAndTablet } from '../support/previewApp';

testOnPhoneAndTablet(
  'acceptance 10: with permission denied, Calendar shows a banner and nothing crashes',
  async (app) => {
    const pageErrors: Error[] = [];
    app.page.on('pageerror', (error) => pageErrors.push(error));
    await app.launchWithDatabase();
    await app.openArea('Calendar');
    await answerCalendarPrompt(app, 'Don’t Allow');
    await app.getControl('Open Settings').waitFor();

    await app.page.reload();
    await app.openArea('Calendar');

    await expect(app.page.getByRole('alert')).toContainText('Calendar access is off');
    await expect(app.getControl('Open Settings')).toBeVisible();
    expect(pageErrors).toEqual([]);
  },
);

test('Calendar recovers after access is turned on in the system settings', async ({ app }) => {
  await openSampleArea(app, 'Calendar');
  await answerCalendarPrompt(app, 'Don’t Allow');

  await app.press('Open Settings');
  await app.press('Calendars: Full Access', 'switch');
  await app.press('Done');
  await app.press('Work', 'radio');

  await expect(app.getControl(/^Lunch with Jonas/)).toBeVisible();
});

test('an email that was sent and logged is listed in Mail', async ({ app }) => {
  await openSampleContact(app);
  await writeEmail(app);

  await app.press('Continue');
  await app.press('Send');
  await app.press('Log email');
  await app.press('Save');
  await app.openArea('Mail');

  await expect(app.getControl(/^Maya Okafor, Revised quote for the workshop/)).toBeVisible();
});

test('a tap on a task in the widget opens it', async ({ app, page }) => {
  await app.launchWithSampleData();
  await page.goto('/?widget');

  await app.press('Confirm site visit');

  await expect(app.getControl('Confirm site visit', 'heading')).toBeVisible();
});
