/** In a browser, expo-sqlite copies all of SQLite's memory along with each blob. */
export const LONG_TEXT: string = 'text';
