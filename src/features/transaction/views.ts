import { isTrade, type Draft } from '@/books/entries/draft';
import { isInLot } from '@/books/records/tag';
import { preferences } from '@/platform/preferences';
import { wayKey } from '@/store/drafts';
import type { ShelfFacts } from '@/store/queries/counter';

/** What stands under the amount: the items, the keypad, a basket's lines, or the parts of a split payment. */
export type View = 'shelf' | 'keys' | 'lines' | 'split';

/** The way in that was last used, and at first the shelf if its items have prices. */
export async function firstView(
  bookName: string,
  draft: Draft,
  shelf: ShelfFacts,
  filled: boolean,
): Promise<View> {
  if (filled) return draft.lines.length > 1 ? 'lines' : 'keys';
  // One item that is bought needs its quantity next, and one that is sold may need its price.
  const needsFigure = draft.lines.some(
    ({ item, amount }) => item && (draft.type === 'purchase' || amount === null),
  );
  if (!isTrade(draft.type) || !shelf.stocked || needsFigure || isInLot(draft)) return 'keys';
  const last = await preferences.get(wayKey(bookName, draft.type)).catch(() => null);
  return last === 'shelf' || (last === null && (shelf.priced || draft.type === 'purchase'))
    ? 'shelf'
    : 'keys';
}

/**
 * After a save. An amount alone came by the keys, and items by the shelf if that was on show: the keys that weigh
 * one of them out do not count. With no priced item to tap, there was no choice to remember.
 */
export function rememberWay(bookName: string, draft: Draft, shelf: ShelfFacts, sawShelf: boolean): void {
  const named = draft.lines.some(({ item }) => item);
  const hadChoice = draft.type === 'sale' ? shelf.priced : draft.type === 'purchase' && shelf.stocked;
  if (named ? sawShelf : hadChoice)
    void preferences.set(wayKey(bookName, draft.type), named ? 'shelf' : 'keys').catch(() => undefined);
}
