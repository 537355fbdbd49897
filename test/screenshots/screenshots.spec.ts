import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../support/previewApp';
import { applyVariant, loadScenarios } from '../support/scenarios';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

const STABLE_TIME_MS = 300;

/** A layout change remounts lists, whose rows arrive one query at a time. */
async function waitUntilContentIsStable(page: Page) {
  let previousText;
  let text = await page.innerText('body');
  while (text !== previousText) {
    await page.waitForTimeout(STABLE_TIME_MS);
    [previousText, text] = [text, await page.innerText('body')];
  }
}

for (const [name, openScenario] of Object.entries(loadScenarios())) {
  test(name, async ({ app, page }) => {
    await openScenario(app);
    for (const variant of ['light', 'dark', 'large-text', 'tablet'] as const) {
      await applyVariant(app, variant);
      await waitUntilContentIsStable(page);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${variant}.png`),
        animations: 'disabled',
      });
    }
  });
}
