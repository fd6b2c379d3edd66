import { entries, entryItems, movements, postings, totals } from './schema';
import { inserter } from './sql';

// The tables that have a row or more for every entry.

export const insertEntries = inserter(entries, (row) => [
  row.seq,
  row.id,
  row.kind,
  row.date,
  row.note,
  row.digits,
  row.createdAt,
  row.updatedAt,
  row.amount,
  row.originalId,
  row.search,
  row.simple,
  row.details,
]);

export const insertPostings = inserter(postings, (row) => [
  row.seq,
  row.part,
  row.leg,
  row.date,
  row.role,
  row.flow,
  row.kind,
  row.accountId,
  row.categoryId,
  row.itemId,
  row.quantity,
  row.goods,
  row.tagId,
  row.amount,
]);

export const insertEntryItems = inserter(entryItems, (row) => [row.itemId, row.seq]);

export const insertMovements = inserter(movements, (row) => [
  row.itemId,
  row.seq,
  row.step,
  row.date,
  row.kind,
  row.effect,
  row.delta,
  row.valueDelta,
  row.about,
  row.leftAs,
  row.unknownCost,
  row.proceeds,
  row.soldAs,
  row.tagId,
  row.quantity,
  row.value,
  row.costValue,
  row.costQuantity,
  row.countSeq,
  row.uncosted,
]);

export const insertTotals = inserter(totals, (row) => [
  row.measure,
  row.grain,
  row.period,
  row.key,
  row.amount,
  row.count,
  row.quantity,
  row.cost,
  row.shelfQuantity,
  row.shelfValue,
]);
