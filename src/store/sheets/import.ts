import type { Progress } from '@/books/bytes';
import { groupBy } from '@/books/collections';
import type { Entry, NewEntry } from '@/books/entries/entry';
import type { FlatRow } from '@/books/entries/rows';
import { opposite } from '@/books/numbers/money';
import { inParts, type Pause } from '@/books/steps';
import { pausing } from '@/platform/pausing';
import { rowConverter } from '../commands/flatRows';
import { addItem } from '../commands/items';
import type { Writer } from '../database/writer';
import { dayTotalsOn } from '../queries/dayTotals';
import { noteMoved, type Moved } from './moved';
import { balanceChanges, SET_UP_MEMO } from './past';
import type { ImportPlan } from './plan';
import { noteSummary } from './summary';

async function moveOpenings(writer: Writer, moved: readonly Moved[]): Promise<void> {
  const changes = new Map(moved.map(({ id, openingBy = 0 }) => [id, openingBy]));
  const accounts = await writer.find('accounts', [...changes.keys()]);
  await writer.put(
    'accounts',
    accounts.map((each) => ({ ...each, opening: each.opening + (changes.get(each.id) ?? 0) })),
  );
  await noteMoved(writer, moved);
}

/** Takes out of each opening balance what the rows of the past add to it. */
async function keepToday(writer: Writer, { setUpDay }: ImportPlan): Promise<void> {
  const past: Entry[] = [];
  for (const { after } of writer.changes.entries.values())
    if (after && after.date < setUpDay) past.push(after);
  const changes = [...(await balanceChanges(writer.db, past))];
  await moveOpenings(
    writer,
    changes.map(([id, { by, entryId }]) => ({ id, openingBy: opposite(by), entryId })),
  );
}

const ROWS_AT_ONCE = 4000;

/** The preview showed what the rows add, so a sale among them is in none of the book's day totals. */
async function addEntries(writer: Writer, rows: readonly FlatRow[], step: Pause): Promise<void> {
  const converter = await rowConverter(
    writer,
    rows.filter(({ refundOf }) => refundOf !== null).map(({ refundOf }) => refundOf as string),
  );
  await step(0);
  const totals = groupBy(
    await dayTotalsOn(writer.db, new Set(rows.map(({ date }) => date))),
    ({ date }) => date,
  );
  const groups = groupBy(
    rows.filter(({ groupId }) => groupId !== null),
    ({ groupId }) => groupId,
  );
  const parts = inParts(rows, ROWS_AT_ONCE);
  for (const [place, part] of parts.entries()) {
    const made = part.flatMap((row): NewEntry[] => {
      const group = groups.get(row.groupId) ?? [row];
      return group[0] === row ? converter.convert(group) : [];
    });
    for (const entry of made)
      if (entry.kind === 'sale') entry.outsideTotals = totals.get(entry.date)?.map(({ id }) => id);
    await writer.put('entries', made);
    await step((place + 1) / parts.length);
  }
  await converter.finish();
}

/** Rows before the start date move it back. */
export async function importPlan(writer: Writer, plan: ImportPlan, onProgress?: Progress): Promise<void> {
  const { id, startDate } = writer.profile;
  const first = plan.days?.from ?? startDate;
  const step = pausing(onProgress);
  await writer.put('accounts', plan.accounts);
  await writer.put('categories', plan.categories);
  if (first < startDate) {
    await writer.update('profiles', id, { startDate: first });
    await writer.put('memos', [{ id: SET_UP_MEMO, value: plan.setUpDay }]);
    await noteMoved(writer, [{ id, startDate: first }]);
  }
  await writer.put('items', plan.items);
  const stocked = plan.items.filter((item) => plan.quantities.get(item.id));
  for (const [place, item] of stocked.entries()) {
    await addItem(writer, item, plan.quantities.get(item.id) ?? 0);
    if (place % 100 === 99) await step(place / stocked.length);
  }
  for (const debt of plan.debts) await writer.update('accounts', debt.id, { openingDate: debt.since });
  await moveOpenings(
    writer,
    plan.debts.map((debt) => ({ id: debt.id, openingBy: debt.amount })),
  );
  await addEntries(writer, plan.entries, step);
  if (plan.keepToday && first < plan.setUpDay) await keepToday(writer, plan);
  await writer.put('memos', plan.memos);
  await noteSummary(writer, plan.summary);
}
