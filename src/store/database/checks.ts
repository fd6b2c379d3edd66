import { sql, type SQL } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { MAX_FORECASTS } from '@/books/plan/records';
import { isOneOf } from './sql';
import type { Writer } from './writer';

// The rules that span several records. They run after every command, so an undo and a restore obey them too.

const FIELD_OF: Record<string, string> = {
  wrongCategory: 'categoryId',
  wrongAccount: 'accountId',
  refundTooLarge: 'amount',
  returnTooLarge: 'quantity',
  refundBeforeSale: 'date',
  twelveMonths: 'month',
};

async function refuseIf(writer: Writer, faults: SQL): Promise<void> {
  const [[code] = []] = await writer.db.values<[string]>(
    sql`select fault from (${faults}) where fault is not null limit 1`,
  );
  if (code) throw new ValidationError(code, FIELD_OF[code]);
}

function entryFaults(scope: SQL): SQL {
  return sql`select case
      when category.type <> entry.type then 'wrongCategory'
      when entry.type <> 'transfer' and account.kind in ('owner', 'writtenOff') then 'wrongAccount'
    end as fault
    from entries entry
    left join categories category on category.id = entry.categoryId
    left join accounts account on account.id = entry.accountId
    where ${scope}`;
}

function refundFaults(scope: SQL): SQL {
  return sql`select case
      when sale.type <> 'sale' or max(refund.type <> 'otherOutflow') then 'saleHasRefund'
      when max(refund.itemId is not null and refund.itemId is not sale.itemId) then 'saleHasRefund'
      when sum(refund.amount) > sale.amount then 'refundTooLarge'
      when sum(refund.quantity) > coalesce(sale.quantity, 0) then 'returnTooLarge'
      when min(refund.date) < sale.date or min(refund.seq) < sale.seq then 'refundBeforeSale'
    end as fault
    from entries refund join entries sale on sale.id = refund.refundOf
    where ${scope} group by refund.refundOf`;
}

/** A batch's inputs are JSON, which no foreign key guards. */
function batchFaults(scope: SQL): SQL {
  return sql`select 'brokenLink' as fault from stockEvents batch, json_each(batch.inputs) input
    where ${scope} and not exists (select 1 from items where id = input.value->>'itemId' and kind = 'stock')`;
}

/** Only a plan that has grown is checked, so one that was restored with too many months can still be edited. */
function planFaults(grown: readonly string[]): SQL {
  return sql`select 'twelveMonths' as fault from forecasts
    where ${isOneOf(sql`planId`, grown)} group by planId having count(*) > ${MAX_FORECASTS}`;
}

async function checkStartDate(writer: Writer, field: string): Promise<void> {
  const startDate = writer.currentProfile?.startDate ?? '';
  const [[first] = []] = await writer.db.values<[string | null]>(
    sql`select min(date) from (select min(date) as date from entries union all select min(date) from stockEvents)`,
  );
  if (!first || first >= startDate) return;
  throw field === 'date'
    ? new ValidationError('beforeStart', field, { day: startDate })
    : new ValidationError('afterFirstRecord', field, { day: first });
}

export async function checkChanges(writer: Writer): Promise<void> {
  const { entries, stockEvents, profiles, items, forecasts } = writer.changes;
  const saved = [...entries.values()].flatMap(({ before, after }) =>
    after ? [{ ...after, edited: before !== null }] : [],
  );
  const sales = saved.flatMap((entry) => entry.refundOf ?? (entry.edited ? entry.id : []));
  const batches = [...stockEvents.values()].flatMap(({ after }) => (after?.inputs ? after.seq : []));
  const grownPlans = [...forecasts.values()].flatMap(({ before, after }) =>
    after && !before ? after.planId : [],
  );
  const stockGone = [...items.values()].some(
    ({ before, after }) => before?.kind === 'stock' && after?.kind !== 'stock',
  );

  if (saved.length > 0)
    await refuseIf(
      writer,
      entryFaults(
        isOneOf(
          sql`entry.seq`,
          saved.map(({ seq }) => seq),
        ),
      ),
    );
  if (sales.length > 0) await refuseIf(writer, refundFaults(isOneOf(sql`refund.refundOf`, sales)));
  if (stockGone || batches.length > 0)
    await refuseIf(writer, batchFaults(stockGone ? sql`true` : isOneOf(sql`batch.seq`, batches)));
  if (grownPlans.length > 0) await refuseIf(writer, planFaults(grownPlans));
  if (profiles.size > 0 || writer.undoing)
    await checkStartDate(writer, profiles.size > 0 ? 'startDate' : 'date');
}

export async function checkBook(writer: Writer): Promise<void> {
  await refuseIf(writer, entryFaults(sql`true`));
  await refuseIf(writer, refundFaults(sql`refund.refundOf is not null`));
  await refuseIf(writer, batchFaults(sql`true`));
  await refuseIf(writer, sql`select 'duplicate' as fault from stockEvents join entries using (seq)`);
  await checkStartDate(writer, 'date');
}
