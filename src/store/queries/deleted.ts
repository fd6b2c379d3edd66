import { and, desc, eq, gte, isNotNull } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Entry, StockEvent } from '@/books/records/records';
import type { Db } from '../database/book';
import { actions, undoParts } from '../database/schema';
import { KEPT_DAYS, type UndoRecord } from '../database/undoLog';
import { withNames, type ListedEntry } from './entryList';
import { getItem } from './lookups';

/** What an action took away: an entry, or something that is known by its name. */
export type Deleted = { actionId: number; day: Day } & (
  | { entry: ListedEntry }
  | { imported: true }
  | { name: string; amount?: Thousandths; event?: Pick<StockEvent, 'kind' | 'date'> }
);

async function asListed(db: Db, entries: readonly Entry[]): Promise<ListedEntry | undefined> {
  const [first] = [...entries].sort((a, b) => a.seq - b.seq);
  if (!first) return undefined;
  const lines = entries.filter(({ type }) => type === first.type);
  const [entry] = await withNames(db, [
    { ...first, amount: sum(lines.map(({ amount }) => amount)), lines: lines.length },
  ]);
  return entry?.account && entry;
}

async function describe(
  db: Db,
  removed: readonly UndoRecord[],
  actionId: number,
  day: Day,
): Promise<Deleted | undefined> {
  const entries: Entry[] = [];
  let event: StockEvent | undefined;
  for (const [table, , record] of removed) {
    if (!record) continue;
    if (table === 'entries') entries.push(record);
    else if (table === 'stockEvents') event = record;
    else if (table === 'items' || table === 'accounts') return { actionId, day, name: record.name };
    else if (table === 'startupCosts' && entries.length === 0)
      return { actionId, day, name: record.label, amount: record.amount };
    else if (table === 'forecasts')
      return { actionId, day, name: record.month, amount: record.expectedIncome };
  }
  const entry = await asListed(db, entries);
  if (entry) return { actionId, day, entry };
  return event && { actionId, day, event, name: (await getItem(db, event.itemId))?.name ?? '' };
}

/** What was deleted or imported in the last 30 days, the latest first. `undo` takes any of it back. */
export async function recentlyDeleted(db: Db, today: Day): Promise<Deleted[]> {
  const kept = await db
    .select({ id: actions.id, day: actions.day, why: actions.kept, records: undoParts.records })
    .from(actions)
    .innerJoin(undoParts, and(eq(undoParts.actionId, actions.id), eq(undoParts.part, 0)))
    .where(and(isNotNull(actions.kept), gte(actions.day, addDays(today, -KEPT_DAYS))))
    .orderBy(desc(actions.id));
  const described = await Promise.all(
    kept.map(async ({ id, day, why, records }): Promise<Deleted | undefined> =>
      why === 'imported'
        ? { actionId: id, day, imported: true }
        : describe(db, JSON.parse(records) as UndoRecord[], id, day),
    ),
  );
  return described.filter((deleted) => deleted !== undefined);
}
