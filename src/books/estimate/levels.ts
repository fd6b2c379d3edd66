import { hasDoubt, totalFlow, type GoodsFlow, type Slice } from './flow';
import { LOOSE, shareByPrices, type PriceList } from './prices';
import { STALE, type Band, type Rates, type Trend } from './rates';
import { daysApart } from './restockings';
import { clamp } from './statistics';
import { costIn, positionsOf, startOf, type Position, type Stretch } from './stretch';

// Goods get dearer and cheaper within a stretch. The items' average cost follows that too slowly if it still holds goods
// that were sold unnamed, and not at all if they are bought as sums. So the real shelf's average is followed beside it.

/** What the goods that are really on the shelf cost on one day. */
export interface Level {
  /** Against the start of the stretch. */
  dear: number;
  /** The share by which that is above the items' average cost. */
  lag: number;
}

export const FLAT: Level = { dear: 1, lag: 0 };

/** A larger move is taken to have been passed on in the owner's own prices. */
function limited(dear: number, lag: number): Level {
  return { dear: clamp(dear, 1 - STALE, 1 + STALE), lag: clamp(lag, -STALE, STALE) };
}

function restocked(
  level: Level,
  { purchased, dearer, broughtIn }: GoodsFlow,
  { sofar, unlisted }: Position,
): Level {
  if (purchased <= 0) return level;
  const book = sofar.book + broughtIn;
  const shelf = Math.max(0, book + unlisted);
  // These four are against the items' average cost before the purchase.
  const before = 1 + level.lag;
  // An item that the books have none of takes its new price unseen, so a move counts only for the part that they hold.
  const average = book > 0 ? clamp(1 + dearer / Math.max(book, shelf), 1 / 2, 2) : 1;
  const paid = (average * purchased) / Math.max(purchased - dearer, purchased / 2);
  const real = (shelf + purchased) / (shelf / before + purchased / paid);
  return limited((level.dear * real) / before, real / average - 1);
}

/** One for each slice of a stretch that was first estimated at flat prices. */
export function levelsOf(flat: Stretch, { lag, drift }: Trend): Level[] {
  const positions = [startOf(flat), ...positionsOf(flat)];
  let level = { dear: 1, lag };
  return flat.slices.map(({ flow, to }, place) => {
    const before = positions[place] as Position;
    const move = drift === 0 ? 0 : drift * daysApart(before.day, to);
    return (level = restocked(limited(level.dear + move, level.lag + move), flow, before));
  });
}

/** A price that wanders from where it was noted ends, typically, this many times as far off as it was on average. */
const END_OF_WALK = 1.5;
const QUARTER_DAYS = 90;

/** Where no purchase names its item, a small gap between the goods' cost and their items' has opened since the start. */
export function driftIn(flat: Stretch, prices: PriceList): number {
  const { start, slices } = flat;
  const whole = totalFlow(slices);
  const byPrices = shareByPrices(prices, whole);
  if (start.kind !== 'start' || whole.purchased !== 0 || whole.lumps <= 0) return 0;
  if (whole.uncosted !== 0 && byPrices.error > LOOSE) return 0;
  const gap = (whole.known + costIn(flat)) / (whole.known + byPrices.value * whole.uncosted) - 1;
  const days = daysApart(start.day, slices[slices.length - 1]?.to ?? start.day);
  return Math.abs(gap) <= STALE ? (END_OF_WALK * gap) / Math.max(QUARTER_DAYS, days) : 0;
}

/** Prices matter only to goods that the items do not show, and only if something tells that they moved. */
export function mayMove(slices: readonly Slice[], { lag, drift }: Trend): boolean {
  return (
    hasDoubt(totalFlow(slices)) && (lag !== 0 || drift !== 0 || slices.some(({ flow }) => flow.dearer !== 0))
  );
}

/** The same slices with their sales weighted by what goods cost then, and their named sales at the real cost. */
export function levelled(slices: readonly Slice[], levels: readonly Level[]): Slice[] {
  return slices.map((slice, place) => {
    const { dear, lag } = levels[place] ?? FLAT;
    const { uncosted, costed, known, book } = slice.flow;
    const flow = {
      ...slice.flow,
      uncosted: uncosted * dear,
      costed: costed * dear,
      known: known * (1 + lag),
      book: book - known * lag,
    };
    return { ...slice, flow };
  });
}

/** Turns the rates of a levelled slice into those of the real one. */
export function bandAt({ likely, least, most }: Band, { dear, lag }: Level): Band {
  const at = ({ onSales, onKnown, onLumps }: Rates): Rates => ({
    onSales: onSales * dear,
    onKnown: lag + onKnown * (1 + lag),
    onLumps,
  });
  return { likely: at(likely), least: at(least), most: at(most) };
}
