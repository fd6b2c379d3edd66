import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';
import { addDays } from '@/books/calendar/day';
import { badSheet, MAX_COLUMNS, MAX_ROWS, MAX_UNPACKED_BYTES, type Table } from './table';

type Attributes = () => Record<string, string>;

function walk(
  bytes: Uint8Array | undefined,
  open: (name: string, attributes: Attributes) => void,
  text?: (text: string) => void,
  close?: (name: string) => void,
): void {
  if (!bytes) return;
  const local = (name: string): string => name.slice(name.indexOf(':') + 1);
  const parser = new Parser();
  parser.on('openTag', (name, attributes) => open(local(name), attributes));
  parser.on('closeTag', (name) => close?.(local(name)));
  parser.on('text', (value, decode) => text?.(decode(value)));
  parser.on('error', () => {
    throw badSheet('unreadable');
  });
  parser.parse(strFromU8(bytes));
}

/** Calls `found` with the text of each element of this name, and `open` for every element. */
function texts(
  bytes: Uint8Array | undefined,
  element: string,
  found: (text: string) => void,
  open?: (name: string, attributes: Attributes) => void,
): void {
  let [text, inside, phonetic] = ['', false, false];
  walk(
    bytes,
    (name, attributes) => {
      if (name === element) text = '';
      phonetic ||= name === 'rPh';
      inside = (name === 't' || name === 'v') && !phonetic;
      open?.(name, attributes);
    },
    (more) => void (inside && (text += more)),
    (name) => {
      [inside, phonetic] = [false, phonetic && name !== 'rPh'];
      if (name === element)
        found(
          text.replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
        );
    },
  );
}

/** For each cell style, whether it shows its number as a date. */
function dateStyles(bytes: Uint8Array | undefined): boolean[] {
  const dateFormats = new Set(['14', '15', '16', '17', '22']);
  const styles: boolean[] = [];
  let ofCells = false;
  walk(bytes, (name, attributes) => {
    const { numFmtId = '', formatCode = '' } = attributes();
    if (name === 'numFmt' && /[dy]/i.test(formatCode.replace(/&quot;.*?&quot;|\[.*?\]|\\./g, '')))
      dateFormats.add(numFmtId);
    if (name === 'xf' && ofCells) styles.push(dateFormats.has(numFmtId));
    ofCells ||= name === 'cellXfs';
  });
  return styles;
}

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let size = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        /^xl\/.*\.(xml|rels)$/.test(name) && (size += originalSize) <= MAX_UNPACKED_BYTES,
    });
  } catch {
    throw badSheet('unreadable');
  } finally {
    if (size > MAX_UNPACKED_BYTES) throw badSheet('tooBig');
  }
}

const LAST_SERIAL = 400_000;

export function dayOfSerial(serial: number, from1904 = false): string | null {
  return serial >= 1 && serial < LAST_SERIAL
    ? addDays(from1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial))
    : null;
}

/** Every sheet that is not hidden, in the workbook's order. A formula gives its last value. */
export function readXlsx(bytes: Uint8Array): { name: string; table: Table }[] {
  const files = unpack(bytes);
  const targets = new Map<string | undefined, string>();
  walk(files['xl/_rels/workbook.xml.rels'], (_, attributes) =>
    targets.set(attributes().Id, `xl/${attributes().Target?.replace(/^\/?(xl\/)?/, '')}`),
  );
  const sheets: { name: string; path: string }[] = [];
  let from1904 = false;
  walk(files['xl/workbook.xml'], (name, attributes) => {
    const values = attributes();
    if (name === 'workbookPr') from1904 = values.date1904 === '1' || values.date1904 === 'true';
    if (name === 'sheet' && !/hidden/i.test(values.state ?? ''))
      sheets.push({ name: values.name ?? '', path: targets.get(values['r:id']) ?? '' });
  });
  if (sheets.length === 0) throw badSheet('unreadable');
  const shared: string[] = [];
  texts(files['xl/sharedStrings.xml'], 'si', (text) => shared.push(text));
  const isDate = dateStyles(files['xl/styles.xml']);

  return sheets.map(({ name, path }) => {
    const table: Table = [];
    let [row, column, cell] = [-1, -1, {} as Record<string, string>];
    function open(element: string, attributes: Attributes): void {
      if (element === 'row') [row, column] = [Number(attributes().r ?? row + 2) - 1, -1];
      if (element !== 'c') return;
      cell = attributes();
      column = cell.r
        ? [...cell.r.replace(/\d/g, '')].reduce(
            (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
            0,
          ) - 1
        : column + 1;
    }
    function found(text: string): void {
      if (text === '') return;
      if (!(row >= 0 && row < MAX_ROWS && column >= 0 && column < MAX_COLUMNS)) throw badSheet('tooBig');
      const number = (cell.t ?? 'n') === 'n' ? Number(text) : null;
      const value =
        number === null
          ? cell.t === 's'
            ? (shared[Number(text)] ?? '')
            : text
          : (isDate[Number(cell.s ?? 0)] && dayOfSerial(number, from1904)) || number;
      (table[row] ??= [])[column] = value;
    }
    texts(files[path], 'c', found, open);
    return { name, table: Array.from(table, (cells) => Array.from(cells ?? [], (value) => value ?? '')) };
  });
}
