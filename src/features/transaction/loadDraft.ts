import type { Day } from '@/books/calendar/day';
import { newDraft, type Draft } from '@/books/entries/draft';
import { asBought, emptyLine, withItem } from '@/books/entries/draftLine';
import { isTransaction, type Entry } from '@/books/entries/entry';
import type { Account } from '@/books/records/account';
import { newId } from '@/books/records/id';
import { BUILT_IN, type TransactionType } from '@/books/records/kinds';
import { itemsOf } from '@/books/stock/changes';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import { getEntry } from '@/store/queries/entries';
import { getAccount, getItem, getItems, walletsInUse } from '@/store/queries/lookups';
import { getTag } from '@/store/queries/tags';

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

async function fromEntry(db: Db, entry: Entry | null, blank: Draft): Promise<Draft | null> {
  if (!entry || !(entry.kind === 'dayTotal' || isTransaction(entry))) return null;
  const { id, date, categoryId, note, digits, tag } = entry;
  const paidBy = await payment(db, entry.accountId);
  const draft = { ...blank, ...paidBy, id, date, categoryId, note, tag };
  if (entry.kind === 'dayTotal')
    return { ...draft, type: 'sale', dayTotal: true, lines: [{ ...emptyLine(id), amount: entry.amount }] };

  const items = await getItems(db, itemsOf(entry));
  const [partPaid] = paidBy.personId ? entry.payments : [];
  return {
    ...draft,
    ...(partPaid && { paid: partPaid.amount, walletId: partPaid.walletId }),
    otherPayments: entry.payments.slice(partPaid ? 1 : 0),
    type: entry.kind,
    discount: entry.discount || null,
    lines: entry.lines.map(({ itemId, recipe, ...line }) =>
      asBought(
        { ...emptyLine(), ...line, item: items.find((item) => item.id === itemId) ?? null },
        entry.kind,
        digits,
      ),
    ),
  };
}

/** The same transaction as a new one, dated today, through a wallet that is still in use, and with nothing paid on its credit. */
function again(draft: Draft, blank: Draft, wallets: readonly Account[]): Draft {
  const { id, date } = blank;
  const lines = draft.lines.map((line, place) => ({ ...line, id: place === 0 ? id : newId() }));
  const walletId = wallets.find((wallet) => wallet.id === draft.walletId)?.id ?? blank.walletId;
  return { ...draft, id, date, lines, walletId, paid: null, otherPayments: [] };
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
    const draft = await fromEntry(db, await getEntry(db, entryId), blank);
    if (!draft || !params.againId) return draft;
    const open = draft.tag && (await getTag(db, draft.tag.tagId))?.closedOn === null;
    return { ...again(draft, blank, wallets), tag: open ? draft.tag : null };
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
  return {
    ...blank,
    ...(await payment(db, params.accountId)),
    lines,
    dayTotal: false,
    tag: params.tag ?? null,
  };
}
