import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '@/books/day';
import { equipmentEvents, valueOn } from '@/books/equipment';
import { isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/kinds';
import { share, sum, type Thousandths } from '@/books/money';
import type { Effect } from '@/books/stock/movement';
import { flowEnds } from '@/books/totals';
import { capitalised } from '@/i18n/words';
import type { Db } from '@/store/book';
import { stockByItem, stockOn } from '@/store/earnings';
import { equipmentHistories } from '@/store/inventory';
import { getItems, listCategories } from '@/store/lookups';
import { monthlyResults, resultOver, totalsBy, totalsOver } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { nonZero, type Asked, type Builder, type Line } from './report';

const largestFirst = (a: Line, b: Line): number => b.amount - a.amount;

export async function categoryLines(
  db: Db,
  { words, range }: Asked,
  wanted: (type: string) => boolean,
): Promise<Line[]> {
  const amounts = new Map((await totalsOver(db, 'category', range)).map(({ key, amount }) => [key, amount]));
  const categories = (await listCategories(db)).filter(({ type }) => wanted(type));
  return nonZero(
    categories.map((each) => ({
      label: words.nameOf(each),
      amount: amounts.get(each.id) ?? 0,
      look: lookOf(each),
      link: { entries: { categoryId: each.id } },
    })),
  ).sort(largestFirst);
}

export const categories: Builder = async (db, asked) => ({
  sections: [
    {
      title: asked.words.t('common.income'),
      lines: (await categoryLines(db, asked, isIncome)).map((line) => ({ ...line, tone: 'in' })),
    },
    {
      title: asked.words.t('common.expenses'),
      lines: (await categoryLines(db, asked, isOutflow)).map((line) => ({ ...line, tone: 'out' })),
    },
  ],
});

export function monthsUpTo(last: Month, count: number): Month[] {
  return Array.from({ length: count }, (_, place) => addMonths(last, place + 1 - count));
}

/** The days of a month, up to the last day of a report. */
export function monthWithin(month: Month, last: Day): DayRange {
  return month === monthOf(last) ? { from: `${month}-01`, to: last } : monthRange(month);
}

export const trend: Builder = async (db, { words, range }) => {
  const months = monthsUpTo(monthOf(range.to), 12);
  const rangeOf = (month: Month): DayRange => monthWithin(month, range.to);
  const last = monthOf(range.to);
  const results = [
    ...(await monthlyResults(db, months.slice(0, -1))),
    { month: last, ...(await resultOver(db, rangeOf(last))) },
  ];
  const first = Math.max(
    0,
    results.findIndex(({ income, outflow }) => income + outflow > 0),
  );
  const linesOf = (
    figure: 'income' | 'outflow' | 'profit',
    tone: Line['tone'],
    wanted: (type: string) => boolean,
  ): Line[] =>
    results.slice(first).map((result) => ({
      label: capitalised(words.month(result.month, 'shortMonth')),
      amount: result[figure],
      tone: result[figure] < 0 ? 'out' : tone,
      link: { entries: { range: rangeOf(result.month), types: TRANSACTION_TYPES.filter(wanted) } },
    }));
  return {
    period: words.days({ from: `${months[0]}-01`, to: range.to }),
    sections: [
      { title: words.t('common.income'), lines: linesOf('income', 'in', isIncome) },
      { title: words.t('common.expenses'), lines: linesOf('outflow', 'out', isOutflow) },
      { title: words.t('common.profit'), lines: linesOf('profit', 'accent', () => true) },
    ],
  };
};

const MOST_RANKED = 10;

export const items: Builder = async (db, { words: { t, quantity, money }, range }) => {
  const ranked = (await totalsOver(db, 'item', range))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.amount - b.cost - (a.amount - a.cost));
  const [best, worst] = [
    ranked.slice(0, MOST_RANKED),
    ranked.slice(MOST_RANKED).slice(-MOST_RANKED).reverse(),
  ];
  const known = await getItems(
    db,
    [...best, ...worst].map(({ key }) => key),
  );
  const linesOf = (totals: typeof ranked): Line[] =>
    totals.flatMap(({ key, amount, cost, quantity: sold }) =>
      known.flatMap((item): Line[] => {
        const detail = t('reports.soldFor', { quantity: quantity(sold, item.unit), amount: money(amount) });
        return item.id === key
          ? [
              {
                label: item.name,
                detail,
                amount: amount - cost,
                look: lookOf(item),
                tone: amount < cost ? 'out' : 'in',
                link: { entries: { itemId: key, types: ['sale', 'otherOutflow'] } },
              },
            ]
          : [];
      }),
    );
  return {
    sections: [
      { title: t('reports.bestItems'), lines: linesOf(best) },
      { title: t('reports.worstItems'), lines: linesOf(worst) },
    ],
  };
};

