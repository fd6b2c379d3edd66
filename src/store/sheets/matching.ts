import { groupBy } from '@/books/collections';
import type { FlatRow } from '@/books/entries/rows';
import type { Pause } from '@/books/steps';
import type { Db } from '../database/book';
import { HeldEntries, wayOfType, type Held, type Movement } from './held';
import { BEFORE_REFERENCE, originOf, type Origin } from './origin';

/** A row of the file that is in the books already, and what the books have for it. */
export interface Match {
  row: FlatRow;
  held: Pick<Held, 'date' | 'amount'>;
}

interface Candidate extends Movement {
  row: FlatRow;
  origin: Origin;
  held?: Held;
}

/** Rows and entries with the same key are paired. One that has no key takes no part. */
type Key<Thing> = (thing: Thing) => string | false | undefined;

const figures = ({ date, amount, way }: Movement): string => `${date} ${amount} ${way}`;
const byReference = (movement: Movement, rest: string | number): string | false =>
  !!movement.origin?.reference && `${movement.origin.reference} ${movement.way} ${rest}`;

/** Pairs rows with entries, each at most once, so that repeats are counted. The surest ways of pairing come first. */
class Matcher {
  private open: Candidate[];

  constructor(
    readonly candidates: Candidate[],
    private readonly entries: HeldEntries,
    private readonly pause: () => Promise<void>,
  ) {
    this.open = candidates;
  }

  async pair(rowKey: Key<Candidate>, heldKey: Key<Held> = rowKey as Key<Movement>): Promise<void> {
    if (this.open.length === 0) return;
    const waiting = groupBy(this.entries.all.filter(({ matched }) => !matched).reverse(), heldKey);
    for (const none of [false, undefined] as const) waiting.delete(none);
    if (waiting.size === 0) return;
    this.open = this.open.filter((candidate) => {
      const alike = waiting.get(rowKey(candidate));
      let held = alike?.pop();
      while (held && held.part.matchedWhole === !held.whole) held = alike?.pop();
      if (held) [candidate.held, held.matched, held.part.matchedWhole] = [held, true, held.whole];
      return !held;
    });
    await this.pause();
  }

  /** By day, amount, direction and, where both know it, wallet. Two that have different references are two. */
  async byFigures(more: (movement: Movement) => string | false, whole: boolean): Promise<void> {
    const key = (movement: Movement, accountId: string | null): string | false => {
      const rest = more(movement);
      return rest !== false && `${figures(movement)} ${accountId} ${rest}`;
    };
    const referenced = this.open.some(({ origin }) => origin.reference !== '');
    const plain = this.open.some(({ origin }) => origin.reference === '');
    for (const hasReference of [...(referenced ? [true] : []), ...(plain ? [false] : [])]) {
      const row = (candidate: Candidate): boolean => !!candidate.origin.reference === hasReference;
      const held = (each: Held): boolean => each.whole === whole && !(hasReference && each.origin?.reference);
      await this.pair(
        (each) => row(each) && key(each, each.accountId),
        (each) => held(each) && key(each, each.accountId),
      );
      await this.pair(
        (each) => row(each) && key(each, null),
        (each) => held(each) && each.accountId === null && key(each, null),
      );
      await this.pair(
        (each) => row(each) && each.accountId === null && key(each, null),
        (each) => held(each) && key(each, null),
      );
    }
  }

  /** Numbers can start again each month. So one with another day is the same only in a series that otherwise agrees. */
  async byMendedReference(): Promise<void> {
    const agreeing = this.candidates.filter(
      ({ origin, held }) => origin.reference && held?.origin?.reference === origin.reference,
    );
    const amounts = groupBy(
      this.entries.all.filter(({ matched }) => !matched),
      (held) => byReference(held, ''),
    );
    const shared = this.open.filter((each) => each.origin.reference && amounts.has(byReference(each, '')));
    const sameAmount = shared.filter((each) =>
      amounts
        .get(byReference(each, ''))
        ?.slice(0, 20)
        .some(({ amount }) => amount === each.amount),
    );
    const isCode = shared.every(({ origin }) => /[A-Z]|\d{8}/.test(origin.reference));
    if (agreeing.length >= shared.length || (isCode && sameAmount.length === shared.length))
      await this.pair((each) => byReference(each, each.amount));
  }

