import type { Day } from '../calendar/day';
import type { Entry } from '../entries/entry';
import { ValidationError } from '../errors';
import type { Account } from '../records/account';
import type { Shift } from '../records/shift';

// What may be written while the till is lent. Whatever is not named here is refused.

interface Change<Record> {
  before: Record | null;
  after: Record | null;
}

export function refuse(): never {
  throw new ValidationError('tillIsLent');
}

function isCollection(entry: Entry, accounts: readonly Account[]): boolean {
  const kindOf = (id: string): string | undefined => accounts.find((account) => account.id === id)?.kind;
  return (
    entry.kind === 'transfer' &&
    kindOf(entry.accountId) === 'customer' &&
    kindOf(entry.toAccountId) === 'wallet' &&
    (entry.cost ?? entry.closing) === null
  );
}

/** Once that one is undone, the one before it does not become the last. */
export function isLastOf({ afterSeq, lastSeq }: Shift, { seq }: Entry): boolean {
  return seq > afterSeq && seq === lastSeq;
}

/** A new sale or collection of today, or the removal of the last one. `accounts` are those that it names. */
export function checkEntry(
  { before, after }: Change<Entry>,
  shift: Shift,
  today: Day,
  accounts: readonly Account[],
): void {
  if (before) return after || !isLastOf(shift, before) ? refuse() : undefined;
  if (!after) return;
  if (after.seq <= shift.lastSeq || !(after.kind === 'sale' || isCollection(after, accounts))) refuse();
  if (after.date !== today) throw new ValidationError('onlyToday', 'date');
}

/** A new customer who owes nothing yet, or the Undo of that. */
export function checkAccount({ before, after }: Change<Account>, undoing: boolean): void {
  const account = undoing ? (after ? null : before) : before ? null : after;
  if (account?.kind !== 'customer' || account.opening !== 0) refuse();
}
