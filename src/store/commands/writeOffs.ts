import { z } from 'zod';
import type { WriteOff } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import { asDebt } from '@/books/postings/debts';
import { aboveZero, check } from '@/books/records/fields';
import type { TagLink } from '@/books/records/tag';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import { forgivenParts } from '../queries/debtChanges';
import { getAccount } from '../queries/lookups';

/** What a write-off covers now. */
export async function amountCovered(db: Db, { accountId, seq }: WriteOff): Promise<Thousandths> {
  return (await forgivenParts(db, [accountId])).find((part) => part.seq === seq)?.amount ?? 0;
}

/**
 * A customer's debt will not be paid, or a supplier lets the business off. An amount that reaches the whole debt is
 * saved as "all of it", so it follows any later correction of that debt. Gives what it covers.
 */
export async function recordWriteOff(
  writer: Writer,
  draft: Pick<WriteOff, 'id' | 'date' | 'accountId'> & {
    amount: Thousandths;
    note?: string;
    tag?: TagLink | null;
  },
): Promise<Thousandths> {
  const { amount } = check(z.object({ amount: aboveZero }), draft);
  const [found] = await writer.find('entries', [draft.id]);
  const before = found?.kind === 'writeOff' && found.accountId === draft.accountId ? found : undefined;
  const covered = before ? await amountCovered(writer.db, before) : 0;
  const person = await getAccount(writer.db, draft.accountId);
  const owed = covered + Math.max(0, person ? asDebt(person.kind, person.balance) : 0);
  if (owed === 0) throw new ValidationError('nothingOwed', 'amount');
  const limit = before && amount === covered ? before.amount : amount < owed ? amount : null;
  await writer.put('entries', [{ ...draft, kind: 'writeOff', amount: limit }]);
  return Math.min(amount, owed);
}
