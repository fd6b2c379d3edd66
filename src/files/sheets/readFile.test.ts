import { read, utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { ValidationError } from '@/books/errors';
import { sample } from '@test/files';
import { noPause, workbook } from '@test/sheets';
import { readTabs } from './readFile';
import { MAX_ROWS } from './table';

const tabsOf = (content: Uint8Array | string, pause = noPause) =>
  readTabs(new Uint8Array(Buffer.from(content)), 'transactions', pause);
const cellsOf = async (content) =>
  (await tabsOf(content)).flatMap(({ rows }) => rows.map(({ cells }) => cells));

/** A workbook with some of its files changed. */
function changed(original: Uint8Array, changes: Record<string, (text: string) => string>) {
  const files = unzipSync(original);
  for (const [name, change] of Object.entries(changes)) files[name] = strToU8(change(strFromU8(files[name])));
  return zipSync(files, { level: 1 });
}
const SHEET = 'xl/worksheets/sheet1.xml';
const withRows = (rows: string) =>
  changed(workbook({ A: 'x' }), {
    [SHEET]: (text) => text.replace(/<sheetData>.*<\/sheetData>/, `<sheetData>${rows}</sheetData>`),
  });
const many = (count: number, row: (line: number) => string) =>
  Array.from({ length: count }, (_, place) => row(place + 1)).join('');

const LONG = many(3000, (line) => `2026-03-13,Crêpe ${line % 700} <&>,,${line}.5\n`);

test.each([
  ['as it is', (text) => text],
  ['with prefixed tags', (text) => text.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x=')],
  [
    'with spaces and formulas',
    (text) => text.replaceAll('<v>', '\n <f>A1</f>\n <v>').replaceAll('</row>', '\n</row>\n'),
  ],
])(
  'a workbook that is read in parts has the cells that the library finds in the whole: %s',
  async (_, change) => {
    const file = changed(workbook({ First: LONG, Short: 'Crêpe 5 <&>,1', Last: LONG }), { [SHEET]: change });
    let pauses = 0;
    const tabs = await tabsOf(file, async () => void (pauses += 1));
    const whole = read(file);
    expect(tabs.map(({ name, rows }) => [name, rows.map(({ cells }) => cells)])).toEqual(
      whole.SheetNames.map((name) => [
        name,
        utils.sheet_to_json(whole.Sheets[name], { header: 1, defval: '', blankrows: false }),
      ]),
    );
    expect(pauses).toBeGreaterThan(5);
  },
);

test('a long CSV keeps its lines and its quoted cells across the parts', async () => {
  const [{ rows }] = await tabsOf(many(9000, (line) => `${line},"a ""b"",\r\nc",é\r\n\r\n`));
  expect(rows).toEqual(
    Array.from({ length: 9000 }, (_, place) => ({
      line: 2 * place + 1,
      cells: [`${place + 1}`, 'a "b",\nc', 'é'],
      width: 3,
    })),
  );
});

test.each([
  ['UTF-8', Buffer.from('\ufeffCafé;5 €')],
  ['UTF-16', Buffer.from('\ufeffCafé;5 €', 'utf16le')],
  ['UTF-16 with the high byte first', Buffer.from('\ufeffCafé;5 €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Café;5 \x80', 'latin1')],
  ['a web page', '<html><table><tr><td>Café</td><td>5 €</td></tr></table></html>'],
])('text in %s is read', async (_, content) => {
  expect(await cellsOf(content)).toEqual([['Café', '5 €']]);
});

test.each(['xlsx', 'xls', 'ods'] as const)(
  'an .%s gives days, times and errors, and no hidden tab',
  async (bookType) => {
    for (const date1904 of bookType === 'ods' ? [false] : [false, true]) {
      const day = 46094 - (date1904 ? 1462 : 0);
      const sheet = utils.aoa_to_sheet([
        [
          { t: 'n', v: day + 0.99, z: 'dd/mm/yyyy' },
          { t: 'n', v: 0.5, z: 'hh:mm' },
          { t: 'n', v: 12.5, z: '0.00' },
          ...(bookType === 'ods' ? [] : [{ t: 'e', v: 0x17 }]),
        ],
      ]);
      const book = {
        ...utils.book_new(sheet, 'Shown'),
        Workbook: { WBProps: { date1904 }, Sheets: [{}, { Hidden: 1 as const }] },
      };
      if (bookType !== 'ods') utils.book_append_sheet(book, utils.aoa_to_sheet([['secret']]), 'Hidden');
      expect(await cellsOf(write(book, { type: 'buffer', bookType }))).toEqual([
        ['2026-03-13', '12:00', 12.5, ...(bookType === 'ods' ? [] : ['#ERROR'])],
      ]);
    }
  },
);

test('cells far down the page take no room', async () => {
  const names = Array.from({ length: 30 }, (_, place) => place + 1);
  const far = (text: string) => text.replace(/r="(A?)1"/g, 'r="$1199999"');
  const file = changed(
    workbook(Object.fromEntries(names.map((name) => [`T${name}`, '1']))),
    Object.fromEntries(names.map((name) => [`xl/worksheets/sheet${name}.xml`, far])),
  );
  expect((await tabsOf(file)).map(({ rows }) => rows)).toEqual(
    names.map(() => [{ line: 199_999, cells: [1], width: 0 }]),
  );
  expect(await cellsOf(`a,b${','.repeat(5000)}\n`.repeat(200))).toHaveLength(200);
});

function withSize(file: Uint8Array, size: number) {
  const bytes = Buffer.from(file);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
  return bytes;
}
const ods = (row: string) =>
  changed(sample('owners/cash-book.ods'), {
    'content.xml': (text) => text.replace('</table:table>', `${row}</table:table>`),
  });

test.each([
  ['too many rows of text', () => 'a,1\n'.repeat(MAX_ROWS + 1), 'tooBig'],
  ['a 101st column', () => `${','.repeat(100)}x`, 'tooBig'],
  ['too many cells', () => `${','.repeat(99)}x\n`.repeat(23_000), 'tooBig'],
  ['a line with no end', () => `a,b\n${','.repeat(1_000_000)}`, 'tooBig'],
  ['a quotation mark that is never closed', () => `a,b\n"c${',d\n'.repeat(200_000)}`, 'quotes'],
  [
    'too many rows in a workbook',
    () => withRows(many(MAX_ROWS + 100, () => '<row><c><v>1</v></c></row>')),
    'tooBig',
  ],
  ['a far column in a workbook', () => withRows('<row r="1"><c r="XFD1"><v>1</v></c></row>'), 'tooBig'],
  [
    'a workbook that unpacks to too much',
    () => withSize(workbook({ A: LONG.repeat(2) }), 65_000_000),
    'tooBig',
  ],
  ['a workbook that is larger than it says', () => withSize(workbook({ A: LONG }), 1000), 'unreadable'],
  [
    'a sheet that is cut short',
    () => changed(workbook({ A: LONG }), { [SHEET]: (text) => text.slice(0, 200_000) }),
    'unreadable',
  ],
  [
    'a text that the workbook lacks',
    () => withRows('<row r="1"><c r="A1" t="s"><v>7</v></c><c r="B1" t="s"><v>0</v></c></row>'),
    'unreadable',
  ],
  [
    'an .ods that repeats a row a million times',
    () =>
      ods(
        '<table:table-row table:number-rows-repeated="1000000"><table:table-cell office:value-type="float" office:value="1"></table:table-cell></table:table-row>',
      ),
    'tooBigAtOnce',
  ],
  ['an archive of something else', () => zipSync({ 'a.txt': strToU8('a') }), 'unreadable'],
  ['a picture', () => Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 1]), 'unreadable'],
])('%s is refused', async (_, make, cause) => {
  await expect(tabsOf(make())).rejects.toMatchObject({ code: `sheet.${cause}` });
});

test.each([
  ['a CSV', () => LONG.repeat(5)],
  ['a workbook', () => workbook({ A: LONG })],
])('reading %s can be stopped half way', async (_, make) => {
  const stopping = async (done: number) => {
    if (done > 0.3) throw new ValidationError('stopped');
  };
  await expect(tabsOf(make(), stopping)).rejects.toMatchObject({ code: 'stopped' });
});
