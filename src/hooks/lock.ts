import { create } from 'zustand';
import { waitAfter } from '@/books/safety/pin';
import { preferences } from '@/platform/preferences';

const KEY = 'lock';

interface Stored {
  pin: string;
  recovery: string;
  wrongTries: number;
  /** Counted down only while the app is open, so neither a restart nor a changed clock shortens it. */
  waitSeconds: number;
  language: string;
}

/** `stored` is undefined until it has been read, and null when there is no PIN. */
export const useLock = create<{ stored?: Stored | null; locked: boolean }>(() => ({ locked: false }));

const secrets = (): Promise<typeof import('@/platform/secrets')> => import('@/platform/secrets');

async function store(stored: Stored | null): Promise<void> {
  await (stored ? preferences.set(KEY, JSON.stringify(stored)) : preferences.remove(KEY));
  useLock.setState({ stored });
}

export async function readLock(): Promise<void> {
  const stored = JSON.parse((await preferences.get(KEY)) ?? 'null') as Stored | null;
  useLock.setState({ stored, locked: stored !== null });
}

/** Gives the recovery code, which is stored only as a hash. */
export async function setPin(pin: string, language: string): Promise<string> {
  const { hashSecret, newRecoveryCode } = await secrets();
  const code = newRecoveryCode();
  await store({
    pin: await hashSecret(pin),
    recovery: await hashSecret(code),
    wrongTries: 0,
    waitSeconds: 0,
    language,
  });
  return code;
}

export function removePin(): Promise<void> {
  return store(null);
}

export async function changeLock(fields: Partial<Stored>): Promise<void> {
  const { stored } = useLock.getState();
  // On a full phone the change cannot be kept for the next start, but it must still count now.
  if (stored)
    await store({ ...stored, ...fields }).catch(() => useLock.setState({ stored: { ...stored, ...fields } }));
}

/** The try is counted before it is checked, so closing the app at the right moment does not hide it. */
export async function trySecret(kind: 'pin' | 'recovery', secret: string): Promise<boolean> {
  const { stored } = useLock.getState();
  if (!stored || stored.waitSeconds > 0) return false;
  const wrongTries = stored.wrongTries + 1;
  await changeLock({ wrongTries, waitSeconds: waitAfter(wrongTries) });
  const right = await (await secrets()).matchesHash(secret, stored[kind]);
  if (right) await changeLock({ wrongTries: 0, waitSeconds: 0 });
  return right;
}
