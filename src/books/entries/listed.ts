import type { Thousandths } from '../numbers/money';
import type { Part } from '../postings/parts';
import type { Account } from '../records/account';
import type { Category } from '../records/category';
import type { Item } from '../records/item';
import type { Entry } from './entry';

type Looks = 'icon' | 'colour';
export type ListedAccount = Pick<Account, 'id' | 'kind' | 'name' | 'preset' | Looks>;
export type ListedCategory = Pick<Category, 'type' | 'label' | 'preset' | Looks>;
export type ListedItem = Pick<Item, 'kind' | 'name' | 'unit' | Looks>;

/** One part of an entry, with all the names that its row shows. */
export interface ListedPart
  extends
    Pick<Entry, 'id' | 'seq' | 'kind' | 'date' | 'note'>,
    Pick<Part, 'part' | 'role' | 'flow' | 'type' | 'amount' | 'accounts'> {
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
  lines: (Part['lines'][number] & { item?: ListedItem })[];
  /** The entry's other parts, where the row stands for all of it. */
  others?: ListedPart[];
}

/** An entry as one row. What was paid on top of a transfer is in its amount, as it is in what left the wallet. */
export function asOneRow(parts: readonly ListedPart[]): ListedPart[] {
  if (!parts[0]) return [];
  const row = { ...parts[0] };
  row.others = parts.slice(1);
  for (const { role, amount } of row.others) if (role === 'cost') row.amount += amount;
  return [row];
}

export function rowKey({ seq, part }: ListedPart): string {
  return `${seq}.${part}`;
}
