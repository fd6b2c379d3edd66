import { useState } from 'react';
import type { Key } from '@/books/numbers/keypad';
import type { PadTarget } from './PadInput';

export interface Pad {
  /** The name of the field that the keys write to. */
  active: string;
  choose: (name: string) => void;
  press: (key: Key) => void;
  /** The props of a `PadInput`. */
  aim: (name: string) => { active: boolean; onActivate: () => void; ref: Attach | null };
}

type Attach = (target: PadTarget | null) => void;

function wire(): { attach: Attach; press: Pad['press'] } {
  let current: PadTarget | null = null;
  return { attach: (target) => void (current = target), press: (key) => current?.press(key) };
}

/** Joins one keypad to the fields that are on show. When the chosen one has gone, the keys write to the first. */
export function usePad(names: readonly [string, ...string[]], first?: string): Pad {
  const [chosen, choose] = useState(first);
  const [{ attach, press }] = useState(wire);
  const active = names.find((name) => name === chosen) ?? names[0];
  return {
    active,
    choose,
    press,
    aim: (name) => ({
      active: name === active,
      onActivate: () => choose(name),
      ref: name === active ? attach : null,
    }),
  };
}
