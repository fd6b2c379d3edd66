import { strToU8, Zip, ZipDeflate } from 'fflate';
import { daysBetween } from '@/books/calendar/day';
import { toDecimal } from '@/books/numbers/money';
import { escaped } from '../markup';
import { csvRows } from './csv';
import type { Written } from './table';

export type Pages = AsyncIterable<Written[][]>;

/** The byte-order mark is what tells Excel that the file is UTF-8. */
export async function* writeCsv(pages: Pages, decimalMark: string): AsyncGenerator<Uint8Array> {
  yield strToU8('\ufeff');
  for await (const rows of pages) yield strToU8(csvRows(rows, decimalMark));
}

const OPEN = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OPEN}/spreadsheetml/2006/main"`;
const RELATION = `${OPEN}/officeDocument/2006/relationships`;
const relations = (...links: [type: string, target: string][]): string =>
  `<Relationships xmlns="${OPEN}/package/2006/relationships">${links.map(([type, target], place) => `<Relationship Id="r${place}" Type="${RELATION}/${type}" Target="${target}"/>`).join('')}</Relationships>`;
const part = (name: string, type: string): string =>
  `<Override PartName="/xl/${name}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** Style 1 is the reader's own short date, and style 2 the bold header. */
const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${OPEN}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${part('workbook', 'sheet.main')}${part('worksheets/sheet1', 'worksheet')}${part('styles', 'styles')}</Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets><sheet name="1" sheetId="1" r:id="r0"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}><fonts><font/><font><b/></font></fonts><fills><fill/></fills><borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="14" applyNumberFormat="1"/><xf numFmtId="0" fontId="1" applyFont="1"/></cellXfs></styleSheet>`,
};

/** Text is an inline string, which is never a formula. XML cannot hold control characters as they are. */
function cellXml(cell: Written, place: string, header: boolean): string {
  if (cell === null || cell === '') return '';
  if (typeof cell !== 'string')
    return 'day' in cell
      ? `<c r="${place}" s="1"><v>${daysBetween('1899-12-30', cell.day)}</v></c>`
      : `<c r="${place}"><v>${toDecimal(cell.thousandths)}</v></c>`;
  const text = escaped(cell).replace(
    /[\0-\x08\x0b-\x1f]|_(?=x[0-9A-F]{4}_)/g,
    (odd) => `_x${odd.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<c r="${place}" t="inlineStr"${header ? ' s="2"' : ''}><is><t xml:space="preserve">${text}</t></is></c>`;
}

/** One sheet of at most 26 columns, whose first row is its header. */
export async function* writeXlsx(pages: Pages): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => ready.push(chunk));
  function add(name: string, text: string, whole: boolean): ZipDeflate {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    file.push(strToU8(`<?xml version="1.0" encoding="UTF-8"?>${text}`), whole);
    return file;
  }
  for (const [name, text] of Object.entries(FIXED_PARTS)) add(name, text, true);
  const sheet = add(
    'xl/worksheets/sheet1.xml',
    `<worksheet ${MAIN}><cols><col min="1" max="26" width="18" customWidth="1"/></cols><sheetData>`,
    false,
  );
  let line = 0;
  for await (const rows of pages) {
    const xml = rows.map(
      (row) =>
        `<row r="${(line += 1)}">${row.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + line, line === 1)).join('')}</row>`,
    );
    sheet.push(strToU8(xml.join('')));
    yield* ready.splice(0);
  }
  sheet.push(strToU8('</sheetData></worksheet>'), true);
  zip.end();
  yield* ready;
}
