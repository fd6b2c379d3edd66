import { getTableColumns, sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { addMonths, monthOf, monthRange, type Day, type DayRange } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { equipmentEvents } from '@/books/equipment/depreciation';
import { NO_ESTIMATE } from '@/books/estimate/estimate';
import { heldChanges } from '@/books/lots/lot';
import { Journal } from '@/files/journal';
import type { Translator } from '@/i18n/translator';
import { summaryOf } from '../backup/summary';
import type { Book } from '../database/book';
import { consistentReader, seqWindows } from '../database/paging';
import type { Param } from '../database/prepared';
import { entries, movements, postings } from '../database/schema';
import { finder } from '../database/selected';
import { equipmentHistories } from '../queries/equipment';
import { accountsWhere, getProfile, itemsWhere, listCategories } from '../queries/lookups';
import { withDays } from '../queries/lots';
import { ShelfEstimate } from '../queries/shelfEstimate';
import { allTags } from '../queries/tags';

const PAGE = 500;

const postingsBetween = finder(
  { ...getTableColumns(postings), note: entries.note },
  (first: Param<number>, last: Param<number>) =>
    sql`from postings join entries using (seq) where postings.seq between ${first} and ${last} order by postings.seq, part, leg`,
);
const movementsBetween = finder(
  getTableColumns(movements),
  (first: Param<number>, last: Param<number>) =>
    sql`from movements where itemId in (select id from items) and seq between ${first} and ${last}`,
);

/** The whole book as a journal, in parts. Equipment wears up to `until`, and each month ends with its estimate. */
export async function* journalText(
  book: Book,
  translator: Translator,
  until: Day,
  onProgress?: Progress,
): AsyncGenerator<string> {
  const { revision, lastSeq } = await book.read(summaryOf);
  const read = consistentReader(book, revision);
  const [profile, accounts] = [await read(getProfile), await read((db) => accountsWhere(db, undefined))];
  const tags = await read(allTags);
  const journal = new Journal(
    translator,
    accounts,
    await read(listCategories),
    await read((db) => itemsWhere(db, undefined)),
    tags,
  );
  yield (
    journal.header(profile?.name ?? '') +
    accounts.map((account) => journal.opening(account, profile?.startDate ?? until)).join('')
  );
  for (const [first, last] of seqWindows(1, lastSeq, PAGE)) {
    const made = await read((db) => postingsBetween(db, first, last));
    const moved = await read((db) => movementsBetween(db, first, last));
    const texts = [
      ...[...groupBy(made, ({ seq }) => seq)].map(
        ([seq, own]) => [seq, journal.entry(own, own[0]?.note ?? '')] as const,
      ),
      ...moved.map((movement) => [movement.seq, journal.movement(movement)] as const),
    ];
    yield texts
      .sort(([a], [b]) => a - b)
      .map(([, text]) => text)
      .join('');
    onProgress?.(last / lastSeq);
  }
  for (const asset of await read(equipmentHistories))
    yield equipmentEvents(asset, until)
      .map((event) => journal.equipment(asset.unnamed ? null : asset.id, event))
      .join('');
  for (const lot of await read((db) =>
    withDays(
      db,
      tags.filter(({ kind }) => kind === 'lot'),
    ),
  ))
    yield heldChanges(lot)
      .map(({ date, amount }) => journal.lot(lot, date, amount))
      .join('');
  const shelf = await read(ShelfEstimate.of);
  for (const range of shelf && profile ? monthsFrom(profile.startDate, shelf.lastDay) : [])
    yield journal.estimate(range.to, await read(async () => (await shelf?.over(range)) ?? NO_ESTIMATE));
}

/** Each month from one day to another, the last only as far as that day. */
function* monthsFrom(first: Day, last: Day): Generator<DayRange> {
  for (let month = monthOf(first); month <= monthOf(last); month = addMonths(month, 1))
    yield { from: `${month}-01`, to: month === monthOf(last) ? last : monthRange(month).to };
}
