import { addDays, type Day, type Month } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import { searchKey } from '../search';
import { tellingMonths, type Business, type HeldMonth } from './business';
import { totalOver, type Figure } from './group';
import { dayOf } from './summary';

/** So many days with no record, before the summary was made, is to have stopped. */
const STOPPED_DAYS = 14;
/** Summaries are asked for monthly. */
const SILENT_DAYS = 45;
const RECENT_MONTHS = 3;

interface Span {
  from: Month;
  to: Month;
  earned: Figure;
  takenHome: Figure;
}

export type Reason =
  | { kind: 'stopped'; lastRecorded: Day | null }
  | ({ kind: 'losing' } & Span)
  | ({ kind: 'takingHome' } & Span)
  | { kind: 'behind'; instalments: number; amount: Thousandths }
  | { kind: 'silent'; since: Day };

/** More reasons come first, and among as many, the graver. An old summary only settles ties. */
const WEIGHTS: Record<Reason['kind'], number> = {
  stopped: 116,
  losing: 108,
  takingHome: 104,
  behind: 102,
  silent: 1,
};

function spanOf(months: readonly HeldMonth[]): Span {
  return {
    from: months[0]?.month ?? '',
    to: months[months.length - 1]?.month ?? '',
    earned: totalOver(months, 'earned'),
    takenHome: totalOver(months, 'takenHome'),
  };
}

/** The last three months that tell something, and the last of them alone. */
function recentSpans(business: Business): Span[] {
  const months = tellingMonths(business);
  return [months.slice(-RECENT_MONTHS), months.slice(-1)].map(spanOf);
}

/** Counting days is slow, and many summaries are of the same day. */
function daysBefore(days: number): (day: Day) => Day {
  const known = new Map<Day, Day>();
  return (day) => {
    const before = known.get(day) ?? addDays(day, -days);
    known.set(day, before);
    return before;
  };
}

export interface Visit {
  business: Business;
  reasons: Reason[];
}

/** Every business with its reasons for a visit, the most pressing first and then by name. */
export function visitsOf(businesses: readonly Business[], today: Day): Visit[] {
  const [stoppedBy, silentBy] = [daysBefore(STOPPED_DAYS), addDays(today, -SILENT_DAYS)];

  function reasonsOf(business: Business): Reason[] {
    const { months, madeAt, asOf } = business;
    const lastRecorded = months.reduce<Day | null>((last, each) => each.lastRecorded ?? last, null);
    const spans = recentSpans(business);
    const losing = spans.find(({ earned }) => earned.amount < 0);
    const takingHome = spans.find(({ earned, takenHome }) => takenHome.amount > Math.max(0, earned.amount));
    const { overdue = 0, overdueInstalments = 0 } = months[months.length - 1] ?? {};

    const reasons: Reason[] = [];
    if ((lastRecorded ?? '') <= stoppedBy(dayOf(madeAt))) reasons.push({ kind: 'stopped', lastRecorded });
    if (losing) reasons.push({ kind: 'losing', ...losing });
    if (takingHome) reasons.push({ kind: 'takingHome', ...takingHome });
    if (overdue > 0) reasons.push({ kind: 'behind', instalments: overdueInstalments, amount: overdue });
    if (dayOf(asOf) <= silentBy) reasons.push({ kind: 'silent', since: dayOf(asOf) });
    return reasons;
  }

  return businesses
    .map((business) => {
      const reasons = reasonsOf(business);
      const weight = reasons.reduce((total, { kind }) => total + WEIGHTS[kind], 0);
      return { business, reasons, weight, order: `${searchKey(business.name)} ${business.bookId}` };
    })
    .sort((a, b) => b.weight - a.weight || (a.order < b.order ? -1 : 1));
}
