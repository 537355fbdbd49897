import { screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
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

async function openSampleContact(name: string) {
  const app = await renderApp({ database: 'sample' });
  await openArea('Contacts');
  await searchInHeader(name);
  await press(new RegExp(`^${name}`));
  return app;
}

test('"No next step" lists the contacts without an open task', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Contacts');
  await screen.findByRole('button', { name: /^Jonas Albrecht/ });

  await press('No next step', 'radio');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Jonas Albrecht/ })).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('button', { name: /^Sam Brightman/ })).toBeOnTheScreen();
});

test('the detail screen says when the last contact was', async () => {
  await openSampleContact('Maya');

  expect(await screen.findByText('Last contact 4 days ago')).toBeOnTheScreen();
});

test('a chosen keep-in-touch interval shows on the detail screen', async () => {
  await openSampleContact('Erin');
  await press('Edit');

  await chooseMenuItem('Keep in touch, Off', 'Every 2 weeks');
  await press('Save');

  await screen.findByText('Contact saved');
  expect(await screen.findByText('Every 2 weeks')).toBeOnTheScreen();
});

test('a contact without a name is not saved', async () => {
  await renderApp();
  await openArea('Contacts');
  await press('Add contact');

  await press('Save');

  expect(await screen.findByText('A first or last name is required')).toBeOnTheScreen();
});

test('Message opens the messaging app', async () => {
  const { services } = await openSampleContact('Maya');

  await press('Message (415) 555-0132');

  expect(services.linking.openedUrls).toEqual(['sms:4155550132']);
});
