import { and, eq, or, sql } from 'drizzle-orm';
import { compareDays } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import type { Entry } from '@/books/records/records';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Draft } from '../database/tables';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getEntryGroup } from '../queries/lookups';

export async function saveAccount(writer: Writer, account: Draft<'accounts'>): Promise<void> {
  if (account.openingDate && account.openingDate > writer.today)
    throw new ValidationError('startInFuture', 'openingDate');
  await writer.put('accounts', [account]);
}

/** An account with entries or an opening balance is part of the figures, so it can only be archived. */
export async function deleteAccount(writer: Writer, id: string): Promise<void> {
  const { opening, preset } = await writer.get('accounts', id);
  const [[used] = []] = await writer.db.values<[number]>(
    sql`select exists (select 1 from entries where accountId = ${id}) or exists (select 1 from entries where toAccountId = ${id})`,
  );
  if (used || opening !== 0 || preset !== null || (await neededByDeleted(writer, id)))
    throw new ValidationError('inUse');
  await writer.remove('accounts', [id]);
}

async function moveEntries(
  writer: Writer,
  moved: readonly Entry[],
  fromId: string,
  toId: string,
): Promise<void> {
  const swap = <Id extends string | null>(id: Id): Id | string => (id === fromId ? toId : id);
  const swapped = moved.map((entry) => ({
    ...entry,
    accountId: swap(entry.accountId),
    toAccountId: swap(entry.toAccountId),
  }));
  await writer.remove(
    'entries',
    swapped.flatMap((entry) => (entry.accountId === entry.toAccountId ? entry.id : [])),
  );
  await writer.put(
    'entries',
    swapped.filter((entry) => entry.accountId !== entry.toAccountId),
  );
}

/** Gives an unnamed debt or payment its person, with its basket, part payment and refunds. */
export async function nameEntry(
  writer: Writer,
  entryId: string,
  fromId: string,
  toId: string,
): Promise<void> {
  const group = await getEntryGroup(writer.db, entryId);
  const refunds = await writer.db
    .select()
    .from(entries)
    .where(
      and(
        isOneOf(
          entries.refundOf,
          group.map(({ id }) => id),
        ),
        eq(entries.accountId, fromId),
      ),
    );
  await moveEntries(writer, [...group, ...refunds], fromId, toId);
}

/** Makes one person of two. */
export async function mergePeople(writer: Writer, fromId: string, toId: string): Promise<void> {
  const [from, to] = [await writer.get('accounts', fromId), await writer.get('accounts', toId)];
  if (from.kind !== to.kind || fromId === toId) throw new ValidationError('sameAccount');
  await moveEntries(
    writer,
    await writer.db
      .select()
      .from(entries)
      .where(or(eq(entries.accountId, fromId), eq(entries.toAccountId, fromId))),
    fromId,
    toId,
  );
  const [openingDate = null] = [from, to]
    .flatMap((each) => (each.opening === 0 ? [] : (each.openingDate ?? writer.profile.startDate)))
    .sort(compareDays);
  await writer.update('accounts', toId, { opening: from.opening + to.opening, openingDate });
  if (await neededByDeleted(writer, fromId))
    await writer.update('accounts', fromId, { opening: 0, archived: true });
  else await writer.remove('accounts', [fromId]);
}
