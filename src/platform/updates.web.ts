/**
 * Keeps the app for offline use. A newer build downloads in the background and waits: it takes over at the
 * next start, before any screen is shown, so never in the middle of a form.
 */
export async function takeUpdate(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  // A tab that holds the books may be in a form, and would lose its files to the new build.
  const alone = !(await navigator.locks.query()).held?.length;
  if (waiting && alone) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
    return new Promise(() => undefined);
  }
  void serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => undefined);
}
