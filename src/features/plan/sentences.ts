import type { Month } from '@/books/calendar/day';
import type { Bar } from '@/books/figures/chart';
import type { Result } from '@/books/figures/totals';
import type { DebtAhead } from '@/books/plan/debts';
import { unlikeAnswers } from '@/books/plan/forecast';
import type { Funding } from '@/books/plan/funding';
import { leftAfterPay, type Outlook, type Projection, type Shortage } from '@/books/plan/projection';
import type { Expected, Product } from '@/books/plan/records';
import { breakEven, leftOut, type PriceAnswers } from '@/books/plan/targets';
import { usualTrade } from '@/books/plan/trade';
import { capitalised, type Translator } from '@/i18n/translator';

// What the plan says, on screen and on paper alike.

export function joined(sentences: readonly (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function productName({ t }: Translator, { products }: PriceAnswers, product: Product): string {
  return product.name.trim() || t('price.numbered', { place: products.indexOf(product) + 1 });
}

export function breakEvenSentence(translator: Translator, answers: PriceAnswers): string {
  const { t, whole, labelled } = translator;
  const answer = breakEven(answers);
  const name = (product: Product): string => productName(translator, answers, product);
  const without = leftOut(answers).map((product) => t('price.leftOut', { name: name(product) }));
  if (answer.kind !== 'units') return joined([t(`price.answer.${answer.kind}`), ...without]);
  const { per, units, perMonth, mix } = answer;
  const parts = mix.map((each) => labelled(name(each.product), whole(each.units)));
  return joined([
    t(`price.sell.${per}`, { units: whole(units) }),
    mix.length + without.length > 1 && `${parts.join(', ')}.`,
    per === 'day' && t('price.inAMonth', { perMonth: whole(perMonth), days: answers.workingDays }),
    ...without,
  ]);
}

export function fundingSentence(
  { t, money }: Translator,
  { needed, fromCash, missing, paybackMonths }: Funding,
): string {
  return joined([
    needed > 0 && (missing > 0 ? t('plan.missing', { amount: money(missing) }) : t('plan.covered')),
    fromCash > 0 && t('plan.fromCash', { amount: money(fromCash) }),
    paybackMonths === 'never' && t('plan.neverBack'),
    typeof paybackMonths === 'number' && t('plan.earnedBack', { count: paybackMonths }),
  ]);
}

export function monthName(translator: Translator, month: Month): string {
  return capitalised(translator.month(month, 'shortMonth'));
}

export function comparisonBars(
  { t }: Translator,
  month: Omit<Expected, 'month'> & Pick<Result, 'income' | 'outflow'>,
): Bar[] {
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

export function debtName({ t }: Translator, { kind, name }: DebtAhead): string {
  return kind === 'supplier' ? t('plan.suppliers') : name || t('plan.plannedLoan');
}

export function shortageSentence({ t, month, money }: Translator, shortage: Shortage): string {
  return t(`plan.short.${shortage.when}`, { month: month(shortage.month), amount: money(shortage.amount) });
}

export function cashSentence(translator: Translator, { months, shortage, lasts }: Projection): string {
  const { t, money } = translator;
  const last = months[months.length - 1];
  if (!last) return t('plan.noMonthsAhead');
  if (shortage) return shortageSentence(translator, shortage);
  return joined([
    t(lasts ? 'plan.lasts' : 'plan.cannotSay'),
    last.debts > 0 && t('plan.stillOwed', { amount: money(last.debts), month: translator.month(last.month) }),
  ]);
}

/** Null while the forecast is what the answers on price and cost give. */
export function unlikeSentence({ t, money }: Translator, outlook: Outlook): string | null {
  const { ahead, numbers } = outlook;
  const count = unlikeAnswers(ahead, numbers, outlook).length;
  const left = leftAfterPay(outlook);
  return count === 0 || left === null ? null : t('plan.unlike', { count, amount: money(left) });
}

/** What a projection takes for granted. */
export function cashNotes(translator: Translator, outlook: Outlook, { debts, pay }: Projection): string[] {
  const { t, money } = translator;
  const { toCome, numbers, promises } = outlook;
  const hasPromises = !!promises && promises.dues.length + promises.repeats.length > 0;
  const coming = toCome.savings + toCome.grant + (toCome.loan?.amount ?? 0);
  const taken = usualTrade(outlook.recent, outlook.digits)?.takenHome ?? 0;
  return [
    t(hasPromises ? 'plan.cashWithPromises' : 'plan.cashFrom'),
    coming > 0 && t('plan.notes.toCome', { amount: money(coming) }),
    ...debts.map(
      (debt) =>
        debt.basis !== 'terms' &&
        t(`plan.notes.${debt.basis}`, {
          name: debtName(translator, debt),
          amount: money(debt.perMonth || debt.owed),
        }),
    ),
    numbers.ownerPay === null &&
      t(pay > 0 ? 'plan.notes.payFromBooks' : 'plan.notes.noPay', { amount: money(pay) }),
    taken > pay && t('plan.notes.takesMore', { amount: money(taken), pay: money(pay) }),
  ].filter((note) => note !== false);
}

export function signedPercent({ t }: Translator, percent: number): string {
  return `${['−', '', '+'][Math.sign(percent) + 1]}${t('common.percent', { value: Math.abs(percent) })}`;
}
