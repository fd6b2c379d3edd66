import { getTableColumns, getTableName } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { LAST_DAY } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { addPlanDefaults } from '@/store/format1/planDefaults';
import { FORMAT1_TABLES, FORMAT1_WORK } from '@/store/format1/tables';
import { upgradeFormat1 } from '@/store/format1/upgrade';
import type { Db } from '../book';
import { insertRows } from '../sql';
import { storeUndoRecords } from '../undoLog';
import { Writer } from '../writer';
import format2 from './format2.generated.json';
import { copyRows, OLD, replaceSchema } from './replaceSchema';

const SAME_RECORDS = [
  'profiles',
  'categories',
  'accounts',
  'items',
  'plans',
  'startupCosts',
  'forecasts',
  'memos',
  'state',
];

type OldUndoRecord = [table: string, id: string, before: object | null];

/** The undo records of Recently deleted. Those of the last action go: its Undo was on a screen that has closed. */
async function keptActions(db: Db): Promise<Map<number, OldUndoRecord[]>> {
  await db.rows(
    `insert into actions (id, day, kept, format) select id, day, kept, 2 from ${OLD}actions where kept is not null`,
  );
  const parts = await db.rows(
    `select actionId, records from ${OLD}undoParts where actionId in (select id from actions) order by actionId, part`,
  );
  return new Map(
    [...groupBy(parts, ([actionId]) => Number(actionId))].map(([actionId, own]) => [
      actionId,
      own.flatMap(([, records]) => JSON.parse(String(records)) as OldUndoRecord[]),
    ]),
  );
}

/** Flat rows and stock events become entries, in the book and in Recently deleted. */
export async function toFormat2(db: Db, onProgress: Progress): Promise<void> {
  await replaceSchema(db, format2, async () => {
    for (const table of SAME_RECORDS) await copyRows(db, table);
    const kept = await keptActions(db);
    const writer = new Writer(db, LAST_DAY, {}, 0, undefined);
    writer.replacingAll = true;
    await addPlanDefaults(db);

    const deleted = await upgradeFormat1(writer, onProgress, async () => {
      for (const name of ['entries', 'stockEvents'] as const) {
        const table = FORMAT1_WORK[name];
        const columns = Object.keys(getTableColumns(FORMAT1_TABLES[name])).join();
        await db.rows(`insert into ${getTableName(table)} (${columns}) select ${columns} from ${OLD}${name}`);
        for (const [deletedBy, records] of kept) {
          const rows = records.flatMap(([from, , before]) =>
            from === name && before ? { ...before, deletedBy } : [],
          );
          await insertRows(db, table, rows as never[], 'on conflict do nothing');
        }
      }
    });

    for (const [actionId, records] of kept) {
      const others = records.flatMap(([table, id, before]): OldUndoRecord[] => {
        if (table !== 'entries' && table !== 'stockEvents') return [[table, id, before]];
        return before ? [] : [['entries', id, null]];
      });
      const gone = (deleted.get(actionId) ?? []).map((entry) => ['entries', entry.id, entry]);
      await storeUndoRecords(db, actionId, [...gone, ...others]);
    }
  });
}
