type LoadBundle = (path: string) => Promise<void>;

let loadShared = async (): Promise<void> => undefined;

/**
 * Metro puts the code that several screens share in one file, which the page would load before Home. Home
 * needs none of it, so the build takes it out of the page and it is loaded here, with the first screen that is.
 */
export function loadSharedCodeLate(): void {
  const runtime = globalThis as unknown as { __loadBundleAsync: LoadBundle };
  const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  const load = runtime.__loadBundleAsync;
  if (!shared) return;
  loadShared = () => load(shared);
  runtime.__loadBundleAsync = async (path) => void (await Promise.all([loadShared(), load(path)]));
}

/** A module that lies wholly in the shared file has none of its own to load. Start-up code imports it through this. */
export async function withSharedCode<Module>(load: () => Promise<Module>): Promise<Module> {
  await loadShared();
  return load();
}
