import { asc, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { addDays } from '@/books/day';
import type { Db } from '../book';
import { actions, undoParts } from '../schema';
import { inParts, isOneOf } from '../sql';
import { TABLE_NAMES, type RecordOf, type TableName } from './tables';
import type { Writer } from './writer';

export type Kept = NonNullable<(typeof actions.$inferSelect)['kept']>;

/** A record as it was before an action; null if the action added it. */
export type Earlier = {
  [Name in TableName]: [table: Name, id: string, before: RecordOf<Name> | null];
}[TableName];

export const KEPT_DAYS = 30;

export async function forgetActions(db: Db, ids: readonly number[]): Promise<void> {
  await db.delete(actions).where(isOneOf(actions.id, ids));
  await db.delete(undoParts).where(isOneOf(undoParts.actionId, ids));
}

/** Stores what undoes this action, and forgets the actions that can no longer be undone. */
export async function keepUndo({ db, changes, today }: Writer, id: number, kept?: Kept): Promise<void> {
  const over = or(isNull(actions.kept), lt(actions.day, addDays(today, -KEPT_DAYS)));
  await db.delete(undoParts).where(sql`actionId in (select id from actions where ${over})`);
  await db.delete(actions).where(over);
  await db.insert(actions).values({ id, day: today, kept });
  const earlier = TABLE_NAMES.flatMap((name) =>
    [...changes[name].values()].map((change) => [name, change.id, change.before]),
  );
  for (const [part, records] of inParts(earlier).entries()) {
    await db.insert(undoParts).values({ actionId: id, part, records: JSON.stringify(records) });
  }
}

export async function earlierRecords(db: Db, actionId: number): Promise<Earlier[]> {
  const parts = await db
    .select()
    .from(undoParts)
    .where(eq(undoParts.actionId, actionId))
    .orderBy(asc(undoParts.part));
  return parts.flatMap(({ records }) => JSON.parse(records) as Earlier[]);
}

/** Whether a recently deleted record, which may yet come back, refers to this account, category or item. */
export async function neededByDeleted({ db, today }: Writer, id: string): Promise<boolean> {
  const [found] = await db.values(sql`select 1 from undoParts join actions on actions.id = actionId
    where kept = 'deleted' and day >= ${addDays(today, -KEPT_DAYS)} and instr(records, ${`Id":${JSON.stringify(id)}`}) limit 1`);
  return found !== undefined;
}
