import { expect, test as base } from '@playwright/test';
import { App } from './app';

/** Every test fails on a request that leaves the app's origin, and on an error in the page. */
export const test = base.extend<{ app: App; guard: void }>({
  guard: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`request to ${url.href}`);
      });
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, use) => use(new App(page)),
});

export { expect };
