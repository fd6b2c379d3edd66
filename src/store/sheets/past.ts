import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Entry } from '@/books/entries/entry';
import type { FlatRow } from '@/books/entries/rows';
import { toDecimal, type Thousandths } from '@/books/numbers/money';
import { ACCOUNT_KINDS, isOutside, type AccountKind } from '@/books/records/kinds';
import { inParts, inSteps, type Pause } from '@/books/steps';
import { shortened } from '@/files/sheets/cells';
import type { Db } from '../database/book';
import { postingsFor } from '../ledger/postings';
import { originalsOf } from '../queries/entries';
import { getMemo, getProfile } from '../queries/lookups';
import type { Known } from './names';

// The cash, stock and debts that the owner gave at set-up already hold all that happened before that day.

/** Holds the start date that was given at set-up, while an import has moved it back. */
export const SET_UP_MEMO = 'start at set-up';

/** The day before which the past lies. */
export async function setUpDay(db: Db): Promise<Day> {
  const [kept, start] = [(await getMemo(db, SET_UP_MEMO)) ?? '', (await getProfile(db))?.startDate ?? ''];
  return kept > start ? kept : start;
}

/** Goods that came and went in the past leave the shelf as it is: their quantities go into the note. */
export async function withoutPastStock(
  rows: readonly FlatRow[],
  before: Day,
  items: Known['items'],
  pause: Pause,
): Promise<void> {
  const past = new Set<string>();
  await inSteps(rows, pause, ({ id, date }) => date < before && past.add(id));
  const stockOf = (row: FlatRow): string | undefined => {
    const item =
      row.quantity !== null && (past.has(row.id) || past.has(row.refundOf ?? ''))
        ? items.byId.get(row.itemId ?? '')
        : undefined;
    return item?.kind === 'stock' ? item.name : undefined;
  };
  function moveToNote(own: readonly FlatRow[]): void {
    const goods = own.filter(stockOf);
    if (goods.length === 0) return;
    const counted = goods.map((row) => `${toDecimal(row.quantity ?? 0)} × ${stockOf(row)}`).join(', ');
    const first = own[0]?.note;
    const note = shortened([first, counted].filter(Boolean).join(' · '), 200);
    for (const row of own) if (row.note === first) row.note = note;
    for (const row of goods) row.quantity = null;
  }
  const grouped: FlatRow[] = [];
  await inSteps(rows, pause, (row) => {
    if (!past.has(row.id) && row.refundOf === null) return;
    if (row.groupId === null) moveToNote([row]);
    else grouped.push(row);
  });
  await inSteps([...groupBy(grouped, ({ groupId }) => groupId).values()], pause, moveToNote);
}

/** What these entries do to each wallet, person, loan and savings group, with one entry that names it. */
export async function balanceChanges(
  db: Db,
  entries: readonly Entry[],
): Promise<Map<string, { by: Thousandths; entryId: string }>> {
  const changes = new Map<string, { by: Thousandths; entryId: string }>();
  for (const part of inParts(entries)) {
    const covered = new Map(
      part.flatMap((entry) => (entry.kind === 'writeOff' ? [[entry.seq, entry.amount ?? 0]] : [])),
    );
    const ids = new Map(part.map(({ seq, id }) => [seq, id]));
    for (const { accountId, kind, amount, seq } of await postingsFor(
      db,
      part,
      await originalsOf(db, part),
      covered,
    )) {
      if (
        accountId === null ||
        !ACCOUNT_KINDS.includes(kind as AccountKind) ||
        isOutside(kind as AccountKind)
      )
        continue;
      changes.set(accountId, { by: (changes.get(accountId)?.by ?? 0) + amount, entryId: ids.get(seq) ?? '' });
    }
  }
  return changes;
}
