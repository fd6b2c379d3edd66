import { sql } from 'drizzle-orm';
import { newId } from '@/books/records/id';
import { TRANSACTION_TYPES } from '@/books/records/kinds';
import { TABLE_NAMES } from '@/books/records/tables';
import { unitCostOf } from '@/books/stock/movement';
import { deleteEntry } from '@/store/commands/entries';
import { editItem } from '@/store/commands/itemCorrections';
import { recordRefund } from '@/store/commands/refunds';
import { setUpBook } from '@/store/commands/setUp';
import { recordShelfValue } from '@/store/commands/shelfValue';
import { closeDay } from '@/store/commands/till';
import { recordDayTotal, recordTransaction } from '@/store/commands/transactions';
import { recordTransfer } from '@/store/commands/transfers';
import { recordWriteOff } from '@/store/commands/writeOffs';
import { openBook, type Book } from '@/store/database/book';
import { perform, type ActionOptions, type Command } from '@/store/database/perform';
import { state } from '@/store/database/schema';
import { rebuild } from '@/store/ledger/derive';
import { homeFigures } from '@/store/queries/home';
import { getAccount, getItem } from '@/store/queries/lookups';

/** A plain decimal as thousandths. */
export const k = (value: number) => Math.round(value * 1000);
const maybe = (value?: number) => (value === undefined ? null : k(value));

const DERIVED = [
  'postings',
  'entryItems',
  'totals',
  'balances',
  'movements',
  'stockLevels',
  'dayNotes',
  'dues',
  'dueTotals',
  'unpaidRepeats',
];

async function rowsOf(db, tables: string[]) {
  const rows = {};
  for (const table of tables) {
    const [[columns]] = await db.rows(`select count(*) from pragma_table_info('${table}')`);
    const order = [1, 2, 3, 4].slice(0, columns).join();
    rows[table] = await db.rows(`select * from ${table} order by ${order}`);
  }
  return rows;
}

/** A category that the app files under, as a screen would give it. */
export const preset = (type, name: string) => ({ type, preset: name, label: name });

export const DIFFERENCES = {
  expense: preset('expense', 'otherCosts'),
  missing: preset('otherOutflow', 'moneyMissing'),
  found: preset('otherIncome', 'moneyFound'),
};

/** A book on real SQLite, with shorthand in plain decimals. Each type's category has the type as its id. */
export class TestBook {
  constructor(
    readonly book: Book,
    public today: string,
  ) {}

  act<Result>(command: Command<Result>, options: ActionOptions = {}) {
    return perform(this.book, command, { today: this.today, ...options });
  }

  read<Values extends unknown[], Result>(
    query: (db, ...values: Values) => Promise<Result>,
    ...values: Values
  ) {
    return this.book.read((db) => query(db, ...values));
  }

  home() {
    return this.read(homeFigures, this.today);
  }

  async account(id: string, kind, opening = 0) {
    await this.act((writer) => writer.put('accounts', [{ id, kind, name: id, opening: k(opening) }]));
  }

  async item(id: string, { quantity = 0, unitCost = 0, ...rest }: Record<string, any> = {}) {
    await this.act(async (writer) => {
      await writer.put('items', [{ id, name: id, kind: 'stock', unitCost: k(unitCost), ...rest }]);
      const date = writer.profile.startDate;
      if (quantity)
        await writer.put('entries', [
          { id: newId(), kind: 'opening', itemId: id, date, quantity: k(quantity) },
        ]);
    });
  }

  /** Saves a transaction, or edits it if the id is given again. Gives its id. */
  async record(
    type,
    amount: number,
    {
      id = newId(),
      date = this.today,
      account = 'cash',
      item,
      quantity,
      note,
      payments,
      tag,
      category = type,
      ...answers
    }: Record<string, any> = {},
  ) {
    const lines = [{ id, amount: k(amount), itemId: item, quantity: maybe(quantity) }];
    await this.act(
      (writer) =>
        recordTransaction(writer, {
          id,
          kind: type,
          date,
          categoryId: category,
          tag,
          accountId: account,
          note,
          lines,
          payments,
        }),
      { answers },
    );
    return id;
  }

  /** Moves money, or writes off a debt; or edits that, if the id is given again. Gives its id. */
  async transfer(
    from: string,
    to: string,
    amount: number,
    { id = newId(), date = this.today, cost, closing, note, ...answers }: Record<string, any> = {},
  ) {
    const entry = { id, date, note, amount: k(amount) };
    const more = {
      cost: { amount: k(cost ?? 0), category: preset('expense', 'interest') },
      closing: closing ? preset('otherIncome', 'savingsGain') : undefined,
    };
    await this.act(
      (writer) =>
        to === 'writtenOff' || from === 'letOff'
          ? recordWriteOff(writer, { ...entry, accountId: from === 'letOff' ? to : from })
          : recordTransfer(writer, { ...entry, ...more, accountId: from, toAccountId: to }),
      { answers },
    );
    return id;
  }

