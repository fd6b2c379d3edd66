import { CURRENCIES } from '@/books/numbers/currency';
import { ONE, type Thousandths } from '@/books/numbers/money';
import { allowedDecimals, readNumber, TWO_WAYS, type NumberStyle } from '@/books/numbers/readNumber';
import type { Cell } from './table';

export type DecimalMark = '.' | ',';

const SIGNS = String.raw`(?:[a-z]{1,2}\s?)?[$€£¥₦₹₵₡₲৳](?:\s?(?:us|ca))?|f?\s?cfa|f|fr|[kut]shs?|rs|r|s/|bs|dh|dt|ar|q|l|${CURRENCIES.join('|')}`;
const CURRENCY = new RegExp(String.raw`^(?:${SIGNS})\.?(?![a-z])|(?:${SIGNS})\.?$`, 'gi');

/** The digits of a cell, without its currency and its sign. */
function bare(cell: string): { digits: string; sign: number } {
  let [digits, sign] = [cell.trim(), 1];
  for (let round = 0; round < 2 && /[^\d.,]/.test(digits); round += 1) {
    const [, inner = digits.replace(/^\+/, ''), after = inner, before = after] =
      /^(?:\((.*)\)|[-−–](.*)|(.*)[-−–])$/.exec(digits) ?? [];
    if (/^[(\-−–]|[-−–]$/.test(digits)) sign = -1;
    digits = before.trim().replace(CURRENCY, '').trim();
  }
  return { digits, sign };
}

/** The decimal mark that a cell's own shape proves. */
function provenMark(digits: string): DecimalMark | undefined {
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks[marks.length - 1];
  if (TWO_WAYS.test(digits)) return undefined;
  return marks.length > 1 && marks.every((mark) => mark === last) ? (last === '.' ? ',' : '.') : last;
}

export function decimalMarkOf(cells: readonly Cell[]): DecimalMark | undefined {
  const marks = new Set(
    [...new Set(cells)].flatMap((cell) =>
      typeof cell === 'string' ? (provenMark(bare(cell).digits) ?? []) : [],
    ),
  );
  return marks.size === 1 ? [...marks][0] : undefined;
}

export interface NumberColumn {
  /** With its sign; NaN if it is no number. */
  read: (cell: Cell) => Thousandths;
  doubt?: { text: string } & Record<DecimalMark, Thousandths>;
}

/** `mark` is what the column, the rest of the file or the user has shown the decimal mark to be. */
export function numberColumn(cells: readonly Cell[], style: NumberStyle, mark?: DecimalMark): NumberColumn {
  const step = 10 ** (3 - allowedDecimals(style));
  function read(cell: Cell, known = mark): Thousandths {
    // A spreadsheet shows a worked-out amount rounded, and that is the amount its user saw.
    if (typeof cell === 'number')
      return Math.sign(cell) * Math.round(Number((Math.abs(cell * ONE) / step).toPrecision(15))) * step;
    // The scientific format drops digits, so it is taken only where it still reaches the currency's last one.
    const [, fraction, power] = /^-?\d[.,](\d+)E([+-]\d+)$/i.exec(cell.trim()) ?? [];
    if (fraction && fraction.length - Number(power) >= style.digits)
      return read(Number(cell.replace(',', '.')));
    const { digits, sign } = bare(cell);
    return sign * readNumber(digits, style, TWO_WAYS.test(digits) ? known : undefined);
  }
  // Where the currency has no cents, an amount such as 2.500 leaves no doubt.
  const settled = mark !== undefined || (style.kind === 'amount' && style.digits === 0);
  const twoWays = settled
    ? undefined
    : cells.find(
        (cell) =>
          typeof cell === 'string' &&
          TWO_WAYS.test(bare(cell).digits) &&
          !Number.isNaN(read(cell, '.') + read(cell, ',')),
      );
  const known = new Map<Cell, Thousandths>();
  return {
    read: (cell) => known.get(cell) ?? (known.set(cell, read(cell)).get(cell) as Thousandths),
    doubt:
      twoWays === undefined
        ? undefined
        : { text: String(twoWays), '.': read(twoWays, '.'), ',': read(twoWays, ',') },
  };
}
