import pLimit from 'p-limit';
import { localDay } from '@/books/calendar/day';
import { FORMAT } from '@/books/records/currentFormat';
import type { Copy, Version } from '@/books/safety/copies';
import {
  hasRoomFor,
  isSameVersion,
  snapshotName,
  snapshotsAmong,
  snapshotsToKeep,
  type Snapshot,
} from '@/books/safety/snapshots';
import { using } from '@/platform/database';
import { snapshotFiles } from '@/platform/files/snapshotFiles';
import { vault } from '@/platform/files/vault';
import { dbOn, emptyLog, inTransaction, type Book, type Db } from '../database/book';
import { guardOf } from '../database/guard';
import { formatOf } from '../database/migrations/migrate';
import { actions, state, undoParts } from '../database/schema';
import { getProfile } from '../queries/lookups';
import { listCopies } from './copyList';
import { checkIntegrity } from './integrity';
import { summaryOf } from './summary';

// A snapshot is a short cut for its copy, and nothing depends on it. Whatever goes wrong with one, it is passed over.

/** One snapshot is made, read or moved at a time. */
export const withSnapshots = pLimit(1);

const UNFINISHED = 'unfinished.db';

async function snapshotOf(version: Version): Promise<Snapshot | undefined> {
  return snapshotsAmong(await snapshotFiles.list()).find(
    (snapshot) => snapshot.format === FORMAT && isSameVersion(snapshot, version),
  );
}

function reading<Result>(name: string, query: (db: Db) => Promise<Result>): Promise<Result> {
  return using(snapshotFiles.connect(name), ({ rows }) => query(dbOn(rows)));
}

/** Removes them all, without waiting for any work on one, which then fails. Says whether that made room. */
export async function dropSnapshots(): Promise<boolean> {
  try {
    const { length } = await snapshotFiles.list();
    await snapshotFiles.clear();
    return length > 0;
  } catch {
    return false;
  }
}

/** Leaves only the snapshots of the newest two copies, and none if the storage is short of room. */
async function tidy(): Promise<void> {
  const files = await snapshotFiles.list();
  if (files.length === 0) return;
  const kept = hasRoomFor(0, await vault.freeBytes())
    ? snapshotsToKeep(snapshotsAmong(files), await listCopies(), FORMAT)
    : [];
  for (const { name } of files)
    if (!kept.some((snapshot) => snapshot.name === name)) await snapshotFiles.remove(name);
}

export function tidySnapshots(): Promise<void> {
  return withSnapshots(tidy).catch(() => undefined);
}

async function take(book: Book): Promise<void> {
  const [copy] = await listCopies();
  if (!copy || !isSameVersion(copy, await book.read(summaryOf)) || (await snapshotOf(copy))) return;
  const [[bytes] = []] = await book.read((db) =>
    db.rows('select page_count * page_size from pragma_page_count, pragma_page_size'),
  );
  if (!hasRoomFor(Number(bytes), await vault.freeBytes())) return;
  for (const { name } of await snapshotFiles.list())
    if (name.startsWith(UNFINISHED)) await snapshotFiles.remove(name);
  await snapshotFiles.take(book.file, UNFINISHED);
  const format = await reading(UNFINISHED, async (db) => {
    if (!isSameVersion(copy, await summaryOf(db))) throw new Error('An action has overtaken it');
    // Damage that the book has not yet met would otherwise come back with its snapshot.
    await checkIntegrity({ read: (query) => query(db), fail: () => undefined });
    return formatOf(db);
  });
  const checksum = await snapshotFiles.checksum(UNFINISHED);
  const copyChecksum = await vault.copies.checksum(copy.name);
  await snapshotFiles.rename(UNFINISHED, snapshotName({ ...copy, format, checksum, copyChecksum }));
}

/** Gives the newest copy a snapshot, if the book is still as that copy has it and there is ample room. */
export function takeSnapshot(book: Book): Promise<void> {
  return withSnapshots(() => take(book)).catch(() => undefined);
}

/** Whether a copy has a snapshot, and its file is as it was when that was taken. */
export async function isAsWritten(copy: Copy, known?: Snapshot): Promise<boolean> {
  try {
    const snapshot = known ?? (await snapshotOf(copy));
    return !!snapshot && snapshot.copyChecksum === (await vault.copies.checksum(copy.name));
  } catch {
    return false;
  }
}

export interface CheckedSnapshot {
  snapshot: Snapshot;
  business: string;
  items: number;
}

/** A copy's snapshot, if it has one and every byte is as it was written. */
export function checkSnapshot(copy: Copy): Promise<CheckedSnapshot | undefined> {
  return withSnapshots(async () => {
    const snapshot = await snapshotOf(copy);
    if (!snapshot) return undefined;
    if ((await snapshotFiles.checksum(snapshot.name)) === snapshot.checksum) {
      const [{ entries, cash, items }, profile] = await reading(
        snapshot.name,
        async (db) => [await summaryOf(db), await getProfile(db)] as const,
      );
      if (profile && entries === copy.entries && cash === copy.cash)
        return { snapshot, business: profile.name, items };
    }
    await snapshotFiles.remove(snapshot.name);
    return undefined;
  }).catch(() => undefined);
}

/**
 * Replaces the book with a checked snapshot, and leaves it in the state in which `perform` leaves a replaced book.
 * Gives false if the book is still as it was.
 */
export async function putBackSnapshot(book: Book, { name }: Snapshot, continues?: Version): Promise<boolean> {
  // A guard judges commands, so the restore has to be one.
  if (guardOf(book)) return false;
  return withSnapshots(() =>
    book.replace(async (db, connection) => {
      const [now] = await db.select().from(state);
      if (!now) throw new Error('The book has no state');
      const { revision, base } = continues ?? { revision: now.revision + 1, base: now.revision + 1 };
      const lastDay = localDay();
      const daysUsed = now.daysUsed + Number(now.lastDay !== lastDay);
      await snapshotFiles.putBack(name, connection, async (snapshot) => {
        const next = dbOn(snapshot.rows);
        await inTransaction(snapshot, async () => {
          for (const table of [undoParts, actions]) await next.delete(table);
          await next.update(state).set({ revision, base, lastDay, daysUsed });
        });
        await emptyLog(next);
      });
    }),
  );
}
