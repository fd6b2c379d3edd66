import type { outsideFolder as phone } from './folder';

// A browser asks again for a folder at every start, and only after a tap, so nothing automatic can use one.
export const outsideFolder: typeof phone = {
  available: false,
  pick: async () => null,
  write: () => Promise.reject(new Error('A browser keeps no outside folder')),
};
