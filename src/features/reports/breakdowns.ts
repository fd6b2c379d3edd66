import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '@/books/calendar/day';
import { share } from '@/books/numbers/money';
import { flowKey } from '@/books/postings/flows';
import { ACCOUNT_KINDS, isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/records/kinds';
import { capitalised } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import { listCategories } from '@/store/queries/lookups';
import { monthlyResults, resultOver, totalsBy, totalsOver } from '@/store/queries/totals';
import { lookOf } from '@/ui/pictures/looks';
import { largestFirst, nonZero, type Builder, type Line, type ReportRequest } from './report';

export async function categoryLines(
  db: Db,
  { translator, range }: ReportRequest,
  wanted: (type: string) => boolean,
): Promise<Line[]> {
  const amounts = new Map((await totalsOver(db, 'category', range)).map(({ key, amount }) => [key, amount]));
  const categories = (await listCategories(db)).filter(({ type }) => wanted(type));
  return nonZero(
    categories.map((each) => ({
      label: translator.nameOf(each),
      amount: amounts.get(each.id) ?? 0,
      look: lookOf(each),
      link: { entries: { categoryId: each.id } },
    })),
  ).sort(largestFirst);
}

export const categories: Builder = async (db, request) => ({
  sections: [
    {
      title: request.translator.t('common.income'),
      lines: (await categoryLines(db, request, isIncome)).map((line) => ({ ...line, tone: 'in' })),
    },
    {
      title: request.translator.t('common.expenses'),
      lines: (await categoryLines(db, request, isOutflow)).map((line) => ({ ...line, tone: 'out' })),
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

/** The result of each of these months, the last of them only up to the last day of a report. */
async function resultsWithin(db: Db, months: Month[], last: Day): ReturnType<typeof monthlyResults> {
  const results = await monthlyResults(db, months);
  const part = await resultOver(db, monthWithin(monthOf(last), last));
  return results.map((result) => (result.month === monthOf(last) ? { ...result, ...part } : result));
}

export const trend: Builder = async (db, { translator, range }) => {
  const months = monthsUpTo(monthOf(range.to), 12);
  const rangeOf = (month: Month): DayRange => monthWithin(month, range.to);
  const results = await resultsWithin(db, months, range.to);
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
      label: capitalised(translator.month(result.month, 'shortMonth')),
      amount: result[figure],
      tone: result[figure] < 0 ? 'out' : tone,
      link: { entries: { types: TRANSACTION_TYPES.filter(wanted) }, range: rangeOf(result.month) },
    }));
  return {
    period: translator.days({ from: `${months[0]}-01`, to: range.to }),
    sections: [
      { title: translator.t('common.income'), lines: linesOf('income', 'in', isIncome) },
      { title: translator.t('common.expenses'), lines: linesOf('outflow', 'out', isOutflow) },
      { title: translator.t('common.profit'), lines: linesOf('profit', 'accent', () => true) },
    ],
  };
};

/** The average is over the days that had a sale, so that a day off does not count as a bad one. */
export const weekdays: Builder = async (db, { translator, range }) => {
  const week = Array.from({ length: 7 }, () => ({ days: new Set<string>(), amount: 0 }));
  const sales = ACCOUNT_KINDS.map((kind) => flowKey('sale', kind));
  for (const { period, amount } of await totalsBy(db, 'flow', 'day', range, sales)) {
    const weekday = week[daysBetween(range.from, period) % 7];
    if (!weekday) continue;
    weekday.days.add(period);
    weekday.amount += amount;
  }
  const lines = week.map(({ days, amount }, place): Line => ({
    label: capitalised(translator.day(addDays(range.from, place), 'weekday')),
    detail: translator.t('money.days', { count: days.size }),
    amount: days.size && share(amount, 1, days.size, translator.digits),
    tone: 'in',
    link: { entries: { types: ['sale'], weekdayOf: addDays(range.from, place) } },
  }));
  return {
    sections: [{ title: translator.t('reports.averageSales'), lines: nonZero(lines).sort(largestFirst) }],
  };
};
