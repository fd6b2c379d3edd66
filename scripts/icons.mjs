// Draws the app's icon, an open notebook on an enamel sign, in every size that the platforms ask for.
import { chromium } from '@playwright/test';
import { chromiumPath } from './programs.mjs';

const COBALT = '#1740A6';
const notebook = (
  ink,
  lines,
) => `<path fill="${ink}" d="M48.6 36c-5-3.6-12.5-4.6-20.6-3.6v32.2c8-1 15.5 0 20.6 3.6zM51.4 36c5-3.6 12.5-4.6 20.6-3.6v32.2c-8-1-15.5 0-20.6 3.6z"/>
  <g fill="none" stroke="${lines}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"><path d="M33 41.5c4 0 7.5.5 11 1.8M33 48.5c4 0 7.5.5 11 1.8M33 55.5c4 0 7.5.5 11 1.8M56 51l4 4 7.5-12"/></g>`;
const mark = notebook('#FFFFFF', COBALT);
const keyline =
  '<rect x="12" y="12" width="76" height="76" rx="13" fill="none" stroke="#D3DEFB" stroke-width="1.8"/>';
const plate = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${COBALT}"/>`;
const larger = `<g transform="translate(50 50) scale(1.25) translate(-50 -50)">${mark}</g>`;

const PICTURES = [
  ['assets/icon.png', 1024, plate(0) + keyline + larger],
  ['assets/adaptive-icon.png', 512, mark],
  ['assets/splash.png', 512, plate(22) + keyline + larger],
  ['public/icon-192.png', 192, plate(22) + keyline + larger],
  ['public/icon-512.png', 512, plate(0) + mark],
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [path, size, drawing] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
