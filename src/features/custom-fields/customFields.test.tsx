import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillIn,
  openArea,
  performRowAction,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { deleteCustomField } from '../../data/customFieldCommands';
import { findRecords } from '../../data/readRecords';

const REGION = {
  entityType: 'contact',
  key: 'region',
  label: 'Region',
  type: 'choice',
  choices: ['East', 'West'],
};

async function openFieldList(areaLabel, arrange) {
  const app = await renderApp({ arrange });
  await openArea('Settings');
  await press('Custom fields');
  await press(new RegExp(`^${areaLabel}`));
  const database = await app.getDatabase();
  const findAll = (entityType) =>
    findRecords(database.store, { entityType, databaseId: app.databaseId, limit: 10 });
  return { database, findAll };
}

function openFieldListWithRegion() {
  return openFieldList('Contacts', async ({ createRecord }) => {
    await createRecord('customField', REGION);
    await createRecord('customField', {
      entityType: 'contact',
      key: 'vip',
      label: 'VIP',
      type: 'boolean',
      sortIndex: 1,
    });
    await createRecord('contact', { firstName: 'Maya', custom: { region: 'West' } });
    await createRecord('contact', { firstName: 'Wei', custom: { region: 'East' } });
    await createRecord('contact', { firstName: 'Zoe' });
  });
}

const findField = (name) => screen.findByRole('button', { name });

test.each([
  ['Organizations', 'organization', 'Text', 'text'],
  ['History', 'history', 'Number', 'number'],
  ['Tasks', 'task', 'Date', 'date'],
  ['Assets', 'asset', 'Yes or no', 'boolean'],
])('%s (%s) get a new %s field', async (areaLabel, entityType, typeLabel, type) => {
  const { findAll } = await openFieldList(areaLabel);

  await press('Add field');
  await fillIn('Name', 'Extra detail');
  await press(typeLabel, 'radio');
  await press('Save');

  await findField(`Extra detail, ${typeLabel}`);
  expect(await findAll('customField')).toMatchObject([{ entityType, type, key: 'extra_detail' }]);
});

test('a choice field is saved without its blank choices', async () => {
  await openFieldList('Cases');

  await press('Add field');
  await fillIn('Name', 'Channel');
  await press('Choice', 'radio');
  await press('Add choice');
  await fillIn('Choice 2', ' Phone ');
  await press('Save');

  expect(await findField('Channel, Choice · Phone')).toBeOnTheScreen();
});

test('a choice field needs a choice', async () => {
  await openFieldList('Opportunities');

  await press('Add field');
  await fillIn('Name', 'Channel');
  await press('Choice', 'radio');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one choice');
});

test.each([
  ['Name', '', 'Name is required'],
  ['Name', 'vip', 'Another field already has this name'],
  ['Choice 2', 'east', '“east” is listed twice'],
])('saving %s as "%s" shows an error', async (label, text, expectedError) => {
  await openFieldListWithRegion();

  await press(/^Region/);
  await fillIn(label, text);
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('renaming a field keeps its key', async () => {
  const { findAll } = await openFieldListWithRegion();

  await press(/^Region/);
  await fillIn('Name', 'Territory');
  await press('Save');

  await findField(/^Territory/);
  expect((await findAll('customField'))[0].key).toBe('region');
});

test('a field can be made required', async () => {
  await openFieldListWithRegion();

  await press(/^Region/);
  await fireEvent(await screen.findByRole('switch', { name: 'Required' }), 'valueChange', true);
  await press('Save');

  expect(await findField(/^Region, Required/)).toBeOnTheScreen();
});

test('renaming a choice updates the records that have it', async () => {
  const { findAll } = await openFieldListWithRegion();

  await press(/^Region/);
  await fillIn('Choice 2', 'Pacific');
  await press('Save');

  await findField(/East, Pacific$/);
  expect((await findAll('contact')).map(({ custom }) => custom.region)).toEqual([
    'Pacific',
    'East',
    undefined,
  ]);
});

test('a moved field keeps its new position', async () => {
  const { findAll } = await openFieldListWithRegion();

  await performRowAction('Reorder VIP', 'Move up');

  await waitFor(async () =>
    expect((await findAll('customField')).map(({ key }) => key)).toEqual(['vip', 'region']),
  );
});

test('deleting a field confirms with the number of values', async () => {
  await openFieldListWithRegion();

  await press(/^Region/);
  await press('Delete field');

  expect(await screen.findByText(/removes its value from 2 contacts\./)).toBeOnTheScreen();
});

test('Undo brings a deleted field back', async () => {
  await openFieldListWithRegion();
  await press(/^Region/);
  await press('Delete field');
  await press('Delete');

  await press('Undo');

  expect(await findField(/^Region/)).toBeOnTheScreen();
});

test('the form says so when its field is deleted while it is open', async () => {
  const { database, findAll } = await openFieldListWithRegion();
  await press(/^Region/);
  await screen.findByLabelText('Name');
  const [regionField] = await findAll('customField');

  await act(() => deleteCustomField(database.store, regionField));

  expect(await screen.findByRole('heading', { name: 'This field was deleted' })).toBeOnTheScreen();
});
