import type { Day } from '@/books/calendar/day';
import { sum, totalOf, type Thousandths } from '@/books/numbers/money';
import { flowEnds, riseOf } from '@/books/postings/flows';
import { isIncome, isOutflow, isPerson, type AccountKind, type TransactionType } from '@/books/records/kinds';
import { moveTitle } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import { accountsOn } from '@/store/queries/earnings';
import { getAccounts } from '@/store/queries/lookups';
import { totalsOver, type KeyTotal } from '@/store/queries/totals';
import { lookOf } from '@/ui/pictures/looks';
import { largestFirst, nonZero, totalled, type Builder, type Line, type Link } from './report';

/** What came into the accounts of one kind, then what left them, the largest first. */
function flowLines(translator: Translator, flows: readonly KeyTotal[], kind: AccountKind): Line[] {
  const side = (sign: number): Line[] =>
    flows
      .flatMap(({ key, amount }): Line[] => {
        const [from, to] = flowEnds(key);
        const [own, other] = sign > 0 ? [to, from] : [from, to];
        if (own !== kind || other === kind || amount === 0) return [];
        const line = { amount: sign * amount, signed: true, link: { entries: { flows: [key] } } };
        const [type, account] = [other as TransactionType, other as AccountKind];
        if (isIncome(other) || isOutflow(other))
          return [
            {
              ...line,
              label: translator.t(`types.${type}`),
              detail: isPerson(kind) ? translator.t('receipt.onCredit') : undefined,
              look: lookOf({ type }),
            },
          ];
        return [
          {
            ...line,
            label: moveTitle(translator, from as AccountKind, to as AccountKind),
            detail: isPerson(account) ? translator.t(`money.kind.${account}`) : undefined,
            look: lookOf({ kind: account }),
          },
        ];
      })
      .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  return [...side(1), ...side(-1)];
}

/** Opens what these flows did to the accounts of one kind. */
export function linkToFlows(flows: readonly KeyTotal[], kind: AccountKind): Link {
  const keys = flows
    .filter(({ amount }) => amount !== 0)
    .map(({ key }) => key)
    .filter((key) => flowEnds(key).filter((end) => end === kind).length === 1);
  return keys.length === 1 ? { entries: { flows: keys } } : { report: 'moved', about: { kind, flows: keys } };
}

/** A figure that is the difference of several flows. The larger side counts up. */
export const moved: Builder = async (db, request) => {
  const { kind = 'wallet', flows: keys } = request.about ?? {};
  const flows = (await totalsOver(db, 'flow', request.range)).filter(({ key }) => keys?.includes(key));
  const lines = flowLines(request.translator, flows, kind);
  const turned = (): Line[] => lines.map((line) => ({ ...line, amount: -line.amount })).sort(largestFirst);
  return { sections: [totalled(request, totalOf(lines) < 0 ? turned() : lines)] };
};

async function walletsOn(db: Db, day: Day): Promise<Map<string, Thousandths>> {
  return new Map(
    (await accountsOn(db, day)).flatMap(({ id, kind, balance }) =>
      kind === 'wallet' ? [[id, balance]] : [],
    ),
  );
}

export const cashFlow: Builder = async (db, { translator, range }) => {
  const { t } = translator;
  const flows = await totalsOver(db, 'flow', range);
  const [closing, change] = [sum([...(await walletsOn(db, range.to)).values()]), riseOf(flows, 'wallet')];
  const inWallets = { strong: true, link: { report: 'wallets' } } as const;
  const lines: Line[] = [
    { ...inWallets, label: t('reports.cashAtStart'), amount: closing - change },
    ...flowLines(translator, flows, 'wallet'),
    { ...inWallets, label: t('reports.cashAtEnd'), amount: closing },
  ];
  return {
    headline: { label: t('reports.cashChanged'), amount: change, signed: true, testID: 'cash-change' },
    sections: [{ lines }],
  };
};

export const wallets: Builder = async (db, request) => {
  const { t, nameOf } = request.translator;
  const closing = await walletsOn(db, request.range.to);
  const changes = new Map(
    (await totalsOver(db, 'account', request.range)).map(({ key, amount }) => [key, amount]),
  );
  const known = await getAccounts(db, closing.keys());
  const linesOf = (less?: typeof changes): Line[] =>
    nonZero(
      known.map((wallet) => ({
        label: nameOf(wallet),
        amount: (closing.get(wallet.id) ?? 0) - (less?.get(wallet.id) ?? 0),
        look: lookOf(wallet),
        link: { accountId: wallet.id },
      })),
    );
  return {
    sections: [
      totalled(request, linesOf(changes), t('reports.cashAtStart')),
      totalled(request, linesOf(), t('reports.cashAtEnd')),
    ],
  };
};
