import { sql, type SQL } from 'drizzle-orm';
import { entrySchema } from '@/books/entries/entry';
import { inParts } from '@/books/steps';
import { toDecimals } from '@/files/backup/decimals';
import { LONG_TEXT } from '@/platform/longText';
import type { Book } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';
import { entriesWhere } from '../queries/entries';
import { PAGE, type Row, type Written } from './pages';

// The lists of a backup that hold the entries. The specification's two are read from the postings and the stock fold.
// They are most of a book, so SQLite writes their final text: parsing it to write it again takes three times as long.

export type List = [key: string, pages: AsyncIterable<Row[] | Written> | Row[][]];

/** An entry that one of the specification's transactions can hold whole. Most are, and they are written only once. */
const IS_SIMPLE = sql`(details->>'$.lines[0].id' is id and json_extract(details, '$.discount', '$.lines[1]', '$.lines[0].recipe',
  '$.payments[0]', '$.outsideTotals[0]', '$.tag', '$.dueDate', '$.received') = '[0,null,null,null,null,null,null,null]')`;

/** Looking in `details` is most of the cost. The limit keeps this a query of its own, so each value is looked up once. */
const OPENED = sql`select seq, id, kind, date, note, details, amount, digits, createdAt, updatedAt, ${IS_SIMPLE} as simple,
  details->>'$.categoryId' as categoryId, details->>'$.accountId' as accountId, details->'$.coversSameDay' as coversSameDay,
  details->>'$.lines[0].itemId' as itemId, details->>'$.lines[0].quantity' as quantity, details->>'$.lines[0].unitPrice' as unitPrice`;

/** SQLite prints at least 15 digits, which is all that an amount can have. */
function decimal(thousandths: SQL): SQL {
  return sql`iif(${thousandths} % 1000, ${thousandths} / 1000.0, ${thousandths} / 1000)`;
}

function transaction(fields: SQL): SQL {
  return sql`json_object(${fields}, 'date', entries.date, 'note', note, 'createdAt', createdAt, 'updatedAt', updatedAt)`;
}

const SIMPLE_ENTRY =
  transaction(sql`'id', id, 'type', kind, 'categoryId', categoryId, 'amount', ${decimal(sql`amount`)},
  'quantity', ${decimal(sql`quantity`)}, 'unitPrice', ${decimal(sql`unitPrice`)}, 'itemId', itemId,
  'payment', iif(accountId in (select id from accounts where kind = 'wallet'), 'cash', 'credit'),
  'accountId', accountId, 'coversSameDay', json(coversSameDay), 'seq', seq, 'digits', digits`);

/** Among an entry's postings, a line's place follows from those of its fellows. */
const LINE = sql`details->'lines'->(leg - (select min(leg) from postings first where first.seq = filed.seq and first.part = filed.part and first.categoryId is not null))`;

const TRANSACTION_ID = sql`iif(role = 'transaction', ${LINE}->>'id', iif(role in ('cost', 'closing'), substr(entries.id, 1, 90) || '-' || role, entries.id))`;

/** One for each posting to a category. Each names its entry, and is passed over by a reader that knows entries. */
const PARTS_OF_ENTRY = sql`(select group_concat(${transaction(sql`'id', ${TRANSACTION_ID}, 'type', filed.kind, 'categoryId', categoryId,
    'amount', ${decimal(sql`abs(filed.amount)`)}, 'quantity', ${decimal(sql`quantity`)}, 'unitPrice', ${decimal(sql`(${LINE}->>'unitPrice')`)},
    'itemId', itemId, 'payment', iif(instr(flow, 'wallet'), 'cash', 'credit'), 'entryId', entries.id`)})
  from postings filed where filed.seq = entries.seq and categoryId is not null and filed.amount <> 0)`;

function joined(record: SQL): SQL {
  return sql`cast(group_concat(${record}) as ${sql.raw(LONG_TEXT)})`;
}

const transactionsAfter = statement(
  (after: Param<number>, size: Param<number>, withParts: Param<number>) =>
    sql`select max(seq), count(*), json_group_array(seq) filter (where not simple),
      ${joined(sql`iif(simple, ${SIMPLE_ENTRY}, iif(${withParts}, ${PARTS_OF_ENTRY}, null))`)}
    from (${OPENED} from entries where seq > ${after} order by seq limit ${size}) entries`,
);

const movementsBetween = statement((after: Param<number>, last: Param<number>, others: Param<number[]>) => {
  const lineId = sql`(select value->>'id' from json_each(details, '$.lines') where value->>'itemId' = itemId)`;
  const movement = sql`json_object('id', substr(concat(seq, '.', step, '.', itemId), 1, 100),
      'itemId', itemId, 'date', moved.date, 'delta', ${decimal(sql`delta`)},
      'reason', iif(moved.kind in ('sale', 'purchase'), moved.kind, 'adjustment'),
      'transactionId', case when entries.kind in ('sale', 'purchase') then iif(${isOneOf(sql`+seq`, others)}, ${lineId}, entries.id)
        when originalId is not null then entries.id end)`;
  return sql`select count(*), ${joined(movement)}
    from items cross join movements moved on itemId = items.id cross join entries using (seq)
    where moved.seq > ${after} and moved.seq <= ${last} and delta <> 0`;
});

/** The entries of one page of transactions, and those among them that are not simple. */
interface Stretch {
  after: number;
  last: number;
  others: number[];
}

/** The lists are to be read in their order, since the first finds the stretches that the others go through. */
export function entryLists(read: Book['read'], itemCount: number, forRestoring: boolean): List[] {
  const stretches: Stretch[] = [];
  // Each stretch seeks every item's movements, so it has at least as many entries as there are items.
  const size = Math.max(PAGE, itemCount);

  async function* transactions(): AsyncGenerator<Written> {
    for (let after = 0; ;) {
      const [[last, length = 0, others = '[]', text] = []] = await read((db) =>
        transactionsAfter<[number | null, number, string, Written['text'] | null]>(
          db,
          after,
          size,
          Number(!forRestoring),
        ),
      );
      if (!last) return;
      stretches.push({ after, last, others: JSON.parse(others) as number[] });
      after = last;
      if (text) yield { text, length };
    }
  }

  async function* otherEntries(): AsyncGenerator<Row[]> {
    const convert = toDecimals(entrySchema);
    for (const seqs of inParts(stretches.flatMap(({ others }) => others)))
      yield (await read((db) => entriesWhere(db, isOneOf(entries.seq, seqs)))).map(convert) as Row[];
  }

  /** A stretch's entries lie together on the disk, where an item's are all over it. Each item's stay in order. */
  async function* movements(): AsyncGenerator<Written> {
    for (const { after, last, others } of stretches) {
      const [[length = 0, text] = []] = await read((db) =>
        movementsBetween<[number, Written['text'] | null]>(db, after, last, others),
      );
      if (text) yield { text, length };
    }
  }

  return [
    ['transactions', transactions()],
    ['entries', otherEntries()],
    ['movements', forRestoring ? [] : movements()],
  ];
}
