import type { TransactionType } from '@/books/records/kinds';

/** What a column can hold, the commonest first. */
export const COLUMNS = {
  transactions: [
    'date',
    'amount',
    'moneyIn',
    'moneyOut',
    'sales',
    'purchases',
    'expenses',
    'note',
    'type',
    'category',
    'item',
    'quantity',
    'unitPrice',
    'discount',
    'payment',
    'status',
    'paid',
    'customer',
    'supplier',
    'balance',
    'reference',
    'fee',
    'otherIncome',
    'otherOutflow',
    'month',
    'year',
    'account',
    'accountKind',
    'toAccount',
    'toKind',
    'number',
    'group',
    'refundOf',
  ],
  items: [
    'name',
    'kind',
    'unit',
    'unitCost',
    'salePrice',
    'quantity',
    'reorderLevel',
    'purchaseDate',
    'usefulLifeMonths',
  ],
  customers: ['person', 'accountKind', 'owes', 'since'],
} as const;
export type Subject = keyof typeof COLUMNS;
export type Column = (typeof COLUMNS)[Subject][number];

/** What each column of a tab holds, by its place; null for one that is not used. */
export type Columns = (Column | null)[];

/** A type, or only which way the money went. */
export type Nature = TransactionType | 'in' | 'out';

/** The columns that say by themselves what their figures are. A table can have several of each. */
export const NATURE_OF: Partial<Record<Column, Nature>> = {
  moneyIn: 'in',
  moneyOut: 'out',
  sales: 'sale',
  purchases: 'purchase',
  expenses: 'expense',
  fee: 'expense',
  otherIncome: 'otherIncome',
  otherOutflow: 'otherOutflow',
};

export function columnFor(nature: Nature): Column {
  return (Object.keys(NATURE_OF) as Column[]).find((column) => NATURE_OF[column] === nature) ?? 'amount';
}

/** 1 for money in, and −1 for money out. */
export function wayOf(nature: Nature): 1 | -1 {
  return nature === 'in' || nature === 'sale' || nature === 'otherIncome' ? 1 : -1;
}

/** 0 for a column that does not say. */
export function wayOfColumn(column: string | null | undefined): 1 | -1 | 0 {
  const nature = NATURE_OF[column as Column];
  return nature ? wayOf(nature) : 0;
}

/** Each figure in such a column is an entry. */
export function holdsEntries(column: string | null | undefined): boolean {
  return column === 'amount' || (!!column && column in NATURE_OF);
}

export function mayRepeat(column: Column): boolean {
  return column === 'note' || holdsEntries(column);
}

export const DATES: readonly string[] = ['date', 'purchaseDate', 'since'];
/** Numbers that may have three decimals. */
export const MEASURES: readonly string[] = [
  'quantity',
  'unitPrice',
  'unitCost',
  'salePrice',
  'reorderLevel',
  'usefulLifeMonths',
];

export function holdsNumbers(column: string): boolean {
  return (
    holdsEntries(column) ||
    MEASURES.includes(column) ||
    ['discount', 'paid', 'balance', 'owes'].includes(column)
  );
}

/** The first column that a table cannot be imported without, if it lacks one. */
export function missingColumn(subject: Subject, columns: Columns, datedByTitle: boolean): Column | undefined {
  if (subject !== 'transactions')
    return columns.includes(COLUMNS[subject][0]) ? undefined : COLUMNS[subject][0];
  if (!columns.includes('date') && !datedByTitle) return 'date';
  return columns.some(holdsEntries) || columns.includes('unitPrice') ? undefined : 'amount';
}
