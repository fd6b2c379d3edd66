import { leftToAccount } from '@/books/entries/onAccount';
import { Question } from '@/books/errors';
import type { Tally } from '@/books/figures/totals';
import type { Writer } from '../database/writer';
import { getAccount } from '../queries/lookups';

/** Asks about a single sale that adds to a debt and leaves it above the customer's limit. Call it once balances are up to date. */
export async function askAboutCredit(
  { db, changes, answers, undoing }: Writer,
  { wallets }: Tally,
): Promise<void> {
  if (undoing || answers.allowOverLimit) return;
  const [{ before = null, after = null } = {}, ...others] = [...changes.entries.values()].filter(
    (change) => change.after?.kind === 'sale',
  );
  if (after?.kind !== 'sale' || others.length > 0 || wallets.has(after.accountId)) return;
  const earlier = before?.kind === 'sale' && before.accountId === after.accountId ? leftToAccount(before) : 0;
  const added = leftToAccount(after) - earlier;
  const person = added > 0 ? await getAccount(db, after.accountId) : null;
  if (person && person.creditLimit !== null && person.balance > person.creditLimit)
    throw new Question({ kind: 'overLimit', person, limit: person.creditLimit, owed: person.balance });
}
