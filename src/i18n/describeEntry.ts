import type { AccountKind } from '@/books/kinds';
import type { Account, Category, Entry, Item } from '@/books/records';
import type { Words } from './words';

type Named = Pick<Account, 'kind' | 'name' | 'preset'>;

export interface DescribedEntry extends Pick<Entry, 'type' | 'quantity' | 'note' | 'origin'> {
  lines: number;
  account: Named;
  toAccount?: Named;
  category?: Pick<Category, 'label' | 'preset'>;
  item?: Pick<Item, 'name' | 'unit'>;
}

const MOVES = {
  'customer>wallet': 'paidMe',
  'supplier>wallet': 'paidMe',
  'wallet>supplier': 'iPaid',
  'wallet>customer': 'iPaid',
  'loan>wallet': 'borrowed',
  'wallet>loan': 'repaid',
  'wallet>owner': 'tookHome',
  'owner>wallet': 'putIn',
  'wallet>savings': 'saved',
  'savings>wallet': 'payout',
  'customer>writtenOff': 'writtenOff',
  'writtenOff>customer': 'paidAfterAll',
} as const satisfies Partial<Record<`${AccountKind}>${AccountKind}`, string>>;

/** An entry in everyday words: what happened, and what else tells it from its neighbours. */
export function describeEntry(
  { t, nameOf, quantity }: Words,
  entry: DescribedEntry,
): { title: string; detail: string } {
  const { type, account, toAccount, category, item, note, lines } = entry;
  const detail = (...parts: (string | false | undefined)[]): string =>
    [...parts, note].filter(Boolean).join(' · ');
  if (toAccount) {
    const move = MOVES[`${account.kind}>${toAccount.kind}` as keyof typeof MOVES] as
      (typeof MOVES)[keyof typeof MOVES] | undefined;
    if (!move)
      return { title: t('types.transfer'), detail: detail(`${nameOf(account)} → ${nameOf(toAccount)}`) };
    const named = [account, toAccount].filter(
      ({ kind, preset }) => kind !== 'owner' && kind !== 'writtenOff' && preset !== 'cash',
    );
    return { title: t(`moves.${move}`), detail: detail(...named.map(nameOf)) };
  }
  const filed =
    entry.origin === 'dayTotal' ? t('entries.dayTotal') : category ? nameOf(category) : t(`types.${type}`);
  const onCredit = account.kind === 'customer' || account.kind === 'supplier';
  const through = onCredit
    ? account.preset
      ? t('common.credit')
      : `${t('common.credit')}: ${account.name}`
    : account.preset !== 'cash' && nameOf(account);
  if (!item) return { title: filed, detail: detail(through) };
  const title = lines > 1 ? t('entries.andMore', { item: item.name, count: lines - 1 }) : item.name;
  const howMany = lines === 1 && entry.quantity !== null && quantity(entry.quantity, item.unit);
  return { title, detail: detail(entry.origin === 'refund' ? filed : t(`types.${type}`), howMany, through) };
}
