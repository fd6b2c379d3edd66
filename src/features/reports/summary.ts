import { monthOf, type Month } from '@/books/calendar/day';
import type { Certainty } from '@/books/figures/certainty';
import { sum } from '@/books/numbers/money';
import { isIncome, TRANSACTION_TYPES } from '@/books/records/kinds';
import type { Block } from '@/files/document';
import { capitalised, type Translator } from '@/i18n/translator';
import { qualifiedEarnings, sharedFigures, worthOn, type QualifiedEarnings } from '@/store/queries/earnings';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { monthsUpTo, monthWithin } from './breakdowns';
import { labelledEarnings } from './earned';
import { sinceStart } from './goods';
import type { Builder, Line, ReportRequest } from './report';
import { hasAndOwes, worthLabel } from './worth';

/** Several wallets, loans or savings groups become one line each, so that the summary keeps to its page. */
function byKind({ translator: { t } }: ReportRequest, own: AccountWithBalance[]): AccountWithBalance[] {
  const names = {
    wallet: t('common.cashBalance'),
    loan: t('money.kind.loan'),
    savings: t('money.kind.savings'),
  };
  return Object.entries(names).flatMap(([kind, name]) => {
    const [first, ...others] = own.filter((account) => account.kind === kind);
    return !first || others.length === 0
      ? (first ?? [])
      : {
          ...first,
          id: '',
          name,
          preset: null,
          balance: first.balance + sum(others.map(({ balance }) => balance)),
        };
  });
}

const labelOf = (translator: Translator, month: Month): string =>
  capitalised(translator.month(month, 'shortMonth'));

type MonthEarned = QualifiedEarnings & { month: Month };

/** Beside each month's figure stands how it is known. */
function howKnown({ t }: Translator, { reasons, basis }: Certainty): string {
  return t(reasons.length > 0 && basis === 'items' ? 'reports.basis.guessedCosts' : `reports.basis.${basis}`);
}

function monthTable(translator: Translator, months: readonly MonthEarned[], total: QualifiedEarnings): Block {
  const { t, amount } = translator;
  const figures = (each: QualifiedEarnings): string[] => [
    ...[each.income, each.outflow, each.profit].map(amount),
    `${each.certainty.level === 'exact' ? '' : '≈ '}${amount(each.earned)}`,
    amount(each.takenByOwner),
  ];
  return {
    wordColumns: 2,
    columns: [
      translator.symbol,
      t('reports.howKnown'),
      t('common.income'),
      t('common.expenses'),
      t('common.profit'),
      t('reports.earned'),
      t('moves.tookHome'),
    ],
    rows: [
      ...months.map((each) => ({
        cells: [labelOf(translator, each.month), howKnown(translator, each.certainty), ...figures(each)],
      })),
      { cells: [t('common.total'), '', ...figures(total)], strong: true },
    ],
  };
}

/** One page for a lender or facilitator. */
export const summary: Builder = async (db, request) => {
  const { translator, range } = request;
  const { t, money } = translator;
  const whole = await sinceStart(db, request);
  const months = monthsUpTo(monthOf(range.to), 6).filter((month) => month >= monthOf(whole.range.from));
  const six = { from: `${months[0] ?? monthOf(range.to)}-01`, to: range.to };
  const shared = await sharedFigures(db);
  const total = await labelledEarnings(db, { ...request, range: six }, shared);
  const standing = await worthOn(db, range.to, shared);
  const earned: MonthEarned[] = [];
  for (const month of months)
    earned.push({ month, ...(await qualifiedEarnings(db, monthWithin(month, range.to), shared)) });
  const { has, owes } = await hasAndOwes(db, whole, standing, (own) => byKind(request, own));
  const sales = earned.map(({ income, month }): Line => ({
    label: labelOf(translator, month),
    amount: income,
    tone: 'in',
    link: { entries: { types: TRANSACTION_TYPES.filter(isIncome) }, range: monthWithin(month, range.to) },
  }));
  const onScreen = {
    ...total,
    period: translator.days(six),
    sections: [
      { title: t('common.income'), lines: sales },
      {
        title: t('reports.earned'),
        lines: earned.map(({ month, earned: amount, certainty }): Line => ({
          label: labelOf(translator, month),
          detail: howKnown(translator, certainty),
          amount,
          link: { report: 'story', range: monthWithin(month, range.to) },
        })),
      },
      { title: t('reports.has'), lines: has },
      { title: t('reports.owes'), lines: owes },
    ],
  };
  if (!request.forPaper) return onScreen;

  const rows = (lines: Line[]): { cells: string[]; strong?: boolean }[] =>
    lines.map((line) => ({ cells: [line.label, money(line.amount)], strong: line.strong }));
  const figures = [
    { label: t('common.income'), amount: total.income },
    ...(total.headline ? [total.headline] : []),
    {
      label: worthLabel(translator, (await qualifiedEarnings(db, whole.range, shared)).certainty),
      amount: standing.worth,
    },
  ];
  const { level, least, most } = total.certainty;
  return {
    ...onScreen,
    notes:
      level === 'exact'
        ? []
        : [
            [t('estimate.between', { least: money(least), most: money(most) }), ...(total.notes ?? [])].join(
              ' ',
            ),
          ],
    printed: [
      { figures: figures.map((figure) => ({ label: figure.label, value: money(figure.amount) })) },
      {
        title: t('common.income'),
        bars: sales.map(({ label, amount: value }) => ({ label, value, tone: 'in' })),
      },
      monthTable(translator, earned, total),
      { title: t('reports.has'), rows: rows(has) },
      { title: t('reports.owes'), rows: rows(owes) },
    ],
  };
};
