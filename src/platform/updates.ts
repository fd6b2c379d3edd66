/** A phone is updated by installing the new app over the old one. */
export async function takeUpdate(): Promise<void> {
  return undefined;
}
