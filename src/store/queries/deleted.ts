import { and, desc, eq, gte, isNotNull } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import { statedAmount } from '@/books/entries/amounts';
import { isRefund, type Entry } from '@/books/entries/entry';
import { asOneRow, rowOf, type ListedPart } from '@/books/entries/listed';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import { orderTitle } from '@/books/promises/order';
import { orderOfEntry } from '@/books/promises/orderIds';
import type { Repeat } from '@/books/promises/repeat';
import type { RecordState } from '@/books/records/tables';
import type { Db } from '../database/book';
import { actions, undoParts } from '../database/schema';
import { KEPT_DAYS } from '../database/undoLog';
import { postingsFor } from '../ledger/postings';
import { importSummary, type ImportSummary } from '../sheets/summary';
import { getEntry } from './entries';
import { withNames } from './listedParts';
import { getAccount, getItem, listCategories } from './lookups';

/** What an action took away: an entry, or something that is known by its name. */
type Described =
  | { entry: ListedPart }
  | { imported: ImportSummary | null }
  | { name: string; amount?: Thousandths; event?: Pick<Entry, 'kind' | 'date'> };
export type Deleted = { actionId: number; day: Day } & Described;

/** A deleted entry has no postings, so those that it would have are worked out for the amount that was given. */
async function asListed(db: Db, entry: Entry, deleted: readonly Entry[]): Promise<ListedPart | undefined> {
  const original = isRefund(entry)
    ? ((await getEntry(db, entry.originalId)) ?? deleted.find(({ id }) => id === entry.originalId))
    : undefined;
  const stated = statedAmount(entry);
  const asStated = entry.kind === 'writeOff' || (entry.kind === 'dayTotal' && entry.basis !== 'count');
  const derived = new Map([[entry.seq, asStated ? (stated ?? 0) : 0]]);
  // What it refers to may have gone since, and then it cannot come back either.
  const postings = await postingsFor(db, [entry], () => original, derived).catch((error: unknown) => {
    if (error instanceof ValidationError) return [];
    throw error;
  });
  return (await withNames(db, [rowOf(entry, stated, postings)])).flatMap(asOneRow)[0];
}

function entriesAmong(records: readonly RecordState[]): Entry[] {
  return records
    .flatMap(([table, , record]) => (table === 'entries' && record ? record : []))
    .sort((a, b) => a.seq - b.seq);
}

async function repeatName(db: Db, { name, categoryId, toAccountId }: Repeat): Promise<string> {
  const category = (await listCategories(db)).find(({ id }) => id === categoryId);
  return name || (category?.label ?? (await getAccount(db, toAccountId ?? ''))?.name ?? '');
}

async function describe(
  db: Db,
  removed: readonly RecordState[],
  all: readonly Entry[],
): Promise<Described | undefined> {
  const [first] = entriesAmong(removed);
  for (const [table, , record] of removed) {
    if (table === 'orders' && record) return { name: orderTitle(record), amount: record.price };
    if (table === 'repeats' && record) return { name: await repeatName(db, record), amount: record.amount };
  }
  // An order's lot opens again when its delivery is deleted.
  const ofOrder = first && orderOfEntry(first.id);
  for (const [table, id, record] of removed) {
    if (!record || id === ofOrder || (table === 'items' && first?.kind === 'sale')) continue;
    if (table === 'items' || table === 'accounts' || table === 'tags') return { name: record.name };
    if (table === 'startupCosts' && !first) return { name: record.label, amount: record.amount };
    if (table === 'forecasts') return { name: record.month, amount: record.expectedIncome };
  }
  if (first?.kind === 'shelfValue') return { name: first.date, amount: first.worth, event: first };
  const entry = first && (await asListed(db, first, all));
  if (entry) return { entry };
  return first && 'itemId' in first
    ? { event: first, name: (await getItem(db, first.itemId))?.name ?? '' }
    : undefined;
}

/** What was deleted or imported in the last 30 days, the latest first. `undo` takes any of it back. */
export async function recentlyDeleted(db: Db, today: Day): Promise<Deleted[]> {
  const kept = await db
    .select({ id: actions.id, day: actions.day, why: actions.kept, records: undoParts.records })
    .from(actions)
    .innerJoin(undoParts, and(eq(undoParts.actionId, actions.id), eq(undoParts.part, 0)))
    .where(and(isNotNull(actions.kept), gte(actions.day, addDays(today, -KEPT_DAYS))))
    .orderBy(desc(actions.id));
  const removed = kept.map(({ why, records }) =>
    why === 'imported' ? null : (JSON.parse(records) as RecordState[]),
  );
  const all = entriesAmong(removed.flatMap((records) => records ?? []));
  const described = await Promise.all(
    removed.map(async (records, place): Promise<Described | undefined> =>
      records ? describe(db, records, all) : { imported: await importSummary(db, kept[place]?.id ?? 0) },
    ),
  );
  return kept.flatMap(({ id, day }, place) =>
    described[place] ? { ...described[place], actionId: id, day } : [],
  );
}
