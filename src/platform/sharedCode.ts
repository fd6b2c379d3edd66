/** A phone has all its code in one bundle. */
export function loadSharedCodeLate(): void {
  return undefined;
}
