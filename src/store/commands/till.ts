import type { Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import type { Writer } from '../database/writer';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';
import { recordTransfer } from './transfers';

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
    return recordTransfer(writer, { ...entry, accountId: walletId, toAccountId: BUILT_IN.owner });
  if (cause === 'putIn')
    return recordTransfer(writer, { ...entry, accountId: BUILT_IN.owner, toAccountId: walletId });
  const categoryId = await (cause === 'sales'
    ? firstCategoryId(writer, 'sale')
    : presetCategoryId(writer, category));
  await writer.put('entries', [
    { ...entry, type: cause === 'sales' ? 'sale' : 'expense', accountId: walletId, categoryId },
  ]);
}
