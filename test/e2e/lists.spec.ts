import { expect, PHONE_VIEWPORT, TABLET_VIEWPORT, test } from '../support/previewApp';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const CONTACTS_PER_LETTER = 100;

async function openLongContactList(app) {
  await app.launchWithDatabase();
  const contacts = LETTERS.flatMap((letter) =>
    Array.from({ length: CONTACTS_PER_LETTER }, (_, index) => ({
      firstName: 'Pat',
      lastName: `${letter}${1000 + index}`,
      title: 'Buyer',
    })),
  );
  await app.callHook('createRecords', 'contact', contacts);
  await app.openArea('Contacts');
  await app.getControl(/^Pat A1000/).waitFor();
}

async function scrollUntilVisible(page, distance, locator) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(locator).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

/** Swipes the row with `name` to the left, and returns the y coordinate of its center. */
async function swipeRow({ page, getControl }, name) {
  const { y, height } = await getControl(name).boundingBox();
  const centerY = y + height / 2;
  await page.mouse.move(340, centerY);
  await page.mouse.down();
  await page.mouse.move(150, centerY, { steps: 12 });
  await page.mouse.up();
  await getDeleteAction(page).waitFor();
  return centerY;
}

/** Swipe actions are hidden from assistive technology, so this one has no role to query. */
function getDeleteAction(page) {
  return page.getByLabel('Delete', { exact: true });
}

test('the letter index jumps to the first contact of a letter', async ({ app }) => {
  await openLongContactList(app);

  await app.getControl('Letter index', 'slider').getByText('T').click({ force: true });

  await expect(app.getControl(/^Pat T1000/)).toBeInViewport();
});

test('a long list mounts only the rows near the viewport', async ({ app, page }) => {
  await openLongContactList(app);

  expect(await page.getByRole('button', { name: /^Pat / }).count()).toBeLessThan(40);
});

test('scrolling loads the rows beyond the first pages', async ({ app, page }) => {
  await openLongContactList(app);

  await scrollUntilVisible(page, 500, app.getControl(/^Pat [B-Z]\d/));

  await expect(app.getControl(/^Pat A1000/)).toBeHidden();
});

test('swiping a row reveals Delete, which asks first', async ({ app, page }) => {
  await app.launchWithSampleData();
  await app.openArea('Contacts');

  await swipeRow(app, /^Priya Anand/);
  await getDeleteAction(page).click();

  await expect(page.getByRole('alertdialog', { name: 'Delete “Priya Anand”?' })).toBeVisible();
});

test('a tap on a swiped row closes it without opening its record', async ({ app, page }) => {
  await app.launchWithSampleData();
  await app.openArea('Contacts');
  const centerY = await swipeRow(app, /^Priya Anand/);

  await page.mouse.click(150, centerY);

  await expect(getDeleteAction(page)).toBeHidden();
  await expect(app.getControl('Priya Anand', 'heading')).toBeHidden();
});

test('a swiped row closes when the list reuses it for another record', async ({ app, page }) => {
  await openLongContactList(app);
  await swipeRow(app, /^Pat A1002/);

  await app.search('T10');

  await expect(app.getControl(/^Pat A1002/)).toBeHidden();
  await expect(getDeleteAction(page)).toBeHidden();
});

test('a new sort after a jump starts at the first row', async ({ app }) => {
  await openLongContactList(app);
  await app.getControl('Letter index', 'slider').getByText('T').click({ force: true });
  await app.getControl(/^Pat T1000/).waitFor();

  await app.chooseMenuItem('Sort', 'First name');

  await expect(app.getControl(/^Pat A1000/)).toBeInViewport();
});

test('resizing keeps the selection and a half-typed form', async ({ app, page }) => {
  await app.launchWithSampleData();
  await app.openArea('Contacts');
  await app.press(/^Priya Anand/);
  await app.press('Edit');
  await app.fillIn('Job title', 'Operations dir');

  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(app.getControl('Job title', 'textbox')).toHaveValue('Operations dir');
  await page.setViewportSize(PHONE_VIEWPORT);
  await app.press('Save');

  await expect(page.getByText(/^Operations dir/).last()).toBeVisible();
  await expect(app.getControl('Priya Anand', 'heading')).toBeVisible();
});

test('a half-written form is there after a reload', async ({ app, page }) => {
  await app.launchWithDatabase();
  await app.openArea('Contacts');
  await app.press('Add contact');
  await app.fillIn('First name', 'Maya');

  await page.reload();

  await expect(app.getControl('First name', 'textbox')).toHaveValue('Maya');
});

test('scrolling up after a jump reaches the rows of earlier letters', async ({ app, page }) => {
  await openLongContactList(app);
  await app.getControl('Letter index', 'slider').getByText('T').click({ force: true });
  await app.getControl(/^Pat T1000/).waitFor();

  await scrollUntilVisible(page, -500, app.getControl(/^Pat [A-Q]\d/));

  await expect(app.getControl(/^Pat T1000/)).toBeHidden();
});

test('scrolling to the top after a jump shows the filters again', async ({ app, page }) => {
  await openLongContactList(app);
  await app.getControl('Letter index', 'slider').getByText('B').click({ force: true });
  await app.getControl(/^Pat B1000/).waitFor();

  await scrollUntilVisible(page, -500, app.getControl(/^Pat A1000/));

  await expect(page.getByText('No next step', { exact: true }).last()).toBeVisible();
});
