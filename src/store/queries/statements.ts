import { sql } from 'drizzle-orm';
import { FIRST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { changeIn, type ListedPart } from '@/books/entries/listed';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { openingBy } from './earnings';
import { firstPlaces, inRange, PAGE_SIZE, type EntryCursor, type Place } from './entryList';
import { listedParts } from './listedParts';
import { getAccount, type AccountWithBalance } from './lookups';
import { totalsOver } from './totals';

export type StatementLine = ListedPart & { change: Thousandths; balance: Thousandths };
export type StatementCursor = EntryCursor & { balance: Thousandths };

const openingOf = statement(
  (id: Param<string>, day: Param<Day>) => sql`select ${openingBy(day)} from accounts where id = ${id}`,
);

/** An account with its balance at the end of a day. */
export async function accountOn(db: Db, accountId: string, day: Day): Promise<AccountWithBalance | null> {
  const [total] = await totalsOver(db, 'account', { from: FIRST_DAY, to: day }, accountId);
  const account = await getAccount(db, accountId);
  const [[opening = 0] = []] = await openingOf<number[]>(db, accountId, day);
  return account && { ...account, balance: opening + (total?.amount ?? 0) };
}

/** The same at the end of a range, with its balance before the range's entries. */
export async function accountOver(
  db: Db,
  { accountId, range }: { accountId: string; range: DayRange },
): Promise<(AccountWithBalance & { before: Thousandths }) | null> {
  const account = await accountOn(db, accountId, range.to);
  const [change] = await totalsOver(db, 'account', range, accountId);
  return account && { ...account, before: account.balance - (change?.amount ?? 0) };
}

/** A part that changes nothing is left out, unless it is all that tells of its entry on this account. */
function linesOf(parts: readonly ListedPart[], accountId: string, isWallet: boolean): ListedPart[] {
  const own = parts.filter(({ accounts }) => accounts.some(({ id }) => id === accountId));
  const changing = own.filter((part) => changeIn(part, accountId) !== 0);
  return changing.length > 0 || isWallet ? changing : own.slice(0, 1);
}

/** What an account's entries did to it, the newest first, each with the balance after it. */
export async function statementPage(
  db: Db,
  { accountId, range }: { accountId: string; range?: DayRange },
  after: StatementCursor | null,
  size = PAGE_SIZE,
): Promise<{ rows: StatementLine[]; next: StatementCursor | null }> {
  const account = await (range && !after ? accountOn(db, accountId, range.to) : getAccount(db, accountId));
  let balance = after?.balance ?? account?.balance ?? 0;
  const found = await db.values<Place>(sql`select distinct date, seq from postings
    where accountId = ${accountId} and ${inRange(sql`date`, sql`seq`, range, after)} order by date desc, seq desc limit ${size + 1}`);
  const { places, next } = firstPlaces([found], size);
  const rows = (
    await listedParts(
      db,
      places.map(([, seq]) => seq),
    )
  ).flatMap((parts) =>
    linesOf(parts, accountId, account?.kind === 'wallet')
      .reverse()
      .map((part) => {
        const others = parts.filter(({ role }) => role === 'cost' && account?.kind === 'loan');
        const line = { ...part, others, change: changeIn(part, accountId), balance };
        balance -= line.change;
        return line;
      }),
  );
  return { rows, next: next && { ...next, balance } };
}
