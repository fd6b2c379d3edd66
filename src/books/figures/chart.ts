import { area, line } from 'd3-shape';
import type { Thousandths } from '../numbers/money';

// The shapes of every chart, on screen and on paper, in a box 100 wide and 100 high.

export interface Bar {
  label: string;
  value: Thousandths;
  tone: 'in' | 'out' | 'accent';
  /** Planned, not real: drawn pale. */
  planned?: boolean;
  /** More figures, under the bar on screen. */
  detail?: string;
  testID?: string;
}

export type Scale = [least: number, most: number];

/** It always holds zero, so that a bar twice as long is twice as much. */
export function scaleOf(values: readonly number[]): Scale {
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  return [least, most === least ? least + 1 : most];
}

function placeOn([least, most]: Scale, value: number): number {
  return (100 * (value - least)) / (most - least);
}

/** A bar lying on its side, from zero to its value. */
export function barPath(value: number, scale: Scale): string {
  return (
    area<number>()
      .x((end) => placeOn(scale, end))
      .y0(0)
      .y1(100)([0, value]) ?? ''
  );
}

/** How far from the top a line chart draws a value. */
export function heightOf(value: number, scale: Scale): number {
  return 96 - placeOn(scale, value) * 0.92;
}

/** A line through the middles of equal columns. It breaks where a value is null. */
export function linePath(values: readonly (number | null)[], scale: Scale): string {
  const path = line<number | null>()
    .defined((value) => value !== null)
    .x((_, place) => (100 * (place + 0.5)) / values.length)
    .y((value) => heightOf(value ?? 0, scale));
  return path(values) ?? '';
}
