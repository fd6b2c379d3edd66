import { opposite, totalOf } from '@/books/numbers/money';
import { isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/records/kinds';
import { totalsOver } from '@/store/queries/totals';
import { categoryLines } from './breakdowns';
import { linkToFlows } from './cashFlow';
import { labelledEarnings } from './earned';
import { nonZero, type Builder, type Line, type Link } from './report';

const entriesOf = (wanted: (type: string) => boolean): Link => ({
  entries: { types: TRANSACTION_TYPES.filter(wanted) },
});

export const profitAndLoss: Builder = async (db, request) => {
  const { t } = request.translator;
  const all = await labelledEarnings(db, request);
  const paid = await categoryLines(db, request, isOutflow);
  const flows = await totalsOver(db, 'flow', request.range);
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
    { label: t('reports.estimateLine'), amount: opposite(all.estimated), link: { report: 'estimate' } },
    {
      label: t(all.intoLots < 0 ? 'reports.lessInLots' : 'reports.moreInLots'),
      amount: opposite(all.intoLots),
      link: { report: 'lots' },
    },
    { label: t('reports.wear'), amount: all.depreciation, link: { report: 'equipment' } },
    { label: t('reports.equipmentGone'), amount: all.equipmentGone, link: { report: 'equipment' } },
    {
      label: t('moves.writtenOff'),
      amount: all.writtenOff,
      link: linkToFlows(flows, 'writtenOff'),
    },
    { label: t('moves.letOff'), amount: opposite(all.letOff), link: linkToFlows(flows, 'letOff') },
  ];
  const total = (lines: Line[], link?: Link): Line[] => [
    ...nonZero(lines).map((line) => ({ ...line, look: undefined })),
    { label: t('common.total'), amount: totalOf(lines), strong: true, link },
  ];
  return {
    ...all,
    sections: [
      {
        title: t('common.income'),
        lines: total(await categoryLines(db, request, isIncome), entriesOf(isIncome)),
      },
      {
        title: t('reports.costs'),
        lines: nonZero(costs).length === paid.length ? total(paid, entriesOf(isOutflow)) : total(costs),
      },
    ],
  };
};
