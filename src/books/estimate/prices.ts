import { sum, type Thousandths } from '../numbers/money';
import type { GoodsFlow } from './flow';
import type { Clue } from './statistics';

/** What the list of items tells of the sales whose cost is not known. */
export interface PriceList {
  /** Cost ÷ price of the stock that has both, weighted by how much of each has lately come in. */
  share: number | null;
  /** Some stock has no price and is in no recipe, so something that is sold is probably made from it. */
  hasMaterials: boolean;
  /** The services that have no recipe, with what they sold for, and the cost that the owner gave for that. */
  services: readonly { sales: Thousandths; cost: Thousandths }[];
}

/** With nothing to go by, goods are taken to sell for a third more than they cost. */
export const NO_CLUE: Clue = { value: 0.75, error: 0.3 };
/** The error of a share that comes from the very things that are sold. */
export const CLOSE = 0.03;
/** The same where goods are also bought as a sum, and so may not be items at all. */
export const LOOSE = 0.1;

/** The share of the uncosted sales that their goods cost, as far as prices tell. */
export function shareByPrices({ share, hasMaterials, services }: PriceList, flow: GoodsFlow): Clue {
  const named = flow.costed > 0 && flow.known > 0 ? flow.known / flow.costed : null;
  const ofStock = flow.costed > flow.uncosted || flow.lumps > 0 ? (named ?? share) : (share ?? named);
  const onlyStock = !hasMaterials && services.length === 0;
  const [plain, served]: [Clue, Clue] = [
    {
      value: ofStock ?? NO_CLUE.value,
      error: !onlyStock || ofStock === null ? NO_CLUE.error : flow.lumps > 0 ? LOOSE : CLOSE,
    },
    { value: hasMaterials || flow.lumps > 0 ? NO_CLUE.value / 2 : 0, error: NO_CLUE.error },
  ];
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
