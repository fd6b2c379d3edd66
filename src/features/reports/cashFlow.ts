import type { Day } from '@/books/day';
import { riseOf } from '@/books/earnings';
import { isIncome, isOutflow, isPerson, type AccountKind, type TransactionType } from '@/books/kinds';
import { sum, type Thousandths } from '@/books/money';
import { flowEnds } from '@/books/totals';
import { moveTitle } from '@/i18n/describeEntry';
import type { Words } from '@/i18n/words';
import type { Db } from '@/store/book';
import { accountsOn } from '@/store/earnings';
import { getAccounts } from '@/store/lookups';
import { totalsOver, type KeyTotal } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { largestFirst, nonZero, totalled, totalOf, type Builder, type Line, type Link } from './report';

/** What came into the accounts of one kind, then what left them, the largest first. */
function flowLines(words: Words, flows: readonly KeyTotal[], kind: AccountKind): Line[] {
  const side = (sign: number): Line[] =>
    flows
      .flatMap(({ key, amount }): Line[] => {
        const [from, to] = flowEnds(key);
        const [own, other] = sign > 0 ? [to, from] : [from, to];
        if (own !== kind || other === kind) return [];
        const line = { amount: sign * amount, signed: true, link: { entries: { flows: [key] } } };
        const [type, account] = [other as TransactionType, other as AccountKind];
        if (isIncome(other) || isOutflow(other))
          return [
            {
              ...line,
              label: words.t(`types.${type}`),
              detail: isPerson(kind) ? words.t('receipt.onCredit') : undefined,
              look: lookOf({ type }),
            },
          ];
        return [
          {
            ...line,
            label: moveTitle(words, from as AccountKind, to as AccountKind),
            detail: isPerson(account) ? words.t(`money.kind.${account}`) : undefined,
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
    .map(({ key }) => key)
    .filter((key) => flowEnds(key).filter((end) => end === kind).length === 1);
  return keys.length === 1 ? { entries: { flows: keys } } : { report: 'moved', about: { kind, flows: keys } };
}

/** A figure that is the difference of several flows. The larger side counts up. */
export const moved: Builder = async (db, asked) => {
  const { kind = 'wallet', flows: keys } = asked.about ?? {};
  const flows = (await totalsOver(db, 'flow', asked.range)).filter(({ key }) => keys?.includes(key));
  const lines = flowLines(asked.words, flows, kind);
  const turned = (): Line[] => lines.map((line) => ({ ...line, amount: -line.amount })).sort(largestFirst);
  return { sections: [totalled(asked, totalOf(lines) < 0 ? turned() : lines)] };
};

async function walletsOn(db: Db, day: Day): Promise<Map<string, Thousandths>> {
  return new Map(
    (await accountsOn(db, day)).flatMap(({ id, kind, balance }) =>
      kind === 'wallet' ? [[id, balance]] : [],
    ),
  );
}

export const cashFlow: Builder = async (db, { words, range }) => {
  const { t } = words;
  const flows = await totalsOver(db, 'flow', range);
  const [closing, change] = [sum([...(await walletsOn(db, range.to)).values()]), riseOf(flows, 'wallet')];
  const inWallets = { strong: true, link: { report: 'wallets' } } as const;
  const lines: Line[] = [
    { ...inWallets, label: t('reports.cashAtStart'), amount: closing - change },
    ...flowLines(words, flows, 'wallet'),
    { ...inWallets, label: t('reports.cashAtEnd'), amount: closing },
  ];
  return {
    headline: { label: t('reports.cashChanged'), amount: change, signed: true, testID: 'cash-change' },
    sections: [{ lines }],
  };
};

export const wallets: Builder = async (db, asked) => {
  const { t, nameOf } = asked.words;
  const closing = await walletsOn(db, asked.range.to);
  const changes = new Map(
    (await totalsOver(db, 'account', asked.range)).map(({ key, amount }) => [key, amount]),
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
      totalled(asked, linesOf(changes), t('reports.cashAtStart')),
      totalled(asked, linesOf(), t('reports.cashAtEnd')),
    ],
  };
};
