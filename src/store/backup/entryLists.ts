import { sql, type SQL } from 'drizzle-orm';
import { entrySchema } from '@/books/entries/entry';
import { BUILT_IN } from '@/books/records/kinds';
import { toDecimals } from '@/files/backup/decimals';
import { PACKED_KEYS } from '@/files/backup/packed';
import { LONG_TEXT } from '@/platform/longText';
import type { Book, Db } from '../database/book';
import { seqWindows } from '../database/paging';
import { statement, type Param } from '../database/prepared';
import { limitOf } from '../database/selected';
import { entryFinder } from '../queries/entries';
import { PAGE, type Row, type Written } from './pages';
import type { Summary } from './summary';

// The lists of a backup that hold the entries. The specification's two are read from the postings and the stock fold.
// They are most of a book, so SQLite writes their final text: parsing it to write it again takes three times as long.

export type List = [key: string, pages: AsyncIterable<Row[] | Written> | Row[][]];

/** Looking in `details` is most of the cost. The limit keeps this a query of its own, so each value is looked up once. */
const OPENED = sql`select seq, id, kind, date, note, details, amount, digits, createdAt, updatedAt, simple,
  details->>'$.categoryId' as categoryId, details->>'$.accountId' as accountId, details->>'$.coversSameDay' as coversSameDay,
  details->>'$.lines[0].itemId' as itemId, details->>'$.lines[0].quantity' as quantity, details->>'$.lines[0].unitPrice' as unitPrice`;

/** SQLite prints at least 15 digits, which is all that an amount can have. */
function decimal(thousandths: SQL): SQL {
  return sql`iif(${thousandths} % 1000, ${thousandths} / 1000.0, ${thousandths} / 1000)`;
}

/** Most entries are simple, and they are written only here. */
const SIMPLE: Record<(typeof PACKED_KEYS)[number] | 'payment', SQL> = {
  id: sql`id`,
  type: sql`kind`,
  date: sql`date`,
  categoryId: sql`categoryId`,
  amount: decimal(sql`amount`),
  quantity: decimal(sql`quantity`),
  unitPrice: decimal(sql`unitPrice`),
  itemId: sql`itemId`,
  payment: sql`iif(accountId = ${BUILT_IN.wallet} or accountId in (select id from accounts where kind = 'wallet'), 'cash', 'credit')`,
  note: sql`note`,
  createdAt: sql`createdAt`,
  updatedAt: sql`updatedAt`,
  accountId: sql`accountId`,
  coversSameDay: sql`case coversSameDay when 1 then json('true') when 0 then json('false') end`,
  seq: sql`seq`,
  digits: sql`digits`,
};

const listOf = (values: SQL[]): SQL => sql.join(values, sql`, `);

function objectOf(fields: Record<string, SQL>): SQL {
  return sql`json_object(${listOf(Object.entries(fields).map(([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`))})`;
}

const { coversSameDay: _, ...UNASKED } = SIMPLE;
/** Few entries have been asked about their same day, and the others leave that key out. */
const WITH_KEYS = sql`iif(coversSameDay is null, ${objectOf(UNASKED)}, ${objectOf(SIMPLE)})`;

const PACKED = sql`json_array(${listOf(PACKED_KEYS.map((key) => (key === 'updatedAt' ? sql`nullif(updatedAt, createdAt)` : SIMPLE[key])))})`;

/** Among an entry's postings, a line's place follows from those of its fellows. */
const LINE = sql`details->'lines'->(leg - (select min(leg) from postings first where first.seq = filed.seq and first.part = filed.part and first.categoryId is not null))`;

const TRANSACTION_ID = sql`iif(role = 'transaction', ${LINE}->>'id', iif(role in ('cost', 'closing'), substr(entries.id, 1, 90) || '-' || role, entries.id))`;

/** One for each posting to a category. Each names its entry, and is passed over by a reader that knows entries. */
const PARTS_OF_ENTRY = sql`(select group_concat(json_object('id', ${TRANSACTION_ID}, 'type', filed.kind, 'categoryId', categoryId,
    'amount', ${decimal(sql`abs(filed.amount)`)}, 'quantity', ${decimal(sql`quantity`)}, 'unitPrice', ${decimal(sql`(${LINE}->>'unitPrice')`)},
    'itemId', itemId, 'payment', iif(instr(flow, 'wallet'), 'cash', 'credit'), 'entryId', entries.id,
    'date', entries.date, 'note', note, 'createdAt', createdAt, 'updatedAt', updatedAt))
  from postings filed where filed.seq = entries.seq and categoryId is not null and filed.amount <> 0)`;

function joined(record: SQL): SQL {
  return sql`cast(group_concat(${record}) as ${sql.raw(LONG_TEXT)})`;
}

type Seq = Param<number>;

const othersBetween = entryFinder(
  (first: Seq, last: Seq) => sql`not simple and seq between ${first} and ${last}`,
);

type Page = [length: number, text: Written['text'] | null];
type Between = (db: Db, first: number, last: number) => Promise<Page[]>;

function transactionsAs(record: SQL): Between {
  return statement(
    (first: Seq, last: Seq) => sql`select count(*), ${joined(record)}
      from (${OPENED} from entries where seq between ${first} and ${last} order by seq ${limitOf(PAGE)}) entries`,
  );
}

const allTransactions = transactionsAs(sql`iif(simple, ${WITH_KEYS}, ${PARTS_OF_ENTRY})`);
const packedTransactions = transactionsAs(sql`iif(simple, ${PACKED}, null)`);

/** A stretch of entries lies together on the disk, where an item's are all over it. Each item's movements stay in order. */
const movementsBetween = statement((first: Seq, last: Seq) => {
  const lineId = sql`(select value->>'id' from json_each(details, '$.lines') where value->>'itemId' = itemId)`;
  const movement = sql`json_object('id', concat(seq, '.', step, '.', items.rowid),
      'itemId', itemId, 'date', moved.date, 'delta', ${decimal(sql`delta`)},
      'reason', iif(moved.kind in ('sale', 'purchase'), moved.kind, 'adjustment'),
      'transactionId', case when entries.kind in ('sale', 'purchase') then iif(simple, entries.id, ${lineId})
        when originalId is not null then entries.id end)`;
  // With `between`, SQLite reads all of an item's movements for each stretch.
  return sql`select count(*), ${joined(movement)}
    from items cross join movements moved on itemId = items.id cross join entries using (seq)
    where moved.seq >= ${first} and moved.seq <= ${last} and delta <> 0`;
});

export function entryLists(read: Book['read'], { lastSeq, items }: Summary, forRestoring: boolean): List[] {
  async function* others(): AsyncGenerator<Row[]> {
    const convert = toDecimals(entrySchema);
    for (const [first, last] of seqWindows(1, lastSeq, PAGE))
      yield (await read((db) => othersBetween(db, first, last))).map(convert) as Row[];
  }

  async function* written(size: number, page: Between): AsyncGenerator<Written> {
    for (const [first, last] of seqWindows(1, lastSeq, size)) {
      const [[length = 0, text] = []] = await read((db) => page(db, first, last));
      if (text) yield { text, length };
    }
  }

  return [
    // It comes first, because it tells a reader the format of the transactions.
    ['entries', others()],
    ['transactions', written(PAGE, forRestoring ? packedTransactions : allTransactions)],
    // Each stretch seeks every item's movements, so it has at least as many entries as there are items.
    ['movements', forRestoring ? [] : written(Math.max(4 * PAGE, items), movementsBetween)],
  ];
}
