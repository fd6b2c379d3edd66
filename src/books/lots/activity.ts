import { addMonths, monthOf, type DayRange } from '../calendar/day';
import type { EquipmentEvent } from '../equipment/depreciation';
import type { GoodsFlow } from '../estimate/flow';
import { clamp } from '../estimate/statistics';
import { share, totalOf, type Thousandths } from '../numbers/money';

/** The goods in the entries of one lot or activity. */
export interface TaggedGoods extends Pick<GoodsFlow, 'lumps' | 'known' | 'shortfall' | 'uncosted'> {
  /** Bought by item. */
  named: Thousandths;
  /** Taken off the shelf by an adjustment. */
  lost: Thousandths;
}

export interface ActivityResult {
  /** Goods bought less goods used. */
  unused: Thousandths;
  lost: Thousandths;
  wear: Thousandths;
  earned: Thousandths;
  isEstimate: boolean;
}

/** The days that give an activity's share of sales: a range, or the half year that it ends if that is longer. */
export function latelyFor({ from, to }: DayRange): DayRange {
  const halfYear = `${addMonths(monthOf(to), -5)}-01`;
  return { from: from < halfYear ? from : halfYear, to };
}

/** An activity has no shelf of its own, so its uncosted sales bear the share of them that it has lately spent on goods. */
export function activityResult(
  profit: Thousandths,
  goods: TaggedGoods,
  lately: TaggedGoods,
  equipment: readonly EquipmentEvent[],
  digits: number,
): ActivityResult {
  const spent = clamp(lately.named + lately.lumps - lately.known, 0, lately.uncosted);
  const unexplained =
    lately.uncosted > 0
      ? share(spent, goods.uncosted, lately.uncosted, digits)
      : Math.max(0, goods.lumps - goods.shortfall);
  const unused = goods.named + goods.lumps - goods.known - unexplained;
  const wear = totalOf(equipment.filter(({ kind }) => kind === 'worn'));
  return {
    unused,
    wear,
    lost: goods.lost,
    earned: profit + unused - goods.lost - wear,
    isEstimate: (spent > 0 && goods.uncosted > 0) || goods.lumps !== 0 || goods.shortfall !== 0,
  };
}
