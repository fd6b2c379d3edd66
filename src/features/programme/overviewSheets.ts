import type { Progress } from '@/books/bytes';
import { ONE, type Thousandths } from '@/books/numbers/money';
import type { HeldMonth } from '@/books/programme/business';
import { groupMonth, MEASURES, type Group } from '@/books/programme/group';
import { dayOf, isEstimate } from '@/books/programme/summary';
import type { Visit } from '@/books/programme/visits';
import type { Written } from '@/files/sheets/table';
import type { Pages } from '@/files/sheets/writeSheet';
import type { TextKey } from '@/i18n/translate';
import type { Translator } from '@/i18n/translator';
import { yieldToUi } from '@/platform/yieldToUi';
import { activityName, describeReasons, LABELS } from './wording';

// Each sheet is one plain table, so that a column can be filtered and added up.

const BUSINESSES_A_PAGE = 50;

const amount = (thousandths: Thousandths | null | undefined): Written =>
  typeof thousandths === 'number' ? { thousandths } : null;
const count = (number: number): Written => amount(number * ONE);

function monthColumns({ t }: Translator): [TextKey, (month: HeldMonth) => Written][] {
  const measure = (name: keyof typeof LABELS): [TextKey, (month: HeldMonth) => Written] => [
    LABELS[name],
    (month) => amount(month[name]),
  ];
  return [
    ['settings.currency', ({ currency }) => currency],
    ['reports.periods.month', ({ month }) => month],
    measure('sales'),
    ['types.otherIncome', ({ otherIncome }) => amount(otherIncome)],
    measure('costs'),
    measure('earned'),
    ['overview.estimate', (month) => (isEstimate(month) ? '≈' : null)],
    ['reports.howKnown', ({ known }) => t(`reports.basis.${known}`)],
    ...(['takenHome', 'owedToMe', 'iOwe', 'loans', 'overdue'] as const).map(measure),
    ['summary.overdueInstalments', ({ overdueInstalments }) => count(overdueInstalments)],
    ['summary.plannedIncome', ({ plannedIncome }) => amount(plannedIncome)],
    ['summary.plannedCosts', ({ plannedCosts }) => amount(plannedCosts)],
    ['summary.daysRecorded', ({ daysRecorded }) => count(daysRecorded)],
    ['summary.lastRecorded', ({ lastRecorded }) => lastRecorded && { day: lastRecorded }],
    ['overview.summaryOf', ({ asOf }) => ({ day: dayOf(asOf) })],
  ];
}

/** A row for each business and month. The reasons for a visit stand on its latest. */
export async function* businessPages(
  translator: Translator,
  visits: readonly Visit[],
  report: Progress,
): Pages {
  const { t } = translator;
  const columns = monthColumns(translator);
  const labels: TextKey[] = ['common.name', 'summary.activity', ...columns.map(([label]) => label)];
  yield [[...labels.map((label) => t(label)), t('overview.whyVisit'), t('summary.bookId')]];
  for (let start = 0; start < visits.length; start += BUSINESSES_A_PAGE) {
    yield visits.slice(start, start + BUSINESSES_A_PAGE).flatMap((visit) => {
      const { name, activity, bookId, months } = visit.business;
      return months.map((month, place) => [
        name,
        activityName(translator, activity),
        ...columns.map(([, cell]) => cell(month)),
        place === months.length - 1 ? describeReasons(translator, visit).join(' · ') : null,
        bookId,
      ]);
    });
    report(start / visits.length);
    await yieldToUi();
  }
}

/** A row for each currency and month, with its totals and medians. */
export async function* groupPages({ t, labelled }: Translator, groups: readonly Group[]): Pages {
  yield [
    [
      t('settings.currency'),
      t('reports.periods.month'),
      t('overview.businessesTab'),
      t('overview.recording'),
      ...MEASURES.flatMap((measure) => [
        t(LABELS[measure]),
        labelled(t('overview.median'), t(LABELS[measure])),
      ]),
      t('overview.estimate'),
    ],
  ];
  for (const { currency, months } of groups)
    yield months.map(([month, held]) => {
      const { businesses, recording, figures } = groupMonth(month, held);
      const estimates = MEASURES.filter((measure) => figures[measure].total.estimate);
      return [
        currency,
        month,
        count(businesses),
        count(recording),
        ...MEASURES.flatMap((measure) => [figures[measure].total, figures[measure].median]).map((figure) =>
          amount(figure?.amount),
        ),
        estimates.map((measure) => `≈ ${t(LABELS[measure])}`).join(', '),
      ];
    });
}
