import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Tally } from '@/books/figures/totals';
import { isDebtAccount } from '@/books/postings/debts';
import type { EntryPosting } from '@/books/postings/posting';
import { orderOfEntry } from '@/books/promises/orderIds';
import { repeatOfEntry } from '@/books/promises/repeat';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { ADJUSTS_BALANCE } from '../database/schema';
import { each } from '../database/sql';
import type { Writer } from '../database/writer';
import { dayTotalsSince } from '../queries/dayTotals';
import { getAccounts } from '../queries/lookups';
import { changedClosings } from './closings';
import { askAboutLateEntries, changedDayClosings, TouchedWallets } from './dayClosings';
import { changedDayTotals } from './dayTotals';
import { applyDeposits } from './orders';
import { repost } from './postings';
import { storeTally } from './tally';
import { changedWriteOffs, type Earliest } from './writeOffs';

// The parts of entries whose amounts follow from other entries: day totals, write-offs, savings groups' gains, and the
// deposits that a delivery uses.

/** Where an action has changed the postings. */
export class Touched {
  readonly saleDays = new Set<Day>();
  readonly accounts = new Map<string, Earliest>();
  readonly wallets = new TouchedWallets();
  readonly goneAccounts = new Set<string>();
  readonly orders = new Set<string>();
  readonly repeats = new Set<string>();

  /** Notes the order or repeating payment that an entry belongs to. */
  addEntry({ id }: { id: string }): void {
    const orderId = orderOfEntry(id);
    const repeatId = repeatOfEntry(id);
    if (orderId !== undefined) this.orders.add(orderId);
    if (repeatId !== undefined) this.repeats.add(repeatId);
  }

  add(changed: readonly EntryPosting[]): void {
    for (const posting of changed) {
      const { kind, accountId } = posting;
      if (kind === 'sale') this.saleDays.add(posting.date);
      else if (accountId !== null && kind === 'deposits') this.orders.add(accountId);
      else if (accountId !== null && kind === 'wallet') this.wallets.add(accountId, posting);
      else if (accountId !== null && isDebtAccount(kind)) this.account(accountId, posting);
    }
  }

  account(id: string, { seq, date }: Earliest): void {
    const known = this.accounts.get(id) ?? { seq, date };
    this.accounts.set(id, { seq: Math.min(seq, known.seq), date: date < known.date ? date : known.date });
  }
}

const adjustedAmong = statement(
  (ids: Param<Iterable<string>>) => sql`select value from ${each(ids)}
    where exists (select 1 from postings indexed by postingsAdjusted where accountId = value and ${ADJUSTS_BALANCE})`,
);

/** Works out again the derived parts that these changes may bear on, and posts those that differ. */
export async function updateDerivedParts(
  db: Db,
  touched: Touched,
  lastSeq: number,
  tally: Tally,
  writer?: Writer,
): Promise<void> {
  if (touched.orders.size > 0) touched.add(await applyDeposits(db, touched.orders, tally));
  const stored = await dayTotalsSince(db, touched.wallets.firstDay(touched.saleDays));
  // A total of all sales can be on credit, so it goes before the debts, and is among what a wallet took in.
  touched.add(await repost(db, await changedDayTotals(db, stored, touched.saleDays), tally));
  const closings = stored.filter(({ basis }) => basis !== 'allSales');
  if (writer) await askAboutLateEntries(writer, closings);
  await repost(db, await changedDayClosings(db, closings, touched.wallets, tally), tally);

  const ids =
    touched.accounts.size === 0 ? [] : (await adjustedAmong<[string]>(db, touched.accounts.keys())).flat();
  if (ids.length === 0) return;

  await storeTally(db, tally);
  for (const account of await getAccounts(db, ids)) {
    const earliest = touched.accounts.get(account.id) as Earliest;
    const changed =
      account.kind === 'savings'
        ? await changedClosings(db, account)
        : await changedWriteOffs(db, account, earliest, lastSeq);
    await repost(db, new Map(changed), tally);
  }
}
