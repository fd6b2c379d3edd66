import type { DayRange } from '@/books/calendar/day';
import { itemResult, type ItemResult } from '@/books/figures/itemResult';
import type { Measure } from '@/books/figures/totals';
import { opposite } from '@/books/numbers/money';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '@/store/database/book';
import { listTotal } from '@/store/queries/entryTotals';
import { valueMoved } from '@/store/queries/inventory';
import { getItems } from '@/store/queries/lookups';
import { totalsOver, type KeyTotal } from '@/store/queries/totals';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { ESTIMATE_LOOK, largestFirst, nonZero, type Builder, type Line } from './report';

const MAX_RANKED = 10;

async function resultsOver(
  db: Db,
  range: DayRange,
  itemId?: string,
): Promise<(ItemResult & { item: ItemWithStock })[]> {
  const byKey = async (measure: Measure): Promise<Map<string, KeyTotal>> =>
    new Map((await totalsOver(db, measure, range, itemId)).map((total) => [total.key, total]));
  const [named, unnamed] = [await byKey('item'), await byKey('unnamed')];
  const ids = [...named.values()].flatMap(({ key, amount, quantity, cost }) =>
    amount || quantity || cost || unnamed.has(key) ? key : [],
  );
  return (await getItems(db, [...ids, ...unnamed.keys()])).map((item) => ({
    item,
    ...itemResult(item, named.get(item.id), unnamed.get(item.id)),
  }));
}

/** The items that earned the most and the least. One that earned nothing is never among the best. */
export const items: Builder = async (db, { translator: { t, quantity, money }, range }) => {
  const all = await resultsOver(db, range);
  const ranked = all
    .filter(({ sales, quantity: sold, unnamed }) => sales !== 0 || sold !== 0 || unnamed.earned !== null)
    .sort((a, b) => b.earned - a.earned);
  const best = ranked.slice(0, MAX_RANKED).filter(({ earned }) => earned > 0);
  const worst = ranked.slice(best.length).slice(-MAX_RANKED).reverse();
  const lineOf = ({ item: each, sales, quantity: sold, unnamed, earned }: (typeof all)[number]): Line => ({
    label: each.name,
    detail: [
      sales !== 0 && t('reports.soldFor', { quantity: quantity(sold, each.unit), amount: money(sales) }),
      unnamed.quantity > 0 && t('reports.foundSold', { quantity: quantity(unnamed.quantity, each.unit) }),
    ]
      .filter(Boolean)
      .join(' · '),
    amount: earned,
    look: lookOf(each),
    tone: earned < 0 ? 'out' : 'in',
    link: { report: 'item', about: { itemId: each.id } },
  });
  const unpriced = all
    .filter(({ unnamed }) => unnamed.quantity > 0 && unnamed.earned === null)
    .map(({ item: each, unnamed }): Line => ({
      label: each.name,
      detail: t('reports.foundSold', { quantity: quantity(unnamed.quantity, each.unit) }),
      amount: unnamed.cost,
      look: lookOf(each),
      link: {
        movements: { itemId: each.id, label: t('reports.names.sold'), effects: ['soldUnnamed'], sign: -1 },
      },
    }));
  return {
    empty: t('reports.noItemSold'),
    sections: [
      { title: t('reports.bestItems'), lines: best.map(lineOf) },
      { title: t('reports.worstItems'), lines: worst.map(lineOf) },
      { title: t('reports.unpriced'), lines: unpriced.sort(largestFirst).slice(0, MAX_RANKED) },
    ],
  };
};

/** From what one item was sold for to what it earned. */
export const item: Builder = async (
  db,
  { translator: { t, quantity }, range, about: { itemId = '' } = {} },
) => {
  const [result] = await resultsOver(db, range, itemId);
  if (!result) return { sections: [] };
  const { sales, cost, statedCost, unnamed, earned } = result;
  const refunds = { itemId, outsideLots: true, role: 'refund' as const, types: ['otherOutflow' as const] };
  const refunded = (await listTotal(db, { ...refunds, range })).outflow;
  const own = opposite(await valueMoved(db, { itemId, range, effects: ['sold'] }));
  const [label, look] = [t('reports.names.sold'), lookOf({ kind: 'stock' })];
  const lines: Line[] = [
    {
      label: t('presets.sales'),
      amount: sales + refunded,
      look: lookOf({ type: 'sale' }),
      link: { entries: { itemId, outsideLots: true, types: ['sale'] } },
    },
    {
      label: t('presets.refunds'),
      amount: -refunded,
      look: { shape: PICTURES.undo, tint: 'out' },
      link: { entries: refunds },
    },
    {
      label,
      amount: -own,
      testID: 'item-cost',
      look,
      link: { movements: { itemId, label, effects: ['sold'], sign: -1 } },
    },
    {
      label: t('reports.names.ingredients'),
      amount: own - cost,
      look: { shape: PICTURES.cookingPot },
      link: { report: 'ingredients', about: { itemId } },
    },
    { label: t('reports.statedCost'), amount: -statedCost, look, link: { itemId } },
    {
      label: t('stock.reasons.soldUnnamed'),
      detail: t('reports.atItsPrice', { quantity: quantity(unnamed.quantity, result.item.unit) }),
      amount: unnamed.earned ?? 0,
      look: ESTIMATE_LOOK,
      workedOut: true,
    },
  ];
  return {
    headline: {
      label: t(unnamed.earned === null ? 'reports.names.item' : 'tags.earnedAbout'),
      amount: earned,
      testID: 'item-earned',
    },
    sections: [{ lines: nonZero(lines).map((line) => ({ ...line, signed: true })) }],
  };
};
