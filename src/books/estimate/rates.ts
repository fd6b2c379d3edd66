import type { Day } from '../calendar/day';
import { salesIn, type GoodsFlow, type Slice } from './flow';
import { NO_CLUE } from './prices';
import { daysApart, type Leeway } from './restockings';
import { clamp, combined, type Clue } from './statistics';

/** The cost of goods that the items do not show, for each unit of uncosted sales, known cost and lump purchases. */
export interface Rates {
  onSales: number;
  /** Prices have moved since the items' costs were noted. */
  onKnown: number;
  /** Supplies, which no sale accounts for. */
  onLumps: number;
}

export function costAt({ onSales, onKnown, onLumps }: Rates, { uncosted, known, lumps }: GoodsFlow): number {
  return onSales * uncosted + onKnown * known + onLumps * lumps;
}

/** How far the cost of goods bought as a sum typically is from what their items say. */
export const STALE = 0.05;
/** The most that is put down to prices having moved. */
export const MAX_MOVE = 3 * STALE;

/** Spreads a cost over the uncosted sales, up to all that they brought; then a little over the known cost; then over the lumps. */
export function ratesFor(cost: number, { uncosted, known, shortfall, lumps }: GoodsFlow): Rates {
  const onSales = uncosted > 0 ? clamp(cost / uncosted, 0, 1) : 0;
  const rest = cost - onSales * uncosted;
  const move = MAX_MOVE * Math.min(1, Math.max(shortfall, lumps) / known);
  const onKnown = known > 0 && lumps > 0 ? clamp(rest / known, -move, move) : 0;
  return {
    onSales,
    onKnown,
    onLumps: lumps > 0 ? clamp((rest - onKnown * known) / lumps, 0, 1) : 0,
  };
}

/** The rates of some days, and the least and the most that the cost may be. */
export interface Band {
  likely: Rates;
  least: Rates;
  most: Rates;
}

/** Rates and prices are measured over at least so many days. */
export const MEASURED_DAYS = 28;

/** How the cost of the real shelf stands to the items' average cost. */
export interface Trend {
  /** The share by which it is above. */
  lag: number;
  /** How much that grows in a day. */
  drift: number;
}

/** The rates that were found between the last two known values of the shelf. */
export interface Measured {
  rates: Rates;
  flow: GoodsFlow;
  /** How far the cost that gave them may be off. */
  error: number;
  slices: readonly Slice[];
  /** At the later of the two. */
  trend: Trend;
}

/** How far prices and the mix of sales move a share in a quarter. */
export const WANDER = 0.02;

function fromMeasured({ rates, flow: then, error, slices }: Measured, flow: GoodsFlow, until: Day): Clue[] {
  const age = daysApart(slices[slices.length >> 1]?.to ?? until, until);
  const scale = flow.uncosted > 0 ? flow.uncosted / then.uncosted : flow.lumps / then.lumps;
  if (!(scale >= 0 && scale < Infinity)) return [];
  const value = costAt(rates, flow);
  const used = Math.max(Math.abs(value), Math.abs(flow.lumps) / 2);
  return [{ value, error: Math.hypot(error * scale, WANDER * used * (1 + age / 90)) }];
}

export interface Clues {
  byPrices: Clue;
  byRestockings: Clue | null;
  measured: Measured | null;
  leeway: Leeway;
}

function fromPrices({ value, error }: Clue, flow: GoodsFlow, byRestockings: Clue | null): Clue {
  const { uncosted, shortfall, lumps, known } = flow;
  // Lumps that are far more than all that could have been sold from them may be supplies, of which prices tell nothing.
  // They are not, if the restockings show no more bought than was sold.
  const surplus = byRestockings
    ? (byRestockings.value - byRestockings.error) * salesIn(flow) - known
    : Infinity;
  const supplies = Math.max(0, Math.min(surplus, lumps - 2 * (shortfall + uncosted)));
  return { value: value * uncosted, error: Math.hypot(error * uncosted, STALE * lumps, 2 * supplies) };
}

/** A clue with a larger error than this share of sales is only a guess. */
const GUESS = NO_CLUE.error / 2;

/** Where the cost is told in another way, buying more or less than that may mean that the shelf grows or runs down. */
function fromRestockings(share: Clue, flow: GoodsFlow, told: Clue | undefined, { down }: Leeway): Clue {
  const sales = salesIn(flow);
  const value = share.value * sales - flow.known;
  const gap =
    told && told.error < GUESS * sales ? Math.max(value - told.value, -down * share.value * sales) : 0;
  return { value, error: Math.hypot(share.error * sales, gap / 2) };
}

/** What the clues together say of the days of one flow, which end on `until`. */
export function bandFor(
  flow: GoodsFlow,
  until: Day,
  { byPrices, byRestockings, measured, leeway }: Clues,
): Band {
  const prices = fromPrices(byPrices, flow, byRestockings);
  const earlier = measured ? fromMeasured(measured, flow, until) : [];
  const told = [...(byPrices.error < GUESS || flow.uncosted === 0 ? [prices] : []), ...earlier];
  const [closest] = told.sort((a, b) => a.error - b.error);
  const runs =
    byRestockings && salesIn(flow) > 0 ? [fromRestockings(byRestockings, flow, closest, leeway)] : [];
  const { value, error } = combined([prices, ...runs, ...earlier]);
  // Restockings alone cannot tell what was used from what stayed on the shelf.
  const unsure = closest || runs.length === 0 ? 0 : Math.max(0, value + flow.known);
  // Where the clues disagree, the books cannot tell which is right.
  const others = [...told, ...runs].map((clue) => clue.value);
  const wander = WANDER * Math.abs(value);
  const least = Math.min(value - 2 * error - leeway.up * unsure, ...others) - wander;
  const most = Math.max(value + 2 * error + leeway.down * unsure, ...others) + wander;
  return {
    likely: ratesFor(value, flow),
    least: ratesFor(least, flow),
    most: ratesFor(most, flow),
  };
}