  /** Takes back some of a sale or purchase of one line. With no account, it goes the way that the original went. */
  async refund(
    originalId: string,
    amount: number,
    { id = newId(), date = this.today, quantity, account = null, ...rest }: Record<string, any> = {},
  ) {
    await this.act(async (writer) => {
      const type = (await writer.get('entries', originalId)).kind === 'sale' ? 'otherOutflow' : 'otherIncome';
      const refund = {
        id,
        date,
        originalId,
        lineId: originalId,
        amount: k(amount),
        quantity: maybe(quantity),
        accountId: account,
        ...rest,
      };
      await recordRefund(
        writer,
        refund,
        preset(type, type === 'otherOutflow' ? 'refunds' : 'supplierReturns'),
      );
    });
    return id;
  }

  async dayTotal(amount: number, { id = newId(), date = this.today, account = 'cash' } = {}) {
    await this.act((writer) =>
      recordDayTotal(writer, { id, date, amount: k(amount), accountId: account, categoryId: 'sale' }),
    );
    return id;
  }

  /** Closes a day, with each wallet's `takings` or `count`. */
  close(given: Record<string, any>, date = this.today) {
    const wallets = Object.entries(given).map(([accountId, { takings, count, ...rest }]) => ({
      ...{ id: newId(), accountId, nextDay: false, surplus: null, shortfall: null, movedTo: null, ...rest },
      basis: count === undefined ? 'takings' : 'count',
      amount: maybe(takings ?? count),
    }));
    return this.act((writer) => closeDay(writer, { date, wallets }, DIFFERENCES));
  }

  /** Adds a lot or an activity. Gives what its entries carry. */
  async tag(id: string, kind, units?: number) {
    await this.act((writer) => writer.put('tags', [{ id, kind, name: id, units: maybe(units) }]));
    return { tagId: id, kind };
  }

  /** Says what the shelf is worth. Gives the entry's id. */
  async shelfWorth(worth: number, date = this.today) {
    const id = newId();
    await this.act((writer) => recordShelfValue(writer, { id, date, worth: k(worth) }));
    return id;
  }

  /** Edits an item as its form would. Its further fields are in thousandths. */
  editItem(id: string, { quantity, unitCost, answers, ...rest }: Record<string, any>) {
    return this.act(
      async (writer) => {
        const item = await getItem(writer.db, id);
        await editItem(
          writer,
          { ...item, ...rest, unitCost: maybe(unitCost) ?? unitCostOf(item) },
          maybe(quantity) ?? item.quantity,
        );
      },
      { answers },
    );
  }

  async balance(id: string) {
    return (await this.read(getAccount, id))!.balance / 1000;
  }

  /** Saves a stock entry. Its further fields are in thousandths. */
  async event(kind, itemId: string, quantity: number, { answers, ...rest }: Record<string, any> = {}) {
    const id = newId();
    await this.act(
      (writer) =>
        writer.put('entries', [{ id, kind, itemId, date: this.today, quantity: k(quantity), ...rest }]),
      { answers },
    );
    return id;
  }

  remove(id: string, answers = {}) {
    return this.act((writer) => deleteEntry(writer, id), { keep: 'deleted', answers });
  }

  async shelf(id: string) {
    const { quantity, value } = (await this.read(getItem, id))!;
    return { quantity: quantity / 1000, value: value / 1000 };
  }

  /** Every record, and all that is derived from them. */
  contents() {
    return this.book.read((db) => rowsOf(db, [...TABLE_NAMES, ...DERIVED]));
  }

  derived() {
    return this.book.read((db) => rowsOf(db, DERIVED));
  }

  /** The running totals, and the same worked out again from the records. The book is left as it was. */
  keptAndRebuilt() {
    return this.book.read(async (db) => {
      const [{ lastSeq, turnover }] = await db.select().from(state);
      const kept = { turnover, ...(await rowsOf(db, DERIVED)) };
      await db.run(sql`begin`);
      const rebuilt = { turnover: (await rebuild(db, lastSeq)).turnover, ...(await rowsOf(db, DERIVED)) };
      await db.run(sql`rollback`);
      return { kept, rebuilt };
    });
  }
}

export async function newBook({
  currency = 'USD',
  openingCash = 100,
  startDate = '2026-01-01',
  today = '2026-03-31',
} = {}) {
  const shop = new TestBook(await openBook(newId()), today);
  const modules = { accounting: true, inventory: true, plan: true };
  await shop.act((writer) =>
    setUpBook(writer, {
      profile: {
        id: 'profile',
        name: 'Corner Shop',
        activityType: 'shop',
        currency,
        startDate,
        language: 'en',
        modules,
      },
      openingCash: k(openingCash),
      categories: TRANSACTION_TYPES.map((type) => ({ id: type, type, label: type, order: 0 })),
    }),
  );
  return shop;
}
