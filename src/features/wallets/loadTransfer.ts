import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { paymentDue } from '@/books/plan/repayment';
import { newId } from '@/books/records/id';
import { isPerson, type AccountKind } from '@/books/records/kinds';
import type { TagLink } from '@/books/records/tag';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import { getEntry } from '@/store/queries/entries';
import { loanStanding } from '@/store/queries/loans';
import { getAccount } from '@/store/queries/lookups';
import { ifStillOpen, tagOfWriteOff } from '@/store/queries/tags';
import { stillInUse } from '@/store/queries/wallets';

export interface TransferValues {
  id: string;
  date: Day;
  accountId: string;
  toAccountId: string;
  amount: Thousandths | null;
  cost: Thousandths | null;
  /** The forced savings that go with a loan's payment. */
  savings: Thousandths | null;
  note: string;
  tag: TagLink | null;
  closing: boolean;
}

export interface LoadedTransfer {
  kinds: { accountId: AccountKind; toAccountId: AccountKind };
  values: TransferValues;
}

/** What is usually paid between two accounts: what is due on a loan, or a person's whole debt. */
export async function amountsDue(
  db: Db,
  fromId: string,
  toId: string,
  today: Day,
): Promise<Pick<TransferValues, 'amount' | 'cost' | 'savings'>> {
  const [from, to] = [await getAccount(db, fromId), await getAccount(db, toId)];
  const instalment = to?.terms && paymentDue((await loanStanding(db, to)).left, today);
  if (instalment)
    return {
      amount: instalment.principal || null,
      cost: instalment.interest || null,
      savings: instalment.savings || null,
    };
  const debt = from && isPerson(from.kind) ? from.balance : to && isPerson(to.kind) ? -to.balance : 0;
  return { amount: debt > 0 ? debt : null, cost: null, savings: null };
}

export async function loadTransfer(
  db: Db,
  params: Routes['TransferForm'],
  today: Day,
): Promise<LoadedTransfer | null> {
  const found = await getEntry(db, params.entryId ?? params.againId ?? '');
  const model = found?.kind === 'transfer' ? found : undefined;
  const from = await getAccount(db, model?.accountId ?? params.fromId ?? '');
  const to = await getAccount(db, model?.toAccountId ?? params.toId ?? '');
  if (!from || !to) return null;
  const edited = params.entryId === undefined ? undefined : model;
  const source = edited ? from : await stillInUse(db, from, to.id);
  const target = edited ? to : await stillInUse(db, to, source.id);
  const due = model
    ? { amount: model.amount || null, cost: model.cost?.amount ?? null, savings: null }
    : await amountsDue(db, from.id, to.id, today);
  return {
    kinds: { accountId: from.kind, toAccountId: to.kind },
    values: {
      id: edited?.id ?? newId(),
      date: edited?.date ?? today,
      accountId: source.id,
      toAccountId: target.id,
      amount: params.amount ?? due.amount,
      cost: due.cost,
      savings: due.savings,
      note: model?.note ?? '',
      tag: edited
        ? edited.tag
        : model?.cost
          ? await ifStillOpen(db, model.tag?.tagId)
          : await tagOfWriteOff(db, [from.id, to.id]),
      closing: !!edited?.closing,
    },
  };
}
