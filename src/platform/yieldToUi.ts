/** Lets the screen draw between the parts of a long job. */
export function yieldToUi(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, 0));
}
