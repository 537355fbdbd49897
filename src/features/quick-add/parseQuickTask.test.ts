import { openTestDatabase } from '../../../test/support/testStore';
import { getContactName } from '../../domain/entities/contact';
import { parseQuickTask } from './parseQuickTask';

const NAMES = [
  ['Maya', 'Okafor'],
  ['April', 'Jones'],
  ['Sun', 'Li'],
  ['Bill', 'Price'],
  ['Chloé', 'O’Brien'],
  ['Sam', 'Brightman'],
  ['Sam', 'Rowe'],
];

/** The clock reads Tuesday, January 12, 2027, 09:41 in Los Angeles. */
async function parseText(text: string, regionCode = 'US') {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const [firstName, lastName] of NAMES) await createRecord('contact', { firstName, lastName });
  const { contacts, ...task } = await parseQuickTask(store, { databaseId, text, regionCode });
  return { ...task, names: contacts.map(getContactName) };
}

test.each([
  ['Call Maya fri 2pm', 'Call Maya', '2027-01-15T22:00:00.000Z'],
  ['Send invoices tomorrow', 'Send invoices', '2027-01-13'],
  ['Send the quote by Friday', 'Send the quote', '2027-01-15'],
  ['Tomorrow, order filters', 'order filters', '2027-01-13'],
  ['Call Maya at 3', 'Call Maya', '2027-01-12T23:00:00.000Z'],
  ['Call Maya 8am', 'Call Maya', '2027-01-13T16:00:00.000Z'],
  ['Check in next week', 'Check in', '2027-01-19'],
  ['Check in tomorrow', 'Check in', '2027-01-13'],
  ['Renew in April', 'Renew', '2027-04-01'],
  ['Meet Maya fri for 30 minutes', 'Meet Maya for 30 minutes', '2027-01-15'],
  ['Order 12 filters', 'Order 12 filters', null],
  ['Call June', 'Call June', null],
  ['tomorrow', 'tomorrow', '2027-01-13'],
])('"%s" has the title "%s" and is due %s', async (text, title, dueAt) => {
  expect(await parseText(text)).toMatchObject({ title, dueAt });
});

test.each([
  ['call maya', ['Maya Okafor']],
  ['Send Maya’s quote', ['Maya Okafor']],
  ['Lunch with Okafor', ['Maya Okafor']],
  ["Email chloe o'brien", ['Chloé O’Brien']],
  ['Bill Maya for the repair', ['Maya Okafor']],
  ['Call Sam', ['Sam Brightman', 'Sam Rowe']],
  ['Call Sam Rowe', ['Sam Rowe']],
  ['Send bill and price list', []],
  ['Call May', []],
  ["Call '; DROP TABLE contact; -- %", []],
])('"%s" names %j', async (text, names) => {
  expect((await parseText(text)).names).toEqual(names);
});

test.each([
  ['Call April', ['April Jones'], null],
  ['Call April fri', ['April Jones'], '2027-01-15'],
  ['Call April 2pm', ['April Jones'], '2027-01-12T22:00:00.000Z'],
  ['Call April on April 5', ['April Jones'], '2027-04-05'],
  ['Pay rent April 5', [], '2027-04-05'],
  ['Call Sun Li', ['Sun Li'], null],
  ['Call Maya Sun', ['Maya Okafor'], '2027-01-17'],
])('"%s" tells a name from a date', async (text, names, dueAt) => {
  expect(await parseText(text)).toMatchObject({ names, dueAt });
});

test.each([
  ['US', '2027-03-04'],
  ['GB', '2027-04-03'],
])('a numeric date follows the order of region %s', async (regionCode, dueAt) => {
  expect((await parseText('Renew 3/4', regionCode)).dueAt).toBe(dueAt);
});
