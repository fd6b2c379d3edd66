import type { EquipmentEvent } from '../equipment/depreciation';
import { opposite, sum, type Thousandths } from '../numbers/money';
import type { AccountKind } from '../records/kinds';
import type { Effect } from '../stock/movement';
import { flowEnds, resultOf, type Figures, type Result } from './totals';

type Keyed = Figures & { key: string };

export interface Earnings extends Result {
  intoStock: Thousandths;
  intoEquipment: Thousandths;
  costOfGoodsSold: Thousandths;
  stockLost: Thousandths;
  depreciation: Thousandths;
  equipmentGone: Thousandths;
  writtenOff: Thousandths;
  earned: Thousandths;
  /** Money and goods at cost, less what the owner put in. */
  takenByOwner: Thousandths;
  goodsTaken: Thousandths;
  /** Stock and equipment that the books did not pay for. */
  thingsBroughtIn: Thousandths;
  /** There was a shortfall, or a sale of goods whose cost is not known. */
  estimate: boolean;
}

/** By how much the accounts of one kind rose, from a period's `flow` totals. */
export function riseOf(flows: readonly Keyed[], kind: AccountKind): Thousandths {
  return sum(
    flows.map(({ key, amount }) => {
      const [from, to] = flowEnds(key);
      return (to === kind ? amount : 0) - (from === kind ? amount : 0);
    }),
  );
}

/** What was really earned in a period, from its `flow` and `stock` totals and what happened to equipment. */
export function earningsOf(
  flows: readonly Keyed[],
  stock: readonly Keyed[],
  equipment: readonly EquipmentEvent[],
): Earnings {
  const moved = (effect: Effect): Keyed | undefined => stock.find(({ key }) => key === effect);
  const added = (effect: Effect): Thousandths => moved(effect)?.shelfValue ?? 0;
  const of = (wanted: EquipmentEvent['kind']): Thousandths =>
    sum(equipment.map(({ kind, amount }) => (kind === wanted ? amount : 0)));
  const result = resultOf(flows);
  const gains = { intoStock: added('purchased'), intoEquipment: of('paid') };
  const losses = {
    costOfGoodsSold: opposite(added('sold') + added('soldUnnamed')),
    stockLost: opposite(added('lost')),
    depreciation: of('worn'),
    equipmentGone: of('disposed'),
    writtenOff: riseOf(flows, 'writtenOff'),
  };
  return {
    ...result,
    ...gains,
    ...losses,
    earned: result.profit + sum(Object.values(gains)) - sum(Object.values(losses)),
    goodsTaken: opposite(added('takenHome')),
    takenByOwner: riseOf(flows, 'owner') - added('takenHome'),
    thingsBroughtIn: added('broughtIn') + added('shortfall') + of('broughtIn'),
    estimate: !!moved('shortfall')?.shelfQuantity || !!moved('sold')?.quantity,
  };
}
