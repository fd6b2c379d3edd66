import { monthOf } from '@/books/calendar/day';
import { sum } from '@/books/numbers/money';
import { fundingOf, SOURCES } from '@/books/plan/funding';
import { asGoals, type Setting } from '@/books/plan/pace';
import { prospectsOf, type Outlook } from '@/books/plan/projection';
import { usualMonth } from '@/books/plan/targets';
import type { Block, Printable, TableRow } from '@/files/document';
import type { Translator } from '@/i18n/translator';
import type { WholePlan } from '@/store/commands/plan';
import { projectionBlocks } from './projectionBlocks';
import {
  breakEvenSentence,
  comparisonBars,
  fundingSentence,
  joined,
  monthName,
  productName,
  unlikeSentence,
} from './sentences';
import { IDEA } from './steps';

function priceBlocks(
  translator: Translator,
  { plan: { numbers } }: WholePlan,
  outlook: Outlook | null,
): Block[] {
  const { t, money, quantity, whole } = translator;
  const products = numbers.products.filter(({ price, cost }) => (price ?? cost) !== null);
  if (products.length === 0) return [];
  const shown = (value: number | null, show = money): string =>
    value === null ? t('plan.paper.notGiven') : show(value);
  const month = usualMonth(numbers, translator.digits);
  const line = (label: string, value: string, strong = false): TableRow => ({
    cells: [label, value],
    strong,
  });
  return [
    {
      title: t('price.title'),
      columns: [
        t('plan.idea.product'),
        t('price.price'),
        t('price.cost'),
        t(`price.sold.${numbers.soldPer}`),
      ],
      rows: products.map((product) => ({
        cells: [
          numbers.products.length > 1
            ? productName(translator, numbers, product)
            : product.name || t('price.one'),
          shown(product.price),
          shown(product.cost),
          shown(product.perDay, quantity),
        ],
      })),
    },
    {
      title: t('loan.aMonth'),
      rows: [
        numbers.soldPer === 'day' && line(t('price.workingDays'), whole(numbers.workingDays)),
        !!month && line(t('presets.sales'), money(month.income)),
        !!month && line(t('plan.paper.goods'), money(month.goods)),
        line(t('price.fixedCosts'), shown(numbers.fixedCosts)),
        line(t('price.ownerPay'), shown(numbers.ownerPay)),
        !!month && line(t('price.left'), money(month.leftAfterPay), true),
      ].filter((row) => row !== false),
    },
    {
      text: joined([breakEvenSentence(translator, numbers), outlook && unlikeSentence(translator, outlook)]),
    },
  ];
}

function startupBlocks(
  translator: Translator,
  { plan: { numbers }, costs }: WholePlan,
  outlook: Outlook | null,
): Block[] {
  const { t, money } = translator;
  const funding = fundingOf(numbers, costs, outlook && prospectsOf(outlook));
  const { savings = 0, grant = 0, loan = null } = outlook?.toCome ?? {};
  const toCome = { ownSavings: savings, grant, loan: loan?.amount ?? 0 };
  function status(source: (typeof SOURCES)[number]): string {
    if (toCome[source] === 0) return t('plan.received');
    return toCome[source] === numbers[source]
      ? t('plan.paper.allToCome')
      : t('plan.paper.toCome', { amount: money(toCome[source]) });
  }
  const sources = SOURCES.filter((source) => numbers[source]).map((source) => ({
    cells: [
      [t(`plan.sources.${source}`), ...(outlook ? [status(source)] : [])].join(' – '),
      money(numbers[source] ?? 0),
    ],
  }));
  const keptBack = sum(SOURCES.map((source) => numbers[source] ?? 0)) - funding.found;
  const blocks: (Block | false)[] = [
    costs.length > 0 && {
      title: t('plan.startup'),
      rows: [
        ...costs.map(({ label, amount, bought }) => ({
          cells: [`${label} – ${t(bought ? 'plan.bought' : 'plan.paper.toBuy')}`, money(amount)],
        })),
        { cells: [t('common.total'), money(funding.needed)], strong: true },
      ],
    },
    sources.length > 0 && {
      title: t('plan.paper.funding'),
      rows: [
        ...sources,
        ...(keptBack > 0 ? [{ cells: [t('plan.paper.keptBack'), money(-keptBack)] }] : []),
        { cells: [t('common.total'), money(funding.found)], strong: true },
      ],
    },
    costs.length > 0 && { text: fundingSentence(translator, funding) },
  ];
  return blocks.filter((block) => block !== false);
}

