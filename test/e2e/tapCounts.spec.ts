import { openSampleContact } from '../scenarios/dailyLoop';
import { expect, testOnPhoneAndTablet } from '../support/previewApp';

testOnPhoneAndTablet('tap count: call, log and follow-up in 3', async (app) => {
  await openSampleContact(app);
  app.tapCount = 0;

  await app.press('Call');
  // This button stands in for hanging up in the Phone app.
  await app.getControl('Return to Solo CRM').click();
  await app.press('Next week', 'radio');
  await app.press('Save');

  await expect(app.getControl(/^Call with Maya Okafor, Call/)).toBeVisible();
  await expect(app.getControl(/^Follow up: Call with Maya Okafor.*Jan 19/)).toBeVisible();
  expect(app.tapCount).toBe(3);
});

testOnPhoneAndTablet('tap count: launch to any contact in 2 plus typing', async (app) => {
  await app.launchWithSampleData();
  await app.page.reload();
  app.tapCount = 0;

  await app.press('Search');
  await expect(app.page.getByRole('searchbox')).toBeFocused();
  await app.page.keyboard.type('hugo');
  await app.press(/^Hugo Pereira/);

  await expect(app.getControl('Hugo Pereira', 'heading')).toBeVisible();
  expect(app.tapCount).toBe(2);
});

testOnPhoneAndTablet('tap count: snooze in 2', async (app) => {
  await app.launchWithSampleData();
  await app.press(/^Send revised quote/);
  app.tapCount = 0;

  await app.press('Snooze');
  await app.press('Tomorrow');

  await expect(app.page.getByText('Due tomorrow')).toBeVisible();
  expect(app.tapCount).toBe(2);
});
