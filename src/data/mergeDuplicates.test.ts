import fc from 'fast-check';
import { addDatabase, openTestStore } from '../../test/support/testStore';
import { getDefinition } from '../domain/records';
import { undoCommit } from './commitChanges';
import { mergeDuplicates } from './mergeDuplicates';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 60 };
const CHILD_VALUES = {
  history: { subject: 'Call' },
  task: { title: 'Quote' },
  opportunity: { name: 'Refit', currency: 'USD' },
  case: { subject: 'Leak' },
  asset: { name: 'Lathe' },
};

const word = fc.constantFrom('Alpha', 'Bravo', 'Charlie', 'Delta');
const email = fc.constantFrom('a@x.example', 'b@x.example', 'c@x.example');
const phone = fc.constantFrom('555-0101', '555-0102', '555-0103');
const commonValues = {
  phone: fc.option(phone),
  address: fc.option(word.map((name) => `1 ${name} Street`)),
  notes: fc.option(word.map((name) => `Note ${name}`)),
  tags: fc.uniqueArray(word.map((name) => `Tag ${name}`)),
  custom: fc.record(
    { region: word.map((name) => `Region ${name}`), seats: fc.integer({ min: 100, max: 102 }) },
    { requiredKeys: [], noNullPrototype: true },
  ),
};
const VALUES = {
  contact: fc.record({
    ...commonValues,
    firstName: word,
    title: fc.option(word.map((name) => `Title ${name}`)),
    email: fc.option(email),
    additionalEmails: fc.array(
      email.map((value) => ({ label: 'Work', value })),
      { maxLength: 2 },
    ),
    additionalPhones: fc.array(
      phone.map((value) => ({ label: 'Home', value })),
      { maxLength: 2 },
    ),
  }),
  organization: fc.record({
    ...commonValues,
    name: word,
    website: fc.option(word.map((name) => `${name}.example`)),
  }),
};

const scenario = fc.constantFrom('contact', 'organization').chain((entityType) =>
  fc.record({
    entityType: fc.constant(entityType),
    valuesPair: fc.tuple(VALUES[entityType], VALUES[entityType]),
    removedChosenPaths: fc.subarray([
      'firstName',
      'name',
      'email',
      'phone',
      'address',
      'custom.region',
    ]),
    children: fc.array(
      fc.record({
        type: fc.constantFrom(...Object.keys(CHILD_VALUES)),
        ownerIndex: fc.nat(1),
        isDeleted: fc.boolean(),
      }),
      { maxLength: 5 },
    ),
  }),
);

async function arrangePair(store, { entityType, valuesPair, removedChosenPaths, children }) {
  const database = await addDatabase(store);
  const linkField = `${entityType}Id`;
  const pair = [
    await database.createRecord(entityType, valuesPair[0]),
    await database.createRecord(entityType, valuesPair[1]),
  ];
  const childIds = [];
  for (const { type, ownerIndex, isDeleted } of children) {
    const { id } = await database.createRecord(type, {
      ...CHILD_VALUES[type],
      [linkField]: pair[ownerIndex].id,
    });
    if (isDeleted) await database.updateRecord(type, id, { deletedAt: '2027-01-01T00:00:00.000Z' });
    childIds.push(id);
  }
  const readValues = async ({ id }) => {
    const record = await database.getStoredRecord(entityType, id);
    return { ...getDefinition(entityType).schema.parse(record), deletedAt: record.deletedAt };
  };
  return {
    keptId: pair[0].id,
    merge: () =>
      mergeDuplicates(store, {
        entityType,
        databaseId: database.databaseId,
        keptId: pair[0].id,
        removedId: pair[1].id,
        removedChosenPaths,
      }),
    readState: async () => ({
      records: await Promise.all(pair.map(readValues)),
      links: await Promise.all(
        children.map(
          async ({ type }, index) =>
            (await database.getStoredRecord(type, childIds[index]))[linkField],
        ),
      ),
    }),
  };
}

/** Returns the strings and numbers in `value`, without the labels of emails and phones. */
function listLeafValues(value) {
  if (value === null) return [];
  if (typeof value !== 'object') return [String(value)];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'label' ? [] : listLeafValues(child),
  );
}

test('a merge loses no value or link', async () => {
  const store = await openTestStore();
  const property = fc.asyncProperty(scenario, async (input) => {
    const { keptId, merge, readState } = await arrangePair(store, input);

    await merge();

    const { records, links } = await readState();
    for (const value of listLeafValues(input.valuesPair))
      expect(JSON.stringify(records[0])).toContain(value);
    expect(links).toEqual(input.children.map(() => keptId));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("Undo restores both records' fields and links", async () => {
  const store = await openTestStore();
  const property = fc.asyncProperty(scenario, async (input) => {
    const { merge, readState } = await arrangePair(store, input);
    const initialState = await readState();

    await undoCommit(store, await merge());

    expect(await readState()).toEqual(initialState);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("the notes name a contact's other organization", async () => {
  const { store, databaseId, createRecord, getStoredRecord } = await addDatabase(
    await openTestStore(),
  );
  const [kept, removed] = await Promise.all(
    ['Northwind', 'Halden'].map(async (name) =>
      createRecord('contact', {
        firstName: 'Maya',
        organizationId: (await createRecord('organization', { name })).id,
      }),
    ),
  );

  await mergeDuplicates(store, {
    entityType: 'contact',
    databaseId,
    keptId: kept.id,
    removedId: removed.id,
    removedChosenPaths: [],
  });

  expect((await getStoredRecord('contact', kept.id)).notes).toBe('Organization: Halden');
});
