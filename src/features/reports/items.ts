import { totalOf } from '@/books/numbers/money';
import { listTotal } from '@/store/queries/entryTotals';
import { getItems } from '@/store/queries/lookups';
import { totalsOver, type KeyTotal } from '@/store/queries/totals';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { nonZero, type Builder, type Line } from './report';

const MAX_RANKED = 10;

const earnedBy = ({ amount, cost }: KeyTotal): number => amount - cost;

/** The items that earned the most and the least. One that earned nothing is never among the best. */
export const items: Builder = async (db, { translator: { t, quantity, money }, range }) => {
  const ranked = (await totalsOver(db, 'item', range))
    .filter(({ count, amount }) => count > 0 || amount !== 0)
    .sort((a, b) => earnedBy(b) - earnedBy(a));
  const best = ranked.slice(0, MAX_RANKED).filter((total) => earnedBy(total) > 0);
  const worst = ranked.slice(best.length).slice(-MAX_RANKED).reverse();
  const known = await getItems(
    db,
    [...best, ...worst].map(({ key }) => key),
  );
  const linesOf = (totals: KeyTotal[]): Line[] =>
    totals.flatMap((total): Line | [] => {
      const item = known.find(({ id }) => id === total.key);
      if (!item) return [];
      return {
        label: item.name,
        detail: t('reports.soldFor', {
          quantity: quantity(total.quantity, item.unit),
          amount: money(total.amount),
        }),
        amount: earnedBy(total),
        look: lookOf(item),
        tone: earnedBy(total) < 0 ? 'out' : 'in',
        link: { report: 'item', about: { itemId: item.id } },
      };
    });
  return {
    sections: [
      { title: t('reports.bestItems'), lines: linesOf(best) },
      { title: t('reports.worstItems'), lines: linesOf(worst) },
    ],
  };
};

/** From what one item was sold for to what it earned. */
export const item: Builder = async (db, { translator: { t }, range, about: { itemId = '' } = {} }) => {
  const [{ amount = 0, cost = 0 } = {}] = await totalsOver(db, 'item', range, itemId);
  const refunds = { itemId, role: 'refund' as const, types: ['otherOutflow' as const] };
  const refunded = (await listTotal(db, { ...refunds, range })).outflow;
  const label = t('reports.names.sold');
  const lines: Line[] = [
    {
      label: t('presets.sales'),
      amount: amount + refunded,
      look: lookOf({ type: 'sale' }),
      link: { entries: { itemId, types: ['sale'] } },
    },
    {
      label: t('presets.refunds'),
      amount: -refunded,
      look: { shape: PICTURES.undo, tint: 'out' },
      link: { entries: refunds },
    },
    {
      label,
      amount: -cost,
      testID: 'item-cost',
      look: lookOf({ kind: 'stock' }),
      link: { movements: { itemId, label, effects: ['sold'], sign: -1 } },
    },
  ];
  return {
    headline: { label: t('reports.names.item'), amount: totalOf(lines), testID: 'item-earned' },
    sections: [{ lines: nonZero(lines).map((line) => ({ ...line, signed: true })) }],
  };
};
