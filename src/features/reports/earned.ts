import Hourglass from '@icons/hourglass';
import { riseOf } from '@/books/earnings';
import { BUILT_IN, isIncome, isOutflow, TRANSACTION_TYPES, type AccountKind } from '@/books/kinds';
import { sum } from '@/books/money';
import { flowEnds } from '@/books/totals';
import type { Db } from '@/store/book';
import { guardedEarnings, stockOn, type GuardedEarnings } from '@/store/earnings';
import { totalsOver } from '@/store/totals';
import { lookOf } from '@/ui/looks';
import { PICTURES } from '@/ui/pictures';
import { categoryLines } from './breakdowns';
import { nonZero, type Asked, type Builder, type Line, type Link, type Report } from './report';

/** Earned, with all that has to be said beside it. */
export async function honestEarnings(
  db: Db,
  { words: { t }, range }: Asked,
): Promise<GuardedEarnings & Pick<Report, 'notes' | 'needsCount' | 'headline'>> {
  const earnings = await guardedEarnings(db, range);
  const { unnamed } = earnings;
  if (unnamed === 'count') return { ...earnings, needsCount: true, notes: [t('reports.notes.count')] };
  const belowZero = (await stockOn(db, range.to)).some(({ quantity }) => quantity < 0);
  const notes = [
    earnings.estimate && t('reports.notes.estimate'),
    unnamed && t('reports.notes.unnamed'),
    belowZero && t('reports.notes.belowZero'),
  ].filter((note) => typeof note === 'string');
  return {
    ...earnings,
    notes,
    headline: {
      label: t(notes.length > 0 ? 'reports.earnedAbout' : 'reports.earned'),
      amount: earnings.earned,
      testID: 'month-earned',
    },
  };
}

/** From Profit to what was really earned, and from Profit to the change in cash. */
export const story: Builder = async (db, asked) => {
  const { t } = asked.words;
  const all = await honestEarnings(db, asked);
  const flows = await totalsOver(db, 'flow', asked.range);
  const profit: Line = {
    label: t('common.profit'),
    detail: t('reports.profitIs'),
    amount: all.profit,
    strong: true,
    look: { shape: PICTURES.coins },
    link: { entries: { types: [...TRANSACTION_TYPES] } },
  };
  const shelf = all.intoStock - all.costOfGoodsSold;
  const steps: Line[] = [
    {
      label: t(shelf < 0 ? 'reports.lessStock' : 'reports.moreStock'),
      amount: shelf,
      look: lookOf({ kind: 'stock' }),
      link: { report: 'shelf' },
    },
    {
      label: t(all.stockLost < 0 ? 'reports.stockFound' : 'reports.names.lost'),
      amount: -all.stockLost,
      look: all.stockLost < 0 ? lookOf({ kind: 'stock' }) : { shape: PICTURES.egg, tint: 'out' },
      link: { report: 'lost' },
    },
    {
      label: t('reports.equipmentBought'),
      amount: all.intoEquipment,
      look: lookOf({ kind: 'asset' }),
      link: { report: 'equipment' },
    },
    {
      label: t('reports.wear'),
      amount: -all.depreciation,
      look: { shape: Hourglass, tint: 'brown' },
      link: { report: 'equipment' },
    },
    {
      label: t('reports.equipmentGone'),
      amount: -all.equipmentGone,
      look: lookOf({ kind: 'asset' }),
      link: { report: 'equipment' },
    },
    {
      label: t('moves.writtenOff'),
      amount: -all.writtenOff,
      look: lookOf({ kind: 'writtenOff' }),
      link: { entries: { accountId: BUILT_IN.writtenOff } },
    },
  ];
  const moneyTaken = all.takenByOwner - all.goodsTaken;
  const afterwards: Line[] = [
    {
      label: t('reports.earned'),
      amount: all.earned,
      strong: true,
      look: { shape: PICTURES.star, tint: 'in' },
      link: { report: 'profitAndLoss' },
    },
    {
      label: t(moneyTaken < 0 ? 'moves.putIn' : 'moves.tookHome'),
      amount: -moneyTaken,
      signed: true,
      look: lookOf({ kind: 'owner' }),
      link: { entries: { accountId: BUILT_IN.owner } },
    },
    {
      label: t('reports.names.goodsTaken'),
      amount: -all.goodsTaken,
      signed: true,
      look: lookOf({ kind: 'owner' }),
      link: { report: 'goodsTaken' },
    },
    {
      label: t('reports.leftIn'),
      amount: all.earned - all.takenByOwner,
      strong: all.takenByOwner !== 0,
      look: { shape: PICTURES.store },
      link: { report: 'worth' },
    },
  ].slice(0, all.takenByOwner === 0 && all.goodsTaken === 0 ? 1 : undefined) as Line[];
  const elsewhere = (
    ['customer', 'supplier', 'loan', 'savings', 'owner', 'writtenOff'] satisfies AccountKind[]
  ).map((kind): Line => {
    const amount = -riseOf(flows, kind);
    return {
      label: t(`reports.cash.${kind}.${amount < 0 ? 'down' : 'up'}`),
      amount,
      signed: true,
      look: lookOf({ kind }),
      link: { entries: { flows: flows.map(({ key }) => key).filter((key) => flowEnds(key).includes(kind)) } },
    };
  });
  const cash: Line = {
    label: t('reports.cashChanged'),
    amount: riseOf(flows, 'wallet'),
    strong: true,
    signed: true,
    look: lookOf({ kind: 'wallet' }),
    link: { report: 'cashFlow' },
    testID: 'cash-changed',
  };
  return {
    ...all,
    sections: [
      {
        lines: all.needsCount
          ? [profit]
          : nonZero([profit, ...steps.map((line) => ({ ...line, signed: true })), ...afterwards]),
      },
      { title: t('reports.whyCash'), lines: nonZero([profit, ...elsewhere, cash]) },
    ],
  };
};

