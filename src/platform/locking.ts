/** Android keeps a connection open when the JavaScript reloads, and an exclusive lock would stay with it. */
export const LOCKING_MODE: string = 'NORMAL';
