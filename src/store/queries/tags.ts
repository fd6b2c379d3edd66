import { asc, isNull, sql, type SQL } from 'drizzle-orm';
import type { Day, DayRange } from '@/books/calendar/day';
import { equipmentOver, type EquipmentHistory } from '@/books/equipment/depreciation';
import { activityResult, latelyFor, type ActivityResult, type TaggedGoods } from '@/books/lots/activity';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import { linkTo, type Tag, type TagLink } from '@/books/records/tag';
import type { Db } from '../database/book';
import { prepared } from '../database/prepared';
import { STOCKS_SHELF, tags } from '../database/schema';
import { each } from '../database/sql';
import { forgivenParts } from './debtChanges';
import { entriesWhere } from './entries';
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

/** What a new entry takes over from another: its tag, unless that is closed. */
export async function ifStillOpen(db: Db, tagId: string | null = null): Promise<TagLink | null> {
  const tag = tagId === null ? null : await getTag(db, tagId);
  return tag?.closedOn === null ? linkTo(tag) : null;
}

/** The open activity that each of these items was last bought, made or counted for. */
export async function activitiesOfItems(db: Db, itemIds: readonly string[]): Promise<Map<string, TagLink>> {
  const open = (await openTags(db)).filter(({ kind }) => kind === 'activity');
  if (open.length === 0) return new Map();
  const rows = await db.values<[string, string | null]>(
    sql`select item.value, (select tagId from movements indexed by movementsStocking
      where itemId = item.value and ${STOCKS_SHELF} order by date desc, seq desc limit 1) from ${each(itemIds)} item`,
  );
  return new Map(
    rows.flatMap(([itemId, tagId]) =>
      open.filter(({ id }) => id === tagId).map((tag) => [itemId, linkTo(tag)] as const),
    ),
  );
}

/** The open lot or activity of a person's last sale or purchase on credit. */
export async function tagOfDebt(db: Db, accountId: string): Promise<TagLink | null> {
  if ((await openTags(db)).length === 0) return null;
  const [[tagId = null] = []] = await db.values<[string | null]>(
    sql`select details->>'$.tag.tagId' from entries where seq =
      (select seq from postings where accountId = ${accountId} and role = 'transaction' order by date desc, seq desc limit 1)`,
  );
  return ifStillOpen(db, tagId);
}

/** The lot or activity of a person's last write-off. */
export async function tagOfWriteOff(db: Db, accountIds: readonly string[]): Promise<TagLink | null> {
  const last = (await forgivenParts(db, accountIds))
    .filter(({ role, amount }) => role === 'writeOff' && amount !== 0)
    .pop();
  const [entry] = last ? await entriesWhere(db, sql`seq = ${last.seq}`) : [];
  return entry?.tag ?? null;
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
  const [[known = 0, costed = 0, shortfall = 0, lost = 0, soldUnnamed = 0, unaccounted = 0] = []] =
    await db.values<number[]>(
      sql`select total(known), total(proceeds), total(shortfall), total(lost), total(soldUnnamed), total(iif(counted, 0, change)) from (
      select total(iif(effect in ('sold', 'ingredient') or effect = 'soldUnnamed' and kind = 'realCost', -valueDelta, 0)) as known,
        total(proceeds) as proceeds, total(iif(effect = 'shortfall', valueDelta, 0)) as shortfall,
        total(iif(effect in ('lost', 'toLot'), -valueDelta, 0)) as lost,
        total(iif(effect = 'soldUnnamed' and kind <> 'realCost', -valueDelta, 0)) as soldUnnamed,
        total(iif(effect = 'broughtIn', 0, valueDelta)) as change, max(kind = 'count' and effect <> 'broughtIn') as counted
      from movements where ${OWN_DAYS(tagId, range)} group by +itemId)`,
    );
  return { named, lumps, known, shortfall, lost, soldUnnamed, unaccounted, uncosted: sales - costed };
}

async function countDays(db: Db, tagId: string): Promise<Day[]> {
  const counts = await db.values<[Day]>(
    sql`select distinct date from movements indexed by movementsCountedFor where tagId = ${tagId} and kind = 'count' and effect <> 'broughtIn' order by date`,
  );
  return counts.flat();
}

export async function activityOver(
  db: Db,
  tag: Tag,
  range: DayRange,
  assets: readonly EquipmentHistory[],
): Promise<ActivityResult & { money: TaggedMoney[] }> {
  const money = await taggedMoney(db, tag.id, range);
  const own = assets.flatMap((asset) => equipmentOver(asset, range)).filter(({ tagId }) => tagId === tag.id);
  const goods = [
    await taggedGoods(db, tag.id, range),
    await taggedGoods(db, tag.id, latelyFor(range, await countDays(db, tag.id))),
  ] as const;
  return { money, ...activityResult(totalOf(money), ...goods, own, tag.digits) };
}
