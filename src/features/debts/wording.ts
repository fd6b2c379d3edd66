import { daysBetween, type Day } from '@/books/day';
import { BUILT_IN } from '@/books/kinds';
import type { Words } from '@/i18n/words';
import type { AccountWithBalance } from '@/store/lookups';
import type { Routes } from '@/widgets/navigation';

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
