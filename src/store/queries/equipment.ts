import { sql, type SQL } from 'drizzle-orm';
import { compareDays, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { discountedLines, statedAmount } from '@/books/entries/amounts';
import { isTransaction, type Entry } from '@/books/entries/entry';
import {
  equipmentEvents,
  inPossibleOrder,
  USUAL_LIFE_MONTHS,
  type EquipmentHistory,
} from '@/books/equipment/depreciation';
import { ownPurchase } from '@/books/equipment/ownPurchase';
import { ONE, totalOf, type Thousandths } from '@/books/numbers/money';
import type { TagLink } from '@/books/records/tag';
import type { Db } from '../database/book';
import { statement } from '../database/prepared';
import { listed } from '../database/sql';
import { entriesWhere } from './entries';

const TAG = sql`details->>'$.tag.tagId'`;

/** Equipment is for the activity that its arrival names, or else the first of its purchases that names one. */
function activityOf(itemId: SQL): SQL {
  return sql`(select ${TAG} from entryItems cross join entries using (seq)
    where itemId = ${itemId} and entries.kind in ('opening', 'purchase') and details->>'$.tag.kind' = 'activity'
    order by entries.kind, seq limit 1)`;
}

const histories = statement(
  () => sql`select json_group_array(json_object('id', id, 'name', name, 'unnamed', json('false'), 'unitCost', unitCost,
      'purchaseDate', purchaseDate, 'usefulLifeMonths', usefulLifeMonths, 'digits', digits, 'tagId', activityId,
      'moves', json((select json_group_array(json_object('date', date, 'delta', delta,
          'tagId', iif(movements.kind = 'dispose', tagId, activityId)) order by date, seq, step)
        from movements where itemId = items.id and delta <> 0)),
      'purchases', json((select json_group_array(json_object('date', date, 'amount', amount) order by date, seq)
        from entryItems cross join postings using (itemId, seq) where itemId = items.id and postings.kind = 'purchase'))))
    from (select *, ${activityOf(sql`items.id`)} as activityId from items where kind = 'asset') items`,
);

/** The activity that some equipment is for. */
export async function equipmentTag(db: Db, itemId: string): Promise<TagLink | null> {
  const [[tagId = null] = []] = await db.values<[string | null]>(sql`select ${activityOf(sql`${itemId}`)}`);
  return tagId === null ? null : { tagId, kind: 'activity' };
}

const unnamedPostings = statement(
  () => sql`select bought.id, bought.note, bought.digits, bought.details->>'$.tag.tagId', own.date, sum(posted.amount)
    from postings posted indexed by postingsOfEquipment cross join entries own on own.seq = posted.seq
    cross join entries bought on bought.id = coalesce(own.originalId, own.id)
    where goods = 'equipment' and itemId is null group by own.seq order by own.date, own.seq`,
);

/** The purchases in the Equipment category that name no item, each with what was sent back of it. The oldest is first. */
export async function unnamedEquipment(db: Db): Promise<EquipmentHistory[]> {
  const rows = await unnamedPostings<[string, string, number, string | null, Day, number]>(db);
  return [...groupBy(rows, ([id]) => id).values()].flatMap((own) =>
    own.slice(0, 1).map(([id, name, digits, tagId, date, amount]) => ({
      id,
      name,
      digits,
      tagId,
      unnamed: true,
      unitCost: ONE,
      purchaseDate: date,
      usefulLifeMonths: USUAL_LIFE_MONTHS,
      moves: own.map(([, , , , day, delta]) => ({ date: day, delta })),
      purchases: [{ date, amount }],
    })),
  );
}

export async function equipmentHistories(db: Db): Promise<EquipmentHistory[]> {
  const named = listed<EquipmentHistory>(await histories(db));
  return [
    ...named.map((asset) => ({ ...asset, moves: inPossibleOrder(asset.moves) })),
    ...(await unnamedEquipment(db)),
  ];
}

/** An entry that names some equipment, with the money in it; or, with no entry, a year's wear. */
export interface EquipmentLine {
  date: Day;
  entry: Entry | null;
  amount: Thousandths | null;
}

function amountIn(entry: Entry, itemId: string): Thousandths | null {
  if (!isTransaction(entry)) return statedAmount(entry);
  return totalOf(discountedLines(entry).filter((line) => line.itemId === itemId));
}

/** The newest first. Equipment that came with its purchase has that one line for both. */
export async function equipmentLog(db: Db, itemId: string, today: Day): Promise<EquipmentLine[]> {
  const asset = (await equipmentHistories(db)).find(({ id }) => id === itemId);
  if (!asset) return [];
  const own = await entriesWhere(db, sql`seq in (select seq from entryItems where itemId = ${itemId})`);
  const bought = ownPurchase(asset, own);
  const worn = equipmentEvents(asset, today).filter(({ kind }) => kind === 'worn');
  return [
    ...[...groupBy(worn, ({ date }) => date.slice(0, 4)).values()].map((year) => ({
      date: year[year.length - 1]?.date ?? today,
      entry: null,
      amount: totalOf(year),
    })),
    ...own
      .filter((entry) => entry.id !== bought?.opening.id)
      .map((entry) => ({ date: entry.date, entry, amount: amountIn(entry, itemId) })),
  ]
    .sort((a, b) => compareDays(a.date, b.date))
    .reverse();
}
