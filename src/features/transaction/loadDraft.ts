import type { Day } from '@/books/calendar/day';
import { newDraft, type Draft } from '@/books/entries/draft';
import { asBought, asSold, emptyLine, withItem } from '@/books/entries/draftLine';
import { isTransaction, type Entry } from '@/books/entries/entry';
import type { Account } from '@/books/records/account';
import { newId } from '@/books/records/id';
import { BUILT_IN, creditKind, type TransactionType } from '@/books/records/kinds';
import { itemsOf } from '@/books/stock/changes';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import type { KeptDraft } from '@/store/drafts';
import { getShelfItems } from '@/store/queries/counter';
import { getEntry } from '@/store/queries/entries';
import { getAccount, getItems, walletsInUse } from '@/store/queries/lookups';
import { ifStillOpen } from '@/store/queries/tags';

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
  if (!entry || !isTransaction(entry)) return null;
  const { id, kind: type, date, categoryId, note, digits, tag, dueDate = null, received = null } = entry;
  const items = await getItems(db, itemsOf(entry));
  const parts: Record<string, number> = {};
  for (const { walletId, amount } of entry.payments)
    if (walletId !== entry.accountId) parts[walletId] = (parts[walletId] ?? 0) + amount;
  return {
    ...blank,
    walletId: entry.payments[0]?.walletId ?? blank.walletId,
    ...(await payment(db, entry.accountId)),
    ...{ id, type, date, categoryId, note, tag, parts, dueDate, received },
    discount: entry.discount || null,
    lines: entry.lines.map(({ itemId, recipe, ...line }) => {
      const item = items.find((each) => each.id === itemId) ?? null;
      return asSold(asBought({ ...emptyLine(), ...line, item }, type, digits), type);
    }),
  };
}

function walletInUse(
  { walletId }: Pick<Draft, 'walletId'>,
  blank: Draft,
  wallets: readonly Account[],
): string {
  return wallets.some(({ id }) => id === walletId) ? walletId : blank.walletId;
}

/** The same transaction as a new one, dated today, through a wallet that is still in use, and with no part paid. */
function again(draft: Draft, blank: Draft, wallets: readonly Account[]): Draft {
  const { id, date, parts, received, dueDate } = blank;
  const lines = draft.lines.map((line, place) => ({ ...line, id: place === 0 ? id : newId() }));
  return {
    ...draft,
    id,
    date,
    lines,
    walletId: walletInUse(draft, blank, wallets),
    parts,
    received,
    dueDate,
  };
}

async function blankDraft(db: Db, type: TransactionType, today: Day): Promise<[Draft, Account[]]> {
  const wallets = await walletsInUse(db);
  const wallet = wallets.find(({ id }) => id === BUILT_IN.wallet) ?? wallets[0];
  return [newDraft(type, today, wallet?.id ?? BUILT_IN.wallet), wallets];
}

/** A draft that was kept, less whatever has left the book since. */
export async function resumeDraft(db: Db, kept: KeptDraft): Promise<Draft> {
  const [blank, wallets] = await blankDraft(db, kept.type, kept.date);
  const items = await getShelfItems(
    db,
    kept.type,
    kept.lines.flatMap(({ itemId }) => itemId ?? []),
  );
  const { personId = BUILT_IN[creditKind(kept.type)] } = await payment(db, kept.personId ?? undefined);
  return {
    ...blank,
    ...kept,
    lines: kept.lines.map(({ itemId, ...line }) => ({
      ...line,
      item: items.find(({ id }) => id === itemId) ?? null,
    })),
    walletId: walletInUse(kept, blank, wallets),
    personId: kept.personId && personId,
    parts: Object.fromEntries(
      Object.entries(kept.parts).filter(([id]) => wallets.some((wallet) => wallet.id === id)),
    ),
    tag: await ifStillOpen(db, kept.tag?.tagId),
  };
}

/** What the form starts from; null if the entry to edit is gone. */
export async function loadDraft(
  db: Db,
  params: NonNullable<Routes['TransactionForm']>,
  { type, today, digits }: Defaults,
): Promise<Draft | null> {
  const [blank, wallets] = await blankDraft(db, params.type ?? type, today);
  const entryId = params.entryId ?? params.againId;
  if (entryId !== undefined) {
    const draft = await fromEntry(db, await getEntry(db, entryId), blank);
    if (!draft || !params.againId) return draft;
    return { ...again(draft, blank, wallets), tag: await ifStillOpen(db, draft.tag?.tagId) };
  }
  const [item = null] = await getShelfItems(
    db,
    blank.type,
    params.itemId === undefined ? [] : [params.itemId],
  );
  const lines = blank.lines.map((line) => {
    const { quantity, inPacks } = asBought(
      { ...line, item, quantity: params.quantity ?? null },
      blank.type,
      digits,
    );
    return item ? withItem({ ...line, quantity, inPacks }, item, blank.type, digits) : line;
  });
  return { ...blank, ...(await payment(db, params.accountId)), lines, tag: params.tag ?? null };
}
