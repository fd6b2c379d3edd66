import type { Certainty } from '@/books/figures/certainty';
import { sum, totalOf } from '@/books/numbers/money';
import { asDebt, isDebt } from '@/books/postings/debts';
import type { Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import {
  accountsOn,
  estimateOn,
  sharedFigures,
  worthOn,
  type Balance,
  type Worth,
} from '@/store/queries/earnings';
import { equipmentHistories } from '@/store/queries/equipment';
import { getAccounts, type AccountWithBalance } from '@/store/queries/lookups';
import { ShelfEstimate } from '@/store/queries/shelfEstimate';
import { lookOf } from '@/ui/pictures/looks';
import { lookOfTag } from '@/ui/pictures/tagLook';
import { labelledEarnings } from './earned';
import { equipmentLines, happened, itemLines, sinceStart } from './goods';
import {
  ESTIMATE_LOOK,
  largestFirst,
  nonZero,
  totalled,
  type Builder,
  type Line,
  type Report,
  type ReportRequest,
} from './report';

/** These accounts by name, each with the balance that it is given. */
async function named(db: Db, balances: readonly Balance[]): Promise<AccountWithBalance[]> {
  const byId = new Map(balances.filter(({ balance }) => balance !== 0).map((each) => [each.id, each]));
  return (await getAccounts(db, byId.keys())).map((account) => ({ ...account, ...byId.get(account.id) }));
}

/** What the business has and what it owes. Debts are one line, which opens their list. */
export async function hasAndOwes(
  db: Db,
  { translator: { t, nameOf }, range }: ReportRequest,
  { accounts, stock, estimatedStock, lots, equipment }: Worth,
  arrange = (own: AccountWithBalance[]): AccountWithBalance[] => own,
): Promise<{ has: Line[]; owes: Line[] }> {
  const own = arrange(
    await named(
      db,
      accounts.filter((each) => !isDebt(each) && each.kind !== 'deposits'),
    ),
  );
  const side = (sign: number, label: string): Line[] => [
    ...own
      .filter((each) => sign * each.balance > 0)
      .map((each) => ({
        label: nameOf(each),
        amount: sign * each.balance,
        look: lookOf(each),
        link:
          each.id === ''
            ? { report: 'balances' as const, about: { kind: each.kind } }
            : { accountId: each.id, range },
      })),
    {
      label,
      amount: sum(accounts.filter(isDebt).map(({ balance }) => Math.max(0, sign * balance))),
      look: lookOf({ kind: sign > 0 ? 'customer' : 'supplier' }),
      link: { report: 'balances' },
    },
    {
      label: t('money.kind.deposits'),
      amount: Math.max(
        0,
        sign * sum(accounts.map(({ kind, balance }) => (kind === 'deposits' ? balance : 0))),
      ),
      look: lookOf({ kind: 'deposits' }),
      link: { report: 'balances', about: { kind: 'deposits' } },
    },
  ];
  const things: Line[] = [
    {
      label: t(estimatedStock === 0 ? 'reports.names.stock' : 'reports.stockAbout'),
      amount: stock + estimatedStock,
      look: lookOf({ kind: 'stock' }),
      link: { report: 'stock' },
    },
    {
      label: t('reports.names.lots'),
      amount: lots,
      look: lookOfTag({ kind: 'lot' }),
      link: { report: 'lots' },
    },
    {
      label: t('reports.names.equipment'),
      amount: equipment,
      look: lookOf({ kind: 'asset' }),
      link: { report: 'equipment' },
    },
  ];
  const total = (lines: Line[]): Line[] => [
    ...nonZero(lines),
    { label: t('common.total'), amount: totalOf(lines), strong: true },
  ];
  return {
    has: total([...side(1, t('common.owedToMe')), ...things]),
    owes: total(side(-1, t('reports.owedToPeople'))),
  };
}

export function worthLabel({ t }: Translator, { level }: Certainty): string {
  return t(level === 'exact' ? 'reports.worth' : 'reports.worthAbout');
}

export const worth: Builder = async (db, request) => {
  const { t, day } = request.translator;
  const shared = await sharedFigures(db);
  const figures = await worthOn(db, request.range.to, shared);
  const whole = await sinceStart(db, request);
  const { has, owes } = await hasAndOwes(db, whole, figures);
  const { notes, estimateOf, askShelf, certainty } = await labelledEarnings(db, whole, shared);
  return {
    period: day(request.range.to),
    notes,
    estimateOf,
    askShelf,
    headline: {
      label: worthLabel(request.translator, certainty),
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
          {
            label: t('reports.earnedSoFar'),
            detail: certainty.level === 'exact' ? undefined : t('reports.estimate'),
            amount: figures.earned,
            signed: true,
            link: { report: 'story', range: whole.range },
          },
          {
            label: t(figures.takenByOwner < 0 ? 'moves.putIn' : 'moves.tookHome'),
            amount: -figures.takenByOwner,
            signed: true,
            link: { report: 'taken', range: whole.range },
          },
          {
            label: t('common.total'),
            amount: figures.broughtIn + figures.earned - figures.takenByOwner,
            strong: true,
          },
        ],
      },
    ],
  };
};

/** The accounts of one kind on a day, or else the people. */
export const balances: Builder = async (db, request) => {
  const { translator, range, about } = await sinceStart(db, request);
  const all = await named(
    db,
    (await accountsOn(db, range.to)).filter(about ? ({ kind }) => kind === about.kind : isDebt),
  );
  const linesOf = (accounts: AccountWithBalance[], sign: number): Line[] =>
    accounts
      .map((each) => ({
        label: translator.nameOf(each),
        amount: sign * each.balance,
        look: lookOf(each),
        link: { accountId: each.id, range },
      }))
      .sort(largestFirst);
  const side = (sign: number, title: string): Report['sections'][number] =>
    totalled(
      request,
      linesOf(
        all.filter(({ balance }) => sign * balance > 0),
        sign,
      ),
      title,
    );
  return {
    period: translator.day(range.to),
    sections: about?.kind
      ? [totalled(request, linesOf(all, asDebt(about.kind, 1)))]
      : [side(1, translator.t('common.owedToMe')), side(-1, translator.t('common.iOwe'))],
  };
};

/** What the business had before its books paid for anything. */
export const broughtIn: Builder = async (db, request) => {
  const { t, nameOf, day } = request.translator;
  const whole = await sinceStart(db, request);
  const ever = whole.range;
  const { accounts } = await worthOn(db, ever.to);
  const opened = await named(
    db,
    accounts.map((each) => ({ ...each, balance: each.opening })),
  );
  const money = opened.map((each) => ({
    label: nameOf(each),
    amount: each.opening,
    look: lookOf(each),
    link: { accountId: each.id, range: ever },
  }));
  const unlisted = (await estimateOn(await ShelfEstimate.of(db), ever.to)).broughtIn;
  const goods = [
    ...(await itemLines(db, whole, t('reports.broughtIn'), ['broughtIn', 'shortfall'], 1)),
    ...nonZero([
      { label: t('reports.estimateLine'), amount: unlisted, look: ESTIMATE_LOOK, workedOut: true },
    ]),
  ];
  const equipment = equipmentLines(
    request.translator,
    await equipmentHistories(db),
    happened('broughtIn', ever),
  );
  return {
    period: day(ever.to),
    headline: { label: t('reports.broughtIn'), amount: totalOf([...money, ...goods, ...equipment]) },
    sections: [
      totalled(request, money, t('money.title')),
      totalled(request, goods, t('reports.names.stock')),
      totalled(request, equipment, t('reports.names.equipment')),
    ],
  };
};
