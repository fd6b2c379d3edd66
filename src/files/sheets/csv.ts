import Papa from 'papaparse';
import { decimalsIn, toDecimal } from '@/books/numbers/money';
import type { Pause } from '@/books/steps';
import { badSheet, TabCollector, type Tab, type Written } from './table';

const SAMPLE = 8192;
/** So much text is parsed at a time, and no row may be longer. */
const PART = 64 * 1024;
/** Empty ones included: all that a spreadsheet has. */
const MAX_LINES = 1_100_000;

/** A spreadsheet runs text that starts like this as a formula, so it is written with an apostrophe first. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Banks write `="0012"` to keep a spreadsheet from dropping the zeros. */
function cleaned(cell: string): string {
  if (cell === '') return cell;
  if (cell[0] === "'" && FORMULA.test(cell)) return cell.slice(1).trim();
  return cell[0] === '=' ? cell.replace(/^="(.*)"$/, '$1').trim() : cell.trim();
}

/** A title above the header misleads a guess from the first lines, so the separator is the one that finds most headers. */
function delimiterOf(text: string, headerWords: (cells: string[]) => number): string {
  const scored = ['\t', ';', ',', '|'].map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE), { delimiter, preview: 30 });
    const split = data.filter((cells) => cells.length > 1);
    return { delimiter, score: Math.max(0, ...split.map(headerWords)) * 1000 + split.length };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

export async function readCsv(
  given: string,
  headerWords: (cells: string[]) => number,
  pause: Pause,
): Promise<Tab[]> {
  if (/[\0-\x08]/.test(given.slice(0, SAMPLE))) throw badSheet('unreadable');
  const lines = given.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  await pause(0);
  const delimiter = delimiterOf(lines, headerWords);
  await pause(0);
  const spaced = new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g');
  const text = lines.includes(' "') ? lines.replace(spaced, '$1$2') : lines;
  const collector = new TabCollector();
  let [line, parts] = [0, 0];

  function take({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    const read = (parts += 1) * PART;
    // A fault in the row that this part cuts in two shows again with the next part, if it is one.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault) throw badSheet('quotes', line + (fault.row ?? 0) + 1);
    for (const cells of data) collector.add('', (line += 1), cells.map(cleaned), cells.length);
    if (line > MAX_LINES) throw badSheet('tooBig');
    if (Math.min(read, text.length) - meta.cursor > PART)
      throw text.slice(meta.cursor, read).includes('\n') ? badSheet('quotes', line + 1) : badSheet('tooBig');
  }
  return new Promise((resolve, reject) => {
    const config: Papa.ParseConfig<string[]> & Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'> =
      {
        delimiter,
        newline: '\n',
        chunkSize: PART,
        chunk(results, parser) {
          parser.pause();
          Promise.resolve(results)
            .then(take)
            .then(() => pause(results.meta.cursor / text.length))
            .then(() => parser.resume())
            .catch(reject);
        },
        complete: () => resolve(collector.tabs([''])),
      };
    Papa.parse(text, config);
  });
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
