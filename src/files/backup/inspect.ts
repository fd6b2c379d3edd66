import { withProgress, type Progress, type Source } from '@/books/bytes';
import type { Day } from '@/books/calendar/day';
import { currencyDigits } from '@/books/numbers/currency';
import { MAX_FORECASTS } from '@/books/plan/records';
import { BUILT_IN } from '@/books/records/kinds';
import { FORMAT } from '@/books/records/currentFormat';
import type { Pause } from '@/books/steps';
import { isObject } from './decimals';
import { BadFile } from './fault';
import { backupParts } from './packed';
import { plainStock, type PlainStock } from './plainStock';
import { BACKUP_VERSION, isWholeEntry, read, type PlainMovement, type PlainTransaction } from './records';

/** Room for 500,000 entries that all have the longest note. */
export const MAX_BACKUP_BYTES = 800_000_000;

const SMALL_LISTS = {
  ...read.whole,
  items: read.item,
  startupCosts: read.startupCost,
  forecasts: read.forecast,
  oldPlans: read.plan,
  oldStartupCosts: read.startupCost,
  oldForecasts: read.forecast,
};
type SmallLists = { [Name in keyof typeof SMALL_LISTS]: ReturnType<(typeof SMALL_LISTS)[Name]>[] };

/** A file that has been checked. Its long lists are not here: restoring reads them again. */
export interface Inspected extends SmallLists {
  profile: ReturnType<typeof read.profile>;
  plan: ReturnType<typeof read.plan> | null;
  entries: number;
  /** How many records each of the file's lists has. */
  lengths: ReadonlyMap<string, number>;
  /** Empty if the file does not say. */
  exportedAt: string;
  /** Null for a file that has none of our further keys. */
  format: number | null;
  /** Only for a file that has none of our further keys. */
  plain: PlainStock | null;
}

function setFor(sets: Map<string, Set<string>>, list: string): Set<string> {
  let set = sets.get(list);
  if (!set) sets.set(list, (set = new Set()));
  return set;
}

/** The ids that a file has and those that it refers to, by the list that must hold them. */
class Links {
  private readonly ids = new Map<string, Set<string>>();
  private readonly wanted = new Map<string, Set<string>>();

  has(list: string, id: string): void {
    const ids = setFor(this.ids, list);
    if (ids.has(id)) throw new BadFile('sameId', list);
    ids.add(id);
  }

  needs(list: string, id: string | null): void {
    if (id !== null) setFor(this.wanted, list).add(id);
  }

  check(): void {
    for (const [list, wanted] of this.wanted) {
      for (const id of wanted) if (!this.ids.get(list)?.has(id)) throw new BadFile('noSuch', list);
    }
  }
}

class Inspection {
  readonly small = Object.fromEntries(
    Object.keys(SMALL_LISTS).map((name) => [name, []]),
  ) as unknown as SmallLists;
  readonly links = new Links();
  readonly transactions: PlainTransaction[] = [];
  readonly movements: PlainMovement[] = [];
  /** How many records each list has had so far. */
  readonly seen = new Map<string, number>();
  entries = 0;
  earliest = '9999';

  /** Our own files show their format before their transactions, so their long lists are checked and not held. */
  format: number | null = null;

  addBatch(list: string, records: readonly unknown[]): void {
    const { seen } = this;
    seen.set(list, (seen.get(list) ?? 0) + records.length);
    if (seen.has('accounts')) this.format = seen.has('entries') ? FORMAT : seen.has('stockEvents') ? 1 : null;
    if (list !== 'movements' || this.format === null) for (const record of records) this.add(list, record);
  }

  private add(list: string, value: unknown): void {
    const { links } = this;
    if (list === 'transactions' || list === 'transfers') return this.addRow(list, value);
    if (list === 'entries' || list === 'stockEvents') {
      const entry = list === 'entries' ? read.entry(value, list) : read.format1Event(value, list);
      links.has(list, entry.id);
      if ('itemId' in entry) links.needs('items', entry.itemId);
      if ('lines' in entry) for (const { itemId } of entry.lines) links.needs('items', itemId);
      if ('accountId' in entry) this.count(entry);
    } else if (list === 'movements') {
      const movement = read.movement(value, list);
      links.has(list, movement.id);
      links.needs('items', movement.itemId);
      links.needs('transactions', movement.transactionId);
      this.movements.push(movement);
    } else if (Object.hasOwn(SMALL_LISTS, list)) {
      const record = SMALL_LISTS[list as keyof SmallLists](value, list);
      links.has(list, record.id);
      if ('type' in record) links.has(`categories (${record.type})`, record.id);
      (this.small[list as keyof SmallLists] as unknown[]).push(record);
    }
  }

