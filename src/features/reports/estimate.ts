import TrendingDown from '@icons/trending-down';
import TrendingUp from '@icons/trending-up';
import type { Thousandths } from '@/books/numbers/money';
import { sharedFigures, worthOn } from '@/store/queries/earnings';
import { latestShelfValues } from '@/store/queries/shelfMarks';
import { labelledEarnings, shelfQuestion } from './earned';
import type { Builder, Line } from './report';

const MAX_WORDS = 6;

/** How sure Earned is: its range, how it was worked out, and what the owner has said of her shelf. */
export const estimate: Builder = async (db, request) => {
  const {
    translator: { t, day },
    range,
  } = request;
  const shared = await sharedFigures(db);
  const { earned, estimated, certainty, headline, notes = [] } = await labelledEarnings(db, request, shared);
  const { stock, estimatedStock } = await worthOn(db, range.to, shared);
  const worked = (label: string, amount: Thousandths, testID?: string): Line => ({
    label,
    amount,
    testID,
    workedOut: true,
  });
  const explained =
    certainty.basis === 'margin' || certainty.basis === 'shelfValues'
      ? [t(`estimate.how.${certainty.basis}`)]
      : [];
  return {
    headline: headline && { ...headline, testID: 'estimated-earned' },
    notes: [...notes, ...explained],
    askShelf: await shelfQuestion(db),
    sections: [
      {
        lines:
          certainty.level === 'exact'
            ? []
            : [
                {
                  ...worked(t('estimate.least'), certainty.least, 'earned-least'),
                  look: { shape: TrendingDown, tint: 'out' },
                },
                {
                  ...worked(t('estimate.most'), certainty.most, 'earned-most'),
                  look: { shape: TrendingUp, tint: 'in' },
                },
              ],
      },
      {
        title: t('estimate.sum'),
        lines: [
          worked(t('estimate.without'), earned - estimated),
          { label: t('reports.estimateLine'), amount: estimated, signed: true, strong: true },
        ],
      },
      {
        title: t('reports.names.stock'),
        lines: [
          {
            label: t('reports.valueOn', { day: day(range.to) }),
            amount: stock + estimatedStock,
            link: { report: 'stock' },
            testID: 'estimated-shelf',
          },
          ...(await latestShelfValues(db, MAX_WORDS)).map((entry) => ({
            label: t('estimate.said', { day: day(entry.date) }),
            amount: entry.worth,
            link: { entry },
            testID: 'shelf-word',
          })),
        ],
      },
    ],
  };
};
