import { sql } from 'drizzle-orm';
import { statedAmount } from '@/books/entries/amounts';
import type { Entry, Transfer } from '@/books/entries/entry';
import { looksLikeOverpayment } from '@/books/entries/unusualAmounts';
import { Question } from '@/books/errors';
import { MAX_EXACT, totalOf, type Thousandths } from '@/books/numbers/money';
import { asDebt, netChange } from '@/books/postings/debts';
import type { TagLink } from '@/books/records/tag';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import { debtChanges, forgivenParts } from '../queries/debtChanges';
import { getAccounts, type AccountWithBalance } from '../queries/lookups';
import { presetCategoryId, type PresetCategory } from './categories';

export interface NewTransfer extends Pick<Transfer, 'id' | 'date' | 'amount' | 'accountId' | 'toAccountId'> {
  note?: string;
  tag?: TagLink | null;
  /** A fee, or a loan's interest: an expense, paid from where the money comes. */
  cost?: { amount: Thousandths; category: PresetCategory };
  /** The savings group ends with this payout. What came out above what went in is filed here. */
  closing?: PresetCategory;
}

/** What is owed on a person's or a loan's account, apart from one entry. A debt that was written off can still be paid. */
async function owedApartFrom(
  db: Db,
  account: AccountWithBalance,
  entry: Entry | undefined,
): Promise<Thousandths> {
  const own = entry ? await debtChanges(db, sql`seq = ${entry.seq} and +accountId = ${account.id}`) : [];
  const forgiven = (await forgivenParts(db, [account.id])).filter(({ seq }) => seq !== entry?.seq);
  return asDebt(account.kind, account.balance) - netChange(own) + totalOf(forgiven);
}

/** Asks about a payment that is well above its debt. Gives how much of it is really a loan's interest. */
async function excessInterest(
  { db, answers }: Writer,
  transfer: NewTransfer,
  before: Entry | undefined,
): Promise<Thousandths> {
  const { amount, accountId, toAccountId } = transfer;
  const unchanged =
    before?.kind === 'transfer' &&
    before.amount === amount &&
    before.accountId === accountId &&
    before.toAccountId === toAccountId;
  const account = (await getAccounts(db, [accountId, toAccountId])).find(({ id, kind }) =>
    id === accountId ? kind === 'customer' : kind === 'supplier' || kind === 'loan',
  );
  if (unchanged || !account || !(amount <= MAX_EXACT)) return 0;
  const owed = Math.max(0, await owedApartFrom(db, account, before));
  const excess = amount - owed;
  if (account.kind !== 'loan') {
    if (looksLikeOverpayment(amount, owed) && !answers.allowAdvance)
      throw new Question({ kind: 'overpaidDebt', person: account, owed, excess });
    return 0;
  }
  if (excess <= 0 || !transfer.cost) return 0;
  if (answers.excessIsInterest === undefined) throw new Question({ kind: 'overpaidLoan', owed, excess });
  return answers.excessIsInterest ? excess : 0;
}

/** A loan's terms follow a correction of the entry that brought all of it, unless they name a fixed payment. */
async function correctTerms(writer: Writer, before: Transfer, after: Transfer): Promise<void> {
  const [{ terms = null } = {}] = await writer.find('accounts', [after.accountId]);
  if (terms?.payment !== null || terms.amount !== statedAmount(before)) return;
  const corrected = { ...terms, amount: statedAmount(after) ?? 0, fee: after.cost?.amount ?? 0 };
  await writer.update('accounts', after.accountId, { terms: corrected });
}

/** Moves money between accounts. An entry that is corrected keeps its categories. */
export async function recordTransfer(writer: Writer, transfer: NewTransfer): Promise<Transfer> {
  const { cost, closing, ...rest } = transfer;
  const [before] = await writer.find('entries', [transfer.id]);
  const earlier = before?.kind === 'transfer' ? before : undefined;
  const excess = await excessInterest(writer, transfer, before);
  const charged = cost && cost.amount + excess;
  const entry = {
    ...rest,
    kind: 'transfer' as const,
    amount: excess === 0 ? rest.amount : rest.amount - excess,
    cost:
      cost && charged !== 0
        ? {
            amount: charged as Thousandths,
            categoryId: earlier?.cost?.categoryId ?? (await presetCategoryId(writer, cost.category)),
          }
        : null,
    closing: closing ? (earlier?.closing ?? { categoryId: await presetCategoryId(writer, closing) }) : null,
  };
  await writer.put('entries', [entry]);
  const saved = (await writer.get('entries', entry.id)) as Transfer;
  if (earlier?.accountId === saved.accountId) await correctTerms(writer, earlier, saved);
  return saved;
}
