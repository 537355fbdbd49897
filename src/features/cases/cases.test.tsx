import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
} from '../../../test/support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function openSampleCases() {
  await renderApp({ database: 'sample' });
  await openArea('Cases');
}

async function openSampleCase() {
  await openSampleCases();
  await press(/^Leak in north bay/);
}

test('the list shows the open cases by priority, then oldest first', async () => {
  await openSampleCases();

  const rows = await screen.findAllByRole('button', { name: / priority, / });

  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Leak in north bay',
    'Spindle vibration at high speed',
    'Compressor trips the breaker',
    'Training for two new staff',
    'Invoice shows the old address',
    'Manual for the older model',
  ]);
});

test('the open cases have a heading per priority', async () => {
  await openSampleCases();

  expect(
    await screen.findAllByRole('heading', { name: /^(Urgent|High|Normal|Low)$/ }),
  ).toHaveLength(4);
});

test('a finished case shows how long it took', async () => {
  await openSampleCases();

  await press('Finished', 'radio');

  expect(
    await findButton(/^Blade guard sticks, Resolved, .*Resolved in 3 days$/),
  ).toBeOnTheScreen();
});

test('a Dashboard tile opens the open cases of its priority under a removable filter', async () => {
  await renderApp({ database: 'sample' });

  await press('High, 2 open cases');

  await findButton('Remove filter Priority: High');
  expect(await screen.findAllByRole('button', { name: / priority, / })).toHaveLength(2);
});

test('the detail shows the age of an open case', async () => {
  await openSampleCase();

  expect(await screen.findByText('Open for 2 days')).toBeOnTheScreen();
});

test('the detail opens the linked asset', async () => {
  await openSampleCase();

  await press('Asset, Booster pump P-200');

  expect(await screen.findByRole('heading', { name: 'Booster pump P-200' })).toBeOnTheScreen();
});

test('the priority changes from the detail', async () => {
  await openSampleCase();

  await chooseMenuItem('Priority, Urgent', 'Low');

  expect(await findButton('Priority, Low')).toBeOnTheScreen();
});

test('a resolved case offers to add its resolution', async () => {
  await openSampleCase();
  await chooseMenuItem('Status, Working', 'Resolved');

  await press('Add resolution');
  await fillIn('Resolution', 'Replaced the seal.');
  await press('Save');

  expect(await screen.findByText('Replaced the seal.')).toBeOnTheScreen();
});

test('history logged from a case appears on it', async () => {
  await openSampleCase();

  await press('Log history');
  await press('Save');

  expect(await findButton(/^Call with Kofi/)).toBeOnTheScreen();
});

test('a new case without a customer is an inline error', async () => {
  await renderApp();
  await openArea('Cases');
  await press('Add case');

  await fillIn('Subject', 'Leak');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose an organization or a contact');
});

test('Add resolution focuses the resolution', async () => {
  await openSampleCase();
  await chooseMenuItem('Status, Working', 'Resolved');

  await press('Add resolution');

  expect(await screen.findByLabelText('Resolution')).toHaveProp('autoFocus', true);
});
