import { daysBetween, type Day } from '@/books/day';
import { BUILT_IN, type AccountKind } from '@/books/kinds';
import type { Words } from '@/i18n/words';
import type { AccountWithBalance } from '@/store/lookups';
import type { Routes } from '@/widgets/navigation';

type Standing = Pick<AccountWithBalance, 'kind' | 'balance'>;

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

export function ageOf({ t }: Words, since: Day, today: Day): string {
  const count = daysBetween(since, today);
  return count <= 0 ? t('common.today') : t('money.days', { count });
}

/** The transfer that clears a person's balance. */
export function settling({ id, kind, balance }: AccountWithBalance): Routes['TransferForm'] {
  const incoming = balance === 0 ? kind === 'customer' : balance > 0;
  return {
    fromId: incoming ? id : BUILT_IN.wallet,
    toId: incoming ? BUILT_IN.wallet : id,
    amount: Math.abs(balance) || undefined,
  };
}

/** What the business owes grows as the balance falls, and is shown as it grows. */
export function signOf(kind: AccountKind): number {
  return kind === 'supplier' || kind === 'loan' ? -1 : 1;
}
