import { sql } from 'drizzle-orm';
import type { ListedAccount, ListedPart } from '@/books/entries/listed';
import { partsOf } from '@/books/postings/parts';
import type { Db } from '../database/book';
import { prepared, statement, type Param } from '../database/prepared';
import { accounts, items } from '../database/schema';
import { each, isOneOf, listed } from '../database/sql';
import { listCategories } from './lookups';

export type Heading = Pick<ListedPart, 'id' | 'seq' | 'kind' | 'date' | 'note' | 'stated' | 'tagName'>;
export type Posted = Heading & { postings: Parameters<typeof partsOf>[0] };

const accountLooks = prepared((db, ids: Param<Set<string>>) => {
  const { id, kind, name, preset, icon, colour } = accounts;
  return db.select({ id, kind, name, preset, icon, colour }).from(accounts).where(isOneOf(id, ids));
});

const itemLooks = prepared((db, ids: Param<Set<string>>) => {
  const { id, kind, name, unit, icon, colour } = items;
  return db.select({ id, kind, name, unit, icon, colour }).from(items).where(isOneOf(id, ids));
});

function byId<Row extends { id: string }>(rows: Row[]): Map<string | null | undefined, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Each entry's parts, with their accounts, categories and items. */
export async function withNames(db: Db, posted: readonly Posted[]): Promise<ListedPart[][]> {
  if (posted.length === 0) return [];
  const [accountIds, itemIds] = [new Set<string>(), new Set<string>()];
  for (const { accountId, itemId } of posted.flatMap((entry) => entry.postings)) {
    if (accountId !== null) accountIds.add(accountId);
    if (itemId !== null) itemIds.add(itemId);
  }
  const account = byId(await accountLooks(db, accountIds));
  const category = byId(await listCategories(db));
  const item = byId(await itemLooks(db, itemIds));
  return posted.map(({ id, seq, kind, date, note, stated, tagName, postings: own }) =>
    partsOf(own).map(({ part, role, flow, type, amount, accounts: changed, categoryId, lines }) => {
      const [first, ...others] = changed.map((each) => account.get(each.id) as ListedAccount);
      return {
        id,
        seq,
        kind,
        date,
        note,
        stated,
        tagName,
        part,
        role,
        flow,
        type,
        amount,
        accounts: changed,
        account: first as ListedAccount,
        toAccount: type === 'transfer' ? others[0] : undefined,
        otherWallets: type === 'transfer' ? [] : others,
        category: category.get(categoryId),
        lines: lines.map((line) => ({ ...line, item: item.get(line.itemId) })),
      };
    }),
  );
}

// One text for all of them is read far faster than their fields one by one.
const postedEntries = statement(
  (
    seqs: Param<readonly number[]>,
  ) => sql`select json_group_array(json_object('id', entries.id, 'seq', seq, 'kind', kind, 'date', date, 'note', note, 'stated', amount,
      'tagName', (select name from tags where tags.id = details->>'$.tag.tagId'),
      'postings', json((select json_group_array(json_object('part', part, 'role', role, 'flow', flow, 'amount', amount,
        'accountId', accountId, 'categoryId', categoryId, 'itemId', itemId, 'quantity', quantity)) from postings where seq = entries.seq))))
    from ${each(seqs)} wanted cross join entries on seq = wanted.value`,
);

/** The parts of the entries at these places in entry order, in the order given. */
export async function listedParts(db: Db, seqs: readonly number[]): Promise<ListedPart[][]> {
  return seqs.length === 0 ? [] : withNames(db, listed<Posted>(await postedEntries(db, seqs)));
}

/** All that deleting an entry would take away: its parts, and those of its refunds. */
export async function partsDeletedWith(db: Db, id: string): Promise<ListedPart[]> {
  const seqs = await db.values<[number]>(
    sql`select seq from entries where id = ${id} union select seq from entries where originalId = ${id} order by seq`,
  );
  return (await listedParts(db, seqs.flat()))
    .flat()
    .filter(({ amount, role }) => amount !== 0 && role !== 'recovery');
}
