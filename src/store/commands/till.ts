import type { Day } from '@/books/calendar/day';
import type { Shortfall, SurplusCause } from '@/books/entries/dayTotalFields';
import type { DayTotal, NewEntry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import type { Writer } from '../database/writer';
import { closingsOn } from '../queries/dayTotals';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';

/** What the owner says of one wallet. With no amount, she says nothing of it. */
export interface WalletClosing extends Partial<Pick<DayTotal, 'note' | 'tag'>> {
  id: string;
  accountId: string;
  basis: 'takings' | 'count';
  amount: Thousandths | null;
  nextDay: boolean;
  surplus: SurplusCause | null;
  shortfall: Shortfall['cause'] | null;
  /** The wallet that a shortfall went into. */
  movedTo: string | null;
}

export interface DayClosing {
  date: Day;
  wallets: readonly WalletClosing[];
}

/** Where differences are filed, in the user's language. */
export type DifferenceCategories = Record<'expense' | 'missing' | 'found', PresetCategory>;

/** A count must match whatever is corrected later, so it has a cause for either sign. */
async function shortfallOf(
  writer: Writer,
  { basis, shortfall, movedTo, accountId }: WalletClosing,
  categories: DifferenceCategories,
): Promise<Shortfall | null> {
  const cause = shortfall ?? (basis === 'count' ? 'unknown' : null);
  if (cause === null) return null;
  if (cause === 'tookHome') return { cause, accountId: BUILT_IN.owner };
  if (cause !== 'moved')
    return {
      cause,
      categoryId: await presetCategoryId(writer, categories[cause === 'expense' ? cause : 'missing']),
    };
  if (movedTo === null || movedTo === accountId) throw new ValidationError('sameAccount');
  return { cause, accountId: movedTo };
}

async function surplusOf(
  writer: Writer,
  wallet: WalletClosing,
  categories: DifferenceCategories,
): Promise<Pick<DayTotal, 'surplus' | 'categoryId'>> {
  const surplus = wallet.basis === 'takings' ? 'sales' : (wallet.surplus ?? 'unknown');
  const [saved] = await writer.find('entries', [wallet.id]);
  if (saved?.kind === 'dayTotal' && saved.surplus === surplus)
    return { surplus, categoryId: saved.categoryId };
  const categoryId = await (surplus === 'unknown'
    ? presetCategoryId(writer, categories.found)
    : firstCategoryId(writer, 'sale'));
  return { surplus, categoryId };
}

/**
 * Saves a day's takings and counts. A wallet has one for each day. One that keeps its id keeps its place among the
 * day's entries, and one with a new id takes in all that has been entered so far. A refused amount's field is its
 * wallet's id.
 */
export async function closeDay(
  writer: Writer,
  { wallets, date }: DayClosing,
  categories: DifferenceCategories,
): Promise<void> {
  const given = wallets.filter(({ amount }) => amount !== null);
  if (given.length === 0) throw new ValidationError('nothingToClose', wallets[0]?.accountId);
  const saved = await closingsOn(writer.db, date);
  const superseded = saved.filter(({ accountId }) => wallets.some((each) => each.accountId === accountId));
  const known = await writer.find(
    'entries',
    given.map(({ id }) => id),
  );
  if (superseded.length > 0 && known.some((entry) => entry.date !== date))
    throw new ValidationError('closedAlready', 'date');
  await writer.remove(
    'entries',
    superseded.flatMap(({ id }) => (given.some((each) => each.id === id) ? [] : id)),
  );
  for (const wallet of given) {
    const { id, accountId, basis, amount, note, tag } = wallet;
    if (Number.isNaN(amount)) throw new ValidationError('notANumber', accountId);
    const nextDay = basis === 'count' && wallet.nextDay;
    const entry: NewEntry = {
      ...(await surplusOf(writer, wallet, categories)),
      id,
      date,
      note,
      tag,
      kind: 'dayTotal',
      accountId,
      basis,
      amount: amount as Thousandths,
      nextDay,
      holds: nextDay ? [] : saved.find((each) => each.id === id)?.holds,
      shortfall: await shortfallOf(writer, wallet, categories),
    };
    await writer.put('entries', [entry]);
  }
}
