import { z } from 'zod';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import type { Starter } from '@/books/programme/starter';
import { check, zeroOrMore } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import { BUILT_IN, type AccountKind } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import type { Writer } from '../database/writer';
import { getOpeningCash } from '../queries/wallets';

export interface NewBook {
  profile: NewRecord<'profiles'>;
  openingCash: Thousandths;
  categories: readonly NewRecord<'categories'>[];
  items?: readonly NewRecord<'items'>[];
  /** Further wallets, which start empty, and perhaps another name for the first. */
  wallets?: Starter['wallets'];
}

const NAMES: Record<keyof typeof BUILT_IN, string> = {
  wallet: 'Cash',
  customer: 'Unnamed customer',
  supplier: 'Unnamed supplier',
  owner: 'Home',
  writtenOff: 'Written off',
  letOff: 'Let off',
};

/** The accounts that every book has. Screens show their `preset` names, in the current language. */
export function builtInAccounts(openingCash: Thousandths): NewRecord<'accounts'>[] {
  return Object.entries(BUILT_IN).map(([kind, id]) => ({
    id,
    kind: kind as AccountKind,
    name: NAMES[kind as keyof typeof BUILT_IN],
    preset: id,
    opening: kind === 'wallet' ? openingCash : 0,
  }));
}

function checkStart(writer: Writer, openingCash: Thousandths): void {
  check(z.object({ openingCash: zeroOrMore }), { openingCash });
  if (writer.profile.startDate > writer.today) throw new ValidationError('startInFuture', 'startDate');
}

export async function setUpBook(
  writer: Writer,
  { profile, openingCash, categories, items = [], wallets = [] }: NewBook,
): Promise<void> {
  await writer.replaceAll();
  await writer.put('profiles', [profile]);
  checkStart(writer, openingCash);
  const accounts = new Map(builtInAccounts(openingCash).map((account) => [account.id, account]));
  for (const wallet of wallets)
    accounts.set(wallet.id, { ...accounts.get(wallet.id), ...wallet, kind: 'wallet' });
  await writer.put('accounts', [...accounts.values()]);
  await writer.put('categories', categories);
  await writer.put('items', items);
}

export async function setUpFromStarter(
  writer: Writer,
  { profile, categories, wallets, items }: Starter,
  name: string,
  openingCash: Thousandths,
): Promise<void> {
  const own = { ...profile, id: newId(), name, startDate: writer.today };
  await setUpBook(writer, { profile: own, openingCash, categories, items, wallets });
}

/** A new opening cash changes the first wallet's opening, by the difference. */
export async function saveBusiness(
  writer: Writer,
  fields: Partial<NewRecord<'profiles'>>,
  openingCash: Thousandths,
): Promise<void> {
  await writer.update('profiles', writer.profile.id, fields);
  const before = await getOpeningCash(writer.db);
  // An import can leave it below zero, which must not stop other changes.
  checkStart(writer, openingCash === before ? 0 : openingCash);
  const { opening } = await writer.get('accounts', BUILT_IN.wallet);
  await writer.update('accounts', BUILT_IN.wallet, {
    opening: opening + openingCash - before,
  });
}
