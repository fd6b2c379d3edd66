import { sql } from 'drizzle-orm';
import type { Db } from '../database/book';

// What is settled in SQL before format 1's rows become entries.

/**
 * A line that was added to a basket later had a place of its own in entry order. It joins the basket's place, unless
 * its item or a day's total came between the two: then it would change a figure, so it becomes an entry of its own.
 */
export async function detachLateLines(db: Db): Promise<void> {
  const between = sql`other.seq > (select min(seq) from format1Rows where groupId = line.groupId) and other.seq < line.seq`;
  await db.run(sql`update format1Rows as line set groupId = null where groupId is not null and origin = 'transaction' and type <> 'transfer'
    and (exists (select 1 from format1Rows other where ${between} and other.groupId is not line.groupId
        and (other.itemId = line.itemId or other.origin = 'dayTotal' or other.toAccountId = 'writtenOff' and other.accountId = line.accountId))
      or exists (select 1 from format1Events other where ${between} and (other.itemId = line.itemId or instr(other.inputs, json_quote(line.itemId)))))`);
}

/** A group that paid out exactly what went in was closed by archiving it alone. Gives the ids of those last payouts. */
export async function evenClosings(db: Db): Promise<Set<string>> {
  const own = sql`format1Rows where deletedBy is null and accounts.id in (accountId, toAccountId)`;
  const found = await db.values<[string]>(sql`select last.id from accounts
    join format1Rows last on last.seq = (select max(seq) from ${own}) and last.accountId = accounts.id and last.type = 'transfer' and last.groupId is null
    where kind = 'savings' and archived
      and opening + (select sum(iif(toAccountId = accounts.id or type = 'otherIncome', amount, -amount)) from ${own}) = 0`);
  return new Set(found.flat());
}

const repaid = sql`exists (select 1 from format1Rows paid join accounts on accounts.id = paid.toAccountId
  where paid.groupId = filed.groupId and kind = 'loan')`;

/** The rows that the app itself filed under each preset. */
const FILED = {
  refunds: sql`refundOf is not null`,
  equipmentSold: sql`origin = 'disposal'`,
  savingsGain: sql`origin = 'transfer' and type = 'otherIncome'`,
  interest: sql`origin = 'transfer' and type = 'expense' and ${repaid}`,
  fees: sql`origin = 'transfer' and type = 'expense' and not ${repaid}`,
};

/** Renaming a category took its preset away with no trace. Its id or its rows still tell what it was for. */
export async function findPurposes(db: Db): Promise<void> {
  await db.run(
    sql`update categories set purpose = id where preset is null and id in ('equipment', 'otherCosts', 'repairs')`,
  );
  for (const [purpose, rows] of Object.entries(FILED))
    await db.run(sql`update categories set purpose = ${purpose} where preset is null and purpose is null
      and not exists (select 1 from categories where preset = ${purpose})
      and id = (select categoryId from format1Rows filed where ${rows} order by seq desc limit 1)`);
}
