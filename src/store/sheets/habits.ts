import { sum } from '@/books/numbers/money';
import { isIncome, isOutflow, TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { inSteps, type Pause } from '@/books/steps';
import { shortened, type TableCells } from '@/files/sheets/cells';
import { wayOf, wayOfColumn } from '@/files/sheets/columns';
import { sensesOf } from '@/files/sheets/headers';
import type { Line } from '@/files/sheets/lines';
import type { Row } from '@/files/sheets/table';
import { natureIn, paymentIn, topicsIn, typeIn, type TypeWord } from '@/files/sheets/words';
import { typeFor, type Categories } from './categories';

/** How a table as a whole is kept, which tells how to read a row that could be read in two ways. */
export interface Habits {
  /** What each different cell of the Type column says. */
  typeWords: (TypeWord | undefined)[];
  /** For each column, the sign that most of its costs are written with; 0 if neither has more. */
  costSigns: number[];
  /** In the Amount column, the sign gives the direction. */
  signed: boolean;
  /** Some texts speak of sales and others of costs, so they can be trusted to tell one from the other. */
  textsTell: boolean;
  /** What a row probably is when nothing in it says so. */
  plainType: TransactionType;
  /** For each column, the category that its header names, such as Rent. */
  headerLabels: string[];
}

const SAMPLE = 500;

/** 0 for a word that gives no direction. */
export function wayOfWord(word: TypeWord | undefined = 'payment'): number {
  return word === 'in' || isIncome(word) ? 1 : word === 'out' || isOutflow(word) ? -1 : 0;
}

function headerLabelsOf({ table: { columns, layout } }: TableCells): string[] {
  return columns.map((column, place) => {
    const header = layout.headers[place] ?? '';
    const sense = sensesOf(header, 'transactions')[0]?.value ?? 'topic';
    // The only column of its direction is not told from others by its header, whatever that says.
    const isOneOfSeveral = columns.filter((other) => wayOfColumn(other) === wayOfColumn(column)).length > 1;
    const names = (isOneOfSeveral || topicsIn(header).length > 0) && (sense === 'topic' || sense === 'other');
    return wayOfColumn(column) !== 0 && names && !paymentIn(header) ? shortened(header, 40) : '';
  });
}

/** What is gathered from all the lines of a table that have figures and no label. */
interface Survey {
  sample: Line[];
  /** A figure whose column gives no direction is below zero. */
  someBelowZero: boolean;
}

async function survey(lines: readonly Line[], pause: Pause): Promise<Survey> {
  const plain: Line[] = [];
  let someBelowZero = false;
  await inSteps(lines, pause, (line) => {
    if (line.label || line.figures.length === 0) return;
    plain.push(line);
    someBelowZero ||= line.figures.some(({ amount, way }) => way === 0 && amount < 0);
  });
  const every = Math.ceil(plain.length / SAMPLE);
  return { sample: plain.filter((_, place) => place % every === 0), someBelowZero };
}

export async function habitsOf(
  cells: TableCells,
  lines: readonly Line[],
  categories: Categories,
  textOf: (row: Row) => string,
  pause: Pause,
): Promise<Habits> {
  const { columns, layout } = cells.table;
  const { sample, someBelowZero } = await survey(lines, pause);

  /** The direction that each row's type, category or text speaks of. */
  const told = sample.map(({ row }) => {
    const label = cells.text(row, 'category', 40);
    const text = label || textOf(row);
    return wayOfWord(
      typeIn(cells.text(row, 'type')) ??
        categories.named(label, TRANSACTION_TYPES)?.type ??
        natureIn(text) ??
        categories.inText(text)[0]?.type,
    );
  });
  const allCosts = !!layout.hint && wayOf(layout.hint) < 0 && !told.includes(1);
  const costSigns = columns.map((column, place) => {
    const costs = sample.filter((_, at) => wayOfColumn(column) < 0 || allCosts || told[at] === -1);
    return Math.sign(
      sum(costs.map(({ figures }) => Math.sign(figures.find((each) => each.place === place)?.amount ?? 0))),
    );
  });
  const costsAboveZero = columns.some((column, place) => wayOfColumn(column) === 0 && costSigns[place] === 1);

  const costs = told.filter((way) => way < 0).length;
  const textsTell = costs > 0 && sample.some(({ row }) => wayOfWord(natureIn(textOf(row))) > 0);
  return {
    typeWords: [...new Set(sample.map(({ row }) => cells.text(row, 'type')))].filter(Boolean).map(typeIn),
    costSigns,
    signed: someBelowZero && !costsAboveZero,
    textsTell,
    plainType: typeFor(layout.hint ?? (!textsTell && costs * 2 > sample.length ? 'out' : 'in')),
    headerLabels: headerLabelsOf(cells),
  };
}
