// Stands in for the phone around the app: whether the app is in front, the timers that stop when it is not, and Back.
import { AppState, BackHandler } from 'react-native';

const { setTimeout: realTimeout } = globalThis;
const stateListeners = new Set<(state: string) => void>();
const backHandlers: (() => boolean)[] = [];
let inBackground = false;
const heldTimers: (() => void)[] = [];

AppState.addEventListener = (event, listener) => {
  if (event === 'change') stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};
BackHandler.addEventListener = (_event, handler) => {
  backHandlers.push(handler);
  return { remove: () => backHandlers.splice(backHandlers.indexOf(handler) >>> 0, 1) };
};
globalThis.setTimeout = (callback, delay, ...values) =>
  realTimeout(() => (inBackground ? heldTimers.push(() => callback(...values)) : callback(...values)), delay);

export const system = {
  become(state: string) {
    AppState.currentState = state;
    inBackground = state === 'background';
    for (const listener of [...stateListeners]) listener(state);
    if (state === 'active') for (const timer of heldTimers.splice(0)) timer();
  },
  pressBack: () => [...backHandlers].reverse().some((handler) => handler()),
  /** The test's own waits go on in the background. */
  wait: (ms: number) => new Promise((resume) => realTimeout(resume, ms)),
  async until(isDone: () => boolean) {
    for (let turns = 0; !isDone() && turns < 1500; turns += 1) await system.wait(20);
    expect(isDone()).toBe(true);
  },
};
