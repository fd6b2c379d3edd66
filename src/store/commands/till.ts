import type { Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import type { Writer } from '../database/writer';
import { dayTotalsOn } from '../queries/dayTotals';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';

export type TillCause = 'sales' | 'putIn' | 'tookHome' | 'expense';

interface Difference {
  id: string;
  walletId: string;
  amount: Thousandths;
  note: string;
  cause: TillCause;
  /** Where an expense is filed. */
  category: PresetCategory;
}

/** Records, today, why a wallet holds more or less than the books say. */
export async function settleTill(
  writer: Writer,
  { walletId, cause, category, ...rest }: Difference,
): Promise<void> {
  const entry = { ...rest, date: writer.today };
  if (cause === 'tookHome')
    return writer.put('entries', [
      { ...entry, kind: 'transfer', accountId: walletId, toAccountId: BUILT_IN.owner },
    ]);
  if (cause === 'putIn')
    return writer.put('entries', [
      { ...entry, kind: 'transfer', accountId: BUILT_IN.owner, toAccountId: walletId },
    ]);
  const categoryId = await (cause === 'sales'
    ? firstCategoryId(writer, 'sale')
    : presetCategoryId(writer, category));
  // This is money that the books did not have, so it is in no day's total.
  const outsideTotals =
    cause === 'sales' ? (await dayTotalsOn(writer.db, [entry.date])).map(({ id }) => id) : [];
  const lines = [{ id: entry.id, amount: entry.amount }];
  await writer.put('entries', [
    {
      ...entry,
      kind: cause === 'sales' ? 'sale' : 'expense',
      accountId: walletId,
      categoryId,
      lines,
      outsideTotals,
    },
  ]);
}
