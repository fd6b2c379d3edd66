import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap. */
const SETTLING_MS = 500;

/** False for a screen's first moment, in which a tap on its main button was meant for the screen before it. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
