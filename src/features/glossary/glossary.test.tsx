import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
  searchInHeader,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';

async function openGlossary(options = { database: 'sample' }) {
  await renderApp(options);
  await openArea('Glossary');
}

const findRow = (name) => screen.findByRole('button', { name });

test('a new term appears with its definition', async () => {
  await openGlossary({});
  await press('Add term');

  await fillIn('Term', 'Churn');
  await fillIn('Definition', '<p>Customers who <em>leave</em>.</p>');
  await press('Save');

  expect(await findRow('Churn, Customers who leave.')).toBeOnTheScreen();
});

test('accented terms sort under their base letter, and non-Latin terms last', async () => {
  await openGlossary({
    async arrange({ createRecord }) {
      for (const term of ['見積書', 'zone', 'Émail', 'Escrow', 'Backlog'])
        await createRecord('glossaryTerm', { term, definitionHtml: '<p>Text</p>' });
    },
  });

  const rows = await screen.findAllByRole('button', { name: /, Text$/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Backlog',
    'Émail',
    'Escrow',
    'zone',
    '見積書',
  ]);
});

test('search finds a term by its definition', async () => {
  await openGlossary();

  await searchInHeader('invoice');

  await findRow(/^Net 30/);
  expect(screen.queryByRole('button', { name: /^RMA/ })).not.toBeOnTheScreen();
});

test('a term that differs only in case is refused', async () => {
  await openGlossary();
  await press('New term');

  await fillIn('Term', 'rma');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('“RMA” is already in the glossary');
});

test('a term can be renamed to another case of itself', async () => {
  await openGlossary();
  await press(/^Lead time/);
  await chooseMenuItem('Term actions', 'Rename…');

  await fillIn('Term', 'Lead Time');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Lead Time' })).toBeOnTheScreen();
});

test('editing a definition saves it', async () => {
  await openGlossary({ database: 'sample', window: TABLET_WINDOW });
  await press(/^RMA/);

  await fillIn('Definition', '<p>A return number.</p>');

  expect(await findRow('RMA, A return number.')).toBeOnTheScreen();
});

test('cancelling a new term with a typed definition asks first', async () => {
  await openGlossary({});
  await press('Add term');
  await fillIn('Definition', '<p>Draft</p>');

  await press('Cancel');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
