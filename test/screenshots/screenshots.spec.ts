import path from 'node:path';
import { test } from '../support/previewApp';
import { applyVariant, loadScenarios } from '../support/scenarios';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

for (const [name, openScenario] of Object.entries(loadScenarios())) {
  test(name, async ({ app, page }) => {
    await openScenario(app);
    for (const variant of ['light', 'dark', 'large-text', 'tablet'] as const) {
      await applyVariant(app, variant);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${variant}.png`),
        animations: 'disabled',
      });
    }
  });
}
