import type { Thousandths } from '@/books/numbers/money';
import type { AccountKind } from '@/books/records/kinds';
import type { Translator } from './translator';

interface Balance {
  kind: AccountKind;
  balance: Thousandths;
  ended?: boolean;
}

/** Nobody thinks of a debt as below zero, so a balance is shown as a size and these words. */
export function balanceLabel({ t }: Translator, { kind, balance, ended }: Balance): string {
  if (ended) return t('money.ended');
  if (kind === 'wallet') return t('money.balance');
  if (kind === 'owner') return t(balance < 0 ? 'money.standing.putIn' : 'money.standing.takenHome');
  if (balance === 0) return t('money.standing.settled');
  if (kind === 'savings' && balance > 0) return t('money.standing.saved');
  if (kind === 'customer') return t(balance > 0 ? 'common.owesMe' : 'money.standing.inAdvance');
  return t(balance < 0 ? 'common.iOwe' : 'money.standing.inAdvance');
}

export function balanceFigure({ money }: Translator, { kind, balance }: Balance): string {
  return money(kind === 'wallet' ? balance : Math.abs(balance));
}
