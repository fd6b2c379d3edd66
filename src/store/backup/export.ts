import { sql, type SQL } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { toDecimal } from '@/books/numbers/money';
import type { TableName } from '@/books/records/tables';
import { unitCostOf } from '@/books/stock/movement';
import { BACKUP_VERSION, WHOLE_TABLES, type ShapedTable } from '@/files/backup/records';
import type { Book } from '../database/book';
import { formatOf } from '../database/migrations/migrate';
import { consistentReader } from '../database/paging';
import { format1Lists } from '../format1/backupLists';
import { getOpeningCash } from '../queries/wallets';
import { entryLists, type List } from './entryLists';
import { PAGE, recordsOf, recordSource, type Row } from './pages';
import { summaryOf } from './summary';

async function all(pages: AsyncIterable<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of pages) rows.push(...page);
  return rows;
}

/** The specification's item has its quantity and its cost as they are now, and knows no services. */
async function itemsOf(read: Book['read'], format: number): Promise<Row[]> {
  const table = sql.raw(format === 1 ? 'shelves' : 'stockLevels');
  const levels = await read((db) =>
    db.values<[string, number, number, number]>(
      sql`select itemId, quantity, costValue, costQuantity from ${table}`,
    ),
  );
  const now = new Map<unknown, Row>(
    levels.map(([id, quantity, costValue, costQuantity]) => [
      id,
      { quantity: toDecimal(quantity), unitCost: toDecimal(unitCostOf({ costValue, costQuantity })) },
    ]),
  );
  return (await all(recordsOf(read, recordSource('items')))).map((item) => ({
    ...item,
    ...(item.kind === 'service' && { kind: 'stock', service: true }),
    openingCost: item.unitCost,
    ...now.get(item.id),
  }));
}

const BLANK_PLAN = {
  id: 'plan',
  product: '',
  customers: '',
  place: '',
  competitors: '',
  needs: '',
  blank: true,
};

interface Options {
  /** The revision that it must be of. */
  only?: number;
  /** It is for this app alone, so what only other readers need is left out, and the transactions are packed. */
  forRestoring?: boolean;
}

/** The text of a backup, in parts, of which some are UTF-8 already. It throws BookChanged rather than hold half of an action. */
export async function* backupText(
  book: Pick<Book, 'read'>,
  onProgress?: Progress,
  { only, forRestoring = false }: Options = {},
): AsyncGenerator<string | Uint8Array> {
  const summary = await book.read(summaryOf);
  const read = consistentReader(book, only ?? summary.revision);
  const format = await read(formatOf);
  const records = (name: TableName, where?: SQL): AsyncGenerator<Row[]> =>
    recordsOf(read, recordSource(name), where);

  const exportedAt = new Date().toISOString();
  const [profile] = await all(records('profiles'));
  const openingCash = toDecimal(await read(getOpeningCash));
  const plans = await all(records('plans'));
  const plan = plans.find(({ closedOn }) => closedOn === null) ?? { ...BLANK_PLAN, updatedAt: exportedAt };
  const [current, old] = [sql`planId = ${plan.id}`, sql`planId <> ${plan.id}`];
  const shaped: Record<ShapedTable, List[]> = {
    profiles: [],
    items: [['items', [await itemsOf(read, format)]]],
    plans: [['oldPlans', [plans.filter((other) => other !== plan)]]],
    startupCosts: [
      ['startupCosts', records('startupCosts', current)],
      ['oldStartupCosts', records('startupCosts', old)],
    ],
    forecasts: [
      ['forecasts', records('forecasts', current)],
      ['oldForecasts', records('forecasts', old)],
    ],
    entries: format === 1 ? format1Lists(read) : entryLists(read, summary, forRestoring),
  };
  const lists = [...WHOLE_TABLES.map((name): List => [name, records(name)]), ...Object.values(shaped).flat()];

  yield JSON.stringify({
    version: BACKUP_VERSION,
    format,
    exportedAt,
    profile: { ...profile, openingCash },
    plan,
  }).slice(0, -1);
  let written = 0;
  for (const [key, pages] of lists) {
    let comma = '';
    yield `,\n"${key}":[`;
    for await (const page of pages) {
      if (page.length === 0) continue;
      yield `${comma}\n`;
      yield Array.isArray(page) ? JSON.stringify(page).slice(1, -1) : page.text;
      comma = ',';
      onProgress?.(Math.min(0.99, (written += page.length) / (2 * summary.lastSeq + PAGE)));
    }
    yield ']';
  }
  yield '}\n';
}
