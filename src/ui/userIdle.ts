import { AppState } from 'react-native';

/** Longer than the gaps within one sale. */
const IDLE_MS = 5000;

let lastTap = -Infinity;

export function noteTap(): void {
  lastTap = performance.now();
}

/** Holds work that can wait until the user has paused, or has left the app. */
export async function untilUserIdle(): Promise<void> {
  while (AppState.currentState === 'active' && performance.now() - lastTap < IDLE_MS)
    await new Promise((resume) => setTimeout(resume, 250));
}
