import type { AccountKind } from '@/books/kinds';
import type { Thousandths } from '@/books/money';
import type { Words } from './words';

interface Standing {
  kind: AccountKind;
  balance: Thousandths;
}

/** Nobody thinks of a debt as below zero, so a balance is shown as a size and these words. */
export function standingOf({ t }: Words, { kind, balance }: Standing): string {
  if (kind === 'wallet') return t('money.balance');
  if (kind === 'owner') return t(balance < 0 ? 'money.standing.putIn' : 'money.standing.takenHome');
  if (balance === 0) return t('money.standing.settled');
  if (kind === 'savings' && balance > 0) return t('money.standing.saved');
  if (kind === 'customer') return t(balance > 0 ? 'common.owesMe' : 'money.standing.inAdvance');
  return t(balance < 0 ? 'common.iOwe' : 'money.standing.inAdvance');
}

export function sizeOf({ money }: Words, { kind, balance }: Standing): string {
  return money(kind === 'wallet' ? balance : Math.abs(balance));
}

/** What the business owes grows as the balance falls, and is shown as it grows. */
export function signOf(kind: AccountKind): number {
  return kind === 'supplier' || kind === 'loan' ? -1 : 1;
}
