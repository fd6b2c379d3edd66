import type { Month } from '@/books/calendar/day';
import { opposite, sum, type Thousandths } from '@/books/numbers/money';
import { costOf } from '@/books/plan/offer';
import { isPartMonth } from '@/books/plan/pace';
import {
  isUnderWay,
  leftAfterPay,
  leftOver,
  monthlyPayments,
  project,
  type Outlook,
  type ProjectedMonth,
  type Projection,
} from '@/books/plan/projection';
import { usualMonth } from '@/books/plan/targets';
import { USUAL_MONTHS, usualTrade } from '@/books/plan/trade';
import type { Block, TableRow } from '@/files/document';
import { describeQuote, yearlyRateText } from '@/i18n/describeLoan';
import type { Translator } from '@/i18n/translator';
import { cashNotes, cashSentence, debtName, joined, monthName } from './sentences';

// The projection, as the printed plan shows it.

function summaryBlocks(translator: Translator, outlook: Outlook, projection: Projection): Block[] {
  const { t, money } = translator;
  const { months, debts } = projection;
  if (months.length === 0 && debts.length === 0) return [];
  const [left, payments] = [leftAfterPay(outlook), monthlyPayments(projection)];
  const figures: [label: string, value: Thousandths | null][] = [
    [t('plan.paper.asked'), outlook.toCome.loan?.amount ?? null],
    [t('price.left'), left],
    [t('plan.paper.debtsAMonth'), payments || null],
    [t('plan.paper.lowestCash'), months.length > 0 ? Math.min(...months.map(({ cash }) => cash)) : null],
  ];
  const answered = usualMonth(outlook.numbers, outlook.digits);
  const byPrice = answered && leftOver(answered, projection.pay, { debts: [] });
  const overdue = sum(debts.map((debt) => debt.overdue));
  const { length } = outlook.recent;
  const real = usualTrade(outlook.recent, outlook.digits);
  return [
    { figures: figures.flatMap(([label, value]) => (value === null ? [] : { label, value: money(value) })) },
    {
      text: joined([
        cashSentence(translator, projection),
        left !== null && payments > Math.max(0, left) && t('plan.paper.notCovered'),
        byPrice !== null &&
          left !== null &&
          byPrice < left &&
          t('plan.paper.priceLeavesLess', { amount: money(byPrice) }),
        overdue > 0 && t('plan.paper.overdue', { amount: money(overdue) }),
        real
          ? t(real.exact ? 'plan.paper.byBooks' : 'plan.paper.byEstimate', {
              count: Math.min(length, USUAL_MONTHS),
              income: money(real.income),
              earned: money(real.earned),
            })
          : t('plan.paper.noBooks'),
      ]),
    },
  ];
}

function debtBlocks(translator: Translator, { debts }: Projection): Block[] {
  const { t, money, day, labelled } = translator;
  if (debts.length === 0) return [];
  const lines = debts.flatMap((debt) => {
    if (!debt.terms) return [];
    const { cost, yearlyRate } = costOf(debt.terms);
    const costs = t('plan.paper.loanCosts', {
      amount: money(cost),
      rate: yearlyRateText(translator, yearlyRate),
    });
    return `${labelled(debtName(translator, debt), describeQuote(translator, debt.terms))}. ${costs}`;
  });
  const table: Block = {
    title: t('plan.debts'),
    columns: [
      '',
      t('plan.paper.owed'),
      t('plan.paper.aMonth'),
      t('loan.overdue'),
      t('plan.paper.lastPayment'),
    ],
    rows: debts.map((debt) => {
      const { owed, perMonth, basis, instalments } = debt;
      const last = instalments[instalments.length - 1];
      return {
        cells: [
          debtName(translator, debt),
          money(owed),
          money(perMonth),
          money(debt.overdue),
          basis === 'terms' && last ? day(last.date) : t('plan.paper.notGiven'),
        ],
      };
    }),
  };
  return lines.length > 0 ? [table, { text: lines.join('\n') }] : [table];
}

type Column = [heading: string, figure: (row: ProjectedMonth) => Thousandths];

function monthBlocks(translator: Translator, outlook: Outlook, projection: Projection): Block[] {
  const { t, amount, symbol } = translator;
  const { months } = projection;
  if (months.length === 0) return [];
  const label = (month: Month): string =>
    `${monthName(translator, month)}${isUnderWay(outlook, month) || isPartMonth(month, outlook.startDate) ? ' *' : ''}`;
  const used = (columns: Column[]): Column[] =>
    columns.filter(([, figure]) => months.some((row) => figure(row) !== 0));
  const table = (title: string, flows: Column[], balances: Column[], first: TableRow[]): Block => ({
    title,
    columns: [symbol, ...[...flows, ...balances].map(([heading]) => heading)],
    rows: [
      ...first,
      ...months.map((row) => ({
        cells: [label(row.month), ...[...flows, ...balances].map(([, figure]) => amount(figure(row)))],
      })),
      {
        cells: [
          t('common.total'),
          ...flows.map(([, figure]) => amount(sum(months.map(figure)))),
          ...balances.map(() => ''),
        ],
        strong: true,
      },
    ],
  });
  const results: Column[] = [
    [t('common.income'), ({ income }) => income],
    [t('reports.costs'), ({ costs }) => costs],
    ...used([[t('plan.paper.interest'), ({ loanCosts }) => loanCosts]]),
    [t('plan.result'), ({ result }) => result],
  ];
  const flows: Column[] = [
    [t('plan.paper.fromTrade'), ({ income, costs }) => income - costs],
    ...used([
      [t('plan.paper.pay'), ({ pay }) => opposite(pay)],
      [t('plan.startup'), ({ startup }) => opposite(startup)],
      [t('plan.paper.funding'), ({ funding }) => funding],
      [t('plan.paper.promised'), ({ promised }) => promised],
      [t('plan.paper.debtsPaid'), ({ debtsPaid }) => opposite(debtsPaid)],
    ]),
  ];
  const owing = projection.debts.length > 0;
  const balances: Column[] = [
    [t('plan.paper.cashAtEnd'), ({ cash }) => cash],
    ...(owing ? [[t('plan.paper.debtsAtEnd'), ({ debts }) => debts] satisfies Column] : []),
  ];
  const today = [
    t('common.today'),
    ...flows.map(() => ''),
    amount(projection.cash),
    ...(owing ? [amount(projection.owed)] : []),
  ];
  const isPart = months.some(({ month }) => label(month).endsWith('*'));
  return [
    table(t('plan.forecast'), results, [], []),
    table(t('plan.cash'), flows, balances, [{ cells: today }]),
    { text: joined([isPart && t('plan.paper.restOfMonth'), ...cashNotes(translator, outlook, projection)]) },
  ];
}

/** `summary` goes first on the page, and `details` after the start-up costs. */
export function projectionBlocks(
  translator: Translator,
  outlook: Outlook,
): Record<'summary' | 'details', Block[]> {
  const projection = project(outlook);
  return {
    summary: summaryBlocks(translator, outlook, projection),
    details: [...debtBlocks(translator, projection), ...monthBlocks(translator, outlook, projection)],
  };
}
