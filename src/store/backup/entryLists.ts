import { sql, type SQL } from 'drizzle-orm';
import { toDecimal } from '@/books/numbers/money';
import type { Book } from '../database/book';
import { entries } from '../database/schema';
import { listed } from '../database/sql';
import { PAGE, pagesOf, recordsOf, recordSource, type Row, type Written } from './pages';

// The lists of a backup that hold the entries. The specification's two are read from the postings and the stock fold.

export type List = [key: string, pages: AsyncIterable<Row[] | Written> | Row[][]];

/** An entry that one of the specification's transactions can hold whole. Most are, and they are written only once. */
const IS_SIMPLE = sql`(details->>'$.lines[0].id' is entries.id and details->'$.lines[1]' is null
  and details->>'discount' = 0 and details->'$.payments[0]' is null and details->'$.outsideTotals[0]' is null
  and details->>'tag' is null and details->>'dueDate' is null and details->>'received' is null
  and details->>'$.lines[0].recipe' is null)`;

/** SQLite prints at least 15 digits, which is all that an amount can have. */
function decimal(thousandths: SQL): SQL {
  return sql`iif(${thousandths} % 1000, ${thousandths} / 1000.0, ${thousandths} / 1000)`;
}

function transaction(fields: SQL): SQL {
  return sql`json_object(${fields}, 'date', entries.date, 'note', note, 'createdAt', createdAt, 'updatedAt', updatedAt)`;
}

const onlyLine = (name: string): SQL => decimal(sql.raw(`(details->>'$.lines[0].${name}')`));

const SIMPLE_ENTRY =
  transaction(sql`'id', id, 'type', kind, 'categoryId', details->>'categoryId', 'amount', ${decimal(sql`amount`)},
  'quantity', ${onlyLine('quantity')}, 'unitPrice', ${onlyLine('unitPrice')}, 'itemId', details->>'$.lines[0].itemId',
  'payment', iif(details->>'accountId' in (select id from accounts where kind = 'wallet'), 'cash', 'credit'),
  'accountId', details->>'accountId', 'coversSameDay', details->'coversSameDay', 'seq', seq, 'digits', digits`);

/** Among an entry's postings, a line's place follows from those of its fellows. */
const LINE = sql`details->'lines'->(leg - (select min(leg) from postings first where first.seq = filed.seq and first.part = filed.part and first.categoryId is not null))`;

const TRANSACTION_ID = sql`iif(role = 'transaction', ${LINE}->>'id', iif(role in ('cost', 'closing'), substr(entries.id, 1, 90) || '-' || role, entries.id))`;

/** One for each posting to a category. Each names its entry, and is passed over by a reader that knows entries. */
const PARTS_OF_ENTRY = sql`(select group_concat(${transaction(sql`'id', ${TRANSACTION_ID}, 'type', filed.kind, 'categoryId', categoryId,
    'amount', ${decimal(sql`abs(filed.amount)`)}, 'quantity', ${decimal(sql`quantity`)}, 'unitPrice', ${decimal(sql`(${LINE}->>'unitPrice')`)},
    'itemId', itemId, 'payment', iif(instr(flow, 'wallet'), 'cash', 'credit'), 'entryId', entries.id`)})
  from postings filed where filed.seq = entries.seq and categoryId is not null and filed.amount <> 0)`;

async function* movementsOf(read: Book['read']): AsyncGenerator<Row[]> {
  type Moved = [
    itemId: string,
    seq: number,
    step: number,
    date: string,
    delta: number,
    kind: string,
    transactionId: string | null,
  ];
  const transactionId = sql`case when entries.kind in ('sale', 'purchase')
      then (select value->>'id' from json_each(details, '$.lines') where value->>'itemId' = moved.itemId)
    when originalId is not null then entries.id end`;
  for (let after: unknown[] = ['', 0, 0]; ;) {
    const page = sql`select json_group_array(json_array(itemId, seq, step, date, delta, kind, id)) from (
      select moved.*, ${transactionId} as id from movements moved left join entries using (seq)
      where (moved.itemId, moved.seq, step) > (${after[0]}, ${after[1]}, ${after[2]}) and delta <> 0 order by moved.itemId, moved.seq, step limit ${PAGE})`;
    const rows = listed<Moved>(await read((db) => db.values<[string]>(page)));
    const last = rows[rows.length - 1];
    if (!last) return;
    after = last;
    yield rows.map(([itemId, seq, step, date, delta, kind, id]) => ({
      id: `${seq}.${step}.${itemId}`.slice(0, 100),
      itemId,
      date,
      delta: toDecimal(delta),
      reason: kind === 'sale' || kind === 'purchase' ? kind : 'adjustment',
      transactionId: id,
    }));
  }
}

export function entryLists(read: Book['read'], forRestoring: boolean): List[] {
  return [
    ['entries', recordsOf(read, recordSource('entries'), sql`not ${IS_SIMPLE}`)],
    // Entries are most of a book, so SQLite writes their final text: parsing it to write it again takes three times as long.
    [
      'transactions',
      pagesOf(
        read,
        entries,
        sql`iif(${IS_SIMPLE}, ${SIMPLE_ENTRY}, ${forRestoring ? sql`null` : PARTS_OF_ENTRY})`,
        sql`true`,
      ),
    ],
    ['movements', forRestoring ? [] : movementsOf(read)],
  ];
}
