import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PHONE_VIEWPORT, TABLET_VIEWPORT, type PreviewApp } from './previewApp';

/** Each entry launches the app and leaves it on one screen in one state. Names are kebab case. */
export type Scenarios = Record<string, (app: PreviewApp) => Promise<unknown>>;

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');
const SETTLE_TIME_MS = 350;

/** Returns the `scenarios` export of every file in test/scenarios. */
export function loadScenarios(): Scenarios {
  const modules = readdirSync(SCENARIO_DIRECTORY).map((fileName) =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright declares tests synchronously.
    require(path.join(SCENARIO_DIRECTORY, fileName)),
  );
  return Object.assign({}, ...modules.map((module) => module.scenarios));
}

const VARIANTS = {
  light: { viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  dark: { viewport: PHONE_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  'large-text': { viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 2 },
  narrow: { viewport: { width: 320, height: 640 }, colorScheme: 'light', fontScale: 1 },
  tablet: { viewport: TABLET_VIEWPORT, colorScheme: 'light', fontScale: 1 },
} as const;

/** Switches the running app to a variant, without leaving its screen. */
export async function applyVariant({ page }: PreviewApp, name: keyof typeof VARIANTS) {
  const { viewport, colorScheme, fontScale } = VARIANTS[name];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // Chromium reports the new color scheme in the next frame, and drops the event if read sooner.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((scale) => window.preview.updatePreferences({ fontScale: scale }), fontScale);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_TIME_MS);
}
