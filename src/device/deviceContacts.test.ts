import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { deviceContacts } from './deviceContacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  ContactsSortOrder: {},
  requestPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'full'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('the permission %j is %s access', async (permission, expected) => {
  requestPermissionsAsync.mockResolvedValue(permission);

  expect(await deviceContacts.requestAccess()).toBe(expected);
});

test('a device contact maps to a card', async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      id: 'A1',
      givenName: 'Ada',
      familyName: null,
      birthday: { month: 4, day: 7 },
      emails: [{ label: 'work', address: 'ada@a.example' }, { label: 'home' }],
      phones: [{ label: '_$!<Mobile>!$_', number: '555-0101' }],
      addresses: [{ street: '1 High St', city: 'Salem', state: 'OR', postcode: '97301' }],
      urlAddresses: [],
    },
  ]);

  expect(await deviceContacts.listContacts()).toMatchObject([
    {
      id: 'A1',
      firstName: 'Ada',
      lastName: '',
      emails: [{ label: 'Work', value: 'ada@a.example' }],
      phones: [{ label: 'Mobile', value: '555-0101' }],
      addresses: [{ label: '', value: '1 High St\nSalem, OR 97301' }],
      details: [{ label: 'Birthday', value: '--04-07' }],
    },
  ]);
});
