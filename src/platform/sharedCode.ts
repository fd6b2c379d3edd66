/** A phone has all its code in one bundle. */
export function loadSharedCodeLate(): void {
  return undefined;
}

export function withSharedCode<Module>(load: () => Promise<Module>): Promise<Module> {
  return load();
}
