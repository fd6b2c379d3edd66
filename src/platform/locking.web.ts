/** A browser has no shared memory for the write-ahead log, so the one connection holds the file alone. */
export const LOCKING_MODE: string = 'EXCLUSIVE';
