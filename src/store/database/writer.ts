import { latestEntryDay, type Day } from '@/books/calendar/day';
import { ValidationError, type Answers } from '@/books/errors';
import { currencyDigits } from '@/books/numbers/currency';
import { check } from '@/books/records/fields';
import type { Profile } from '@/books/records/profile';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type NewRecord,
  type RecordOf,
  type TableName,
} from '@/books/records/tables';
import { inParts } from '@/books/steps';
import type { Db } from './book';
import { prepared, type Param } from './prepared';
import { actions, entryItems, postings } from './schema';
import { insertRows, isOneOf, replacing } from './sql';
import { noChanges, STORAGE, type Changes, type StoredRow } from './tables';

type Row = StoredRow;
type RowChanges = Map<string, { id: string; before: Row | null; after: Row | null }>;

const FINDERS = new Map(
  TABLE_NAMES.map((name) => {
    const { table } = STORAGE[name];
    return [
      name,
      prepared((db, ids: Param<readonly string[]>) => db.select().from(table).where(isOneOf(table.id, ids))),
    ];
  }),
);

function toRecords(name: TableName, rows: readonly unknown[]): Row[] {
  const { fromRow } = STORAGE[name];
  return (fromRow ? (rows as never[]).map(fromRow) : rows) as Row[];
}

export async function findRecords<Name extends TableName>(
  db: Db,
  name: Name,
  ids: readonly string[],
): Promise<RecordOf<Name>[]> {
  const rows = ids.length === 0 ? undefined : await FINDERS.get(name)?.(db, ids);
  return toRecords(name, rows ?? []) as RecordOf<Name>[];
}

function sameRecord(before: Row, after: Row): boolean {
  return Object.keys(after).every(
    (key) => key === 'updatedAt' || JSON.stringify(before[key]) === JSON.stringify(after[key]),
  );
}

/** The only way in which a command changes records. It checks them, stamps them and notes what changed. */
export class Writer {
  readonly now: string = new Date().toISOString();
  readonly changes: Changes = noChanges();
  /** The whole book is being replaced: nothing is noted, and all that is derived is rebuilt at the end. */
  replacingAll = false;
  /** Records are coming back as they were, so they are not stamped again. */
  undoing = false;
  /** Every entry from this place on is of this action. */
  readonly firstNewSeq: number;

  constructor(
    readonly db: Db,
    readonly today: Day,
    readonly answers: Answers,
    public lastSeq: number,
    public currentProfile: Profile | undefined,
  ) {
    this.firstNewSeq = lastSeq + 1;
  }

  get profile(): Profile {
    if (!this.currentProfile) throw new ValidationError('gone');
    return this.currentProfile;
  }

  /** The currency's everyday digits. */
  get digits(): number {
    return currencyDigits(this.currentProfile?.currency ?? '');
  }

  find<Name extends TableName>(name: Name, ids: readonly string[]): Promise<RecordOf<Name>[]> {
    return findRecords(this.db, name, ids);
  }

  /** The record with this id, which must still exist. */
  async get<Name extends TableName>(name: Name, id: string): Promise<RecordOf<Name>> {
    const [record] = await this.find(name, [id]);
    if (!record) throw new ValidationError('gone');
    return record;
  }

  /** Adds records, or replaces those with the same id, which keep their place in entry order. */
  async put<Name extends TableName>(name: Name, drafts: readonly NewRecord<Name>[]): Promise<void> {
    const parts = inParts(drafts as readonly unknown[] as readonly Row[]);
    const existing = new Map<string, Row>();
    const findExisting = async (part: readonly Row[] = []): Promise<void> => {
      const ids = this.replacingAll ? [] : part.map(({ id }) => id);
      for (const row of await this.find(name, ids)) if (!existing.has(row.id)) existing.set(row.id, row);
    };
    await findExisting(parts[0]);
    for (const [place, part] of parts.entries()) {
      const records: Row[] = [];
      for (const draft of part) {
        const record = this.accept(name, draft, existing.get(draft.id));
        if (record) records.push(record);
        if (record && !this.replacingAll) existing.set(record.id, record);
      }
      // A read waits for every write. With the next part read first, this one is written while that is checked.
      await findExisting(parts[place + 1]);
      await this.store(name, records);
    }
  }

  /** Changes some fields of a record. */
  async update<Name extends TableName>(
    name: Name,
    id: string,
    fields: Partial<NewRecord<Name>>,
  ): Promise<void> {
    await this.put(name, [{ ...(await this.get(name, id)), ...fields } as unknown as NewRecord<Name>]);
  }

  async remove(name: TableName, ids: readonly string[]): Promise<void> {
    const { table } = STORAGE[name];
    for (const part of inParts(ids)) {
      const gone = await this.db.delete(table).where(isOneOf(table.id, part)).returning();
      for (const before of toRecords(name, gone)) this.note(name, before.id, before, null);
    }
  }

  /** Empties the book, its undo history included. Whatever is put afterwards is the new book. */
  async replaceAll(): Promise<void> {
    this.replacingAll = true;
    this.lastSeq = 0;
    this.currentProfile = undefined;
    const tables = [
      actions,
      postings,
      entryItems,
      ...TABLE_NAMES.map((name) => STORAGE[name].table).reverse(),
    ];
    for (const table of tables) await this.db.delete(table);
  }

  private store(name: TableName, records: readonly Row[]): Promise<void> {
    const { table, toRow, insert } = STORAGE[name];
    const rows = (toRow ? (records as never[]).map(toRow) : records) as never[];
    const onConflict = this.replacingAll ? '' : replacing(table, 'id');
    return insert ? insert(this.db, rows, onConflict) : insertRows(this.db, table, rows, onConflict);
  }

  private accept(name: TableName, draft: Row, before: Row | undefined): Row | undefined {
    const asGiven = this.undoing || this.replacingAll;
    const after: Row = check(RECORD_SCHEMAS[name], {
      ...draft,
      seq: before?.seq ?? draft.seq ?? this.lastSeq + 1,
      digits: draft.digits ?? before?.digits ?? this.digits,
      coversSameDay:
        draft.coversSameDay ?? (asGiven ? null : (before?.coversSameDay ?? this.answers.coversSameDay)),
      createdAt: before?.createdAt ?? draft.createdAt ?? this.now,
      updatedAt: (asGiven ? draft.updatedAt : undefined) ?? this.now,
    });
    const restamped = asGiven && before?.updatedAt !== after.updatedAt;
    if (before && !restamped && sameRecord(before, after)) return undefined;
    if (!asGiven && typeof after.date === 'string' && after.date !== before?.date) this.checkDate(after.date);
    if (typeof after.seq === 'number') this.lastSeq = Math.max(this.lastSeq, after.seq);
    if (name === 'profiles') this.currentProfile = after as Profile;

    this.note(name, after.id, before ?? null, after);
    return after;
  }

  private checkDate(date: Day): void {
    const { startDate } = this.profile;
    if (date < startDate) throw new ValidationError('beforeStart', 'date', { day: startDate });
    if (date > this.today && date > latestEntryDay(this.today)) throw new ValidationError('inFuture', 'date');
  }

  private note(name: TableName, id: string, before: Row | null, after: Row | null): void {
    if (this.replacingAll) return;
    const changes = this.changes[name] as RowChanges;
    const earlier = changes.get(id);
    changes.set(id, { id, before: earlier ? earlier.before : before, after });
  }
}
