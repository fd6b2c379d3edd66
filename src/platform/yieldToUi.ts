/** Lets the screen draw between the parts of a long job. A timer would stop when the screen goes off; this does not. */
export function yieldToUi(): Promise<void> {
  return new Promise((resume) => requestIdleCallback(() => resume()));
}
