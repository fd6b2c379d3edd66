import { sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { localDay, type Day } from '@/books/calendar/day';
import { Question, ValidationError, type Answers } from '@/books/errors';
import type { Tally } from '@/books/figures/totals';
import { TABLE_NAMES } from '@/books/records/tables';
import type { Version } from '@/books/safety/copies';
import { askAboutCredit } from '../ledger/creditLimits';
import { derive, rebuild } from '../ledger/derive';
import { getAccounts, type AccountWithBalance } from '../queries/lookups';
import type { Book, Db } from './book';
import { checkBook, checkChanges } from './checks';
import { guardOf } from './guard';
import { prepared, statement, type Param } from './prepared';
import { EXACT_RANGE, profiles, state } from './schema';
import { storeUndo, type Kept } from './undoLog';
import { Writer } from './writer';

export type Command<Result = void> = (writer: Writer) => Promise<Result>;

export interface ActionOptions {
  today?: Day;
  answers?: Answers;
  /** Keeps the action for 30 days. Any other can be undone only until the next one. */
  keep?: Kept;
  /** Called between the parts of a long refold or rebuild. Throwing from it cancels the action. */
  onProgress?: Progress;
  /** The version that a book which is being replaced takes, when it is the same book put back. */
  continues?: Version;
}

export interface Done<Result> {
  result: Result;
  /** What `undo` takes; null if nothing changed, or if the whole book was replaced. */
  actionId: number | null;
  /** The wallets that it took money from and left below zero. */
  overdrawn: AccountWithBalance[];
}

/** So many records make a log of about 2 MB. */
const BULK = 5000;

const readState = prepared((db) => db.select().from(state).leftJoin(profiles, undefined));
const storeState = statement(
  (
    lastSeq: Param<number>,
    revision: Param<number>,
    base: Param<number>,
    turnover: Param<number>,
    lastDay: Param<Day>,
    daysUsed: Param<number>,
  ) =>
    sql`update state set lastSeq = ${lastSeq}, revision = ${revision}, base = ${base}, turnover = ${turnover}, lastDay = ${lastDay}, daysUsed = ${daysUsed}`,
);

async function overdrawnBy(db: Db, { wallets }: Tally): Promise<AccountWithBalance[]> {
  const lowered = [...wallets].flatMap(([id, change]) => (change < 0 ? id : []));
  return lowered.length === 0 ? [] : (await getAccounts(db, lowered)).filter(({ balance }) => balance < 0);
}

/** SQLite's own refusals, as ValidationErrors. Any other error is a failed write. */
function explain(error: unknown): unknown {
  if (error instanceof ValidationError || error instanceof Question || !(error instanceof Error))
    return error;
  const message = `${error.message} ${String(error.cause)}`;
  if (message.includes(`constraint failed: ${EXACT_RANGE}`)) return new ValidationError('tooLarge');
  if (message.includes('FOREIGN KEY constraint failed')) return new ValidationError('brokenLink');
  if (message.includes('UNIQUE constraint failed')) return new ValidationError('duplicate');
  return error;
}

/** One user action: its records, all that is derived from them and what undoes it, in one SQL transaction. */
export async function perform<Result>(
  book: Book,
  command: Command<Result>,
  options: ActionOptions = {},
): Promise<Done<Result>> {
  const { today = localDay(), keep } = options;
  const guard = guardOf(book);
  const answers = { ...options.answers, ...guard?.answers };
  try {
    return await book.transact(async (db, noteBulk) => {
      const [start] = await readState(db);
      if (!start) throw new Error('The book has no state');
      const writer = new Writer(db, today, answers, start.state.lastSeq, start.profiles ?? undefined);
      const result = await command(writer);
      await guard?.check(writer);
      const { replacingAll, lastSeq } = writer;
      if (!replacingAll && TABLE_NAMES.every((name) => writer.changes[name].size === 0))
        return { result, actionId: null, overdrawn: [] };

      if (writer.changes.entries.size > BULK) noteBulk();
      const onProgress: Progress = (done) => {
        if (lastSeq > BULK) noteBulk();
        options.onProgress?.(done);
      };
      const next = start.state.revision + 1;
      const { revision, base } = options.continues ?? {
        revision: next,
        base: replacingAll ? next : start.state.base,
      };
      const daysUsed = start.state.daysUsed + Number(start.state.lastDay !== today);
      await (replacingAll ? checkBook(writer) : checkChanges(writer));
      const tally = await (replacingAll ? rebuild(db, lastSeq, onProgress) : derive(writer, onProgress));
      const turnover = (replacingAll ? 0 : start.state.turnover) + tally.turnover;
      await storeState(db, lastSeq, revision, base, turnover, today, daysUsed);
      if (replacingAll) return { result, actionId: null, overdrawn: [] };
      if (keep === undefined) await askAboutCredit(writer, tally);
      await storeUndo(writer, { id: revision, daysUsed, kept: keep ?? null }, book.logged);
      return { result, actionId: revision, overdrawn: await overdrawnBy(db, tally) };
    });
  } catch (error) {
    throw explain(error);
  }
}
