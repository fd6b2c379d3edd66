import type { FlatRow } from '@/books/entries/rows';
import { MAX_EXACT, type Thousandths } from '@/books/numbers/money';
import { BUILT_IN, creditKind, type PersonKind, type TransactionType } from '@/books/records/kinds';
import { LeftOut, shortened, type TableCells } from '@/files/sheets/cells';
import { checkSums } from '@/files/sheets/checks';
import { wayOf } from '@/files/sheets/columns';
import { lineReader, type Figure, type Line } from '@/files/sheets/lines';
import type { RowDay } from '@/files/sheets/rowDays';
import type { Pause, Row } from '@/files/sheets/table';
import type { Check } from '@/files/sheets/totals';
import type { Categories, Filed } from './categories';
import { Filing, type FilingChoices, type Moved, type OpenCategory } from './filing';
import type { Known } from './names';
import { referenceOf, rowKey, type idMaker } from './origin';
import { Paying, type Accounts } from './paying';
import { inSteps, type Remark } from './remarks';

/** What the tables of one file share. */
export interface Shared {
  known: Known;
  categories: Categories;
  accounts: Accounts;
  idOf: ReturnType<typeof idMaker>;
  /** The rows that the user has said are entries, though they look like totals. */
  entriesAfterAll: ReadonlySet<string>;
  /** By category id. */
  openCategories: Map<string, OpenCategory>;
  /** By row id, the account of the person that a paid row names. */
  people: Map<string, string>;
}

export interface TableRead {
  rows: FlatRow[];
  leftOut: Remark[];
  doubtful: Remark[];
  checks: Check[];
  plainTypeUsed?: TransactionType;
  /** Some row did not say how it was paid. */
  walletUnsaid: boolean;
}

const usable = (value: Thousandths | null): Thousandths | null =>
  value && !Number.isNaN(value) ? Math.abs(value) : null;

/** Turns the figures of a table's lines into flat rows. */
class RowMaker {
  readonly rows: FlatRow[] = [];
  walletUnsaid = false;
  private readonly refundable = new Map<string, string>();

  constructor(
    private readonly cells: TableCells,
    private readonly shared: Shared,
    private readonly paying: Paying,
    private readonly noteOf: (row: Row) => string,
    private readonly usualWallet: string,
  ) {}

  add(line: Line, figure: Figure, filed: Filed | Moved): LeftOut | undefined {
    const { cells, paying, shared } = this;
    const { row } = line;
    const isMoved = !('categoryId' in filed);
    const kind: PersonKind = isMoved
      ? 'way' in filed && filed.way < 0
        ? 'supplier'
        : 'customer'
      : creditKind(filed.type);
    const [way, person, amount] = [
      paying.wayOf(row, figure.place),
      paying.personIn(row, kind),
      Math.abs(figure.amount),
    ];
    const isMain = figure === (line.figures.find((each) => each.way > 0) ?? line.figures[0]);
    const paid =
      isMoved || !isMain || !cells.has('paid')
        ? undefined
        : (cells.number(row, 'paid') ?? (way.walletId && !way.onCredit ? amount : 0));
    if (paid !== undefined && !(paid >= 0)) return new LeftOut('amount', cells.cell(row, 'paid'));
    const onCredit = !isMoved && (paid === undefined ? !!way.onCredit : paid < amount);

    const named = paying.namedAccount(
      row,
      'account',
      'accountKind',
      onCredit && person === '' ? kind : 'wallet',
    );
    const toAccount =
      filed.type === 'transfer'
        ? (paying.namedAccount(row, 'toAccount', 'toKind', 'wallet') ?? new LeftOut('account'))
        : null;
    if (named instanceof LeftOut) return named;
    if (toAccount instanceof LeftOut) return toAccount;
    const refundOf =
      cells.text(row, 'refundOf') === '' ? null : this.refundable.get(cells.text(row, 'refundOf'));
    if (refundOf === undefined) return new LeftOut('refund');

    const wallet = named ?? way.walletId ?? this.usualWallet;
    const accountId = onCredit && (person !== '' || !named) ? shared.accounts.idOf(kind, person) : wallet;
    // In a basket, a wallet's share may go to the wallet that took the rest.
    if (accountId === toAccount && cells.text(row, 'group') === '')
      return new LeftOut('account', cells.text(row, 'account'));
    const walletKnown = onCredit || wallet !== BUILT_IN.wallet || (named ?? way.walletId) !== undefined;
    this.walletUnsaid ||= !onCredit && (named ?? way.walletId) === undefined;
    const origin = {
      row: rowKey(cells.table.index, row.line),
      walletKnown,
      reference: referenceOf(cells.text(row, 'reference')),
    };
    const id = shared.idOf(origin, figure.place);

    const goods = isMoved || !isMain ? undefined : this.goodsOf(row, filed.type);
    const words = [
      goods?.itemId || cells.text(row, 'item'),
      onCredit || isMoved ? '' : person,
      this.noteOf(row),
    ];
    const note = shortened(words.filter((word) => word !== '' && word !== goods?.itemId).join(' · '), 200);
    const [group, discount] = [
      cells.text(row, 'group', 20),
      (goods && usable(cells.number(row, 'discount'))) ?? 0,
    ];
    const flat: FlatRow = {
      id,
      type: isMoved ? 'transfer' : filed.type,
      date: line.day ?? '',
      note,
      amount,
      accountId,
      toAccountId: toAccount,
      categoryId: isMoved ? null : filed.categoryId(),
      itemId: goods?.itemId ?? null,
      quantity: goods?.quantity ?? null,
      unitPrice: goods ? usable(cells.number(row, 'unitPrice')) : null,
      discount: amount + discount > MAX_EXACT ? 0 : discount,
      groupId: group === '' ? null : `${cells.table.index} ${group}`,
      refundOf,
      coversSameDay: null,
    };
    const settling = (settled: Thousandths): Partial<FlatRow> => {
      const debtor = shared.accounts.idOf(kind, person);
      const [from, to] = kind === 'customer' ? [debtor, wallet] : [wallet, debtor];
      return {
        type: 'transfer',
        amount: settled,
        accountId: from,
        toAccountId: to,
        categoryId: null,
        itemId: null,
        quantity: null,
        unitPrice: null,
        discount: 0,
      };
    };
    this.rows.push(filed.type === 'debtPayment' ? { ...flat, ...settling(amount) } : flat);
    if (onCredit && paid && accountId !== wallet) {
      flat.groupId = id;
      this.rows.push({ ...flat, ...settling(paid), id: shared.idOf(origin, cells.placeOf('paid')) });
    }
    const personId = person === '' || onCredit ? undefined : shared.accounts.person(kind, person);
    if (personId) shared.people.set(id, personId);
    if (cells.has('refundOf') && (flat.type === 'sale' || flat.type === 'purchase'))
      this.refundable.set(cells.text(row, 'number'), id);
    return undefined;
  }

