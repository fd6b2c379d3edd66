import { isIncome, isOutflow, TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { searchKey } from '@/books/search';
import { LeftOut, shortened, type TableCells } from '@/files/sheets/cells';
import { NATURE_OF, type Nature } from '@/files/sheets/columns';
import type { Figure, Line } from '@/files/sheets/lines';
import { remembered } from '@/files/sheets/remembered';
import type { Row } from '@/files/sheets/table';
import { isTypeWord, natureIn, typeIn, type TypeWord } from '@/files/sheets/words';
import { typesOfWay, type Categories, type Filed } from './categories';
import { wayOfWord, type Habits } from './habits';

/** Money that is neither income nor outflow. */
export type Moved = { type: 'transfer' } | { type: 'debtPayment'; way: 1 | -1 };

export interface FilingChoices {
  /** What a row is when nothing in the file says so. */
  plainType?: TransactionType;
  categoryTypes: Record<string, TransactionType>;
}

type Types = readonly TransactionType[];

function isType(word: string | undefined): word is TransactionType {
  return word !== undefined && (isIncome(word) || isOutflow(word));
}

/** Works out the type and category of each figure of a table. */
export class Filing {
  /** The type that some figure took for want of any other. */
  plainTypeUsed: TransactionType | undefined;
  private readonly typeWord = remembered(typeIn);
  private readonly isGeneral = remembered(isTypeWord);

  /** The first row has no balance before it, so it goes the way that the other rows of its type do. */
  private readonly wayOfType = new Map<string, number>();

  constructor(
    private readonly cells: TableCells,
    lines: readonly Line[],
    private readonly categories: Categories,
    private readonly textOf: (row: Row) => string,
    private readonly habits: Habits,
    private readonly choices: FilingChoices,
    private readonly byBalance: ReadonlyMap<Figure, 1 | -1>,
  ) {
    for (const { row, figures } of this.byBalance.size > 0 && cells.has('type') ? lines : []) {
      const [text, way] = [cells.text(row, 'type'), figures[0] && this.byBalance.get(figures[0])];
      if (way && text !== '') this.wayOfType.set(text, (this.wayOfType.get(text) ?? way) === way ? way : 0);
    }
  }

  /** The direction comes from the column, the running balance, the type, the sign, or else the category, in that order. */
  file({ row, figures }: Line, figure: Figure): Filed | Moved | LeftOut {
    const { cells, categories, habits } = this;
    const column = cells.table.columns[figure.place] ?? 'amount';
    if (column === 'fee') return categories.bundled('expense', 'fees');
    const typeText = cells.text(row, 'type');
    const word = typeText === '' ? undefined : this.settled(this.typeWord(typeText), row);
    if (word === 'transfer') return { type: word };

    const hasOddSign = figure.amount * (figure.way > 0 ? 1 : (habits.costSigns[figure.place] ?? 0)) < 0;
    const shown = figure.way === 0 || hasOddSign ? this.byBalance.get(figure) : undefined;
    // Below zero among money in, it went out. With the odd sign among costs, it may have come back or be a slip.
    if (figure.way < 0 && hasOddSign && !shown) return new LeftOut('costCameIn');
    const sure = shown ?? (figure.way > 0 && hasOddSign ? -1 : figure.way);
    const way = sure || (habits.signed ? Math.sign(figure.amount) : (this.wayOfType.get(typeText) ?? 0));

    if (word === 'debtPayment')
      return { type: word, way: (way || (cells.text(row, 'customer') ? 1 : -1)) > 0 ? 1 : -1 };
    if (word === 'refund') return way > 0 ? categories.usual('otherIncome') : this.refund();
    // A row with money both in and out has a type for one of them at most.
    const isOverruled = sure * wayOfWord(word) < 0 && (!isType(word) || figures.length > 1);
    const said = isOverruled ? 0 : wayOfWord(word);
    if (said > 0 && (way || figure.amount) < 0) return new LeftOut('sign');
    if (said < 0 && (sure ? sure > 0 : hasOddSign)) return new LeftOut('costCameIn');

    const known = said || way;
    const isUnknown = typeText !== '' && !word && known === 0 && this.byBalance.size === 0;
    if (isUnknown && this.isStray(typeText)) return new LeftOut('type', typeText);
    const types = said && isType(word) ? [word] : this.typesOfColumn(NATURE_OF[column], known);
    const label =
      habits.headerLabels[figure.place] ||
      cells.text(row, 'category', 40) ||
      (isUnknown ? shortened(typeText, 40) : '');
    const filed =
      this.byLabel(types, label, figure) ?? this.byText(types, label, this.textOf(row), word ? '' : typeText);

    if (known === 0 && figure.amount < 0)
      return isIncome(filed.type) ? this.refund() : new LeftOut('costCameIn');
    const isSaleUndone = column === 'sales' && known < 0 && filed === categories.usual('expense');
    return isSaleUndone ? this.refund() : filed;
  }

  private refund(): Filed {
    return this.categories.bundled('otherOutflow', 'refunds');
  }

  /** Among known types, an unknown word is a fault. In a column of unknown words, each is a category. */
  private isStray(typeText: string): boolean {
    const { typeWords } = this.habits;
    const ways = new Set(this.categories.inText(typeText).map(({ type }) => wayOfWord(type)));
    return typeWords.filter(Boolean).length * 2 >= typeWords.length && ways.size !== 1;
  }

  /** "Expenses" takes in what is bought for sale, unless that has a column of its own. */
  private typesOfColumn(nature: Nature | undefined, way: number): Types {
    const isStrict =
      isType(nature) && wayOfWord(nature) === way && (nature !== 'expense' || this.cells.has('purchases'));
    return isStrict ? [nature] : typesOfWay(way);
  }

  private usualAmong(types: Types): TransactionType {
    if (types.length === TRANSACTION_TYPES.length)
      return (this.plainTypeUsed = this.choices.plainType ?? this.habits.plainType);
    return types.find((type) => type === 'sale' || type === 'expense') ?? types[0] ?? 'sale';
  }

  /** By the row's own category, or by its column's header. A word such as "Expense" names none. */
  private byLabel(types: Types, label: string, { place }: Figure): Filed | undefined {
    const { categories, choices } = this;
    if (label === '') return undefined;
    const named = categories.named(label, types);
    if (named || (this.isGeneral(label) && !this.cells.has('refundOf'))) return named;
    const about = categories.inText(label).find(({ type }) => types.includes(type));
    if (about && this.habits.headerLabels[place]) return about;
    if (types.length === 1) return categories.labelled(this.usualAmong(types), label);

    const key = `${types[0]} ${types.length} ${searchKey(label)}`;
    // A repair shop's "Repairs" are sales, if the sheet or the user says that its rows are.
    const isHinted =
      types.length === TRANSACTION_TYPES.length &&
      (choices.plainType ?? this.cells.table.layout.hint) &&
      !natureIn(label);
    const type = choices.categoryTypes[key] ?? (isHinted ? undefined : about?.type) ?? this.usualAmong(types);
    return { ...categories.labelled(type, label), open: { key, types } };
  }

  private byText(types: Types, label: string, text: string, typeText: string): Filed {
    const { categories } = this;
    const isOpen = types.length === TRANSACTION_TYPES.length;
    const told =
      label !== ''
        ? this.typeWord(label)
        : isOpen && this.habits.textsTell
          ? (natureIn(text) ?? categories.inText(text)[0]?.type)
          : undefined;
    const word = wayOfWord(told) === 0 && isOpen ? this.usualAmong(types) : told;
    const meant = isType(word) && word !== 'expense' ? [word] : typesOfWay(wayOfWord(word));
    const narrowed = word === undefined ? types : types.filter((type) => meant.includes(type));
    const fitting = narrowed.length > 0 ? narrowed : types;
    const fits = ({ type }: Filed): boolean => fitting.includes(type);
    return (
      categories.inText(text).find(fits) ??
      categories.inText(typeText).find(fits) ??
      categories.usual(this.usualAmong(fitting))
    );
  }

  /** A transfer needs its other end. "Payment" pays a debt among sales, is money out among receipts, and else says nothing. */
  private settled(word: TypeWord | undefined, row: Row): TypeWord | undefined {
    const { cells } = this;
    if (word === 'transfer') return cells.has('toAccount') || cells.has('toKind') ? word : undefined;
    if (word !== 'payment' && word !== 'debtPayment') return word;
    const { typeWords } = this.habits;
    const named = cells.text(row, 'customer') !== '' || cells.text(row, 'supplier') !== '';
    if (word === 'debtPayment') return named ? word : undefined;
    if (named && (typeWords.includes('sale') || typeWords.includes('purchase'))) return 'debtPayment';
    return typeWords.includes('in') || typeWords.includes('sale') ? 'out' : word;
  }
}
