import { typedDigits } from './currency';
import type { Thousandths } from './money';

export interface NumberStyle {
  /** A `measure` is a quantity or a unit price. */
  kind: 'amount' | 'measure';
  /** The currency's everyday digits. */
  digits: number;
  /** The user's own decimal mark. */
  decimalMark: string;
}

/** Plain, no-break, figure, thin and narrow spaces, and both apostrophes. */
const GAPS = /[\s\u00a0\u2007\u2009\u202f'’]+/g;
/** Threes, or the twos and a last three of South Asia. */
const GROUPED = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;
/** Such as 1,234, whose mark may group thousands or start the decimals. */
export const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function allowedDecimals({ kind, digits }: Pick<NumberStyle, 'kind' | 'digits'>): number {
  return kind === 'measure' ? 3 : typedDigits(digits);
}

function decimalMarkIn(text: string, style: NumberStyle): string | undefined {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1];
  if (marks.length > 1) return marks.every((mark) => mark === last) ? undefined : last;
  if (!TWO_WAYS.test(text)) return last;
  const isDecimal = style.kind === 'amount' ? style.digits === 3 : last === style.decimalMark;
  return isDecimal ? last : undefined;
}

/**
 * Reads a typed number that has no sign, or gives NaN where that would take a guess.
 * A file whose column has settled its decimal mark passes it as `knownMark`.
 */
export function readNumber(typed: string, style: NumberStyle, knownMark?: string): Thousandths {
  const text = typed.replace(GAPS, ' ').trim();
  const mark = knownMark ?? decimalMarkIn(text, style);
  const [grouped = '', fraction = '', ...rest] = mark ? text.split(mark) : [text];
  const whole = grouped.replace(/[.,]/g, ' ');
  const decimals = fraction.replace(/0+$/, '');
  const readable = rest.length === 0 && /\d/.test(text) && GROUPED.test(whole) && /^\d*$/.test(fraction);
  if (!readable || decimals.length > allowedDecimals(style)) return NaN;
  return Number(whole.replace(/ /g, '') + decimals.padEnd(3, '0'));
}
