import { check, zeroOrMore } from '@/books/fields';
import { BUILT_IN, type AccountKind } from '@/books/kinds';
import type { Thousandths } from '@/books/money';
import { z } from 'zod';
import type { Draft } from './write/tables';
import type { Writer } from './write/writer';

export interface NewBook {
  profile: Draft<'profiles'>;
  openingCash: Thousandths;
  categories: readonly Draft<'categories'>[];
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

export async function setUpBook(
  writer: Writer,
  { profile, openingCash, categories }: NewBook,
): Promise<void> {
  await writer.replaceAll();
  await writer.put('profiles', [profile]);
  check(z.object({ openingCash: zeroOrMore }), { openingCash });
  await writer.put('accounts', builtInAccounts(openingCash));
  await writer.put('categories', categories);
}
