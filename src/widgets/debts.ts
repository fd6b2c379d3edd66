import { daysBetween, type Day } from '@/books/calendar/day';
import { BUILT_IN } from '@/books/records/kinds';
import type { Routes } from '@/hooks/navigation';
import type { Translator } from '@/i18n/translator';
import type { AccountWithBalance } from '@/store/queries/lookups';

export function ageOf({ t }: Translator, since: Day, today: Day): string {
  const count = daysBetween(since, today);
  return count <= 0 ? t('common.today') : t('money.days', { count });
}

/** The transfer that clears a person's balance. */
export function settling({ id, kind, balance }: AccountWithBalance): Routes['TransferForm'] {
  const incoming = balance === 0 ? kind === 'customer' : balance > 0;
  return {
    fromId: incoming ? id : BUILT_IN.wallet,
    toId: incoming ? BUILT_IN.wallet : id,
  };
}
