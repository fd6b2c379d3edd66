type LoadBundle = (path: string) => Promise<void>;

/**
 * Metro puts the code that several screens share in one file, which the page would load before Home. Home
 * needs none of it, so the build takes it out of the page and it is loaded here, with the first screen that is.
 */
export function loadSharedCodeLate(): void {
  const runtime = globalThis as unknown as { __loadBundleAsync: LoadBundle };
  const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  const load = runtime.__loadBundleAsync;
  if (shared)
    runtime.__loadBundleAsync = async (path) => void (await Promise.all([load(shared), load(path)]));
}