/** The average is over the days that had a sale, so that a day off does not count as a bad one. */
export const weekdays: Builder = async (db, { words, range }) => {
  const week = Array.from({ length: 7 }, () => ({ days: new Set<string>(), amount: 0 }));
  for (const { period, key, amount } of await totalsBy(db, 'flow', 'day', range)) {
    const weekday = flowEnds(key)[0] === 'sale' ? week[daysBetween(range.from, period) % 7] : undefined;
    if (!weekday) continue;
    weekday.days.add(period);
    weekday.amount += amount;
  }
  const lines = week.map(({ days, amount }, place): Line => ({
    label: capitalised(words.day(addDays(range.from, place), 'weekday')),
    detail: words.t('money.days', { count: days.size }),
    amount: days.size && share(amount, 1, days.size, words.digits),
    tone: 'in',
    link: { entries: { types: ['sale'], weekdayOf: addDays(range.from, place) } },
  }));
  return { sections: [{ title: words.t('reports.averageSales'), lines: nonZero(lines).sort(largestFirst) }] };
};

async function itemLines(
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

function totalled({ words }: Asked, lines: Line[], title?: string): { title?: string; lines: Line[] } {
  return {
    title,
    lines:
      lines.length > 1
        ? [
            ...lines,
            { label: words.t('common.total'), amount: sum(lines.map(({ amount }) => amount)), strong: true },
          ]
        : lines,
  };
}

/** The items behind one figure of stock. */
export function behindStock(effect: Effect): Builder {
  const link = (itemId: string): Line['link'] =>
    effect === 'purchased' || effect === 'sold'
      ? { entries: { itemId, types: effect === 'sold' ? ['sale', 'otherOutflow'] : ['purchase'] } }
      : { itemId };
  return async (db, asked) => ({
    sections: [
      totalled(
        asked,
        await itemLines(
          db,
          await stockByItem(db, effect, asked.range),
          effect === 'purchased' ? 1 : -1,
          link,
        ),
      ),
    ],
  });
}

export const shelf: Builder = async (db, asked) => {
  const [bought, sold] = [await behindStock('purchased')(db, asked), await behindStock('sold')(db, asked)];
  return {
    sections: [
      { ...totalled(asked, []), ...bought.sections[0], title: asked.words.t('reports.names.bought') },
      { ...totalled(asked, []), ...sold.sections[0], title: asked.words.t('reports.names.sold') },
    ],
  };
};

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

export const equipment: Builder = async (db, asked) => {
  const { words, range } = asked;
  const assets = await equipmentHistories(db);
  const section = (
    title: string,
    amountOf: (asset: (typeof assets)[number]) => Thousandths,
  ): ReturnType<typeof totalled> =>
    totalled(
      asked,
      nonZero(
        assets.map((asset) => ({
          label: asset.name,
          amount: amountOf(asset),
          look: lookOf({ kind: 'asset' }),
          link: { itemId: asset.id },
        })),
      ),
      title,
    );
  const happened = (wanted: string) => (asset: (typeof assets)[number]) =>
    sum(
      equipmentEvents(asset, range.to).map(({ kind, date, amount }) =>
        kind === wanted && date >= range.from ? amount : 0,
      ),
    );
  return {
    sections: [
      section(words.t('reports.equipmentBought'), happened('paid')),
      section(words.t('reports.wear'), happened('worn')),
      section(words.t('reports.equipmentGone'), happened('disposed')),
      section(words.t('reports.valueOn', { day: words.day(range.to) }), (asset) => valueOn(asset, range.to)),
    ],
  };
};
