import type { ListedAccount, ListedPart } from '@/books/entries/listed';
import type { Thousandths } from '@/books/numbers/money';
import type { EntryType } from '@/books/records/kinds';

/** Something in the books, as one row of a spreadsheet holds it. */
export interface BookRow {
  type: EntryType;
  amount: Thousandths;
  account: ListedAccount;
  toAccount?: ListedAccount;
  line?: ListedPart['lines'][number];
}

/** A row for each line of a part. Where wallets shared it, the first takes all and hands the others their share. */
export function rowsOfPart({
  type,
  amount,
  account,
  toAccount,
  otherWallets,
  accounts,
  lines,
}: ListedPart): BookRow[] {
  if (amount === 0) return [];
  if (toAccount) return [{ type: 'transfer', amount, account, toAccount }];
  const shares = otherWallets.map((wallet, place): BookRow => {
    const change = accounts[place + 1]?.change ?? 0;
    const [from, to] = change > 0 ? [account, wallet] : [wallet, account];
    return { type: 'transfer', amount: Math.abs(change), account: from, toAccount: to };
  });
  return [...lines.map((line): BookRow => ({ type, amount: line.amount, account, line })), ...shares];
}
