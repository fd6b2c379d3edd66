import { read, SSF, utils, type CellObject, type ParsingOptions, type WorkBook } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';
import { ValidationError } from '@/books/errors';
import type { Pause } from '@/books/steps';
import { badSheet, MAX_COLUMNS, TabCollector, type Cell, type Tab } from './table';
import { xlsxParts } from './xlsxParts';
import { Archive } from './zip';

// One way in keeps the library in one chunk of the browser build, and out of the one that every start loads.
export { writeWorkbook } from './writeWorkbook';

// The library reads an .xls or .ods in one call, with the screen held, so these have limits of their own.
const MAX_OLD_BYTES = 4_000_000;
const MAX_ODS_UNPACKED = 20_000_000;
/** A phone's engine allows an object about 196,000 keys, and the library keeps a sheet's cells in one. */
const MAX_ODS_CELLS = 150_000;

/** Values and their formats only. A formula gives the result that was saved with it. */
const VALUES: ParsingOptions = {
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
  raw: true,
};

const dateFormats = new Map<string, 'day' | 'time' | null>();

function dateFormat(format: string): 'day' | 'time' | null {
  if (!dateFormats.has(format)) {
    const code = format.replace(/"[^"]*"|\[[^\]]*]|\\./g, '');
    dateFormats.set(format, SSF.is_date(format) ? (/[dy]|mmm/i.test(code) ? 'day' : 'time') : null);
  }
  return dateFormats.get(format) ?? null;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function valueOf({ t: type, v: value, z: format }: CellObject, date1904: boolean): Cell {
  // An error, such as #REF!, must not pass for an empty cell or for the number that stands for it.
  if (type === 'e') return '#ERROR';
  if (typeof value !== 'number') return String(value ?? '').trim();
  const shown = typeof format === 'string' && dateFormat(format);
  const date = shown && SSF.parse_date_code(value, { date1904 });
  if (!date) return Number.isFinite(value) ? value : '#ERROR';
  return value < 1 || (shown === 'time' && value < 2)
    ? `${twoDigits(date.H)}:${twoDigits(date.M)}`
    : `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}`;
}

/** Adds the rows of the sheets that are not hidden, and gives their names. */
function collect({ SheetNames, Sheets, Workbook }: WorkBook, collector: TabCollector): string[] {
  const names = SheetNames.filter((_, place) => !Workbook?.Sheets?.[place]?.Hidden);
  for (const name of names) {
    const sheet = Sheets[name] ?? {};
    const rows = new Map<number, [column: number, value: Cell][]>();
    for (const address of Object.keys(sheet)) {
      const value = address[0] === '!' ? '' : valueOf(sheet[address], !!Workbook?.WBProps?.date1904);
      if (value === '') continue;
      const { r: row, c: column } = utils.decode_cell(address);
      if (!(column >= 0 && column < MAX_COLUMNS)) throw badSheet('tooBig');
      if (!rows.get(row)?.push([column, value])) rows.set(row, [[column, value]]);
    }
    for (const [row, filled] of [...rows].sort(([a], [b]) => a - b)) {
      const cells: Cell[] = [];
      for (const [column, value] of filled) {
        while (cells.length < column) cells.push('');
        cells[column] = value;
      }
      collector.add(name, row + 1, cells);
    }
  }
  return names;
}

function readFiles(files: Record<string, string>): WorkBook {
  const packed = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return read(zipSync(Object.fromEntries(packed), { level: 0 }), VALUES);
}

function tabsOf(workbook: WorkBook): Tab[] {
  const collector = new TabCollector();
  return collector.tabs(collect(workbook, collector));
}

/** Whatever the libraries throw is a file that they could not read. */
async function explained(work: () => Promise<Tab[]>): Promise<Tab[]> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    if (/property storage/i.test(String(error))) throw badSheet('tooBigAtOnce');
    throw badSheet(/password|encrypt/i.test(String(error)) ? 'locked' : 'unreadable');
  }
}

async function readXlsx(archive: Archive, pause: Pause): Promise<Tab[]> {
  const collector = new TabCollector();
  let names: string[] = [];
  for await (const { files, sheets } of xlsxParts(archive, pause)) {
    const workbook = readFiles(files);
    // The library passes over a sheet that it cannot read.
    if (Object.values(workbook.Sheets).filter(Boolean).length < sheets) throw badSheet('unreadable');
    names = collect(workbook, collector);
  }
  return collector.tabs(names);
}

/** A few bytes of an .ods can say that a row is repeated a million times, and the library would make every copy. */
function odsCells(content: string): number {
  let [cells, rows] = [0, 1];
  const tags = /<(?:[^\s<>:]+:)?table-(row|cell)(\s[^<>]*)?>/g;
  for (let tag = tags.exec(content); tag; tag = tags.exec(content)) {
    const [, kind, attributes = ''] = tag;
    const times = Math.max(1, Number(/number-\w+-repeated\s*=\s*["']([^"']*)/.exec(attributes)?.[1] ?? 1));
    if (kind === 'row') rows = times;
    else if (!attributes.endsWith('/')) cells += rows * times;
  }
  return cells;
}

async function readOds(archive: Archive, pause: Pause): Promise<Tab[]> {
  const names = archive.names(/^(content|styles|META-INF\/manifest)\.xml$/);
  if (archive.sizeOf(names) > MAX_ODS_UNPACKED) throw badSheet('tooBigAtOnce');
  if (archive.texts(['META-INF/manifest.xml'])['META-INF/manifest.xml']?.includes('encryption-data'))
    throw badSheet('locked');
  const files = archive.texts(names);
  if (!(odsCells(files['content.xml'] ?? '') <= MAX_ODS_CELLS)) throw badSheet('tooBigAtOnce');
  await pause(0);
  return tabsOf(readFiles(files));
}

/** An .xlsx or an .ods. */
export function readZipped(bytes: Uint8Array, pause: Pause): Promise<Tab[]> {
  return explained(() => {
    const archive = new Archive(bytes);
    return (archive.sizes.has('content.xml') ? readOds : readXlsx)(archive, pause);
  });
}

/** An .xls, or the text of a web page or of XML that goes by that name. An .xlsx with a password looks like one too. */
export function readOldWorkbook(content: Uint8Array | string, pause: Pause): Promise<Tab[]> {
  return explained(async () => {
    const isText = typeof content === 'string';
    if (content.length > MAX_OLD_BYTES || (isText && !(odsCells(content) <= MAX_ODS_CELLS)))
      throw badSheet('tooBigAtOnce');
    await pause(0);
    return tabsOf(read(content, { ...VALUES, type: isText ? 'string' : 'array' }));
  });
}
