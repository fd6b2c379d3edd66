import type { Progress } from '@/books/bytes';
import type { Day } from '@/books/calendar/day';
import { changeInBalance } from '@/books/figures/totals';
import { sum } from '@/books/numbers/money';
import { yieldToUi } from '@/platform/yieldToUi';
import { addItem } from '../commands/items';
import { inParts } from '../database/sql';
import type { Writer } from '../database/writer';
import { noteMoved } from './moved';
import type { ImportPlan } from './plan';

export function firstDayOf({ entries }: ImportPlan): Day | undefined {
  return entries.reduce<Day | undefined>(
    (first, { date }) => (first && first < date ? first : date),
    undefined,
  );
}

/** The opening cash was counted on the old start date, so it already holds what these earlier rows did. */
async function keepTodaysCash(writer: Writer, { entries }: ImportPlan, oldStart: Day): Promise<void> {
  const earlier = entries
    .filter(({ date }) => date < oldStart)
    .map((entry) => ({ ...entry, toAccountId: entry.toAccountId ?? null }));
  const touched = await writer.find('accounts', [
    ...new Set(earlier.flatMap(({ accountId, toAccountId }) => [accountId, toAccountId ?? accountId])),
  ]);
  const moved = touched
    .filter(({ kind }) => kind === 'wallet')
    .map(({ id, opening }) => ({
      id,
      opening,
      by: -sum(earlier.map((entry) => changeInBalance(entry, id))),
    }));
  for (const { id, opening, by } of moved) await writer.update('accounts', id, { opening: opening + by });
  await noteMoved(
    writer,
    moved.map(({ id, by }) => ({ id, openingBy: by })),
  );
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
    if (keepCash) await keepTodaysCash(writer, plan, startDate);
  }
  for (const item of plan.items) await addItem(writer, item, plan.quantities.get(item.id) ?? 0);
  const parts = inParts(plan.entries, 5000);
  for (const [place, part] of parts.entries()) {
    await writer.put('entries', part);
    onProgress?.((place + 1) / parts.length);
    await yieldToUi();
  }
  await writer.put('memos', [{ id: mark, value: writer.today }]);
}
