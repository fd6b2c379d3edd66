import { sql, type SQL } from 'drizzle-orm';
import { groupBy } from '@/books/collections';
import { isRefund, type Refund } from '@/books/entries/entry';
import { checkRefunds } from '@/books/entries/refunds';
import { ValidationError } from '@/books/errors';
import { MAX_FORECASTS } from '@/books/plan/records';
import { inParts } from '@/books/steps';
import { originalsOf, refundsOf } from '../queries/entries';
import type { Db } from './book';
import { isOneOf } from './sql';
import type { Writer } from './writer';

// The rules that span several records. They run after every command, so an undo and a restore obey them too.

async function refuseIfAny(db: Db, found: SQL, code: string, field?: string): Promise<void> {
  if ((await db.values(sql`select 1 from (${found}) limit 1`)).length > 0)
    throw new ValidationError(code, field);
}

async function checkRefundsOf(db: Db, originalIds: Iterable<string>): Promise<void> {
  for (const ids of inParts([...new Set(originalIds)])) {
    const refunds = await refundsOf(db, ids);
    const originalOf = await originalsOf(db, refunds);
    for (const own of groupBy(refunds, ({ originalId }) => originalId).values())
      checkRefunds(originalOf(own[0] as Refund), own);
  }
}

/** Only stock can go into a batch. */
function checkBatches(db: Db, scope: SQL): Promise<void> {
  const found = sql`select 1 from entries batch, json_each(batch.details, '$.inputs') input where batch.kind = 'batch' and ${scope}
    and not exists (select 1 from items where id = input.value->>'itemId' and kind = 'stock')`;
  return refuseIfAny(db, found, 'brokenLink');
}

async function checkStartDate({ db, currentProfile }: Writer, field: string): Promise<void> {
  const startDate = currentProfile?.startDate ?? '';
  const [[first] = []] = await db.values<[string | null]>(sql`select min(date) from entries`);
  if (!first || first >= startDate) return;
  throw field === 'date'
    ? new ValidationError('beforeStart', field, { day: startDate })
    : new ValidationError('afterFirstRecord', field, { day: first });
}

export async function checkChanges(writer: Writer): Promise<void> {
  const { db, changes } = writer;
  const [originalIds, batches]: [string[], number[]] = [[], []];
  for (const { before, after } of changes.entries.values()) {
    if (after && (before || isRefund(after))) originalIds.push(isRefund(after) ? after.originalId : after.id);
    if (after?.kind === 'batch') batches.push(after.seq);
  }
  await checkRefundsOf(db, originalIds);

  const stockGone = [...changes.items.values()].some(
    ({ before, after }) => before?.kind === 'stock' && after?.kind !== 'stock',
  );
  if (stockGone || batches.length > 0)
    await checkBatches(db, stockGone ? sql`true` : isOneOf(sql`batch.seq`, batches));

  // Only a plan that has grown is checked, so one that was restored with too many months can still be edited.
  const grown = [...changes.forecasts.values()].flatMap(({ before, after }) =>
    after && !before ? after.planId : [],
  );
  if (grown.length > 0) {
    const found = sql`select 1 from forecasts where ${isOneOf(sql`planId`, grown)} group by planId having count(*) > ${MAX_FORECASTS}`;
    await refuseIfAny(db, found, 'twelveMonths', 'month');
  }

  if (changes.profiles.size > 0 || writer.undoing)
    await checkStartDate(writer, changes.profiles.size > 0 ? 'startDate' : 'date');
}

export async function checkBook(writer: Writer): Promise<void> {
  const { db } = writer;
  await checkRefundsOf(
    db,
    (await db.values<[string]>(sql`select originalId from entries where originalId is not null`)).flat(),
  );
  await checkBatches(db, sql`true`);
  await checkStartDate(writer, 'date');
}
