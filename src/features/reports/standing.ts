import { FIRST_DAY } from '@/books/day';
import { isPerson } from '@/books/kinds';
import { sum } from '@/books/money';
import { flowEnds } from '@/books/totals';
import type { Db } from '@/store/book';
import { accountsOn, stockByItem, worthOn, type Balance, type Worth } from '@/store/earnings';
import { equipmentHistories } from '@/store/equipment';
import { getAccounts, getProfile, type AccountWithBalance } from '@/store/lookups';
import { totalsOver } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { honestEarnings } from './earned';
import { equipmentLines, happened, itemLines, totalled } from './goods';
import { nonZero, type Asked, type Builder, type Line } from './report';

const ofPerson = ({ kind }: Balance): boolean => isPerson(kind);

/** These accounts by name, each with the balance that it is given. */
async function named(db: Db, balances: readonly Balance[]): Promise<AccountWithBalance[]> {
  const byId = new Map(balances.filter(({ balance }) => balance !== 0).map((each) => [each.id, each]));
  return (await getAccounts(db, byId.keys())).map((account) => ({ ...account, ...byId.get(account.id) }));
}

/** What the business has and what it owes. People are one line, which opens their list. */
export async function hasAndOwes(
  db: Db,
  { words: { t, nameOf }, range }: Asked,
  { accounts, stock, equipment }: Worth,
  arrange = (own: AccountWithBalance[]): AccountWithBalance[] => own,
): Promise<{ has: Line[]; owes: Line[] }> {
  const own = arrange(
    await named(
      db,
      accounts.filter((each) => !ofPerson(each)),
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
      amount: sum(accounts.filter(ofPerson).map(({ balance }) => Math.max(0, sign * balance))),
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

export async function sinceStart(db: Db, asked: Asked): Promise<Asked> {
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
          {
            label: t('reports.broughtIn'),
            amount: figures.broughtIn,
            link: { report: 'broughtIn' },
            testID: 'brought-in',
          },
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
  const all = await named(db, (await accountsOn(db, range.to)).filter(ofPerson));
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

/** What the business had before its books paid for anything. */
export const broughtIn: Builder = async (db, asked) => {
  const { t, nameOf, day } = asked.words;
  const ever = { from: FIRST_DAY, to: asked.range.to };
  const { accounts } = await worthOn(db, ever.to);
  const opened = await named(
    db,
    accounts.map((each) => ({ ...each, balance: each.opening })),
  );
  const money = opened.map((each) => ({
    label: nameOf(each),
    amount: each.opening,
    look: lookOf(each),
    link: { accountId: each.id },
  }));
  const goods = await stockByItem(db, ['broughtIn', 'shortfall'], ever);
  return {
    period: day(ever.to),
    sections: [
      totalled(asked, money, t('money.title')),
      totalled(asked, await itemLines(db, goods, 1, (itemId) => ({ itemId })), t('reports.names.stock')),
      totalled(
        asked,
        equipmentLines(await equipmentHistories(db), happened('broughtIn', ever)),
        t('reports.names.equipment'),
      ),
    ],
  };
};
