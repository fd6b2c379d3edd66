import { AppState } from 'react-native';

/** Longer than the gaps within one sale. */
const IDLE_MS = 5000;

let lastTap = -Infinity;

export function tappedSince(moment: number): boolean {
  return lastTap > moment;
}

export function noteTap(): void {
  lastTap = performance.now();
}

export function isUserIdle(): boolean {
  return !tappedSince(performance.now() - IDLE_MS);
}

/** Timers stop once the app is left, so leaving ends the wait too. */
function pause(): Promise<void> {
  return new Promise((resume) => {
    function end(): void {
      clearTimeout(timer);
      subscription.remove();
      resume();
    }
    const timer = setTimeout(end, 250);
    const subscription = AppState.addEventListener('change', end);
  });
}

/** Holds work that can wait until the user has paused, or has left the app. */
export async function untilUserIdle(): Promise<void> {
  while (AppState.currentState === 'active' && !isUserIdle()) await pause();
}
