import { sum } from '@/books/numbers/money';
import { isIncome, TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { searchKey } from '@/books/search';
import { LeftOut, shortened, type TableCells } from '@/files/sheets/cells';
import { NATURE_OF, wayOf, wayOfColumn, type Nature } from '@/files/sheets/columns';
import { sensesOf } from '@/files/sheets/headers';
import { directByBalance, type Figure, type Line } from '@/files/sheets/lines';
import type { Row } from '@/files/sheets/table';
import { remembered } from '@/files/sheets/vocabulary';
import { isTypeWord, natureIn, paymentIn, topicsIn, typeIn, type TypeWord } from '@/files/sheets/words';
import { typesOfWay, type Categories, type Filed } from './categories';

/** Money that is neither income nor outflow. */
export type Moved = { type: 'transfer' } | { type: 'debtPayment'; way: 1 | -1 };

/** A new category whose type the file does not give, so that the user may. */
export interface OpenCategory {
  key: string;
  types: readonly TransactionType[];
}

export interface FilingChoices {
  /** What a row is when nothing in the file says so. */
  plainType?: TransactionType;
  categoryTypes: Record<string, TransactionType>;
}

const typeFor = (nature: Nature): TransactionType =>
  nature === 'in' ? 'sale' : nature === 'out' ? 'expense' : nature;
const isType = (word: string | undefined): word is TransactionType =>
  (TRANSACTION_TYPES as readonly unknown[]).includes(word);

/** Works out the type and category of each figure of a table. */
export class Filing {
  /** The type that some figure took for want of any other. */
  plainTypeUsed: TransactionType | undefined;
  private readonly typeWord = remembered(typeIn);
  private readonly isGeneral = remembered(isTypeWord);
  private readonly typeWords: (TypeWord | undefined)[];
  private readonly byBalance: Map<Figure, 1 | -1>;
  /** For each column, the sign that most of its costs are written with; 0 if neither has more. */
  private readonly costSigns: number[];
  /** In the Amount column, the sign gives the direction. */
  private readonly signed: boolean;
  /** Some texts speak of sales and others of costs, so that they can be trusted to tell one from the other. */
  private readonly textsTell: boolean;
  private readonly plainType: TransactionType;
  /** For each column, the category that its header names, such as Rent. */
  private readonly headerLabels: string[];

  constructor(
    private readonly cells: TableCells,
    lines: readonly Line[],
    private readonly categories: Categories,
    private readonly textOf: (row: Row) => string,
    private readonly choices: FilingChoices,
    private readonly noteOpen: (filed: Filed, open: OpenCategory) => void,
  ) {
    const { columns, layout } = cells.table;
    const plain = lines.filter(({ label, figures }) => !label && figures.length > 0);
    const sample = plain.filter((_, place) => place % Math.ceil(plain.length / 500) === 0);
    this.typeWords = [...new Set(sample.map(({ row }) => cells.text(row, 'type')))]
      .filter(Boolean)
      .map(this.typeWord);
    this.byBalance = cells.has('balance') ? directByBalance(lines) : new Map();

    const told = sample.map(({ row }) => this.wayInWords(row));
    const signsOf = (place: number, wanted: (way: number) => boolean): number =>
      Math.sign(
        sum(
          sample.map(({ figures }, at) =>
            wanted(told[at] ?? 0) ? Math.sign(figures.find((each) => each.place === place)?.amount ?? 0) : 0,
          ),
        ),
      );
    const allCosts = !!layout.hint && wayOf(layout.hint) < 0 && !told.includes(1);
    this.costSigns = columns.map((column, place) =>
      column ? signsOf(place, (way) => column in NATURE_OF || allCosts || way < 0) : 0,
    );
    const loose = [cells.placeOf('amount'), cells.placeOf('unitPrice')].filter((place) => place >= 0);
    this.signed =
      plain.some(({ figures }) => figures.some(({ amount, way }) => way === 0 && amount < 0)) &&
      !loose.some((place) => (this.costSigns[place] ?? 0) > 0);

    const costs = told.filter((way) => way < 0).length;
    this.textsTell = costs > 0 && sample.some(({ row }) => wayOf(natureIn(textOf(row)) ?? 'out') > 0);
    const mostlyCosts = !this.textsTell && costs * 2 > sample.length;
    this.plainType = choices.plainType ?? typeFor(layout.hint ?? (mostlyCosts ? 'out' : 'in'));
    this.headerLabels = columns.map((column, place) => {
      const header = layout.headers[place] ?? '';
      const general = sensesOf(header, 'transactions').some(
        ({ value }, order) => order === 0 && value !== 'topic' && value !== 'other',
      );
      // The only column of its direction is not told from others by its header, whatever that says.
      const isOneOfSeveral = columns.filter((other) => wayOfColumn(other) === wayOfColumn(column)).length > 1;
      const names = isOneOfSeveral || topicsIn(header).length > 0;
      return wayOfColumn(column) !== 0 && names && !general && !paymentIn(header)
        ? shortened(header, 40)
        : '';
    });
  }

  file({ row, figures }: Line, figure: Figure): Filed | Moved | LeftOut {
    const { cells, categories } = this;
    const column = cells.table.columns[figure.place] ?? 'amount';
    if (column === 'fee') return categories.bundled('expense', 'fees');
    const [typeText, nature] = [cells.text(row, 'type'), NATURE_OF[column]];
    const word = typeText === '' ? undefined : this.settled(this.typeWord(typeText), row);
    if (word === 'transfer') return { type: 'transfer' };

    const against =
      figure.amount * (nature && wayOf(nature) > 0 ? 1 : (this.costSigns[figure.place] ?? 0)) < 0;
    const shown = nature && !against ? undefined : this.byBalance.get(figure);
    // A figure below zero among money in went out. One among costs may have come back, or may be a slip.
    if (nature && against && !shown && wayOf(nature) < 0) return new LeftOut('costCameIn');
    const way =
      shown ?? (nature ? (against ? -1 : wayOf(nature)) : this.signed ? Math.sign(figure.amount) : 0);

    if (word === 'debtPayment')
      return {
        type: 'debtPayment',
        way: (way || (cells.text(row, 'supplier') && !cells.text(row, 'customer') ? -1 : 1)) as 1 | -1,
      };
    if (
      word === 'refund' ||
      (column === 'sales' &&
        way < 0 &&
        !word &&
        !categories.inText(this.textOf(row)).some(({ type }) => !isIncome(type)))
    )
      return way > 0 && (nature || shown)
        ? categories.usual('otherIncome')
        : categories.bundled('otherOutflow', 'refunds');
    // A row with money both in and out has a type for one of them at most.
    const said =
      word === 'payment' ||
      (word && way * wayOf(word) < 0 && (isType(word) ? figures.length > 1 : (nature ?? shown)))
        ? undefined
        : word;
    if (said && wayOf(said) > 0 && (way < 0 || (way === 0 && figure.amount < 0))) return new LeftOut('sign');
    if (said && wayOf(said) < 0 && (nature || shown ? way > 0 : against)) return new LeftOut('costCameIn');

    const known = said ? wayOf(said) : way;
    const isUnknown = typeText !== '' && !word && known === 0;
    if (
      isUnknown &&
      this.typeWords.filter(Boolean).length * 2 >= this.typeWords.length &&
      !categories.inText(typeText)[0]
    )
      return new LeftOut('type', typeText);
    // "Expenses" takes in what is bought for sale, unless that has a column of its own.
    const isStrict =
      nature &&
      nature !== 'in' &&
      nature !== 'out' &&
      wayOf(nature) === known &&
      (nature !== 'expense' || cells.has('purchases'));
    const types = isType(said) ? [said] : isStrict ? [nature] : typesOfWay(known);
    const filed = this.under(
      types,
      cells.text(row, 'category', 40) || (isUnknown ? shortened(typeText, 40) : ''),
      row,
      figure,
      word ? '' : typeText,
    );
    return known === 0 && figure.amount < 0 && !isIncome(filed.type) && against
      ? new LeftOut('costCameIn')
      : known === 0 && figure.amount < 0 && isIncome(filed.type)
        ? categories.bundled('otherOutflow', 'refunds')
        : filed;
  }

  /** The category among these types, by the row's own, by its column's header, or else by its text. */
  private under(
    types: readonly TransactionType[],
    ownLabel: string,
    row: Row,
    { place }: Figure,
    typeText: string,
  ): Filed {
    const { categories } = this;
    const header = this.headerLabels[place] ?? '';
    const label = header || ownLabel;
    const named = label === '' ? undefined : categories.named(label, types);
    if (named) return named;

    const undirected = types.length === TRANSACTION_TYPES.length;
    const among = (text: string): Filed | undefined =>
      categories.inText(text).find(({ type }) => types.includes(type));
    const usualType = (): TransactionType =>
      undirected
        ? (this.plainTypeUsed = this.plainType)
        : (types.find((type) => type === 'sale' || type === 'expense') ?? types[0] ?? 'sale');
    if (label !== '' && (this.cells.has('refundOf') || !this.isGeneral(label))) {
      const about = among(label);
      if (about && header) return about;
      if (types.length === 1) return categories.labelled(usualType(), label);
      const key = `${types[0]} ${types.length} ${searchKey(label)}`;
      const isHinted =
        undirected && (this.choices.plainType ?? this.cells.table.layout.hint) && !natureIn(label);
      const filed = categories.labelled(
        this.choices.categoryTypes[key] ?? (isHinted ? undefined : about?.type) ?? usualType(),
        label,
      );
      this.noteOpen(filed, { key, types });
      return filed;
    }
    const text = this.textOf(row);
    const nature =
      (label !== '' && this.typeWord(label)) ||
      (undirected && this.textsTell && (natureIn(text) ?? among(text)?.type));
    const narrowed: readonly unknown[] =
      nature === 'in' || nature === 'out' || nature === 'expense'
        ? typesOfWay(wayOf(nature))
        : isType(nature || undefined)
          ? [nature]
          : [];
    let fitting = types.filter((type) => narrowed.includes(type));
    if (fitting.length === 0)
      fitting = undirected ? (usualType() === 'expense' ? [...typesOfWay(-1)] : [usualType()]) : [...types];
    const found = [text, typeText].flatMap(categories.inText).find(({ type }) => fitting.includes(type));
    return (
      found ??
      categories.usual(fitting.find((type) => type === 'sale' || type === 'expense') ?? fitting[0] ?? 'sale')
    );
  }

  /** A transfer needs its other end. "Payment" pays a debt among sales, is money out among receipts, and else says nothing. */
  private settled(word: TypeWord | undefined, row: Row): TypeWord | undefined {
    const { cells, typeWords } = this;
    const named = cells.text(row, 'customer') !== '' || cells.text(row, 'supplier') !== '';
    if (word === 'transfer') return cells.has('toAccount') || cells.has('toKind') ? word : undefined;
    if (word === 'debtPayment') return named ? word : undefined;
    if (word !== 'payment') return word;
    if (named && (typeWords.includes('sale') || typeWords.includes('purchase'))) return 'debtPayment';
    return typeWords.includes('in') || typeWords.includes('sale') ? 'out' : word;
  }

  /** The direction that a row's type, category or text speaks of; 0 if none does. */
  private wayInWords(row: Row): number {
    const word = this.typeWord(this.cells.text(row, 'type'));
    if (word) return isType(word) || word === 'in' || word === 'out' ? wayOf(word) : 0;
    const label = this.cells.text(row, 'category', 40);
    const text = label || this.textOf(row);
    const nature =
      this.categories.named(label, TRANSACTION_TYPES)?.type ??
      natureIn(text) ??
      this.categories.inText(text)[0]?.type;
    return nature ? wayOf(nature) : 0;
  }
}
