import { customAlphabet } from 'nanoid';

const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 11);

/** Starts with the time, so that new ids land side by side in the database's index. */
export function newId(): string {
  return Date.now().toString(36) + randomPart();
}
