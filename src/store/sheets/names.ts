import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import type { NewRecord } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import { remembered } from '@/files/sheets/remembered';
import { badSheet, MAX_CATEGORIES, MAX_NAMES } from '@/files/sheets/table';
import type { Db } from '../database/book';
import { accountsWhere, itemsWhere, listCategories, type AccountWithBalance } from '../queries/lookups';

/** The things of a book by name, whatever its case and accents, with those that an import adds. */
export class NameIndex<Thing extends { id: string }, New extends { id: string }> {
  readonly added: New[] = [];
  readonly byId = new Map<string, Thing | New>();
  private readonly scopes = remembered(() => new Map<string, Thing | New>());
  private readonly keyOf = remembered(searchKey);

  constructor(private readonly most: number) {}

  know(scope: string, names: readonly string[], thing: Thing): void {
    this.byId.set(thing.id, thing);
    for (const name of names) if (!this.find(scope, name)) this.scopes(scope).set(this.keyOf(name), thing);
  }

  find(scope: string, name: string): Thing | New | undefined {
    return this.scopes(scope).get(this.keyOf(name));
  }

  idOf(scope: string, name: string, make: (id: string) => New): string {
    const found = this.find(scope, name);
    if (found) return found.id;
    if (this.added.length >= this.most) throw badSheet('tooManyNames');
    const made = make(newId());
    this.added.push(made);
    this.byId.set(made.id, made);
    this.scopes(scope).set(this.keyOf(name), made);
    return made.id;
  }
}

/** Every name that a bundled account or category goes by. */
export type PresetNames = (preset: string) => string[];

export interface Known {
  accounts: NameIndex<AccountWithBalance, NewRecord<'accounts'>>;
  categories: NameIndex<Category, NewRecord<'categories'>>;
  items: NameIndex<Item, NewRecord<'items'>>;
  /** The book's own, those in use first. */
  ownCategories: Category[];
  wallets: Account[];
  namesOf(own: string, preset: string | null): string[];
}

export async function knownIn(db: Db, presetNames: PresetNames): Promise<Known> {
  const inUseFirst = <Thing extends { archived: boolean }>(things: Thing[]): Thing[] =>
    things.sort((a, b) => Number(a.archived) - Number(b.archived));
  const accounts = inUseFirst(await accountsWhere(db, undefined));
  const known: Known = {
    accounts: new NameIndex(MAX_NAMES),
    categories: new NameIndex(MAX_CATEGORIES),
    items: new NameIndex(MAX_NAMES),
    ownCategories: inUseFirst(await listCategories(db)),
    wallets: accounts.filter(({ kind }) => kind === 'wallet'),
    namesOf: (own, preset) => [own, ...(preset ? presetNames(preset) : [])],
  };
  for (const account of accounts)
    known.accounts.know(account.kind, known.namesOf(account.name, account.preset), account);
  for (const item of await itemsWhere(db, undefined)) known.items.know('', [item.name], item);
  for (const category of known.ownCategories)
    known.categories.know(category.type, known.namesOf(category.label, category.preset), category);
  return known;
}
