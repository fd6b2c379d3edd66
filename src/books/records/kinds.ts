export const TRANSACTION_TYPES = ['sale', 'purchase', 'expense', 'otherIncome', 'otherOutflow'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const ENTRY_TYPES = [...TRANSACTION_TYPES, 'transfer'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export function isIncome(type: string): boolean {
  return type === 'sale' || type === 'otherIncome';
}

export function isOutflow(type: string): boolean {
  return type === 'purchase' || type === 'expense' || type === 'otherOutflow';
}

export const ACCOUNT_KINDS = [
  'wallet',
  'customer',
  'supplier',
  'loan',
  'savings',
  'deposits',
  'owner',
  'writtenOff',
  'letOff',
] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** The accounts that hold no balance of the business's own: the owner, and debts let go either way. */
export function isOutside(kind: AccountKind): kind is 'owner' | 'writtenOff' | 'letOff' {
  return kind === 'owner' || kind === 'writtenOff' || kind === 'letOff';
}

export type PersonKind = Extract<AccountKind, 'customer' | 'supplier'>;

export function isPerson(kind: string | undefined): kind is PersonKind {
  return kind === 'customer' || kind === 'supplier';
}

/** The ids of the accounts that every book has. `customer` and `supplier` stand in where nobody is named. */
export const BUILT_IN = {
  wallet: 'cash',
  customer: 'unnamedCustomer',
  supplier: 'unnamedSupplier',
  owner: 'owner',
  writtenOff: 'writtenOff',
  letOff: 'letOff',
} as const;

/** Who a transaction on credit is with, unless it is a refund. */
export function creditKind(type: TransactionType): PersonKind {
  return isIncome(type) ? 'customer' : 'supplier';
}

export const ITEM_KINDS = ['stock', 'asset', 'service'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** Why stock was adjusted. On a count, `soldUnnamed` makes what is missing cost of goods sold. */
export const STOCK_REASONS = [
  'spoiled',
  'broken',
  'stolen',
  'given',
  'found',
  'mistake',
  'other',
  'soldUnnamed',
] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

export const ACTIVITIES = ['shop', 'food', 'tailor', 'farm', 'services', 'transport', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const MODULES = ['accounting', 'inventory', 'plan'] as const;
