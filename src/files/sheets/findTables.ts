import { inSteps, type Pause } from '@/books/steps';
import { COLUMNS, holdsEntries, NATURE_OF, type Nature, type Subject } from './columns';
import { looksLikeDate } from './dates';
import { knownHeaders, PARTLY, sensesOf, type Sense } from './headers';
import { isDash, roughNumber } from './numbers';
import { remembered } from './remembered';
import { badSheet, isBlank, MAX_TABS, type Cell, type Row, type Tab } from './table';
import { wordsOf } from './vocabulary';
import { labelIn, natureOfHeading } from './words';

/** Rows under one header. A tab can hold several, side by side or one under another. */
export interface FoundTable {
  tab: string;
  /** Where its own columns are in the tab. */
  places: number[];
  /** The place of a date column that it shares with the table on its left. */
  sharedDate?: number;
  /** By place in the tab; empty if it has none. */
  headers: string[];
  /** What stands over each header, such as Receipts over Cash and Bank. */
  groups: string[];
  /** The texts above it, the nearest last. */
  titles: string[];
  /** How many cells its header has, in a text file. */
  width: number;
  rows: Row[];
}

const HEADER_WITHIN = 30;

const filled = ({ cells }: Row): Cell[] => cells.filter((cell) => !isBlank(cell));

/** An amount or a date, as far as a glance tells. */
function isFigure(cell: Cell): boolean {
  return (
    typeof cell === 'number' ||
    /^(?:[^a-z]{0,4}|[a-z]{1,4}\.? ?)\d[^a-z]*(?:[a-z]{1,4}\.?)?$/i.test(cell) ||
    looksLikeDate(cell)
  );
}

const isWords = ({ cells }: Row): boolean => !cells.some((cell) => cell !== '' && isFigure(cell));
const isData = ({ cells }: Row): boolean =>
  cells.some(looksLikeDate) && cells.some((cell) => !Number.isNaN(roughNumber(cell)));

type Senses = (cell: Cell) => ReturnType<typeof sensesOf>;

/** Lists have one header: the row near the top that has most known words. */
function listHeader(rows: readonly Row[], subject: Subject): number[] {
  const scores = rows.slice(0, HEADER_WITHIN).map(({ cells }) => knownHeaders(cells, subject));
  const best = scores.indexOf(Math.max(...scores));
  const [header, score = 0] = [rows[best], scores[best]];
  if (!header || score === 0 || (score === 1 && !isWords(header))) return [];
  const text = header.cells.join();
  return rows.flatMap(({ cells }, place) =>
    place >= best && cells[0] === header.cells[0] && cells.join() === text ? place : [],
  );
}

