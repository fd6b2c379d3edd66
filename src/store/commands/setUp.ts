import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ValidationError } from '@/books/errors';
import { sum, type Thousandths } from '@/books/numbers/money';
import { check, zeroOrMore } from '@/books/records/fields';
import { BUILT_IN, type AccountKind } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { accounts } from '../database/schema';
import type { Draft } from '../database/tables';
import type { Writer } from '../database/writer';
import { accountsWhere } from '../queries/lookups';

export interface NewBook {
  profile: Draft<'profiles'>;
  openingCash: Thousandths;
  categories: readonly Draft<'categories'>[];
  items?: readonly Draft<'items'>[];
}

const NAMES: Record<keyof typeof BUILT_IN, string> = {
  wallet: 'Cash',
  customer: 'Unnamed customer',
  supplier: 'Unnamed supplier',
  owner: 'Home',
  writtenOff: 'Written off',
};

/** The accounts that every book has. Screens show their `preset` names, in the current language. */
export function builtInAccounts(openingCash: Thousandths): Draft<'accounts'>[] {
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
  { profile, openingCash, categories, items = [] }: NewBook,
): Promise<void> {
  await writer.replaceAll();
  await writer.put('profiles', [profile]);
  checkStart(writer, openingCash);
  await writer.put('accounts', builtInAccounts(openingCash));
  await writer.put('categories', categories);
  await writer.put('items', items);
}

/** The sum of the wallets' openings. */
export async function getOpeningCash(db: Db): Promise<Thousandths> {
  return sum((await accountsWhere(db, eq(accounts.kind, 'wallet'))).map(({ opening }) => opening));
}

/** A new opening cash changes the first wallet's opening, by the difference. */
export async function saveBusiness(
  writer: Writer,
  fields: Partial<Draft<'profiles'>>,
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
