/** Lets the screen draw between the parts of a long job. */
export function breathe(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, 0));
}
