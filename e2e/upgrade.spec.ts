import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from './support/test';

const kept = JSON.parse(String(gunzipSync(readFileSync('test/format1/browser.json.gz'))));

/** Gives the browser the storage that the release of format 1 left, then starts the app. */
async function openOldBook({ app, page }) {
  await page.goto('/manifest.json');
  await page.evaluate(async ({ files, localStorage: preferences }) => {
    for (const [path, content] of Object.entries<string>(files)) {
      const [folder, name] = path.split('/');
      const directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(folder, { create: true });
      const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
      await file.write(Uint8Array.from(atob(content), (character) => character.charCodeAt(0)));
      await file.close();
    }
    Object.assign(localStorage, preferences);
  }, kept);
  await app.open(kept.today);
}

/** Loans stood on Home then, and are now under More. */
async function showsHome(app) {
  const { loans, ...home } = kept.figures.home;
  await app.shows(home);
  await app.tap('open-more');
  await app.shows({ loans });
  await app.tap('back');
}

test('a book that format 1 kept in a browser opens behind its PIN, with the same figures', async ({
  app,
  page,
}) => {
  await openOldBook({ app, page });
  await app.fill({ pin: kept.pin });
  await showsHome(app);
  await app.tap('open-reports', 'report-worth');
  // Format 1 showed these without the estimate of its unnamed goods, as `format1.test.ts` sets out.
  expect(kept.figures.worth).toEqual({ worth: '$2,437.20', 'brought-in': '$2,241.17' });
  await app.shows({ worth: '$2,308.11', 'brought-in': '$2,239.18' });
  await app.sees('The business is worth (estimate)');

  await page.reload();
  await app.fill({ pin: kept.pin });
  await app.tap('tab-inventory');
  await app.shows(kept.figures.inventory);
  await app.tap('tab-settings', 'open-deleted', 'bring-back', 'back', 'tab-home');
  await app.shows({ 'cash-balance': '$2,515.17' });
});

for (const [place, which] of ['made before the upgrade', 'that format 1 made'].entries())
  test(`its recovery code works, and the copy ${which} restores`, async ({ app, page }) => {
    await openOldBook({ app, page });
    await app.tap('forgot-pin');
    await app.fill({ pin: kept.recoveryCode });
    await app.tap('no-pin', 'add-sale');
    await app.fill({ amount: 17 });
    await app.save();
    await app.tap('tab-settings', 'open-copies');
    await expect(app.id('copy')).toHaveCount(3);
    await app
      .id('copy')
      .nth(place + 1)
      .click();
    await app.tap('confirm');
    await app.shows({ notice: 'Your books are restored' });
    await page.reload();
    await showsHome(app);
  });
