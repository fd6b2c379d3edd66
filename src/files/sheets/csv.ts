import { analyse } from 'chardet';
import Papa from 'papaparse';
import { decimalsIn, toDecimal } from '@/books/numbers/money';
import { decoderFor } from '../text';
import { badSheet, MAX_ROWS, type Written } from './table';

/** What spreadsheets in our languages save, the surest first. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8'];
const SURE = 80;
const SAMPLE_BYTES = 8192;

function textOf(bytes: Uint8Array): string {
  const first = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  );
  const guesses = analyse(bytes.subarray(first, first + SAMPLE_BYTES));
  return decoderFor(
    ENCODINGS.find((wanted) =>
      guesses.some(({ name, confidence }) => name === wanted && confidence >= SURE),
    ) ?? 'windows-1252',
    false,
  ).decode(bytes);
}

/** A spreadsheet runs text that starts like this as a formula, so it is written with an apostrophe first. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** A title above the header misleads a guess from the first lines, so the separator is the one that `score` likes best. */
export function readCsv(bytes: Uint8Array, score: (rows: string[][]) => number): string[][] {
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  if (/[\0-\x08]/.test(text.slice(0, SAMPLE_BYTES))) throw badSheet('unreadable');
  const scored = ['\t', ';', ',', '|'].map((delimiter) => ({
    delimiter,
    score: score(Papa.parse<string[]>(text.slice(0, SAMPLE_BYTES), { delimiter, preview: 30 }).data),
  }));
  const { delimiter } = scored.reduce((best, next) => (next.score > best.score ? next : best));
  const spaced = new RegExp(`("(?:[^"]|"")*")|([${delimiter}]) +(?=")`, 'g');
  const { data, errors } = Papa.parse<string[]>(text.includes(' "') ? text.replace(spaced, '$1$2') : text, {
    delimiter,
    preview: MAX_ROWS + 1,
    transform: (cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell),
  });
  if (errors[0]) throw badSheet('quotes', (errors[0].row ?? 0) + 1);
  return data;
}

/** Where the decimal mark is a comma, spreadsheets expect semicolons. */
export function csvRows(rows: readonly Written[][], decimalMark: string): string {
  const text = (cell: Written): string => {
    if (cell === null) return '';
    if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
    if ('day' in cell) return cell.day;
    // Three decimals could be read as thousands, and four cannot.
    return toDecimal(cell.thousandths)
      .toFixed([0, 2, 2, 4][decimalsIn(cell.thousandths)])
      .replace('.', decimalMark);
  };
  return rows.length === 0
    ? ''
    : `${Papa.unparse(
        rows.map((row) => row.map(text)),
        { delimiter: decimalMark === ',' ? ';' : ',' },
      )}\r\n`;
}
