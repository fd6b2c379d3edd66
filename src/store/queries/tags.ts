import { asc, isNull, sql, type SQL } from 'drizzle-orm';
import type { DayRange } from '@/books/calendar/day';
import { equipmentOver, type EquipmentHistory } from '@/books/equipment/depreciation';
import { activityResult, latelyFor, type ActivityResult, type TaggedGoods } from '@/books/lots/activity';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Tag } from '@/books/records/tag';
import type { Db } from '../database/book';
import { prepared } from '../database/prepared';
import { tags } from '../database/schema';
import { BROUGHT } from './lots';

export const allTags: (db: Db) => Promise<Tag[]> = prepared((db) =>
  db.select().from(tags).orderBy(asc(tags.name)),
);

/** Those that are offered for new entries. */
export const openTags: (db: Db) => Promise<Tag[]> = prepared((db) =>
  db.select().from(tags).where(isNull(tags.closedOn)).orderBy(asc(tags.name)),
);

export async function getTag(db: Db, id: string): Promise<Tag | null> {
  return (await allTags(db)).find((tag) => tag.id === id) ?? null;
}

const OWN_DAYS = (tagId: string, { from, to }: DayRange): SQL =>
  sql`tagId = ${tagId} and date between ${from} and ${to}`;

/** What a tag's entries brought or, below zero, cost in one category. Debts that were let go have none. */
export interface TaggedMoney {
  categoryId: string | null;
  /** It belongs with the sales and not with the costs, as a refund does. */
  brought: boolean;
  amount: Thousandths;
}

export async function taggedMoney(db: Db, tagId: string, range: DayRange): Promise<TaggedMoney[]> {
  const rows = await db.values<[string | null, number, number]>(
    sql`select categoryId, ${BROUGHT}, -sum(amount) from postings where ${OWN_DAYS(tagId, range)} group by 1, 2`,
  );
  return rows.map(([categoryId, brought, amount]) => ({ categoryId, brought: brought === 1, amount }));
}

export async function taggedGoods(db: Db, tagId: string, range: DayRange): Promise<TaggedGoods> {
  const [[named = 0, lumps = 0, sales = 0] = []] = await db.values<number[]>(
    sql`select total(iif(goods = 'named', amount, 0)), total(iif(goods = 'lump', amount, 0)), total(iif(goods = 'sale' and kind = 'sale', -amount, 0))
      from postings where ${OWN_DAYS(tagId, range)}`,
  );
  const [[known = 0, costed = 0, shortfall = 0, lost = 0] = []] = await db.values<number[]>(
    sql`select total(iif(effect in ('sold', 'ingredient'), -valueDelta, 0)), total(proceeds), total(iif(effect = 'shortfall', valueDelta, 0)),
      total(iif(effect in ('lost', 'toLot'), -valueDelta, 0)) from movements where ${OWN_DAYS(tagId, range)}`,
  );
  return { named, lumps, known, shortfall, lost, uncosted: sales - costed };
}

export async function activityOver(
  db: Db,
  tag: Tag,
  range: DayRange,
  assets: readonly EquipmentHistory[],
): Promise<ActivityResult & { money: TaggedMoney[] }> {
  const money = await taggedMoney(db, tag.id, range);
  const own = assets.filter(({ tagId }) => tagId === tag.id).flatMap((asset) => equipmentOver(asset, range));
  const goods = [
    await taggedGoods(db, tag.id, range),
    await taggedGoods(db, tag.id, latelyFor(range)),
  ] as const;
  return { money, ...activityResult(totalOf(money), ...goods, own, tag.digits) };
}