  /** A file whose rows are mostly in the books from the same lines is an earlier file, mended. So are its other rows. */
  async byMendedLine(): Promise<void> {
    const inPlace = this.candidates.flatMap(({ origin, held }) =>
      held?.origin?.row === origin.row ? held.origin.file : [],
    );
    for (const [file, { length }] of groupBy(inPlace, (each) => each)) {
      if (this.open.length === 0) return;
      await this.entries.fromFile(file);
      if (length * 2 < this.entries.all.filter(({ origin, whole }) => origin?.file === file && !whole).length)
        continue;
      for (const rest of [
        ({ amount }: Movement): number => amount,
        ({ date, note }: Movement): string => date + note,
      ]) {
        const key = (each: Movement): string =>
          `${each.origin?.row} ${each.origin?.reference} ${each.way} ${rest(each)}`;
        await this.pair(key, (each) => each.origin?.file === file && !each.whole && key(each));
      }
    }
  }
}

/** The rows of one entry, such as a basket, are in the books together or not at all. */
function matchesOf(candidates: readonly Candidate[]): Match[] {
  const groups = groupBy(
    candidates.filter(({ row }) => row.groupId !== null),
    ({ row }) => row.groupId,
  );
  const inBooks = new Set(
    [...groups].flatMap(([id, own]) => (own.filter(({ held }) => held).length * 2 >= own.length ? id : [])),
  );
  return candidates.flatMap(({ row, held }) => {
    const { date, amount } = held ?? row;
    return (row.groupId === null ? held : inBooks.has(row.groupId)) ? { row, held: { date, amount } } : [];
  });
}

/** The rows that are in the books already. `personOf` gives the account of whoever a paid row names. */
export async function findMatches(
  db: Db,
  rows: readonly FlatRow[],
  personOf: (row: FlatRow) => string | undefined,
  pause: Pause,
): Promise<Match[]> {
  const first = rows[0] && originOf(rows[0].id);
  if (!first) return [];
  const entries = new HeldEntries(db, (done) => pause(done * 0.8));
  await entries.onDays(new Set(rows.map(({ date }) => date)));
  await entries.fromFile(first.file);
  const references = new Set(
    rows.flatMap(({ id }) => (id.includes(BEFORE_REFERENCE) && originOf(id)?.reference) || []),
  );
  if (references.size > 0) await entries.withReferences(references);
  if (entries.all.length === 0) return [];

  const candidates = rows.map((row): Candidate => {
    const [{ date, amount, note }, origin] = [row, originOf(row.id) as Origin];
    return {
      row,
      date,
      amount,
      note,
      origin,
      way: wayOfType(row.type),
      accountId: origin.walletKnown ? row.accountId : null,
    };
  });
  const matcher = new Matcher(candidates, entries, () => pause(0.9));
  // The very same file, whatever its columns and dates are taken for this time.
  const sameLine = ({ origin }: Movement): string | false => origin?.file === first.file && origin.row;
  await matcher.pair((each) => sameLine(each) && `${sameLine(each)} ${each.amount} ${each.way}`);
  await matcher.pair((each) => sameLine(each) && `${sameLine(each)} ${each.amount}`);
  await matcher.pair((each) => byReference(each, figures(each)));
  await matcher.pair((each) => byReference(each, each.date));
  await matcher.pair(sameLine, (each) => !each.whole && sameLine(each));
  await matcher.byMendedReference();
  await matcher.byFigures(({ note }) => note !== '' && note, false);
  await matcher.byFigures(() => '', false);
  await matcher.byFigures(() => '', true);
  // It was on credit, and the sheet now says that it has been paid.
  await matcher.pair(
    (each) => `${figures(each)} ${personOf(each.row)}`,
    (each) => each.accountId !== null && `${figures(each)} ${each.accountId}`,
  );
  await matcher.byMendedLine();
  return matchesOf(candidates);
}
