import type { ListedAccount, ListedPart } from '@/books/entries/listed';
import type { FlatRow } from '@/books/entries/rows';
import { flowKey } from '@/books/postings/flows';
import { isIncome } from '@/books/records/kinds';
import type { Known } from './names';

const PLAIN = { preset: null, icon: null, colour: null };

/** A row as the lists will show it. */
export function asListed(row: FlatRow, { accounts, categories, items }: Known): ListedPart {
  const { id, type, date, note, amount, itemId, quantity } = row;
  const [account, toAccount] = [row.accountId, row.toAccountId ?? ''].map((accountId) => {
    const found = accounts.byId.get(accountId);
    return found && { ...PLAIN, ...found };
  }) as [ListedAccount, ListedAccount | undefined];
  const [category, item] = [categories.byId.get(row.categoryId ?? ''), items.byId.get(itemId ?? '')];
  const other = type === 'transfer' ? (toAccount?.kind ?? 'wallet') : type;
  return {
    id,
    seq: 0,
    part: 0,
    kind: type,
    role: type === 'transfer' ? 'transfer' : 'transaction',
    flow: isIncome(type) ? flowKey(other, account.kind) : flowKey(account.kind, other),
    type,
    date,
    note,
    amount,
    stated: amount,
    accounts: [],
    account,
    toAccount,
    otherWallets: [],
    category: category && { ...PLAIN, ...category },
    lines:
      type === 'transfer'
        ? []
        : [{ itemId, quantity, amount, item: item && { ...PLAIN, unit: '', ...item } }],
  };
}
