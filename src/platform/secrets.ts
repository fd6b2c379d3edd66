import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { customAlphabet } from 'nanoid';
import { CODE_LENGTH } from '@/books/safety/pin';

/** As many as a slow phone, which has no JIT, does while the user looks up. */
const ROUNDS = 2000;

async function hash(secret: string, salt: string, rounds: number): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, secret, salt, { c: rounds, dkLen: 32 }));
}

export async function hashSecret(secret: string): Promise<string> {
  const salt = bytesToHex(randomBytes(16));
  return `${ROUNDS}:${salt}:${await hash(secret, salt, ROUNDS)}`;
}

export async function matchesHash(secret: string, hashed: string): Promise<boolean> {
  const [rounds, salt = '', expected] = hashed.split(':');
  return (await hash(secret, salt, Number(rounds))) === expected;
}

/** Digits only, so that it is easy to copy to paper and to type on the keypad. */
export const randomCode: () => string = customAlphabet('0123456789', CODE_LENGTH);
