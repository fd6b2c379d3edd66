import { useEffect, useRef } from 'react';
import type { ScannerProps } from './Scanner';

const MIN_LENGTH = 3;
/** The longest pause within a code. In a field for a number, only its speed tells a scanner from a person. */
const [PAUSE_MS, PAUSE_IN_FIELD_MS] = [1000, 50];

/** In a browser the focus is on whatever was last tapped, which the scanner's Enter would tap again. */
export function Scanner({ onStart, onCode }: ScannerProps): null {
  const typed = useRef({ code: '', at: 0 });
  useEffect(() => {
    function listen(event: KeyboardEvent): void {
      const field = event.target instanceof HTMLInputElement ? event.target : null;
      if (document.querySelector('[aria-modal=true]') || (field && field.inputMode !== 'none')) return;
      const goesOn = event.timeStamp - typed.current.at < (field ? PAUSE_IN_FIELD_MS : PAUSE_MS);
      const code = goesOn ? typed.current.code : '';
      if (event.key.length === 1) {
        if (code === '') onStart();
        typed.current = { code: code + event.key, at: event.timeStamp };
      } else if (event.key !== 'Shift') {
        typed.current = { code: '', at: 0 };
        if (event.key !== 'Enter' || code.trim().length < MIN_LENGTH) return;
        event.preventDefault();
        event.stopPropagation();
        field?.blur();
        onCode(code);
      }
    }
    document.addEventListener('keydown', listen, true);
    return () => document.removeEventListener('keydown', listen, true);
  }, [onStart, onCode]);
  return null;
}
