import { openSampleArea } from '../scenarios/dailyLoop';
import {
  expect,
  TABLET_VIEWPORT,
  test,
  testOnPhoneAndTablet,
  type PreviewApp,
} from '../support/previewApp';

testOnPhoneAndTablet(
  'acceptance 4: 1000 at the proposal stage adds 600 to the weighted pipeline',
  async (app) => {
    await app.launchWithDatabase();
    await app.callHook('createRecords', 'organization', [{ name: 'Northwind Tools' }]);
    await app.openArea('Opportunities');
    await app.press('Add opportunity');
    await app.fillIn('Name', 'Workshop refit');
    await app.fillIn('Amount', '1000');
    await app.press('Organization, None');
    await app.page.getByRole('dialog').last().getByText('Northwind Tools').click();
    await app.chooseMenuItem('Stage, Prospect', 'Proposal');
    await app.press('Save');
    await app.getControl('Workshop refit', 'heading').waitFor();

    await app.openArea('Dashboard');

    await expect(app.getControl('$600 weighted of $1,000')).toBeVisible();
  },
);

test('an opportunity changes stage in 2 taps from the board', async ({ app }) => {
  await openSampleArea(app, 'Opportunities');
  app.tapCount = 0;

  await app.chooseMenuItem('Move or delete Second shop fit-out', 'Move to Qualified');

  await expect(app.getControl(/^Qualified 4/, 'radio')).toBeVisible();
  expect(app.tapCount).toBe(2);
});

for (const [currentValue, choice, expectedValue] of [
  ['Status, Working', 'Resolved', 'Status, Resolved'],
  ['Priority, Urgent', 'Low', 'Priority, Low'],
]) {
  test(`a case changes to "${expectedValue}" in 2 taps from its detail`, async ({ app }) => {
    await openSampleArea(app, 'Cases');
    await app.press(/^Leak in north bay/);
    app.tapCount = 0;

    await app.chooseMenuItem(currentValue, choice);

    await expect(app.getControl(expectedValue)).toBeVisible();
    expect(app.tapCount).toBe(2);
  });
}

test('swiping a card with a pointer reveals Delete without opening the card', async ({
  app,
  page,
}) => {
  await openSampleArea(app, 'Opportunities');
  const card = app.getControl(/^Dock crane inspection/);
  const { y, height } = await card.boundingBox();

  await page.mouse.move(340, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(150, y + height / 2, { steps: 12 });
  await page.mouse.up();
  // Swipe actions are hidden from assistive technology, so this one has no role to query.
  await card
    .locator('xpath=ancestor::*[.//*[@aria-label="Delete"]][1]')
    .getByLabel('Delete', { exact: true })
    .click();

  await expect(app.getControl('Delete “Dock crane inspection”?', 'alertdialog')).toBeVisible();
});

test.describe('the board in a wide window', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  async function dragCard(
    app: PreviewApp,
    name: RegExp,
    headingName: RegExp | string,
    { pressDurationMs = 0 } = {},
  ) {
    await openSampleArea(app, 'Opportunities');
    await app.getControl(name).hover();
    const target = await app.getControl(headingName, 'heading').boundingBox();
    await app.page.mouse.down();
    await app.page.waitForTimeout(pressDurationMs);
    await app.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
      steps: 30,
    });
    await app.page.mouse.up();
  }

  test('dropping a card on a column moves it to that stage', async ({ app }) => {
    await dragCard(app, /^Dock crane inspection/, /^Lost, /);

    await expect(app.getControl('Lost, 2 opportunities, $33,000', 'heading')).toBeVisible();
  });

  test('in portrait, a long press drags a card down to a closed stage', async ({ app, page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });

    await dragCard(app, /^Dock crane inspection/, /^Won, /, { pressDurationMs: 1000 });

    await expect(app.getControl('Won, 5 opportunities, $73,900', 'heading')).toBeVisible();
  });

  test('dropping a card outside the columns changes nothing', async ({ app }) => {
    await dragCard(app, /^Dock crane inspection/, 'Opportunities');

    await expect(app.getControl('Prospect, 3 opportunities, $42,000', 'heading')).toBeVisible();
  });

  test('scrolling a column loads the cards beyond its first page', async ({ app, page }) => {
    await app.launchWithDatabase();
    const opportunities = Array.from({ length: 120 }, (_value, index) => ({
      name: `Deal ${index}`,
      currency: 'USD',
      closeDate: `${2030 + index}-01-01`,
    }));
    await app.callHook('createRecords', 'opportunity', opportunities);
    await app.openArea('Opportunities');
    await app.getControl(/^Deal 0,/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(app.getControl(/^Deal 119,/)).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [50] });
  });
});
