import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Entry, NewEntry } from '@/books/entries/entry';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Format1Row } from '@/files/backup/format1';

type Stamped = Pick<Entry, 'id' | 'seq' | 'date' | 'createdAt' | 'updatedAt'>;
type OldTotal = Format1Row & { deletedBy: number | null };

/** Format 1 stored only what a day's total added. This finds the total that was typed, and keeps every figure. */
export class Format1DayTotals {
  private readonly byDay: Map<Day, OldTotal[]>;
  private readonly recorded = new Map<string, Thousandths>();

  constructor(private readonly totals: readonly OldTotal[]) {
    this.byDay = groupBy(totals, ({ date }) => date);
  }

  /** Gives the totals that a sale came on top of: those that were last saved before it. */
  addSale(sale: Stamped, amount: Thousandths): string[] {
    return (this.byDay.get(sale.date) ?? []).flatMap(({ id, seq, createdAt, updatedAt }) => {
      if (sale.seq > seq && (updatedAt === createdAt || updatedAt <= sale.createdAt)) return id;
      this.recorded.set(id, (this.recorded.get(id) ?? 0) + amount);
      return [];
    });
  }

  /** Call it once every sale has been added. */
  entries(): [entry: NewEntry, deletedBy: number | null][] {
    return this.totals.map((total) => {
      const earlier =
        this.byDay.get(total.date)?.filter(({ seq, deletedBy }) => seq < total.seq && deletedBy === null) ??
        [];
      const amount = total.amount + (this.recorded.get(total.id) ?? 0) + totalOf(earlier);
      return [{ ...total, kind: 'dayTotal', categoryId: total.categoryId ?? '', amount }, total.deletedBy];
    });
  }
}
