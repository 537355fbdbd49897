import Big from 'big.js';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import { firstValueFrom } from 'rxjs';
import {
  createRecordGenerator,
  GENERATED_TODAY,
  scaleRecordCounts,
} from '../../test/support/generateRecords';
import { getListSelectors } from '../../test/support/listQueries';
import { createRandom } from '../../test/support/random';
import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { getFieldValue } from '../domain/applyChange';
import { buildUpdateChange } from '../domain/changes';
import { RECORD_TYPES } from '../domain/entityTypes';
import { commitChanges, undoCommit } from './commitChanges';
import { getDueTaskCounts, getOpenCaseCounts, getPipelineTotals } from './dashboardTotals';
import { deleteRecords } from './deletion';
import { observeLinkedRecords } from './liveQueries';
import { countRecords, getStoredRecords } from './readRecords';
import { searchRecords } from './search';
import { runTransaction } from './transaction';

const COUNTS = { ...scaleRecordCounts(0.004), history: 20, opportunity: 20, case: 12 };

/** Fills two databases, then edits, deletes, restores and purges random records of the first. */
async function createScenario(seed) {
  const { pickItem, getInteger } = createRandom(seed);
  const { store, databaseId } = await openTestDatabase();
  const otherDatabase = await addDatabase(store, 'Other');
  const { ids, generateDatabase } = createRecordGenerator(seed, databaseId, COUNTS);
  const otherGenerator = createRecordGenerator(seed + 1, otherDatabase.databaseId, COUNTS);
  await commitChanges(store, [...generateDatabase(), ...otherGenerator.generateDatabase()]);
  const edit = {
    stage: 'proposal',
    currency: 'KWD',
    amount: '999999999999.999',
    tags: ['customer'],
  };
  await commitChanges(store, [
    buildUpdateChange('opportunity', pickItem(ids.opportunity), edit),
    buildUpdateChange('opportunity', pickItem(ids.opportunity), { probability: getInteger(101) }),
    buildUpdateChange('contact', pickItem(ids.contact), {
      organizationId: pickItem(otherGenerator.ids.organization),
    }),
  ]);

  for (const entityType of RECORD_TYPES) {
    const deleteRandomRecord = () =>
      deleteRecords(store, { entityType, databaseId, ids: [pickItem(ids[entityType])] });
    await undoCommit(store, await deleteRandomRecord());
    await deleteRandomRecord();
  }
  const visibleRecords = {};
  for (const entityType of RECORD_TYPES) {
    const [previous] = await getStoredRecords(store, entityType, [pickItem(ids[entityType])]);
    const record = { id: previous.id, databaseId, deletedAt: null, _deleted: true };
    await runTransaction(store, ({ writeRecords }) =>
      writeRecords(entityType, [{ record, previous }]),
    );
    const records = await getStoredRecords(store, entityType, ids[entityType]);
    visibleRecords[entityType] = records.filter(({ deletedAt }) => deletedAt === null);
  }
  return { store, databaseId, visibleRecords };
}

function assertForScenarios(check) {
  const property = fc.asyncProperty(fc.nat(), async (seed) => check(await createScenario(seed)));
  return fc.assert(property, { seed: 20270112, numRuns: 6, endOnFailure: true });
}

const getIds = (records) => records.map(({ id }) => id).sort();

function matchesSelector(record, selector) {
  return Object.entries(selector).every(([path, condition]) =>
    path === 'tags'
      ? record.tags.includes(condition.$elemMatch.$eq)
      : getFieldValue(record, path) === condition,
  );
}

test('each list and count holds exactly the matching undeleted records of its database', () =>
  assertForScenarios(async ({ store, databaseId, visibleRecords }) => {
    for (const entityType of RECORD_TYPES) {
      for (const selector of getListSelectors(entityType)) {
        const query = { entityType, databaseId, selector, limit: 100 };
        const expected = visibleRecords[entityType].filter((record) =>
          matchesSelector(record, selector),
        );

        const records = await firstValueFrom(observeLinkedRecords(store, query));

        expect(getIds(records)).toEqual(getIds(expected));
        expect(await countRecords(store, query)).toBe(expected.length);
      }
    }
  }));

test('links and search results are undeleted records of the same database', () =>
  assertForScenarios(async ({ store, databaseId, visibleRecords }) => {
    const results = [];
    for (const entityType of RECORD_TYPES) {
      const query = { entityType, databaseId, limit: 100 };
      const records = await firstValueFrom(observeLinkedRecords(store, query));
      results.push(...records.flatMap((record) => Object.values(record.links)));
      for (const searchText of ['m', 's', 'the', 'west', 'maya s'])
        results.push(...(await searchRecords(store, { ...query, searchText })));
    }

    expect(results).not.toEqual([]);
    expect(getIds(Object.values(visibleRecords).flat())).toEqual(
      expect.arrayContaining(getIds(results)),
    );
  }));

test('the pipeline totals agree with the undeleted opportunities of the database', () =>
  assertForScenarios(async ({ store, databaseId, visibleRecords }) => {
    const sumAmounts = (amounts) =>
      amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed();
    const groups = groupBy(visibleRecords.opportunity, ({ stage, currency }) => stage + currency);
    const expected = Object.values(groups).map((records) => ({
      stage: records[0].stage,
      currency: records[0].currency,
      count: records.length,
      amount: sumAmounts(records.map(({ amount }) => amount)),
      weightedAmount: sumAmounts(
        records.map(({ amount, probability }) => Big(amount).times(probability).div(100)),
      ),
    }));

    expect(new Set(await getPipelineTotals(store, databaseId))).toEqual(new Set(expected));
  }));

test('the case and task counts agree with the undeleted records of the database', () =>
  assertForScenarios(async ({ store, databaseId, visibleRecords }) => {
    const openCases = visibleRecords.case.filter(({ isOpen }) => isOpen);
    const overdueTasks = visibleRecords.task.filter(
      ({ status, dueSortKey }) => status === 'open' && dueSortKey < GENERATED_TODAY,
    );

    const caseCounts = await getOpenCaseCounts(store, databaseId);
    const { overdueCount } = await getDueTaskCounts(store, databaseId, GENERATED_TODAY);

    for (const [priority, count] of Object.entries(caseCounts))
      expect(openCases.filter((record) => record.priority === priority)).toHaveLength(count);
    expect(overdueCount).toBe(overdueTasks.length);
  }));
