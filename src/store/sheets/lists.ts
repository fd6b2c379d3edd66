import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { ONE, type Thousandths } from '@/books/numbers/money';
import { isPerson } from '@/books/records/kinds';
import { inSteps, type Pause } from '@/books/steps';
import { LeftOut, type TableCells } from '@/files/sheets/cells';
import type { Column } from '@/files/sheets/columns';
import type { DayReader } from '@/files/sheets/days';
import type { Row } from '@/files/sheets/table';
import { ACCOUNT_KIND_WORDS, ITEM_KIND_WORDS, labelIn } from '@/files/sheets/words';
import type { Db } from '../database/book';
import { listed } from '../database/sql';
import type { Known } from './names';
import type { Remark } from './remarks';

/** What was changed so that an item could come in. */
export type Change = 'noPrice' | 'noCost' | 'belowZero';

export interface ListRead {
  /** By item id. */
  quantities: Map<string, Thousandths>;
  /** Debts of people whom the books know only from their past. */
  debts: { id: string; amount: Thousandths; since: Day | null }[];
  leftOut: Remark[];
  changed: Remark<Change>[];
}

/** Reads the rows of a list of items or people. */
export class ListReader {
  constructor(
    private readonly cells: TableCells,
    private readonly days: DayReader,
    private readonly known: Known,
    private readonly today: Day,
    private readonly read: ListRead,
  ) {}

  items(pause: Pause): Promise<void> {
    const { cells, known, read } = this;
    return this.each(pause, (row) => {
      const name = this.name(row, 'name');
      const kind = ITEM_KIND_WORDS.exactly(cells.text(row, 'kind')) ?? 'stock';
      if (known.items.find('', name)) throw new LeftOut('known', name);
      const life = this.number(row, 'usefulLifeMonths');
      if (life !== null && (life % ONE !== 0 || life === 0 || life > 1200 * ONE))
        throw new LeftOut('amount', cells.text(row, 'usefulLifeMonths'));
      const changes: Change[] = [];
      // A word in place of a figure, such as "variable", says that there is no fixed one.
      const price = (column: Column, change: Change): Thousandths | null =>
        /^\D+$/.test(cells.text(row, column)) && changes.push(change) ? null : this.number(row, column);
      const item = {
        name,
        kind,
        unitCost: price('unitCost', 'noCost') ?? 0,
        salePrice: price('salePrice', 'noPrice'),
        reorderLevel: this.number(row, 'reorderLevel'),
        unit: cells.text(row, 'unit', 30),
        purchaseDate: this.day(row, 'purchaseDate'),
        usefulLifeMonths: life && life / ONE,
      };
      const quantity = this.number(row, 'quantity', true) ?? (kind === 'asset' ? ONE : 0);
      if (quantity < 0) changes.push('belowZero');
      read.quantities.set(
        known.items.idOf('', name, (id) => ({ ...item, id })),
        Math.max(0, quantity),
      );
      for (const cause of changes)
        read.changed.push({ tab: cells.table.tab, line: row.line, cause, text: name });
    });
  }

  /** `pastOnly` has the people whom a sheet of the past brought in, and left owing nothing. */
  people(pastOnly: Set<string>, pause: Pause): Promise<void> {
    const { cells, known, read } = this;
    return this.each(pause, (row) => {
      const name = this.name(row, 'person');
      const kind =
        cells.text(row, 'accountKind') === ''
          ? 'customer'
          : ACCOUNT_KIND_WORDS.exactly(cells.text(row, 'accountKind'));
      if (!isPerson(kind)) throw new LeftOut('type', cells.text(row, 'accountKind'));
      const [amount, since] = [
        (kind === 'customer' ? 1 : -1) * (this.number(row, 'owes', true) ?? 0) || 0,
        this.day(row, 'since'),
      ];
      const found = known.accounts.find(kind, name);
      if (!found)
        known.accounts.idOf(kind, name, (id) => ({ id, name, kind, opening: amount, openingDate: since }));
      else if (amount !== 0 && pastOnly.delete(found.id)) read.debts.push({ id: found.id, amount, since });
      else throw new LeftOut('known', name);
    });
  }

  /** A row for which `take` throws a LeftOut is noted, never dropped unseen. */
  private each(pause: Pause, take: (row: Row) => void): Promise<void> {
    return inSteps(this.cells.table.rows, pause, (row) => {
      try {
        if (this.cells.slipped(row)) throw new LeftOut('cells');
        take(row);
      } catch (fault) {
        if (!(fault instanceof LeftOut)) throw fault;
        this.read.leftOut.push({
          tab: this.cells.table.tab,
          line: row.line,
          cause: fault.cause,
          text: fault.text,
        });
      }
    });
  }

  private name(row: Row, column: Column): string {
    const name = this.cells.text(row, column, 60);
    if (labelIn(name || (row.cells.find((cell) => cell !== '') ?? '')) === 'total')
      throw new LeftOut('total');
    if (name === '') throw new LeftOut('name');
    return name;
  }

  private number(row: Row, column: Column, signed = false): Thousandths | null {
    const value = this.cells.number(row, column);
    if (value !== null && !(value >= 0 || (signed && value < 0)))
      throw new LeftOut('amount', this.cells.cell(row, column));
    return value;
  }

  private day(row: Row, column: Column): Day | null {
    if (this.cells.text(row, column) === '') return null;
    const cell = this.cells.cell(row, column);
    const day = this.days.read(cell);
    if (!day || day > this.today) throw new LeftOut(day ? 'future' : 'date', cell);
    return day;
  }
}

/** The people who owe nothing and have entries, all of them from before this day. */
export async function peopleOfThePast(db: Db, before: Day): Promise<Set<string>> {
  const found = await db.values<[string]>(sql`select json_group_array(accountId) from balances
    where kind in ('customer', 'supplier') and balance = 0
      and (select max(date) from postings where accountId = balances.accountId) < ${before}`);
  return new Set(listed<string>(found));
}
