import { type DayRange } from '@/books/day';
import { equipmentOver, valueOn, type EquipmentEvent, type EquipmentHistory } from '@/books/equipment';
import type { Thousandths } from '@/books/money';
import type { Effect } from '@/books/stock/movement';
import type { Db } from '@/store/book';
import { stockByItem, stockOn } from '@/store/earnings';
import { equipmentHistories } from '@/store/equipment';
import { getItems, getProfile } from '@/store/lookups';
import { lookOf } from '@/ui/looks';
import { largestFirst, nonZero, totalled, totalOf, type Asked, type Builder, type Line } from './report';

/** The days from the start date to the last of a report. */
export async function sinceStart(db: Db, asked: Asked): Promise<Asked> {
  return {
    ...asked,
    range: { from: (await getProfile(db))?.startDate ?? asked.range.from, to: asked.range.to },
  };
}

/** The items behind one figure of stock. A sign of −1 shows what left the shelf as a cost. */
export async function itemLines(
  db: Db,
  { range }: Asked,
  label: string,
  effects: Effect[],
  sign: 1 | -1,
): Promise<Line[]> {
  const amounts = await stockByItem(db, effects, range);
  return nonZero(
    (await getItems(db, amounts.keys())).map((item) => ({
      label: item.name,
      amount: sign * (amounts.get(item.id) ?? 0),
      look: lookOf(item),
      link: { movements: { itemId: item.id, label, effects, sign }, range },
    })),
  ).sort(largestFirst);
}

const TRACED = {
  bought: ['purchased'],
  sold: ['sold', 'soldUnnamed'],
  lost: ['lost'],
  goodsTaken: ['takenHome'],
} satisfies Record<string, Effect[]>;
type Traced = keyof typeof TRACED;

function traced(db: Db, asked: Asked, name: Traced): Promise<Line[]> {
  return itemLines(
    db,
    asked,
    asked.words.t(`reports.names.${name}`),
    TRACED[name],
    name === 'bought' ? 1 : -1,
  );
}

export function behindStock(name: Traced): Builder {
  return async (db, asked) => ({ sections: [totalled(asked, await traced(db, asked, name))] });
}

export const shelf: Builder = async (db, asked) => {
  const { t } = asked.words;
  const [bought, sold] = [await traced(db, asked, 'bought'), await traced(db, asked, 'sold')];
  const amount = totalOf(bought) - totalOf(sold);
  return {
    headline: { label: t(amount < 0 ? 'reports.lessStock' : 'reports.moreStock'), amount },
    sections: [
      totalled(asked, bought, t('reports.names.bought')),
      totalled(asked, sold, t('reports.names.sold')),
    ],
  };
};

export const stock: Builder = async (db, asked) => {
  const { t, quantity, day } = asked.words;
  const { range } = await sinceStart(db, asked);
  const label = t('reports.valueOn', { day: day(range.to) });
  const then = new Map((await stockOn(db, range.to)).map((goods) => [goods.id, goods]));
  const lines = (await getItems(db, then.keys())).map((item): Line => ({
    label: item.name,
    detail: quantity(then.get(item.id)?.quantity ?? 0, item.unit),
    amount: then.get(item.id)?.value ?? 0,
    look: lookOf(item),
    link: { movements: { itemId: item.id, label, sign: 1 }, range },
  }));
  return { period: day(range.to), sections: [totalled(asked, nonZero(lines).sort(largestFirst))] };
};

type AmountOf = (asset: EquipmentHistory) => Thousandths;

export function happened(wanted: EquipmentEvent['kind'], range: DayRange): AmountOf {
  return (asset) => totalOf(equipmentOver(asset, range).filter(({ kind }) => kind === wanted));
}

export function equipmentLines(assets: readonly EquipmentHistory[], amountOf: AmountOf): Line[] {
  const look = lookOf({ kind: 'asset' });
  return nonZero(
    assets.map((asset) => ({ label: asset.name, amount: amountOf(asset), look, link: { itemId: asset.id } })),
  );
}

export const equipment: Builder = async (db, asked) => {
  const {
    words: { t, day },
    range,
  } = asked;
  const assets = await equipmentHistories(db);
  const parts: [string, AmountOf][] = [
    [t('reports.equipmentBought'), happened('paid', range)],
    [t('reports.wear'), happened('worn', range)],
    [t('reports.equipmentGone'), happened('disposed', range)],
    [t('reports.valueOn', { day: day(range.to) }), (asset) => valueOn(asset, range.to)],
  ];
  return {
    sections: parts.map(([title, amountOf]) => totalled(asked, equipmentLines(assets, amountOf), title)),
  };
};
