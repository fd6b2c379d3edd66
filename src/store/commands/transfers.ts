import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Day } from '@/books/calendar/day';
import { changeInBalance } from '@/books/figures/totals';
import { sum, type Thousandths } from '@/books/numbers/money';
import { check, zeroOrMore } from '@/books/records/fields';
import { BUILT_IN } from '@/books/records/kinds';
import type { Entry, LoanTerms } from '@/books/records/records';
import type { Db } from '../database/book';
import type { Draft } from '../database/tables';
import type { Writer } from '../database/writer';
import { getAccount, getEntryGroup } from '../queries/lookups';
import { presetCategoryId, type PresetCategory } from './categories';
import { saveGroup } from './entries';

export interface Transfer {
  id: string;
  date: Day;
  amount: Thousandths;
  accountId: string;
  toAccountId: string;
  note?: string;
  /** A fee, or a loan's interest: an expense, paid from where the money comes. */
  cost?: { amount: Thousandths; category: PresetCategory };
  /** The savings group ends with this payout. What came out above what went in is filed here. */
  closing?: PresetCategory;
}

const figures = z.object({ cost: zeroOrMore });

/** What a customer was let off and has not paid since, apart from these entries. */
export async function writtenOffFor(
  db: Db,
  accountId: string,
  except: readonly Entry[] = [],
): Promise<Thousandths> {
  const off = BUILT_IN.writtenOff;
  const [[total = 0] = []] = await db.values<[number]>(sql`select
    (select coalesce(sum(amount), 0) from entries where toAccountId = ${off} and +accountId = ${accountId})
    - (select coalesce(sum(amount), 0) from entries where accountId = ${off} and +toAccountId = ${accountId})`);
  return total - sum(except.map((entry) => changeInBalance(entry, off)));
}

export async function recordTransfer(
  writer: Writer,
  { cost, closing, ...transfer }: Transfer,
): Promise<void> {
  const { id, date, amount, accountId, toAccountId } = transfer;
  check(figures, { cost: cost?.amount ?? 0 });
  const earlier = await getEntryGroup(writer.db, id);
  const from = await getAccount(writer.db, accountId);
  const beyond =
    amount - ((from?.balance ?? 0) - sum(earlier.map((entry) => changeInBalance(entry, accountId))));
  const drafts: Draft<'entries'>[] = [{ ...transfer, type: 'transfer', origin: 'transfer' }];
  const also = (part: string, fields: Omit<Draft<'entries'>, 'id' | 'date'>): unknown =>
    drafts.push({ id: `${id}-${part}`, date, origin: 'transfer', ...fields });

  if (cost?.amount)
    also('cost', {
      type: 'expense',
      amount: cost.amount,
      accountId,
      categoryId: await presetCategoryId(writer, cost.category),
    });
  if (from?.kind === 'customer' && toAccountId !== BUILT_IN.writtenOff && beyond > 0) {
    const regained = Math.min(amount, beyond, await writtenOffFor(writer.db, accountId, earlier));
    if (regained > 0)
      also('rest', {
        type: 'transfer',
        amount: regained,
        accountId: BUILT_IN.writtenOff,
        toAccountId: accountId,
      });
  }
  if (closing && beyond > 0)
    also('rest', {
      type: 'otherIncome',
      amount: beyond,
      accountId,
      categoryId: await presetCategoryId(writer, closing),
    });
  if (closing && beyond < 0)
    also('rest', { type: 'transfer', amount: -beyond, accountId, toAccountId: BUILT_IN.writtenOff });
  await saveGroup(writer, earlier[0]?.groupId ?? id, drafts);
  if (from?.kind === 'savings' && (closing || earlier.length > 0))
    await writer.update('accounts', accountId, { archived: closing !== undefined });
}

/** Opens a loan's account, and pays what was borrowed into a wallet today. */
export async function takeLoan(
  writer: Writer,
  { id, name, terms, walletId }: { id: string; name: string; terms: LoanTerms; walletId: string },
): Promise<void> {
  await writer.put('accounts', [{ id, kind: 'loan', name, terms }]);
  await recordTransfer(writer, {
    id,
    date: writer.today,
    amount: terms.amount,
    accountId: id,
    toAccountId: walletId,
  });
}
