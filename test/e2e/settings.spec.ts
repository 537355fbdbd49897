import { expect, testOnPhoneAndTablet, type PreviewApp } from '../support/previewApp';

async function openSetting(app: PreviewApp, name: string | RegExp) {
  await app.openArea('Settings');
  await app.press(name);
}

/** Returns the background color of the nearest element around `locator` that has one. */
function getRenderedBackground(locator) {
  return locator.evaluate((element) => {
    let ancestor = element;
    while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)')
      ancestor = ancestor.parentElement;
    return getComputedStyle(ancestor).backgroundColor;
  });
}

testOnPhoneAndTablet(
  'acceptance 6: an empty required custom field blocks saving with an inline error',
  async (app) => {
    await app.launchWithDatabase();
    await openSetting(app, 'Custom fields');
    await app.press('Contacts');
    await app.press('Add field');
    await app.fillIn('Name', 'Region');
    await app.press('Required', 'switch');
    await app.press('Save');
    await app.getControl('Region, Required, Text').waitFor();

    await app.openArea('Contacts');
    await app.press('Add contact');
    await app.fillIn('First name', 'Maya');
    await app.press('Save');

    await expect(app.page.getByRole('alert')).toHaveText('Region is required');
    expect(await app.callHook('findRecords', 'contact')).toEqual([]);
  },
);

testOnPhoneAndTablet(
  'acceptance 12: dark theme at 150% renders lists in dark colors with larger text',
  async (app) => {
    const name = app.getControl(/^Jonas Albrecht/).getByText('Jonas Albrecht');
    async function expectDarkLargeList() {
      await app.openArea('Contacts');
      await expect(name).toHaveCSS('font-size', '25.5px');
      await expect(name).toHaveCSS('color', 'rgb(243, 244, 246)');
      expect(await getRenderedBackground(name)).toBe('rgb(26, 27, 32)');
    }
    await app.launchWithSampleData();
    await app.openArea('Contacts');
    await expect(name).toHaveCSS('font-size', '17px');
    expect(await getRenderedBackground(name)).toBe('rgb(255, 255, 255)');

    await openSetting(app, /^Appearance/);
    await app.press('Dark', 'radio');
    await app.getControl('Text size', 'slider').fill('150');

    await expectDarkLargeList();
    await app.page.reload();
    await expectDarkLargeList();
  },
);

testOnPhoneAndTablet('dragging an area to the top makes it the first tab', async (app) => {
  await app.launchWithDatabase();
  await openSetting(app, /^Areas/);
  const { y: firstRowTop } = await app.getControl('Reorder Dashboard').boundingBox();
  const handle = app.getControl('Reorder Cases');
  const { x } = await handle.boundingBox();

  await handle.hover();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 20, firstRowTop, { steps: 12 });
  await app.page.mouse.up();

  await expect(app.page.getByRole('tab').first()).toHaveAccessibleName('Cases');
  await expect(handle).toBeVisible();
  await expect(app.getControl('Move down')).toBeHidden();
});
