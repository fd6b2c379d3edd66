import type { Day } from '@/books/calendar/day';
import type { NewEntry } from '@/books/entries/entry';
import { amountFor, ONE, totalOf, type Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import { NO_GOODS } from '@/books/stock/recipe';

type Undated<Given> = Given extends unknown ? Omit<Given, 'id' | 'date'> & { id?: string } : never;

/** The practice book's entries as they are made up, with the stock and debts that they leave. */
export class PracticeEntries {
  readonly entries: NewEntry[] = [];
  readonly stock: Record<string, number> = {};
  readonly owed: Record<string, Thousandths> = {};
  date: Day = '';

  constructor(readonly money: (units: number) => Thousandths) {}

  private get nextId(): string {
    return `e${this.entries.length + 1}`;
  }

  add(entry: Undated<NewEntry>): void {
    this.entries.push({ id: this.nextId, date: this.date, ...entry });
  }

  transfer(accountId: string, toAccountId: string, amount: Thousandths): void {
    if (amount > 0) this.add({ kind: 'transfer', accountId, toAccountId, amount });
  }

  spend(categoryId: string, units: number): void {
    this.add({
      kind: 'expense',
      categoryId,
      accountId: BUILT_IN.wallet,
      lines: [{ id: this.nextId, amount: this.money(units) }],
    });
  }

  trade(
    kind: 'sale' | 'purchase',
    accountId: string,
    goods: [itemId: string, count: number, units: number][],
  ): void {
    const lines = goods.map(([itemId, count, units], place) => {
      const [quantity, unitPrice] = [count * ONE, this.money(units)];
      this.move(itemId, kind === 'sale' ? -count : count);
      return {
        id: place === 0 ? this.nextId : `${this.nextId}-${place}`,
        itemId,
        quantity,
        unitPrice,
        recipe: itemId === 'charging' ? NO_GOODS : null,
        amount: amountFor(quantity, unitPrice, 3),
      };
    });
    if (lines.length > 0)
      this.add({ kind, categoryId: kind === 'sale' ? 'sales' : 'goods', accountId, lines });
    this.owed[accountId] = (this.owed[accountId] ?? 0) + totalOf(lines);
  }

  /** Part of what has gone through an account since it was last settled. */
  settle(accountId: string, halves: 1 | 2): Thousandths {
    const [owed, unit] = [this.owed[accountId] ?? 0, this.money(1)];
    const settled = halves === 2 ? owed : Math.floor(owed / 2 / unit) * unit;
    this.owed[accountId] = (this.owed[accountId] ?? 0) - settled;
    return settled;
  }

  move(itemId: string, change: number): void {
    this.stock[itemId] = (this.stock[itemId] ?? 0) + change;
  }
}