/** Only months that are over are added up, and against their own plan. An earlier plan lists its other months too. */
function actualBlocks(
  translator: Translator,
  { months, plan }: WholePlan,
  setting: Setting,
  listAll: boolean,
): Block[] {
  const { t, amount } = translator;
  const now = monthOf(plan.closedOn ?? setting.today);
  const goals = asGoals(months, plan.numbers, setting);
  const over = goals.filter(({ month }) => month < now);
  const total = {
    expectedIncome: sum(over.map(({ expectedIncome }) => expectedIncome)),
    expectedCosts: sum(over.map(({ expectedCosts }) => expectedCosts)),
    income: sum(over.map(({ income }) => income)),
    outflow: sum(over.map(({ outflow }) => outflow)),
  };
  const cells = (label: string, row: typeof total, lived = true): string[] => [
    label,
    amount(row.expectedIncome),
    lived ? amount(row.income) : '',
    amount(row.expectedCosts),
    lived ? amount(row.outflow) : '',
  ];
  const rest = goals.flatMap((row) => {
    const name = monthName(translator, row.month);
    if (row.month < now) return [];
    if (listAll) return { cells: cells(name, row, false) };
    return row.month === now && row.income + row.outflow > 0
      ? { cells: cells(`${name} (${t('plan.soFar')})`, row) }
      : [];
  });
  if (over.length + rest.length === 0) return [];
  const table: Block = {
    title: t('plan.versus'),
    columns: [
      translator.symbol,
      t('plan.plannedIncome'),
      t('plan.actualIncome'),
      t('plan.plannedCosts'),
      t('plan.actualCosts'),
    ],
    rows: [
      ...over.map((row) => ({ cells: cells(monthName(translator, row.month), row) })),
      ...(over.length > 1
        ? [{ cells: cells(t('plan.paper.monthsOver', { count: over.length }), total), strong: true }]
        : []),
      ...rest,
    ],
  };
  return [
    table,
    ...(over.length > 0 ? [{ bars: comparisonBars(translator, total) }] : []),
    ...(months.some(({ month, outflow }) => month <= now && outflow > 0)
      ? [{ text: t('plan.paper.actualHolds') }]
      : []),
  ];
}

/** The plan for a lender or a grant programme. What has not been written is left out. An earlier plan has no outlook. */
export function planDocument(
  translator: Translator,
  business: string,
  whole: WholePlan,
  setting: Setting,
  outlook: Outlook | null,
): Printable {
  const { t } = translator;
  const [first, last] = [whole.months[0], whole.months[whole.months.length - 1]];
  const ahead = outlook && projectionBlocks(translator, outlook);
  return {
    business,
    title: t('plan.documentTitle'),
    subtitle: first && last && `${monthName(translator, first.month)} – ${monthName(translator, last.month)}`,
    blocks: [
      ...(ahead?.summary ?? []),
      ...IDEA.filter((field) => whole.plan[field] !== '').map((field) => ({
        title: t(`plan.idea.${field}`),
        text: whole.plan[field],
      })),
      ...priceBlocks(translator, whole, outlook),
      ...startupBlocks(translator, whole, outlook),
      ...(ahead?.details ?? []),
      ...actualBlocks(translator, whole, setting, !outlook),
    ],
    footer: t('plan.paper.footer', { day: translator.day(setting.today) }),
  };
}
