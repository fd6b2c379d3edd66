import { z } from 'zod';
import * as field from '../records/fields';

/** What a reminder's wording leaves open. It is kept with `{name}` and shown with a word in brackets, as `[nom]`. */
export const SLOTS = ['name', 'amount', 'day', 'business'] as const;
export type Slots = Record<(typeof SLOTS)[number], string>;

export const MAX_WORDING = 600;
export const MAX_PAY_TO = 60;

export const reminderSchema = z.object({
  /** Empty for the app's own wording. */
  wording: field.text(2 * MAX_WORDING),
  /** The owner's mobile money number, or whatever else a customer pays to. */
  payTo: field.text(MAX_PAY_TO),
});
export type Reminder = z.output<typeof reminderSchema>;

export const EMPTY_SLOTS = Object.fromEntries(SLOTS.map((slot) => [slot, `{${slot}}`])) as Slots;

/** In one pass, so that a name which looks like a slot stays a name. */
export function filled(wording: string, values: Slots): string {
  return wording.replace(/\{(name|amount|day|business)\}/g, (_, slot: keyof Slots) => values[slot]);
}

/** The other way: each of these words in brackets becomes its slot, whatever the keyboard did to its case and spaces. */
export function withSlots(typed: string, words: Slots): string {
  const plain = (word: string): string => word.replace(/[[\]\s]/g, '').toLowerCase();
  return typed.replace(/\[[^[\]]*\]/g, (found) => {
    const slot = SLOTS.find((each) => plain(words[each]) === plain(found));
    return slot ? EMPTY_SLOTS[slot] : found;
  });
}
