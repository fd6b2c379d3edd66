import {
  addDays,
  localDay,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '@/books/calendar/day';
import type { ValidationError } from '@/books/errors';
import { currencyDigits, typedDigits } from '@/books/numbers/currency';
import { decimalsIn, toDecimal, type Thousandths } from '@/books/numbers/money';
import type { NumberStyle } from '@/books/numbers/readNumber';
import spokenCurrencies from './spokenCurrencies.generated.json';
import { translate, type TextKey, type TextValues } from './translate';

const DAY_STYLES = {
  /** 4 Mar 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 4 Mar */
  short: { day: 'numeric', month: 'short' },
  /** Wednesday 4 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  /** March 2026 */
  month: { month: 'long', year: 'numeric' },
  /** Mar 2026 */
  shortMonth: { month: 'short', year: 'numeric' },
  /** March */
  monthName: { month: 'long' },
  /** Mar */
  monthOnly: { month: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Everything that is said or shown in one language, for one region and currency. Its functions can be taken apart from it. */
export class Translator {
  readonly locale: string;
  readonly digits: number;
  readonly decimalMark: string;
  /** The currency as amounts show it, such as F CFA for XOF. */
  readonly symbol: string;
  // Making a formatter is slow on a phone, so each is made once.
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dayFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly plainTexts = new Map<string, string>();

  constructor(
    readonly language: string,
    readonly region: string | null,
    readonly currency: string,
  ) {
    // The language alone does not fix the separators: es writes 1234,50 and es-MX 1,234.50.
    this.locale = region ? `${language}-${region}` : language;
    this.digits = currencyDigits(currency);
    this.decimalMark = this.format(1500, 1, false).includes(',') ? ',' : '.';
    this.symbol = this.money(0)
      .replace(/0([.,]0+)?/, '')
      .trim();
  }

  readonly t = (key: TextKey, values?: TextValues): string =>
    values ? translate(this.language, key, values) : this.plainText(key);

  private plainText(key: string, otherwise?: string): string {
    const text = this.plainTexts.get(key) ?? translate(this.language, key, undefined, otherwise);
    this.plainTexts.set(key, text);
    return text;
  }

  /** `Label: value`, with the space that French puts before a colon. */
  readonly labelled = (label: string, value: string): string => this.t('common.labelled', { label, value });

  /** An amount or a price with its currency. A fraction that is not zero is always shown. */
  readonly money = (value: Thousandths): string => this.format(value, this.moneyDecimals(value), true);

  /** A change in money, with its plus or minus. */
  readonly signed = (value: Thousandths): string =>
    `${['−', '', '+'][Math.sign(value) + 1]}${this.money(Math.abs(value))}`;

  /** An amount for a voice to read: no grouping, no needless decimals, then the currency's name, which Android would put first. */
  readonly spoken = (value: Thousandths): string => {
    const digits = decimalsIn(value) === 0 ? 0 : this.moneyDecimals(value);
    const number = toDecimal(value).toFixed(digits).replace('.', this.decimalMark);
    const names: Partial<Record<string, Record<string, string[]>>> = spokenCurrencies;
    const [one, other] = names[this.language]?.[this.currency] ?? [];
    return `${number} ${(Math.abs(toDecimal(value)) === 1 ? one : other) ?? this.currency}`;
  };

  /** An amount without its currency, for tables and charts. */
  readonly amount = (value: Thousandths): string => this.format(value, this.moneyDecimals(value), false);

  readonly quantity = (value: Thousandths, unit = ''): string =>
    `${this.format(value, decimalsIn(value), false)} ${unit}`.trim();

  /** A plain whole number, such as a count of entries. */
  readonly whole = (value: number): string => this.format(Math.round(value) * 1000, 0, false);

  readonly numberStyle = (kind: NumberStyle['kind']): NumberStyle => ({
    kind,
    digits: this.digits,
    decimalMark: this.decimalMark,
  });

  /** A number as it is put in a field: no grouping, so that it reads back the same. */
  readonly editable = (value: Thousandths, kind: NumberStyle['kind']): string =>
    toDecimal(value)
      .toFixed(kind === 'amount' ? this.moneyDecimals(value) : decimalsIn(value))
      .replace('.', this.decimalMark);

  /** An editable number with its thousands grouped, and its decimals as they were typed. */
  readonly grouped = (editable: string): string =>
    editable.replace(/^\d+/, (whole) => this.whole(Number(whole)));

  readonly day = (day: Day, style: keyof typeof DAY_STYLES = 'medium'): string => {
    const format =
      this.dayFormats.get(style) ??
      new Intl.DateTimeFormat(this.locale, { ...DAY_STYLES[style], timeZone: 'UTC' });
    this.dayFormats.set(style, format);
    return format.format(new Date(`${day}T12:00:00Z`));
  };

  /** A day and the time on the clock. */
  readonly moment = (time: number): string => {
    const at = new Date(time);
    return `${this.day(localDay(at))}, ${at.getHours()}:${String(at.getMinutes()).padStart(2, '0')}`;
  };

  /** A range of days in the fewest words: a day, a month, a year, or its two ends. */
  readonly days = ({ from, to }: DayRange): string => {
    const [year, month] = [from.slice(0, 4), monthOf(from)];
    if (from === to) return this.day(from);
    if (from === `${year}-01-01` && to === `${year}-12-31`) return year;
    if (from === monthRange(month).from && to === monthRange(month).to) return capitalised(this.month(month));
    return `${this.day(from)} – ${this.day(to)}`;
  };

  /** Today, Yesterday, or the date. */
  readonly nearDay = (day: Day, today: Day, style: keyof typeof DAY_STYLES = 'medium'): string => {
    if (day === today) return this.t('common.today');
    return day === addDays(today, -1) ? this.t('common.yesterday') : capitalised(this.day(day, style));
  };

  /** In lower case where the language has it so: `capitalised` makes it a heading. */
  readonly month = (
    month: Month,
    style: 'month' | 'shortMonth' | 'monthName' | 'monthOnly' = 'month',
  ): string => this.day(`${month}-01`, style);

  /** The name of an account or item, or a category's label. A bundled one is shown in this language. */
  readonly nameOf = (thing: { preset?: string | null } & ({ name: string } | { label: string })): string => {
    const own = 'name' in thing ? thing.name : thing.label;
    return (thing.preset && this.plainText(`presets.${thing.preset}`, '')) || own;
  };

  readonly problem = ({ code, details }: ValidationError): string => {
    const values = { ...details };
    if (typeof details.day === 'string') values.day = this.day(details.day);
    if (typeof details.part === 'string')
      values.part = translate(this.language, `problems.file.parts.${details.part}`);
    if (typeof details.amount === 'number') values.amount = this.money(details.amount);
    return translate(this.language, `problems.${code}`, values, this.t('problems.invalid'));
  };

  private moneyDecimals(value: Thousandths): number {
    const needed = decimalsIn(value);
    return needed <= this.digits ? this.digits : Math.max(needed, typedDigits(this.digits));
  }

  private format(value: Thousandths, decimals: number, withCurrency: boolean): string {
    const key = `${decimals}${withCurrency}`;
    const format =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(this.locale, {
        ...(withCurrency && { style: 'currency', currency: this.currency }),
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
    this.numberFormats.set(key, format);
    return format.format(toDecimal(value) + 0);
  }
}
