import { monthOf, type Month } from '@/books/calendar/day';
import { sum } from '@/books/numbers/money';
import { isIncome, TRANSACTION_TYPES } from '@/books/records/kinds';
import type { Block } from '@/files/document';
import { capitalised, type Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import { qualifiedEarnings, worthOn, type QualifiedEarnings } from '@/store/queries/earnings';
import { equipmentHistories } from '@/store/queries/equipment';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { monthsUpTo, monthWithin, resultsWithin } from './breakdowns';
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

async function monthTable(
  db: Db,
  { translator, range }: ReportRequest,
  months: Month[],
  total: QualifiedEarnings,
): Promise<Block> {
  const { t, amount } = translator;
  const assets = await equipmentHistories(db);
  const cells = (label: string, each: QualifiedEarnings): string[] => [
    label,
    ...[each.income, each.outflow, each.profit].map(amount),
    each.certainty.level === 'unknown'
      ? '–'
      : `${each.certainty.level === 'estimate' ? '≈ ' : ''}${amount(each.earned)}`,
    amount(each.takenByOwner),
  ];
  const rows = await Promise.all(
    months.map(async (month) => ({
      cells: cells(
        labelOf(translator, month),
        await qualifiedEarnings(db, monthWithin(month, range.to), assets),
      ),
    })),
  );
  return {
    columns: [
      translator.symbol,
      t('common.income'),
      t('common.expenses'),
      t('common.profit'),
      t('reports.earned'),
      t('moves.tookHome'),
    ],
    rows: [...rows, { cells: cells(t('common.total'), total), strong: true }],
  };
}

/** One page for a lender or facilitator. */
export const summary: Builder = async (db, request) => {
  const { translator, range } = request;
  const { t, money } = translator;
  const whole = await sinceStart(db, request);
  const months = monthsUpTo(monthOf(range.to), 6).filter((month) => month >= monthOf(whole.range.from));
  const six = { from: `${months[0] ?? monthOf(range.to)}-01`, to: range.to };
  const total = await labelledEarnings(db, { ...request, range: six });
  const standing = await worthOn(db, range.to);
  const { has, owes } = await hasAndOwes(db, whole, standing, (own) => byKind(request, own));
  const sales = (await resultsWithin(db, months, range.to)).map(({ income, month }): Line => ({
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
      label: worthLabel(translator, (await qualifiedEarnings(db, whole.range)).certainty),
      amount: standing.worth,
    },
  ];
  return {
    ...onScreen,
    printed: [
      { figures: figures.map((figure) => ({ label: figure.label, value: money(figure.amount) })) },
      {
        title: t('common.income'),
        bars: sales.map(({ label, amount: value }) => ({ label, value, tone: 'in' })),
      },
      await monthTable(db, request, months, total),
      { title: t('reports.has'), rows: rows(has) },
      { title: t('reports.owes'), rows: rows(owes) },
    ],
  };
};
