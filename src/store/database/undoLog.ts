import { asc, eq, sql } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import { FORMAT } from '@/books/records/currentFormat';
import { TABLE_NAMES, type RecordState } from '@/books/records/tables';
import { inParts, type Pause } from '@/books/steps';
import { pausing } from '@/platform/pausing';
import type { Db } from './book';
import { statement, type Param } from './prepared';
import { actions, undoParts } from './schema';
import { insertRows } from './sql';
import type { Writer } from './writer';

export type Kept = NonNullable<(typeof actions.$inferSelect)['kept']>;

export const KEPT_DAYS = 30;

/** It stays until it is in the change log, but can no longer be undone. */
export async function releaseAction(db: Db, id: number): Promise<void> {
  await db.update(actions).set({ kept: null }).where(eq(actions.id, id));
}

// The clock may be wrong, so a deletion goes for good only once the book has also been used on as many days.
const forgetOver = statement(
  (logged: Param<number>, oldest: Param<Day>, daysUsed: Param<number>) =>
    sql`delete from actions where id <= ${logged} and (kept is null or day < ${oldest} and daysUsed < ${daysUsed} - ${KEPT_DAYS})`,
);
const addPart = statement(
  (actionId: Param<number>, part: Param<number>, records: Param<string>) =>
    sql`insert into undoParts (actionId, part, records) values (${actionId}, ${part}, ${records})`,
);

/** Stores what undoes this action, and forgets the actions that can no longer be undone. */
export async function storeUndo(
  { db, changes, today }: Writer,
  action: Pick<typeof actions.$inferSelect, 'id' | 'daysUsed' | 'kept'>,
  logged: number,
): Promise<void> {
  const { id, daysUsed } = action;
  await forgetOver(db, Math.min(logged, id), addDays(today, -KEPT_DAYS), daysUsed);
  await insertRows(db, actions, [{ ...action, day: today, format: FORMAT }]);
  const earlier: unknown[] = [];
  for (const name of TABLE_NAMES)
    for (const change of changes[name].values()) earlier.push([name, change.id, change.before]);
  await storeUndoRecords(db, id, earlier);
}

export async function storeUndoRecords(db: Db, actionId: number, all: readonly unknown[]): Promise<void> {
  for (const [part, records] of inParts(all).entries())
    await addPart(db, actionId, part, JSON.stringify(records));
}

export async function undoRecords(db: Db, actionId: number): Promise<RecordState[]> {
  const parts = await db
    .select()
    .from(undoParts)
    .where(eq(undoParts.actionId, actionId))
    .orderBy(asc(undoParts.part));
  const [all, pause]: [RecordState[], Pause] = [[], pausing()];
  for (const { records } of parts) {
    if (all.length > 0) await pause(0);
    all.push(...(JSON.parse(records) as RecordState[]));
  }
  return all;
}

/** Whether a recently deleted record, which may yet come back, refers to this account, category or item. */
export async function neededByDeleted({ db, today }: Writer, id: string): Promise<boolean> {
  const [found] = await db.values(sql`select 1 from undoParts join actions on actions.id = actionId
    where kept = 'deleted' and day >= ${addDays(today, -KEPT_DAYS)} and instr(records, ${`Id":${JSON.stringify(id)}`}) limit 1`);
  return found !== undefined;
}
