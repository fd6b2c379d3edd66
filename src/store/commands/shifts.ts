import { statedAmount } from '@/books/entries/amounts';
import type { Entry, Line, Transaction } from '@/books/entries/entry';
import type { Item } from '@/books/records/item';
import type { Shift } from '@/books/records/shift';
import { TABLE_NAMES, type TableName } from '@/books/records/tables';
import { checkAccount, checkEntry, refuse } from '@/books/shifts/allowed';
import { belowPrice } from '@/books/shifts/discounts';
import type { Guard } from '../database/guard';
import type { Writer } from '../database/writer';

export function startShift(writer: Writer, id: string): Promise<void> {
  const { now, today, lastSeq } = writer;
  return writer.put('shifts', [{ id, lentAt: now, afterSeq: lastSeq, lastSeq, lastAt: now, lastDay: today }]);
}

const CHECKED: readonly TableName[] = ['entries', 'accounts', 'items', 'memos', 'shifts'];

async function refuseAllButSelling(writer: Writer, shift: Shift): Promise<void> {
  const { changes, undoing, today } = writer;
  if (TABLE_NAMES.some((name) => !CHECKED.includes(name) && changes[name].size > 0)) refuse();
  // Undo puts the shift back with its entry. Nothing else may touch one.
  for (const { id, after } of changes.shifts.values()) if (!undoing || id !== shift.id || !after) refuse();
  for (const change of changes.accounts.values()) checkAccount(change, undoing);
  for (const change of changes.entries.values()) {
    const { after } = change;
    const named = after?.kind === 'transfer' ? [after.accountId, after.toAccountId] : [];
    checkEntry(change, shift, today, await writer.find('accounts', named));
  }
  // An undone sale may leave a new memo, such as its receipt's number.
  const removes = [...changes.entries.values()].some(({ after }) => after === null);
  for (const { before } of changes.memos.values()) if (before || !removes) refuse();
  // A sale can teach an item its price. That is the owner's to set, so the item is put back and the sale stays.
  for (const { id, before } of [...changes.items.values()]) {
    if (!before || changes.entries.size === 0) refuse();
    await writer.put('items', [before]);
    changes.items.delete(id);
  }
}

function itemsIn(writer: Writer, lines: readonly Line[]): Promise<Item[]> {
  return writer.find(
    'items',
    lines.flatMap(({ itemId }) => itemId ?? []),
  );
}

async function undoneRecord(writer: Writer, entry: Entry): Promise<Shift['undone'][number]> {
  const items = await itemsIn(writer, entry.kind === 'sale' ? entry.lines : []);
  const people = await writer.find('accounts', 'accountId' in entry ? [entry.accountId ?? ''] : []);
  const named = [...items, ...people.filter(({ kind, preset }) => kind === 'customer' && preset === null)];
  return {
    at: writer.now,
    kind: entry.kind === 'sale' ? 'sale' : 'collection',
    amount: statedAmount(entry) ?? 0,
    names: named
      .map(({ name }) => name)
      .join(', ')
      .slice(0, 200),
  };
}

async function pricesCutIn(writer: Writer, { lines, digits }: Transaction): Promise<Shift['prices']> {
  return (await itemsIn(writer, lines)).flatMap(({ id: itemId, salePrice: price }) =>
    price && lines.some((line) => line.itemId === itemId && belowPrice(line, price, digits) > 0)
      ? [{ itemId, price }]
      : [],
  );
}

/** Refuses all that a lent till may not do, and notes the rest in its shift. */
async function keepToShift(writer: Writer, shiftId: string): Promise<void> {
  if (writer.replacingAll) refuse();
  const shift = writer.changes.shifts.get(shiftId)?.before ?? (await writer.get('shifts', shiftId));
  await refuseAllButSelling(writer, shift);
  if (writer.changes.entries.size === 0) return;

  const [prices, undone] = [[...shift.prices], [...shift.undone]];
  for (const { before, after } of writer.changes.entries.values()) {
    if (before) undone.push(await undoneRecord(writer, before));
    for (const cut of after?.kind === 'sale' ? await pricesCutIn(writer, after) : [])
      if (!prices.some(({ itemId }) => itemId === cut.itemId)) prices.push(cut);
  }
  const { lastSeq, now, today } = writer;
  // A clock that is set back must not move the shift's end before its entries.
  const [lastAt, lastDay] = [
    now > shift.lastAt ? now : shift.lastAt,
    today > shift.lastDay ? today : shift.lastDay,
  ];
  await writer.put('shifts', [{ ...shift, lastSeq, lastAt, lastDay, prices, undone }]);
}

/** What is sold now comes after the owner's count and her day's total, and asking would show that total. */
export function shiftGuard(shiftId: string): Guard {
  return {
    answers: { inDayTotal: false, coversSameDay: false },
    check: (writer) => keepToShift(writer, shiftId),
  };
}
