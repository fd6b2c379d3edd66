import { sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { sum, toDecimal } from '@/books/numbers/money';
import { unitCostOf } from '@/books/stock/movement';
import { BACKUP_VERSION } from '@/files/backup/records';
import type { Book, Db } from '../database/book';
import { consistentReader } from '../database/paging';
import { state, stockLevels } from '../database/schema';
import { entriesOf, PAGE, recordsOf, type Row, type Written } from './pages';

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

async function stockLevelsById(db: Db): Promise<Map<unknown, typeof stockLevels.$inferSelect>> {
  return new Map((await db.select().from(stockLevels)).map((shelf) => [shelf.itemId, shelf]));
}

/** The text of a backup, in parts. It throws BookChanged rather than hold half of an action. */
export async function* backupText(book: Book, onProgress?: Progress): AsyncGenerator<string> {
  const [{ revision = 0, lastSeq = 0 } = {}] = await book.read((db) =>
    db.select({ revision: state.revision, lastSeq: state.lastSeq }).from(state),
  );
  const read = consistentReader(book, revision);
  let written = 0;
  async function* list(
    key: string,
    pages: AsyncIterable<Row[] | Written> | Row[][],
    adapt?: (row: Row) => void,
  ): AsyncGenerator<string> {
    let comma = '';
    yield `,\n"${key}":[`;
    for await (const page of pages) {
      if (page.length === 0) continue;
      if (adapt && Array.isArray(page)) page.forEach(adapt);
      yield `${comma}\n${Array.isArray(page) ? JSON.stringify(page).slice(1, -1) : page.text}`;
      comma = ',';
      onProgress?.(Math.min(0.99, (written += page.length) / (2 * lastSeq + PAGE)));
    }
    yield ']';
  }

  const accounts = await all(recordsOf(read, 'accounts'));
  const wallets = accounts.filter(({ kind }) => kind === 'wallet');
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
  const shelfOf = await read(stockLevelsById);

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
  yield* list('transactions', entriesOf(read, 'transactions'));
  yield* list('transfers', entriesOf(read, 'transfers'));
  yield* list('movements', movementsOf(read));
  yield* list('startupCosts', recordsOf(read, 'startupCosts', sql`planId = ${plan.id}`));
  yield* list('forecasts', recordsOf(read, 'forecasts', sql`planId = ${plan.id}`));
  yield* list('oldPlans', [plans.filter((other) => other !== plan)]);
  yield* list('oldStartupCosts', recordsOf(read, 'startupCosts', sql`planId <> ${plan.id}`));
  yield* list('oldForecasts', recordsOf(read, 'forecasts', sql`planId <> ${plan.id}`));
  yield* list('memos', recordsOf(read, 'memos'));
  yield '}\n';
}
