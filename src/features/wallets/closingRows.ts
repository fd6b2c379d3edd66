import type { Day } from '@/books/calendar/day';
import { compareWithBooks, movedTo, type Compared, type Recorded } from '@/books/postings/dayClosing';
import type { WalletClosing } from '@/store/commands/till';
import type { Db } from '@/store/database/book';
import { lastBasisOf, recordedIn } from '@/store/queries/dayClosing';
import { closingsOn, type StoredTotal } from '@/store/queries/dayTotals';
import { getAccounts, walletsInUse, type AccountWithBalance } from '@/store/queries/lookups';

// What the evening's form shows for each wallet: what is saved, with what has been typed laid over it.

export interface WalletDay {
  wallet: AccountWithBalance;
  lastBasis: WalletClosing['basis'];
  /** With all that has been entered so far. */
  recorded: Recorded;
  /** The day's closing, and what the books had when it was made. */
  saved?: StoredTotal & { recorded: Recorded };
}

export interface DayToClose {
  date: Day;
  nextDay: boolean;
  /** A closing that is being corrected, as it is stored. */
  edited?: StoredTotal;
}

export async function walletsOnDay(
  db: Db,
  { date, nextDay, edited }: DayToClose,
): Promise<{ date: Day; nextDay: boolean; wallets: WalletDay[] }> {
  const closings = await closingsOn(db, date);
  if (edited && edited.date !== date) closings.push({ ...edited, date, nextDay, holds: [] });
  const ids = [
    ...(await walletsInUse(db)).map(({ id }) => id),
    ...closings.map(({ accountId }) => accountId),
  ];
  const wallets: WalletDay[] = [];
  for (const wallet of await getAccounts(db, ids)) {
    const closing = closings.filter(({ accountId }) => accountId === wallet.id).pop();
    const saved = closing && { ...closing, recorded: await recordedIn(db, closing) };
    // Its difference moves with it to the later day.
    if (saved && saved.id === edited?.id && edited.date < date) saved.recorded.balance -= edited.posted;
    const recorded = await recordedIn(db, { accountId: wallet.id, date, nextDay, seq: Infinity, holds: [] });
    wallets.push({ wallet, saved, recorded, lastBasis: await lastBasisOf(db, wallet.id) });
  }
  return { date, nextDay, wallets };
}

export type Typed = Partial<Pick<WalletClosing, 'basis' | 'amount' | 'surplus' | 'shortfall' | 'movedTo'>>;

export interface ClosingRow extends Omit<WalletClosing, 'id'>, Compared {
  wallet: AccountWithBalance;
  recorded: Recorded;
  /** The saved closing that it corrects. A figure that is typed afresh has none. */
  id?: string;
}

/** Only a cause for the side that the difference is on was ever the owner's own word. */
function asTyped({ basis, amount, surplus, shortfall, posted }: StoredTotal): Typed {
  return {
    basis: basis === 'count' ? basis : 'takings',
    amount,
    surplus: posted > 0 ? surplus : null,
    shortfall: posted < 0 ? (shortfall?.cause ?? null) : null,
    movedTo: posted < 0 ? movedTo({ shortfall }) : null,
  };
}

export function closingRows(
  { wallets, nextDay }: { wallets: readonly WalletDay[]; nextDay: boolean },
  typed: Readonly<Record<string, Typed>>,
  editedId?: string,
): ClosingRow[] {
  const stated = wallets.map(({ wallet, saved, recorded, lastBasis }) => {
    const blank = { basis: lastBasis, amount: null, surplus: null, shortfall: null, movedTo: null };
    const values = { ...blank, ...(saved && asTyped(saved)), ...typed[wallet.id] };
    const same = saved?.id === editedId || (saved?.amount === values.amount && saved.basis === values.basis);
    const kept = same ? saved : undefined;
    return {
      ...values,
      wallet,
      id: kept?.id,
      accountId: wallet.id,
      note: saved?.note,
      tag: saved?.tag,
      nextDay: kept?.basis === 'count' ? kept.nextDay : nextDay,
      recorded: kept?.recorded ?? recorded,
      // The form shows a shortfall in order to ask for its cause.
      hasCause: true,
    };
  });
  const readable = stated.map((row) => (Number.isNaN(row.amount) ? { ...row, amount: null } : row));
  return compareWithBooks(readable).map((row, place) => {
    const [short, over] = [row.difference < 0, row.difference > 0];
    return {
      ...row,
      amount: stated[place]?.amount ?? null,
      surplus: over ? (row.surplus ?? 'sales') : null,
      shortfall: short ? row.shortfall : null,
      movedTo: short ? row.movedTo : null,
    };
  });
}
