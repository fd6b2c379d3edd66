import type { Day } from '../calendar/day';
import { salesIn, type GoodsFlow, type Slice } from './flow';
import { CLOSE, NO_CLUE } from './prices';
import { daysApart } from './restockings';
import { clamp, combined, type Clue } from './statistics';

/** The cost of goods that the items do not show, for each unit of uncosted sales, shortfalls and lump purchases. */
export interface Rates {
  onSales: number;
  /** Prices have moved since the items' costs were noted. */
  onShortfall: number;
  /** Supplies, which no sale accounts for. */
  onLumps: number;
}

export function costAt(
  { onSales, onShortfall, onLumps }: Rates,
  { uncosted, shortfall, lumps }: GoodsFlow,
): number {
  return onSales * uncosted + onShortfall * shortfall + onLumps * lumps;
}

/** How far the cost of goods bought as a sum typically is from what their items say. */
export const STALE = 0.05;
/** The most that is put down to prices having moved. */
export const MAX_MOVE = 3 * STALE;

/** Spreads a cost over the uncosted sales, up to all that they brought; then a little over the shortfalls; then over the lumps. */
export function ratesFor(cost: number, { uncosted, shortfall, lumps }: GoodsFlow): Rates {
  const onSales = uncosted > 0 ? clamp(cost / uncosted, 0, 1) : 0;
  const rest = cost - onSales * uncosted;
  const onShortfall = shortfall > 0 && lumps > 0 ? clamp(rest / shortfall, -MAX_MOVE, MAX_MOVE) : 0;
  return {
    onSales,
    onShortfall,
    onLumps: lumps > 0 ? clamp((rest - onShortfall * shortfall) / lumps, 0, 1) : 0,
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

/** The rates that were found between the last two known values of the shelf. */
export interface Measured {
  rates: Rates;
  flow: GoodsFlow;
  /** How far the cost that gave them may be off. */
  error: number;
  slices: readonly Slice[];
}

/** How far prices and the mix of sales move a share in a quarter. */
export const WANDER = 0.02;
/** Stock that grows steadily looks just like a thin margin, so a range allows for it until the shelf has been valued. */
export const GROWTH = 0.1;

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
}

function fromPrices({ value, error }: Clue, { uncosted, shortfall, lumps }: GoodsFlow): Clue {
  // Lumps that are far more than all that could have been sold from them may be supplies, of which prices tell nothing.
  const supplies = Math.max(0, lumps - 2 * (shortfall + uncosted));
  return { value: value * uncosted, error: Math.hypot(error * uncosted, STALE * lumps, 2 * supplies) };
}

/** Where the cost is well told in another way, buying much more than that means that the shelf is growing. */
function fromRestockings({ value, error }: Clue, flow: GoodsFlow, told: Clue | undefined): Clue {
  const sales = salesIn(flow);
  const cost = value * sales - flow.known;
  return {
    value: cost,
    error: Math.hypot(error * sales, Math.max(0, cost - (told?.value ?? cost)) / 2),
  };
}

/** What the clues together say of the days of one flow, which end on `until`. */
export function bandFor(flow: GoodsFlow, until: Day, { byPrices, byRestockings, measured }: Clues): Band {
  const prices = fromPrices(byPrices, flow);
  const pricesTell =
    byPrices.error * flow.uncosted <= CLOSE * (flow.lumps > 0 ? flow.costed / 4 : salesIn(flow)) + 1;
  const earlier = measured ? fromMeasured(measured, flow, until) : [];
  const runs =
    byRestockings && salesIn(flow) > 0
      ? [
          fromRestockings(
            byRestockings,
            flow,
            earlier.find(({ error }) => error < prices.error) ?? (pricesTell ? prices : undefined),
          ),
        ]
      : [];
  const { value, error } = combined([prices, ...runs, ...earlier]);
  const margin = 2 * error + Math.abs(value) * (earlier.length > 0 ? WANDER : GROWTH);
  // Where the clues disagree, the books cannot tell which is right.
  const others = [
    ...(byPrices.error < NO_CLUE.error / 2 || flow.uncosted === 0 ? [prices] : []),
    ...earlier,
  ].map((clue) => clue.value);
  const least = Math.min(value - margin, ...others);
  const most = Math.max(value + margin, ...others, ...runs.map((clue) => clue.value));
  return {
    likely: ratesFor(value, flow),
    least: ratesFor(least, flow),
    most: ratesFor(most, flow),
  };
}
