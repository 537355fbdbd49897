import { createDuplicateFinder, getMatchKeys } from './duplicates';
import { getDefinition } from './records';

function buildProfile(entityType, id, values) {
  const parsedValues = getDefinition(entityType).schema.parse(values);
  return {
    id,
    keys: getMatchKeys(parsedValues),
    organizationId: parsedValues.organizationId ?? null,
  };
}

function findPairs(entityType, valuesList) {
  const finder = createDuplicateFinder();
  valuesList.forEach((values, index) =>
    finder.addProfile(buildProfile(entityType, String(index), values)),
  );
  return finder.pairs;
}

test.each([
  [
    'an email in another case',
    { firstName: 'A', email: 'a@x.example' },
    { firstName: 'B', email: 'A@X.example' },
  ],
  [
    'a name without accents',
    { firstName: 'Søren', lastName: 'Olsen' },
    { firstName: 'Soren', lastName: 'Olsen' },
  ],
  ['swapped names', { firstName: 'Wei', lastName: 'Chen' }, { firstName: 'Chen', lastName: 'Wei' }],
  [
    'a phone and a last name',
    { firstName: 'Bob', lastName: 'Lee', phone: '020 7946 0958' },
    { firstName: 'Robert', lastName: 'Lee', phone: '+44 20 7946 0958' },
  ],
])('contacts that share %s are a pair', (_description, first, second) => {
  expect(findPairs('contact', [first, second])).toHaveLength(1);
});

test.each([
  [
    'colleagues with one switchboard number',
    { firstName: 'Ada', phone: '415 555 0100' },
    { firstName: 'Bo', phone: '415 555 0100' },
  ],
  [
    'namesakes at different organizations',
    { firstName: 'Ada', organizationId: 'a' },
    { firstName: 'Ada', organizationId: 'b' },
  ],
])('%s are not a pair', (_description, first, second) => {
  expect(findPairs('contact', [first, second])).toEqual([]);
});

test('organization names match without their legal suffix', () => {
  expect(
    findPairs('organization', [{ name: 'Northwind Tools, Inc.' }, { name: 'northwind tools' }]),
  ).toHaveLength(1);
});

test('the number of comparisons among 50,000 contacts is linear, even when all share a phone', () => {
  const contactCount = 50_000;
  const finder = createDuplicateFinder();
  let comparisonCount = 0;

  for (let index = 0; index < contactCount; index += 1) {
    const keys = [
      { reason: 'phone', value: '155550100' },
      { reason: 'name', value: `name${index % 1000}` },
    ];
    comparisonCount += finder.addProfile({
      id: String(index),
      keys,
      organizationId: String(index),
    });
  }

  expect(comparisonCount).toBeLessThanOrEqual(10 * contactCount);
});
