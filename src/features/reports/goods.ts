import { type DayRange } from '@/books/day';
import { equipmentEvents, valueOn, type EquipmentEvent, type EquipmentHistory } from '@/books/equipment';
import { type EntryType } from '@/books/kinds';
import { sum, type Thousandths } from '@/books/money';
import type { Db } from '@/store/book';
import { stockByItem, stockOn } from '@/store/earnings';
import { equipmentHistories } from '@/store/equipment';
import { getItems } from '@/store/lookups';
import { lookOf } from '@/ui/looks';
import { largestFirst, nonZero, type Asked, type Builder, type Line, type Link, type Report } from './report';

export async function itemLines(
  db: Db,
  amounts: Map<string, Thousandths>,
  sign: number,
  link: (itemId: string) => Line['link'],
): Promise<Line[]> {
  const known = await getItems(db, [...amounts.keys()]);
  return nonZero(
    known.map((item) => ({
      label: item.name,
      amount: sign * (amounts.get(item.id) ?? 0),
      look: lookOf(item),
      link: link(item.id),
    })),
  ).sort(largestFirst);
}

export function totalled(
  { words }: Asked,
  lines: Line[],
  title?: string,
  link?: Link,
): Report['sections'][number] {
  const total = {
    label: words.t('common.total'),
    amount: sum(lines.map(({ amount }) => amount)),
    strong: true,
    link,
  };
  return { title, lines: lines.length > 1 ? [...lines, total] : lines };
}

type Traced = 'purchased' | 'sold' | 'lost' | 'takenHome';

const ENTRIES_OF: Partial<Record<Traced, EntryType[]>> = {
  purchased: ['purchase'],
  sold: ['sale', 'otherOutflow'],
};

/** The items behind one figure of stock. What moved no money is in each item's history. */
async function movedItems(
  db: Db,
  asked: Asked,
  effect: Traced,
  title?: string,
): Promise<Report['sections'][number]> {
  const types = ENTRIES_OF[effect];
  const amounts = await stockByItem(db, [effect], asked.range);
  const lines = await itemLines(db, amounts, effect === 'purchased' ? 1 : -1, (itemId) =>
    types ? { entries: { itemId, types } } : { itemId },
  );
  return totalled(asked, lines, title, types && { entries: { types } });
}

export function behindStock(effect: Traced): Builder {
  return async (db, asked) => ({ sections: [await movedItems(db, asked, effect)] });
}

export const shelf: Builder = async (db, asked) => ({
  sections: [
    await movedItems(db, asked, 'purchased', asked.words.t('reports.names.bought')),
    await movedItems(db, asked, 'sold', asked.words.t('reports.names.sold')),
  ],
});

export const stock: Builder = async (db, asked) => {
  const then = new Map((await stockOn(db, asked.range.to)).map((goods) => [goods.id, goods]));
  const lines = (await getItems(db, then.keys())).map((item) => ({
    label: item.name,
    detail: asked.words.quantity(then.get(item.id)?.quantity ?? 0, item.unit),
    amount: then.get(item.id)?.value ?? 0,
    look: lookOf(item),
    link: { itemId: item.id },
  }));
  return {
    period: asked.words.day(asked.range.to),
    sections: [totalled(asked, nonZero(lines).sort(largestFirst))],
  };
};

type AmountOf = (asset: EquipmentHistory) => Thousandths;

export function happened(wanted: EquipmentEvent['kind'], { from, to }: DayRange): AmountOf {
  return (asset) =>
    sum(
      equipmentEvents(asset, to).map(({ kind, date, amount }) =>
        kind === wanted && date >= from ? amount : 0,
      ),
    );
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
