import type { Day } from '@/books/calendar/day';
import { inSteps, type Pause } from '@/books/steps';
import { LeftOut, type FileCells, type UsedTable } from './cells';
import { looksLikeDate, monthNamed } from './dates';
import type { DayReader } from './days';
import { remembered } from './remembered';
import type { Cell, Row } from './table';
import { wordsOf } from './vocabulary';
import { labelIn, saysNothingElse } from './words';

/** A row's day, or why it has none. `own` is false where it takes that of the rows above. */
export interface RowDay {
  day: Day | LeftOut;
  own: boolean;
}

const DITTO = /^(["'”“〃„,.\-–\s]+|id\.?|idem|ditto|-?do-?)$/i;
const NO_DAY = { day: new LeftOut('noDate'), own: false };

/** The day that a table with no date column has in its title or tab. */
export function titleDay({ tab, titles }: Pick<UsedTable, 'tab' | 'titles'>): string | undefined {
  return [tab, ...titles].findLast(looksLikeDate);
}

/** Gives the day of each of the table's rows, when it is asked for them in order. */
function dayFinder(table: UsedTable, reader: DayReader, latest: Day): (row: Row) => RowDay {
  const [date, month, year] = (['date', 'month', 'year'] as const).map((column) =>
    table.columns.indexOf(column),
  ) as [number, number, number];
  const isLabel = remembered(
    (cell: Cell) => /^\D/.test(String(cell)) && (DITTO.test(String(cell)) || !!labelIn(cell)),
  );
  const pair = remembered((day: Day | LeftOut) => ({ own: { day, own: true }, below: { day, own: false } }));
  let above: RowDay = NO_DAY;

  function start(cell: Cell, day: Day | null): RowDay {
    const found = !day ? new LeftOut('date', cell) : day > latest ? new LeftOut('future', cell) : day;
    const { own, below } = pair(found);
    above = below;
    return own;
  }
  /** The one cell of a row that has no other. */
  function loneCell({ cells }: Row): Cell | undefined {
    const last = cells.length - 1;
    for (let place = 0; place < last; place += 1) if (cells[place] !== '') return undefined;
    return cells[last];
  }
  const title = date < 0 ? titleDay(table) : undefined;
  if (title) start(title, reader.read(title));

  return (row) => {
    const cell = date < 0 ? '' : (row.cells[date] ?? '');
    const lone = loneCell(row);
    if (month >= 0 || year >= 0) {
      const named = row.cells[month] ?? '';
      reader.enterPeriod(
        /^(19|20)\d\d$/.test(String(row.cells[year])) ? Number(row.cells[year]) : 0,
        Number(named) <= 12 ? Number(named) : monthNamed(wordsOf(named)[0] ?? ''),
      );
    }
    if (typeof lone === 'string' && looksLikeDate(lone)) return start(lone, reader.read(lone));
    if (typeof lone === 'string' && /[a-z]|\d{4}/i.test(lone) && saysNothingElse(wordsOf(lone))) {
      reader.enter(lone);
      return above;
    }
    const day = cell === '' ? null : reader.read(cell);
    return cell === '' || (!day && isLabel(cell)) ? above : start(cell, day);
  };
}

interface Reading {
  fileName: string;
  latest: Day;
  pause: Pause;
}

async function readDays(
  tables: readonly UsedTable[],
  file: FileCells,
  reader: DayReader,
  { fileName, latest, pause }: Reading,
): Promise<RowDay[][]> {
  // A file's name often has the day on which it was saved, which says nothing of its rows.
  const name = fileName.replace(/\.\w+$/, '');
  if (!looksLikeDate(name) && !/\d{6}|\d\D\d+\D\d/.test(name)) reader.enter(name);
  let backToTab = reader.bookmark();
  const all: RowDay[][] = [];
  for (const [place, table] of tables.entries()) {
    const isBeside = tables[place - 1]?.tab === table.tab && (table.layout.places[0] ?? 0) > 0;
    if (isBeside) backToTab();
    else backToTab = reader.bookmark();
    // "March 2026" says more than "Printed on 2 April 2027" does, wherever each stands.
    const titles = [table.tab, ...table.titles];
    const isPeriod = (title: string): boolean => saysNothingElse(wordsOf(title)) && !looksLikeDate(title);
    for (const title of [...titles.filter((each) => !isPeriod(each)), ...titles.filter(isPeriod)])
      reader.enter(title);
    reader.startColumn(file.cellsOf(table, table.columns.indexOf('date')));
    const [dayOf, days] = [dayFinder(table, reader, latest), [] as RowDay[]];
    await inSteps(table.rows, pause, (row) => days.push(dayOf(row)));
    all.push(days);
  }
  return all;
}

/** So few days still to come are slips of the pen, and no sign of an earlier year. */
const SLIPS = 0.2;

/**
 * The day of every row of these tables. Where nothing gives the year, it is the one that the user chose, or else the
 * latest in which the days have come; it is then given too.
 */
export async function rowDays(
  tables: readonly UsedTable[],
  file: FileCells,
  reading: Reading & { year?: number },
): Promise<{ days: RowDay[][]; assumedYear?: number }> {
  const { latest, year } = reading;
  async function startingIn(
    first: number,
  ): Promise<{ days: RowDay[][]; assumedYear?: number; early: number; last?: Day }> {
    const reader = file.dayReader(first);
    const days = await readDays(tables, file, reader, reading);
    if (!reader.assumedYear) return { days, early: 0 };
    const own = days.flat().flatMap((each) => (each.own ? [each.day] : []));
    const early = own.filter((day) => day instanceof LeftOut && day.cause === 'future').length / own.length;
    return { days, assumedYear: first, early, last: own.findLast((day) => typeof day === 'string') };
  }
  const thisYear = Number(latest.slice(0, 4));
  const recent = await startingIn(year ?? thisYear);
  if (year || !recent.early) return recent;
  // A few days of December before a whole January start in the year before, and end where they did.
  const earlier = await startingIn(thisYear - 1);
  return recent.early > SLIPS || earlier.last === recent.last ? earlier : recent;
}
