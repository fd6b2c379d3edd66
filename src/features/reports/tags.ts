import { FIRST_DAY, LAST_DAY, latestEntryDay } from '@/books/calendar/day';
import { costOfOne, heldOver, lacksUnits, lotOn, type Lot, type LotState } from '@/books/lots/lot';
import { opposite, totalOf, type Thousandths } from '@/books/numbers/money';
import type { Tag } from '@/books/records/tag';
import type { Db } from '@/store/database/book';
import { qualifiedEarnings, sharedFigures } from '@/store/queries/earnings';
import { equipmentHistories } from '@/store/queries/equipment';
import { listCategories } from '@/store/queries/lookups';
import { lotsAround, lotsOpenOn, withDays } from '@/store/queries/lots';
import {
  activityOver,
  allTags,
  getTag,
  taggedGoods,
  taggedMoney,
  type TaggedMoney,
} from '@/store/queries/tags';
import { lookOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { lookOfTag } from '@/ui/pictures/tagLook';
import { earnedLabel } from './earned';
import { itemLines, sinceStart } from './goods';
import {
  largestFirst,
  nonZero,
  totalled,
  type Builder,
  type Line,
  type Report,
  type ReportRequest,
} from './report';

// The results of lots and activities.

const lotResult = ({ brought, cost, held }: LotState): Thousandths => brought - cost + held;

async function moneyLines(
  db: Db,
  { translator, range }: ReportRequest,
  tagId: string,
  money: readonly TaggedMoney[],
): Promise<Line[]> {
  const categories = await listCategories(db);
  return nonZero(
    money.map(({ categoryId, brought, amount }): Line => {
      const category = categories.find(({ id }) => id === categoryId);
      const kind = brought ? 'writtenOff' : 'letOff';
      if (!category)
        return {
          label: translator.t(`moves.${kind}`),
          amount,
          signed: true,
          look: lookOf({ kind }),
          workedOut: true,
        };
      const link = { entries: { tagId, categoryId: category.id }, range };
      return { label: translator.nameOf(category), amount, signed: true, look: lookOf(category), link };
    }),
  ).sort(largestFirst);
}

/** A lot is shown over its whole life, whatever the period. */
async function ofLot(db: Db, given: ReportRequest, tag: Tag): Promise<Report> {
  const { t, day, quantity } = given.translator;
  const request = await sinceStart(db, {
    ...given,
    range: { from: FIRST_DAY, to: latestEntryDay(given.today) },
  });
  const [lot] = (await withDays(db, [tag])) as [Lot];
  const state = lotOn(lot, request.range.to);
  const { lost } = await taggedGoods(db, tag.id, request.range);
  const one = costOfOne(lot, state);
  const sold = { sold: quantity(state.units), all: quantity(tag.units ?? 0) };
  const figures: Line[] = [
    { label: t('tags.cost'), amount: state.cost, look: MONEY_OUT, testID: 'lot-cost' },
    {
      label: t('tags.brought'),
      detail:
        tag.units === null ? undefined : lacksUnits(lot) ? t('tags.notAllCounted') : t('tags.sold', sold),
      amount: state.brought,
      look: MONEY_IN,
      testID: 'lot-brought',
    },
    ...(one === null
      ? []
      : [
          { label: t('tags.costOfOne'), amount: one, look: { shape: PICTURES.tag }, testID: 'lot-unit-cost' },
        ]),
    ...nonZero([
      {
        label: t('tags.held'),
        detail: t('tags.heldIs'),
        amount: state.held,
        look: lookOfTag(tag),
        testID: 'lot-held',
      },
    ]),
  ];
  const fromShelf = {
    label: t(lost < 0 ? 'tags.toShelf' : 'tags.fromShelf'),
    amount: opposite(lost),
    signed: true,
    look: lookOf({ kind: 'stock' }),
    workedOut: true,
    testID: 'lot-shelf',
  };
  return {
    tag,
    notes: tag.units !== null && lacksUnits(lot) ? [t('tags.giveUnits')] : [],
    period: tag.closedOn ? t('tags.closedOn', { day: day(tag.closedOn) }) : t('tags.stillOpen'),
    headline: {
      label: t(tag.closedOn ? 'reports.names.item' : 'tags.earnedSoFar'),
      amount: lotResult(state),
      testID: 'tag-earned',
    },
    sections: [
      { lines: figures.map((line) => ({ ...line, workedOut: true })) },
      {
        title: t('tags.details'),
        lines: [
          ...(await moneyLines(db, request, tag.id, await taggedMoney(db, tag.id, request.range))),
          ...nonZero([fromShelf]),
        ],
      },
    ],
  };
}

async function ofActivity(db: Db, request: ReportRequest, tag: Tag): Promise<Report> {
  const { t } = request.translator;
  const { money, unused, lost, wear, equipmentGone, earned, isEstimate } = await activityOver(
    db,
    tag,
    request.range,
    await equipmentHistories(db),
  );
  const steps: Line[] = [
    {
      label: t(unused < 0 ? 'reports.lessStock' : 'reports.moreStock'),
      detail: t('reports.shelfIs'),
      amount: unused,
      look: lookOf({ kind: 'stock' }),
    },
    {
      label: t(lost < 0 ? 'reports.stockFound' : 'reports.names.lost'),
      amount: opposite(lost),
      look: lookOf({ kind: 'stock' }),
    },
    { label: t('reports.wear'), amount: opposite(wear), look: lookOf({ kind: 'asset' }) },
    { label: t('reports.equipmentGone'), amount: opposite(equipmentGone), look: lookOf({ kind: 'asset' }) },
  ];
  return {
    tag,
    headline: {
      label: t(isEstimate ? 'tags.earnedAbout' : 'reports.names.item'),
      amount: earned,
      testID: 'tag-earned',
    },
    sections: [
      {
        lines: [
          ...(await moneyLines(db, request, tag.id, money)),
          ...nonZero(steps).map((line) => ({ ...line, signed: true, workedOut: true })),
        ],
      },
    ],
  };
}

export const tag: Builder = async (db, request) => {
  const found = await getTag(db, request.about?.tagId ?? '');
  if (!found) return { sections: [], empty: request.translator.t('problems.gone') };
  return (found.kind === 'lot' ? ofLot : ofActivity)(db, request, found);
};

function tagLine(each: Tag, amount: Thousandths, detail?: string): Line {
  return {
    label: each.name,
    detail,
    amount,
    look: lookOfTag(each),
    link: { report: 'tag', about: { tagId: each.id } },
    testID: `tag-${each.id}`,
  };
}

/** What each activity earned in a period, and each lot that was open in it over its whole life. */
export const tags: Builder = async (db, request) => {
  const {
    translator: { t },
    range,
    today,
  } = request;
  const shared = await sharedFigures(db);
  const all = await allTags(db);
  const activities: Line[] = [];
  for (const each of all.filter(({ kind }) => kind === 'activity')) {
    const { earned, isEstimate } = await activityOver(db, each, range, shared.assets);
    if (earned !== 0 || (each.closedOn ?? LAST_DAY) >= range.from)
      activities.push(tagLine(each, earned, isEstimate ? t('reports.estimate') : undefined));
  }
  if (activities.length > 0) {
    const { earned, certainty } = await qualifiedEarnings(db, range, shared);
    activities.push(
      ...nonZero([
        {
          label: t('tags.rest'),
          amount: earned - totalOf(activities),
          look: { shape: PICTURES.store, tint: 'neutral' },
          workedOut: true,
        },
      ]),
      {
        label: earnedLabel(request.translator, certainty),
        amount: earned,
        strong: true,
        look: { shape: PICTURES.star, tint: 'in' },
        link: { report: 'story' },
      },
    );
  }
  const lots = (await lotsOpenOn(db, range.from))
    .filter(({ days }) => (days[0]?.date ?? range.to) <= range.to)
    .map((lot) =>
      tagLine(
        lot,
        lotResult(lotOn(lot, latestEntryDay(today))),
        t(lot.closedOn ? 'tags.closed' : 'tags.stillOpen'),
      ),
    );
  return {
    empty: t('tags.empty'),
    sections: [
      { title: t('tags.activities'), lines: activities },
      { title: t('tags.lots'), lines: lots },
    ],
  };
};

/** The lots behind the story's line, and behind Worth's. */
export const lots: Builder = async (db, request) => {
  const {
    translator: { t, day },
    range,
  } = request;
  const all = await lotsAround(db, range, (await sharedFigures(db)).startDate);
  const linesOf = (amountOf: (lot: Lot) => Thousandths): Line[] =>
    nonZero(all.map((lot) => ({ ...tagLine(lot, amountOf(lot)), workedOut: true })));
  const changes = [
    ...linesOf((lot) => heldOver(lot, range)),
    ...(await itemLines(db, request, t('tags.fromShelf'), ['toLot'], 1)),
  ];
  return {
    sections: [
      totalled(request, changes, t(totalOf(changes) < 0 ? 'reports.lessInLots' : 'reports.moreInLots')),
      totalled(
        request,
        linesOf((lot) => lotOn(lot, range.to).held),
        t('reports.valueOn', { day: day(range.to) }),
      ),
    ],
  };
};
