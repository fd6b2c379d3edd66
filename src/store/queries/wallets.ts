import { and, eq, or, sql } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { accounts } from '../database/schema';
import { isOneOf } from '../database/sql';
import { accountsWhere, walletsInUse, type AccountWithBalance } from './lookups';

/** The wallets in use, and this one even if it is archived. */
export function walletsWith(db: Db, id: string): Promise<AccountWithBalance[]> {
  return accountsWhere(
    db,
    and(eq(accounts.kind, 'wallet'), or(eq(accounts.archived, false), eq(accounts.id, id))),
  );
}

/** The account for a new entry. An archived wallet gives way to the first one in use, apart from `except`. */
export async function stillInUse(
  db: Db,
  account: AccountWithBalance,
  except?: string,
): Promise<AccountWithBalance> {
  if (account.kind !== 'wallet' || !account.archived) return account;
  return (await walletsInUse(db)).find(({ id }) => id !== except) ?? account;
}

/** The sum of the wallets' openings. */
export async function getOpeningCash(db: Db): Promise<Thousandths> {
  return (
    (await db.values<[number]>(sql`select total(opening) from accounts where kind = 'wallet'`))[0]?.[0] ?? 0
  );
}

/** Wallets, loans and savings groups, archived ones included. */
export function moneyAccounts(db: Db): Promise<AccountWithBalance[]> {
  return accountsWhere(db, isOneOf(accounts.kind, ['wallet', 'loan', 'savings', 'owner']));
}
