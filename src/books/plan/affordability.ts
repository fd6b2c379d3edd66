import type { Month } from '../calendar/day';
import { share, type Thousandths } from '../numbers/money';
import type { DebtAhead, NewLoan } from './debts';
import { plannedMonth } from './forecast';
import { isPartMonth } from './pace';
import { leftOver, monthlyPayments, project, type Outlook, type Shortage } from './projection';
import { usualMonth } from './targets';
import { USUAL_MONTHS, usualTrade, type Base, type UsualTrade } from './trade';

/** The plan's pay or what she takes home, whichever is more; null if neither is known. */
export function householdNeed({ numbers, recent, thisMonth, digits }: Outlook): Thousandths | null {
  const taken = usualTrade(recent, digits)?.takenHome || thisMonth.takenHome;
  return numbers.ownerPay === null && taken === 0 ? null : Math.max(numbers.ownerPay ?? 0, taken);
}

/** What has to be known before a loan is called affordable. */
export type Missing =
  | { kind: 'months'; count: number }
  | { kind: 'household' | 'costs' | 'stockCount' }
  | { kind: 'terms'; debt: DebtAhead };

/** Why a loan that a usual month can pay is still a risk. */
export type Risk = 'worstMonth' | 'lowerSales' | 'largeShare' | 'overdue' | 'shortage';

export interface Room {
  basis: 'books' | 'estimate' | 'plan';
  earned: Thousandths;
  /** What is left in a usual month, in the worst one, and if sales fall by a fifth. */
  usual: Thousandths;
  worst: { month: Month; left: Thousandths } | null;
  lowerSales: Thousandths;
}

export interface LoanCheck {
  verdict: 'easy' | 'tight' | 'tooMuch' | 'unsure';
  /** Null if neither the books nor the plan describe a month. */
  room: Room | null;
  /** The other debts that take something out of a usual month. */
  others: DebtAhead[];
  payment: Thousandths;
  missing: Missing[];
  risks: Risk[];
  shortage: Shortage | null;
}

/** A month whose costs are those that leave what was earned. Goods that stayed on the shelf are not among them. */
function asEarned({ income, goods, costs, earned }: Base & { earned: Thousandths }): Base {
  const used = Math.max(0, income - earned);
  return { income: used + earned, costs: used, goods: Math.max(0, Math.min(goods, goods + used - costs)) };
}

/** The months to judge by: those of the books, or else the plan's. Of its answers and its forecast, the poorer counts. */
function evidenceOf(
  outlook: Outlook,
  books: UsualTrade | null,
): { usual?: Base; months: (Base & { month: Month })[] } {
  const { recent, ahead, numbers, startDate, digits } = outlook;
  if (books)
    return { usual: asEarned(books), months: recent.map((each) => ({ ...each, ...asEarned(each) })) };
  const [usual] = [plannedMonth(ahead, numbers, outlook), usualMonth(numbers, digits)]
    .filter((each) => each !== null)
    .sort((a, b) => a.income - a.costs - (b.income - b.costs));
  const months = ahead
    .filter(({ month }) => !isPartMonth(month, startDate))
    .map(({ month, expectedIncome, expectedCosts }) => ({
      month,
      income: expectedIncome,
      costs: expectedCosts,
      goods: 0,
    }));
  return { usual, months };
}

/**
 * Sets a loan against what the business earns, what the household needs and every other debt. `insteadOfPlanned` says
 * that it is the loan which the plan expects, and not a second one.
 */
export function checkLoan(
  outlook: Outlook,
  loan: NewLoan,
  household: Thousandths | null,
  insteadOfPlanned: boolean,
): LoanCheck {
  const { recent, toCome, numbers, digits } = outlook;
  const need = household ?? 0;
  const planned = toCome.loan && !insteadOfPlanned ? [toCome.loan] : [];
  const projection = project({ ...outlook, numbers: { ...numbers, ownerPay: need } }, [...planned, loan]);
  const { debts, shortage } = projection;
  const others = debts.slice(0, -1);
  const books = usualTrade(recent, digits);
  const { usual, months } = evidenceOf(outlook, books);
  const left = (month: Base): Thousandths => leftOver(month, need, projection);
  const lower = (amount: Thousandths): Thousandths => share(amount, 1, 5, digits);
  const [worst] = [...months].sort((a, b) => a.income - a.costs - (b.income - b.costs));
  const room: Room | null = usual
    ? {
        basis: !books ? 'plan' : books.exact ? 'books' : 'estimate',
        earned: usual.income - usual.costs,
        usual: left(usual),
        worst: worst ? { month: worst.month, left: left(worst) } : null,
        lowerSales: left({
          ...usual,
          income: usual.income - lower(usual.income),
          costs: usual.costs - lower(usual.goods),
        }),
      }
    : null;

  const missing = [
    recent.length < USUAL_MONTHS && ({ kind: 'months', count: USUAL_MONTHS - recent.length } as const),
    !!books && usual?.costs === 0 && ({ kind: 'costs' } as const),
    household === null && ({ kind: 'household' } as const),
    // Only the estimate of the stock pays for the loan: what came in and went out would not.
    !!books &&
      !books.exact &&
      !!room &&
      room.usual >= 0 &&
      left(books) < 0 &&
      ({ kind: 'stockCount' } as const),
    ...others.map((debt) => debt.basis === 'assumed' && ({ kind: 'terms', debt } as const)),
  ].filter((each) => each !== false);
  const found: Record<Risk, boolean> = {
    worstMonth: (room?.worst?.left ?? 0) < 0,
    lowerSales: (room?.lowerSales ?? 0) < 0,
    largeShare: !!room && 3 * monthlyPayments(projection) > room.earned,
    overdue: others.some(({ overdue }) => overdue > 0),
    shortage: shortage !== null,
  };
  const risks = (Object.keys(found) as Risk[]).filter((risk) => found[risk]);
  return {
    verdict:
      room && room.usual < 0
        ? 'tooMuch'
        : missing.length > 0
          ? 'unsure'
          : risks.length > 0
            ? 'tight'
            : 'easy',
    room,
    others: others.filter(({ perMonth }) => perMonth > 0),
    payment: monthlyPayments({ debts: debts.slice(-1) }),
    missing,
    risks,
    shortage,
  };
}
