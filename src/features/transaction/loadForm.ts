import type { Draft } from '@/books/entries/draft';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import { keptDrafts } from '@/store/drafts';
import { shelfFacts, type ShelfFacts } from '@/store/queries/counter';
import { getAccounts, listCategories, walletsInUse } from '@/store/queries/lookups';
import { withFirst } from '@/ui/Chip';
import { loadDraft, resumeDraft, type Defaults } from './loadDraft';
import { firstView, type View } from './views';

export interface LoadedForm {
  initial: Draft;
  /** It edits an entry that is in the book. */
  saved: boolean;
  /** It was being typed when the app was closed. */
  resumed: boolean;
  categories: readonly Category[];
  /** Those in use and any other that the entry went through, its own first. */
  wallets: readonly Account[];
  shelf: ShelfFacts;
  view: View;
}

const NO_SHELF: ShelfFacts = { stocked: false, priced: false, hasCodes: false };

/** All that the form opens with; null if the entry to edit is gone. A form that would open empty goes on with a kept draft. */
export async function loadForm(
  db: Db,
  params: NonNullable<Routes['TransactionForm']>,
  defaults: Defaults & { bookName: string; inventory: boolean; lent?: boolean },
): Promise<LoadedForm | null> {
  const { draftId, type = defaults.type, ...given } = params;
  const empty = Object.values(given).every((value) => value === undefined);
  // A lent till sells only today, so it leaves alone what the owner began for another day.
  const kept = (empty ? await keptDrafts(db, defaults.bookName) : [])
    .filter(({ date }) => !defaults.lent || date === defaults.today)
    .find((draft) => (draftId === undefined ? draft.type === type : draft.id === draftId));
  const initial = await (kept ? resumeDraft(db, kept) : loadDraft(db, params, defaults));
  if (!initial) return null;
  const shelf = defaults.inventory ? await shelfFacts(db) : NO_SHELF;
  const inUse = await walletsInUse(db);
  const archived = [...new Set([initial.walletId, ...Object.keys(initial.parts)])].filter(
    (id) => !inUse.some((wallet) => wallet.id === id),
  );
  const filled = (kept ?? params.entryId ?? params.againId ?? params.quantity) !== undefined;
  return {
    initial,
    saved: params.entryId !== undefined,
    resumed: kept !== undefined,
    categories: await listCategories(db),
    wallets: withFirst(
      [...inUse, ...(archived.length > 0 ? await getAccounts(db, archived) : [])],
      initial.walletId,
    ),
    shelf,
    view: await firstView(defaults.bookName, initial, shelf, filled),
  };
}
