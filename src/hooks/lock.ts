import { create } from 'zustand';
import { waitAfter } from '@/books/safety/pin';
import { preferences } from '@/platform/preferences';

const KEY = 'lock';

export interface Lending {
  shiftId: string;
  /** The owner is back, and has yet to see what was done. */
  isOver: boolean;
}

interface Stored {
  pin: string;
  recovery: string;
  wrongTries: number;
  /** Counted down only while the app is open, so neither a restart nor a changed clock shortens it. */
  waitSeconds: number;
  lending?: Lending;
  /** Only format 1 kept the language here. */
  language?: string;
}

/** `stored` is undefined until it has been read, and null when there is no PIN. */
export const useLock = create<{ stored?: Stored | null; locked: boolean }>(() => ({ locked: false }));

const secrets = (): Promise<typeof import('@/platform/secrets')> => import('@/platform/secrets');

/** Changes that a full phone could not store. They must still count until the app is closed. */
let unsaved: Partial<Stored> = {};

/** Another tab may have changed the PIN, so every use of it starts from what is stored. */
async function load(): Promise<Stored | null> {
  const found = JSON.parse((await preferences.get(KEY)) ?? 'null') as Stored | null;
  const stored = found && { ...found, ...unsaved };
  useLock.setState({ stored });
  return stored;
}

async function store(stored: Stored | null): Promise<void> {
  await (stored ? preferences.set(KEY, JSON.stringify(stored)) : preferences.remove(KEY));
  unsaved = {};
  useLock.setState({ stored });
}

/** A lent till opens with no PIN, and the lock is only the way out of it. */
export function isLent({ stored }: { stored?: Stored | null }): boolean {
  return stored?.lending?.isOver === false;
}

export async function readLock(): Promise<void> {
  const stored = JSON.parse((await preferences.get(KEY)) ?? 'null') as Stored | null;
  useLock.setState({ stored, locked: stored !== null && !isLent({ stored }) });
}

export async function newRecoveryCode(): Promise<string> {
  return (await secrets()).randomCode();
}

/** Both are stored only as hashes. */
export async function setPin(pin: string, code: string): Promise<void> {
  const { hashSecret } = await secrets();
  await store({
    pin: await hashSecret(pin),
    recovery: await hashSecret(code),
    wrongTries: 0,
    waitSeconds: 0,
    lending: (await load())?.lending,
  });
}

export function removePin(): Promise<void> {
  return store(null);
}

export async function changeLock(change: (stored: Stored) => Partial<Stored>): Promise<void> {
  const stored = await load();
  if (!stored) return;
  const fields = change(stored);
  await store({ ...stored, ...fields }).catch(() => {
    unsaved = { ...unsaved, ...fields };
    return load();
  });
}

/** The try is counted before it is checked, so closing the app at the right moment does not hide it. */
export async function tryPin(pin: string): Promise<'right' | 'wrong' | 'wait'> {
  const stored = await load();
  if (!stored) return 'right';
  if (stored.waitSeconds > 0) return 'wait';
  await changeLock(({ wrongTries }) => ({
    wrongTries: wrongTries + 1,
    waitSeconds: waitAfter(wrongTries + 1),
  }));
  if (!(await (await secrets()).matchesHash(pin, stored.pin))) return 'wrong';
  await changeLock(() => ({ wrongTries: 0, waitSeconds: 0 }));
  return 'right';
}

/** Twelve digits cannot be guessed by typing, so the code needs no wait. */
export async function isRecoveryCode(code: string): Promise<boolean> {
  const stored = await load();
  return !stored || (await secrets()).matchesHash(code, stored.recovery);
}

/** Call it once the PIN or the recovery code has been given. */
export async function unlock(): Promise<void> {
  if (isLent(useLock.getState()))
    await changeLock(({ lending }) => ({ lending: lending && { ...lending, isOver: true } }));
  useLock.setState({ locked: false });
}

/** Closes the lock of a lent till, which stays lent. */
export function stayLent(): void {
  if (isLent(useLock.getState())) useLock.setState({ locked: false });
}