const entriesOf = (wanted: (type: string) => boolean): Link => ({
  entries: { types: TRANSACTION_TYPES.filter(wanted) },
});

export const profitAndLoss: Builder = async (db, asked) => {
  const { t } = asked.words;
  const all = await honestEarnings(db, asked);
  const paid = await categoryLines(db, asked, isOutflow);
  const costs: Line[] = [
    ...paid,
    { label: t('reports.lessIntoStock'), amount: -all.intoStock, link: { report: 'bought' } },
    { label: t('reports.lessIntoEquipment'), amount: -all.intoEquipment, link: { report: 'equipment' } },
    { label: t('reports.names.sold'), amount: all.costOfGoodsSold, link: { report: 'sold' } },
    {
      label: t(all.stockLost < 0 ? 'reports.stockFound' : 'reports.names.lost'),
      amount: all.stockLost,
      link: { report: 'lost' },
    },
    { label: t('reports.wear'), amount: all.depreciation, link: { report: 'equipment' } },
    { label: t('reports.equipmentGone'), amount: all.equipmentGone, link: { report: 'equipment' } },
    {
      label: t('moves.writtenOff'),
      amount: all.writtenOff,
      link: { entries: { accountId: BUILT_IN.writtenOff } },
    },
  ];
  const total = (lines: Line[], link: Link): Line[] => [
    ...nonZero(lines).map((line) => ({ ...line, look: undefined })),
    { label: t('common.total'), amount: sum(lines.map(({ amount }) => amount)), strong: true, link },
  ];
  return {
    ...all,
    sections: [
      {
        title: t('common.income'),
        lines: total(await categoryLines(db, asked, isIncome), entriesOf(isIncome)),
      },
      { title: t('reports.costs'), lines: total(all.needsCount ? paid : costs, entriesOf(isOutflow)) },
    ],
  };
};
