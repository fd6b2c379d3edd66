import { stage, withProgress, type Progress, type Source } from '@/books/bytes';
import { entrySchema, type NewEntry } from '@/books/entries/entry';
import { flatRowSchema } from '@/books/entries/rows';
import { sum } from '@/books/numbers/money';
import { toThousandths } from '@/files/backup/decimals';
import type { Inspected } from '@/files/backup/inspect';
import { backupParts } from '@/files/backup/packed';
import {
  entryOfPlain,
  isWholeEntry,
  read,
  simpleEntry,
  WHOLE_TABLES,
  type SimpleRow,
} from '@/files/backup/records';

import { builtInAccounts } from '../commands/setUp';
import { insertRows } from '../database/sql';
import type { Writer } from '../database/writer';
import { FORMAT1_WORK } from '../format1/tables';
import { upgradeFormat1 } from '../format1/upgrade';

export async function restoreSmallRecords(writer: Writer, file: Inspected): Promise<void> {
  const { profile, plan, plain } = file;
  const ofPlan = <Row extends object>(rows: Row[]): (Row & { planId: string })[] =>
    rows.map((row) => ({ ...row, planId: plan?.id ?? '' }));
  const whole = plain ? { ...file, accounts: builtInAccounts(profile.openingCash) } : file;
  await writer.put('profiles', [profile]);
  for (const name of WHOLE_TABLES) await writer.put(name, whole[name]);
  await writer.put(
    'items',
    file.items.map((item) =>
      plain
        ? item
        : {
            ...item,
            unitCost: item.openingCost ?? item.unitCost,
            kind: item.service ? 'service' : item.kind,
          },
    ),
  );
  await writer.put('plans', [...file.oldPlans, ...(plan ? [plan] : [])]);
  await writer.put('startupCosts', [...file.oldStartupCosts, ...ofPlan(file.startupCosts)]);
  await writer.put('forecasts', [...file.oldForecasts, ...ofPlan(file.forecasts)]);
}

type Lists = Partial<Record<string, (records: unknown[], list: string) => Promise<void>>>;

/** It reads no further than the last record of these lists. */
async function readLists(
  source: Source,
  { lengths }: Inspected,
  lists: Lists,
  onProgress?: Progress,
): Promise<void> {
  let left = sum(Object.keys(lists).map((list) => lengths.get(list) ?? 0));
  for await (const part of backupParts(withProgress(source, onProgress))) {
    if (left === 0) return;
    if (!('list' in part) || !Object.hasOwn(lists, part.list)) continue;
    await lists[part.list]?.(part.records, part.list);
    left -= part.records.length;
  }
}

async function restoreFormat1(
  writer: Writer,
  source: Source,
  file: Inspected,
  onProgress: Progress,
): Promise<void> {
  const { entries: rows, stockEvents: events } = FORMAT1_WORK;
  const into =
    (table: typeof rows | typeof events, reader: (record: unknown, list: string) => object): Lists[string] =>
    (records, list) =>
      insertRows(writer.db, table, records.map((record) => reader(record, list)) as never[]);
  const lists = {
    stockEvents: into(events, read.format1Event),
    transactions: into(rows, read.format1Row),
    transfers: into(rows, read.format1Row),
  };
  await upgradeFormat1(writer, stage(onProgress, 0.5, 1), () =>
    readLists(source, file, lists, stage(onProgress, 0, 0.5)),
  );
}

/** Replaces the whole book with a file that `inspectBackup` has passed. */
export async function restoreBackup(
  writer: Writer,
  source: Source,
  file: Inspected,
  onProgress: Progress = () => undefined,
): Promise<void> {
  const { plain, format } = file;
  await writer.replaceAll();
  await restoreSmallRecords(writer, file);
  if (format === 1) return restoreFormat1(writer, source, file, onProgress);

  await writer.put('entries', plain?.events ?? []);
  // The writer checks each entry, so these only turn its decimals into thousandths.
  const [entry, simple] = [toThousandths(entrySchema), toThousandths(flatRowSchema)];
  const lists: Lists = plain
    ? {
        transactions: (records, list) =>
          writer.put(
            'entries',
            records.map((record) => {
              const transaction = read.plainTransaction(record, list);
              return { ...entryOfPlain(transaction), seq: plain.seqs.get(transaction.id) };
            }),
          ),
      }
    : {
        entries: (records) => writer.put('entries', records.map(entry) as NewEntry[]),
        transactions: (records) =>
          writer.put(
            'entries',
            records.filter(isWholeEntry).map((record) => simpleEntry(simple(record) as SimpleRow)),
          ),
      };
  await readLists(source, file, lists, onProgress);
}
