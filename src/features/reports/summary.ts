import { monthOf } from '@/books/day';
import { sum } from '@/books/money';
import { capitalised } from '@/i18n/words';
import { guardedEarnings, worthOn, type GuardedEarnings } from '@/store/earnings';
import { equipmentHistories } from '@/store/inventory';
import { type AccountWithBalance } from '@/store/lookups';
import { monthsUpTo, monthWithin } from './breakdowns';
import { honestEarnings } from './earned';
import { type Asked, type Builder, type Line } from './report';

import { hasAndOwes, sinceStart } from './standing';

/** Several wallets, loans or savings groups become one line each, so that the summary keeps to its page. */
function byKind({ words: { t } }: Asked, own: AccountWithBalance[]): AccountWithBalance[] {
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

/** One page for a lender or facilitator. */
export const summary: Builder = async (db, asked) => {
  const { words, range } = asked;
  const { t, money, amount } = words;
  const whole = await sinceStart(db, asked);
  const months = monthsUpTo(monthOf(range.to), 6).filter((month) => month >= monthOf(whole.range.from));
  const rangeOf = (month: string): Asked['range'] => monthWithin(month, range.to);
  const six = { from: `${months[0] ?? monthOf(range.to)}-01`, to: range.to };
  const total = await honestEarnings(db, { ...asked, range: six });
  const assets = await equipmentHistories(db);
  const monthly = await Promise.all(
    months.map(async (month) => ({
      ...(await guardedEarnings(db, rangeOf(month), assets)),
      month,
      label: capitalised(words.month(month, 'shortMonth')),
    })),
  );
  const standing = await worthOn(db, range.to);
  const { has, owes } = await hasAndOwes(db, whole, standing, (own) => byKind(asked, own));
  const cells = (label: string, each: GuardedEarnings): string[] => [
    label,
    ...[each.income, each.outflow, each.profit].map(amount),
    each.unnamed === 'count' ? '–' : amount(each.earned),
    amount(each.takenByOwner),
  ];
  const rows = (lines: Line[]): { cells: string[]; strong?: boolean }[] =>
    lines.map((line) => ({ cells: [line.label, money(line.amount)], strong: line.strong }));
  const sales = monthly.map(({ label, income, month }): Line => ({
    label,
    amount: income,
    tone: 'in',
    link: { report: 'story', range: rangeOf(month) },
  }));
  const figures = [
    { label: t('common.income'), amount: total.income },
    ...(total.headline ? [total.headline] : []),
    { label: t('reports.worth'), amount: standing.worth },
  ];
  return {
    ...total,
    period: words.days(six),
    sections: [
      { title: t('common.income'), lines: sales },
      { title: t('reports.has'), lines: has },
      { title: t('reports.owes'), lines: owes },
    ],
    printed: [
      { figures: figures.map((figure) => ({ label: figure.label, value: money(figure.amount) })) },
      {
        title: t('common.income'),
        bars: sales.map(({ label, amount: value }) => ({ label, value, tone: 'in' })),
      },
      {
        columns: [
          words.symbol,
          t('common.income'),
          t('common.expenses'),
          t('common.profit'),
          t('reports.earned'),
          t('moves.tookHome'),
        ],
        rows: [
          ...monthly.map((each) => ({ cells: cells(each.label, each) })),
          { cells: cells(t('common.total'), total), strong: true },
        ],
      },
      { title: t('reports.has'), rows: rows(has) },
      { title: t('reports.owes'), rows: rows(owes) },
    ],
  };
};
