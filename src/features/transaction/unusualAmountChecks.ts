import { discountOf, draftTotal, subtotalOf, type Draft } from '@/books/entries/draft';
import { faultOf, toLine, type DraftLine } from '@/books/entries/draftLine';
import { looksLikeSlippedTotal } from '@/books/entries/unusualAmounts';
import { currentTranslator } from '@/i18n/useTranslator';
import type { Book } from '@/store/database/book';
import { usualForLine } from '@/store/queries/recent';
import { confirmAmount } from '@/widgets/confirmAmount';

const lineKey = ({ id, amount, quantity, inPacks }: DraftLine): string =>
  [id, amount, quantity, inPacks].join();
const totalKey = (draft: Draft): string => [draft.id, draftTotal(draft)].join();

/** What `amountsAreMeant` need not ask about in a draft that is in the books. */
export function acceptedIn(draft: Draft): string[] {
  return [totalKey(draft), ...draft.lines.map(lineKey)];
}

/** Asks about each amount that looks like a slipped zero. `accepted` holds those that need no asking again. */
export async function amountsAreMeant(
  book: Book,
  draft: Draft,
  categoryId: string,
  accepted: Set<string>,
): Promise<boolean> {
  const alike = { kind: draft.type, categoryId } as const;
  for (const line of draft.lines) {
    if (faultOf(line) || accepted.has(lineKey(line))) continue;
    const given = toLine(line);
    const usual = await book.read((db) => usualForLine(db, alike, given, currentTranslator().digits));
    // A little of what is weighed out is no slip.
    const odd = usual !== null && !(line.byAmount && given.amount < usual);
    if (odd && !(await confirmAmount(given.amount, usual, line.item?.name))) return false;
    accepted.add(lineKey(line));
  }
  const [total, subtotal] = [draftTotal(draft), subtotalOf(draft)];
  const slipped =
    discountOf(draft) && !accepted.has(totalKey(draft)) && looksLikeSlippedTotal(total, subtotal);
  if (slipped && !(await confirmAmount(total, subtotal))) return false;
  accepted.add(totalKey(draft));
  return true;
}
