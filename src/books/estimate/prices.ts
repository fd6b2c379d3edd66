import { sum, type Thousandths } from '../numbers/money';
import type { GoodsFlow } from './flow';
import type { Clue } from './statistics';

/** What the list of items tells of the sales whose cost is not known. */
export interface PriceList {
  /** Cost ÷ price of the stock that has both, weighted by how much of each has lately come in. */
  share: number | null;
  /** How many items those are. */
  priced: number;
  /** Some stock has no price and is in no recipe, so something that is sold is probably made from it. */
  hasMaterials: boolean;
  /** The services that have no recipe, with what they sold for, and the cost that the owner gave for that. */
  services: readonly { sales: Thousandths; cost: Thousandths }[];
}

/** With nothing to go by, goods are taken to sell for a third more than they cost. */
export const NO_CLUE: Clue = { value: 0.75, error: 0.3 };
/** The error of a share that comes from the very things that are sold. */
const CLOSE = 0.03;
/** The same where all goods are bought as sums: they may not be items at all, and no item's cost is kept up to date. */
export const LOOSE = 0.1;

function partOf(some: number, rest: number): number {
  return some > 0 ? some / (some + Math.max(0, rest)) : 0;
}

/** The part of the plain sales that is services and made things: as in the named sales, or else as in the list. */
function servedPart({ priced, hasMaterials, services }: PriceList, { costed }: GoodsFlow): number {
  const named = sum(services.map(({ sales }) => sales));
  return named > 0 ? partOf(named, costed) : partOf(Math.max(services.length, hasMaterials ? 1 : 0), priced);
}

/** The share of the uncosted sales that their goods cost, as far as prices tell. */
export function shareByPrices(prices: PriceList, flow: GoodsFlow): Clue {
  const { share, hasMaterials, services } = prices;
  const named = flow.costed > 0 && flow.known > 0 ? flow.known / flow.costed : null;
  const ofStock = flow.costed > flow.uncosted || flow.lumps > 0 ? (named ?? share) : (share ?? named);
  const usesGoods = hasMaterials || flow.lumps > 0;
  const served = { value: usesGoods ? NO_CLUE.value / 2 : 0, error: NO_CLUE.error };
  const plain =
    ofStock === null
      ? NO_CLUE
      : {
          value: ofStock + (usesGoods ? (served.value - ofStock) * servedPart(prices, flow) : 0),
          error:
            hasMaterials || services.length > 0
              ? NO_CLUE.error
              : CLOSE + (LOOSE - CLOSE) * partOf(flow.lumps, flow.purchased),
        };
  const parts = [
    ...services.map(({ sales, cost }) => ({
      sales,
      ...(cost > 0 && sales > 0 ? { value: cost / sales, error: LOOSE } : served),
    })),
    { sales: Math.max(1, flow.uncosted - sum(services.map(({ sales }) => sales))), ...plain },
  ].filter(({ sales }) => sales > 0);
  const average = (field: keyof Clue): number =>
    sum(parts.map((part) => part.sales * part[field])) / sum(parts.map(({ sales }) => sales));
  return { value: Math.min(1, average('value')), error: average('error') };
}
