import type { Day } from '@/books/calendar/day';
import { LeftOut, type FileCells, type UsedTable } from './cells';
import { looksLikeDate, monthNamed } from './dates';
import type { DayReader } from './days';
import type { Cell, Row } from './table';
import { remembered } from './remembered';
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

function daysOf(table: UsedTable, reader: DayReader, latest: Day): RowDay[] {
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

  return table.rows.map((row) => {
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
  });
}

/** So few days still to come are slips of the pen, and no sign of an earlier year. */
const SLIPS = 0.2;

/**
 * The day of every row of these tables. Where nothing gives the year, it is the one that the user chose, or else the
 * latest in which the days have come; it is then given too.
 */
export function rowDays(
  tables: readonly UsedTable[],
  file: FileCells,
  { fileName, latest, year }: { fileName: string; latest: Day; year?: number },
): { days: RowDay[][]; assumedYear?: number } {
  const thisYear = Number(latest.slice(0, 4));
  for (let tried = year ?? thisYear; ; tried -= 1) {
    const reader = file.dayReader(tried);
    // A file's name often has the day on which it was saved, so it counts only for a month with its year.
    if (!looksLikeDate(fileName.replace(/\.\w+$/, '')) && !/\d{6}|\d\D\d+\D\d/.test(fileName))
      reader.enter(fileName.replace(/\.\w+$/, ''));
    let backToTab = reader.bookmark();
    const days = tables.map((table, place) => {
      const isBeside = tables[place - 1]?.tab === table.tab && (table.layout.places[0] ?? 0) > 0;
      if (isBeside) backToTab();
      else backToTab = reader.bookmark();
      for (const title of [table.tab, ...table.titles]) reader.enter(title);
      reader.startColumn(file.cellsOf(table, table.columns.indexOf('date')));
      return daysOf(table, reader, latest);
    });
    if (!reader.assumedYear) return { days };
    const own = days.flat().filter((each) => each.own);
    const early = own.filter(({ day }) => day instanceof LeftOut && day.cause === 'future').length;
    if (year || tried < thisYear - 1 || early <= SLIPS * own.length) return { days, assumedYear: tried };
  }
}
