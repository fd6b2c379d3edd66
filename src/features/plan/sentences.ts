import type { Bar } from '@/books/chart';
import type { Month } from '@/books/day';
import type { Thousandths } from '@/books/money';
import type { PlanNumbers } from '@/books/plan/records';
import { breakEven, type Funding } from '@/books/plan/targets';
import { capitalised, type Words } from '@/i18n/words';
import type { WholePlan } from '@/store/plan';

// What the plan says, on screen and on paper alike.

export function breakEvenSentence({ t, whole }: Words, numbers: PlanNumbers): string {
  const answer = breakEven(numbers);
  return answer.kind === 'units'
    ? t('price.answer.units', { perDay: whole(answer.perDay), perMonth: whole(answer.perMonth) })
    : t(`price.answer.${answer.kind}`);
}

export function fundingSentence({ t, money }: Words, { missing, paybackMonths }: Funding): string {
  const payback =
    paybackMonths === null
      ? ''
      : paybackMonths === 'never'
        ? t('plan.neverBack')
        : t('plan.earnedBack', { count: paybackMonths });
  return `${missing > 0 ? t('plan.missing', { amount: money(missing) }) : t('plan.covered')} ${payback}`.trim();
}

export function monthName(words: Words, month: Month): string {
  return capitalised(words.month(month, 'shortMonth'));
}

export function comparisonBars({ t }: Words, month: WholePlan['months'][number]): Bar[] {
  return [
    {
      label: t('plan.plannedIncome'),
      value: month.expectedIncome,
      tone: 'in',
      planned: true,
      testID: 'planned-income',
    },
    { label: t('plan.actualIncome'), value: month.income, tone: 'in', testID: 'actual-income' },
    {
      label: t('plan.plannedCosts'),
      value: month.expectedCosts,
      tone: 'out',
      planned: true,
      testID: 'planned-costs',
    },
    { label: t('plan.actualCosts'), value: month.outflow, tone: 'out', testID: 'actual-costs' },
  ];
}

export type CashMonths = readonly { month: Month; cash: Thousandths }[];

export function cashBars(words: Words, months: CashMonths): Bar[] {
  return months.map(({ month, cash }) => ({
    label: monthName(words, month),
    value: cash,
    tone: cash < 0 ? 'out' : 'accent',
  }));
}

export function cashSentence(words: Words, months: CashMonths): string {
  const short = months.find(({ cash }) => cash < 0);
  return short
    ? words.t('plan.runsOut', { month: words.month(short.month), amount: words.money(-short.cash) })
    : words.t('plan.lasts');
}
