import { latestEntryDay } from '@/books/day';
import type { Db } from '@/store/book';
import { resultOver } from '@/store/totals';
import { categories, trend, weekdays } from './breakdowns';
import { cashFlow, moved, wallets } from './cashFlow';
import { profitAndLoss, story, taken } from './earned';
import { behindStock, equipment, shelf, stock } from './goods';
import { item, items } from './items';
import { soFar, type Asked, type Report } from './report';
import { balances, broughtIn, worth } from './standing';
import { summary } from './summary';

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

export async function buildReport(db: Db, name: ReportName, asked: Asked): Promise<Report> {
  const tomorrow = latestEntryDay(asked.today);
  const { income, outflow } = await resultOver(db, { from: tomorrow, to: tomorrow });
  return BUILDERS[name](db, { ...asked, range: soFar(asked, income + outflow > 0) });
}
