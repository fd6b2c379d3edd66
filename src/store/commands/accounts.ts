import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { compareDays } from '@/books/calendar/day';
import { isRefund, type Entry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { NewRecord } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import { accounts } from '../database/schema';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { entriesWhere } from '../queries/entries';
import { accountsWhere } from '../queries/lookups';
import { askIfNameTaken, type NameOf } from './names';
import { isPromised, moveOrders } from './promisedAccounts';
import { amountCovered } from './writeOffs';

export async function saveAccount(
  writer: Writer,
  account: NewRecord<'accounts'>,
  nameOf: NameOf,
): Promise<void> {
  if (account.openingDate && account.openingDate > writer.today)
    throw new ValidationError('startInFuture', 'openingDate');
  await writer.put('accounts', [account]);
  const change = writer.changes.accounts.get(account.id);
  const alike = and(
    eq(accounts.kind, account.kind),
    or(eq(accounts.search, searchKey(account.name)), isNotNull(accounts.preset)),
  );
  if (change) askIfNameTaken(writer, change, await accountsWhere(writer.db, alike), nameOf);
}

/** An account with entries or an opening balance is part of the figures, so it can only be archived. */
export async function deleteAccount(writer: Writer, id: string): Promise<void> {
  const { opening, preset } = await writer.get('accounts', id);
  const [used] = await writer.db.values(sql`select 1 from postings where accountId = ${id} limit 1`);
  if (
    used ||
    opening !== 0 ||
    preset !== null ||
    (await isPromised(writer, id)) ||
    (await neededByDeleted(writer, id))
  )
    throw new ValidationError('inUse');
  await writer.remove('accounts', [id]);
}

/** Gives entries of one person to another. A write-off was about the first one's debt, so it keeps its amount. */
async function moveEntries(
  writer: Writer,
  moved: readonly Entry[],
  fromId: string,
  toId: string,
): Promise<void> {
  const swap = <Id extends string | null>(id: Id): Id | string => (id === fromId ? toId : id);
  const [kept, pointless]: [Entry[], string[]] = [[], []];
  for (const entry of moved) {
    if (entry.kind === 'transfer') {
      const [accountId, toAccountId] = [swap(entry.accountId), swap(entry.toAccountId)];
      if (accountId === toAccountId) pointless.push(entry.id);
      else kept.push({ ...entry, accountId, toAccountId });
    } else if (entry.kind === 'writeOff') {
      const amount = await amountCovered(writer.db, entry);
      if (amount === 0) pointless.push(entry.id);
      else kept.push({ ...entry, accountId: swap(entry.accountId), amount });
    } else if (entry.kind === 'dispose')
      kept.push({ ...entry, sale: entry.sale && { ...entry.sale, accountId: swap(entry.sale.accountId) } });
    else if ('accountId' in entry) kept.push({ ...entry, accountId: swap(entry.accountId) } as Entry);
  }
  await writer.remove('entries', pointless);
  await writer.put('entries', kept);
}

/** Gives an unnamed debt or payment its person. A refund off that debt goes with it. */
export async function nameEntry(
  writer: Writer,
  entryId: string,
  fromId: string,
  toId: string,
): Promise<void> {
  const entry = await writer.get('entries', entryId);
  const named =
    isRefund(entry) && entry.accountId === null ? await writer.get('entries', entry.originalId) : entry;
  await moveEntries(writer, [named], fromId, toId);
}

/** Makes one person of two. */
export async function mergePeople(writer: Writer, fromId: string, toId: string): Promise<void> {
  const [from, to] = [await writer.get('accounts', fromId), await writer.get('accounts', toId)];
  if (from.kind !== to.kind || fromId === toId) throw new ValidationError('sameAccount');
  const affected = sql`seq in (select seq from postings where accountId = ${fromId}
    union select seq from postings where accountId = ${toId} and role = 'writeOff')`;
  await moveEntries(writer, await entriesWhere(writer.db, affected), fromId, toId);
  await moveOrders(writer, fromId, toId);
  const [openingDate = null] = [from, to]
    .flatMap((each) => (each.opening === 0 ? [] : (each.openingDate ?? writer.profile.startDate)))
    .sort(compareDays);
  await writer.update('accounts', toId, {
    opening: from.opening + to.opening,
    openingDate,
    phone: to.phone || from.phone,
    note: [...new Set([to.note, from.note])].filter(Boolean).join(' · ').slice(0, 200),
    creditLimit: to.creditLimit ?? from.creditLimit,
  });
  if (await neededByDeleted(writer, fromId))
    await writer.update('accounts', fromId, { opening: 0, archived: true });
  else await writer.remove('accounts', [fromId]);
}
