import { sql, type SQL } from 'drizzle-orm';
import {
  ACCOUNT,
  CATEGORY,
  ITEM,
  partsOf,
  POSTINGS,
  type EntryRow,
  type ListedPart,
  type Names,
} from '@/books/entries/listed';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { accounts, categories, items } from '../database/schema';
import { selectList, type Fields } from '../database/selected';
import { each, listed } from '../database/sql';

type Ids = Param<Set<string | null>>;

function looksIn(table: typeof accounts | typeof categories | typeof items, ids: Ids, fields: Fields): SQL {
  const { id, icon, colour } = table;
  return selectList(
    { id, ...fields, icon, colour },
    sql`from ${each(ids)} wanted cross join ${table} on ${id} = wanted.value`,
  );
}

const looksOf = statement(
  (accountIds: Ids, categoryIds: Ids, itemIds: Ids) => sql`select
    (${looksIn(accounts, accountIds, { kind: accounts.kind, name: accounts.name, preset: accounts.preset })}),
    (${looksIn(categories, categoryIds, { type: categories.type, label: categories.label, preset: categories.preset })}),
    (${looksIn(items, itemIds, { kind: items.kind, name: items.name, unit: items.unit })})`,
);

function byId<Row>(list: string | null | undefined): Map<string | null, Row> {
  const found = new Map<string | null, Row>();
  for (const row of JSON.parse(list ?? '[]') as (Row & { id: string })[]) found.set(row.id, row);
  return found;
}

async function namesIn(db: Db, rows: readonly EntryRow[]): Promise<Names> {
  const [accountIds, categoryIds, itemIds] = [
    new Set<string | null>(),
    new Set<string | null>(),
    new Set<string | null>(),
  ];
  for (const row of rows)
    for (const posting of row[POSTINGS])
      if (posting[ACCOUNT] !== null) accountIds.add(posting[ACCOUNT]);
      else {
        categoryIds.add(posting[CATEGORY]);
        itemIds.add(posting[ITEM]);
      }
  const [looks = []] = await looksOf<(string | null)[]>(db, accountIds, categoryIds, itemIds);
  return { accounts: byId(looks[0]), categories: byId(looks[1]), items: byId(looks[2]) };
}

/** Each entry's parts, with their accounts, categories and items. */
export async function withNames(db: Db, rows: readonly EntryRow[]): Promise<ListedPart[][]> {
  if (rows.length === 0) return [];
  const names = await namesIn(db, rows);
  return rows.map((row) => partsOf(row, names));
}

/**
 * Gives one text of EntryRows, in the order of a query that has the columns `place` and `parts`. Most entries have no
 * tag, and their details are not parsed for one.
 */
export function selectEntryRows(wanted: SQL): SQL {
  return sql`select '[' || group_concat(concat(
      rtrim(json_array(date, seq, wanted.parts, id, kind, note, amount,
        iif(details glob '*tagId*', (select name from tags where tags.id = details->>'$.tag.tagId'), null)), ']'), ',',
      (select json_group_array(json_array(part, role, flow, amount, accountId, categoryId, itemId, quantity))
        from postings where seq = entries.seq), ']')) || ']'
    from (${wanted}) wanted cross join entries on seq = wanted.place`;
}

const rowsAt = statement((seqs: Param<readonly number[]>) =>
  selectEntryRows(sql`select value as place, '' as parts from ${each(seqs)}`),
);

/** The parts of the entries at these places in entry order, in the order given. */
export async function listedParts(db: Db, seqs: readonly number[]): Promise<ListedPart[][]> {
  return seqs.length === 0 ? [] : withNames(db, listed<EntryRow>(await rowsAt(db, seqs)));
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
