import { LAST_DAY } from '../calendar/day';
import { groupBy } from '../collections';
import type { Thousandths } from '../numbers/money';
import { plus, salesIn, totalFlow, type Slice } from './flow';
import { bandAt, driftIn, FLAT, levelled, levelsOf, mayMove, type Level } from './levels';
import { shareByPrices, type PriceList } from './prices';
import { bandFor, MAX_MOVE, ratesFor, STALE, WANDER, type Measured, type Rates, type Trend } from './rates';
import { daysApart, GROWTH, leewayOf, nearest, restockingsIn, shareOfSales } from './restockings';
import { costBetween, costIn, errorOf, positionsOf, type Mark, type Stretch } from './stretch';

// How the goods used in a stretch are estimated.

export type Records = Pick<Stretch, 'start' | 'end' | 'hidden' | 'slices'>;

const quarterOf = ({ to }: Slice): string => `${to.slice(0, 4)} ${Math.ceil(Number(to.slice(5, 7)) / 3)}`;

/** With no opening stock in the books, the shelf may or may not have been empty at their start. */
function startsBlind({ start, slices }: Records): boolean {
  const firstSale = slices.findIndex(({ flow }) => salesIn(flow) > 0);
  return start.kind === 'start' && slices.slice(0, firstSale + 1).every(({ flow }) => flow.broughtIn <= 0);
}

/** There are two whole runs from one restocking to another. */
function hasRuns(slices: readonly Slice[]): boolean {
  return slices.filter(({ flow }) => flow.purchased + flow.lumps > 0).length >= 3;
}

/** Estimates a stretch at flat prices, which tells how full the shelf was, and then again at the prices of each day. */
function atLevels<Built extends Stretch>(
  build: (levels: readonly Level[], drift: number) => Built,
  trendOf: (flat: Stretch) => Trend,
): Built {
  const flat = build([], 0);
  const trend = trendOf(flat);
  return mayMove(flat.slices, trend) ? build(levelsOf(flat, trend), trend.drift) : flat;
}

export function openStretch(records: Records, prices: PriceList, measured: Measured | null): Stretch {
  return atLevels(
    (levels) => openAt(records, levels, prices, measured),
    (flat) => measured?.trend ?? { lag: 0, drift: driftIn(flat, prices) },
  );
}

/** Each quarter has its own rates, from prices, from the restockings around it and from the stretch before. */
function openAt(
  records: Records,
  levels: readonly Level[],
  prices: PriceList,
  measured: Measured | null,
): Stretch {
  const { start, hidden } = records;
  const [slices, whole] = [levelled(records.slices, levels), totalFlow(records.slices)];
  const now = levels[levels.length - 1] ?? FLAT;
  const byPrices = shareByPrices(
    { ...prices, share: prices.share && (prices.share * (1 + now.lag)) / now.dear },
    { ...totalFlow(slices), uncosted: whole.uncosted },
  );
  const seen = [...(measured?.slices ?? []), ...slices];
  const [byDay, byMonth] = [restockingsIn(seen, false), restockingsIn(seen, true)];
  const first = seen[0]?.from ?? start.day;
  const steady = hasRuns(slices);
  // Until then, no more was used than there was.
  const available = costBetween(
    start,
    { ...start, day: LAST_DAY, sofar: plus(start.sofar, whole), unlisted: -start.sofar.book - whole.book },
    hidden,
  );
  const ceiling = steady || whole.uncosted <= 0 ? 1 : Math.max(0, available) / whole.uncosted;
  const capped = (rates: Rates): Rates => ({ ...rates, onSales: Math.min(rates.onSales, ceiling) });

  const held = start.sofar.book + start.unlisted;
  const leeway = leewayOf(slices, startsBlind(records) ? null : held + whole.broughtIn);
  const bands = [...groupBy(slices, quarterOf).values()].flatMap((own) => {
    const [from, to] = [own[0]?.from ?? first, own[own.length - 1]?.to ?? first];
    const middle = (daysApart(first, from) + daysApart(first, to)) / 2;
    const near = nearest(own.every((slice) => slice.from === slice.to) ? byDay : byMonth, middle);
    const shelf = Math.max(held, ...near.slice(0, 1).map(({ size }) => size));
    const band = bandFor(totalFlow(own), to, {
      byPrices,
      byRestockings: shareOfSales(near, shelf),
      measured,
      leeway,
    });
    const likely = capped(band.likely);
    const limited = {
      likely,
      most: band.most,
      least: steady ? band.least : { ...band.least, onSales: band.least.onSales * Math.min(1, ceiling) },
    };
    return own.map(() => limited);
  });
  return {
    ...records,
    bands: bands.map((band, place) => bandAt(band, levels[place] ?? FLAT)),
    opening: 0,
    bottomless: steady && startsBlind(records),
  };
}

