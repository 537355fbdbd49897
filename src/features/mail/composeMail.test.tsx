import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/services';
import { fillIn, openArea, press, renderApp } from '../../../test/support/renderApp';
import { countRecords, findRecords } from '../../data/readRecords';
import { getMailDrafts } from './mailDrafts';

const MAYA = { firstName: 'Maya', lastName: 'Okafor', email: 'maya@northwind.example' };

/** Starts the app, and writes an email from Maya's detail screen. */
async function writeEmail({ composer = {}, contact = {}, preferences = {} } = {}) {
  const services = createFakeServices();
  Object.assign(services.mailComposer, composer);
  const app = await renderApp({
    services,
    preferences,
    arrange: (database) => database.createRecord('contact', { ...MAYA, ...contact }),
  });
  await openArea('Contacts');
  await press(/^Maya Okafor/);
  await press('Send email');
  await fillIn('Subject', 'Quote');
  await fillIn('Message', 'Hi Maya');
  return app;
}

async function countHistory(app) {
  const { store, databaseId } = await app.getDatabase();
  return countRecords(store, { entityType: 'history', databaseId });
}

describe('composing', () => {
  test('the composer receives the address, subject and body', async () => {
    const { services } = await writeEmail();

    await press('Continue');

    await screen.findByRole('button', { name: 'Log email' });
    expect(services.mailComposer.messages).toEqual([
      { address: MAYA.email, subject: 'Quote', body: 'Hi Maya' },
    ]);
  });

  test('another of the contact’s addresses can be chosen', async () => {
    const { services } = await writeEmail({
      contact: { additionalEmails: [{ label: 'Home', value: 'maya@mail.example' }] },
    });

    await press('maya@mail.example', 'radio');
    await press('Continue');

    await screen.findByRole('button', { name: 'Log email' });
    expect(services.mailComposer.messages[0].address).toBe('maya@mail.example');
  });

  test('logging a sent email stores its subject and contact', async () => {
    const app = await writeEmail();

    await press('Continue');
    await press('Log email');
    await press('Save');

    await screen.findByText('History entry saved');
    const { store, databaseId } = await app.getDatabase();
    expect(await findRecords(store, { entityType: 'history', databaseId, limit: 5 })).toMatchObject(
      [{ type: 'email', subject: 'Quote', body: 'Hi Maya', contactId: expect.any(String) }],
    );
  });

  test('a sent email leaves no draft', async () => {
    const { services } = await writeEmail();

    await press('Continue');
    await press('Don’t log');

    expect(getMailDrafts(services.keyValueStore)).toEqual([]);
  });

  test('cancelling the composer logs nothing and keeps the draft', async () => {
    const app = await writeEmail({ composer: { result: 'cancelled' } });

    await press('Continue');
    await waitFor(() => expect(app.services.mailComposer.messages).toHaveLength(1));
    await press('Close');
    await openArea('Mail');

    expect(
      await screen.findByRole('button', { name: /^Draft, Maya Okafor, Quote/ }),
    ).toBeOnTheScreen();
    expect(await countHistory(app)).toBe(0);
  });

  test('cancelling the form of "Log as sent" keeps the draft', async () => {
    const { services } = await writeEmail();

    await press('Log as sent');
    await press('Cancel');

    expect(getMailDrafts(services.keyValueStore)).toHaveLength(1);
  });

  test('saving the form of "Log as sent" removes the draft', async () => {
    const { services } = await writeEmail();

    await press('Log as sent');
    await press('Save');

    await waitFor(() => expect(getMailDrafts(services.keyValueStore)).toEqual([]));
  });

  test('a failed send is reported', async () => {
    await writeEmail({ composer: { result: 'failed' } });

    await press('Continue');

    expect(await screen.findByText('The email wasn’t sent')).toBeOnTheScreen();
  });

  test('with History hidden, sending offers no log', async () => {
    await writeEmail({ preferences: { hiddenAreas: ['history'] } });

    await press('Continue');

    expect(await screen.findByText('Email sent')).toBeOnTheScreen();
  });

  test('a draft resumes from its contact after a restart', async () => {
    const app = await writeEmail();

    await app.restartApp();
    await openArea('Contacts');
    await press(/^Maya Okafor/);
    await press('Send email');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi Maya');
  });

  test('closing asks first when the draft could not be stored', async () => {
    const { services } = await writeEmail();
    jest.spyOn(services.keyValueStore, 'setItem').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await fillIn('Message', 'Hi again');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('continuing without a recipient shows an error', async () => {
    await renderApp();
    await openArea('Mail');
    await press('Write an email');

    await press('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('An email needs a recipient');
  });

  test('choosing a contact without an address shows an error', async () => {
    await renderApp({
      arrange: (database) => database.createRecord('contact', { firstName: 'Sam' }),
    });
    await openArea('Mail');
    await press('Write an email');

    await press(/^To, /);
    await press('Sam', 'radio');

    expect(await screen.findByText('Sam has no email address')).toBeOnTheScreen();
  });
});

describe('without a mail account', () => {
  const writeWithoutAccount = () => writeEmail({ composer: { isAccountConfigured: false } });

  test('the address can be copied', async () => {
    const { services } = await writeWithoutAccount();

    await press('Continue');
    await screen.findByRole('heading', { name: 'No account in Apple Mail' });
    await press('Copy address');

    expect(services.clipboard.text).toBe(MAYA.email);
  });

  test('the default mail app opens, and then the app asks whether to log', async () => {
    const { services } = await writeWithoutAccount();

    await press('Continue');
    await press('Open default mail app');

    expect(await screen.findByRole('button', { name: 'Log email' })).toBeOnTheScreen();
    expect(services.linking.openedUrls).toEqual([
      `mailto:${MAYA.email}?subject=Quote&body=Hi%20Maya`,
    ]);
  });

  test('with History hidden, the question offers no log', async () => {
    await writeEmail({
      composer: { isAccountConfigured: false },
      preferences: { hiddenAreas: ['history'] },
    });

    await press('Continue');
    await press('Open default mail app');

    expect(await screen.findByRole('button', { name: 'Sent' })).toBeOnTheScreen();
  });

  test('answering "Not yet" keeps the draft', async () => {
    const { services } = await writeWithoutAccount();

    await press('Continue');
    await press('Open default mail app');
    await press('Not yet');

    expect(getMailDrafts(services.keyValueStore)).toHaveLength(1);
  });
});
