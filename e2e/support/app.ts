import { expect, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { Driver } from '../../test/driver';

function middleIsOnShow(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

export class App extends Driver {
  /** Works every control with Tab and Enter, in place of the mouse. */
  byKeyboard = false;
  /** A control that has to be scrolled to then counts as one more tap. */
  countsScrolls = false;

  constructor(readonly page: Page) {
    super();
  }

  /** What is on show: the screens behind the front one stay in the page, hidden. */
  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async open(today = '2026-03-31') {
    await this.page.clock.setSystemTime(new Date(`${today}T12:00:00`));
    await this.page.goto('/');
  }

  /** A list makes its rows only as they come near, so this scrolls until the wanted one is there. */
  async reach(testId: string) {
    const { width, height } = this.page.viewportSize()!;
    await expect(async () => {
      if ((await this.id(testId).count()) > 0) return;
      await this.page.mouse.move(width / 2, height / 2);
      await this.page.mouse.wheel(0, 400);
      throw new Error(`No ${testId}`);
    }).toPass({ intervals: [400, 100], timeout: 20_000 });
  }

  /** A sheet comes last in the page, so its control is the one that is tapped. */
  protected async press(testId: string) {
    await this.id(testId).first().waitFor();
    const inSheet = this.page.getByRole('dialog').getByTestId(testId);
    const target = (await inSheet.count()) > 0 ? inSheet.last() : this.id(testId).first();
    if (this.countsScrolls && !(await target.evaluate(middleIsOnShow))) this.taps += 1;
    await (this.byKeyboard ? this.tabAndEnter(target) : target.click());
  }

  /** Fails unless the Tab key comes back to the control from its neighbour. */
  private async tabAndEnter(target: Locator) {
    const control = target.locator(
      'xpath=ancestor-or-self::*[self::button or self::input or @tabindex="0"][1]',
    );
    const keys = ['Shift+Tab', 'Tab'];
    await expect(async () => {
      await control.focus();
      // The first and last controls of a sheet have a neighbour on one side only.
      for (const key of keys.reverse()) await this.page.keyboard.press(key);
      await expect(control).toBeFocused({ timeout: 200 });
    }).toPass({ timeout: 10_000 });
    await this.page.keyboard.press('Enter');
  }

  protected async pressText(text: string) {
    const where =
      (await this.page.getByRole('dialog').count()) > 0 ? this.page.getByRole('dialog').last() : this.page;
    await where.getByText(text, { exact: true }).filter({ visible: true }).last().click();
  }

  protected async firstCalendarDay() {
    return (await this.page
      .getByTestId(/^day-\d/)
      .first()
      .getAttribute('data-testid'))!.slice(4);
  }

  /** The selling screen may open on its shelf, where a tap on the amount brings the keys. */
  async keys(digits: string) {
    await this.id('key-1').or(this.id('shelf')).first().waitFor();
    if ((await this.id('key-1').count()) === 0)
      await (this.byKeyboard ? this.id('amount').focus() : this.tap('amount'));
    if (!this.byKeyboard) return super.keys(digits);
    // Tabbing to a neighbour and back would pass through the quantity, and aim the keys at that.
    for (const digit of digits) await this.id(`key-${digit}`).press('Enter');
  }

  /** Types as a keyboard does. A form starts to follow its values just after it is drawn, sooner than a person can type. */
  async type(text: string) {
    await this.page.evaluate(() => new Promise((resume) => requestIdleCallback(resume)));
    await this.page.keyboard.type(text);
  }

  async fill(fields: Record<string, string | number>) {
    for (const [testId, value] of Object.entries(fields)) await this.id(testId).last().fill(String(value));
  }

  async shows(figures: Record<string, string | RegExp>) {
    for (const [testId, text] of Object.entries(figures))
      await expect(this.id(testId).first()).toHaveText(text);
  }

  async holds(field: string, value: string) {
    await expect(this.id(field)).toHaveValue(value);
  }

  async sees(text: string) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async counts(testId: string, count: number) {
    await expect(this.id(testId)).toHaveCount(count);
  }

  async takeFile(testId: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testId)]);
    return readFileSync(await download.path());
  }

  async giveFile(testId: string, content: Buffer | string, name = 'file.bin') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(testId)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Waits until the browser holds the whole app, then cuts the network and starts it again. */
  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
    await this.page.reload();
  }

  async restore(backup: Buffer | string = sample('backup.json'), today?: string) {
    await this.open(today);
    await this.giveFile('restore-backup', backup);
    await this.tap('confirm');
    await this.counts('cash-balance', 1);
    await this.tap('close-notice');
    this.taps = 0;
  }

  /** The sample backup, in the browser's language. */
  async restoreInOwnLanguage(today?: string) {
    const language = await this.page.evaluate(() => navigator.language.slice(0, 2));
    const backup = String(sample('backup.json')).replace('"en"', `"${language}"`);
    await this.restore(backup, today);
    return backup;
  }

  async practise(today = '2026-03-20') {
    await this.open(today);
    await this.tap('open-practice');
    await this.counts('cash-balance', 1);
    this.taps = 0;
  }

  /** Taps, and gives the document that goes to the printer. With PICTURES set, it also saves it there as a PDF. */
  async printed(name: string) {
    await this.page.evaluate(() => document.getElementById('printed')?.remove());
    await this.tap('print');
    const html = (await this.page.locator('#printed').getAttribute('srcdoc'))!;
    const paper = await this.page.context().newPage();
    await paper.setContent(html);
    const pdf = await paper.pdf({
      format: 'A4',
      path: process.env.PICTURES && `${process.env.PICTURES}/${name}.pdf`,
    });
    const text = await paper.locator('body').innerText();
    await paper.close();
    return { text, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length };
  }

  /** Taps, and gives the text that a browser with no share sheet copies. */
  async shared() {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.tap('share');
    await this.shows({ notice: /^Copi/ });
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}

export function sample(name: string) {
  return readFileSync(`test/samples/${name}`);
}
