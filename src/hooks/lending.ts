import { create } from 'zustand';
import { notify } from '@/ui/overlays/overlays';
import { useBookName, type BookName } from './bookName';
import { changeLock, useLock, type Lending } from './lock';

// The real books' lending is kept with the PIN, outside the database, so that no damage to that can end it.

/** In the practice book it is only tried out: it needs no PIN, and is forgotten at a restart. */
const usePractice = create<{ lending?: Lending }>(() => ({}));

function useLending(): Lending | undefined {
  const [real, tried] = [useLock(({ stored }) => stored?.lending), usePractice(({ lending }) => lending)];
  return useBookName() === 'book' ? real : tried;
}

/** The id of the shift, while the till is lent. */
export function useLentShift(): string | undefined {
  const lending = useLending();
  return lending?.isOver ? undefined : lending?.shiftId;
}

/** The id of the shift that the owner has come back from, until she has seen it. */
export function useUnseenShift(): string | undefined {
  const lending = useLending();
  return lending?.isOver ? lending.shiftId : undefined;
}

async function setLending(name: BookName, lending: Lending | undefined): Promise<void> {
  await (name === 'book' ? changeLock(() => ({ lending })) : usePractice.setState({ lending }));
}

export function lend(name: BookName, shiftId: string): Promise<void> {
  notify(null);
  return setLending(name, { shiftId, isOver: false });
}

/** Asks for the PIN, and the lock does the rest. */
export function askForTillBack(name: BookName): void {
  notify(null);
  if (name === 'book') useLock.setState({ locked: true });
  else usePractice.setState(({ lending }) => ({ lending: lending && { ...lending, isOver: true } }));
}

export function forgetLending(name: BookName): Promise<void> {
  return setLending(name, undefined);
}
