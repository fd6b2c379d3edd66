import { desc, sql } from 'drizzle-orm';
import { statedAmount } from '@/books/entries/amounts';
import type { Entry } from '@/books/entries/entry';
import { asOneRow, type ListedPart } from '@/books/entries/listed';
import { leftToAccount } from '@/books/entries/onAccount';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Account } from '@/books/records/account';
import type { Shift } from '@/books/records/shift';
import { isLastOf } from '@/books/shifts/allowed';
import { letOffIn } from '@/books/shifts/discounts';
import type { Db } from '../database/book';
import { shifts } from '../database/schema';
import { isOneOf } from '../database/sql';
import { findRecords } from '../database/writer';
import { entriesWhere } from './entries';
import { listedParts } from './listedParts';
import { moneyAccounts } from './wallets';

export function latestShifts(db: Db, most: number): Promise<Shift[]> {
  return db.select().from(shifts).orderBy(desc(shifts.afterSeq), desc(shifts.lentAt)).limit(most);
}

/** The sale or collection that can still be undone. */
export async function lastOfShift(db: Db, shiftId: string): Promise<ListedPart | null> {
  const [shift] = await findRecords(db, 'shifts', [shiftId]);
  const [entry] = shift ? await entriesWhere(db, sql`seq = ${shift.lastSeq}`) : [];
  if (!shift || !entry || !isLastOf(shift, entry)) return null;
  return (await listedParts(db, [entry.seq])).flatMap(asOneRow)[0] ?? null;
}

export interface ShiftRow {
  row: ListedPart;
  /** What it adds to each of the shift's figures. */
  sold: Thousandths;
  discounted: Thousandths;
  onCredit: Thousandths;
  collected: Thousandths;
}

interface ShiftWallet {
  wallet: Account;
  /** What it held when the till was lent, and what came in after that. */
  before: Thousandths;
  taken: Thousandths;
}

export interface ShiftSummary {
  shift: Shift;
  /** The newest first. */
  rows: ShiftRow[];
  wallets: ShiftWallet[];
}

/** Worked back from today's balances. Money that is dated after the shift was not in the till yet. */
async function walletsIn(
  db: Db,
  { afterSeq, lastDay }: Shift,
  own: readonly number[],
): Promise<ShiftWallet[]> {
  const wallets: ShiftWallet[] = [];
  for (const wallet of (await moneyAccounts(db)).filter(({ kind }) => kind === 'wallet')) {
    const [[since = 0, taken = 0, ahead = 0] = []] = await db.values<number[]>(sql`
      select total(amount), total(iif(${isOneOf(sql`seq`, own)}, amount, 0)),
        (select total(amount) from postings where accountId = ${wallet.id} and date > ${lastDay} and +seq <= ${afterSeq})
      from postings where seq > ${afterSeq} and +accountId = ${wallet.id}`);
    const before = wallet.balance - since - ahead;
    if (!wallet.archived || before !== 0 || taken !== 0) wallets.push({ wallet, before, taken });
  }
  return wallets;
}

/** What was done while the till was lent, as the books have it now. */
export async function shiftSummary(db: Db, shiftId: string): Promise<ShiftSummary | null> {
  const [shift] = await findRecords(db, 'shifts', [shiftId]);
  if (!shift) return null;
  // After a restore, a later entry can take the place of one that was undone.
  const entries = await entriesWhere(
    db,
    sql`seq > ${shift.afterSeq} and seq <= ${shift.lastSeq} and createdAt <= ${shift.lastAt}`,
  );
  const seqs = entries.map(({ seq }) => seq);
  const parts = await listedParts(db, seqs);
  const wallets = await walletsIn(db, shift, seqs);
  const rowsOf = (entry: Entry, place: number): ShiftRow[] => {
    const sale = entry.kind === 'sale' ? entry : null;
    const amount = statedAmount(entry) ?? 0;
    return asOneRow(parts[place] ?? []).map((row) => ({
      row,
      sold: sale ? amount : 0,
      discounted: sale ? letOffIn(sale, shift.prices) : 0,
      onCredit: sale && row.account.kind === 'customer' ? leftToAccount(sale) : 0,
      collected: entry.kind === 'transfer' ? amount : 0,
    }));
  };
  return { shift, rows: entries.flatMap(rowsOf).reverse(), wallets };
}

export type ShiftFigure = Exclude<keyof ShiftRow, 'row'>;

export function shiftTotal(rows: readonly ShiftRow[], figure: ShiftFigure): Thousandths {
  return sum(rows.map((row) => row[figure]));
}
