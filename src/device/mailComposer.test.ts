import { composeAsync } from 'expo-mail-composer';
import { deviceMailComposer } from './mailComposer';

jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn(async () => ({ status: 'saved' })),
}));

const MESSAGE = { address: 'maya@northwind.example', subject: 'Quote', body: '<b>1 & 2</b>' };

test('the body is passed as plain text', async () => {
  await deviceMailComposer.compose(MESSAGE);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [MESSAGE.address],
    subject: 'Quote',
    body: '<b>1 & 2</b>',
    isHtml: false,
  });
});

test('the composer’s status is the result', async () => {
  expect(await deviceMailComposer.compose(MESSAGE)).toBe('saved');
});