  private addRow(list: string, value: unknown): void {
    const { links, format } = this;
    if (format === FORMAT && !isWholeEntry(value)) return;
    const entry =
      format !== null || list === 'transfers' ? read.row(value, list) : read.plainTransaction(value, list);
    links.has('transactions', entry.id);
    links.needs(`categories (${entry.type})`, entry.categoryId);
    links.needs('items', entry.itemId);
    if ('payment' in entry) this.transactions.push(entry);
    else {
      links.needs('accounts', entry.accountId);
      links.needs('accounts', entry.toAccountId);
      links.needs('transactions', entry.refundOf);
    }
    this.count(entry);
  }

  private count({ date }: { date: Day }): void {
    if (date < this.earliest) this.earliest = date;
    this.entries += 1;
  }
}

function checkVersion(rest: Record<string, unknown>): void {
  const above = (value: unknown, known: number): boolean => typeof value === 'number' && value > known;
  if ((above(rest.version, BACKUP_VERSION) || above(rest.format, FORMAT)) && isObject(rest.profile))
    throw new BadFile('newer');
  if (rest.version !== BACKUP_VERSION) throw new BadFile('notABackup');
}

/**
 * Reads a whole file and writes nothing. Throws a BadFile that names the first fault. The work that is left once
 * it is read calls `pause`.
 */
export async function inspectBackup(
  source: Source,
  onProgress?: Progress,
  pause: Pause = async () => undefined,
): Promise<Inspected> {
  if (source.size > MAX_BACKUP_BYTES) throw new BadFile('tooBig');
  const found = new Inspection();
  let rest: Record<string, unknown> = {};
  let fault: unknown;
  for await (const part of backupParts(withProgress(source, onProgress))) {
    if ('rest' in part) rest = part.rest;
    else if (fault === undefined) {
      try {
        found.addBatch(part.list, part.records);
      } catch (error) {
        // A newer version may spell its records another way, and the version can come last.
        fault = error;
      }
    }
  }
  checkVersion(rest);
  if (fault !== undefined) throw fault;
  const further =
    rest.format === FORMAT && (found.seen.has('accounts') || found.seen.has('entries'))
      ? ['accounts', 'entries']
      : [];
  const missing = ['categories', 'transactions', 'items', 'movements', ...further].find(
    (list) => !found.seen.has(list),
  );
  if (missing) throw new BadFile('missing', missing);

  const { small, links, earliest, entries, format } = found;
  const full = format !== null;
  const profile = read.profile(rest.profile, 'profile');
  const plan = rest.plan === null || rest.plan === undefined ? null : read.plan(rest.plan, 'plan');
  for (const id of Object.values(BUILT_IN))
    if (full && (format > 1 || id !== BUILT_IN.letOff)) links.needs('accounts', id);
  for (const { planId } of [...small.oldStartupCosts, ...small.oldForecasts]) links.needs('oldPlans', planId);
  for (const { month } of small.forecasts) links.has('forecasts (month)', month);
  for (const { month, planId } of small.oldForecasts) links.has('oldForecasts (month)', `${planId} ${month}`);
  await pause(1);
  links.check();
  await pause(1);
  if (earliest < profile.startDate) throw new BadFile('badValue', 'transactions', earliest);
  // A file of our own may be someone's only copy, and a month too many harms no figure.
  if (!full && small.forecasts.length > MAX_FORECASTS) throw new BadFile('badValue', 'forecasts');

  const stamps = {
    startDate: profile.startDate,
    digits: currencyDigits(profile.currency),
    now: new Date().toISOString(),
  };
  const needsPlan = small.forecasts.length + small.startupCosts.length > 0;
  return {
    ...small,
    profile,
    plan: plan && !plan.blank ? plan : needsPlan ? read.plan({}, 'plan') : null,
    entries,
    lengths: found.seen,
    format,
    exportedAt: typeof rest.exportedAt === 'string' ? rest.exportedAt : '',
    plain: full
      ? null
      : await plainStock(found.transactions, found.movements, small.items, stamps, () => pause(1)),
  };
}
