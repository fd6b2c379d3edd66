import { sql } from 'drizzle-orm';
import { LAST_DAY, type Day } from '@/books/calendar/day';
import { opposite, totalOf, type Thousandths } from '@/books/numbers/money';
import { asDebt, netChange, type DebtChange } from '@/books/postings/debts';
import { amountsForgiven } from '@/books/postings/writeOffs';
import type { Db } from '../database/book';
import { debtChanges, forgivenParts } from '../queries/debtChanges';
import type { AccountWithBalance } from '../queries/lookups';

/** The earliest place in entry order, and the earliest day, at which an account has changed. */
export interface Earliest {
  seq: number;
  date: Day;
}

/** Past this many entries, an account's index is the shorter way to its postings. */
const RECENT = 2000;

/** The write-offs and reversals of a person whose amounts have changed, each with the new one. */
export async function changedWriteOffs(
  db: Db,
  person: AccountWithBalance,
  changed: Earliest,
  lastSeq: number,
): Promise<[seq: number, derived: Thousandths][]> {
  const forgiven = await forgivenParts(db, [person.id]);
  const writeOffsAfter = (day: Day): number[] =>
    forgiven.flatMap(({ role, date, seq }) => (role === 'writeOff' && date > day ? seq : []));

  // Nothing before the first write-off is derived. A late entry reaches back to the write-offs that are dated after it,
  // and a refund to its original, and what lies between may reach further.
  let from = Math.min(Math.max(changed.seq, forgiven[0]?.seq ?? 0), ...writeOffsAfter(changed.date));
  let changes: DebtChange[];
  for (;;) {
    const account = lastSeq - from < RECENT ? sql`+accountId` : sql`accountId`;
    changes = await debtChanges(db, sql`seq >= ${from} and ${account} = ${person.id}`);
    const reach = changes.reduce(
      (least, { originalSeq }) => Math.min(least, originalSeq ?? least),
      Math.min(from, ...writeOffsAfter(changes[0]?.date ?? LAST_DAY)),
    );
    if (!forgiven.some(({ seq }) => seq >= reach && seq < from)) break;
    from = reach;
  }

  const start = {
    owed: asDebt(person.kind, person.balance) - netChange(changes),
    writtenOff: totalOf(forgiven.filter(({ seq }) => seq < from)),
  };
  const amounts = amountsForgiven(
    start,
    [...changes].sort((a, b) => a.seq - b.seq),
  );
  return changes.flatMap(({ seq, forgiven: posted }) => {
    const amount = amounts.get(seq) ?? 0;
    return amount === posted ? [] : [[seq, asDebt(person.kind, opposite(amount))]];
  });
}
