/** The app as a user drives it, in a browser or on a phone. It counts taps, digits aside. */
export abstract class Driver {
  taps = 0;

  /** Opens the app with its clock on this day. */
  abstract open(today?: string): Promise<void>;
  protected abstract press(testId: string): Promise<void>;
  protected abstract pressText(text: string): Promise<void>;
  protected abstract firstCalendarDay(): Promise<string>;
  abstract fill(fields: Record<string, string | number>): Promise<void>;
  abstract shows(figures: Record<string, string | RegExp>): Promise<void>;
  abstract holds(field: string, value: string): Promise<void>;
  abstract sees(text: string): Promise<void>;
  abstract counts(testId: string, count: number): Promise<void>;
  /** Taps, and gives the file that leaves the app. */
  abstract takeFile(testId: string): Promise<Buffer>;
  /** Taps, and picks a file with this content. */
  abstract giveFile(testId: string, content: Buffer | string, name?: string): Promise<void>;
  abstract goOffline(): Promise<void>;

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.press(testId);
    this.taps += testIds.length;
  }

  async tapText(text: string) {
    await this.pressText(text);
    this.taps += 1;
  }

  /** Digits on the app's own keypad. */
  async keys(digits: string) {
    for (const digit of digits) await this.press(`key-${/\d/.test(digit) ? digit : 'decimal'}`);
  }

  async pickDay(field: string, day: string) {
    await this.tap(field);
    for (
      let first = await this.firstCalendarDay();
      first.slice(0, 7) !== day.slice(0, 7);
      first = await this.firstCalendarDay()
    ) {
      await this.press(first > day ? 'calendar-previous' : 'calendar-next');
    }
    await this.tap(`day-${day}`);
  }

  /** Goes through first-run set-up to Home. The currency is the device region's. */
  async setUp({ name = 'Corner Shop', openingCash = 100, today = '2026-03-31', startDate = '' } = {}) {
    await this.open(today);
    await this.fill({ name, 'opening-cash': openingCash });
    if (startDate) await this.pickDay('start-date', startDate);
    await this.tap('save');
    await this.counts('cash-balance', 1);
    this.taps = 0;
  }

  /** Taps Save, and waits until the form has gone. */
  async save(button = 'save') {
    await this.tap(button);
    await this.counts(button, 0);
  }

  async addItem(fields: Record<string, string | number>) {
    await this.tap('tab-inventory', 'add-item');
    await this.fill(fields);
    await this.save();
  }

  /** From Home to a filled sale form. */
  async sell(item: string, fields: Record<string, string | number>) {
    await this.tap('tab-home', 'add-sale', 'add-item');
    await this.tapText(item);
    await this.fill(fields);
  }
}
