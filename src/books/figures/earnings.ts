import type { EquipmentEvent } from '../equipment/depreciation';
import { opposite, sum, type Thousandths } from '../numbers/money';
import { riseOf } from '../postings/flows';
import { equipmentPostings, stockPostings } from '../postings/ofValue';
import { postedTo, type Posting, type ValueKind } from '../postings/posting';
import type { Effect } from '../stock/movement';
import { resultOf, type Figures, type Result } from './totals';

type Keyed = Figures & { key: string };

export interface Earnings extends Result {
  intoStock: Thousandths;
  intoEquipment: Thousandths;
  costOfGoodsSold: Thousandths;
  stockLost: Thousandths;
  depreciation: Thousandths;
  equipmentGone: Thousandths;
  writtenOff: Thousandths;
  /** Debts that suppliers let the business off. */
  letOff: Thousandths;
  /** The rise in what lots hold, less the goods that went into them from the shelf. */
  intoLots: Thousandths;
  /** What the estimate adds to Earned: below zero where goods were used that the items do not show. */
  estimated: Thousandths;
  earned: Thousandths;
  /** Money and goods at cost, less what the owner put in. */
  takenByOwner: Thousandths;
  goodsTaken: Thousandths;
  /** Stock and equipment that the books did not pay for. */
  thingsBroughtIn: Thousandths;
  /** There was a shortfall, or a sale of goods whose cost is not known. */
  estimate: boolean;
}

/** What was really earned in a period, from its `flow` and `stock` totals, what happened to equipment, and any other postings of value. */
export function earningsOf(
  flows: readonly Keyed[],
  stock: readonly Keyed[],
  equipment: readonly EquipmentEvent[],
  others: readonly Posting[],
): Earnings {
  const moved = (effect: Effect): Keyed | undefined => stock.find(({ key }) => key === effect);
  const postings = [
    ...stock.flatMap(({ key, shelfValue }) => stockPostings(key as Effect, shelfValue)),
    ...equipment.flatMap((event) => equipmentPostings(event)),
    ...others,
  ];
  const to = (kind: ValueKind): Thousandths => postedTo(postings, kind);
  const from = (kind: ValueKind): Thousandths => opposite(to(kind));
  const result = resultOf(flows);
  const gains = {
    intoStock: from('intoStock'),
    intoEquipment: from('intoEquipment'),
    intoLots: from('heldInLots') + from('putInLots'),
    estimated: from('estimatedCost'),
    letOff: opposite(riseOf(flows, 'letOff')),
  };
  const losses = {
    costOfGoodsSold: to('goodsSold'),
    stockLost: to('stockLost'),
    depreciation: to('depreciation'),
    equipmentGone: to('equipmentGone'),
    writtenOff: riseOf(flows, 'writtenOff'),
  };
  return {
    ...result,
    ...gains,
    ...losses,
    earned: result.profit + sum(Object.values(gains)) - sum(Object.values(losses)),
    goodsTaken: to('goodsTaken'),
    takenByOwner: riseOf(flows, 'owner') + to('goodsTaken'),
    thingsBroughtIn: from('broughtIn'),
    estimate:
      !!moved('shortfall')?.shelfQuantity || !!moved('sold')?.quantity || !!moved('ingredient')?.quantity,
  };
}
