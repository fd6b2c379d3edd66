import type { DayRange } from '@/books/calendar/day';
import {
  equipmentOver,
  valueOn,
  type EquipmentEvent,
  type EquipmentHistory,
} from '@/books/equipment/depreciation';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Effect } from '@/books/stock/movement';
import type { Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import { estimateOn, stockByItem, stockOn } from '@/store/queries/earnings';
import { equipmentHistories } from '@/store/queries/equipment';
import { getItems, getProfile } from '@/store/queries/lookups';
import { ShelfEstimate } from '@/store/queries/shelfEstimate';
import { lookOf } from '@/ui/pictures/looks';
import {
  ESTIMATE_LOOK,
  largestFirst,
  nonZero,
  totalled,
  type Builder,
  type Line,
  type ReportRequest,
} from './report';

/** The days from the start date to the last of a report. */
export async function sinceStart(db: Db, request: ReportRequest): Promise<ReportRequest> {
  return {
    ...request,
    range: { from: (await getProfile(db))?.startDate ?? request.range.from, to: request.range.to },
  };
}

/** The items behind one figure of stock. A sign of −1 shows what left the shelf as a cost. */
export async function itemLines(
  db: Db,
  { range, about }: ReportRequest,
  label: string,
  effects: Effect[],
  sign: 1 | -1,
): Promise<Line[]> {
  const soldAs = about?.itemId;
  const amounts = await stockByItem(db, effects, range, soldAs);
  return nonZero(
    (await getItems(db, amounts.keys())).map((item) => ({
      label: item.name,
      amount: sign * (amounts.get(item.id) ?? 0),
      look: lookOf(item),
      link: { movements: { itemId: item.id, label, effects, sign, soldAs }, range },
    })),
  ).sort(largestFirst);
}

const TRACED = {
  bought: ['purchased'],
  sold: ['sold', 'soldUnnamed', 'ingredient'],
  lost: ['lost'],
  goodsTaken: ['takenHome'],
} satisfies Record<string, Effect[]>;
type Traced = keyof typeof TRACED;

function traced(db: Db, request: ReportRequest, name: Traced): Promise<Line[]> {
  return itemLines(
    db,
    request,
    request.translator.t(`reports.names.${name}`),
    TRACED[name],
    name === 'bought' ? 1 : -1,
  );
}

export function behindStock(name: Traced): Builder {
  return async (db, request) => ({ sections: [totalled(request, await traced(db, request, name))] });
}

/** What the sales of one item took from the shelf by its recipe. */
export const ingredients: Builder = async (db, request) => ({
  sections: [
    totalled(
      request,
      await itemLines(db, request, request.translator.t('reports.names.ingredients'), ['ingredient'], -1),
    ),
  ],
});

export const shelf: Builder = async (db, request) => {
  const { t } = request.translator;
  const [bought, sold] = [await traced(db, request, 'bought'), await traced(db, request, 'sold')];
  const amount = totalOf(bought) - totalOf(sold);
  return {
    headline: { label: t(amount < 0 ? 'reports.lessStock' : 'reports.moreStock'), amount },
    sections: [
      totalled(request, bought, t('reports.names.bought')),
      totalled(request, sold, t('reports.names.sold')),
    ],
  };
};

export const stock: Builder = async (db, request) => {
  const { t, quantity, day } = request.translator;
  const { range } = await sinceStart(db, request);
  const label = t('reports.valueOn', { day: day(range.to) });
  const then = new Map((await stockOn(db, range.to)).map((goods) => [goods.id, goods]));
  const lines = (await getItems(db, then.keys())).map((item): Line => ({
    label: item.name,
    detail: quantity(then.get(item.id)?.quantity ?? 0, item.unit),
    amount: then.get(item.id)?.value ?? 0,
    look: lookOf(item),
    link: { movements: { itemId: item.id, label, sign: 1 }, range },
  }));
  const unlisted: Line = {
    label: t('reports.estimateLine'),
    amount: (await estimateOn(await ShelfEstimate.of(db), range.to)).stock,
    look: ESTIMATE_LOOK,
    workedOut: true,
  };
  return {
    period: day(range.to),
    sections: [totalled(request, nonZero([...lines.sort(largestFirst), unlisted]))],
  };
};

type AmountOf = (asset: EquipmentHistory) => Thousandths;

export function happened(wanted: EquipmentEvent['kind'], range: DayRange): AmountOf {
  return (asset) => totalOf(equipmentOver(asset, range).filter(({ kind }) => kind === wanted));
}

export function equipmentLines(
  { t }: Translator,
  assets: readonly EquipmentHistory[],
  amountOf: AmountOf,
): Line[] {
  const look = lookOf({ kind: 'asset' });
  return nonZero(
    assets.map((asset) => ({
      label: asset.name || t('stock.unnamedEquipment'),
      amount: amountOf(asset),
      look,
      link: asset.unnamed ? { entry: { id: asset.id, kind: 'purchase' } } : { itemId: asset.id },
    })),
  );
}

export const equipment: Builder = async (db, request) => {
  const {
    translator: { t, day },
    range,
  } = request;
  const assets = await equipmentHistories(db);
  const parts: [string, AmountOf][] = [
    [t('reports.equipmentBought'), happened('paid', range)],
    [t('reports.wear'), happened('worn', range)],
    [t('reports.equipmentGone'), happened('disposed', range)],
    [t('reports.valueOn', { day: day(range.to) }), (asset) => valueOn(asset, range.to)],
  ];
  return {
    sections: parts.map(([title, amountOf]) =>
      totalled(request, equipmentLines(request.translator, assets, amountOf), title),
    ),
  };
};
