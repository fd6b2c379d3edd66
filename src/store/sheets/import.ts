import type { Progress } from '@/books/bytes';
import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { NewEntry } from '@/books/entries/entry';
import type { FlatRow } from '@/books/entries/rows';
import { Tally } from '@/books/figures/totals';
import { opposite } from '@/books/numbers/money';
import { yieldToUi } from '@/platform/yieldToUi';
import { rowConverter } from '../commands/flatRows';
import { addItem } from '../commands/items';
import { inParts } from '../database/sql';
import type { Writer } from '../database/writer';
import { postingsFor } from '../ledger/postings';
import { dayTotalsOn } from '../queries/dayTotals';
import { originalsOf } from '../queries/entries';
import { noteMoved } from './moved';
import type { ImportPlan } from './plan';

export function firstDayOf({ entries }: ImportPlan): Day | undefined {
  return entries.reduce<Day | undefined>(
    (first, { date }) => (first && first < date ? first : date),
    undefined,
  );
}

/** The opening cash was counted on the old start date, so it already holds what these earlier rows did. */
async function keepTodaysCash(writer: Writer, oldStart: Day): Promise<void> {
  const earlier = [...writer.changes.entries.values()].flatMap(({ after }) =>
    after && after.date < oldStart ? after : [],
  );
  const tally = new Tally();
  for (const posting of await postingsFor(writer.db, earlier, await originalsOf(writer.db, earlier)))
    tally.addPosting(posting, 1);
  const moved = (await writer.find('accounts', [...tally.wallets.keys()])).map(({ id, opening }) => ({
    id,
    opening,
    by: opposite(tally.wallets.get(id) ?? 0),
  }));
  for (const { id, opening, by } of moved) await writer.update('accounts', id, { opening: opening + by });
  await noteMoved(
    writer,
    moved.map(({ id, by }) => ({ id, openingBy: by })),
  );
}

/** The preview showed what the rows add, so a sale among them is in none of the book's day totals. */
async function entriesOf(writer: Writer, rows: readonly FlatRow[]): Promise<NewEntry[]> {
  const converter = await rowConverter(
    writer,
    rows.flatMap(({ refundOf }) => refundOf ?? []),
  );
  const made = [...groupBy(rows, ({ id, groupId }) => groupId ?? id).values()].flatMap(converter.convert);
  await converter.finish();
  const totals = groupBy(
    await dayTotalsOn(writer.db, new Set(rows.map(({ date }) => date))),
    ({ date }) => date,
  );
  for (const entry of made)
    if (entry.kind === 'sale') entry.outsideTotals = totals.get(entry.date)?.map(({ id }) => id);
  return made;
}

/** `mark` is the memo that tells the same file again. Rows before the start date move it back. */
export async function importPlan(
  writer: Writer,
  plan: ImportPlan,
  { mark, keepCash }: { mark: string; keepCash: boolean },
  onProgress?: Progress,
): Promise<void> {
  const { id, startDate } = writer.profile;
  const first = firstDayOf(plan) ?? startDate;
  await writer.put('accounts', plan.accounts);
  await writer.put('categories', plan.categories);
  if (first < startDate) {
    await writer.update('profiles', id, { startDate: first });
    await noteMoved(writer, [{ id, startDate: first }]);
  }
  for (const item of plan.items) await addItem(writer, item, plan.quantities.get(item.id) ?? 0);
  const parts = inParts(await entriesOf(writer, plan.entries), 5000);
  for (const [place, part] of parts.entries()) {
    await writer.put('entries', part);
    onProgress?.((place + 1) / parts.length);
    await yieldToUi();
  }
  if (keepCash && first < startDate) await keepTodaysCash(writer, startDate);
  await writer.put('memos', [{ id: mark, value: writer.today }]);
}
