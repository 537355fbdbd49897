import { screen } from '@testing-library/react-native';
import { fillIn, openArea, press, renderApp } from '../../../test/support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function openSampleAsset() {
  const app = await renderApp({ database: 'sample' });
  await openArea('Assets');
  await press(/^Booster pump/);
  return app;
}

test.each([
  ['2027-01-11', 'Out of warranty'],
  ['2027-01-12', 'Warranty ends today'],
  ['2027-02-11', 'Warranty ends in 30 days'],
  ['2027-02-12', 'Under warranty'],
])('a warranty that ends on %s reads "%s"', async (warrantyEndDate, expectedText) => {
  await renderApp({
    arrange: ({ createRecord }) => createRecord('asset', { name: 'Pump', warrantyEndDate }),
  });

  await openArea('Assets');

  expect(await findButton(`Pump, No organization, ${expectedText}`)).toBeOnTheScreen();
});

test('pressing the serial number copies it', async () => {
  const { services } = await openSampleAsset();

  await press('Serial number, BP-20418');

  expect(services.clipboard.text).toBe('BP-20418');
});

test('a case opened from an asset is listed on it', async () => {
  await openSampleAsset();

  await press('Open a case');
  await fillIn('Subject', 'Noisy bearing');
  await press('Save');

  expect(await findButton(/^Noisy bearing, New/)).toBeOnTheScreen();
});

test('an asset can be retired from its detail', async () => {
  await openSampleAsset();

  await press('Retire');

  expect(await findButton('Reactivate')).toBeOnTheScreen();
});

test('the form saves a new serial number', async () => {
  await openSampleAsset();

  await press('Edit');
  await fillIn('Serial number', 'BP-30001');
  await press('Save');

  expect(await findButton('Serial number, BP-30001')).toBeOnTheScreen();
});
