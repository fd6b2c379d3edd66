import { sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { ListedPart } from '@/books/entries/listed';
import type { Thousandths } from '@/books/numbers/money';
import { isIncome, type EntryType } from '@/books/records/kinds';
import { inParts, type Pause } from '@/books/steps';
import type { Db } from '../database/book';
import { isOneOf, listed } from '../database/sql';
import { listedParts } from '../queries/listedParts';
import { rowsOfPart } from './bookRows';
import { BEFORE_REFERENCE, idPrefix, IMPORTED, originOf, type Origin } from './origin';

/** What rows and entries are told apart by. */
export interface Movement {
  date: Day;
  amount: Thousandths;
  /** 1 for money in, −1 for money out, and 0 for money moved. */
  way: number;
  /** The wallet, or the person if it is on credit. Null where the sheet did not say. */
  accountId: string | null;
  note: string;
  origin: Origin | undefined;
}

/** Something in the books that a row of a file may be. */
export interface Held extends Movement {
  /** It is all that a part of an entry did to a wallet, as a statement would have it, and not one of its lines. */
  whole: boolean;
  /** Shared by all that stands for one part, which can be matched by its lines or as a whole, but not both. */
  part: { matchedWhole?: boolean };
  matched: boolean;
}

export function wayOfType(type: EntryType): number {
  return type === 'transfer' ? 0 : isIncome(type) ? 1 : -1;
}

function heldOf(listedPart: ListedPart): Held[] {
  const { id, date, note, accounts, account, toAccount, otherWallets } = listedPart;
  const [origin, part, rows] = [originOf(id), {}, rowsOfPart(listedPart)];
  const held = (amount: Thousandths, way: number, accountId: string, whole: boolean): Held => {
    const isAssumed = origin && !origin.walletKnown && account.kind === 'wallet';
    return {
      date,
      amount,
      way,
      accountId: isAssumed ? null : accountId,
      note,
      origin,
      whole,
      part,
      matched: false,
    };
  };
  const lines = rows.map((row) => held(row.amount, wayOfType(row.type), row.account.id, false));
  if (rows.length === 1 && !toAccount) return lines;
  const sides = [account, ...(toAccount ? [toAccount] : otherWallets)];
  const wholes = accounts.flatMap(({ id: accountId, change }, place) =>
    change !== 0 && (sides[place]?.kind === 'wallet' || !toAccount)
      ? held(Math.abs(change), Math.sign(change), accountId, true)
      : [],
  );
  return [...lines, ...wholes];
}

const startsWith = (prefix: string): SQL => sql`(id > ${prefix} and id < ${`${prefix}\u007f`})`;

/** Reads the entries that a file's rows may be, each only once. */
export class HeldEntries {
  readonly all: Held[] = [];
  private readonly read = new Set<number>();

  constructor(
    private readonly db: Db,
    private readonly pause: Pause,
  ) {}

  onDays(days: Iterable<Day>): Promise<void> {
    return this.add(isOneOf(sql`date`, days));
  }

  fromFile(file: string): Promise<void> {
    return this.add(startsWith(idPrefix(file)));
  }

  withReferences(references: Iterable<string>): Promise<void> {
    const mark = sql`instr(id, ${BEFORE_REFERENCE})`;
    return this.add(
      sql`${startsWith(IMPORTED)} and ${mark} and ${isOneOf(sql`substr(id, ${mark} + 1)`, references)}`,
    );
  }

  private async add(condition: SQL): Promise<void> {
    const seqs = listed<number>(
      await this.db.values(sql`select json_group_array(seq) from entries where ${condition}`),
    );
    const parts = inParts(
      seqs.filter((seq) => !this.read.has(seq)).sort((a, b) => a - b),
      2000,
    );
    for (const [place, part] of parts.entries()) {
      for (const seq of part) this.read.add(seq);
      for (const each of (await listedParts(this.db, part)).flat()) this.all.push(...heldOf(each));
      await this.pause(place / parts.length);
    }
  }
}
