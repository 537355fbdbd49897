import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/previewApp';
import { applyVariant, loadScenarios } from '../support/scenarios';

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/** Returns the text that extends past the window's sides, outside a horizontal scroll view or an ellipsis. */
function findOverflowingText(page: Page) {
  return page.evaluate(() => {
    const isIntentionallyClipped = (element) => {
      if (!element) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      return (
        ['auto', 'scroll'].includes(overflowX) ||
        textOverflow === 'ellipsis' ||
        isIntentionallyClipped(element.parentElement)
      );
    };
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
          !element.closest('[aria-hidden="true"]'),
      )
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 &&
          (left < -1 || right > innerWidth + 1) &&
          !isIntentionallyClipped(element.parentElement)
        );
      })
      .map((element) => `overflow: ${element.textContent}`);
  });
}

for (const [name, openScenario] of Object.entries(loadScenarios())) {
  test(`${name} has no axe violation, overflow, console error or foreign request`, async ({
    app,
    page,
    baseURL,
  }) => {
    const problems = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(`console: ${message.text()}`),
    );
    page.on('pageerror', (error) => problems.push(`exception: ${error.message}`));
    page.on(
      'request',
      (request) =>
        /^https?:/.test(request.url()) &&
        !request.url().startsWith(baseURL) &&
        problems.push(`request: ${request.url()}`),
    );

    await openScenario(app);
    for (const variant of ['light', 'dark', 'large-text', 'narrow'] as const) {
      await applyVariant(app, variant);
      const findings = [...(await findAxeViolations(page)), ...(await findOverflowingText(page))];
      problems.push(...findings.map((finding) => `${variant}: ${finding}`));
    }

    expect(problems).toEqual([]);
  });
}
