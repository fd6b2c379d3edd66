import { isPerson, type AccountKind } from '@/books/records/kinds';
import type { Account, Category, Entry, Item } from '@/books/records/records';
import type { Translator } from './translator';

type Named = Pick<Account, 'id' | 'kind' | 'name' | 'preset'>;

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
  'writtenOff>customer': 'paidAfterAll',
} as const satisfies Partial<Record<`${AccountKind}>${AccountKind}`, string>>;

/** A transfer between two kinds of account, in everyday words. */
export function moveTitle({ t }: Translator, from: AccountKind, to: AccountKind): string {
  const known: Partial<Record<string, (typeof MOVES)[keyof typeof MOVES]>> = MOVES;
  const move = known[`${from}>${to}`] ?? (to === 'writtenOff' ? to : undefined);
  return t(move ? `moves.${move}` : 'types.transfer');
}

/** An entry in everyday words: what happened, and what else tells it from its neighbours. `without` is an account that need not be named. */
export function describeEntry(
  translator: Translator,
  entry: DescribedEntry,
  without?: string,
): { title: string; detail: string } {
  const { t, nameOf, quantity } = translator;
  const { type, account, toAccount, category, item, note, lines } = entry;
  const detail = (...parts: (string | false | undefined)[]): string =>
    [...parts, note].filter(Boolean).join(' · ');
  if (toAccount) {
    const title = moveTitle(translator, account.kind, toAccount.kind);
    if (account.kind === toAccount.kind)
      return { title, detail: detail(`${nameOf(account)} → ${nameOf(toAccount)}`) };
    const named = [account, toAccount].filter(
      ({ id, kind, preset }) =>
        kind !== 'owner' && kind !== 'writtenOff' && preset !== 'cash' && id !== without,
    );
    return { title, detail: detail(...named.map(nameOf)) };
  }
  const filed =
    entry.origin === 'dayTotal' ? t('entries.dayTotal') : category ? nameOf(category) : t(`types.${type}`);
  const onCredit = isPerson(account.kind);
  const through =
    account.id === without
      ? false
      : onCredit
        ? account.preset
          ? t('common.credit')
          : translator.labelled(t('common.credit'), account.name)
        : account.preset !== 'cash' && nameOf(account);
  if (!item) return { title: filed, detail: detail(through) };
  const title = lines > 1 ? t('entries.andMore', { item: item.name, count: lines - 1 }) : item.name;
  const howMany = lines === 1 && entry.quantity !== null && quantity(entry.quantity, item.unit);
  return { title, detail: detail(entry.origin === 'refund' ? filed : t(`types.${type}`), howMany, through) };
}