/**
 * What the shelf held at the start of the books beyond their opening stock, and how much less or more that may be. It
 * held more if it would otherwise have run out, or if its first value leaves far too little to have been used.
 */
function missingOpening(
  records: Records,
  cost: Thousandths,
  prices: PriceList | null,
): { opening: number; less: number; more: number } {
  if (!prices) return { opening: 0, less: 0, more: 0 };
  const unmarked = openStretch({ ...records, end: null }, prices, null);
  const usual = costIn(unmarked);
  const { known } = totalFlow(records.slices);
  const [blind, missing] = [startsBlind(records), Math.max(0, usual - cost)];
  const ranOut =
    unmarked.bottomless && positionsOf(unmarked).some(({ sofar, unlisted }) => sofar.book + unlisted < 0);
  const least = hasRuns(records.slices) ? (usual + known) * (blind ? 2 / 3 : 1 / 2) : 0;
  if (ranOut || cost < -MAX_MOVE * known)
    return { opening: missing, less: GROWTH * usual, more: GROWTH * usual };
  if (cost + known < least) return { opening: missing, less: missing, more: GROWTH * usual };
  return { opening: 0, less: 0, more: blind ? missing : 0 };
}

/** Goods that were bought and counted by item are all in the books. Otherwise their first stretch may lack some. */
export function mayLackOpening(start: Mark, end: Mark): boolean {
  return start.kind === 'start' && (end.kind === 'word' || end.sofar.lumps > 0);
}

type Closed = Stretch & { measured: Measured };

/** What was used between two marks is known, and is spread over their sales. It needs prices only if it may lack opening stock. */
export function closedStretch(records: Records & { end: Mark }, prices: PriceList | null): Closed {
  const { start, end, hidden } = records;
  const whole = totalFlow(records.slices);
  const counted = costBetween(start, end, hidden);
  const { opening, less, more } = missingOpening(records, counted, prices);
  const error = Math.hypot(errorOf(start), errorOf(end));

  function build(sinceStart: readonly Level[], drift: number): Closed {
    // The next stretch goes on from the last day's prices.
    const last = sinceStart[sinceStart.length - 1] ?? FLAT;
    const levels = sinceStart.map(({ dear, lag }) => ({ dear: dear / last.dear, lag }));
    const slices = levelled(records.slices, levels);
    const flow = totalFlow(slices);
    const cost = counted + opening - (flow.known - whole.known);
    const margin = 2 * (error + WANDER * Math.abs(cost)) + STALE * Math.max(0, flow.shortfall);
    const band = {
      likely: ratesFor(cost, flow),
      least: ratesFor(cost - margin - less, flow),
      most: ratesFor(cost + margin + more, flow),
    };
    return {
      ...records,
      bands: slices.map((_, place) => bandAt(band, levels[place] ?? FLAT)),
      opening,
      bottomless: startsBlind(records) && flow.broughtIn > 0,
      measured: {
        rates: band.likely,
        flow,
        error: Math.hypot(error, (less + more) / 2, (WANDER * (cost + flow.known)) / 4),
        slices,
        trend: { lag: last.lag, drift },
      },
    };
  }
  return atLevels(build, (flat) => ({ lag: 0, drift: prices ? driftIn(flat, prices) : 0 }));
}