  /** "Item" often holds any words, such as Rent. They name an item if the book has it, or if some were sold or bought. */
  private goodsOf(row: Row, type: TransactionType): Pick<FlatRow, 'itemId' | 'quantity'> {
    const { cells, shared } = this;
    const [name, quantity] = [cells.text(row, 'item', 60), usable(cells.number(row, 'quantity'))];
    const isItem =
      cells.has('refundOf') ||
      ((type === 'sale' || type === 'purchase') &&
        (quantity !== null || !!shared.known.items.find('', name)));
    return {
      quantity,
      itemId:
        name !== '' && isItem
          ? shared.known.items.idOf('', name, (id) => ({ id, name, kind: 'stock' }))
          : null,
    };
  }
}

export async function readTransactions(
  cells: TableCells,
  days: readonly RowDay[],
  shared: Shared,
  choices: FilingChoices & { walletId?: string },
  pause: Pause,
): Promise<TableRead> {
  const { rows, tab, index } = cells.table;
  const lineOf = lineReader(cells);
  const lines: Line[] = [];
  await inSteps(
    rows,
    (done) => pause(done * 0.3),
    (row, place) => {
      const line = lineOf(row, days[place] as RowDay);
      if (line) lines.push(line);
    },
  );

  const paying = new Paying(cells, shared.accounts);
  const notes = cells.placesOf((column) => column === 'note');
  const noteOf = (row: Row): string =>
    notes.length === 1
      ? String(row.cells[notes[0] ?? 0] ?? '')
      : notes
          .map((place) => row.cells[place] ?? '')
          .filter((cell) => cell !== '')
          .join(' · ');
  const textOf = (row: Row): string =>
    (cells.has('item') ? `${cells.text(row, 'item')} ${noteOf(row)}`.trim() : noteOf(row)) ||
    paying.personIn(row, 'supplier');
  const open = new Map<Filed, OpenCategory>();
  const filing = new Filing(cells, lines, shared.categories, textOf, choices, (filed, category) =>
    open.set(filed, category),
  );
  const filed = new Map<Figure, Filed | Moved>();
  await inSteps(
    lines,
    (done) => pause(0.3 + done * 0.3),
    (line) => {
      for (const figure of line.figures) {
        const found = figure.leftOut ?? filing.file(line, figure);
        if (found instanceof LeftOut) figure.leftOut = found;
        else {
          filed.set(figure, found);
          figure.way = found.type === 'transfer' ? 0 : 'way' in found ? found.way : wayOf(found.type);
          figure.unpaid = !!paying.wayOf(line.row, figure.place).onCredit;
        }
      }
    },
  );
  const isEntry = ({ row }: Line): boolean =>
    shared.entriesAfterAll.size > 0 && shared.entriesAfterAll.has(rowKey(index, row.line));
  const checks = checkSums(lines, cells, isEntry);

  const maker = new RowMaker(cells, shared, paying, noteOf, choices.walletId ?? BUILT_IN.wallet);
  const [leftOut, doubtful]: [Remark[], Remark[]] = [[], []];
  await inSteps(
    lines,
    (done) => pause(0.6 + done * 0.4),
    (line) => {
      const note = ({ cause, text }: LeftOut): unknown =>
        leftOut.push({ tab, line: line.row.line, cause, text });
      const cause = isEntry(line) ? 'total' : line.leftOut?.cause;
      if (
        (cause === 'total' || cause === 'sum' || cause === 'balance') &&
        line.day !== null &&
        line.figures[0]
      ) {
        const [key, amount] = [rowKey(index, line.row.line), Math.abs(line.figures[0].amount)];
        const remark: Remark = {
          tab,
          line: line.row.line,
          cause: line.label === 'balance' ? 'balance' : line.label ? 'total' : 'sum',
          text: line.labelText,
          key,
          amount,
        };
        doubtful.push(remark);
        if (line.leftOut) return void leftOut.push(remark);
      }
      if (line.leftOut) return void note(line.leftOut);
      for (const figure of line.figures) {
        const found = filed.get(figure);
        const fault = found ? maker.add(line, figure, found) : figure.leftOut;
        if (fault) note(fault);
        else if (found && 'categoryId' in found && open.has(found))
          shared.openCategories.set(found.categoryId(), open.get(found) as OpenCategory);
      }
    },
  );
  return {
    rows: maker.rows,
    leftOut,
    doubtful,
    checks,
    plainTypeUsed: filing.plainTypeUsed,
    walletUnsaid: maker.walletUnsaid,
  };
}
