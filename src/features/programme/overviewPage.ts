import type { Day } from '@/books/calendar/day';
import { ownMonths } from '@/books/programme/business';
import { FLOWS, groupMonth, totalOver, type Figure, type Group } from '@/books/programme/group';
import type { Visit } from '@/books/programme/visits';
import type { Block, Printable } from '@/files/document';
import { capitalised, type Translator } from '@/i18n/translator';
import { describeGroup, describeVisits, inCurrency, LABELS, marked } from './wording';

/** A workbook is the place for more. */
const MAX_LISTED = 50;

function groupBlocks(translator: Translator, group: Group): Block[] {
  const { t, money, amount, whole } = translator;
  const cell = (figure: Figure | null): string => (figure ? marked(figure, amount) : '');
  const rows = group.months.map(([month, held]) => {
    const { recording, businesses, figures } = groupMonth(month, held);
    const { sales, earned, takenHome, loans, overdue } = figures;
    return {
      cells: [
        capitalised(translator.month(month, 'shortMonth')),
        `${whole(recording)} / ${whole(businesses)}`,
        ...[sales.total, sales.median, earned.total, earned.median].map(cell),
        ...[takenHome.total, loans.total, overdue.total].map(cell),
      ],
    };
  });
  return [
    {
      title: `${group.currency} · ${describeGroup(translator, group)}`,
      figures: FLOWS.map((flow) => ({ label: t(LABELS[flow]), value: marked(group.totals[flow], money) })),
    },
    {
      columns: [
        translator.symbol,
        t('overview.recording'),
        ...[t(LABELS.sales), t('overview.medianSales'), t(LABELS.earned), t('overview.medianEarned')],
        ...[t(LABELS.takenHome), t(LABELS.loans), t(LABELS.overdue)],
      ],
      rows,
    },
  ];
}

function businessBlocks(translator: Translator, visits: readonly Visit[]): Block[] {
  const { t, whole } = translator;
  const rows = visits.slice(0, MAX_LISTED).map((visit) => {
    const { business } = visit;
    const { money } = inCurrency(translator, business.currency);
    const why = visit.reasons.map(({ kind }) => t(`overview.inShort.${kind}`)).join(' · ');
    const totals = (['sales', 'earned'] as const).map((flow) => totalOver(ownMonths(business), flow));
    return { cells: [business.name, why, ...totals.map((total) => marked(total, money))] };
  });
  const count = visits.length - rows.length;
  return [
    {
      title: describeVisits(translator, visits),
      wordColumns: 2,
      columns: [
        t('common.name'),
        t('overview.whyVisit'),
        t('overview.salesInAll'),
        t('overview.earnedInAll'),
      ],
      rows,
    },
    ...(count > 0 ? [{ text: t('overview.moreInWorkbook', { number: whole(count) }) }] : []),
  ];
}

/** For the programme's report: each currency's figures, then the businesses in the order of their visits. */
export function overviewPage(
  translator: Translator,
  groups: readonly Group[],
  visits: readonly Visit[],
  today: Day,
): Printable {
  const { t } = translator;
  return {
    business: t('appName'),
    title: t('overview.title'),
    subtitle: translator.day(today),
    blocks: [
      ...groups.flatMap((group) => groupBlocks(inCurrency(translator, group.currency), group)),
      ...businessBlocks(translator, visits),
    ],
    footer: t('overview.notes'),
  };
}
