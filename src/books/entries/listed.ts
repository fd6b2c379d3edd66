import type { Day } from '../calendar/day';
import { sum, totalOf, type Thousandths } from '../numbers/money';
import { typeOfFlow } from '../postings/flows';
import type { EntryPosting, Posting, Role } from '../postings/posting';
import type { Account } from '../records/account';
import type { Category } from '../records/category';
import type { Item } from '../records/item';
import type { EntryType } from '../records/kinds';
import type { Entry, EntryKind } from './entry';

type Looks = 'icon' | 'colour';
export type ListedAccount = Pick<Account, 'id' | 'kind' | 'name' | 'preset' | Looks>;
export type ListedCategory = Pick<Category, 'type' | 'label' | 'preset' | Looks>;
export type ListedItem = Pick<Item, 'kind' | 'name' | 'unit' | Looks>;

/** One part of an entry, with all the names that its row shows. */
export interface ListedPart extends Pick<Entry, 'id' | 'seq' | 'kind' | 'date' | 'note'> {
  part: number;
  role: Role;
  flow: string;
  type: EntryType;
  amount: Thousandths;
  /** By how much each account changed. For a transfer, where it came from is first. */
  accounts: { id: string; change: Thousandths }[];
  /** See `statedAmount`. */
  stated: Thousandths | null;
  /** The name of its lot or activity. */
  tagName?: string | null;
  /** The wallet or person of a transaction; where a transfer comes from. */
  account: ListedAccount;
  toAccount?: ListedAccount;
  /** Further wallets that a transaction went through. */
  otherWallets: ListedAccount[];
  category?: ListedCategory;
  /** A transaction's lines. */
  lines: (Pick<Posting, 'itemId' | 'quantity' | 'amount'> & { item?: ListedItem })[];
  /** The entry's other parts, where the row stands for all of it. */
  others?: ListedPart[];
}

// A month has thousands of entries, and plain lists are written and read in half the time of objects.

type PostingRow = [
  part: number,
  role: Role,
  flow: string,
  amount: Thousandths,
  accountId: string | null,
  categoryId: string | null,
  itemId: string | null,
  quantity: Thousandths | null,
];
export const [ACCOUNT, CATEGORY, ITEM] = [4, 5, 6] as const;

/** `wanted` is the numbers of the parts that a filter asks for, with commas between; empty for the whole entry. */
export type EntryRow = [
  date: Day,
  seq: number,
  wanted: string,
  id: string,
  kind: EntryKind,
  note: string,
  stated: Thousandths | null,
  tagName: string | null,
  postings: PostingRow[],
];
export const [WANTED, POSTINGS] = [2, 8] as const;

/** The row of an entry that is not in the book. */
export function rowOf(
  { date, seq, id, kind, note }: Entry,
  stated: Thousandths | null,
  postings: readonly EntryPosting[],
): EntryRow {
  const rows = postings.map(
    ({ part, role, flow, amount, accountId, categoryId, itemId, quantity }): PostingRow => [
      part,
      role,
      flow,
      amount,
      accountId,
      categoryId,
      itemId,
      quantity,
    ],
  );
  return [date, seq, '', id, kind, note, stated, null, rows];
}

/** By id. */
export interface Names {
  accounts: ReadonlyMap<string | null, ListedAccount>;
  categories: ReadonlyMap<string | null, ListedCategory>;
  items: ReadonlyMap<string | null, ListedItem>;
}

/** Reads an entry's postings as a list or a paper shows them. With no JIT, `{ 0: a }` is far quicker than `[a]`. */
export function partsOf(row: EntryRow, names: Names): ListedPart[] {
  const { 0: date, 1: seq, 3: id, 4: kind, 5: note, 6: stated, 7: tagName, 8: postings } = row;
  const parts: ListedPart[] = [];
  let last: ListedPart | undefined;
  for (const {
    0: part,
    1: role,
    2: flow,
    3: amount,
    4: accountId,
    5: categoryId,
    6: itemId,
    7: quantity,
  } of postings) {
    if (last?.part !== part) {
      last = {
        id,
        seq,
        kind,
        date,
        note,
        stated,
        tagName,
        part,
        role,
        flow,
        type: typeOfFlow(flow),
        amount: 0,
        accounts: [],
        // Every part has an account among its postings.
        account: undefined as never,
        toAccount: undefined,
        otherWallets: [],
        category: undefined,
        lines: [],
      };
      parts.push(last);
    }
    if (amount > 0) last.amount += amount;
    if (accountId === null) {
      last.category ??= names.categories.get(categoryId);
      last.lines.push({ itemId, quantity, amount: Math.abs(amount), item: names.items.get(itemId) });
      continue;
    }
    const account = names.accounts.get(accountId) as ListedAccount;
    if (last.accounts.length === 0) last.account = account;
    else if (last.type === 'transfer') last.toAccount ??= account;
    else last.otherWallets.push(account);
    last.accounts.push({ id: accountId, change: amount });
  }
  return parts;
}

export function changeIn({ accounts }: Pick<ListedPart, 'accounts'>, accountId: string): Thousandths {
  return sum(accounts.map(({ id, change }) => (id === accountId ? change : 0)));
}

/** An entry as one row. What was paid on top of a transfer is in its amount, as it is in what left the wallet. */
export function asOneRow(parts: ListedPart[]): ListedPart[] {
  if (parts.length < 2) return parts;
  const [first, ...others] = parts as [ListedPart, ...ListedPart[]];
  return [{ ...first, others, amount: first.amount + totalOf(others.filter(({ role }) => role === 'cost')) }];
}

export function rowKey({ seq, part }: ListedPart): string {
  return `${seq}.${part}`;
}
