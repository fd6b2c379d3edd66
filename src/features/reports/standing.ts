import { addDays, monthOf } from '@/books/day';
import { riseOf } from '@/books/earnings';
import { isIncome, isOutflow, type AccountKind, type TransactionType } from '@/books/kinds';
import { sum } from '@/books/money';
import { flowEnds } from '@/books/totals';
import { moveTitle } from '@/i18n/describeEntry';
import { capitalised } from '@/i18n/words';
import type { Db } from '@/store/book';
import {
  accountsOn,
  guardedEarnings,
  worthOn,
  type Balance,
  type GuardedEarnings,
  type Worth,
} from '@/store/earnings';
import { equipmentHistories } from '@/store/inventory';
import { getAccounts, getProfile, type AccountWithBalance } from '@/store/lookups';
import { totalsOver } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { monthsUpTo, monthWithin } from './breakdowns';
import { honestEarnings } from './earned';
import { nonZero, type Asked, type Builder, type Line } from './report';

const isPerson = ({ kind }: Balance): boolean => kind === 'customer' || kind === 'supplier';

/** These accounts by name, each with the balance that it is given. */
async function named(db: Db, balances: readonly Balance[]): Promise<AccountWithBalance[]> {
  const byId = new Map(balances.filter(({ balance }) => balance !== 0).map((each) => [each.id, each]));
  return (await getAccounts(db, byId.keys())).map((account) => ({ ...account, ...byId.get(account.id) }));
}

/** What the business has and what it owes. People are one line, which opens their list. */
async function hasAndOwes(
  db: Db,
  { words: { t, nameOf }, range }: Asked,
  { accounts, stock, equipment }: Worth,
  arrange = (own: AccountWithBalance[]): AccountWithBalance[] => own,
): Promise<{ has: Line[]; owes: Line[] }> {
  const own = arrange(
    await named(
      db,
      accounts.filter((each) => !isPerson(each)),
    ),
  );
  const side = (sign: number, label: string): Line[] => [
    ...own
      .filter((each) => sign * each.balance > 0)
      .map((each) => ({
        label: nameOf(each),
        amount: sign * each.balance,
        look: lookOf(each),
        link: each.id === '' ? { report: 'worth' as const } : { accountId: each.id },
      })),
    {
      label,
      amount: sum(accounts.filter(isPerson).map(({ balance }) => Math.max(0, sign * balance))),
      look: lookOf({ kind: sign > 0 ? 'customer' : 'supplier' }),
      link: { report: 'people' },
    },
  ];
  const things: Line[] = [
    {
      label: t('reports.names.stock'),
      amount: stock,
      look: lookOf({ kind: 'stock' }),
      link: { report: 'stock' },
    },
    {
      label: t('reports.names.equipment'),
      amount: equipment,
      look: lookOf({ kind: 'asset' }),
      link: { report: 'equipment' },
    },
  ];
  const total = (lines: Line[], flows?: string[]): Line[] => [
    ...nonZero(lines),
    {
      label: t('common.total'),
      amount: sum(lines.map(({ amount }) => amount)),
      strong: true,
      link: { entries: { range, flows } },
    },
  ];
  const borrowing = (await totalsOver(db, 'flow', range))
    .map(({ key }) => key)
    .filter((key) => flowEnds(key).some((end) => end === 'supplier' || end === 'loan'));
  return {
    has: total([...side(1, t('common.owedToMe')), ...things]),
    owes: total(side(-1, t('common.iOwe')), borrowing),
  };
}

async function sinceStart(db: Db, asked: Asked): Promise<Asked> {
  return {
    ...asked,
    range: { from: (await getProfile(db))?.startDate ?? asked.range.from, to: asked.range.to },
  };
}

export const worth: Builder = async (db, asked) => {
  const { t, day } = asked.words;
  const figures = await worthOn(db, asked.range.to);
  const whole = await sinceStart(db, asked);
  const { has, owes } = await hasAndOwes(db, whole, figures);
  const { notes, needsCount } = await honestEarnings(db, whole);
  const link = { report: 'story', range: whole.range } as const;
  return {
    period: day(asked.range.to),
    notes,
    needsCount,
    headline: {
      label: t(notes?.length ? 'reports.worthAbout' : 'reports.worth'),
      amount: figures.worth,
      testID: 'worth',
    },
    sections: [
      { title: t('reports.has'), lines: has },
      { title: t('reports.owes'), lines: owes },
      {
        title: t('reports.cameFrom'),
        lines: [
          { label: t('reports.broughtIn'), amount: figures.broughtIn },
          { label: t('reports.earnedSoFar'), amount: figures.earned, signed: true, link },
          {
            label: t(figures.takenByOwner < 0 ? 'moves.putIn' : 'moves.tookHome'),
            amount: -figures.takenByOwner,
            signed: true,
            link,
          },
          {
            label: t('common.total'),
            amount: figures.broughtIn + figures.earned - figures.takenByOwner,
            strong: true,
            link: { entries: { range: whole.range } },
          },
        ],
      },
    ],
  };
};

export const people: Builder = async (db, { words, range }) => {
  const all = await named(db, (await accountsOn(db, range.to)).filter(isPerson));
  const side = (sign: number): Line[] =>
    all
      .filter(({ balance }) => sign * balance > 0)
      .map((each) => ({
        label: words.nameOf(each),
        amount: sign * each.balance,
        look: lookOf(each),
        link: { accountId: each.id },
      }))
      .sort((a, b) => b.amount - a.amount);
  return {
    period: words.day(range.to),
    sections: [
      { title: words.t('common.owedToMe'), lines: side(1) },
      { title: words.t('common.iOwe'), lines: side(-1) },
    ],
  };
};

export const cashFlow: Builder = async (db, { words, range }) => {
  const { t } = words;
  const flows = await totalsOver(db, 'flow', range);
  const closing = sum(
    (await accountsOn(db, range.to)).map(({ kind, balance }) => (kind === 'wallet' ? balance : 0)),
  );
  const side = (sign: number): Line[] =>
    flows
      .flatMap(({ key, amount }): Line[] => {
        const [from, to] = flowEnds(key);
        const [own, other] = sign > 0 ? [to, from] : [from, to];
        if (own !== 'wallet' || other === 'wallet') return [];
        const traded = isIncome(other) || isOutflow(other);
        const title = traded
          ? t(`types.${other as TransactionType}`)
          : moveTitle(words, from as AccountKind, to as AccountKind);
        const detail = other === 'customer' || other === 'supplier' ? t(`money.kind.${other}`) : undefined;
        return [
          {
            label: title,
            detail,
            amount: sign * amount,
            signed: true,
            look: lookOf(traded ? { type: other as TransactionType } : { kind: other as AccountKind }),
            link: { entries: { flows: [key] } },
          },
        ];
      })
      .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  const lines: Line[] = [
    {
      label: t('reports.cashAtStart'),
      amount: closing - riseOf(flows, 'wallet'),
      strong: true,
      link: { report: 'worth', range: { from: addDays(range.from, -1), to: addDays(range.from, -1) } },
    },
    ...side(1),
    ...side(-1),
    { label: t('reports.cashAtEnd'), amount: closing, strong: true, link: { report: 'worth' } },
  ];
  return { sections: [{ lines }] };
};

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
          words.currency,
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
