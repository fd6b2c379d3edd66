import formats from './format.json';

/** The number of the way that records are stored: in the database, in its undo log and in a backup. */
export const FORMAT: number = formats.current;
