import type { Day } from '@/books/calendar/day';
import { sum } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { BUILT_IN, isIncome, type TransactionType } from '@/books/records/kinds';
import type { Account, Entry } from '@/books/records/records';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import { getAccount, getEntryGroup, getItem, getItems, walletsInUse } from '@/store/queries/lookups';
import { otherSalesOn } from '@/store/queries/recent';
import { newDraft, type Draft } from './draft';
import { asBought, withItem } from './line';

export interface Defaults {
  type: TransactionType;
  today: Day;
  digits: number;
}

async function payment(db: Db, accountId: string | undefined): Promise<Partial<Draft>> {
  const account = accountId === undefined ? null : await getAccount(db, accountId);
  if (!account) return {};
  return account.kind === 'wallet' ? { walletId: account.id } : { personId: account.id };
}

async function fromEntries(db: Db, group: readonly Entry[], blank: Draft): Promise<Draft | null> {
  const lines = group.filter(({ type }) => type !== 'transfer');
  const paid = group.find(({ type }) => type === 'transfer');
  const [first] = lines;
  if (!first || first.type === 'transfer') return null;
  const { type } = first;
  // The entry of a day's total holds only what the day's other sales left over.
  const others = first.origin === 'dayTotal' ? await otherSalesOn(db, first.date, first.id) : 0;
  const items = await getItems(
    db,
    lines.flatMap(({ itemId }) => itemId ?? []),
  );
  return {
    ...blank,
    ...(await payment(db, first.accountId)),
    ...(paid && {
      paid: paid.amount,
      paidId: paid.id,
      walletId: (isIncome(type) && paid.toAccountId) || paid.accountId,
    }),
    id: first.groupId ?? first.id,
    type,
    date: first.date,
    categoryId: first.categoryId,
    note: first.note,
    dayTotal: first.origin === 'dayTotal',
    discount: sum(lines.map(({ discount }) => discount)) || null,
    lines: lines.map(({ id, itemId, quantity, unitPrice, amount, discount, digits }) =>
      asBought(
        {
          id,
          item: items.find((item) => item.id === itemId) ?? null,
          quantity,
          unitPrice,
          amount: amount + discount + others,
          inPacks: false,
          filledIn: false,
        },
        type,
        digits,
      ),
    ),
  };
}

/** The same transaction as a new one, dated today, through a wallet that is still in use, and with nothing paid on its credit. */
function again(draft: Draft, blank: Draft, wallets: readonly Account[]): Draft {
  const { id, date, paidId } = blank;
  const lines = draft.lines.map((line, place) => ({ ...line, id: place === 0 ? id : newId() }));
  const walletId = wallets.find((wallet) => wallet.id === draft.walletId)?.id ?? blank.walletId;
  return { ...draft, id, date, paidId, lines, walletId, paid: null };
}

/** What the form starts from; null if the entry to edit is gone. */
export async function loadDraft(
  db: Db,
  params: NonNullable<Routes['TransactionForm']>,
  { type, today, digits }: Defaults,
): Promise<Draft | null> {
  const wallets = await walletsInUse(db);
  const wallet = wallets.find(({ id }) => id === BUILT_IN.wallet) ?? wallets[0];
  const blank = newDraft(params.type ?? type, today, wallet?.id ?? BUILT_IN.wallet);
  const entryId = params.entryId ?? params.againId;
  if (entryId !== undefined) {
    const draft = await fromEntries(db, await getEntryGroup(db, entryId), blank);
    return draft && params.againId ? again(draft, blank, wallets) : draft;
  }
  const item = params.itemId === undefined ? null : await getItem(db, params.itemId);
  const lines = blank.lines.map((line) => {
    const { quantity, inPacks } = asBought(
      { ...line, item, quantity: params.quantity ?? null },
      blank.type,
      digits,
    );
    return item ? withItem({ ...line, quantity, inPacks }, item, blank.type, digits) : line;
  });
  return { ...blank, ...(await payment(db, params.accountId)), lines, dayTotal: params.dayTotal ?? false };
}
