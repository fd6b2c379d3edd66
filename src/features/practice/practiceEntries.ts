import type { Day } from '@/books/calendar/day';
import { amountFor, ONE, type Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import type { Draft } from '@/store/database/tables';

type Entry = Partial<Draft<'entries'>> & Pick<Draft<'entries'>, 'type' | 'amount'>;

/** The practice book's records as they are made up, with the stock and debts that they leave. */
export class PracticeEntries {
  readonly entries: Draft<'entries'>[] = [];
  readonly events: Draft<'stockEvents'>[] = [];
  readonly stock: Record<string, number> = {};
  readonly owed: Record<string, Thousandths> = {};
  date: Day = '';
  private seq = 0;

  constructor(readonly money: (units: number) => Thousandths) {}

  entry(entry: Entry): void {
    this.seq += 1;
    this.entries.push({
      id: `e${this.seq}`,
      seq: this.seq,
      date: this.date,
      accountId: BUILT_IN.wallet,
      ...entry,
    });
  }

  transfer(accountId: string, toAccountId: string, amount: Thousandths, groupId?: string): void {
    if (amount > 0)
      this.entry({ type: 'transfer', origin: 'transfer', accountId, toAccountId, amount, groupId });
  }

  event(event: Omit<Draft<'stockEvents'>, 'id' | 'date'>, change: number): void {
    this.seq += 1;
    this.events.push({ id: `s${this.seq}`, seq: this.seq, date: this.date, ...event });
    this.move(event.itemId, change);
  }

  trade(
    type: 'sale' | 'purchase',
    itemId: string,
    count: number,
    units: number,
    accountId: string,
    groupId?: string,
  ): void {
    const [quantity, unitPrice] = [count * ONE, this.money(units)];
    const amount = amountFor(quantity, unitPrice, 3);
    this.entry({
      type,
      categoryId: type === 'sale' ? 'sales' : 'goods',
      itemId,
      quantity,
      unitPrice,
      amount,
      accountId,
      groupId,
    });
    this.move(itemId, type === 'sale' ? -count : count);
    this.owed[accountId] = (this.owed[accountId] ?? 0) + amount;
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
