import { latestEntryDay } from '@/books/calendar/day';
import type { Db } from '@/store/database/book';
import { hasEntriesOn } from '@/store/queries/entries';
import { categories, trend, weekdays } from './breakdowns';
import { cashFlow, moved, wallets } from './cashFlow';
import { story, taken } from './earned';
import { estimate } from './estimate';
import { behindStock, equipment, ingredients, shelf, stock } from './goods';
import { item, items } from './items';
import { profitAndLoss } from './profitAndLoss';
import { soFar, type Report, type ReportRequest } from './report';
import { summary } from './summary';
import { lots, tag, tags } from './tags';
import { balances, broughtIn, worth } from './worth';

const BUILDERS = {
  ...{ story, profitAndLoss, worth, cashFlow, categories, trend, items, weekdays, summary, tags },
  // These open from a figure of another report.
  ...{
    shelf,
    stock,
    equipment,
    balances,
    broughtIn,
    moved,
    wallets,
    taken,
    item,
    ingredients,
    estimate,
    lots,
    tag,
  },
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
