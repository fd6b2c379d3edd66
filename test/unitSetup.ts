import { timeoutManager } from '@tanstack/react-query';

// A cache's clean-up timer must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

globalThis.requestIdleCallback = setImmediate;
