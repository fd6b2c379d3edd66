import { sql } from 'drizzle-orm';
import { newId } from '@/books/records/id';
import { TRANSACTION_TYPES } from '@/books/records/kinds';
import { deleteEntry } from '@/store/commands/entries';
import { setUpBook } from '@/store/commands/setUp';
import { recordTransaction } from '@/store/commands/transactions';
import { openBook, type Book } from '@/store/database/book';
import { perform, type ActionOptions, type Command } from '@/store/database/perform';
import { state } from '@/store/database/schema';
import { TABLE_NAMES } from '@/store/database/tables';
import { rebuild } from '@/store/ledger/derive';
import { homeFigures } from '@/store/queries/home';
import { getItem } from '@/store/queries/lookups';

/** A plain decimal as thousandths. */
export const k = (value: number) => Math.round(value * 1000);
const maybe = (value?: number) => (value === undefined ? null : k(value));

const DERIVED = ['totals', 'balances', 'movements', 'stockLevels', 'dayNotes'];

async function rowsOf(db, tables: string[]) {
  const rows = {};
  for (const table of tables)
    rows[table] = await db.values(
      sql.raw(
        `select * from ${table} order by 1, 2${table === 'memos' || table === 'dayNotes' ? '' : ', 3'}${table === 'totals' ? ', 4' : ''}`,
      ),
    );
  return rows;
}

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
        await writer.put('stockEvents', [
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
      ...answers
    }: Record<string, any> = {},
  ) {
    const lines = [{ id, amount: k(amount), itemId: item, quantity: maybe(quantity) }];
    await this.act(
      (writer) =>
        recordTransaction(writer, { id, type, date, categoryId: type, accountId: account, note, lines }),
      { answers },
    );
    return id;
  }

  async transfer(from: string, to: string, amount: number, date = this.today) {
    const id = newId();
    await this.act((writer) =>
      writer.put('entries', [
        {
          id,
          type: 'transfer',
          origin: 'transfer',
          date,
          amount: k(amount),
          accountId: from,
          toAccountId: to,
        },
      ]),
    );
    return id;
  }

  /** Saves a stock event. Its further fields are in thousandths. */
  async event(kind, itemId: string, quantity: number, { answers, ...rest }: Record<string, any> = {}) {
    const id = newId();
    await this.act(
      (writer) =>
        writer.put('stockEvents', [{ id, kind, itemId, date: this.today, quantity: k(quantity), ...rest }]),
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

  /** The running totals, and the same worked out again from the records. The book is left as it was. */
  keptAndRebuilt() {
    return this.book.read(async (db) => {
      const [{ lastSeq, turnover }] = await db.select().from(state);
      const kept = { turnover, ...(await rowsOf(db, DERIVED)) };
      await db.run(sql`begin`);
      const rebuilt = { turnover: await rebuild(db, lastSeq), ...(await rowsOf(db, DERIVED)) };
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
