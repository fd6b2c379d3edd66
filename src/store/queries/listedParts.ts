import { sql, type SQL } from 'drizzle-orm';
import type { ListedAccount, ListedCategory, ListedItem, ListedPart } from '@/books/entries/listed';
import { partsOf, type PartPosting } from '@/books/postings/parts';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { accounts, categories, items } from '../database/schema';
import { selectList } from '../database/selected';
import { each, listed } from '../database/sql';

type Heading = Pick<ListedPart, 'id' | 'seq' | 'kind' | 'date' | 'note' | 'stated' | 'tagName'>;
type Posted = Heading & { postings: readonly PartPosting[] };

// A month has thousands of rows, and a phone no JIT. So this file spells objects out, where a spread would be shorter.

type Ids = Param<Set<string | null>>;

const looksOf = statement((accountIds: Ids, categoryIds: Ids, itemIds: Ids) => {
  const some = (
    table: typeof accounts | typeof categories | typeof items,
    ids: Ids,
    fields: Parameters<typeof selectList>[0],
  ): SQL =>
    selectList(
      { id: table.id, icon: table.icon, colour: table.colour, ...fields },
      sql`from ${each(ids)} wanted cross join ${table} on ${table.id} = wanted.value`,
    );
  return sql`select (${some(accounts, accountIds, { kind: accounts.kind, name: accounts.name, preset: accounts.preset })}),
    (${some(categories, categoryIds, { type: categories.type, label: categories.label, preset: categories.preset })}),
    (${some(items, itemIds, { kind: items.kind, name: items.name, unit: items.unit })})`;
});

function byId<Row>(list: string | null | undefined): Map<string | null, Row> {
  const found = new Map<string | null, Row>();
  for (const row of JSON.parse(list ?? '[]') as (Row & { id: string })[]) found.set(row.id, row);
  return found;
}

/** Each entry's parts, with their accounts, categories and items. */
export async function withNames(db: Db, posted: readonly Posted[]): Promise<ListedPart[][]> {
  if (posted.length === 0) return [];
  const [accountIds, categoryIds, itemIds] = [
    new Set<string | null>(),
    new Set<string | null>(),
    new Set<string | null>(),
  ];
  posted.forEach(({ postings }) =>
    postings.forEach(({ accountId, categoryId, itemId }) => {
      if (accountId !== null) accountIds.add(accountId);
      if (categoryId !== null) categoryIds.add(categoryId);
      if (itemId !== null) itemIds.add(itemId);
    }),
  );
  const [looks = []] = await looksOf<(string | null)[]>(db, accountIds, categoryIds, itemIds);
  const [accountOf, categoryOf, itemOf] = [
    byId<ListedAccount>(looks[0]),
    byId<ListedCategory>(looks[1]),
    byId<ListedItem>(looks[2]),
  ];
  const named = ({ id }: { id: string }): ListedAccount => accountOf.get(id) as ListedAccount;
  const withItem = ({
    itemId,
    quantity,
    amount,
  }: ListedPart['lines'][number]): ListedPart['lines'][number] => ({
    itemId,
    quantity,
    amount,
    item: itemOf.get(itemId),
  });
  return posted.map(({ id, seq, kind, date, note, stated, tagName, postings }) =>
    partsOf(postings).map(({ part, role, flow, type, amount, accounts: changed, categoryId, lines }) => {
      const sides = changed.map(named);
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
        account: sides[0] as ListedAccount,
        toAccount: type === 'transfer' ? sides[1] : undefined,
        otherWallets: type === 'transfer' ? [] : sides.slice(1),
        category: categoryOf.get(categoryId),
        lines: lines.map(withItem),
        others: undefined,
      };
    }),
  );
}

type ValuesOf<Row, Names extends (keyof Row)[]> = { [Place in keyof Names]: Row[Names[Place]] };
type PostingRow = ValuesOf<
  PartPosting,
  ['part', 'role', 'flow', 'amount', 'accountId', 'categoryId', 'itemId', 'quantity']
>;
type EntryRow = [
  ...ValuesOf<Heading, ['id', 'seq', 'kind', 'date', 'note', 'stated', 'tagName']>,
  PostingRow[],
];

// One text of plain lists is written and read in half the time of one with names. Most entries have no tag to look for.
const postedEntries = statement(
  (seqs: Param<readonly number[]>) => sql`select '[' || group_concat(concat(
      rtrim(json_array(entries.id, seq, kind, date, note, amount,
        iif(instr(details, 'tagId'), (select name from tags where tags.id = details->>'$.tag.tagId'), null)), ']'), ',',
      (select json_group_array(json_array(part, role, flow, amount, accountId, categoryId, itemId, quantity))
        from postings where seq = entries.seq), ']')) || ']'
    from ${each(seqs)} wanted cross join entries on seq = wanted.value`,
);

function postingOf(row: PostingRow): PartPosting {
  return {
    part: row[0],
    role: row[1],
    flow: row[2],
    amount: row[3],
    accountId: row[4],
    categoryId: row[5],
    itemId: row[6],
    quantity: row[7],
  };
}

function postedOf(row: EntryRow): Posted {
  return {
    id: row[0],
    seq: row[1],
    kind: row[2],
    date: row[3],
    note: row[4],
    stated: row[5],
    tagName: row[6],
    postings: row[7].map(postingOf),
  };
}

/** The parts of the entries at these places in entry order, in the order given. */
export async function listedParts(db: Db, seqs: readonly number[]): Promise<ListedPart[][]> {
  return seqs.length === 0
    ? []
    : withNames(db, listed<EntryRow>(await postedEntries(db, seqs)).map(postedOf));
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
