import { utils, write, type CellObject } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import { daysBetween } from '@/books/calendar/day';
import { toDecimal } from '@/books/numbers/money';
import { inParts, type Pause } from '@/books/steps';
import type { Written } from './table';
import type { Pages } from './writeSheet';

// SheetJS writes a workbook in one call, from cells that are all in memory. So that books of any size fit, it writes
// each page as a workbook of its own, and their rows go one after another into a single sheet.

const SHEET = 'xl/worksheets/sheet1.xml';
const [ROWS_AT_A_TIME, BYTES_AT_A_TIME] = [250, 32 * 1024];
const COLUMNS = Array.from({ length: 26 }, () => ({ wch: 16 }));
/** The format that each spreadsheet shows as its own short date. */
const SHORT_DATE = 'm/d/yy';
/** What XML cannot hold, and the library lets through: two non-characters, and half of a pair. */
const NOT_XML = /[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff\ufffe\uffff])/g;

const LIKE_AN_ESCAPE = /_(?=x[\da-f]{4}_)/gi;
/** The library writes a text as the result of a formula, and would read `&amp;` in that back as `&`. */
const FORMULA_TEXT = /t="str"><v([^<]*)<\/v>/g;

function cellOf(cell: Written): CellObject | undefined {
  if (cell === null || cell === '') return undefined;
  if (typeof cell === 'string')
    return {
      t: 's',
      v: cell.replace(NOT_XML, (fine, odd) => (odd ? '\ufffd' : fine)).replace(LIKE_AN_ESCAPE, '_x005F_'),
    };
  return 'day' in cell
    ? { t: 'n', v: daysBetween('1899-12-30', cell.day), z: SHORT_DATE }
    : { t: 'n', v: toDecimal(cell.thousandths) };
}

/** The files of a workbook that has these rows under so many others, and its sheet's text around the rows. */
function written(
  rows: readonly Written[][],
  above: number,
): { files: Record<string, Uint8Array>; sheet: string[] } {
  const data: CellObject[][] = [];
  rows.forEach((row, place) => (data[above + place] = row.map(cellOf) as CellObject[]));
  const range = { s: { r: above, c: 0 }, e: { r: above + rows.length - 1, c: (rows[0]?.length ?? 1) - 1 } };
  const workbook = utils.book_new(
    { '!data': data, '!ref': utils.encode_range(range), '!cols': COLUMNS },
    '1',
  );
  // The library would otherwise take the formats of the last workbook that it read.
  Object.assign(workbook, { SSF: { 0: 'General', 14: SHORT_DATE } });
  const files = unzipSync(write(workbook, { type: 'buffer', ignoreEC: false }) as Uint8Array);
  const sheet = strFromU8(files[SHEET] as Uint8Array)
    .replace(/<dimension [^>]*>/, '')
    .replace(FORMULA_TEXT, 't="inlineStr"><is><t$1</t></is>');
  return { files, sheet: sheet.split(/<\/?sheetData>/) };
}

export async function* writeWorkbook(pages: Pages, pause: Pause): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => ready.push(chunk));
  function add(name: string): ZipDeflate {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    return file;
  }
  // A date is the only cell with a style, so a workbook of one date has the styles that every page refers to.
  const {
    files,
    sheet: [start, , end],
  } = written([[{ day: '2000-01-01' }]], 0);
  for (const [name, bytes] of Object.entries(files)) if (name !== SHEET) add(name).push(bytes, true);
  const sheet = add(SHEET);
  sheet.push(strToU8(`${start}<sheetData>`));
  let above = 0;

  for await (const page of pages) {
    for (const rows of inParts(page, ROWS_AT_A_TIME)) {
      const bytes = strToU8(written(rows, above).sheet[1] ?? '');
      above += rows.length;
      for (let from = 0; from < bytes.length; from += BYTES_AT_A_TIME) {
        await pause(0);
        sheet.push(bytes.subarray(from, from + BYTES_AT_A_TIME));
      }
      await pause(0);
    }
    yield* ready.splice(0);
  }
  sheet.push(strToU8(`</sheetData>${end}`), true);
  zip.end();
  yield* ready;
}
