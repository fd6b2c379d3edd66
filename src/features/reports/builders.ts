import { latestEntryDay } from '@/books/calendar/day';
import type { Db } from '@/store/database/book';
import { hasEntriesOn } from '@/store/queries/entries';
import { categories, trend, weekdays } from './breakdowns';
import { cashFlow, moved, wallets } from './cashFlow';
import { profitAndLoss, story, taken } from './earned';
import { behindStock, equipment, shelf, stock } from './goods';
import { item, items } from './items';
import { soFar, type Report, type ReportRequest } from './report';
import { summary } from './summary';
import { balances, broughtIn, worth } from './worth';

const BUILDERS = {
  ...{ story, profitAndLoss, worth, cashFlow, categories, trend, items, weekdays, summary },
  // These open from a figure of another report.
  ...{ shelf, stock, equipment, balances, broughtIn, moved, wallets, taken, item },
  ...{
    bought: behindStock('bought'),
    sold: behindStock('sold'),
    lost: behindStock('lost'),
    goodsTaken: behindStock('goodsTaken'),
  },
};
export type ReportName = keyof typeof BUILDERS;

export async function buildReport(db: Db, name: ReportName, request: ReportRequest): Promise<Report> {
  const hasTomorrow = await hasEntriesOn(db, latestEntryDay(request.today));
  return BUILDERS[name](db, { ...request, range: soFar(request, hasTomorrow) });
}
