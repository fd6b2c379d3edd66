import { concatBytes } from '@noble/hashes/utils.js';
import { sql } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { sum } from '@/books/numbers/money';
import type { RecordState, TableName } from '@/books/records/tables';
import {
  readLine,
  replayOf,
  segmentName,
  segmentsAfter,
  segmentsAmong,
  segmentsToKeep,
  textOfLine,
  type LogLine,
  type Replay,
  type Segment,
} from '@/books/safety/changeLog';
import type { Version } from '@/books/safety/copies';
import { inParts, type Pause } from '@/books/steps';
import { vault } from '@/platform/files/vault';
import { pausing } from '@/platform/pausing';
import { preferences } from '@/platform/preferences';
import type { Book, Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { findRecords } from '../database/writer';
import { summaryOf, type Summary } from './summary';

// After every action, what it changed is added to a log outside the database. The newest copy and this log are the book.

/** The latest version that the book reached. It is kept apart from the log, so that a log which lost its end shows it. */
const REACHED_KEY = 'reached';
const MAX_SEGMENT_BYTES = 64 * 1024;
/** So many are written or read without holding the screen. */
const LINE_RECORDS = 500;

/** Nothing is logged while the log is being replayed or removed. */
export const withLog = pLimit(1);

const openSegments = new WeakMap<Book, Version & { bytes: number }>();

const changedIds = statement(
  (after: Param<number>) => sql`select value->>0, json_group_array(distinct value->>1)
    from undoParts, json_each(records) where actionId > ${after} group by 1`,
);

/** The revision after which the undo log has every action. */
const undoneBackTo = statement(
  (after: Param<number>) => sql`select coalesce(max(id), ${after} + 1) - 1 from actions
    where id > ${after} and not exists (select 1 from actions earlier where earlier.id = actions.id - 1)`,
);

/** The lines for the actions after one revision, up to another. */
interface Batch {
  from: number;
  to: number;
  bytes: Uint8Array;
}

/** The undo log names the records that have changed, and keeps an action until it is in this log. */
async function batchAfter(db: Db, logged: number, { revision: to, entries, cash }: Summary): Promise<Batch> {
  const [[known = to] = []] = await undoneBackTo<[number]>(db, logged);
  const changed = (await changedIds<[TableName, string]>(db, logged)).flatMap(([table, list]) =>
    inParts(JSON.parse(list) as string[], LINE_RECORDS).map((ids) => ({ table, ids })),
  );
  const isSmall = sum(changed.map(({ ids }) => ids.length)) <= LINE_RECORDS;
  const parts = isSmall ? [changed] : inParts(changed, 1);
  const head = {
    from: changed.length === 0 ? to : known,
    to,
    time: Date.now(),
    entries,
    cash,
    parts: parts.length,
  };
  const lines: Uint8Array[] = [];
  for (const part of parts) {
    const records: RecordState[] = [];
    for (const { table, ids } of part) {
      const found = new Map((await findRecords(db, table, ids)).map((record) => [record.id, record]));
      for (const id of ids) records.push([table, id, found.get(id) ?? null] as RecordState);
    }
    lines.push(strToU8(textOfLine({ ...head, part: lines.length + 1, records })));
  }
  return { from: head.from, to, bytes: concatBytes(...lines) };
}

/** Adds to the log all that the book has done since the last call. Gives false if some of that was no longer known. */
export function logChanges(book: Book): Promise<boolean> {
  return withLog(async () => {
    const [now, batch] = await book.read(async (db) => {
      const summary = await summaryOf(db);
      book.logged = Math.max(book.logged, summary.base);
      return [
        summary,
        summary.revision > book.logged ? await batchAfter(db, book.logged, summary) : null,
      ] as const;
    });
    if (now.currency === null) return true;
    await preferences.set(REACHED_KEY, segmentName(now)).catch(() => undefined);
    if (!batch) return true;

    const open = openSegments.get(book);
    const segment = open?.base === now.base ? open : { base: now.base, revision: batch.from, bytes: 0 };
    const { bytes } = batch;
    await vault.changes.append(segmentName(segment), bytes);
    const whole = batch.from === book.logged;
    book.logged = batch.to;
    // A full segment is followed at once by an empty one, so that a start never has to read a large one.
    const next = segment.bytes + bytes.length > MAX_SEGMENT_BYTES ? { ...now, bytes: 0 } : null;
    openSegments.set(book, next ?? { ...segment, bytes: segment.bytes + bytes.length });
    if (next) await vault.changes.append(segmentName(next), new Uint8Array());
    return whole;
  });
}

async function linesIn({ name }: Segment): Promise<string[]> {
  const decoder = new TextDecoder();
  const lines = [''];
  for await (const chunk of (await vault.changes.open(name)).chunks())
    lines.push(...(lines.pop() + decoder.decode(chunk, { stream: true })).split('\n'));
  return lines;
}

async function listSegments(): Promise<Segment[]> {
  return segmentsAmong(await vault.changes.list());
}

/** Where the log ends. */
export async function endOfLog(): Promise<Version | undefined> {
  const last = (await listSegments()).pop();
  for (const text of last ? (await linesIn(last)).reverse() : []) {
    const line = readLine(text);
    if (last && line && line.part === line.parts) return { base: last.base, revision: line.to };
  }
  return last;
}

export async function lastReached(): Promise<Version | undefined> {
  return segmentsAmong([{ name: (await preferences.get(REACHED_KEY)) ?? '' }])[0];
}

/** What the log holds after a version. `known` is the latest revision that its book is known to have reached. */
export async function readLog(after: Version, known = 0): Promise<Replay> {
  const [lines, pause]: [LogLine[], Pause] = [[], pausing()];
  const segments = segmentsAfter(await listSegments(), after);
  for (const segment of segments)
    for (const text of await linesIn(segment)) {
      lines.push(...[readLine(text) ?? []].flat());
      await pause(0);
    }
  return replayOf(lines, after.revision, Math.max(known, ...segments.map(({ revision }) => revision)), pause);
}

export function thinLog(copies: readonly Version[], currentBase: number): Promise<void> {
  return withLog(async () => {
    const segments = await listSegments();
    const kept = segmentsToKeep(segments, copies, currentBase);
    for (const segment of segments) if (!kept.includes(segment)) await vault.changes.remove(segment.name);
  });
}

/** Call it within `withLog`. */
export async function removeLog(): Promise<void> {
  await vault.changes.clear();
  await preferences.remove(REACHED_KEY);
}
