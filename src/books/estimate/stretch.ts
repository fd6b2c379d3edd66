import type { Day } from '../calendar/day';
import { sum, type Thousandths } from '../numbers/money';
import { plus, type GoodsFlow, type Slice } from './flow';
import { costAt, STALE, type Band } from './rates';
import { clamp } from './statistics';

// The gross margin method. The books know the value of the items; this estimates by how much the shelf differs from it.

/** A moment at which the shelf's value is known: the start of the books, a count, or the owner's word. */
export interface Mark {
  kind: 'start' | 'count' | 'roughCount' | 'word';
  day: Day;
  /** All that the books say up to that moment. */
  sofar: GoodsFlow;
  /** What was on the shelf above the value of the items. */
  unlisted: Thousandths;
}

/** Goods that appear among the items may be on the shelf already: bought as a sum, or in the owner's first word. */
export interface Hidden {
  /** The first day with either, and what had appeared before, which was brought in. */
  since: { day: Day; appeared: Thousandths } | null;
  word: Mark | null;
}

/** Goods that the items gained with no word from the owner on where they came from. */
export function appearedIn({
  shortfall,
  firstCounts,
}: Pick<GoodsFlow, 'shortfall' | 'firstCounts'>): Thousandths {
  return shortfall + firstCounts;
}

/** How much of what the items show as brought in was not. */
export function explained({ since, word }: Hidden, sofar: GoodsFlow, day: Day): Thousandths {
  if (!since || day < since.day) return 0;
  const inWord = word && day >= word.day ? Math.max(0, word.unlisted) : 0;
  const listed = ({ broughtIn, firstCounts }: GoodsFlow): Thousandths => broughtIn - firstCounts;
  return (
    clamp(appearedIn(sofar) - since.appeared, 0, sofar.lumps + inWord) +
    clamp(listed(sofar) - listed(word?.sofar ?? sofar), 0, inWord)
  );
}

/** The shelf at the end of a day. */
export interface Position {
  day: Day;
  sofar: GoodsFlow;
  unlisted: number;
  /** How much less, and how much more, the goods used since the stretch began may have cost. */
  less: number;
  more: number;
}

/** The days from one mark to the next, or to the last entry. */
export interface Stretch {
  start: Mark;
  end: Mark | null;
  hidden: Hidden;
  slices: readonly Slice[];
  /** One for each slice. */
  bands: readonly Band[];
  /** Goods that must have been there at the start, though the books do not have them. */
  opening: number;
  /** The shelf may have held more than the books ever knew of, so running out is no limit. */
  bottomless: boolean;
}

export function startOf({ start, opening }: Stretch): Position {
  return { day: start.day, sofar: start.sofar, unlisted: start.unlisted + opening, less: 0, more: 0 };
}

function arrived(
  hidden: Hidden,
  from: Pick<Position, 'day' | 'sofar'>,
  sofar: GoodsFlow,
  day: Day,
): Thousandths {
  return (
    sofar.lumps - from.sofar.lumps - explained(hidden, sofar, day) + explained(hidden, from.sofar, from.day)
  );
}

/** The position after one more flow. Only lumps can put the shelf above the items, and only uncosted sales below. */
export function after(stretch: Stretch, before: Position, flow: GoodsFlow, day: Day, band: Band): Position {
  const { start, end, hidden, opening, bottomless } = stretch;
  const sofar = plus(before.sofar, flow);
  const cost = costAt(band.likely, flow);
  const ends = [0, start.unlisted + opening, end?.unlisted ?? 0];
  const lumps = arrived(hidden, start, sofar, day);
  // Goods that came as a sum may have cost less than their items were charged for them.
  const most = Math.max(...ends) + Math.max(0, lumps) + STALE * Math.max(0, sofar.lumps - start.sofar.lumps);
  const least = Math.min(...ends) + Math.min(0, lumps) - (sofar.uncosted - start.sofar.uncosted);
  const unlisted = before.unlisted + arrived(hidden, before, sofar, day) - flow.found - cost;
  return {
    day,
    sofar,
    unlisted: clamp(unlisted, bottomless ? least : Math.max(least, Math.min(0, -sofar.book)), most),
    less: before.less + cost - costAt(band.least, flow),
    more: before.more + costAt(band.most, flow) - cost,
  };
}

/** The position after each slice. */
export function positionsOf(stretch: Stretch): Position[] {
  let position = startOf(stretch);
  return stretch.slices.map(
    ({ flow, to }, place) => (position = after(stretch, position, flow, to, stretch.bands[place] as Band)),
  );
}

/** The likely cost of all the goods that were used and that the items do not show. */
export function costIn({ slices, bands }: Stretch): number {
  return sum(slices.map(({ flow }, place) => costAt((bands[place] as Band).likely, flow)));
}

/** Value before + all goods bought − what is known to have left − value after. */
export function costBetween(start: Mark, end: Mark, hidden: Hidden): Thousandths {
  return (
    start.unlisted -
    end.unlisted +
    arrived(hidden, start, end.sofar, end.day) -
    (end.sofar.found - start.sofar.found)
  );
}

/** How far a mark's value may be off. */
export function errorOf({ kind, sofar, unlisted }: Mark): number {
  return { start: 0, count: 0, roughCount: 0.1, word: 0.05 }[kind] * Math.abs(sofar.book + unlisted);
}
