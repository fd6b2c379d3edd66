import { sql } from 'drizzle-orm';
import { addDays, compareDays, type Day } from '@/books/calendar/day';
import type { ShelfValue } from '@/books/entries/entry';
import {
  countKind,
  isOfPartOnly,
  LIVE_DAYS,
  MIX_DAYS,
  paidAboveCosts,
  WALK_DAYS,
  type WalkedItem,
} from '@/books/estimate/counts';
import { minus, NO_FLOW } from '@/books/estimate/flow';
import { shareByPrices } from '@/books/estimate/prices';
import { MEASURED_DAYS } from '@/books/estimate/rates';
import { daysApart } from '@/books/estimate/restockings';
import type { Mark } from '@/books/estimate/stretch';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { listed } from '../database/sql';
import { entriesWhere } from './entries';
import { flowOver, flowUpTo, priceListOver } from './goodsFlows';

const countingDays = statement(
  () => sql`select json_group_array(json_array(day.period, day.count)) from totals month cross join totals day
    on day.measure = 'goods' and day.grain = 'day' and day.period between month.period and month.period || '-31' and day.key = 'counts'
    where month.measure = 'goods' and month.grain = 'month' and month.key = 'counts'`,
);

const lives = statement(
  () => sql`select json_group_array(json_array((select min(date) from movements where itemId = items.id),
      iif(quantity > 0, null, (select max(date) from movements where itemId = items.id))))
    from items join stockLevels on itemId = items.id where kind = 'stock'`,
);

/** The days on which at least half of the items had just been counted. Only these are looked into. */
async function walkDays(db: Db): Promise<Day[]> {
  const days = listed<[Day, number]>(await countingDays(db));
  const items = days.length === 0 ? [] : listed<[Day | null, Day | null]>(await lives(db));
  return days.flatMap(([day], place) => {
    const walk = days
      .slice(Math.max(0, place + 1 - WALK_DAYS), place + 1)
      .filter(([other]) => daysApart(other, day) < WALK_DAYS);
    const live = items.filter(([first, last]) => first !== null && first <= day && (last ?? day) >= day);
    return 2 * sum(walk.map(([, count]) => count)) >= live.length ? day : [];
  });
}

const OWN = sql`movements indexed by movementsByDate where itemId = items.id`;

// An item that first came after the walk's last count was not there to be counted.
const walk = statement(
  (
    day: Param<Day>,
    begun: Param<Day>,
    lately: Param<Day>,
  ) => sql`with last as (select max(seq) as seq from entries where kind = 'count' and date = ${day})
    select last.seq, json_group_array(json_object(
      'counted', exists (select 1 from movements indexed by movementsCounted where itemId = items.id and kind = 'count' and date between ${begun} and ${day}),
      'uncosted', (select quantity > 0 and costValue = 0 from ${OWN} and date <= ${day} order by date desc, seq desc limit 1),
      'weight', max(coalesce((select value from ${OWN} and date <= ${day} and +seq <= last.seq order by date desc, seq desc limit 1), 0),
        (select total(max(0, -valueDelta)) from ${OWN} and date between ${lately} and ${day} and +seq <= last.seq))))
    from last cross join items where kind = 'stock' and not archived`,
);

interface Word {
  day: Day;
  seq: number;
  worth: Thousandths;
}

/** The owner's last word on each day that has one. */
async function words(db: Db): Promise<Word[]> {
  const rows = await db.values<[Day, number, number]>(
    sql`select date, max(seq), details->>'worth' from entries indexed by entriesShelfValues where kind = 'shelfValue' group by date order by date`,
  );
  return rows.map(([day, seq, worth]) => ({ day, seq, worth }));
}

async function firstOf(
  days: readonly Day[],
  markOn: (day: Day) => Promise<Mark | null>,
): Promise<Mark | null> {
  for (const day of days) {
    const mark = await markOn(day);
    if (mark) return mark;
  }
  return null;
}

/** Finds the moments at which the shelf's value is known. It looks only as far as it is asked to. */
export class ShelfMarks {
  private readonly found = new Map<Day, Promise<Mark | null>>();
  private readonly days: Day[];

  private constructor(
    private readonly db: Db,
    readonly start: Mark,
    private readonly words: Word[],
    walks: Day[],
  ) {
    this.days = [...new Set([...walks, ...words.map(({ day }) => day)])].sort(compareDays);
  }

  static async of(db: Db, startDate: Day): Promise<ShelfMarks> {
    const start = { kind: 'start', day: addDays(startDate, -1), sofar: NO_FLOW, unlisted: 0 } as const;
    return new ShelfMarks(db, start, await words(db), await walkDays(db));
  }

  async firstWord(): Promise<Mark | null> {
    return this.words[0] ? this.on(this.words[0].day) : null;
  }

  /** The last one up to the end of a day. */
  async upTo(day: Day): Promise<Mark> {
    const earlier = this.days.filter((each) => each <= day).reverse();
    return (await firstOf(earlier, (each) => this.on(each))) ?? this.start;
  }

  after(day: Day): Promise<Mark | null> {
    const later = this.days.filter((each) => each > day);
    return firstOf(later, (each) => this.on(each));
  }

  private on(day: Day): Promise<Mark | null> {
    const mark = this.found.get(day) ?? this.look(day);
    this.found.set(day, mark);
    return mark;
  }

  private async look(day: Day): Promise<Mark | null> {
    const word = this.words.filter((each) => each.day <= day).pop();
    const count = await this.countOn(day);
    if (count && !isOfPartOnly(count.sofar, word?.worth ?? 0) && (word?.day !== day || count.seq > word.seq))
      return { ...count, unlisted: await this.aboveCosts(count) };
    if (word?.day !== day) return null;
    const sofar = await flowUpTo(this.db, day, word.seq);
    return { kind: 'word', day, sofar, unlisted: word.worth - sofar.book };
  }

  private async aboveCosts({ day, sofar }: Mark): Promise<Thousandths> {
    if (sofar.lumps <= 0) return 0;
    const earlier = this.days.filter((each) => daysApart(each, day) >= MEASURED_DAYS).reverse();
    const last = (await firstOf(earlier, (each) => this.countOn(each))) ?? this.start;
    const lately = { from: addDays(day, -MIX_DAYS), to: day };
    const byPrices = shareByPrices(await priceListOver(this.db, lately), await flowOver(this.db, lately));
    return paidAboveCosts(minus(sofar, last.sofar), sofar.book, byPrices);
  }

  private async countOn(day: Day): Promise<(Mark & { seq: number }) | null> {
    const [[seq = null, items = '[]'] = []] = await walk<[number | null, string]>(
      this.db,
      day,
      addDays(day, 1 - WALK_DAYS),
      addDays(day, -LIVE_DAYS),
    );
    const kind = seq === null ? null : countKind(JSON.parse(items) as WalkedItem[]);
    return seq === null || kind === null
      ? null
      : { kind, day, seq, sofar: await flowUpTo(this.db, day, seq), unlisted: 0 };
  }
}

/** The owner's latest words on the shelf, the newest first. */
export async function latestShelfValues(db: Db, most: number): Promise<ShelfValue[]> {
  const found = await entriesWhere(
    db,
    sql`seq in (select seq from entries where kind = 'shelfValue' order by date desc limit ${most})`,
  );
  return (found as ShelfValue[]).sort((a, b) => compareDays(b.date, a.date));
}
