import type { Month } from '@/books/calendar/day';
import type { Bar } from '@/books/figures/chart';
import type { Thousandths } from '@/books/numbers/money';
import type { PlanNumbers } from '@/books/plan/records';
import { breakEven, type Funding } from '@/books/plan/targets';
import { capitalised, type Translator } from '@/i18n/translator';
import type { WholePlan } from '@/store/commands/plan';

// What the plan says, on screen and on paper alike.

export function breakEvenSentence({ t, whole }: Translator, numbers: PlanNumbers): string {
  const answer = breakEven(numbers);
  return answer.kind === 'units'
    ? t('price.answer.units', { perDay: whole(answer.perDay), perMonth: whole(answer.perMonth) })
    : t(`price.answer.${answer.kind}`);
}

export function fundingSentence({ t, money }: Translator, { missing, paybackMonths }: Funding): string {
  const payback =
    paybackMonths === null
      ? ''
      : paybackMonths === 'never'
        ? t('plan.neverBack')
        : t('plan.earnedBack', { count: paybackMonths });
  return `${missing > 0 ? t('plan.missing', { amount: money(missing) }) : t('plan.covered')} ${payback}`.trim();
}

export function monthName(translator: Translator, month: Month): string {
  return capitalised(translator.month(month, 'shortMonth'));
}

export function comparisonBars({ t }: Translator, month: WholePlan['months'][number]): Bar[] {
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

export function cashBars(translator: Translator, months: CashMonths): Bar[] {
  return months.map(({ month, cash }) => ({
    label: monthName(translator, month),
    value: cash,
    tone: cash < 0 ? 'out' : 'accent',
  }));
}

export function cashSentence(translator: Translator, months: CashMonths): string {
  const short = months.find(({ cash }) => cash < 0);
  return short
    ? translator.t('plan.runsOut', {
        month: translator.month(short.month),
        amount: translator.money(-short.cash),
      })
    : translator.t('plan.lasts');
}
