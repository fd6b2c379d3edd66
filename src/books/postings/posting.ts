import type { Day } from '../calendar/day';
import { totalOf, type Thousandths } from '../numbers/money';
import type { AccountKind, TransactionType } from '../records/kinds';

/** Accounts that only the ledger has. They take the other side of stock, equipment and opening balances. */
export type ValueKind =
  | 'stock'
  | 'equipment'
  | 'beingMade'
  | 'broughtIn'
  | 'goodsTaken'
  | 'intoStock'
  | 'intoEquipment'
  | 'goodsSold'
  | 'stockLost'
  | 'depreciation'
  | 'equipmentGone'
  | 'estimatedStock'
  | 'estimatedCost'
  | 'lot'
  | 'heldInLots'
  | 'putInLots';

/** What a line of a sale or purchase means for the shelf. A `lump` is goods bought with no item or no quantity. */
export type GoodsLine = 'sale' | 'named' | 'lump' | 'equipment' | 'lot';

/**
 * What something does to one account. Value comes from the accounts whose amount is below zero and goes to those whose
 * amount is above it, so a cash sale of 5 is −5 on its category and +5 on the wallet.
 */
export interface Posting {
  /** A transaction type stands for its categories. */
  kind: AccountKind | TransactionType | ValueKind;
  amount: Thousandths;
  accountId: string | null;
  categoryId: string | null;
  itemId: string | null;
  quantity: Thousandths | null;
  goods: GoodsLine | null;
  /** Only income and costs have one. */
  tagId: string | null;
}

export function posting(
  kind: Posting['kind'],
  amount: Thousandths,
  {
    accountId = null,
    categoryId = null,
    itemId = null,
    quantity = null,
    goods = null,
    tagId = null,
  }: Partial<Omit<Posting, 'kind' | 'amount'>> = {},
): Posting {
  return { kind, amount, accountId, categoryId, itemId, quantity, goods, tagId };
}

/** By how much these postings raise the accounts of one kind. */
export function postedTo(postings: readonly Posting[], kind: Posting['kind']): Thousandths {
  return totalOf(postings.filter((each) => each.kind === kind));
}

/** What a part of an entry is. The last six are derived: their amounts follow from other entries. */
export type Role =
  | 'transaction'
  | 'payment'
  | 'refund'
  | 'supplierReturn'
  | 'transfer'
  | 'cost'
  | 'disposal'
  | 'dayTotal'
  | 'takings'
  | 'walletCount'
  | 'writeOff'
  | 'recovery'
  | 'closing';

/** The number of an entry's derived part, which comes after its others. It has one at most. */
export const DERIVED_PART = 99;

/** An entry's postings come in parts that each sum to zero, such as a sale and then its part payment. */
export interface EntryPosting extends Posting {
  seq: number;
  part: number;
  /** Its place in the part. Where the value comes from is first. */
  leg: number;
  date: Day;
  role: Role;
  flow: string;
}

/** True for one posting of each entry, so that entries can be counted. */
export function startsEntry({ part, leg, role }: EntryPosting): boolean {
  const followsOwnPart = role === 'recovery' || role === 'closing' || role === 'payment';
  return leg === 0 && (part === 0 || (part === DERIVED_PART && !followsOwnPart));
}
