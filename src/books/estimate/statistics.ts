import { sum } from '../numbers/money';

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return ((sorted[(sorted.length - 1) >> 1] ?? 0) + (sorted[sorted.length >> 1] ?? 0)) / 2;
}

/** If the bounds cross, the lower one holds. */
export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

/** A value, and its standard error: how far off it typically is. */
export interface Clue {
  value: number;
  error: number;
}

/** Their average, in which a clue that is twice as close counts four times. */
export function combined(clues: readonly Clue[]): Clue {
  const weights = clues.map(({ error }) => 1 / Math.max(error, 1e-9) ** 2);
  return {
    value: sum(clues.map(({ value }, place) => value * (weights[place] ?? 0))) / sum(weights),
    error: 1 / Math.sqrt(sum(weights)),
  };
}
