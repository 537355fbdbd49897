import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function* iterateChunks(...chunks) {
  yield* chunks;
}

test('a written file holds its chunks in order, without its earlier content', async () => {
  const location = { directory: 'exports', name: 'a.csv' };
  await deviceFiles.writeFile(location, iterateChunks('old'));

  await deviceFiles.writeFile(location, iterateChunks('Zoë,', 'Lee'));

  expect(await new File(Paths.cache, 'exports', 'a.csv').text()).toBe('Zoë,Lee');
});

test('a renamed backup is in the documents directory, which the system never clears', async () => {
  const location = { directory: 'backups', name: 'a.tmp' };
  await deviceFiles.writeFile(location, iterateChunks('{}'));

  await deviceFiles.renameFile(location, 'a.json');

  expect(await deviceFiles.listFiles('backups')).toMatchObject([{ name: 'a.json', byteCount: 2 }]);
  expect(new File(Paths.document, 'backups', 'a.json').exists).toBe(true);
});

test('a range of a file ends at the end of the file', async () => {
  await deviceFiles.writeFile({ directory: 'exports', name: 'b.json' }, iterateChunks('abcde'));
  const file = (await deviceFiles.listFiles('exports')).find(({ name }) => name === 'b.json');

  expect(Buffer.from(await file.readRange(3, 10)).toString()).toBe('de');
});

test('deleting a missing file does nothing', async () => {
  await expect(
    deviceFiles.deleteFile({ directory: 'exports', name: 'none' }),
  ).resolves.toBeUndefined();
});

test('a cancelled picker gives null', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a shared vCard carries its type identifier', async () => {
  await deviceFiles.shareFile({ directory: 'exports', name: 'a.vcf' }, 'vcf');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/exports\/a\.vcf$/), {
    UTI: 'public.vcard',
    mimeType: 'text/vcard',
  });
});
