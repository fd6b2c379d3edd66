/** How a text that only goes to a file is taken from SQLite. As bytes, it is not decoded and encoded again. */
export const LONG_TEXT: string = 'blob';
