import { asc, eq, sql } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import { FORMAT, TABLE_NAMES, type RecordOf, type TableName } from '@/books/records/tables';
import type { Db } from './book';
import { statement, type Param } from './prepared';
import { actions, undoParts } from './schema';
import { inParts, insertRows, isOneOf } from './sql';
import type { Writer } from './writer';

export type Kept = NonNullable<(typeof actions.$inferSelect)['kept']>;

/** A record as it was before an action; null if the action added it. */
export type UndoRecord = {
  [Name in TableName]: [table: Name, id: string, before: RecordOf<Name> | null];
}[TableName];

export const KEPT_DAYS = 30;

export async function forgetActions(db: Db, ids: readonly number[]): Promise<void> {
  await db.delete(actions).where(isOneOf(actions.id, ids));
}

const forgetOver = statement(
  (oldest: Param<Day>) => sql`delete from actions where kept is null or day < ${oldest}`,
);
const addPart = statement(
  (actionId: Param<number>, part: Param<number>, records: Param<string>) =>
    sql`insert into undoParts (actionId, part, records) values (${actionId}, ${part}, ${records})`,
);

/** Stores what undoes this action, and forgets the actions that can no longer be undone. */
export async function storeUndo({ db, changes, today }: Writer, id: number, kept?: Kept): Promise<void> {
  await forgetOver(db, addDays(today, -KEPT_DAYS));
  await insertRows(db, actions, [{ id, day: today, kept: kept ?? null, format: FORMAT }]);
  const earlier = TABLE_NAMES.flatMap((name) =>
    [...changes[name].values()].map((change) => [name, change.id, change.before]),
  );
  await storeUndoRecords(db, id, earlier);
}

export async function storeUndoRecords(db: Db, actionId: number, all: readonly unknown[]): Promise<void> {
  for (const [part, records] of inParts(all).entries())
    await addPart(db, actionId, part, JSON.stringify(records));
}

export async function undoRecords(db: Db, actionId: number): Promise<UndoRecord[]> {
  const parts = await db
    .select()
    .from(undoParts)
    .where(eq(undoParts.actionId, actionId))
    .orderBy(asc(undoParts.part));
  return parts.flatMap(({ records }) => JSON.parse(records) as UndoRecord[]);
}

/** Whether a recently deleted record, which may yet come back, refers to this account, category or item. */
export async function neededByDeleted({ db, today }: Writer, id: string): Promise<boolean> {
  const [found] = await db.values(sql`select 1 from undoParts join actions on actions.id = actionId
    where kept = 'deleted' and day >= ${addDays(today, -KEPT_DAYS)} and instr(records, ${`Id":${JSON.stringify(id)}`}) limit 1`);
  return found !== undefined;
}
