/** Safari has no idle callback, and a hidden tab slows its timers to one a second. A message has neither fault. */
export function yieldToUi(): Promise<void> {
  return new Promise((resume) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resume();
    };
    port2.postMessage(null);
  });
}
