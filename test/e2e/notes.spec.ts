import { createServer } from 'node:http';
import { getRichText, openNote } from '../scenarios/notes';
import {
  test as previewTest,
  expect,
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
  testOnPhoneAndTablet,
  type PreviewApp,
} from '../support/previewApp';

/** Adds a server on localhost that records the path of each request. */
const test = previewTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async imageServer({}, runTest) {
    const requestedPaths = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    await runTest({ origin: `http://127.0.0.1:${server.address().port}`, requestedPaths });
    server.close();
  },
});

async function getStoredNote(app: PreviewApp) {
  const [note] = await app.callHook('findRecords', 'note');
  return note;
}

function buildUnsafeHtml(origin: string) {
  return `<p>Quote</p><script>top.hasScriptRun = true</script>
    <img src="${origin}/pixel.png" onerror="top.hasScriptRun = true">
    <link rel="stylesheet" href="${origin}/style.css">`;
}

/** Makes one request after any that the note caused, so that the server has seen them all. */
async function expectNoRequestOrExecution({ page }: PreviewApp, { origin, requestedPaths }) {
  await page.request.get(`${origin}/control`);
  expect(requestedPaths).toEqual(['/control']);
  expect(await page.evaluate(() => window.hasScriptRun)).toBeUndefined();
}

test('formatted text is unchanged after a reload', async ({ app, page }) => {
  const text = getRichText(app);
  async function typeWithFormat(formatLabel: string, words: string) {
    const toggle = app.getControl(formatLabel, 'switch');
    const wasChecked = await toggle.isChecked();
    await toggle.click();
    await expect(toggle).toBeChecked({ checked: !wasChecked });
    await expect(text).toBeFocused();
    await page.keyboard.type(words);
  }
  await app.launchWithDatabase();
  await app.openArea('Notes');
  await app.press('Add note');
  await app.fillIn('Title', 'Plan');
  await text.click();

  await typeWithFormat('Heading', 'Goals\n');
  await typeWithFormat('Bold', 'Renew');
  await typeWithFormat('Italic', ' early\n');
  await typeWithFormat('Checklist', 'Call Maya');
  await expect.poll(async () => (await getStoredNote(app))?.contentHtml).toContain('Call Maya');
  const typedHtml = await text.innerHTML();
  await page.reload();
  await app.openArea('Notes');
  await app.press(/^Plan/);

  await expect(text.getByRole('heading', { level: 1 })).toHaveText('Goals');
  await expect(text.getByRole('strong').first()).toHaveText('Renew early');
  await expect(text.getByRole('emphasis').first()).toHaveText('early');
  await expect(text.getByRole('listitem')).toHaveText(/Call Maya/);
  expect(await text.innerHTML()).toBe(typedHtml);
});

test('a synced note runs no script and requests no image', async ({ app, page, imageServer }) => {
  await app.launchWithDatabase();
  await app.callHook('createRecords', 'note', [{ title: 'Synced' }]);
  // Sync stores a record as it arrives, so this write skips the schema too.
  await app.callHook(
    'runSql',
    `UPDATE note SET data = jsonb_set(data, '$.contentHtml', '${buildUnsafeHtml(imageServer.origin)}')`,
  );
  await page.reload();

  await app.openArea('Notes');
  await app.press(/^Synced/);

  await expect(getRichText(app)).toHaveText('Quote');
  await expectNoRequestOrExecution(app, imageServer);
});

test('the editor page blocks markup that bypasses the sanitizer', async ({ app, imageServer }) => {
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '<p>Text</p>');

  await getRichText(app).evaluate(async (_text, html) => {
    document.body.append(document.createRange().createContextualFragment(html));
    await document
      .querySelector('img')
      .decode()
      .catch(() => undefined);
  }, buildUnsafeHtml(imageServer.origin));

  await expectNoRequestOrExecution(app, imageServer);
});

test('opening and focusing a note that the editor normalizes writes nothing', async ({ app }) => {
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '<b>Imported</b> text');
  const { createdAt } = await getStoredNote(app);

  await getRichText(app).click();
  await app.press('Done editing');
  await app.press('Back');

  await expect(app.getControl(/^Plan/)).toBeVisible();
  expect(await getStoredNote(app)).toMatchObject({
    contentHtml: '<b>Imported</b> text',
    updatedAt: createdAt,
  });
});

test('leaving right after typing saves the text', async ({ app }) => {
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '');

  await getRichText(app).pressSequentially('Last words');
  await app.press('Back');

  await expect(app.getControl(/^Plan, .*Last words$/)).toBeVisible();
});

test('a link that was added in the editor opens in another app', async ({ app, page }) => {
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '<p><b>Prices</b></p>');
  await getRichText(app).getByText('Prices').dblclick();
  await app.press('Link');
  await app.fillIn('Link address', 'example.com/prices');
  await app.press('Apply link');
  await expect(getRichText(app)).toBeFocused();
  await app.press('Done editing');

  await getRichText(app).getByRole('link', { name: 'Prices' }).click();

  await expect(app.getControl('Return to Solo CRM')).toBeVisible();
  await expect(page.getByText('https://example.com/prices')).toBeVisible();
});

test('a tree of 3,000 notes scrolls to its last note', async ({ app, page }) => {
  await app.launchWithDatabase();
  const notes = Array.from({ length: 3000 }, (_, index) => ({ title: `Note ${1000 + index}` }));
  await app.callHook('createRecords', 'note', notes);
  await app.openArea('Notes');
  await app.getControl(/^Note 1003/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(app.getControl(/^Note 3999/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});

testOnPhoneAndTablet(
  'acceptance 9: a hidden Glossary leaves navigation, and returns with its terms',
  async (app) => {
    async function toggleGlossary() {
      await app.openArea('Settings');
      await app.press(/^Areas/);
      await app.press('Glossary', 'switch');
    }
    await app.launchWithDatabase();
    await app.openArea('Glossary');
    await app.press('Add term');
    await app.fillIn('Term', 'Churn');
    await getRichText(app, 'Definition').pressSequentially('Customers who leave');
    await app.press('Save');
    await app.getControl('Churn, Customers who leave').waitFor();

    await toggleGlossary();
    await app.page.reload();
    const findAreaControl = (label: string) =>
      app.getControl(label, 'tab').or(app.getControl(label));
    await app.getControl('Dashboard', 'heading').waitFor();
    if (await app.getControl('More', 'tab').isVisible()) await app.press('More', 'tab');
    await expect(findAreaControl('Notes')).toBeVisible();
    await expect(findAreaControl('Glossary')).toBeHidden();

    await toggleGlossary();
    await app.openArea('Glossary');
    await expect(app.getControl('Churn, Customers who leave')).toBeVisible();
  },
);

test('resizing from tablet to phone keeps the typed text in the editor', async ({ app, page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '<p>terms</p>');
  await getRichText(app).pressSequentially('New ');

  await page.setViewportSize(PHONE_VIEWPORT);
  await app.getControl('More', 'tab').waitFor();

  await expect(getRichText(app)).toHaveText('New terms');
});

test('resizing from phone to tablet keeps the typed text in the editor', async ({ app, page }) => {
  await app.launchWithDatabase();
  await openNote(app, 'Plan', '<p>terms</p>');
  await getRichText(app).pressSequentially('New ');

  await page.setViewportSize(TABLET_VIEWPORT);
  await app.getControl(/^Plan, /).waitFor();

  await expect(getRichText(app)).toHaveText('New terms');
});
