import { sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { EntryKind, Transaction } from '@/books/entries/entry';
import { settlementOf, type Settlement } from '@/books/figures/settlement';
import { opposite, type Thousandths } from '@/books/numbers/money';
import { asDebt, isDebtAccount, netChange, type DebtChange } from '@/books/postings/debts';
import { flowEnds } from '@/books/postings/flows';
import type { Role } from '@/books/postings/posting';
import { isPerson, type AccountKind } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { ADJUSTS_BALANCE, postings } from '../database/schema';
import { isOneOf, listed } from '../database/sql';
import { getAccount } from './lookups';

type Row = [
  accountId: string,
  kind: AccountKind,
  seq: number,
  date: Day,
  entryKind: EntryKind,
  change: number,
  forgiven: number,
  limit: number | null,
  originalSeq: number | null,
  flow: string,
];

const FORGIVING = sql`role in ('writeOff', 'recovery')`;

function isBetweenDebts(flow: string): boolean {
  return flowEnds(flow).every(isDebtAccount);
}

/**
 * What each entry does to the debts of the people whose postings meet a condition, in date order. A condition on
 * places in entry order reads the table itself, and any other the index by account.
 */
export async function debtChanges(db: Db, condition: SQL): Promise<(DebtChange & { accountId: string })[]> {
  const rows = listed<Row>(
    await db.values(sql`select json_group_array(json_array(accountId, own.kind, own.seq, own.date, entry.kind, change, forgiven,
        iif(entry.kind = 'writeOff', entry.amount, null), (select seq from entries where id = entry.originalId), flow) order by own.date, own.seq)
      from (select accountId, kind, seq, date, flow, min(part), sum(iif(${FORGIVING}, 0, amount)) as change, sum(iif(${FORGIVING}, amount, 0)) as forgiven
        from postings where ${condition} group by seq, +accountId) own
      cross join entries entry on entry.seq = own.seq`),
  );
  return rows.map(
    ([accountId, accountKind, seq, date, kind, change, forgiven, limit, originalSeq, flow]) => ({
      accountId,
      seq,
      date,
      kind,
      limit,
      originalSeq,
      change: asDebt(accountKind, change),
      forgiven: opposite(asDebt(accountKind, forgiven)),
      settles: originalSeq !== null || (kind === 'transfer' && !isBetweenDebts(flow)),
    }),
  );
}

/** The parts of entries that write off these people's debts, or reverse that. `amount` counts the debt's way. */
export async function forgivenParts(
  db: Db,
  accountIds: Iterable<string>,
): Promise<{ accountId: string; seq: number; date: Day; role: Role; amount: Thousandths }[]> {
  const rows = await db.values<[string, AccountKind, number, Day, Role, number]>(
    sql`select accountId, kind, seq, date, role, amount from postings indexed by postingsAdjusted
      where ${ADJUSTS_BALANCE} and ${FORGIVING} and ${isOneOf(postings.accountId, accountIds)} order by seq`,
  );
  return rows.map(([accountId, kind, seq, date, role, amount]) => ({
    accountId,
    seq,
    date,
    role,
    amount: opposite(asDebt(kind, amount)),
  }));
}

/** What has become of a sale or purchase; null if it is not on credit. */
export async function getSettlement(
  db: Db,
  { accountId, date, seq }: Transaction,
): Promise<Settlement | null> {
  const person = await getAccount(db, accountId);
  if (!person || !isPerson(person.kind)) return null;
  const changes = await debtChanges(db, sql`accountId = ${accountId} and (date, seq) >= (${date}, ${seq})`);
  return settlementOf(asDebt(person.kind, person.balance) - netChange(changes), changes);
}

const MAX_ADVANCES = 50;

/** The payments behind a settlement: those that came later, then the latest of those that were paid in advance. */
export async function paymentsFor(
  db: Db,
  { accountId, date, seq }: Transaction,
  settlement: Settlement,
): Promise<Settlement['collections']> {
  const payments = [...settlement.collections];
  let left = settlement.fromAdvance;
  if (left === 0) return payments;
  const earlier = await debtChanges(
    db,
    sql`+accountId = ${accountId} and seq in (select seq from postings where accountId = ${accountId} and role = 'transfer'
      and (date, seq) < (${date}, ${seq}) order by date desc, seq desc limit ${MAX_ADVANCES})`,
  );
  for (const payment of earlier.reverse()) {
    const amount = Math.min(left, -payment.change);
    if (amount > 0) payments.push({ seq: payment.seq, amount });
    left -= Math.max(0, amount);
  }
  return payments;
}
