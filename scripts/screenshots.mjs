// Makes the pictures of the README and the user guide, from the practice book.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromium } from '@playwright/test';
import { chromiumPath, needChromium } from './programs.mjs';

const PORT = 4752;
const LOCALES = { en: 'en-KE', fr: 'fr-SN', es: 'es-CO' };
/** Each picture: what is tapped to get there, and what must then be on show. */
const PICTURES = {
  home: [['open-practice'], 'tile-bread'],
  sale: [['tile-bread', 'tile-bread'], 'amount'],
  accounting: [['save', 'close-notice', 'tab-accounting'], 'entry'],
  debts: [['tab-home', 'owed-to-me'], 'debt'],
  evening: [['back', 'close-day'], 'takings-cash'],
  story: [['back', 'month-profit'], 'line'],
  inventory: [['back', 'tab-inventory'], 'item-bread'],
  plan: [['tab-plan'], 'planned-income'],
  settings: [['tab-settings'], 'export-backup'],
};

needChromium();
const server = spawn(process.execPath, ['bin/cli.mjs', '--port', PORT], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
await once(server.stdout, 'data');
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  for (const [language, locale] of Object.entries(LOCALES)) {
    const page = await browser.newPage({ locale, viewport: { width: 360, height: 568 } });
    const onShow = (testId) => page.getByTestId(testId).filter({ visible: true }).first();
    await page.clock.setSystemTime(new Date('2026-03-27T12:00:00'));
    await page.goto(`http://127.0.0.1:${PORT}/`);
    for (const [name, [taps, ready]] of Object.entries(PICTURES)) {
      for (const testId of taps) await onShow(testId).click();
      await onShow(ready).waitFor();
      await page.waitForTimeout(400);
      await page.screenshot({ path: `docs/pictures/${language}/${name}.png` });
    }
  }
} finally {
  await browser.close();
  server.kill();
}
