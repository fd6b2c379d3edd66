import { withProgress, type Progress, type Source } from '@/books/bytes';
import { readCsv } from './csv';
import { readXlsx } from './readXlsx';
import { badSheet, MAX_COLUMNS, MAX_ROWS, MAX_SHEET_BYTES, type Cell, type Table } from './table';
import { vocabulary } from './vocabulary';

export const COLUMNS = {
  transactions: [
    'date',
    'type',
    'category',
    'amount',
    'moneyIn',
    'moneyOut',
    'note',
    'item',
    'quantity',
    'unitPrice',
    'payment',
    'account',
    'accountKind',
    'toAccount',
    'toKind',
    'discount',
    'number',
    'group',
    'refundOf',
  ],
  items: [
    'name',
    'kind',
    'unit',
    'unitCost',
    'salePrice',
    'quantity',
    'reorderLevel',
    'purchaseDate',
    'usefulLifeMonths',
  ],
  customers: ['person', 'accountKind', 'owes', 'since'],
} as const;
export type Subject = keyof typeof COLUMNS;
export type Column = (typeof COLUMNS)[Subject][number];

export interface Sheet {
  name: string;
  table: Table;
  /** The row that names the columns; −1 if there is none. */
  header: number;
  /** What each column holds; null for one that is left out. */
  columns: (Column | null)[];
}

const HEADER_WITHIN = 30;

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

function headerOf(
  table: Table,
  columnOf: (cell: Cell) => Column | undefined,
): Pick<Sheet, 'header' | 'columns'> & { score: number } {
  const candidates = table.slice(0, HEADER_WITHIN).map((row, header) => {
    const found = row.map(columnOf);
    const columns = found.map((column, place) => (column && found.indexOf(column) === place ? column : null));
    return { header, columns, score: columns.filter(Boolean).length };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best), {
    header: -1,
    columns: [],
    score: 0,
  });
}

async function bytesOf(source: Source, onProgress?: Progress): Promise<Uint8Array> {
  if (source.size > MAX_SHEET_BYTES) throw badSheet('tooBig');
  const bytes = new Uint8Array(source.size);
  let filled = 0;
  for await (const chunk of withProgress(source, onProgress)) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}

/** The sheets of a CSV or .xlsx file that hold anything, known by its content and not its name. */
export async function readSheets(source: Source, subject: Subject, onProgress?: Progress): Promise<Sheet[]> {
  const bytes = await bytesOf(source, onProgress);
  const columnOf = vocabulary<Column>(COLUMNS[subject], (column) => `sheets.columns.${column}`);
  const startsWith = (...start: number[]): boolean => start.every((byte, place) => bytes[place] === byte);
  if (startsWith(0xd0, 0xcf, 0x11)) throw badSheet('oldExcel');
  const score = (rows: string[][]): number =>
    headerOf(rows, columnOf).score * 1000 + rows.filter((row) => row.length > 1).length;
  const tables = startsWith(0x50, 0x4b, 3, 4)
    ? readXlsx(bytes)
    : [{ name: source.name, table: readCsv(bytes, score) }];

  const sheets = tables.flatMap(({ name, table }): Sheet[] => {
    const width = table.reduce(
      (most, row) => Math.max(most, row.findLastIndex((cell) => !isBlank(cell)) + 1),
      0,
    );
    if (table.length > MAX_ROWS || width > MAX_COLUMNS) throw badSheet('tooBig');
    const { header, columns, score: named } = headerOf(table, columnOf);
    // One known word in a wide row is more likely a note than a header.
    const headed = named > 1 || (named === 1 && !table[header]?.some((cell) => /\d/.test(String(cell))));
    return width === 0
      ? []
      : [
          {
            name,
            table,
            header: headed ? header : -1,
            columns: Array.from({ length: width }, (_, place) => (headed && columns[place]) || null),
          },
        ];
  });
  if (sheets.length === 0) throw badSheet('empty');
  return sheets;
}
