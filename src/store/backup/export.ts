import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Progress } from '@/books/bytes';
import { sum, toDecimal } from '@/books/money';
import { unitCostOf } from '@/books/stock/movement';
import { toDecimals } from '@/files/backup/decimals';
import { BACKUP_VERSION } from '@/files/backup/records';
import type { Book, Db } from '../book';
import { steadyReader } from '../paging';
import { shelves, state } from '../schema';
import { RECORDS, type TableName } from '../write/tables';

type Row = Record<string, unknown>;

const PAGE = 1000;
/** Further fields of an entry that are left out while they hold what reading would give them anyway. */
const USUAL: Row = {
  toAccountId: null,
  discount: 0,
  origin: 'transaction',
  groupId: null,
  refundOf: null,
  coversSameDay: null,
};

/** Takes the columns that the table really has, so that a database can be copied before it is migrated. */
async function* recordsOf(read: Book['read'], name: TableName, only: SQL = sql`true`): AsyncGenerator<Row[]> {
  const { table, schema } = RECORDS[name];
  const known: Record<string, SQLiteColumn> = getTableColumns(table);
  const names = (
    await read((db) =>
      db.values<[string]>(
        sql`select name from pragma_table_info(${getTableName(table)}) where name <> 'search'`,
      ),
    )
  ).flat();
  const decoded = names.flatMap((column) =>
    known[column] && ['json', 'boolean'].includes(known[column].dataType) ? known[column] : [],
  );
  const list = sql.raw(names.map((column) => `'${column}', "${column}"`).join());
  const convert = toDecimals(schema);
  for (let after = 0; names.length > 0;) {
    // One text for the whole page crosses from SQLite far faster than thousands of values.
    const page = sql`select max(place), '[' || group_concat(record) || ']' from (select rowid as place, json_object(${list}) as record from ${table}
      where rowid > ${after} and ${only} order by rowid limit ${PAGE})`;
    const [[last, text] = []] = await read((db) => db.values<[number | null, string]>(page));
    if (!last || !text) return;
    after = last;
    const rows = JSON.parse(text) as Row[];
    for (const row of rows) {
      for (const column of decoded)
        if (row[column.name] !== null) row[column.name] = column.mapFromDriverValue(row[column.name]);
      convert(row);
    }
    yield rows;
  }
}

async function* movementsOf(read: Book['read']): AsyncGenerator<Row[]> {
  type Moved = [
    itemId: string,
    seq: number,
    step: number,
    date: string,
    delta: number,
    kind: string,
    transactionId: string | null,
  ];
  for (let after: unknown[] = ['', 0, 0]; ;) {
    const page = sql`select json_group_array(json_array(itemId, seq, step, date, delta, kind, id)) from (
      select moved.*, entries.id from movements moved left join entries using (seq)
      where (moved.itemId, moved.seq, step) > (${after[0]}, ${after[1]}, ${after[2]}) and delta <> 0 order by moved.itemId, moved.seq, step limit ${PAGE})`;
    const rows = JSON.parse((await read((db) => db.values<[string]>(page)))[0]?.[0] ?? '[]') as Moved[];
    const last = rows[rows.length - 1];
    if (!last) return;
    after = last;
    yield rows.map(([itemId, seq, step, date, delta, kind, transactionId]) => {
      const reason = kind === 'sale' || kind === 'purchase' ? kind : 'adjustment';
      return {
        id: `${seq}.${step}.${itemId}`.slice(0, 100),
        itemId,
        date,
        delta: toDecimal(delta),
        reason,
        transactionId,
      };
    });
  }
}

async function all(pages: AsyncIterable<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of pages) rows.push(...page);
  return rows;
}

async function shelvesById(db: Db): Promise<Map<unknown, typeof shelves.$inferSelect>> {
  return new Map((await db.select().from(shelves)).map((shelf) => [shelf.itemId, shelf]));
}

/** The text of a backup, in parts. It throws BookChanged rather than hold half of an action. */
export async function* backupText(book: Book, onProgress?: Progress): AsyncGenerator<string> {
  const [{ revision = 0, lastSeq = 0 } = {}] = await book.read((db) =>
    db.select({ revision: state.revision, lastSeq: state.lastSeq }).from(state),
  );
  const read = steadyReader(book, revision);
  let written = 0;
  async function* list(
    key: string,
    pages: AsyncIterable<Row[]> | Row[][],
    adapt?: (row: Row) => void,
  ): AsyncGenerator<string> {
    let comma = '';
    yield `,\n"${key}":[`;
    for await (const page of pages) {
      if (page.length === 0) continue;
      if (adapt) page.forEach(adapt);
      yield `${comma}\n${JSON.stringify(page).slice(1, -1)}`;
      comma = ',';
      onProgress?.(Math.min(0.99, (written += page.length) / (2 * lastSeq + PAGE)));
    }
    yield ']';
  }

  const accounts = await all(recordsOf(read, 'accounts'));
  const wallets = accounts.filter(({ kind }) => kind === 'wallet');
  const walletIds = new Set(wallets.map(({ id }) => id));
  const openingCash = toDecimal(sum(wallets.map(({ opening }) => Math.round(Number(opening) * 1000))));
  const [profile] = await all(recordsOf(read, 'profiles'));
  const plans = await all(recordsOf(read, 'plans'));
  const exportedAt = new Date().toISOString();
  const blank = {
    id: 'plan',
    product: '',
    customers: '',
    place: '',
    competitors: '',
    needs: '',
    updatedAt: exportedAt,
    blank: true,
  };
  const plan = plans.find(({ closedOn }) => closedOn === null) ?? blank;
  const shelfOf = await read(shelvesById);
  function trim(entry: Row): void {
    for (const key in USUAL) if (entry[key] === USUAL[key]) entry[key] = undefined;
  }

  yield JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt,
    profile: { ...profile, openingCash },
    plan,
  }).slice(0, -1);
  yield* list('categories', recordsOf(read, 'categories'));
  yield* list('accounts', [accounts]);
  yield* list('items', recordsOf(read, 'items'), (item) => {
    const shelf = shelfOf.get(item.id);
    Object.assign(item, item.kind === 'service' && { kind: 'stock', service: true });
    Object.assign(
      item,
      shelf && {
        openingCost: item.unitCost,
        unitCost: toDecimal(unitCostOf(shelf)),
        quantity: toDecimal(shelf.quantity),
      },
    );
  });
  yield* list('stockEvents', recordsOf(read, 'stockEvents'));
  yield* list('transactions', recordsOf(read, 'entries', sql`type <> 'transfer'`), (entry) => {
    entry.payment = walletIds.has(entry.accountId) ? 'cash' : 'credit';
    trim(entry);
  });
  yield* list('transfers', recordsOf(read, 'entries', sql`type = 'transfer'`), trim);
  yield* list('movements', movementsOf(read));
  yield* list('startupCosts', recordsOf(read, 'startupCosts', sql`planId = ${plan.id}`));
  yield* list('forecasts', recordsOf(read, 'forecasts', sql`planId = ${plan.id}`));
  yield* list('oldPlans', [plans.filter((other) => other !== plan)]);
  yield* list('oldStartupCosts', recordsOf(read, 'startupCosts', sql`planId <> ${plan.id}`));
  yield* list('oldForecasts', recordsOf(read, 'forecasts', sql`planId <> ${plan.id}`));
  yield* list('memos', recordsOf(read, 'memos'));
  yield '}\n';
}
