import type { preferences as phone } from './preferences';

// SQLite in a browser has only six files to give, so these stay out of it.
export const preferences: typeof phone = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
