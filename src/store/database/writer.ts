import { latestEntryDay, type Day } from '@/books/calendar/day';
import { ValidationError, type Answers } from '@/books/errors';
import { currencyDigits } from '@/books/numbers/currency';
import { check } from '@/books/records/fields';
import type { Profile } from '@/books/records/records';
import { searchKey } from '@/books/search';
import type { Db } from './book';
import { prepared, type Param } from './prepared';
import { actions } from './schema';
import { inParts, insertRows, isOneOf, replacing } from './sql';
import {
  noChanges,
  RECORDS,
  TABLE_NAMES,
  type Changes,
  type Draft,
  type RecordOf,
  type TableName,
} from './tables';

type Row = { id: string } & Record<string, unknown>;
type RowChanges = Map<string, { id: string; before: Row | null; after: Row | null }>;

const FINDERS = new Map(
  TABLE_NAMES.map((name) => {
    const { table } = RECORDS[name];
    return [
      name,
      prepared((db, ids: Param<readonly string[]>) => db.select().from(table).where(isOneOf(table.id, ids))),
    ];
  }),
);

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

  constructor(
    readonly db: Db,
    readonly today: Day,
    readonly answers: Answers,
    public lastSeq: number,
    public currentProfile: Profile | undefined,
  ) {}

  get profile(): Profile {
    if (!this.currentProfile) throw new ValidationError('gone');
    return this.currentProfile;
  }

  /** The currency's everyday digits. */
  get digits(): number {
    return currencyDigits(this.currentProfile?.currency ?? '');
  }

  async find<Name extends TableName>(name: Name, ids: readonly string[]): Promise<RecordOf<Name>[]> {
    return ids.length === 0 ? [] : ((await FINDERS.get(name)?.(this.db, ids)) as RecordOf<Name>[]);
  }

  /** The record with this id, which must still exist. */
  async get<Name extends TableName>(name: Name, id: string): Promise<RecordOf<Name>> {
    const [record] = await this.find(name, [id]);
    if (!record) throw new ValidationError('gone');
    return record;
  }

  /** Adds records, or replaces those with the same id, which keep their place in entry order. */
  async put<Name extends TableName>(name: Name, drafts: readonly Draft<Name>[]): Promise<void> {
    const { table } = RECORDS[name as TableName];
    for (const part of inParts(drafts as readonly unknown[] as readonly Row[])) {
      const found = this.replacingAll
        ? []
        : ((await this.find(
            name,
            part.map(({ id }) => id),
          )) as Row[]);
      const existing = new Map(found.map((row) => [row.id, row]));
      const rows = part.flatMap((draft) => this.accept(name, draft, existing.get(draft.id)) ?? []);
      await insertRows(this.db, table, rows as never[], this.replacingAll ? '' : replacing(table, 'id'));
    }
  }

  /** Changes some fields of a record. */
  async update<Name extends TableName>(name: Name, id: string, fields: Partial<Draft<Name>>): Promise<void> {
    await this.put(name, [{ ...(await this.get(name, id)), ...fields } as unknown as Draft<Name>]);
  }

  async remove(name: TableName, ids: readonly string[]): Promise<void> {
    const { table } = RECORDS[name];
    for (const part of inParts(ids)) {
      const gone = await this.db.delete(table).where(isOneOf(table.id, part)).returning();
      for (const before of gone) this.note(name, before.id, before, null);
    }
  }

  /** Empties the book, its undo history included. Whatever is put afterwards is the new book. */
  async replaceAll(): Promise<void> {
    this.replacingAll = true;
    this.lastSeq = 0;
    this.currentProfile = undefined;
    const tables = [actions, ...TABLE_NAMES.map((name) => RECORDS[name].table).reverse()];
    for (const table of tables) await this.db.delete(table);
  }

  private accept(name: TableName, draft: Row, before: Row | undefined): Row | undefined {
    const kind = RECORDS[name];
    const asGiven = this.undoing || this.replacingAll;
    const after: Row = check(kind.schema, {
      ...draft,
      seq: before?.seq ?? draft.seq ?? this.lastSeq + 1,
      digits: draft.digits ?? before?.digits ?? this.digits,
      coversSameDay:
        draft.coversSameDay ?? (asGiven ? null : (before?.coversSameDay ?? this.answers.coversSameDay)),
      createdAt: before?.createdAt ?? draft.createdAt ?? this.now,
      updatedAt: (asGiven ? draft.updatedAt : undefined) ?? this.now,
    });
    if (before && sameRecord(before, after)) return undefined;
    if (!asGiven && typeof after.date === 'string' && after.date !== before?.date) this.checkDate(after.date);
    if (typeof after.seq === 'number') this.lastSeq = Math.max(this.lastSeq, after.seq);
    if (name === 'profiles') this.currentProfile = after as Profile;
    if ('searched' in kind) after.search = searchKey(after[kind.searched] as string);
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