/** A second row of headers, such as Cash and Bank, has nothing under Date, or only how it is written. */
function dividesFurther(header: Row | undefined, below: Row, senses: Senses): boolean {
  const date = header?.cells.findIndex((cell) => senses(cell)[0]?.value === 'date') ?? -1;
  return (
    date >= 0 &&
    (isBlank(below.cells[date]) || /^[-(\[]|^[djm/.-]+[ya]+$/i.test(String(below.cells[date]))) &&
    isWords(below) &&
    filled(below).length > 1
  );
}

/** Under the first, a row has to be plainly a header: an entry taken for one would take the rows below it along. */
async function headerRows(rows: readonly Row[], senses: Senses, pause: Pause): Promise<number[]> {
  const headers: number[] = [];
  let sawData = false;
  const figure = remembered(isFigure);
  const isWords = ({ cells }: Row): boolean => !cells.some(figure);
  await inSteps(rows, pause, (row, place) => {
    const early = headers.length === 0 && place < HEADER_WITHIN;
    const onlyWords = isWords(row);
    const next = rows[place + 1];
    const headsFigures = [next, rows[place + 2]].some((below) => onlyWords && below && !isWords(below));
    if (!headsFigures && !early) return;
    if (headers[headers.length - 1] === place - 1 && dividesFurther(rows[place - 1], row, senses)) return;
    const known = filled(row).flatMap((cell) => (isFigure(cell) ? [] : (senses(cell)[0] ?? [])));
    const exact = known.filter(({ rank }) => rank < PARTLY).map(({ value }) => value);
    const dated = onlyWords
      ? known.some(({ value }) => value === 'date')
      : exact.includes('date') && exact.length > 2;
    const whole = onlyWords && exact.length === filled(row).length && exact.includes('amount');
    const repeated = row.cells.join() === rows[headers[headers.length - 1] ?? -1]?.cells.join();
    const first = early && !sawData && onlyWords && !!next && !isWords(next);
    if (repeated || (filled(row).length > 1 && (first || ((dated || whole) && known.length > 1))))
      headers.push(place);
    sawData ||= early && isData(row);
  });
  return headers;
}

/** The headers of a row, with those of the row under it if that divides some of them further. */
function headersAt(
  rows: readonly Row[],
  place: number,
  senses: Senses,
): { headers: string[]; upper: string[]; depth: number } {
  const [above, own, below] = [-1, 0, 1].map((step) => rows[place + step]);
  const texts = (row?: Row): string[] => row?.cells.map(String) ?? [];
  if (!below || !dividesFurther(own, below, senses))
    return { headers: texts(own), upper: above && isWords(above) ? texts(above) : [], depth: 1 };
  const [upper, lower] = [texts(own), texts(below).map((text) => (isDash(text) ? '' : text))];
  // A header with just one cell under it goes on there, perhaps with its unit.
  const isAlone = (column: number): boolean => !!upper[column] && !(lower[column + 1] && !upper[column + 1]);
  const headers = Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) =>
    isAlone(column) && lower[column]
      ? `${upper[column]} (${lower[column]})`
      : lower[column] || upper[column] || '',
  );
  return { headers, upper, depth: 2 };
}

/** Where each of the tables that stand side by side starts. */
function startsOf(headers: readonly string[], senses: Senses): number[] {
  const sense = (place: number): Sense | undefined => senses(headers[place] ?? '')[0]?.value;
  const keys = headers.map((header) => wordsOf(header).join(' '));
  const isMoney = (place: number): boolean =>
    (holdsEntries(sense(place)) && sense(place) !== 'fee') ||
    /^(cost|debit|creditSide|unitPrice|wallet)$/.test(sense(place) ?? '');
  const starts = [0];
  headers.forEach((_, place) => {
    const start = starts[starts.length - 1] ?? 0;
    const [left, right] = [[...keys.keys()].slice(start, place), [...keys.keys()].slice(place)];
    const money = left.findLast(isMoney);
    if (money === undefined || !right.some(isMoney) || keys[place] === '') return;
    const repeats = (other: number): boolean =>
      keys[other] !== '' && left.some((each) => keys[each] === keys[other]);
    const gap = left.findLast((each) => each > money && keys[each] === '');
    const directed = [left, right].every((side) => side.some((each) => (sense(each) ?? '') in NATURE_OF));
    if (
      sense(place) === 'date'
        ? gap !== undefined || directed || right.some(repeats)
        : repeats(place) && !isMoney(place) && sense(place) !== 'balance' && sense(place)
    )
      starts.push(gap === undefined ? place : gap + 1);
    else if (sense(place) === 'amount' && repeats(place) && money < place - 1)
      starts.push((gap ?? money) + 1);
  });
  return starts;
}

/** Several texts over the headers each cover the columns up to the next. */
function groupsOver(upper: readonly string[], places: readonly number[]): string[] {
  const groups: string[] = [];
  const several = places.filter((place) => upper[place]).length > 1;
  for (const place of places) groups[place] = (several && (upper[place] || groups[place - 1])) || '';
  return groups;
}

/** Cuts a table where a line such as EXPENSES stands by itself. */
async function sections(
  table: FoundTable,
  natureOf: (cell: Cell) => Nature | undefined,
  pause: Pause,
): Promise<FoundTable[]> {
  const found = [{ ...table, rows: [] as Row[] }];
  const [first, last] = [Math.min(...table.places), Math.max(...table.places)];
  await inSteps(table.rows, pause, (row) => {
    let count = 0;
    let text: Cell = '';
    for (let place = first; place <= last && count < 2; place += 1) {
      if (isBlank(row.cells[place])) continue;
      text = row.cells[place] ?? '';
      count += 1;
    }
    if (count === 1 && natureOf(text))
      found.push({ ...table, titles: [...table.titles, String(text)], rows: [] });
    else if (count > 0 || !isBlank(row.cells[table.sharedDate ?? -1]))
      found[found.length - 1]?.rows.push(row);
    if (found.length > MAX_TABS) throw badSheet('tooBig');
  });
  return found;
}

