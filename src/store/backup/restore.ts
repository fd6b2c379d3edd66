import { withProgress, type Progress, type Source } from '@/books/bytes';
import { isObject, toThousandths } from '@/files/backup/decimals';
import type { Inspected } from '@/files/backup/inspect';
import { accountOf, read } from '@/files/backup/records';
import { splitJson } from '@/files/backup/split';
import { builtInAccounts } from '../commands/setUp';
import { RECORDS, type Draft } from '../database/tables';
import type { Writer } from '../database/writer';

const TABLE_OF = { transactions: 'entries', transfers: 'entries', stockEvents: 'stockEvents' } as const;

/** Replaces the whole book with a file that `inspectBackup` has passed. */
export async function restoreBackup(
  writer: Writer,
  source: Source,
  file: Inspected,
  onProgress?: Progress,
): Promise<void> {
  const { profile, plan, plain } = file;
  const ofPlan = <Row extends object>(rows: Row[]): (Row & { planId: string })[] =>
    rows.map((row) => ({ ...row, planId: plan?.id ?? '' }));
  await writer.replaceAll();
  await writer.put('profiles', [profile]);
  await writer.put('categories', file.categories);
  await writer.put('accounts', plain ? builtInAccounts(profile.openingCash) : file.accounts);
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
  await writer.put('memos', file.memos);
  await writer.put('stockEvents', plain?.events ?? []);

  for await (const part of splitJson(withProgress(source, onProgress))) {
    if ('rest' in part || !Object.hasOwn(TABLE_OF, part.list)) continue;
    const name = TABLE_OF[part.list as keyof typeof TABLE_OF];
    if (!plain) {
      await writer.put(
        name,
        part.records.filter(isObject).map(toThousandths(RECORDS[name].schema)) as Draft<typeof name>[],
      );
    } else if (part.list === 'transactions') {
      const transactions = part.records.map((record) => read.plainTransaction(record, part.list));
      await writer.put(
        'entries',
        transactions.map((each) => ({ ...each, accountId: accountOf(each), seq: plain.seqs.get(each.id) })),
      );
    }
  }
}
