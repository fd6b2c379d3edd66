import { addDays } from '@/books/day';
import { riseOf } from '@/books/earnings';
import { isIncome, isOutflow, type AccountKind, type TransactionType } from '@/books/kinds';
import { sum } from '@/books/money';
import { flowEnds } from '@/books/totals';
import { moveTitle } from '@/i18n/describeEntry';
import { accountsOn } from '@/store/earnings';
import { totalsOver } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { type Builder, type Line } from './report';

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
