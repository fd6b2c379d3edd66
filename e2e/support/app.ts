import { expect, type Page } from '@playwright/test';

/** The app as a user drives it. It counts taps, digits aside. */
export class App {
  taps = 0;

  constructor(readonly page: Page) {}

  /** What is on show: the screens behind the front one stay in the page, hidden. */
  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) {
      await this.id(testId).click();
      this.taps += 1;
    }
  }

  async tapText(text: string) {
    await this.page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
    this.taps += 1;
  }

  async fill(fields: Record<string, string | number>) {
    for (const [testId, value] of Object.entries(fields)) await this.id(testId).fill(String(value));
  }

  /** Digits on the app's own keypad. */
  async keys(digits: string) {
    for (const digit of digits) await this.id(`key-${/\d/.test(digit) ? digit : 'decimal'}`).click();
  }

  async shows(figures: Record<string, string | RegExp>) {
    for (const [testId, text] of Object.entries(figures)) await expect(this.id(testId)).toHaveText(text);
  }

  /** Opens the app with its clock on this day. */
  async open(today = '2026-03-31') {
    await this.page.clock.setSystemTime(new Date(`${today}T12:00:00`));
    await this.page.goto('/');
  }

  async pickDay(field: string, day: string) {
    await this.tap(field);
    await this.id('calendar').waitFor();
    const days = this.page.getByTestId(/^day-\d/);
    while ((await this.id(`day-${day}`).count()) === 0) {
      const first = await days.first().getAttribute('data-testid');
      await this.id(first! > `day-${day}` ? 'calendar-previous' : 'calendar-next').click();
    }
    await this.tap(`day-${day}`);
  }

  /** Goes through first-run set-up to Home. The currency is the browser region's. */
  async setUp({ name = 'Corner Shop', openingCash = 100, today = '2026-03-31', startDate = '' } = {}) {
    await this.open(today);
    await this.fill({ name, 'opening-cash': openingCash });
    if (startDate) await this.pickDay('start-date', startDate);
    await this.tap('save');
    await this.id('cash-balance').waitFor();
    this.taps = 0;
  }
}
