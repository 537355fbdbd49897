import fc from 'fast-check';
import { applyCreate, applyUpdate } from '../domain/applyChange';
import { mergeRecords } from './mergeRecords';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };

function createTask(values = {}, createdAt = 0) {
  const change = {
    entityType: 'task',
    id: 't',
    databaseId: 'd',
    values: { title: 'Call', ...values },
  };
  return applyCreate(change, new Date(createdAt));
}

function editTask(task, edit, time) {
  return applyUpdate(task, { entityType: 'task', id: task.id, edit }, new Date(time)).record;
}

const mergeTasks = (left, right) => mergeRecords('task', left, right);

// Few values and times, so that equal timestamps are common.
const text = fc.constantFrom('a', 'b', 'c');
const time = fc.integer({ min: 0, max: 6 });
const edit = fc.oneof(
  fc.record({ title: text }),
  fc.record({ notes: fc.option(text) }),
  fc.record({ status: fc.constantFrom('open', 'done') }),
  fc.record({ tags: fc.array(text, { maxLength: 2 }) }),
  fc.record({ 'custom.region': fc.option(text) }),
  fc.record({ 'custom.tier': fc.option(fc.boolean()) }),
  fc.record({ deletedAt: fc.option(text), deletionBatchId: fc.option(text) }),
  fc.record({ fieldOfLaterRelease: fc.option(text) }),
);
const task = fc
  .record({
    values: fc.record({ title: text, custom: fc.constantFrom({}, { region: 'a' }) }),
    createdAt: time,
    edits: fc.array(fc.tuple(edit, time), { maxLength: 5 }),
  })
  .map(({ values, createdAt, edits }) =>
    edits.reduce(
      (record, [nextEdit, editTime]) => editTask(record, nextEdit, editTime),
      createTask(values, createdAt),
    ),
  );

test('mergeRecords is commutative', () => {
  fc.assert(
    fc.property(task, task, (a, b) => {
      expect(mergeTasks(a, b)).toEqual(mergeTasks(b, a));
    }),
    PROPERTY_OPTIONS,
  );
});

test('mergeRecords is associative', () => {
  fc.assert(
    fc.property(task, task, task, (a, b, c) => {
      expect(mergeTasks(mergeTasks(a, b), c)).toEqual(mergeTasks(a, mergeTasks(b, c)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('mergeRecords is idempotent', () => {
  fc.assert(
    fc.property(task, (a) => {
      expect(mergeTasks(a, a)).toEqual(a);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a merge never separates status from completedAt', () => {
  fc.assert(
    fc.property(task, task, (a, b) => {
      const { status, completedAt } = mergeTasks(a, b);
      expect(completedAt !== null).toBe(status === 'done');
    }),
    PROPERTY_OPTIONS,
  );
});

test('edits of different custom fields both survive', () => {
  const left = editTask(createTask(), { 'custom.region': 'West' }, 1);
  const right = editTask(createTask(), { 'custom.tier': 2 }, 2);

  expect(mergeTasks(left, right).custom).toEqual({ region: 'West', tier: 2 });
});

test('an edit wins over a later creation of the same id', () => {
  const edited = editTask(createTask(), { title: 'Call back' }, 5);

  expect(mergeTasks(edited, createTask({ title: 'Visit' }, 10)).title).toBe('Call back');
});
