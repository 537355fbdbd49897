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
  light: { viewport: PHONE_VIEWPORT, theme: 'light', fontScale: 1 },
  dark: { viewport: PHONE_VIEWPORT, theme: 'dark', fontScale: 1 },
  'large-text': { viewport: PHONE_VIEWPORT, theme: 'light', fontScale: 2 },
  narrow: { viewport: { width: 320, height: 640 }, theme: 'light', fontScale: 1 },
  tablet: { viewport: TABLET_VIEWPORT, theme: 'light', fontScale: 1 },
} as const;

/** Switches the running app to a variant, without leaving its screen. */
export async function applyVariant({ page }: PreviewApp, name: keyof typeof VARIANTS) {
  const { viewport, theme, fontScale } = VARIANTS[name];
  await page.setViewportSize(viewport);
  await page.evaluate((edit) => window.preview.updatePreferences(edit), { theme, fontScale });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_TIME_MS);
}
