import { sql } from 'drizzle-orm';
import { addDays, FIRST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import {
  estimateAt,
  isKnown,
  marginsBetween,
  type Estimate,
  type EstimateOver,
  type Standing,
} from '@/books/estimate/estimate';
import { hasDoubt, minus, NO_FLOW, type GoodsFlow } from '@/books/estimate/flow';
import { MEASURED_DAYS } from '@/books/estimate/rates';
import {
  after,
  appearedIn,
  positionsOf,
  startOf,
  type Hidden,
  type Mark,
  type Position,
  type Stretch,
} from '@/books/estimate/stretch';
import { closedStretch, mayLackOpening, openStretch, type Records } from '@/books/estimate/stretches';
import { currencyDigits } from '@/books/numbers/currency';
import type { Db } from '../database/book';
import { firstLumpEntry, flowOver, flowUpTo, priceListOver, slicesOver } from './goodsFlows';
import { ShelfMarks } from './shelfMarks';

type Worked = { stretch: Stretch; positions: Position[] };

/** A purchase may be typed after its day's sales, so it can explain their shortfalls. It cannot explain an earlier count. */
async function hiddenIn(db: Db, word: Mark | null): Promise<Hidden> {
  const lump = await firstLumpEntry(db);
  if (word && (!lump || word.day < lump.day))
    return { word, since: { day: word.day, appeared: appearedIn(word.sofar) } };
  if (!lump) return { word, since: null };
  const { shortfall } = await flowOver(db, { from: FIRST_DAY, to: addDays(lump.day, -1) });
  const { firstCounts } = await flowUpTo(db, lump.day, lump.seq);
  return { word, since: { day: lump.day, appeared: appearedIn({ shortfall, firstCounts }) } };
}

/**
 * Estimates the shelf on any day. It reads only the stretch that holds that day, and no more than a year of it day by
 * day. Use one for all the figures of a report, since it keeps what it has read.
 */
export class ShelfEstimate {
  private readonly stretches = new Map<Day, Promise<Worked>>();

  private constructor(
    private readonly db: Db,
    private readonly marks: ShelfMarks,
    private readonly hidden: Hidden,
    readonly lastDay: Day,
    readonly digits: number,
  ) {}

  /** Null for books that leave nothing to estimate. */
  static async of(db: Db): Promise<ShelfEstimate | null> {
    const [[startDate, currency, lastDay, doubtful] = []] = await db.values<[Day, string, Day, number]>(
      sql`select startDate, currency, (select max(date) from entries), exists (select 1 from entries where kind = 'shelfValue')
        or exists (select 1 from totals where measure = 'goods' and grain = 'year' and (key = 'lumps'
          or key = 'uncosted' and exists (select 1 from totals where measure = 'stock' and shelfValue <> 0))) from profiles`,
    );
    if (!startDate || !currency || !lastDay || !doubtful) return null;
    const marks = await ShelfMarks.of(db, startDate);
    return new ShelfEstimate(
      db,
      marks,
      await hiddenIn(db, await marks.firstWord()),
      lastDay,
      currencyDigits(currency),
    );
  }

  /** From the end of the day before a range to the end of its last. */
  async over(range: DayRange): Promise<EstimateOver> {
    const [from, to] = [await this.standingOn(addDays(range.from, -1)), await this.standingOn(range.to)];
    const at = ({ position }: Standing): Estimate => estimateAt(this.hidden, position, this.digits);
    const [before, after] = [at(from), at(to)];
    // What was there before the books comes in on their first day.
    const begins = range.from <= addDays(this.marks.start.day, 1) && range.to > this.marks.start.day;
    const opening = begins ? before.stock : 0;
    const flow = minus(to.position.sofar, from.position.sofar);
    return {
      stock: after.stock - before.stock + opening,
      broughtIn: after.broughtIn - before.broughtIn + opening,
      flow,
      shelf: Math.max(0, from.position.sofar.book, to.position.sofar.book),
      hadGoods: [
        from.position.sofar.book,
        before.stock,
        after.stock,
        flow.purchased,
        flow.broughtIn,
        flow.lumps,
      ].some(Boolean),
      counted: isKnown(from) && isKnown(to),
      enclosed: to.stretch.end !== null || !hasDoubt(minus(to.position.sofar, to.stretch.start.sofar)),
      margins: marginsBetween(from, to),
    };
  }

  /** From the last count of the whole shelf before one day, or else from the start, to the end of another. */
  async flowSinceCount(before: Day, to: Day): Promise<GoodsFlow> {
    const { kind, sofar } = await this.marks.upTo(addDays(before, -1));
    return minus(await flowOver(this.db, { from: FIRST_DAY, to }), kind === 'count' ? sofar : NO_FLOW);
  }

  private async standingOn(day: Day): Promise<Standing> {
    const start = await this.marks.upTo(day);
    const worked = this.stretches.get(start.day) ?? this.work(start);
    this.stretches.set(start.day, worked);
    const { stretch, positions } = await worked;
    const place = stretch.slices.filter(({ to }) => to <= day).length;
    const [slice, band] = [stretch.slices[place], stretch.bands[place]];
    let position = positions[place - 1] ?? startOf(stretch);
    if (slice && band && slice.from <= day)
      position = after(stretch, position, await flowOver(this.db, { from: slice.from, to: day }), day, band);
    return { stretch, position, last: positions[positions.length - 1] ?? position };
  }

  private async work(start: Mark): Promise<Worked> {
    const end = await this.marks.after(start.day);
    const stretch = end ? await this.closed(start, end) : await this.open(start);
    return { stretch, positions: positionsOf(stretch) };
  }

  private async closed(start: Mark, end: Mark): Promise<ReturnType<typeof closedStretch>> {
    return closedStretch(
      { ...(await this.records(start, end)), end },
      mayLackOpening(start, end) ? await priceListOver(this.db, { from: start.day, to: end.day }) : null,
    );
  }

  private async open(start: Mark): Promise<Stretch> {
    const earlier = start.kind === 'start' ? null : await this.marks.upTo(addDays(start.day, -MEASURED_DAYS));
    return openStretch(
      await this.records(start, null),
      await priceListOver(this.db, { from: start.day, to: this.lastDay }),
      earlier && (await this.closed(earlier, start)).measured,
    );
  }

  /** A mark divides its day: what was entered after it belongs to the next stretch. */
  private async records(start: Mark, end: Mark | null): Promise<Records> {
    const rest = async ({ day, sofar }: Mark): Promise<GoodsFlow> =>
      minus(await flowOver(this.db, { from: FIRST_DAY, to: day }), sofar);
    const slices = await slicesOver(this.db, { from: addDays(start.day, 1), to: end?.day ?? this.lastDay });
    const last = slices[slices.length - 1];
    if (end && last?.to === end.day) last.flow = minus(last.flow, await rest(end));
    if (start.kind !== 'start') slices.unshift({ from: start.day, to: start.day, flow: await rest(start) });
    return { start, end, hidden: this.hidden, slices };
  }
}
