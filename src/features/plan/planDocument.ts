import { monthOf, type Day } from '@/books/calendar/day';
import { sum } from '@/books/numbers/money';
import { fundingOf, usualMonth } from '@/books/plan/targets';
import type { Block, Printable } from '@/files/document';
import type { Translator } from '@/i18n/translator';
import type { WholePlan } from '@/store/commands/plan';
import {
  breakEvenSentence,
  cashBars,
  cashSentence,
  comparisonBars,
  fundingSentence,
  monthName,
  type CashMonths,
} from './sentences';
import { IDEA } from './steps';

function priceBlocks(translator: Translator, { plan: { numbers } }: WholePlan): Block[] {
  const { t, money, quantity } = translator;
  const shown = (value: number | null, show = money): string => (value === null ? '–' : show(value));
  if (numbers.products.length === 0) return [];
  return [
    {
      title: t('price.title'),
      columns: ['', t('price.price'), t('price.cost'), t('price.perDay')],
      rows: numbers.products.map(({ name, price, cost, perDay }) => ({
        cells: [name || t('price.one'), shown(price), shown(cost), shown(perDay, quantity)],
      })),
    },
    {
      figures: [
        { label: t('price.fixedCosts'), value: shown(numbers.fixedCosts) },
        { label: t('price.ownerPay'), value: shown(numbers.ownerPay) },
        {
          label: t('price.left'),
          value: shown(usualMonth(numbers, translator.digits)?.leftAfterPay ?? null),
        },
      ],
    },
    { text: breakEvenSentence(translator, numbers) },
  ];
}

function startupBlocks(translator: Translator, { plan: { numbers }, costs }: WholePlan): Block[] {
  const { t, money } = translator;
  const funding = fundingOf(numbers, costs, translator.digits);
  if (costs.length === 0) return [];
  return [
    {
      title: t('plan.startup'),
      rows: [
        ...costs.map(({ label, amount, bought }) => ({
          cells: [bought ? `${label} (${t('plan.bought')})` : label, money(amount)],
        })),
        { cells: [t('common.total'), money(funding.needed)], strong: true },
      ],
    },
    {
      figures: (['ownSavings', 'grant', 'loan'] as const).map((source) => ({
        label: t(`plan.sources.${source}`),
        value: money(numbers[source] ?? 0),
      })),
    },
    { text: fundingSentence(translator, funding) },
  ];
}

function forecastBlocks(translator: Translator, { months }: WholePlan, today: Day): Block[] {
  const { t, amount } = translator;
  if (months.length === 0) return [];
  const begun = months.filter(({ month }) => month <= monthOf(today));
  const total = (
    rows: typeof months,
    figure: 'expectedIncome' | 'expectedCosts' | 'income' | 'outflow',
  ): number => sum(rows.map((row) => row[figure]));
  const cells = (label: string, rows: typeof months, actual: boolean): string[] => [
    label,
    ...(['expectedIncome', 'income', 'expectedCosts', 'outflow'] as const).map((figure) =>
      actual || figure.startsWith('expected') ? amount(total(rows, figure)) : '',
    ),
  ];
  const table: Block = {
    title: t('plan.forecast'),
    columns: [
      translator.symbol,
      t('plan.plannedIncome'),
      t('plan.actualIncome'),
      t('plan.plannedCosts'),
      t('plan.actualCosts'),
    ],
    rows: [
      ...months.map((row) => ({
        cells: cells(monthName(translator, row.month), [row], begun.includes(row)),
      })),
      { cells: cells(t('common.total'), months, begun.length > 0), strong: true },
    ],
  };
  // A month that has only begun would be set against all that was planned for it.
  const over = begun.filter(({ month }) => month < monthOf(today));
  const [first] = over;
  const soFar = first && {
    ...first,
    expectedIncome: total(over, 'expectedIncome'),
    expectedCosts: total(over, 'expectedCosts'),
    income: total(over, 'income'),
    outflow: total(over, 'outflow'),
  };
  return soFar
    ? [table, { title: `${t('plan.versus')} · ${t('plan.soFar')}`, bars: comparisonBars(translator, soFar) }]
    : [table];
}

/** The plan for a lender or a grant programme. What has not been written is left out. */
export function planDocument(
  translator: Translator,
  business: string,
  whole: WholePlan,
  cash: CashMonths,
  today: Day,
): Printable {
  const { t } = translator;
  const [first, last] = [whole.months[0], whole.months[whole.months.length - 1]];
  return {
    business,
    title: t('plan.documentTitle'),
    subtitle: first && last && `${monthName(translator, first.month)} – ${monthName(translator, last.month)}`,
    blocks: [
      ...IDEA.filter((field) => whole.plan[field] !== '').map((field) => ({
        title: t(`plan.idea.${field}`),
        text: whole.plan[field],
      })),
      ...priceBlocks(translator, whole),
      ...startupBlocks(translator, whole),
      ...forecastBlocks(translator, whole, today),
      ...(cash.length > 0
        ? [
            { title: t('plan.cash'), bars: cashBars(translator, cash) },
            { text: cashSentence(translator, cash) },
          ]
        : []),
    ],
    footer: t('reports.footer', { day: translator.day(today) }),
  };
}
