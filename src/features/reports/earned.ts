import Hourglass from '@icons/hourglass';
import type { Certainty } from '@/books/figures/certainty';
import type { Earnings } from '@/books/figures/earnings';
import { flowEnds, riseOf } from '@/books/postings/flows';
import { isIncome, isOutflow, TRANSACTION_TYPES, type AccountKind } from '@/books/records/kinds';
import type { Translator } from '@/i18n/translator';
import type { Db } from '@/store/database/book';
import {
  earningsOver,
  qualifiedEarnings,
  type QualifiedEarnings,
  type Shared,
} from '@/store/queries/earnings';
import { getProfile, listItems } from '@/store/queries/lookups';
import { totalsOver, type KeyTotal } from '@/store/queries/totals';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { lookOfTag } from '@/ui/pictures/tagLook';
import { linkToFlows } from './cashFlow';
import {
  ESTIMATE_LOOK,
  nonZero,
  totalled,
  type Builder,
  type Line,
  type Report,
  type ReportRequest,
} from './report';

export function earnedLabel({ t }: Translator, { level }: Certainty): string {
  return t(level === 'exact' ? 'reports.earned' : 'reports.earnedAbout');
}

export async function shelfQuestion(db: Db): Promise<Report['askShelf']> {
  return {
    byItem: !!(await getProfile(db))?.modules.inventory && (await listItems(db, ['stock'], '', 1)).length > 0,
  };
}

/** Earned, with all that has to be said beside it. */
export async function labelledEarnings(
  db: Db,
  { translator, range }: ReportRequest,
  shared?: Shared,
): Promise<QualifiedEarnings & Pick<Report, 'notes' | 'estimateOf' | 'askShelf' | 'headline'>> {
  const earnings = await qualifiedEarnings(db, range, shared);
  const { level, reasons, basis } = earnings.certainty;
  return {
    ...earnings,
    notes: reasons.map((reason) => translator.t(`reports.notes.${reason}`)),
    estimateOf: level === 'exact' ? undefined : range,
    askShelf: basis === 'margin' ? await shelfQuestion(db) : undefined,
    headline: {
      label: earnedLabel(translator, earnings.certainty),
      amount: earnings.earned,
      testID: 'month-earned',
    },
  };
}

function takenLines(
  { translator: { t } }: ReportRequest,
  { takenByOwner, goodsTaken }: Earnings,
  flows: KeyTotal[],
): Line[] {
  const money = takenByOwner - goodsTaken;
  const shared = { signed: true, look: lookOf({ kind: 'owner' }) };
  return [
    {
      ...shared,
      label: t(money < 0 ? 'moves.putIn' : 'moves.tookHome'),
      amount: -money,
      link: linkToFlows(flows, 'owner'),
    },
    { ...shared, label: t('reports.names.goodsTaken'), amount: -goodsTaken, link: { report: 'goodsTaken' } },
  ];
}

/** The money and the goods that the owner took. */
export const taken: Builder = async (db, request) => {
  const lines = takenLines(
    request,
    await earningsOver(db, request.range),
    await totalsOver(db, 'flow', request.range),
  );
  return { sections: [totalled(request, nonZero(lines))] };
};

/** A transfer that passes through no wallet, such as a debt written off, tells nothing of Profit or cash. */
function bearsOnCash({ key }: KeyTotal): boolean {
  return flowEnds(key).some(
    (end) => end === 'wallet' || end === 'deposits' || isIncome(end) || isOutflow(end),
  );
}

/** From Profit to what was really earned, and from Profit to the change in cash. */
export const story: Builder = async (db, request) => {
  const { t } = request.translator;
  const all = await labelledEarnings(db, request);
  const flows = await totalsOver(db, 'flow', request.range);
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
      detail: t('reports.shelfIs'),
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
      label: t('reports.estimateLine'),
      detail: t(all.estimated < 0 ? 'reports.estimateUsed' : 'reports.estimateUnused'),
      amount: all.estimated,
      look: ESTIMATE_LOOK,
      link: { report: 'estimate' },
      testID: 'estimate-line',
    },
    {
      label: t(all.intoLots < 0 ? 'reports.lessInLots' : 'reports.moreInLots'),
      amount: all.intoLots,
      look: lookOfTag({ kind: 'lot' }),
      link: { report: 'lots' },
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
      link: linkToFlows(flows, 'writtenOff'),
    },
    {
      label: t('moves.letOff'),
      amount: all.letOff,
      look: lookOf({ kind: 'letOff' }),
      link: linkToFlows(flows, 'letOff'),
    },
  ];
  const afterwards: Line[] = [
    {
      label: earnedLabel(request.translator, all.certainty),
      amount: all.earned,
      strong: true,
      look: { shape: PICTURES.star, tint: 'in' },
      link: { report: 'profitAndLoss' },
    },
    ...takenLines(request, all, flows),
    {
      label: t('reports.leftIn'),
      amount: all.earned - all.takenByOwner,
      strong: true,
      look: { shape: PICTURES.store },
    },
  ].slice(0, all.takenByOwner === 0 && all.goodsTaken === 0 ? 1 : undefined) as Line[];
  const cashFlows = flows.filter(bearsOnCash);
  const elsewhere = (
    [
      'customer',
      'deposits',
      'supplier',
      'loan',
      'savings',
      'owner',
      'writtenOff',
      'letOff',
    ] satisfies AccountKind[]
  ).map((kind): Line => {
    const amount = -riseOf(cashFlows, kind);
    return {
      label: t(`reports.cash.${kind}.${amount < 0 ? 'down' : 'up'}`),
      amount,
      signed: true,
      look: lookOf({ kind }),
      link: linkToFlows(cashFlows, kind),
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
        lines: nonZero([profit, ...steps.map((line) => ({ ...line, signed: true })), ...afterwards]),
      },
      { title: t('reports.whyCash'), lines: nonZero([profit, ...elsewhere, cash]) },
    ],
  };
};
