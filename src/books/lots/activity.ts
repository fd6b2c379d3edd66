import { addDays, addMonths, FIRST_DAY, monthOf, type Day, type DayRange } from '../calendar/day';
import type { EquipmentEvent } from '../equipment/depreciation';
import { WALK_DAYS } from '../estimate/counts';
import type { GoodsFlow } from '../estimate/flow';
import { clamp } from '../estimate/statistics';
import { share, totalOf, type Thousandths } from '../numbers/money';

/** The goods in the entries of one lot or activity. */
export interface TaggedGoods extends Pick<GoodsFlow, 'lumps' | 'known' | 'shortfall' | 'uncosted'> {
  /** Bought by item. */
  named: Thousandths;
  /** What adjustments and counts found lost, and what they found sold with no name. */
  lost: Thousandths;
  soldUnnamed: Thousandths;
  /** What came for it and is not known to have left, of the items that it did not count. */
  unaccounted: Thousandths;
}

export interface ActivityResult {
  /** Goods bought less goods used. */
  unused: Thousandths;
  lost: Thousandths;
  wear: Thousandths;
  equipmentGone: Thousandths;
  earned: Thousandths;
  isEstimate: boolean;
}

/**
 * The days that give an activity's share of sales: a range, or the half year that it ends if that is longer. A count
 * tells of all the days since the one before, so with counts, whose days are in order, they run from one to another.
 */
export function latelyFor({ from, to }: DayRange, counts: readonly Day[]): DayRange {
  const halfYear = `${addMonths(monthOf(to), -5)}-01`;
  const first = from < halfYear ? from : halfYear;
  const walkEnds = addDays(counts.find((day) => day >= to) ?? to, WALK_DAYS - 1);
  const last = counts.filter((day) => day >= first && day <= walkEnds).pop();
  if (last === undefined) return { from: first, to };
  const before = counts.filter((day) => day < first).pop();
  return { from: before === undefined ? FIRST_DAY : addDays(before, 1), to: last };
}

/**
 * An activity has no shelf of its own, so its uncosted sales bear the share of them that its goods have lately cost:
 * what its counts found sold, and all that it bought of goods that it did not count.
 */
export function activityResult(
  profit: Thousandths,
  goods: TaggedGoods,
  lately: TaggedGoods,
  equipment: readonly EquipmentEvent[],
  digits: number,
): ActivityResult {
  const used = lately.lumps - lately.shortfall + lately.soldUnnamed + lately.unaccounted;
  const spent = clamp(used, 0, Math.max(lately.uncosted, lately.soldUnnamed));
  const unexplained =
    lately.uncosted > 0
      ? share(spent, goods.uncosted, lately.uncosted, digits)
      : Math.max(0, goods.lumps - goods.shortfall) + goods.soldUnnamed;
  const unused = goods.named + goods.lumps - goods.known - unexplained;
  const wear = totalOf(equipment.filter(({ kind }) => kind === 'worn'));
  const equipmentGone = totalOf(equipment.filter(({ kind }) => kind === 'disposed'));
  return {
    unused,
    wear,
    equipmentGone,
    lost: goods.lost,
    earned: profit + unused - goods.lost - wear - equipmentGone,
    isEstimate: (spent > 0 && goods.uncosted > 0) || goods.lumps !== 0 || goods.shortfall !== 0,
  };
}
