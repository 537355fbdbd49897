import fc from 'fast-check';
import {
  createRxDatabase,
  getQueryMatcher,
  getSortComparator,
  normalizeMangoQuery,
  randomToken,
} from 'rxdb/plugins/core';
import { createMemorySqlDriver } from '../../test/fakes/sqlDriver';
import { compileSelector } from './compileQuery';
import { buildDocumentTableDdl, buildIndexDdl } from './documentTable';
import { createSqlDatabase } from './sqlDatabase';
import { createSqliteStorage } from './sqliteStorage';

const schema = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 36 },
    name: {},
    rank: {},
    isOpen: {},
    tags: {},
    custom: {},
  },
};

async function openCollection() {
  const connection = await createMemorySqlDriver().open('test');
  await connection.execute(buildDocumentTableDdl('item'));
  await connection.execute(buildIndexDdl('item', ['name', 'id'], { _deleted: false }));
  const database = await createRxDatabase({
    name: `test-${randomToken()}`,
    storage: createSqliteStorage(await createSqlDatabase(connection)),
    multiInstance: false,
    hashFunction: async (text) => String(text),
  });
  const { item } = await database.addCollections({ item: { schema } });
  return item;
}

const text = fc.constantFrom('', 'a', 'A', 'ab', 'b', '1', '10', "o'b", '%', '"', 'é', '王', '😀');
const number = fc.constantFrom(-1, 0, 1, 1.5, 10);
const mixedValue = fc.oneof(text, number, fc.boolean());
const documents = fc.array(
  fc.record({
    name: fc.option(text),
    rank: fc.option(number),
    isOpen: fc.boolean(),
    tags: fc.array(text, { maxLength: 3 }),
    custom: fc.record({ value: mixedValue }, { requiredKeys: [] }),
  }),
  { minLength: 10, maxLength: 30 },
);

function buildConditionArbitrary(path, equalityOperand, rangeOperand) {
  const operators = [
    fc.record({ $eq: fc.option(equalityOperand) }),
    fc.record({ $ne: fc.option(equalityOperand) }),
    fc.record({ $in: fc.array(fc.option(equalityOperand), { maxLength: 3 }) }),
    ...(rangeOperand ? ['$gt', '$gte', '$lt', '$lte'] : []).map((operator) =>
      fc.record({ [operator]: rangeOperand }),
    ),
  ];
  return fc.record({ [path]: fc.oneof(...operators) });
}

const condition = fc.oneof(
  buildConditionArbitrary('name', text, text),
  buildConditionArbitrary('rank', number, number),
  buildConditionArbitrary('isOpen', fc.boolean(), null),
  buildConditionArbitrary('custom.value', mixedValue, fc.oneof(text, number)),
  fc.record({ tags: fc.record({ $elemMatch: fc.record({ $eq: text }) }) }),
);
const conditions = fc.array(condition, { minLength: 1, maxLength: 3 });
const query = fc.record({
  selector: fc.oneof(condition, fc.record({ $and: conditions }), fc.record({ $or: conditions })),
  sort: fc
    .uniqueArray(fc.constantFrom('name', 'rank', 'isOpen'), { minLength: 1 })
    .chain((paths) =>
      fc.tuple(...paths.map((path) => fc.record({ [path]: fc.constantFrom('asc', 'desc') }))),
    ),
  skip: fc.nat(3),
  limit: fc.integer({ min: 1, max: 30 }),
});

test("SQL queries return what RxDB's matcher and comparator return", async () => {
  const property = fc.asyncProperty(
    documents,
    fc.array(query, { minLength: 25, maxLength: 25 }),
    async (values, queries) => {
      const collection = await openCollection();
      const stored = JSON.parse(
        JSON.stringify(values.map((value, index) => ({ id: `id${index}`, ...value }))),
      );
      await collection.bulkInsert(stored);
      try {
        for (const mangoQuery of JSON.parse(JSON.stringify(queries))) {
          const normalized = normalizeMangoQuery(collection.schema.jsonSchema, mangoQuery);
          const expected = stored
            .filter(getQueryMatcher(collection.schema.jsonSchema, normalized))
            .sort(getSortComparator(collection.schema.jsonSchema, normalized))
            .slice(mangoQuery.skip, mangoQuery.skip + mangoQuery.limit);

          const actual = await collection.find(mangoQuery).exec();

          expect(actual.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
        }
      } finally {
        await collection.database.close();
      }
    },
  );
  await fc.assert(property, { seed: 20270112, numRuns: 40 });
});

describe('an RxDB collection', () => {
  let collection;
  beforeEach(async () => {
    collection = await openCollection();
  });
  afterEach(() => collection.database.close());

  test('reports a conflict for a second insert of one id', async () => {
    await collection.insert({ id: 'a' });

    await expect(collection.insert({ id: 'a' })).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('does not count a removed document', async () => {
    const { success } = await collection.bulkInsert([{ id: 'a' }, { id: 'b' }]);

    await success[0].remove();

    expect(await collection.count().exec()).toBe(1);
  });
});

test('compileSelector rejects an operator that it cannot compile', () => {
  expect(() => compileSelector({ name: { $regex: 'a' } })).toThrow(
    'Unsupported query operator $regex',
  );
});

test('compileSelector rejects a path that is not an identifier', () => {
  expect(() => compileSelector({ "custom.a') OR 1 --": 1 })).toThrow('Invalid field path');
});
