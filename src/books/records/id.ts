import { customAlphabet } from 'nanoid';

export const RANDOM_LENGTH = 11;

const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', RANDOM_LENGTH);

/** Starts with the time, so that new ids land side by side in the database's index. */
export function newId(): string {
  return Date.now().toString(36) + randomPart();
}
