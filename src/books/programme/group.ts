import { compareDays, type Month } from '../calendar/day';
import { groupBy } from '../collections';
import { median } from '../estimate/statistics';
import { currencyDigits } from '../numbers/currency';
import { MAX_EXACT, smallestAmount, type Thousandths } from '../numbers/money';
import type { Business, HeldMonth } from './business';
import { isEstimate } from './summary';

export interface Figure {
  amount: Thousandths;
  estimate: boolean;
}

/** What happens within a month, so that months add up. */
export const FLOWS = ['sales', 'costs', 'earned', 'takenHome'] as const;
export type Flow = (typeof FLOWS)[number];

export const MEASURES = [...FLOWS, 'owedToMe', 'iOwe', 'loans', 'overdue'] as const;
export type Measure = (typeof MEASURES)[number];

function restsOnEstimate(months: readonly HeldMonth[], measure: Measure): boolean {
  return measure === 'earned' && months.some(isEstimate);
}

/** The months are of one currency. A sum past fifteen digits is no longer exact, and says so. */
export function totalOver(months: readonly HeldMonth[], measure: Measure): Figure {
  let [amount, size] = [0, 0];
  for (const month of months) {
    amount += month[measure];
    size = Math.max(size, Math.abs(amount));
  }
  return { amount, estimate: size > MAX_EXACT || restsOnEstimate(months, measure) };
}

function medianOver(months: readonly HeldMonth[], measure: Measure): Figure | null {
  if (!months[0]) return null;
  const middle = median(months.map((month) => month[measure]));
  const coin = smallestAmount(currencyDigits(months[0].currency));
  return {
    amount: Math.sign(middle) * Math.round(Math.abs(middle) / coin) * coin + 0,
    estimate: restsOnEstimate(months, measure),
  };
}

export interface GroupMonth {
  month: Month;
  businesses: number;
  /** How many of them recorded anything. */
  recording: number;
  /** A median is of those that recorded, since no records does not mean no sales. It is null if none did. */
  figures: Record<Measure, { total: Figure; median: Figure | null }>;
}

export function groupMonth(month: Month, held: readonly HeldMonth[]): GroupMonth {
  const recorded = held.filter(({ daysRecorded }) => daysRecorded > 0);
  const figures = MEASURES.map((measure) => [
    measure,
    { total: totalOver(held, measure), median: medianOver(recorded, measure) },
  ]);
  return {
    month,
    businesses: held.length,
    recording: recorded.length,
    figures: Object.fromEntries(figures) as GroupMonth['figures'],
  };
}

/** The businesses' months in one currency. */
export interface Group {
  currency: string;
  businesses: number;
  totals: Record<Flow, Figure>;
  /** In order. */
  months: [Month, HeldMonth[]][];
}

/** One for each currency, that of the most businesses first. */
export function groupsOf(businesses: readonly Business[]): Group[] {
  const all = businesses.flatMap(({ months }) => months);
  const users = groupBy(
    businesses.flatMap(({ months }) => [...new Set(months.map(({ currency }) => currency))]),
    (currency) => currency,
  );
  return [...groupBy(all, ({ currency }) => currency)]
    .map(([currency, held]) => ({
      currency,
      businesses: users.get(currency)?.length ?? 0,
      totals: Object.fromEntries(FLOWS.map((flow) => [flow, totalOver(held, flow)])) as Group['totals'],
      months: [...groupBy(held, ({ month }) => month)].sort(([a], [b]) => compareDays(a, b)),
    }))
    .sort((a, b) => b.businesses - a.businesses || (a.currency < b.currency ? -1 : 1));
}
