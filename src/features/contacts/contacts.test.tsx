import { screen } from '@testing-library/react-native';
import {
  fillIn,
  openArea,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';

test('a saved contact opens in its detail screen', async () => {
  await renderApp();
  await openArea('Contacts');
  await press('Add contact');

  await fillIn('First name', 'Maya');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Contacts');

  await searchInHeader('soren');

  await screen.findByRole('button', { name: /^Søren Olsen/ });
  expect(screen.queryByRole('button', { name: /^Jonas Albrecht/ })).not.toBeOnTheScreen();
});
