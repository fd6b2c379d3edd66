import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { App } from './app';
import { expect, test } from './test';

const WAYS = [
  { name: 'en-light', use: { locale: 'en-US' }, textSize: 100 },
  { name: 'es-dark-keyboard', use: { locale: 'es-CO', colorScheme: 'dark' }, textSize: 100 },
  { name: 'fr-large', use: { locale: 'fr-SN', viewport: { width: 320, height: 568 } }, textSize: 200 },
] as const;

/** Only for pictures: French at the usual size. */
const PICTURED = { name: 'fr-light', use: { locale: 'fr-SN' }, textSize: 100 } as const;

/** Text that is cut or runs off the screen, a number broken over two lines, and controls that are too small or out of reach. */
function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const front = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
    const faults: string[] = [];
    const scrolls = (element: Element | null, axis: 'overflowX' | 'overflowY'): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
    const label = (element: Element) =>
      element.getAttribute('data-testid') ?? element.textContent?.slice(0, 40);
    const onShow = (element: Element) =>
      element.checkVisibility({ opacityProperty: true }) && element.getBoundingClientRect().bottom > -5000;

    for (const element of [...front.querySelectorAll('div, span, h1, h2, input, text')].filter(onShow)) {
      const words = [...element.childNodes].filter(
        (node) => node instanceof Text && node.data.trim(),
      ) as Text[];
      if (words.length === 0 && !(element instanceof HTMLInputElement && /^[\d\s.,]+$/.test(element.value)))
        continue;
      const box = element.getBoundingClientRect();
      if (
        element instanceof HTMLElement &&
        element.scrollWidth > element.clientWidth + 1 &&
        element.clientWidth > 0
      )
        faults.push(`cut: ${label(element)}`);
      if ((box.right > innerWidth + 1 || box.left < -1) && !scrolls(element, 'overflowX'))
        faults.push(`off the side: ${label(element)}`);
      for (const node of words) {
        const whole = new Range();
        whole.selectNode(node);
        if (
          getComputedStyle(element).textOverflow === 'ellipsis' &&
          whole.getBoundingClientRect().width > box.width + 0.05
        )
          faults.push(`shortened: ${node.data}`);
        for (const number of node.data.matchAll(/\d(?:[\d.,\u202f\u00a0]*\d)?/g)) {
          const range = new Range();
          range.setStart(node, number.index);
          range.setEnd(node, number.index + number[0].length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
            faults.push(`broken number: ${node.data}`);
        }
      }
    }
    const ruler = new OffscreenCanvas(1, 1).getContext('2d')!;
    for (const field of [...front.querySelectorAll<HTMLInputElement>('input[placeholder]')].filter(onShow)) {
      const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
      ruler.font = `${fontSize} ${fontFamily}`;
      const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      if (ruler.measureText(field.placeholder).width > room + 1) faults.push(`cut: ${field.placeholder}`);
    }
    for (const control of [
      ...front.querySelectorAll('button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]'),
    ].filter(onShow)) {
      const box = control.getBoundingClientRect();
      if (box.height < 47.5 || box.width < 40) faults.push(`small target: ${label(control)}`);
      if (box.bottom > innerHeight + 1 && !scrolls(control, 'overflowY'))
        faults.push(`out of reach: ${label(control)}`);
    }
    return faults;
  });
}

/**
 * Walks through screens by test id, in each way of seeing the app, and checks every stop for access and layout
 * once its `ready` element is on show.
 * With PICTURES set to a folder, it also saves each stop there as `<way>-<stop>.png`.
 */
export function tour(
  title: string,
  walk: (app: App, stop: (name: string, ready: string) => Promise<void>) => Promise<void>,
) {
  for (const way of process.env.PICTURES ? [...WAYS, PICTURED] : WAYS) {
    test.describe(() => {
      test.use(way.use);
      test(`${title}, ${way.name}`, async ({ app, page }) => {
        test.slow();
        app.byKeyboard = way.name.endsWith('keyboard');
        await page.addInitScript((size) => {
          addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = `${size}%`));
        }, way.textSize);
        await walk(app, async (name, ready) => {
          await app.id(ready).first().waitFor();
          await expect
            .configure({ soft: true, timeout: 3000 })
            .poll(() => layoutFaults(page), name)
            .toEqual([]);
          if (way.textSize === 100 && way !== PICTURED) {
            const { violations } = await new AxeBuilder({ page })
              .setLegacyMode()
              .options({ resultTypes: ['violations'] })
              .analyze();
            expect
              .soft(
                violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
                name,
              )
              .toEqual([]);
          }
          if (process.env.PICTURES)
            await page.screenshot({ path: `${process.env.PICTURES}/${way.name}-${name}.png` });
        });
      });
    });
  }
}
