import { CURRENCIES } from '@/books/numbers/currency';
import { ONE, type Thousandths } from '@/books/numbers/money';
import { allowedDecimals, readNumber, TWO_WAYS, type NumberStyle } from '@/books/numbers/readNumber';
import { inSteps, type Pause } from '@/books/steps';
import type { Cell } from './table';

export type DecimalMark = '.' | ',';

const NAMES = String.raw`f?\s?cfa|f|frs?|frw|fbu|fc|francs?|(?:[kut]|ug)?shs?|shillings?|bob|rs|rp|r|s/|bs|gs|dh|dt|ar|mk|q|l|pesos?|sole?s?|euros?|dollars?|naira|cedis?|${CURRENCIES.join('|')}`;
const SIGNS = String.raw`(?:[a-z]{1,3}\s?)?[$€£¥₦₹₵¢₡₲৳](?:\s?(?:us|ca|mxn|cop))?|${NAMES}`;
/** N and K are naira and kwacha before a number only: 5k is five thousand. */
const CURRENCY = new RegExp(String.raw`^(?:${SIGNS}|n|k)\.?(?![a-z])|(?:${SIGNS})\.?$`, 'gi');
const CURRENCY_WORD = new RegExp(`^(?:${NAMES})s?$`, 'i');
/** "No cents", as in 100/=, 30/- and 40,-. The dash is no minus. */
const NO_CENTS = /(\d)\s*(?:\/[=\-–]?|[.,][-–—]{1,2}|=)$/;
const LONGEST = 40;

export function isCurrency(word: string): boolean {
  return CURRENCY_WORD.test(word);
}

/** The digits of a cell, without its currency and its sign. A bank may write CR or DR for the sign. */
function bare(cell: string): { digits: string; sign: number } {
  if (!/[^\d.,]/.test(cell)) return { digits: cell, sign: 1 };
  if (cell.length > LONGEST || !/\d/.test(cell)) return { digits: '', sign: 1 };
  let [digits, sign] = [
    cell.replace(/\s*(cr|dr)\.?$/i, ''),
    /dr\.?$/i.test(cell) && !/idr$/i.test(cell) ? -1 : 1,
  ];
  if (/(idr|scr|xdr)$/i.test(cell)) digits = cell;
  for (let round = 0; round < 2 && /[^\d.,]/.test(digits); round += 1) {
    digits = digits.replace(NO_CENTS, '$1');
    const [, inner = digits.replace(/^\+/, ''), after = inner, before = after] =
      /^(?:\((.*)\)|[-−–](.*)|(.*)[-−–])$/.exec(digits) ?? [];
    if (/^[(\-−–]|[-−–]$/.test(digits)) sign = -1;
    digits = before.trim().replace(CURRENCY, '').trim().replace(NO_CENTS, '$1');
  }
  return { digits, sign };
}

/** A spreadsheet shows a worked-out amount rounded, and that is the amount its user saw. */
function rounded(value: number, style: NumberStyle): Thousandths {
  const step = 10 ** (3 - allowedDecimals(style));
  return Math.sign(value) * Math.round(Number((Math.abs(value * ONE) / step).toPrecision(15))) * step;
}

/** Nobody types four decimals of money, so a formula gave them. */
const WORKED_OUT = /^\d+[.,]\d{4,}$/;

/** In a column of worked-out amounts, one with three decimals is not in thousands. */
export function columnReader(
  cells: Iterable<Cell>,
  style: NumberStyle,
  mark?: DecimalMark,
): (cell: Cell) => Thousandths {
  const workedOut = [...cells].some((cell) => WORKED_OUT.test(String(cell)));
  return (cell) => {
    const isDecimal =
      workedOut && typeof cell === 'string' && /^-?\d+[.,]\d{3}$/.test(cell) && cell.includes(mark ?? '.');
    return numberIn(isDecimal ? `${cell}0` : cell, style, mark);
  };
}

/** With its sign; NaN if it is no number. `mark` is what the file or the user has shown the decimal mark to be. */
export function numberIn(cell: Cell, style: NumberStyle, mark?: DecimalMark): Thousandths {
  if (typeof cell === 'number') return rounded(cell, style);
  // The scientific format drops digits, so it is taken only where it still reaches the currency's last one.
  const [, fraction, power] = /^-?\d[.,](\d+)E([+-]\d+)$/i.exec(cell) ?? [];
  if (fraction && fraction.length - Number(power) >= style.digits)
    return rounded(Number(cell.replace(',', '.')), style);
  const { digits, sign } = bare(cell);
  if (WORKED_OUT.test(digits)) return rounded(sign * Number(digits.replace(',', '.')), style);
  return sign * readNumber(digits, style, TWO_WAYS.test(digits) ? mark : undefined);
}

/** A quantity without its unit, as in "2 kg" or "x3". */
export function withoutUnit(cell: Cell): Cell {
  return typeof cell === 'string'
    ? (/^[x×]?\s*(-?\d[\d.,]*)\s*[a-zà-ÿ]\D*$|^[x×]\s*(\d+)$/i.exec(cell)?.slice(1).join('') ?? cell)
    : cell;
}

/** Good enough to tell what a column holds, before its decimal mark is settled. */
export function roughNumber(cell: Cell | undefined): Thousandths {
  const read = (kind: NumberStyle['kind']): Thousandths =>
    numberIn(cell ?? '', { kind, digits: 2, decimalMark: '.' });
  const amount = read('amount');
  return Number.isNaN(amount) ? read('measure') : amount;
}

/** The dash that accountants write for nothing, perhaps beside a currency. */
export function isDash(cell: Cell): boolean {
  return typeof cell === 'string' && /^(?:[$€£]\s*)?(?:[-–—]+|nil|n\/a)(?:\s*[$€£])?$/i.test(cell);
}

/** The decimal mark that a cell's own shape proves. */
function provenMark(digits: string): DecimalMark | undefined {
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks[marks.length - 1];
  if (TWO_WAYS.test(digits) || /[^\d.,\s'’]/.test(digits)) return undefined;
  return marks.length > 1 && marks.every((mark) => mark === last) ? (last === '.' ? ',' : '.') : last;
}

/** A number such as 2.500, and what it is with each decimal mark. */
export type NumberDoubt = { text: string } & Record<DecimalMark, Thousandths>;

export interface Marks {
  /** Those that some cell proves. */
  marks: Set<DecimalMark>;
  doubt?: NumberDoubt;
  /** Several amounts such as 1,000 and 2,500, and none with cents, are thousands. */
  likely?: DecimalMark;
}

export async function marksIn(cells: Iterable<Cell>, style: NumberStyle, pause: Pause): Promise<Marks> {
  const found: Marks = { marks: new Set() };
  // Where the currency has no cents, an amount such as 2.500 leaves no doubt.
  const settled = style.kind === 'amount' && style.digits === 0;
  await inSteps([...cells], pause, (cell) => {
    if (typeof cell !== 'string') return;
    const { digits } = bare(cell);
    const proven = provenMark(digits);
    if (proven) found.marks.add(proven);
    if (found.likely || settled || !TWO_WAYS.test(digits)) return;
    const [point, comma] = [numberIn(cell, style, '.'), numberIn(cell, style, ',')];
    const isMoney = style.kind === 'amount' && style.digits < 3;
    if (isMoney && (found.doubt || Number.isNaN(point + comma)))
      found.likely = digits.includes(',') ? '.' : ',';
    if (!Number.isNaN(point + comma)) found.doubt ??= { text: cell, '.': point, ',': comma };
  });
  return found;
}
