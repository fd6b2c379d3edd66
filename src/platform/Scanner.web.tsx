import { useEffect, useRef } from 'react';
import type { ScannerProps } from './Scanner';

/** The shortest code. In a field for a number it is the shortest printed barcode, and anything shorter is an amount. */
const [MIN_LENGTH, MIN_IN_FIELD] = [3, 8];
/** The longest pause within a code. */
const PAUSE_MS = 1000;

/** In a browser the focus is on whatever was last tapped, which the scanner's Enter would tap again. */
export function Scanner({ onStart, onCode }: ScannerProps): null {
  const typed = useRef({ code: '', at: 0 });
  useEffect(() => {
    function listen(event: KeyboardEvent): void {
      const field = event.target instanceof HTMLInputElement ? event.target : null;
      if (document.querySelector('[aria-modal=true]') || (field && field.inputMode !== 'none')) return;
      const goesOn = event.timeStamp - typed.current.at < PAUSE_MS;
      const code = goesOn ? typed.current.code : '';
      if (event.key.length === 1) {
        if (code === '') onStart();
        typed.current = { code: code + event.key, at: event.timeStamp };
      } else if (event.key !== 'Shift') {
        typed.current = { code: '', at: 0 };
        if (event.key !== 'Enter' || code.trim().length < (field ? MIN_IN_FIELD : MIN_LENGTH)) return;
        event.preventDefault();
        event.stopPropagation();
        onCode(code, field !== null);
      }
    }
    document.addEventListener('keydown', listen, true);
    return () => document.removeEventListener('keydown', listen, true);
  }, [onStart, onCode]);
  return null;
}
