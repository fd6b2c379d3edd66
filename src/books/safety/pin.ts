export const PIN_LENGTH = 4;
export const CODE_LENGTH = 12;

const FREE_TRIES = 4;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 3600;

/** How long the user must wait after so many wrong tries in a row. */
export function waitAfter(wrongTries: number): number {
  return wrongTries <= FREE_TRIES
    ? 0
    : Math.min(LONGEST_WAIT_SECONDS, FIRST_WAIT_SECONDS * 2 ** (wrongTries - FREE_TRIES - 1));
}