export async function findTables(
  { name: tab, rows }: Tab,
  subject: Subject,
  pause: Pause,
): Promise<FoundTable[]> {
  const senses = remembered((cell: Cell) => sensesOf(cell, subject));
  const natureOf = remembered((cell: Cell) => (labelIn(cell) ? undefined : natureOfHeading(cell)));
  const isList = !(COLUMNS[subject] as readonly string[]).includes('date');
  const starts = isList ? listHeader(rows, subject) : await headerRows(rows, senses, pause);
  const columnsOf = (some: readonly Row[], from: number, to?: number): number[] => {
    const end = to ?? some.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    return Array.from({ length: Math.max(0, end - from) }, (_, place) => from + place);
  };
  const above = rows.slice(0, starts[0]);
  const headless = starts.length === 0 || (!isList && above.filter(isData).length > 2);
  const tables: FoundTable[] = [];
  if (headless) {
    const first = Math.max(
      0,
      above.findIndex((row) => filled(row).length > 1),
    );
    const titles = above.slice(0, first).flatMap(filled).map(String);
    tables.push({
      tab,
      places: columnsOf(above, 0),
      headers: [],
      groups: [],
      titles,
      width: 0,
      rows: above.slice(first),
    });
  }

  let open: FoundTable[] = [];
  let titleRows = headless ? [] : above.slice(-HEADER_WITHIN);
  starts.forEach((start, order) => {
    const { headers, upper, depth } = isList
      ? { ...headersAt(rows, start, () => []), upper: [] }
      : headersAt(rows, start, senses);
    const body = rows.slice(start + depth, starts[order + 1]);
    // A header that comes again, as on each printed page, goes on with the same table unless a new title changes its sense.
    const goesOn = open[0]?.headers.join() === headers.join() && !titleRows.flatMap(filled).some(natureOf);
    if (goesOn) for (const row of titleRows) open[0]?.rows.push(row);
    else {
      const cuts = isList ? [0] : startsOf(headers, senses);
      const shared: Row[] = [];
      const date = headers.findIndex((header) => senses(header)[0]?.value === 'date');
      open = cuts.map((cut, side) => {
        const places = columnsOf([...body, { line: 0, cells: headers, width: 0 }], cut, cuts[side + 1]);
        const dated = places.some((place) => senses(headers[place] ?? '')[0]?.value === 'date');
        const own = (row: Row): Cell[] =>
          cuts.length > 1 && filled(row).length > 1
            ? places.map((place) => row.cells[place] ?? '')
            : row.cells;
        const titles = titleRows
          .map((row) =>
            own(row)
              .filter((cell) => cell !== '')
              .join(' '),
          )
          .filter(Boolean);
        const width = rows[start]?.width ?? 0;
        return {
          tab,
          places,
          sharedDate: dated || date < 0 ? undefined : date,
          headers,
          groups: groupsOver(upper, places),
          titles,
          width,
          rows: shared,
        };
      });
      if (tables.push(...open) > MAX_TABS) throw badSheet('tooBig');
    }
    const isTitle = (row: Row): boolean =>
      !labelIn(filled(row)[0] ?? '') &&
      (filled(row).length === 1 ? Number.isNaN(roughNumber(filled(row)[0])) : isWords(row));
    const end = order + 1 < starts.length ? body.findLastIndex((row) => !isTitle(row)) + 1 : body.length;
    titleRows = [
      ...(end === 0 && !goesOn ? [...titleRows, rows[start] as Row] : []),
      ...body.slice(end),
    ].slice(-HEADER_WITHIN);
    for (const row of body.slice(0, end)) open[0]?.rows.push(row);
  });
  const cut: FoundTable[] = [];
  for (const table of tables) cut.push(...(isList ? [table] : await sections(table, natureOf, pause)));
  return cut.filter((table) => table.rows.length > 0);
}
