import fc from 'fast-check';
import { getNoteTreeItems } from './noteTree';

const buildFolder = (id, parentId = null) => ({ id, name: id, parentId });

/** Returns each row's id, indented by its depth. */
function getRows(folders, noteGroups = [], collapsedIds = []) {
  const items = getNoteTreeItems({ folders, noteGroups }, new Set(collapsedIds));
  return items.map(({ id, depth }) => '-'.repeat(depth) + id);
}

const NESTED_FOLDERS = [buildFolder('sales'), buildFolder('scripts', 'sales')];
const NESTED_NOTES = [
  { folderId: null, noteIds: ['ideas'] },
  { folderId: 'sales', noteIds: ['plan'] },
  { folderId: 'scripts', noteIds: ['call'] },
];

test('folders come before notes at each depth', () => {
  expect(getRows(NESTED_FOLDERS, NESTED_NOTES)).toEqual([
    'sales',
    '-scripts',
    '--call',
    '-plan',
    'ideas',
  ]);
});

test('a collapsed folder hides its subtree', () => {
  expect(getRows(NESTED_FOLDERS, NESTED_NOTES, ['sales'])).toEqual(['sales', 'ideas']);
});

test('a folder counts the notes of its subfolders', () => {
  const [sales] = getNoteTreeItems(
    { folders: NESTED_FOLDERS, noteGroups: NESTED_NOTES },
    new Set(),
  );

  expect(sales).toMatchObject({ noteCount: 2 });
});

test('a folder and a note whose parents are missing are at the root', () => {
  const rows = getRows([buildFolder('a', 'missing')], [{ folderId: 'missing', noteIds: ['note'] }]);

  expect(rows).toEqual(['a', 'note']);
});

test('the folders of a cycle are at the root and keep their other children', () => {
  const folders = [buildFolder('child', 'a'), buildFolder('a', 'b'), buildFolder('b', 'a')];

  expect(getRows(folders)).toEqual(['a', '-child', 'b']);
});

test('every folder appears exactly once, whatever the parent links', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(12)), { maxLength: 10 }), (parentIndexes) => {
      const folders = parentIndexes.map((parentIndex, index) =>
        buildFolder(`f${index}`, parentIndex === null ? null : `f${parentIndex}`),
      );

      const items = getNoteTreeItems({ folders, noteGroups: [] }, new Set());

      expect(items.map(({ id }) => id).sort()).toEqual(folders.map(({ id }) => id));
    }),
    { seed: 1, numRuns: 300 },
  );
});
