import { strToU8, zipSync } from 'fflate';
import { createReadableFile } from '../../../test/fakes/files';
import { MEGABYTE } from '../limits';
import { readImportFile } from './readImportFile';

const CLEAN_CSV = 'Name,Company,Phone\nRenée Weiß,Café Miravento,555-0101\nSam Lee,Acme,555-0102\n';
const CLEAN_ROWS = CLEAN_CSV.trim()
  .split('\n')
  .map((line) => line.split(','));

const readContent = (content, name = 'file') => readImportFile(createReadableFile(name, content));

async function readRows(content) {
  const { table } = await readContent(content);
  return [table.headers, ...table.rows.map(({ cells }) => cells)];
}

function buildWorkbook(sheets) {
  const formatCell = (cell, reference) =>
    typeof cell === 'string'
      ? `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`
      : `<c r="${reference}" s="${cell.isDate ? 1 : 0}"><v>${cell.number}</v></c>`;
  const formatRow = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, column) => formatCell(cell, 'ABC'[column] + (index + 1))).join('')}</row>`;
  const joinSheets = (format) => sheets.map((_sheet, index) => format(index + 1)).join('');
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${types}"><sheets>${joinSheets((id) => `<sheet name="S${id}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${types}/styles" Target="styles.xml"/>${joinSheets((id) => `<Relationship Id="r${id}" Type="${types}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

test.each([
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['CRLF and a byte order mark', `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['Windows-1252', new Uint8Array(Buffer.from(CLEAN_CSV, 'latin1'))],
  ['UTF-16', new Uint8Array(Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'))],
  ['a separator hint', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['title rows', `Customers,,\nCompany,All,\n,,\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
  ['a total row', `${CLEAN_CSV}Total,2,\n`],
  [
    'a footer padded by a spreadsheet',
    `${CLEAN_CSV},,\nMy report,,\nCopyright (c) Vendor,,\nAcme,,\n`,
  ],
  ['a workbook with a cover sheet', buildWorkbook([[['Report'], ['January']], CLEAN_ROWS])],
])('a table with %s reads like a clean one', async (_description, content) => {
  expect(await readRows(content)).toEqual(CLEAN_ROWS);
});

test('a last row with only a name is a record', async () => {
  expect(await readRows(`${CLEAN_CSV},,\nKim,,\n`)).toContainEqual(['Kim', '', '']);
});

test('a workbook’s dates and numbers read as Excel shows them', async () => {
  const rows = [
    ['Name', 'Close date', 'Amount'],
    ['Refit', { number: 46470, isDate: true }, { number: '1999.8999999999999' }],
  ];

  expect((await readRows(buildWorkbook([rows])))[1]).toEqual(['Refit', '2027-03-24', '1999.9']);
});

test('a workbook with a sheet over 512 KB reads without a Worker', async () => {
  const rows = [CLEAN_ROWS[0], ...Array(4000).fill(CLEAN_ROWS[1])];

  expect(await readRows(buildWorkbook([rows]))).toHaveLength(4001);
});

test('a table over 25 MB is refused without being read', async () => {
  const file = { name: 'big.csv', byteCount: 26 * MEGABYTE, readBytes: jest.fn() };

  await expect(readImportFile(file)).rejects.toThrow('25 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a workbook that unpacks to over 250 MB is refused', async () => {
  const bytes = Buffer.from(zipSync({ 'sheet.xml': strToU8('x') }, { level: 0 }));
  const UNPACKED_SIZE_OFFSET = 24;
  bytes.writeUInt32LE(251 * MEGABYTE, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);

  await expect(readContent(new Uint8Array(bytes))).rejects.toThrow('250 MB');
});

test.each([
  ['over 200,000 rows', `Name\n${'A\n'.repeat(200_001)}`, '200,000 rows'],
  ['no content', '', 'empty'],
  ['only a header', 'Name,Email\n', 'no records'],
  ['an unclosed quotation mark', 'Name,Email\n"Sam,a\nKim,b\n', 'Row 2'],
  ['a cut-off vCard', 'BEGIN:VCARD\nFN:Sam\n', 'middle of a card'],
  ['PDF content', '%PDF-1.7\n', 'isn’t a CSV'],
  ['cut-off JSON', '{"formatVersion": 1, "contacts": [', 'isn’t valid JSON'],
  ['a newer formatVersion', '{"formatVersion": 2}', 'newer version'],
])('a file with %s is refused', async (_description, content, expectedMessage) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});

test('invalid JSON lists its first 20 errors with their paths', async () => {
  const json = JSON.stringify({
    formatVersion: 1,
    organizations: [{ name: 'Acme', contacts: Array(30).fill({ email: 'x' }) }],
  });

  const { details } = await readContent(json).catch((error) => error);

  expect(details).toHaveLength(20);
  expect(details[19]).toBe(
    'organizations[0].contacts[19].email: Enter an address like name@example.com',
  );
});
