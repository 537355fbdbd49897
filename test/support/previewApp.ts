import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** Tuesday, January 12, 2027 at 09:41 in the browser's time zone. The clock runs on from there. */
const START_TIME = new Date('2027-01-12T09:41:00-08:00');

/** react-native-web cancels a press during a scroll, which it considers ended after 100 ms. */
const SCROLL_SETTLE_TIME_MS = 150;

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview through roles and labels, as a user would. */
export function createPreviewApp(page: Page) {
  const getControl = (name: string | RegExp, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).first();
  const app = {
    page,
    getControl,
    /** The number of `press` calls so far. */
    tapCount: 0,
    async press(name: string | RegExp, role: Role = 'button') {
      app.tapCount += 1;
      // Scrolling to a control can collapse the large title, which would move it under the click.
      await getControl(name, role).hover();
      await page.waitForTimeout(SCROLL_SETTLE_TIME_MS);
      await getControl(name, role).click();
    },
    fillIn: (label: string, text: string) => getControl(label, 'textbox').fill(text),
    search: (text: string) => page.getByRole('searchbox').last().fill(text),
    async chooseMenuItem(menuLabel: string | RegExp, itemLabel: string | RegExp) {
      await app.press(menuLabel);
      await app.press(itemLabel, 'menuitem');
    },
    /** Opens an area through its tab or sidebar item, or through More. */
    async openArea(label: string) {
      await page.getByRole('tab').first().waitFor();
      if (await getControl(label, 'tab').isVisible()) return app.press(label, 'tab');
      await app.press('More', 'tab');
      // More keeps its stack, and a second press pops it to the top.
      if (!(await getControl(label).isVisible())) await app.press('More', 'tab');
      await app.press(label);
    },
    async launch(path = '/') {
      await page.clock.setSystemTime(START_TIME);
      await page.goto(path);
    },
    async launchWithDatabase(name = 'Sales') {
      await app.launch();
      await app.press('Create your first database');
      await app.fillIn('Name', name);
      await app.press('Create');
      await getControl('Dashboard', 'heading').waitFor();
    },
    async launchWithSampleData() {
      await app.launch();
      await app.press('Try it with sample data');
      await getControl('Dashboard', 'heading').waitFor();
    },
    /** Calls a method of `window.preview`, which dev/testHooks.ts defines. */
    callHook: (name: string, ...parameters: unknown[]) =>
      page.evaluate(([name, parameters]) => Reflect.get(window.preview, name)(...parameters), [
        name,
        parameters,
      ] as const),
  };
  return app;
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: ({ page }, runTest) => runTest(createPreviewApp(page)),
});

/** Declares one test for the phone layout and one for the tablet layout. */
export function testOnPhoneAndTablet(title: string, run: (app: PreviewApp) => Promise<void>) {
  for (const viewport of [PHONE_VIEWPORT, TABLET_VIEWPORT]) {
    test(`${title} (${viewport.width}x${viewport.height})`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      await run(app);
    });
  }
}
